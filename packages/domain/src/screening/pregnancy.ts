import { countDaysBetween, type LocalDate } from '../common/index.ts';
import type { Profile } from '../profile/index.ts';

/** A due date is 40 weeks after the start of the pregnancy. */
export const PREGNANCY_DAYS = 280;
const SECOND_TRIMESTER_START_DAY = 14 * 7;
const THIRD_TRIMESTER_START_DAY = 28 * 7;
const TRIMESTER_ORDINALS = { 1: 'first', 2: 'second', 3: 'third' };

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

/** Formats `second trimester`. */
export function describeTrimester(trimester: Trimester): string {
  return `${TRIMESTER_ORDINALS[trimester]} trimester`;
}

/** Returns what to ask a member whose trimester can no longer advance, or `null`. */
export function findPregnancyPrompt(answers: PregnancyAnswers, date: LocalDate): string | null {
  if (!answers.screeningFlags.includes('pregnancy')) return null;
  if (!answers.dueDate) return 'Add your due date, so that your plan keeps pace.';
  if (answers.dueDate >= date) return null;
  return 'Your due date has passed. Tell us once you’re no longer pregnant.';
}
