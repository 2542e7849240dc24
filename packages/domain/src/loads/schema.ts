import { z } from 'zod';
import { codeSchema, instantSchema, recordFields } from '../common/index.ts';
import { loadKgSchema } from '../workout/schema.ts';

export const calibrationSchema = z.object({
  ...recordFields,
  exerciseCode: codeSchema,
  weightKg: loadKgSchema,
  reps: z.int().min(1).max(10),
  at: instantSchema,
});
export type Calibration = z.infer<typeof calibrationSchema>;

export const exerciseSettingSchema = z.object({
  /** The exercise code. */
  id: codeSchema,
  updatedAt: instantSchema,
  stepKg: loadKgSchema.nullable(),
  maxLoadKg: loadKgSchema.nullable(),
});
export type ExerciseSetting = z.infer<typeof exerciseSettingSchema>;
