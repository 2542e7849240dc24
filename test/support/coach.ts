import type { CoachContext, CoachedSet, CoachedWorkoutState } from '@fettle/domain/coach';
import { getExercise } from '@fettle/domain/exercises';
import type { SetTarget } from '@fettle/domain/training-records';
import { type DraftValues, toDraftValues } from '@fettle/domain/workout';

export function buildCoachedSet(
  code: string,
  target: SetTarget,
  typedValues: Partial<DraftValues> = {},
): CoachedSet {
  const draft = { ...toDraftValues(target), ...typedValues };
  return { exercise: getExercise(code), setNo: 1, setCount: 3, target, draft };
}

export const SQUAT_SET = buildCoachedSet('backSquat', { reps: 8, kg: 60 });

export const AFTER_FIRST_SET: Partial<CoachedWorkoutState> = {
  lastSet: {
    exercise: SQUAT_SET.exercise,
    values: { reps: 7, kg: 65, rpe: null },
    dropLoad: { kg: 52.5 },
  },
  lastAction: { id: 'first', action: 'logSet' },
  isResting: true,
};

export function buildCoachContext(overrides: Partial<CoachedWorkoutState> = {}): CoachContext {
  return {
    session: {
      status: 'inProgress',
      currentSet: SQUAT_SET,
      lastSet: null,
      lastAction: null,
      timerStatus: 'off',
      isResting: false,
      isMidRound: false,
      appliedCheckIns: [],
      intensity: 'high',
      ...overrides,
    },
    unitSystem: 'metric',
    isMuted: false,
  };
}
