import type { z } from 'zod';
import { type Exercise, EXERCISES, getExercise, type Muscle } from '../exercises/index.ts';
import { hasEquipmentFor } from '../planning/eligibility.ts';
import { getMovementGroup, isLift } from '../planning/movements.ts';
import { type AiPlan, type AiPlanRequest, aiPlanSchema } from './schema.ts';

export const AI_REQUIRED_MUSCLES: readonly Muscle[] = [
  'quadriceps',
  'hamstrings',
  'glutes',
  'chest',
  'back',
  'shoulders',
];

/** Returns the lifts that the model may choose. Screening is applied later, on the phone. */
export function listAiLifts({ equipment }: Pick<AiPlanRequest, 'equipment'>): Exercise[] {
  return EXERCISES.filter(
    (exercise) =>
      isLift(exercise) && exercise.pattern !== 'power' && hasEquipmentFor(exercise, equipment),
  );
}

/** Returns a description of the first rule that `plan` breaks, or `null`. */
function findViolation(plan: AiPlan, request: AiPlanRequest): string | null {
  if (plan.workouts.length !== request.workoutCount) {
    return `workouts must have ${request.workoutCount} entries, got ${plan.workouts.length}`;
  }

  const offeredCodes = new Set(listAiLifts(request).map(({ code }) => code));
  const workouts: Exercise[][] = [];
  for (const { exerciseCodes } of plan.workouts) {
    const unavailableCode = exerciseCodes.find((code) => !offeredCodes.has(code));
    if (unavailableCode) return `exercise ${unavailableCode} is not available`;
    if (new Set(exerciseCodes).size < exerciseCodes.length) return 'exerciseCodes must be unique';
    const lifts = exerciseCodes.map(getExercise);
    if (!lifts.some(getMovementGroup)) return 'each workout must have a multi-joint lift';
    workouts.push(lifts);
  }

  const minFrequency = Math.min(2, request.workoutCount);
  for (const muscle of AI_REQUIRED_MUSCLES) {
    const frequency = workouts.filter((lifts) =>
      lifts.some((lift) => lift.muscles.includes(muscle)),
    ).length;
    if (frequency < minFrequency)
      return `${muscle} must be in ${minFrequency} workouts, got ${frequency}`;
  }
  return null;
}

/** Builds the schema of a plan that is a valid answer to `request`. */
export function buildValidAiPlanSchema(request: AiPlanRequest): z.ZodType<AiPlan> {
  return aiPlanSchema.superRefine((plan, context) => {
    const message = findViolation(plan, request);
    if (message) context.addIssue({ code: 'custom', message });
  });
}
