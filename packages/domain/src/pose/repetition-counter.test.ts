import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  buildFrames,
  buildPose,
  buildPushUpPose,
  buildSquatPose,
  computeDepth,
} from '../../../../test/support/poses.ts';
import type { Pose } from './keypoints.ts';
import { countRepetitions } from './repetition-counter.ts';

function alternatePoses(first: Pose, second: Pose) {
  return buildFrames((timeMs) => (timeMs % 2000 < 1000 ? first : second), 10_000);
}

describe.each([
  { movement: 'pushUp', getPose: buildPushUpPose },
  { movement: 'squat', getPose: buildSquatPose },
] as const)('$movement', ({ movement, getPose }) => {
  const fiveRepetitions = buildFrames((timeMs) => getPose(computeDepth(timeMs)), 10_000);

  test.each([4, 6, 12, 30])('counts every repetition at %i frames/s', (framesPerSecond) => {
    const frames = buildFrames(
      (timeMs) => getPose(computeDepth(timeMs, 1100)),
      11_000,
      framesPerSecond,
    );

    expect(countRepetitions(movement, frames)).toBe(10);
  });

  test('counts a fast repetition whose top is in one frame only', () => {
    const frames = buildFrames((timeMs) => getPose(timeMs === 500 ? 0 : 1), 1000, 6);

    expect(countRepetitions(movement, frames)).toBe(1);
  });

  test('counts 0 without frames', () => {
    expect(countRepetitions(movement, [])).toBe(0);
  });

  test('ignores shallow repetitions', () => {
    const frames = buildFrames((timeMs) => getPose(computeDepth(timeMs) * 0.25), 10_000);

    expect(countRepetitions(movement, frames)).toBe(0);
  });

  test('ignores repetitions that do not reach the top', () => {
    const frames = buildFrames((timeMs) => getPose(0.5 + computeDepth(timeMs) / 2), 10_000);

    expect(countRepetitions(movement, frames)).toBe(0);
  });

  test('ignores a single misdetected frame', () => {
    const frames = buildFrames((timeMs) => getPose(timeMs === 1000 ? 1 : 0), 2000, 20);

    expect(countRepetitions(movement, frames)).toBe(0);
  });

  test('skips frames in which nobody is detected', () => {
    const frames = fiveRepetitions.map((frame, index) =>
      index % 3 === 0 ? { ...frame, keypoints: [] } : frame,
    );

    expect(countRepetitions(movement, frames)).toBe(5);
  });

  test('uses one side when the other has low confidence', () => {
    const frames = fiveRepetitions.map(({ timestampMs, keypoints }) => ({
      timestampMs,
      keypoints: keypoints.map((keypoint, index) =>
        index % 2 === 0 ? { x: 0, y: 0, score: 0.1 } : keypoint,
      ),
    }));

    expect(countRepetitions(movement, frames)).toBe(5);
  });

  test('discards a repetition whose rise was not observed for over 3 seconds', () => {
    const frames = [
      { timestampMs: 0, keypoints: getPose(1) },
      { timestampMs: 3001, keypoints: getPose(0) },
    ];

    expect(countRepetitions(movement, frames)).toBe(0);
  });

  test('gives the same count at any scale, position and direction', async () => {
    const transformArbitrary = fc.record({
      scale: fc.double({ min: 0.2, max: 10, noNaN: true }),
      offset: fc.integer({ min: 0, max: 1000 }),
      direction: fc.constantFrom(1, -1),
    });

    await fc.assert(
      fc.property(transformArbitrary, ({ scale, offset, direction }) => {
        const frames = fiveRepetitions.map(({ timestampMs, keypoints }) => ({
          timestampMs,
          keypoints: keypoints.map(({ x, y, score }) => ({
            x: offset + x * scale * direction,
            y: offset + y * scale,
            score,
          })),
        }));

        expect(countRepetitions(movement, frames)).toBe(5);
      }),
    );
  });
});

test('counts a sit-to-stand on rising, without a return to the seat', () => {
  const frames = buildFrames((timeMs) => buildSquatPose(1 - computeDepth(timeMs)), 1000);

  expect(countRepetitions('sitToStand', frames)).toBe(1);
});

test('counts push-ups from the knees', () => {
  const bottom = buildPose({
    wrist: [40, 200],
    elbow: [68, 190],
    shoulder: [40, 180],
    hip: [94, 186],
    knee: [132, 196],
  });
  const top = buildPose({
    wrist: [40, 200],
    elbow: [44, 170],
    shoulder: [48, 141],
    hip: [95, 170],
    knee: [132, 196],
  });

  expect(countRepetitions('pushUp', alternatePoses(bottom, top))).toBe(5);
});

test('counts squats from the front, where the thighs are foreshortened', () => {
  const bottom = buildPose({ shoulder: [120, 150], hip: [120, 210], knee: [120, 220] });

  expect(countRepetitions('squat', alternatePoses(bottom, buildSquatPose(0)))).toBe(5);
});

test.each([
  {
    name: 'lunges',
    pose: buildPose(
      { shoulder: [120, 150], hip: [120, 215], knee: [65, 220] },
      { knee: [125, 270] },
    ),
  },
  {
    name: 'forward bends',
    pose: buildPose({ shoulder: [75, 170], hip: [140, 168], knee: [120, 220] }),
  },
  { name: 'drops to a plank', pose: buildPushUpPose(1) },
])('does not count $name as squats', ({ pose }) => {
  expect(countRepetitions('squat', alternatePoses(pose, buildSquatPose(0)))).toBe(0);
});

test('does not count lifted hands as push-ups while the shoulders stay still', () => {
  const lifted = buildPose({
    shoulder: [40, 140],
    elbow: [65, 155],
    wrist: [40, 175],
    hip: [92, 158],
  });

  expect(countRepetitions('pushUp', alternatePoses(lifted, buildPushUpPose(0)))).toBe(0);
});

test('does not count bent-over rows as push-ups', () => {
  const pulled = buildPose({
    shoulder: [60, 150],
    elbow: [80, 160],
    wrist: [60, 180],
    hip: [115, 165],
    knee: [110, 215],
  });
  const lowered = buildPose({
    shoulder: [60, 150],
    elbow: [60, 180],
    wrist: [60, 210],
    hip: [115, 165],
    knee: [110, 215],
  });

  expect(countRepetitions('pushUp', alternatePoses(pulled, lowered))).toBe(0);
});
