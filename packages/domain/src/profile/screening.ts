import { formatList } from '../common/index.ts';
import type { MedicationClass, Profile, ScreeningQuestion } from './schema.ts';

export type ScreeningFlag = ScreeningQuestion | MedicationClass;
export type ScreeningAnswers = Pick<Profile, 'screeningFlags' | 'medications'>;

const SCREENING_FLAG_PHRASES: Record<ScreeningFlag, string> = {
  pregnancy: 'pregnancy',
  injury: 'an injury',
  medicalCondition: 'a medical condition',
  recentIllness: 'a recent illness',
  glp1: 'GLP-1 medication',
  betaBlocker: 'a beta blocker',
};

/** Returns the questions answered with yes and the classes of the listed medications. */
export function listScreeningFlags(answers: ScreeningAnswers): ScreeningFlag[] {
  const medicationClasses = answers.medications.flatMap((medication) => medication.classes);
  return [...new Set([...answers.screeningFlags, ...medicationClasses])];
}

export function hasScreeningFlag(answers: ScreeningAnswers): boolean {
  return listScreeningFlags(answers).length > 0;
}

/** Formats `flags` as a phrase: `pregnancy, an injury and a beta blocker`. */
export function describeScreeningFlags(flags: readonly ScreeningFlag[]): string {
  return formatList(flags.map((flag) => SCREENING_FLAG_PHRASES[flag]));
}
