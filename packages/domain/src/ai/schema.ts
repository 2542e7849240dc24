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
  code: codeSchema
    .refine((code) => findExercise(code) !== undefined, 'Unknown exercise code')
    .describe('the exercise'),
  setCount: z.int().min(1).describe('the number of working sets'),
  heaviestKg: loadKgSchema.describe('the heaviest load in kilograms'),
  meanRpe: buildNumberSchema({ min: 1, max: 10 })
    .nullable()
    .describe('the mean effort from 1 (very easy) to 10 (maximal), or null if unrated'),
});

/**
 * Has no free text, identity, screening answer or health value. Other fields are rejected. The
 * descriptions are part of the prompt.
 */
export const aiPlanRequestSchema = z.strictObject({
  goalPath: profileSchema.shape.goalPath.describe('the training goal'),
  equipment: profileSchema.shape.equipment.describe('the available equipment'),
  sessionMin: profileSchema.shape.sessionMin.describe('the session length in minutes'),
  workoutCount: z.int().min(1).max(MAX_WORKOUT_COUNT).describe('the number of workouts to plan'),
  recentActivity: z
    .array(exerciseActivitySchema)
    .max(EXERCISES.length)
    .describe('the exercises logged in recent weeks'),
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
