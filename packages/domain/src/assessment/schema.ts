import { z } from 'zod';
import { instantSchema, localDateSchema, recordFields } from '../common/index.ts';
import { SEXES } from '../profile/index.ts';
import { findTestProtocol, getFitnessTest, isPlausibleTestValue } from './catalog/index.ts';
import { FITNESS_DOMAINS, TEST_CODES, TEST_INPUT_KEYS, TEST_VARIANTS } from './fitness-test.ts';

const UNSCORED_REASONS = [
  'noNorms',
  'lowWeight',
  'lowHeartRate',
  'highHeartRate',
  'pregnancy',
  'betaBlocker',
] as const;
export type UnscoredReason = (typeof UNSCORED_REASONS)[number];

export const assessmentResultSchema = z
  .object({
    ...recordFields,
    domain: z.enum(FITNESS_DOMAINS),
    testCode: z.enum(TEST_CODES),
    variant: z.enum(TEST_VARIANTS).nullable(),
    /** The inputs from which `rawValue` was derived. */
    measurements: z.partialRecord(z.enum(TEST_INPUT_KEYS), z.number()),
    rawValue: z.number(),
    unit: z.string(),
    cameraVerified: z.boolean(),
    /** True if the waist is the estimate of a body scan. */
    isFromScan: z.boolean().nullish(),
    /** The percentile on the day of the test, or `null` for an unscored result. */
    score: z.int().min(0).max(100).nullable(),
    unscoredReason: z.enum(UNSCORED_REASONS).nullable(),
    /** The user's age, sex and pregnancy on the day of the test. */
    age: z.int().min(0).max(200),
    sex: z.enum(SEXES),
    isPregnant: z.boolean().nullish(),
    takenAt: instantSchema,
    /** The calendar day of `takenAt` where the test was taken. */
    takenOn: localDateSchema,
  })
  .refine(({ testCode, domain, unit }) => {
    const test = getFitnessTest(testCode);
    return domain === test.domain && unit === test.unit;
  }, 'domain and unit must be those of testCode')
  .refine(
    ({ testCode, variant }) => findTestProtocol(testCode, variant) !== undefined,
    'variant must be a variant of testCode',
  )
  .refine(
    ({ testCode, rawValue }) => isPlausibleTestValue(testCode, rawValue),
    'rawValue must be in the plausible range of testCode',
  )
  .refine(
    ({ score, unscoredReason }) => (score === null) !== (unscoredReason === null),
    'Exactly one of score and unscoredReason must be null',
  );
export type AssessmentResult = z.infer<typeof assessmentResultSchema>;

export type ScoredResult = AssessmentResult & { score: number };

export function isScoredResult(result: AssessmentResult): result is ScoredResult {
  return result.score !== null;
}

/** The period of a check-up. Its report is derived from the results of that period. */
export const checkUpRecordSchema = z.object({
  ...recordFields,
  startedAt: instantSchema,
  /** `null` for a check-up that is in progress or has expired. */
  endedAt: instantSchema.nullable(),
});
export type CheckUpRecord = z.infer<typeof checkUpRecordSchema>;

/** False for a test or variant that only a competition uses. It does not assess its domain. */
export function hasNorms(result: AssessmentResult): boolean {
  return result.unscoredReason !== 'noNorms';
}
