import type { Instant, LocalDate } from '../../common/index.ts';
import type { ProgressionState, RepRange, SetTarget } from '../../training-records/index.ts';

/** The reps from which a lift whose load cannot rise is ready for a harder variant. */
export const MAX_LOADED_REPS = 20;

/** The full-intensity target of one workout. */
export interface Target extends SetTarget {
  repRange: RepRange | null;
  hasEffortCeiling: boolean;
  state: ProgressionState;
  reason: string;
}

/** A session, a calibration, an override or an estimate, and the target that it gives. */
export interface TargetSource {
  target: Target;
  at: Instant;
  /** The day from which time without the exercise counts, or `null` if it does not. */
  layoffStartDate: LocalDate | null;
  oneRepMaxKg: number;
  /** For a session: the load that was lifted, and its rep target. */
  previous?: SetTarget;
  /** The hash of the logged sets behind `target`, or `null` if the member chose it. */
  hash: number | null;
  /** True after four workouts without progress, unless the last one earned a harder target. */
  isStalled?: boolean;
}

/** Returns the rep target at which the load rises. */
export function getBaseReps({ state }: Target): number {
  return state.alternateReps ?? state.plannedReps;
}

export function getExpectedReps({ repRange, reps }: Target): number {
  return repRange?.expectedReps ?? reps;
}

/** Creates a target that inherits nothing from earlier workouts. */
export function createTarget(
  { kg, assistanceKg, reps }: SetTarget,
  reason: string,
  plannedReps = reps,
): Target {
  const state = {
    plannedReps,
    missedKgs: [],
    repsAfterMiss: null,
    followsUnrated: false,
    alternateReps: null,
    best: null,
  };
  return { kg, assistanceKg, reps, repRange: null, hasEffortCeiling: false, state, reason };
}
