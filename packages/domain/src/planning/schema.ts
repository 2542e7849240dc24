import { z } from 'zod';
import { FITNESS_DOMAINS } from '../assessment/fitness-test.ts';
import {
  buildTextSchema,
  codeSchema,
  idSchema,
  instantSchema,
  localDateSchema,
} from '../common/index.ts';
import {
  CHECK_INS,
  MAX_PLANNED_EXERCISE_COUNT,
  plannedExerciseSchema,
  workoutNameSchema,
} from '../training-records/index.ts';

export const BLOCK_WEEK_COUNT = 8;
export const MAX_FOCUS_COUNT = 2;

const plannedWorkoutSchema = z.object({
  /** Read it through `getWorkoutKey`. */
  key: buildTextSchema(60).nullish(),
  name: workoutNameSchema,
  exercises: z.array(plannedExerciseSchema).min(1).max(MAX_PLANNED_EXERCISE_COUNT),
  /** The member's edit that has been applied. */
  editId: buildTextSchema(60).nullish(),
  /** The routine of which this is a copy. */
  routineId: idSchema.nullish(),
});
export type PlannedWorkout = z.infer<typeof plannedWorkoutSchema>;

const planDaySchema = z.object({
  date: localDateSchema,
  /** `null` on a rest day. */
  workout: plannedWorkoutSchema.nullable(),
  checkIns: z.array(z.enum(CHECK_INS)).max(CHECK_INS.length),
});

const trainingBlockSchema = z.object({
  number: z.int32().min(1),
  /** Advances only after a week in which the member trained. The last week is the easier one. */
  weekNumber: z.int().min(1).max(BLOCK_WEEK_COUNT),
  /** The number of weeks, in all blocks, for which cardio has progressed. */
  cardioWeekCount: z.int32().min(0),
  /** The member's own focus areas. With `null`, they follow the test results. */
  chosenDomains: z.array(z.enum(FITNESS_DOMAINS)).max(MAX_FOCUS_COUNT).nullable(),
});
export type TrainingBlock = z.infer<typeof trainingBlockSchema>;

/** The exercise for a focus area, and the number of workouts in a full week that have it. */
const focusWorkSchema = z.object({
  domain: z.enum(FITNESS_DOMAINS),
  code: codeSchema,
  weeklyCount: z.int().min(1).max(7),
});
export type FocusWork = z.infer<typeof focusWorkSchema>;

/** A difference from the week before. A week has at most one for each `topic`. */
const planChangeSchema = z.object({ topic: buildTextSchema(80), reason: buildTextSchema(240) });
export type PlanChange = z.infer<typeof planChangeSchema>;

export const planSchema = z
  .object({
    id: localDateSchema,
    updatedAt: instantSchema,
    weekStart: localDateSchema,
    days: z.array(planDaySchema).length(7),
    source: z.enum(['ai', 'rules']),
    /** Read it through `getBlock`. */
    block: trainingBlockSchema.nullish(),
    focusWork: z.array(focusWorkSchema).max(MAX_FOCUS_COUNT).nullish(),
    changes: z.array(planChangeSchema).max(60).nullish(),
    /** Identifies the preferences and results that the plan was built from. */
    inputKey: buildTextSchema(2000),
    /** True for a plan generated without a user action. It never replaces a stored plan. */
    isAutomatic: z.boolean(),
    createdAt: instantSchema,
  })
  .refine((plan) => plan.id === plan.weekStart, 'id must equal weekStart');
export type Plan = z.infer<typeof planSchema>;
export type PlanDraft = Omit<Plan, 'updatedAt'>;
