import type { UnitSystem } from '../common/index.ts';
import { formatReps, formatSet } from '../training-records/index.ts';
import type { CurrentSet, Rest, SetTimer } from './cursor.ts';

export interface TimerAlert {
  timeMs: number;
  title: string;
  body: string;
}

interface WorkoutTimers {
  currentSet: CurrentSet | null;
  rest: Rest | null;
  setTimer: SetTimer | null;
}

/** Returns the alert for the end of a timed set or of a rest. */
export function findTimerAlert(
  { currentSet, rest, setTimer }: WorkoutTimers,
  units: UnitSystem,
): TimerAlert | null {
  if (!currentSet) return null;
  const { log, setNo, setCount, prefill } = currentSet;
  const setName = `${log.exercise.name}, set ${setNo} of ${setCount}`;
  if (setTimer?.durationSeconds) {
    return {
      timeMs: setTimer.startedAtMs + setTimer.durationSeconds * 1000,
      title: 'Time’s up',
      body: `${setName}: ${formatReps(log.exercise, setTimer.durationSeconds)} done`,
    };
  }
  if (!rest) return null;
  return {
    timeMs: rest.endsAtMs,
    title: 'Rest is over',
    body: `${setName}: ${formatSet(log.exercise, prefill, units)}`,
  };
}
