import { addCalendarDays, formatDate, formatNumber, type LocalDate } from '@fettle/domain/common';
import { MEAL_SLOT_LABELS, type MealSlot } from '@fettle/domain/nutrition';
import { colors } from '../../theme.ts';
import { buildOptions, type IconName } from '../ui/index.ts';

export const MACRO_STYLES = [
  { field: 'proteinG', label: 'Protein', color: colors.green },
  { field: 'carbsG', label: 'Carbs', color: colors.blue },
  { field: 'fatG', label: 'Fat', color: colors.orange },
] as const;

export const SLOT_OPTIONS = buildOptions(MEAL_SLOT_LABELS);

export const SLOT_STYLES: Record<MealSlot, { icon: IconName; color: string }> = {
  breakfast: { icon: 'sunny', color: colors.orange },
  lunch: { icon: 'restaurant', color: colors.teal },
  snack: { icon: 'nutrition', color: colors.pink },
  dinner: { icon: 'moon', color: colors.violet },
};

export function formatKcal(kcal: number): string {
  return `${formatNumber(kcal)} kcal`;
}

/** Formats `Lunch · 720 kcal`, or `Lunch · 720 kcal · Leftovers`. */
export function describeMeal(
  { slot, kcal }: { slot: MealSlot; kcal: number },
  isLeftover = false,
): string {
  return `${MEAL_SLOT_LABELS[slot]} · ${formatKcal(kcal)}${isLeftover ? ' · Leftovers' : ''}`;
}

/** Formats `Today, 7 Jan`, `Monday, 4 Jan`, or `Mon, 28 Dec 2026` in another year. */
export function formatDiaryDate(date: LocalDate, today: LocalDate): string {
  const dayAndMonth = formatDate(date, 'd MMM');
  if (date === today) return `Today, ${dayAndMonth}`;
  if (date === addCalendarDays(today, -1)) return `Yesterday, ${dayAndMonth}`;
  if (date === addCalendarDays(today, 1)) return `Tomorrow, ${dayAndMonth}`;
  const isThisYear = formatDate(date, 'yyyy') === formatDate(today, 'yyyy');
  return formatDate(date, isThisYear ? 'EEEE, d MMM' : 'EEE, d MMM yyyy');
}
