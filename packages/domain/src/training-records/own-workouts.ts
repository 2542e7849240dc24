import { z } from 'zod';
import { buildTextSchema, codeSchema, instantSchema, recordFields } from '../common/index.ts';
import { WEEKDAYS } from '../profile/index.ts';
import { plannedExerciseSchema } from './sessions.ts';

export const MAX_WORKOUT_NAME_LENGTH = 60;
export const MAX_PLANNED_EXERCISE_COUNT = 20;

export const workoutNameSchema = buildTextSchema(MAX_WORKOUT_NAME_LENGTH, 'Give it a name');

const exercisesSchema = z.array(plannedExerciseSchema).max(MAX_PLANNED_EXERCISE_COUNT);

export const routineInputSchema = z.object({
  name: workoutNameSchema,
  exercises: exercisesSchema.min(1, 'Add at least one exercise'),
  /** The days on which it replaces the planned workout or the rest day. */
  weekdays: z.array(z.enum(WEEKDAYS)).max(WEEKDAYS.length),
});
export type RoutineInput = z.infer<typeof routineInputSchema>;

export const routineSchema = routineInputSchema.extend(recordFields);
export type Routine = z.infer<typeof routineSchema>;

/** The member's version of a planned workout. */
export const workoutEditSchema = z.object({
  /** The key of the workout that was edited. */
  id: buildTextSchema(60),
  updatedAt: instantSchema,
  name: workoutNameSchema,
  /** Empty after a return to the planned workout, because a reusable id cannot be deleted. */
  exercises: exercisesSchema,
  /** The focus and conditioning exercises that the planner must not add again. */
  removedCodes: z.array(codeSchema).max(200),
});
export type WorkoutEdit = z.infer<typeof workoutEditSchema>;
