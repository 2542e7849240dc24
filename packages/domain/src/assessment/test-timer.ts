import { formatTimer } from '../common/index.ts';
import type { TestMeasurements, TimerPhase } from './fitness-test.ts';

const LEAD_IN_SECONDS = 5;

export interface TimerReading {
  stage: 'leadIn' | 'running' | 'finished';
  /** The time since the lead-in ended, from 0 to the phase's duration. */
  elapsedSeconds: number;
  /** The whole seconds left in the stage, rounded up. */
  remainingSeconds: number;
}

export function getLeadInSeconds(phase: TimerPhase): number {
  return phase.leadInInstruction === null ? 0 : LEAD_IN_SECONDS;
}

/** Returns the state of `phase` at `timeMs` after its lead-in began. */
export function readTestTimer(phase: TimerPhase, timeMs: number): TimerReading {
  const { durationSeconds } = phase;
  const elapsedSeconds = timeMs / 1000 - getLeadInSeconds(phase);
  if (elapsedSeconds < 0) {
    return { stage: 'leadIn', elapsedSeconds: 0, remainingSeconds: Math.ceil(-elapsedSeconds) };
  }
  if (elapsedSeconds >= durationSeconds) {
    return { stage: 'finished', elapsedSeconds: durationSeconds, remainingSeconds: 0 };
  }
  const remainingSeconds = Math.ceil(durationSeconds - elapsedSeconds);
  return { stage: 'running', elapsedSeconds, remainingSeconds };
}

/** Formats `3` in the lead-in, `12.4` for a stopwatch limited to under a minute, otherwise `1:24`. */
export function formatTimerReading(phase: TimerPhase, reading: TimerReading): string {
  const { stage, elapsedSeconds, remainingSeconds } = reading;
  if (stage === 'leadIn') return String(remainingSeconds);
  if (phase.type !== 'stopwatch') return formatTimer(remainingSeconds);
  return phase.durationSeconds < 60 ? elapsedSeconds.toFixed(1) : formatTimer(elapsedSeconds);
}

/** Omits the stopwatch of a walk whose time is entered, so that its pulse count can be repeated. */
export function listRemainingPhases(
  phases: readonly TimerPhase[],
  { minutes }: TestMeasurements,
): readonly TimerPhase[] {
  return minutes !== undefined && phases.length > 1 ? phases.slice(1) : phases;
}

/** Formats the values that a stopwatch fills: `12.3 s`, `24:05`. */
export function formatTimedValues(values: TestMeasurements): string {
  const { minutes, seconds = 0 } = values;
  if (minutes !== undefined) return formatTimer(minutes * 60 + seconds);
  return `${Object.values(values).join(', ')} s`;
}

/** Returns the message of a stopwatch that reached its limit before the member stopped it. */
export function findTimeoutMessage(phase: TimerPhase, elapsedSeconds: number): string | undefined {
  return elapsedSeconds >= phase.durationSeconds ? phase.timeoutMessage : undefined;
}
