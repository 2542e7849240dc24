import { toggleSelection } from '@fettle/domain/common';
import { type Weekday, WEEKDAY_LABELS, WEEKDAYS } from '@fettle/domain/profile';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { applyOpacity, colors, COMPACT_FONT_SCALE, radii, spacing } from '../../theme.ts';
import { useFieldContext, useFieldError } from '../form/index.ts';
import { FieldFrame, Icon, Row, Text, Touchable } from '../ui/index.ts';

/** The seven days in one row, each a checkbox. */
export function WeekdaysField(): ReactNode {
  const field = useFieldContext<Weekday[]>();
  const selectedDays = field.state.value;
  return (
    <FieldFrame label="Which days" error={useFieldError()}>
      <Row role="group" aria-label="Which days" gap={2}>
        {WEEKDAYS.map((weekday) => {
          const isSelected = selectedDays.includes(weekday);
          return (
            <Touchable
              key={weekday}
              role="checkbox"
              aria-label={WEEKDAY_LABELS[weekday]}
              aria-checked={isSelected}
              onPress={() => field.handleChange(toggleSelection(WEEKDAYS, selectedDays, weekday))}
              style={[styles.day, isSelected && styles.selected]}
            >
              <Text variant="smallLabel" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
                {WEEKDAY_LABELS[weekday]}
              </Text>
              <Icon
                name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                size={18}
                color={isSelected ? colors.action : colors.mutedText}
              />
            </Touchable>
          );
        })}
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  day: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: 10,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.card,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.action, backgroundColor: applyOpacity(colors.action, 0.12) },
});
