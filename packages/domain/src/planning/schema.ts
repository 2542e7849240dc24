import { z } from 'zod';
import { buildTextSchema, instantSchema, localDateSchema } from '../common/index.ts';
import { CHECK_INS, plannedExerciseSchema } from '../training-records/index.ts';

export const plannedWorkoutSchema = z.object({
  name: buildTextSchema(60),
  exercises: z.array(plannedExerciseSchema).min(1).max(20),
});
export type PlannedWorkout = z.infer<typeof plannedWorkoutSchema>;

const planDaySchema = z.object({
  date: localDateSchema,
  /** `null` on a rest day. */
  workout: plannedWorkoutSchema.nullable(),
  checkIns: z.array(z.enum(CHECK_INS)).max(CHECK_INS.length),
});

export const planSchema = z
  .object({
    id: localDateSchema,
    updatedAt: instantSchema,
    weekStart: localDateSchema,
    days: z.array(planDaySchema).length(7),
    source: z.enum(['ai', 'rules']),
    /** Identifies the preferences and results that the plan was built from. */
    inputKey: buildTextSchema(2000),
    /** True for a plan generated without a user action. It never replaces a stored plan. */
    isAutomatic: z.boolean(),
    createdAt: instantSchema,
  })
  .refine((plan) => plan.id === plan.weekStart, 'id must equal weekStart');
export type Plan = z.infer<typeof planSchema>;
export type PlanDraft = Omit<Plan, 'updatedAt'>;
