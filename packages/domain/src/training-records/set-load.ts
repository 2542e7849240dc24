import type { SessionExercise, SetLog } from './sessions.ts';

export type SetLoad = Pick<SetLog, 'kg' | 'assistanceKg'>;
export type SetTarget = SetLoad & Pick<SetLog, 'reps'>;
export type SetResult = SetTarget & Pick<SetLog, 'distanceM'>;

/** Returns the load minus the assistance, which orders the sets of one exercise by difficulty. */
export function getNetLoadKg({ kg, assistanceKg }: SetLoad): number {
  return kg - (assistanceKg ?? 0);
}

/** The inverse of `getNetLoadKg`. */
export function splitNetLoad(netLoadKg: number): SetLoad {
  return {
    kg: Math.max(0, netLoadKg),
    assistanceKg: netLoadKg < 0 ? -netLoadKg : undefined,
  };
}

export function getSetTarget(prescription: SessionExercise): SetTarget {
  const { targetKg, targetAssistanceKg, targetReps } = prescription;
  return { kg: targetKg, assistanceKg: targetAssistanceKg, reps: targetReps };
}
