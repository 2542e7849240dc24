import { z } from 'zod';
import { buildTextSchema, codeSchema, instantSchema, recordFields } from '../common/index.ts';

export const FITNESS_DOMAINS = [
  'strength',
  'cardio',
  'flexibility',
  'balance',
  'bodyComposition',
  'functional',
] as const;
export type FitnessDomain = (typeof FITNESS_DOMAINS)[number];

export const assessmentResultSchema = z.object({
  ...recordFields,
  domain: z.enum(FITNESS_DOMAINS),
  testCode: codeSchema,
  rawValue: z.number(),
  unit: buildTextSchema(20),
  cameraVerified: z.boolean(),
  /** The percentile on the day of the test, or `null` for an unscored result. */
  score: z.int().min(0).max(100).nullable(),
  takenAt: instantSchema,
});
export type AssessmentResult = z.infer<typeof assessmentResultSchema>;
