import {
  findTimeoutMessage,
  removeBlankInputs,
  type TestMeasurements,
  type TimerPhase,
} from '@fettle/domain/assessment';
import { listKeys } from '@fettle/domain/common';
import { useState } from 'react';

/** A stopwatch reading that was not written to the form. */
export type UnrecordedTime =
  | { type: 'timeout'; message: string }
  | { type: 'conflict'; timedValues: TestMeasurements; enteredValues: TestMeasurements };

export interface TimedEntry {
  hasTimerFinished: boolean;
  unrecordedTime: UnrecordedTime | null;
  recordTime: (phase: TimerPhase, elapsedSeconds: number) => void;
  /** Writes `values` to the form and clears `unrecordedTime`. */
  acceptValues: (values: TestMeasurements) => void;
}

/** Writes stopwatch readings to a form with `measurements`, but never over an entered value. */
export function useTimedEntry(
  measurements: TestMeasurements,
  onChange: (values: TestMeasurements) => void,
): TimedEntry {
  const [hasTimerFinished, setHasTimerFinished] = useState(false);
  const [unrecordedTime, setUnrecordedTime] = useState<UnrecordedTime | null>(null);

  function acceptValues(values: TestMeasurements): void {
    setUnrecordedTime(null);
    onChange(values);
  }

  function recordTime(phase: TimerPhase, elapsedSeconds: number): void {
    setHasTimerFinished(true);
    const message = findTimeoutMessage(phase, elapsedSeconds);
    if (message !== undefined) return setUnrecordedTime({ type: 'timeout', message });

    const timedValues = phase.recordTime?.(elapsedSeconds, measurements) ?? {};
    const enteredValues = removeBlankInputs(
      Object.fromEntries(listKeys(timedValues).map((key) => [key, measurements[key]])),
    );
    if (listKeys(enteredValues).length === 0) return acceptValues(timedValues);
    setUnrecordedTime({ type: 'conflict', timedValues, enteredValues });
  }

  return { hasTimerFinished, unrecordedTime, recordTime, acceptValues };
}
