import { listKeys } from '../common/index.ts';

export const WEEKDAY_LABELS = {
  monday: 'Mon',
  tuesday: 'Tue',
  wednesday: 'Wed',
  thursday: 'Thu',
  friday: 'Fri',
  saturday: 'Sat',
  sunday: 'Sun',
};
export type Weekday = keyof typeof WEEKDAY_LABELS;

/** Monday first, in the order of `listWeekDates`. */
export const WEEKDAYS = listKeys(WEEKDAY_LABELS);

const WEEKDAYS_BY_DAY_COUNT: Record<number, Weekday[]> = {
  1: ['wednesday'],
  2: ['monday', 'thursday'],
  3: ['monday', 'wednesday', 'friday'],
  4: ['monday', 'tuesday', 'thursday', 'saturday'],
  5: ['monday', 'tuesday', 'wednesday', 'friday', 'saturday'],
  6: WEEKDAYS.slice(0, 6),
  7: WEEKDAYS,
};

/** Returns `daysPerWeek` training days with the rest days spread between them. */
export function suggestTrainingWeekdays(daysPerWeek: number): Weekday[] {
  const weekdays = WEEKDAYS_BY_DAY_COUNT[daysPerWeek];
  if (!weekdays) {
    throw new RangeError(`daysPerWeek must be an integer from 1 to 7, got ${daysPerWeek}`);
  }
  return weekdays;
}
