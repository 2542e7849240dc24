import type { Exercise } from '../exercises/index.ts';
import { getMovementGroup } from '../planning/movements.ts';
import { listAiLifts } from './plan-validation.ts';
import type { AiPlanRequest } from './schema.ts';

interface LiftChoice extends Pick<Exercise, 'code' | 'pattern' | 'muscles'> {
  isMultiJoint: boolean;
}

/** Returns what the model is told about each lift that it may choose. */
export function listLiftChoices(request: AiPlanRequest): LiftChoice[] {
  return listAiLifts(request).map((lift) => ({
    code: lift.code,
    pattern: lift.pattern,
    muscles: lift.muscles,
    isMultiJoint: Boolean(getMovementGroup(lift)),
  }));
}
