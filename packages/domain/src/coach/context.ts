import type { UnitSystem } from '../common/index.ts';
import type { Exercise } from '../exercises/index.ts';
import type { SetValues } from '../loads/index.ts';
import type {
  CheckIn,
  PrescribedIntensity,
  SetLoad,
  SetTarget,
} from '../training-records/index.ts';
import type { DraftValues, UndoStep } from '../workout/index.ts';

export interface CoachedSet {
  exercise: Exercise;
  /** From 1 to `setCount`. */
  setNo: number;
  setCount: number;
  target: SetTarget;
  /** What a tap on "Log set" would log: the fields on screen, with the seconds of a countdown. */
  draft: DraftValues;
}

export interface CoachedLastSet {
  exercise: Exercise;
  values: SetValues;
  /** The prefilled load of a drop set, or `null` if none can follow. */
  dropLoad: SetLoad | null;
}

interface CheckInState {
  appliedCheckIns: readonly CheckIn[];
  /** `undefined` while the suggested session loads. */
  intensity: PrescribedIntensity | undefined;
}

/** What the coach knows about the workout in progress. */
export interface CoachedWorkoutState extends CheckInState {
  /** The set that is logged next, also during a rest. `null` when no set remains. */
  currentSet: CoachedSet | null;
  lastSet: CoachedLastSet | null;
  /** What "undo" reverses. */
  lastAction: Pick<UndoStep, 'id' | 'action'> | null;
  /** `ended` once a countdown has reached 0. */
  timerStatus: 'off' | 'running' | 'ended';
  isResting: boolean;
  /** True between the exercises of one round of a superset, where there is no rest. */
  isMidRound: boolean;
}

interface SuggestedSessionState extends CheckInState {
  /** The reply to "next". */
  summary: string;
}

export interface CoachContext {
  session:
    | ({ status: 'suggested' } & SuggestedSessionState)
    | ({ status: 'inProgress' } & CoachedWorkoutState);
  unitSystem: UnitSystem;
  isMuted: boolean;
}
