import { countDaysBetween, type LocalDate } from '../common/index.ts';
import type { Profile } from '../profile/index.ts';

/** A due date is 40 weeks after the start of the pregnancy. */
export const PREGNANCY_DAYS = 280;
const SECOND_TRIMESTER_START_DAY = 14 * 7;
const THIRD_TRIMESTER_START_DAY = 28 * 7;

export type Trimester = Profile['pregnancyTrimester'];

type PregnancyAnswers = Pick<Profile, 'screeningFlags' | 'pregnancyTrimester' | 'dueDate'>;

/**
 * Returns the trimester on `date`, or `null` without a pregnancy. Without a due date it is the
 * stored trimester. After the due date it stays 3, until the member changes their answers.
 */
export function getTrimester(answers: PregnancyAnswers, date: LocalDate): Trimester | null {
  if (!answers.screeningFlags.includes('pregnancy')) return null;
  if (!answers.dueDate) return answers.pregnancyTrimester;

  const elapsedDays = PREGNANCY_DAYS - countDaysBetween(date, answers.dueDate);
  if (elapsedDays >= THIRD_TRIMESTER_START_DAY) return 3;
  return elapsedDays >= SECOND_TRIMESTER_START_DAY ? 2 : 1;
}

/** True when the member gave birth fewer than `dayCount` days before `date`. */
export function hasGivenBirthWithin(
  { childbirthDate }: Pick<Profile, 'childbirthDate'>,
  dayCount: number,
  date: LocalDate,
): boolean {
  if (!childbirthDate || childbirthDate > date) return false;
  return countDaysBetween(childbirthDate, date) < dayCount;
}
