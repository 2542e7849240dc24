import type { CoachedWorkoutState, SpokenSet } from '@fettle/domain/coach';
import type { CheckIn } from '@fettle/domain/workout';
import type { ReactNode } from 'react';

/** Each action may return a promise. The coach reports a rejection to the user. */
export interface CoachedWorkout extends CoachedWorkoutState {
  /** Logs `currentSet` with `loggedVia: 'voice'` and stops the set timer. */
  logSet: (set: SpokenSet) => unknown;
  undoLastSet: () => unknown;
  /** Also ends a rest. */
  startSetTimer: () => unknown;
  skipRest: () => unknown;
  /** Finishes without a dialog. The coach asks for confirmation while sets remain. */
  finishWorkout: () => unknown;
  applyCheckIns: (checkIns: CheckIn[]) => unknown;
}

/** The coach of a workout in progress. It must stay mounted between sets and rests. */
export function WorkoutCoach(_props: { workout: CoachedWorkout }): ReactNode {
  return null;
}
