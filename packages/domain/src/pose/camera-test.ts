import type { PoseFrame } from './keypoints.ts';
import type { CameraMovement } from './movements.ts';
import { advanceCounter, type CounterState, INITIAL_COUNTER_STATE } from './repetition-counter.ts';
import { findPositionProblem, type PositionProblem } from './start-position.ts';

const START_POSITION_HOLD_MS = 1000;
const COUNTDOWN_SECONDS = 3;
// A test without a duration ends after one of these times without a repetition.
const FIRST_REPETITION_TIMEOUT_MS = 20_000;
const NEXT_REPETITION_TIMEOUT_MS = 7000;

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
}

export type RunningCameraTest = PositioningState | CountdownState | CountingState;
export type CameraTestState = RunningCameraTest | { phase: 'finished'; count: number };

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
  };
}

function advanceCounting(
  { movement, durationSeconds }: CameraTestConfig,
  state: CountingState,
  frame: PoseFrame,
): CameraTestState {
  const endMs =
    durationSeconds === null ? state.idleDeadlineMs : state.startMs + durationSeconds * 1000;
  if (frame.timestampMs > endMs) return { phase: 'finished', count: state.counter.count };

  const counter = advanceCounter(movement, state.counter, frame);
  const idleDeadlineMs =
    counter.count > state.counter.count
      ? frame.timestampMs + NEXT_REPETITION_TIMEOUT_MS
      : state.idleDeadlineMs;
  const elapsedSeconds = Math.floor((frame.timestampMs - state.startMs) / 1000);
  return { ...state, counter, idleDeadlineMs, elapsedSeconds };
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
