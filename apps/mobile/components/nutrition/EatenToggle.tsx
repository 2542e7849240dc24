import type { LocalDate } from '@fettle/domain/common';
import { createEatenEntry, type FoodLog, type PlannedMeal } from '@fettle/domain/nutrition';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFoodLogActions } from '../../hooks/nutrition/useFoodLogActions.ts';
import { colors, getTintStyle, radii, spacing } from '../../theme.ts';
import { Icon, Text, Touchable } from '../ui/index.ts';

interface EatenToggleProps {
  meal: PlannedMeal;
  date: LocalDate;
  log: FoodLog | null;
}

export function EatenToggle({ meal, date, log }: EatenToggleProps): ReactNode {
  const { addEntries, deleteLog } = useFoodLogActions(date);
  const color = log ? colors.green : colors.mutedText;

  async function toggleEaten(): Promise<void> {
    await (log ? deleteLog(log) : addEntries([createEatenEntry(meal, date)]));
  }

  return (
    <Touchable
      role="checkbox"
      aria-label={`Eaten: ${meal.name}`}
      aria-checked={log !== null}
      onPress={toggleEaten}
      style={[styles.toggle, log && getTintStyle(colors.green)]}
    >
      <Icon name={log ? 'checkmark-circle' : 'ellipse-outline'} size={18} color={color} />
      <Text variant="smallLabel" color={color} style={styles.label}>
        Eaten
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginRight: -spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
  },
  label: { fontSize: 14 },
});
