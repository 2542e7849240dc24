import { z } from 'zod';
import {
  buildNumberSchema,
  buildTextSchema,
  codeSchema,
  idSchema,
  instantSchema,
  localDateSchema,
  type NumberRange,
  recordFields,
} from '../common/index.ts';

export const INTENSITIES = ['low', 'moderate', 'high'] as const;
export type Intensity = (typeof INTENSITIES)[number];

export const CHECK_INS = ['tired', 'soreLegs', 'cold', 'atHome'] as const;
export type CheckIn = (typeof CHECK_INS)[number];

export const LOAD_KG_RANGE: NumberRange = { min: 0, max: 500 };

export const loadKgSchema = buildNumberSchema(LOAD_KG_RANGE);

/** Repetitions, or seconds for an exercise whose `measure` is `seconds`. */
const repsSchema = z.int().min(0).max(7200);

/** An exercise as a plan prescribes it, before loads and intensity are applied. */
export const plannedExerciseSchema = z.object({
  code: codeSchema,
  role: z.enum(['main', 'accessory', 'focus', 'conditioning']),
  targetSets: z.int().min(1).max(10),
  targetReps: repsSchema,
  restSeconds: z.int().min(0).max(600),
});
export type PlannedExercise = z.infer<typeof plannedExerciseSchema>;

export const sessionExerciseSchema = plannedExerciseSchema.extend({ targetKg: loadKgSchema });
export type SessionExercise = z.infer<typeof sessionExerciseSchema>;

/** Stored from the moment a workout starts. Planned and skipped days are derived from the plan. */
export const trainingSessionSchema = z.object({
  ...recordFields,
  planId: localDateSchema,
  /** The plan day that this session performs, or `null` for an extra session. */
  plannedDate: localDateSchema.nullable(),
  date: localDateSchema,
  name: buildTextSchema(60),
  status: z.enum(['inProgress', 'done']),
  intensity: z.enum(INTENSITIES),
  /** The check-ins that have been applied. */
  adjustments: z.array(z.enum(CHECK_INS)).max(CHECK_INS.length),
  exercises: z.array(sessionExerciseSchema).max(40),
  startedAt: instantSchema,
  finishedAt: instantSchema.nullable(),
});
export type TrainingSession = z.infer<typeof trainingSessionSchema>;

export const setLogSchema = z.object({
  ...recordFields,
  sessionId: idSchema,
  /** The session's `date`, also for a set logged after midnight. */
  date: localDateSchema,
  exerciseCode: codeSchema,
  setNo: z.int().min(1).max(100),
  kind: z.enum(['warmUp', 'working', 'extra']),
  reps: repsSchema,
  kg: loadKgSchema,
  rpe: z.int().min(1).max(10).nullable(),
  loggedVia: z.enum(['touch', 'voice']),
  at: instantSchema,
});
export type SetLog = z.infer<typeof setLogSchema>;
