import type { AiPlan } from '@fettle/domain/ai';

const CANNED_CODES = ['splitSquat', 'kneePushUp', 'doorwayRow', 'gluteBridge', 'birdDog'];

/** Builds a plan that is valid for any equipment. */
export function buildCannedAiPlan(workoutCount: number): AiPlan {
  return {
    workouts: Array.from({ length: workoutCount }, () => ({ exerciseCodes: CANNED_CODES })),
  };
}
