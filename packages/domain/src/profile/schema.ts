import { z } from 'zod';
import {
  buildNumberSchema,
  buildTextSchema,
  localDateSchema,
  codeSchema,
  type NumberRange,
  UNIT_SYSTEMS,
} from '../common/index.ts';
import { weightInventorySchema } from './inventory.ts';
import { ALLERGENS, BODY_AREAS, DIETS, EQUIPMENT, GOAL_PATHS, SEXES } from './options.ts';
import { TRAINING_EXPERIENCE_LEVELS } from './training-experience.ts';
import { WEEKDAYS } from './weekdays.ts';

export const HEIGHT_CM_RANGE: NumberRange = { min: 120, max: 230 };
export const BODY_WEIGHT_KG_RANGE: NumberRange = { min: 30, max: 300 };
export const SESSION_MIN_RANGE: NumberRange = { min: 20, max: 90, isInteger: true };
export const MAX_MEDICATION_COUNT = 30;
export const MAX_MEDICATION_NAME_LENGTH = 120;

export const SCREENING_QUESTIONS = [
  'pregnancy',
  'injury',
  'medicalCondition',
  'recentIllness',
  'glp1',
] as const;
export type ScreeningQuestion = (typeof SCREENING_QUESTIONS)[number];

function buildSetSchema<Value extends string>(
  values: readonly Value[],
): z.ZodArray<z.ZodType<Value, Value>> {
  return z
    .array(z.literal(values))
    .max(values.length)
    .refine((items) => new Set(items).size === items.length, 'Values must be unique');
}

export const medicationSchema = z.object({
  /** The RxNorm identifier, or `null` for free text. */
  rxcui: z
    .string()
    .regex(/^\d{1,10}$/)
    .nullable(),
  name: buildTextSchema(MAX_MEDICATION_NAME_LENGTH),
  classes: buildSetSchema(['glp1', 'betaBlocker']),
});
export type Medication = z.infer<typeof medicationSchema>;
export type MedicationClass = Medication['classes'][number];

export const profileSchema = z.object({
  displayName: buildTextSchema(40, 'Enter the name you’d like to go by'),
  sex: z.enum(SEXES, 'Choose one'),
  heightCm: buildNumberSchema(HEIGHT_CM_RANGE),
  weightKg: buildNumberSchema(BODY_WEIGHT_KG_RANGE),
  units: z.enum(UNIT_SYSTEMS),
  /** Shows body weight in stones and pounds, in either unit system. */
  weighsInStones: z.boolean().nullish(),
  goalPath: z.enum(GOAL_PATHS, 'Choose a goal'),
  trainingExperience: z.enum(TRAINING_EXPERIENCE_LEVELS).nullish(),
  equipment: buildSetSchema(EQUIPMENT),
  homeEquipment: buildSetSchema(EQUIPMENT),
  inventory: weightInventorySchema.nullish(),
  homeInventory: weightInventorySchema.nullish(),
  /** The length is the number of training days per week. */
  trainingWeekdays: buildSetSchema(WEEKDAYS).min(1, 'Choose at least one day'),
  sessionMin: buildNumberSchema(SESSION_MIN_RANGE),
  /** The codes of the exercises that plans and suggested swaps leave out. */
  dislikedExercises: z.array(codeSchema).max(500).nullish(),
  dietPref: z.enum(DIETS),
  allergies: buildSetSchema(ALLERGENS),
  /** The codes of the foods that meal plans leave out. */
  dislikedFoods: z.array(codeSchema).max(200).nullish(),
  /** The questions answered with yes. `listScreeningFlags` adds the medication classes. */
  screeningFlags: buildSetSchema(SCREENING_QUESTIONS),
  /** Applies only to a pregnancy without a `dueDate`. Read it through `getTrimester`. */
  pregnancyTrimester: z.literal([1, 2, 3]),
  /** Applies only while `screeningFlags` contains `pregnancy`. */
  dueDate: localDateSchema.nullish(),
  /** The date on which the member last gave birth. */
  childbirthDate: localDateSchema.nullish(),
  /** Applies only while `screeningFlags` contains `injury`. */
  injuredAreas: buildSetSchema(BODY_AREAS).nullish(),
  /** Chest discomfort, fainting or dizziness, or breathlessness at rest. */
  hasWarningSymptom: z.boolean().nullish(),
  /** True when the member has confirmed that a doctor assessed the warning symptom. */
  hasMedicalClearance: z.boolean().nullish(),
  /** A fall in the last year. */
  hasRecentFall: z.boolean().nullish(),
  medications: z.array(medicationSchema).max(MAX_MEDICATION_COUNT),
  /** `null` until the AI help notice has been shown. */
  aiHelpConsent: z.boolean().nullable(),
  /** `null` selects the phone's default voice. */
  coachVoiceId: buildTextSchema(200).nullable(),
  /** Whether the microphone is on during workouts. The default is `true`. */
  isCoachListening: z.boolean().nullish(),
  isCoachMuted: z.boolean().nullish(),
  role: z.enum(['member', 'trainer']),
  sharesResultsByDefault: z.boolean(),
  sharesEntriesByDefault: z.boolean(),
  hasRestReminders: z.boolean(),
  hasDuelReminders: z.boolean(),
});
export type Profile = z.infer<typeof profileSchema>;

/** The values of the fields that onboarding preselects or does not ask for. */
export const PROFILE_DEFAULTS: Omit<
  Profile,
  'displayName' | 'sex' | 'heightCm' | 'weightKg' | 'goalPath'
> = {
  units: 'metric',
  equipment: [],
  homeEquipment: [],
  trainingWeekdays: ['monday', 'wednesday', 'friday'],
  sessionMin: 45,
  dietPref: 'none',
  allergies: [],
  screeningFlags: [],
  pregnancyTrimester: 1,
  medications: [],
  aiHelpConsent: null,
  coachVoiceId: null,
  role: 'member',
  sharesResultsByDefault: false,
  sharesEntriesByDefault: false,
  hasRestReminders: true,
  hasDuelReminders: true,
};

export const MIN_HEALTHY_BMI = 18.5;

export function computeBmi(body: Pick<Profile, 'heightCm' | 'weightKg'>): number {
  return body.weightKg / (body.heightCm / 100) ** 2;
}
