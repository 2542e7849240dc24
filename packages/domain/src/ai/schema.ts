import { z } from 'zod';
import { buildNumberSchema, buildTextSchema, codeSchema } from '../common/index.ts';
import { EXERCISES, findExercise } from '../exercises/index.ts';
import { profileSchema } from '../profile/index.ts';
import { loadKgSchema } from '../training-records/index.ts';

export const AI_REQUEST_TIMEOUT_MS = 10_000;
export const AI_LIFT_COUNT_RANGE = { min: 3, max: 8 };
const MAX_WORKOUT_COUNT = 6;
const MAX_TRANSCRIPT_LENGTH = 200;

const exerciseActivitySchema = z.strictObject({
  code: codeSchema.refine((code) => findExercise(code) !== undefined, 'Unknown exercise code'),
  setCount: z.int().min(1),
  heaviestKg: loadKgSchema,
  meanRpe: buildNumberSchema({ min: 1, max: 10 }).nullable(),
});

/** Has no free text, identity, screening answer or health value. Other fields are rejected. */
export const aiPlanRequestSchema = z.strictObject({
  goalPath: profileSchema.shape.goalPath,
  equipment: profileSchema.shape.equipment,
  sessionMin: profileSchema.shape.sessionMin,
  workoutCount: z.int().min(1).max(MAX_WORKOUT_COUNT),
  recentActivity: z.array(exerciseActivitySchema).max(EXERCISES.length),
});
export type AiPlanRequest = z.infer<typeof aiPlanRequestSchema>;

const aiWorkoutSchema = z.object({
  exerciseCodes: z.array(codeSchema).min(AI_LIFT_COUNT_RANGE.min).max(AI_LIFT_COUNT_RANGE.max),
});

/** The model chooses lifts only. The planner sets the names, sets, reps and rest. */
export const aiPlanSchema = z.object({ workouts: z.array(aiWorkoutSchema).max(MAX_WORKOUT_COUNT) });
export type AiPlan = z.infer<typeof aiPlanSchema>;

export const aiCommandRequestSchema = z.strictObject({
  transcript: buildTextSchema(MAX_TRANSCRIPT_LENGTH),
});
