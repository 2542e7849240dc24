import { assert, expect, test } from 'vitest';
import { buildFrames, buildSquatPose, computeDepth } from '../../../../test/support/poses.ts';
import {
  advanceCameraTest,
  type CameraTestState,
  finishCounting,
  INITIAL_CAMERA_TEST_STATE,
} from './camera-test.ts';
import type { PoseFrame } from './keypoints.ts';

const COUNTING_START_MS = 4000;

function runTest(frames: PoseFrame[], durationSeconds: number | null = null) {
  let state: CameraTestState = INITIAL_CAMERA_TEST_STATE;
  for (const frame of frames) {
    state = advanceCameraTest({ movement: 'squat', durationSeconds }, state, frame);
  }
  return state;
}

/** Creates a person who squats every 2 seconds from `startMs` to `endMs`, and otherwise stands. */
function createSquatter(startMs: number, endMs: number) {
  return (timeMs: number) =>
    buildSquatPose(timeMs > startMs && timeMs < endMs ? computeDepth(timeMs - startMs) : 0);
}

function getStandingPose() {
  return buildSquatPose(0);
}

test('waits while nobody is in view', () => {
  const frames = buildFrames(() => [], 60_000);

  expect(runTest(frames)).toMatchObject({ phase: 'positioning', problem: 'noPerson' });
});

test('counts down from 3 once the start position has been held for a second', () => {
  const frames = buildFrames(getStandingPose, 1000);

  expect(runTest(frames)).toMatchObject({ phase: 'countdown', remainingSeconds: 3 });
});

test('restarts the hold when the user leaves the start position', () => {
  const frames = buildFrames((timeMs) => (timeMs === 900 ? [] : getStandingPose()), 1900);

  expect(runTest(frames).phase).toBe('positioning');
});

test('ignores a repetition during the countdown', () => {
  const frames = buildFrames(createSquatter(1500, 3500), 5000);

  expect(runTest(frames)).toMatchObject({ phase: 'counting', counter: { count: 0 } });
});

test('ignores repetitions after the duration', () => {
  const frames = buildFrames(createSquatter(COUNTING_START_MS, 60_000), 60_000);

  expect(runTest(frames, 30)).toEqual({ phase: 'finished', count: 15, problem: null });
});

test('continues a timed test through a rest', () => {
  const frames = buildFrames(createSquatter(COUNTING_START_MS, 8000), 33_000);

  expect(runTest(frames, 30)).toMatchObject({ phase: 'counting', elapsedSeconds: 29 });
});

test('finishes an untimed test 7 seconds after the last repetition', () => {
  const frames = buildFrames(createSquatter(COUNTING_START_MS, 44_000), 51_000);

  expect(runTest(frames)).toEqual({ phase: 'finished', count: 20, problem: null });
});

test.each([
  [20_000, 'counting'],
  [20_100, 'finished'],
])('after %i ms without a first repetition, an untimed test is %s', (idleMs, expectedPhase) => {
  const frames = buildFrames(getStandingPose, COUNTING_START_MS + idleMs);

  expect(runTest(frames).phase).toBe(expectedPhase);
});

test.each([
  [43_000, 'outOfFrame'],
  [4000, null],
])('after %i ms out of frame, a 60-second test has the problem %s', (absenceMs, problem) => {
  const getSquatterPose = createSquatter(COUNTING_START_MS, 70_000);
  const frames = buildFrames(
    (timeMs) => (timeMs > 10_000 && timeMs <= 10_000 + absenceMs ? [] : getSquatterPose(timeMs)),
    70_000,
  );

  expect(runTest(frames, 60)).toMatchObject({ phase: 'finished', problem });
});

test('a test without a repetition has a problem', () => {
  expect(runTest(buildFrames(getStandingPose, 30_000))).toMatchObject({ problem: 'noRepetitions' });
});

test.each([
  [60, 6000, 'endedEarly'],
  [60, 57_000, null],
  [null, 6000, null],
])(
  'a test of %s seconds that is finished after %i ms has the problem %s',
  (durationSeconds, elapsedMs, expected) => {
    const frames = buildFrames(
      createSquatter(COUNTING_START_MS, 70_000),
      COUNTING_START_MS + elapsedMs,
    );
    const state = runTest(frames, durationSeconds);
    assert(state.phase === 'counting');

    expect(finishCounting({ movement: 'squat', durationSeconds }, state).problem).toBe(expected);
  },
);
