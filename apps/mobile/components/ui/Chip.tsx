import { toggleSelection } from '@fettle/domain/common';
import { Children, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { applyOpacity, colors, radii, spacing } from '../../theme.ts';
import { Icon, type IconName } from './Icon.tsx';
import { Row } from './Layout.tsx';
import type { Option } from './SegmentedControl.tsx';
import { Text } from './Text.tsx';
import { Touchable } from './Touchable.tsx';

const MAX_TWO_COLUMN_FONT_SCALE = 1.15;

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => unknown;
  icon?: IconName;
  role?: 'checkbox' | 'radio';
  isDisabled?: boolean;
}

export function Chip({
  label,
  isSelected,
  icon,
  role = 'checkbox',
  ...props
}: ChipProps): ReactNode {
  return (
    <Touchable
      {...props}
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      style={[styles.chip, isSelected && styles.selected]}
    >
      <Icon
        name={isSelected ? 'checkmark-circle' : (icon ?? 'ellipse-outline')}
        size={18}
        color={isSelected ? colors.action : colors.mutedText}
      />
      <Text variant="label">{label}</Text>
    </Touchable>
  );
}

interface ChipGridProps {
  label: string;
  role: 'group' | 'radiogroup';
  children: ReactNode;
}

/** Arranges chips in two equal columns, or in one when the text is large. */
export function ChipGrid({ label, role, children }: ChipGridProps): ReactNode {
  const width = useWindowDimensions().fontScale > MAX_TWO_COLUMN_FONT_SCALE ? '100%' : '50%';
  return (
    <Row role={role} aria-label={label} gap={0} align="stretch" style={styles.grid}>
      {Children.map(children, (chip) => (
        <View style={[styles.cell, { width }]}>{chip}</View>
      ))}
    </Row>
  );
}

interface ChipGroupProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  values: readonly Value[];
  /** Receives the selected values in the order of `options`. */
  onChange: (values: Value[]) => unknown;
}

/** A checklist in a `ChipGrid`. */
export function ChipGroup<Value>({
  label,
  options,
  values,
  onChange,
}: ChipGroupProps<Value>): ReactNode {
  const allValues = options.map((option) => option.value);
  return (
    <ChipGrid role="group" label={label}>
      {options.map((option) => (
        <Chip
          key={option.label}
          label={option.label}
          isSelected={values.includes(option.value)}
          onPress={() => onChange(toggleSelection(allValues, values, option.value))}
        />
      ))}
    </ChipGrid>
  );
}

const styles = StyleSheet.create({
  grid: { flexWrap: 'wrap', margin: -spacing.xs },
  cell: { padding: spacing.xs },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.action, backgroundColor: applyOpacity(colors.action, 0.12) },
});
