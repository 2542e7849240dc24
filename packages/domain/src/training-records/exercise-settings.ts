import { z } from 'zod';
import {
  buildNumberSchema,
  buildTextSchema,
  codeSchema,
  instantSchema,
  type NumberRange,
  recordFields,
} from '../common/index.ts';
import { chosenTargetSchema, LOAD_KG_RANGE, loadKgSchema, MAX_NOTE_LENGTH } from './sessions.ts';

export const CALIBRATION_KG_RANGE: NumberRange = { min: 1, max: LOAD_KG_RANGE.max };
export const CALIBRATION_REPS_RANGE: NumberRange = { min: 1, max: 10, isInteger: true };

export const calibrationInputSchema = z.object({
  weightKg: buildNumberSchema(CALIBRATION_KG_RANGE),
  reps: buildNumberSchema(CALIBRATION_REPS_RANGE),
});

export const calibrationSchema = calibrationInputSchema.extend({
  ...recordFields,
  exerciseCode: codeSchema,
  at: instantSchema,
});
export type Calibration = z.infer<typeof calibrationSchema>;

const targetOverrideSchema = z.discriminatedUnion('type', [
  chosenTargetSchema.extend({ type: z.literal('target') }),
  z.object({ type: z.literal('easierVariant'), at: instantSchema }),
]);
export type TargetOverride = z.infer<typeof targetOverrideSchema>;

export const exerciseSettingSchema = z.object({
  /** The exercise code. */
  id: codeSchema,
  updatedAt: instantSchema,
  stepKg: loadKgSchema.positive().nullable(),
  maxLoadKg: loadKgSchema.nullable(),
  /** Applies until a counted session or a calibration is newer. */
  override: targetOverrideSchema.nullable(),
  /** The member's lasting note, such as a seat height. */
  note: buildTextSchema(MAX_NOTE_LENGTH).nullish(),
});
export type ExerciseSetting = z.infer<typeof exerciseSettingSchema>;
