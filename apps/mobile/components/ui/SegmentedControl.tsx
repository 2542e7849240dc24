import { listKeys } from '@fettle/domain/common';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { colors, COMPACT_FONT_SCALE, radii, spacing } from '../../theme.ts';
import { Row } from './Layout.tsx';
import { Text } from './Text.tsx';
import { Touchable } from './Touchable.tsx';

export interface Option<Value> {
  value: Value;
  label: string;
}

export function buildOptions<Value extends string>(labels: Record<Value, string>): Option<Value>[] {
  return listKeys(labels).map((value) => ({ value, label: labels[value] }));
}

interface SegmentedControlProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => unknown;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <Row
      role="radiogroup"
      aria-label={label}
      gap={0}
      align="stretch"
      style={[styles.track, fontScale > 1 && styles.wrappingTrack]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text
              variant="label"
              align="center"
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              color={isSelected ? colors.inverseText : colors.mutedText}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { padding: 2, borderRadius: radii.md + 2, backgroundColor: colors.fill },
  wrappingTrack: { flexWrap: 'wrap' },
  segment: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.sm, borderRadius: radii.md },
  selected: { backgroundColor: colors.text },
});
