import { expect, test } from 'vitest';
import { buildPushUpPose, buildSquatPose } from '../../../../test/support/poses.ts';
import { findPositionProblem } from './start-position.ts';

test.each([
  ['pushUp', buildPushUpPose(0)],
  ['squat', buildSquatPose(0)],
  ['sitToStand', buildSquatPose(1)],
] as const)('accepts the start position of %s', (movement, pose) => {
  expect(findPositionProblem(movement, pose)).toBeNull();
});

test.each([
  ['pushUp', buildPushUpPose(1)],
  ['squat', buildSquatPose(1)],
  ['sitToStand', buildSquatPose(0)],
] as const)('refuses the opposite position of %s', (movement, pose) => {
  expect(findPositionProblem(movement, pose)).toBe('wrongPosture');
});

test('reports an empty frame', () => {
  expect(findPositionProblem('squat', [])).toBe('noPerson');
});

test('reports ankles at the edge of the frame', () => {
  const pose = buildSquatPose(0).map((keypoint) => ({ ...keypoint, y: keypoint.y + 42 }));

  expect(findPositionProblem('squat', pose)).toBe('outOfFrame');
});
