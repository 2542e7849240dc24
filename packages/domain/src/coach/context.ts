import type { UnitSystem } from '../common/index.ts';
import type { Exercise } from '../exercises/index.ts';
import type { CheckIn, SetLog } from '../training-records/index.ts';

export interface CoachedSet {
  exercise: Pick<Exercise, 'name' | 'measure' | 'loadType' | 'isPerSide'>;
  /** From 1 to `setCount`. */
  setNo: number;
  setCount: number;
  /** In the exercise's `measure`. */
  targetReps: number;
  targetKg: number;
}

export type SpokenSet = Pick<SetLog, 'reps' | 'kg' | 'rpe'>;

/** What the coach knows about the workout in progress. */
export interface CoachedWorkoutState {
  /** The set that is logged next, also during a rest. `null` when no set remains. */
  currentSet: CoachedSet | null;
  /** The number of set logs in the session, of any kind. */
  loggedSetCount: number;
  isSetTimerRunning: boolean;
  isResting: boolean;
  appliedCheckIns: readonly CheckIn[];
}

interface SuggestedSessionState {
  /** The reply to "next". */
  summary: string;
  appliedCheckIns: readonly CheckIn[];
}

export interface CoachContext {
  session:
    | ({ status: 'suggested' } & SuggestedSessionState)
    | ({ status: 'inProgress' } & CoachedWorkoutState);
  unitSystem: UnitSystem;
  isMuted: boolean;
}
