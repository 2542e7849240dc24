import type { Exercise } from '@fettle/domain/exercises';
import { describeEffort, RPE_VALUES } from '@fettle/domain/workout';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii } from '../../../theme.ts';
import { Column, Row, Text, Touchable } from '../../ui/index.ts';

interface EffortPickerProps {
  measure: Exercise['measure'];
  value: number | null;
  /** Receives `null` when the selected value is tapped again. */
  onChange: (rpe: number | null) => unknown;
}

export function EffortKeys({ measure, value, onChange }: EffortPickerProps): ReactNode {
  return (
    <Row role="radiogroup" aria-label="Effort" gap={6} style={styles.keys}>
      {RPE_VALUES.map((rpe) => (
        <Touchable
          key={rpe}
          role="radio"
          aria-label={`Effort ${rpe}`}
          accessibilityHint={describeEffort(rpe, measure)}
          aria-checked={rpe === value}
          onPress={() => onChange(rpe === value ? null : rpe)}
          style={[styles.key, rpe === value && styles.selectedKey]}
        >
          <Text variant="heading" color={rpe === value ? colors.inverseText : colors.text}>
            {rpe}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

export function EffortPicker({ measure, value, onChange }: EffortPickerProps): ReactNode {
  return (
    <Column gap={6}>
      <Row justify="space-between">
        <Text variant="overline">Effort (RPE)</Text>
        <Text variant="caption" color={value === null ? colors.mutedText : colors.text}>
          {value === null ? '1 is easy, 10 is all out' : describeEffort(value, measure)}
        </Text>
      </Row>
      <EffortKeys measure={measure} value={value} onChange={onChange} />
    </Column>
  );
}

const styles = StyleSheet.create({
  keys: { flexWrap: 'wrap' },
  key: {
    // Five keys fit in a row, and six do not.
    flexBasis: '17%',
    flexGrow: 1,
    alignItems: 'center',
    borderRadius: radii.md,
    backgroundColor: colors.fill,
  },
  selectedKey: { backgroundColor: colors.text },
});
