import type { LocalDate } from '../common/index.ts';

export const MIN_AGE = 18;

/**
 * Returns the date at which the birth date picker opens. The iOS picker reports only a date that
 * differs from its initial one, so this is a date on which no adult was born.
 */
export function getInitialBirthDate(today: LocalDate): LocalDate {
  const currentYear = Number(today.slice(0, 4));
  return `${currentYear - MIN_AGE + 1}-01-01`;
}
