import { formatList } from '../common/index.ts';
import type { MedicationClass, Profile, ScreeningQuestion } from './schema.ts';

export type ScreeningFlag =
  | ScreeningQuestion
  | MedicationClass
  | 'warningSymptom'
  | 'fall'
  | 'recentBirth';
export type ScreeningAnswers = Pick<
  Profile,
  'screeningFlags' | 'medications' | 'hasWarningSymptom' | 'hasRecentFall'
>;

const SCREENING_FLAG_PHRASES: Record<ScreeningFlag, string> = {
  pregnancy: 'pregnancy',
  injury: 'an injury',
  medicalCondition: 'a medical condition',
  recentIllness: 'a recent illness',
  glp1: 'GLP-1 medication',
  betaBlocker: 'a beta blocker',
  warningSymptom: 'a warning symptom',
  fall: 'a recent fall',
  recentBirth: 'a recent birth',
};

/**
 * Returns the questions answered with yes and the classes of the listed medications.
 * `computeLimits` adds `recentBirth`, which depends on the date.
 */
export function listScreeningFlags(answers: ScreeningAnswers): ScreeningFlag[] {
  const medicationClasses = answers.medications.flatMap((medication) => medication.classes);
  const flags = new Set<ScreeningFlag>([...answers.screeningFlags, ...medicationClasses]);
  if (answers.hasWarningSymptom) flags.add('warningSymptom');
  if (answers.hasRecentFall) flags.add('fall');
  return [...flags];
}

/** Formats `flags` as a phrase: `pregnancy, an injury and a beta blocker`. */
export function describeScreeningFlags(flags: readonly ScreeningFlag[]): string {
  return formatList(flags.map((flag) => SCREENING_FLAG_PHRASES[flag]));
}
