import type { PoseFrame } from './keypoints.ts';
import type { CameraMovement } from './movements.ts';
import { advanceCounter, type CounterState, INITIAL_COUNTER_STATE } from './repetition-counter.ts';
import { findPositionProblem, type PositionProblem } from './start-position.ts';
import type { CameraCount, CountProblem } from './test-result.ts';

const START_POSITION_HOLD_MS = 1000;
const COUNTDOWN_SECONDS = 3;
// A test without a duration ends after one of these times without a repetition.
const FIRST_REPETITION_TIMEOUT_MS = 20_000;
const NEXT_REPETITION_TIMEOUT_MS = 7000;
/** A timed test is incomplete if the camera missed more than this fraction of its duration. */
const MAX_MISSED_FRACTION = 0.1;

export interface CameraTestConfig {
  movement: CameraMovement;
  /** With `null`, the test ends when the user stops. */
  durationSeconds: number | null;
}

interface PositioningState {
  phase: 'positioning';
  problem: PositionProblem | null;
  /** When the user took the start position. `null` while there is a problem. */
  holdStartMs: number | null;
}

interface CountdownState {
  phase: 'countdown';
  endMs: number;
  remainingSeconds: number;
}

interface CountingState {
  phase: 'counting';
  counter: CounterState;
  startMs: number;
  /** Rounded down. */
  elapsedSeconds: number;
  /** When a test without a duration ends, unless there is another repetition. */
  idleDeadlineMs: number;
  lastFrameMs: number;
  /** The total duration of the periods in which tracking was lost. */
  untrackedMs: number;
}

export type RunningCameraTest = PositioningState | CountdownState | CountingState;
export type CameraTestState = RunningCameraTest | ({ phase: 'finished' } & CameraCount);

export const INITIAL_CAMERA_TEST_STATE: RunningCameraTest = {
  phase: 'positioning',
  problem: 'noPerson',
  holdStartMs: null,
};

function advancePositioning(
  { movement }: CameraTestConfig,
  state: PositioningState,
  { timestampMs, keypoints }: PoseFrame,
): CameraTestState {
  const problem = findPositionProblem(movement, keypoints);
  if (problem) return { phase: 'positioning', problem, holdStartMs: null };

  const holdStartMs = state.holdStartMs ?? timestampMs;
  if (timestampMs - holdStartMs < START_POSITION_HOLD_MS) {
    return { phase: 'positioning', problem, holdStartMs };
  }
  const endMs = timestampMs + COUNTDOWN_SECONDS * 1000;
  return { phase: 'countdown', endMs, remainingSeconds: COUNTDOWN_SECONDS };
}

function advanceCountdown(
  { movement }: CameraTestConfig,
  state: CountdownState,
  frame: PoseFrame,
): CameraTestState {
  const remainingSeconds = Math.ceil((state.endMs - frame.timestampMs) / 1000);
  if (remainingSeconds > 0) return { ...state, remainingSeconds };
  return {
    phase: 'counting',
    counter: advanceCounter(movement, INITIAL_COUNTER_STATE, frame),
    startMs: frame.timestampMs,
    elapsedSeconds: 0,
    idleDeadlineMs: frame.timestampMs + FIRST_REPETITION_TIMEOUT_MS,
    lastFrameMs: frame.timestampMs,
    untrackedMs: 0,
  };
}

function findCountProblem(
  { durationSeconds }: CameraTestConfig,
  state: CountingState,
): CountProblem | null {
  if (durationSeconds !== null) {
    const durationMs = durationSeconds * 1000;
    const remainingMs = state.startMs + durationMs - state.lastFrameMs;
    if (state.untrackedMs + remainingMs > durationMs * MAX_MISSED_FRACTION) {
      return state.untrackedMs > remainingMs ? 'outOfFrame' : 'endedEarly';
    }
  }
  return state.counter.count === 0 ? 'noRepetitions' : null;
}

/** Returns the count of a test that ends in `state`. */
export function finishCounting(config: CameraTestConfig, state: CountingState): CameraCount {
  return { count: state.counter.count, problem: findCountProblem(config, state) };
}

function advanceCounting(
  config: CameraTestConfig,
  state: CountingState,
  frame: PoseFrame,
): CameraTestState {
  const { movement, durationSeconds } = config;
  const endMs =
    durationSeconds === null ? state.idleDeadlineMs : state.startMs + durationSeconds * 1000;
  if (frame.timestampMs > endMs) return { phase: 'finished', ...finishCounting(config, state) };

  const counter = advanceCounter(movement, state.counter, frame);
  const idleDeadlineMs =
    counter.count > state.counter.count
      ? frame.timestampMs + NEXT_REPETITION_TIMEOUT_MS
      : state.idleDeadlineMs;
  const elapsedSeconds = Math.floor((frame.timestampMs - state.startMs) / 1000);
  // A period without tracking begins at the last tracked frame, before the counter's timeout.
  const untrackedSinceMs = state.counter.tracking?.timestampMs ?? state.lastFrameMs;
  const untrackedMs =
    state.untrackedMs + (counter.tracking ? 0 : frame.timestampMs - untrackedSinceMs);
  return {
    ...state,
    counter,
    idleDeadlineMs,
    elapsedSeconds,
    untrackedMs,
    lastFrameMs: frame.timestampMs,
  };
}

export function isTrackingLost(state: RunningCameraTest): boolean {
  return state.phase === 'counting' && state.counter.tracking === null;
}

/** Applies one frame to a test. Frame timestamps are its only source of time. */
export function advanceCameraTest(
  config: CameraTestConfig,
  state: CameraTestState,
  frame: PoseFrame,
): CameraTestState {
  switch (state.phase) {
    case 'positioning':
      return advancePositioning(config, state, frame);
    case 'countdown':
      return advanceCountdown(config, state, frame);
    case 'counting':
      return advanceCounting(config, state, frame);
    case 'finished':
      return state;
  }
}
