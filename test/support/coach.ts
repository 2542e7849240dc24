import type { CoachContext, CoachedSet, CoachedWorkoutState } from '@fettle/domain/coach';

export const SQUAT_SET: CoachedSet = {
  exercise: { name: 'Back squat', measure: 'reps', loadType: 'barbell', isPerSide: false },
  setNo: 1,
  setCount: 3,
  targetReps: 8,
  targetKg: 60,
};

export function buildCoachContext(overrides: Partial<CoachedWorkoutState> = {}): CoachContext {
  return {
    session: {
      status: 'inProgress',
      currentSet: SQUAT_SET,
      loggedSetCount: 0,
      isSetTimerRunning: false,
      isResting: false,
      appliedCheckIns: [],
      ...overrides,
    },
    unitSystem: 'metric',
    isMuted: false,
  };
}
