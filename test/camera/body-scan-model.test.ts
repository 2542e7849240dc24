import { advanceScan, FIRST_SCAN_STEP, type ScanStep } from '@fettle/domain/body-scan';
import * as tf from '@tensorflow/tfjs-core';
import { assert, expect, test } from 'vitest';
import { segmentPhoto } from '../../tools/camera/node-pipeline.ts';

// Height, weight (from the volume) and girths are measured on the mesh of the rendered figure.
const FIGURE = { sex: 'female', heightCm: 171.7, weightKg: 50.4 } as const;

test.each([
  ['chestCm', 81],
  ['waistCm', 71.3],
  ['hipCm', 88.4],
] as const)('estimates %s within 4 cm of %f', async (metric, meshGirthCm) => {
  const sideStep = advanceScan(FIRST_SCAN_STEP, await segmentPhoto('front'), FIGURE) as ScanStep;

  const result = advanceScan(sideStep, await segmentPhoto('side'), FIGURE);

  assert('estimates' in result && result.estimates);
  expect(Math.abs(result.estimates[metric] - meshGirthCm)).toBeLessThan(4);
});

test.each([
  ['armsDown', 'armsTooClose'],
  ['side', 'notFacing'],
  ['emptyRoom', 'noPerson'],
] as const)('refuses %s.jpg as a front photo, with %s', async (name, expectedProblem) => {
  const step = advanceScan(FIRST_SCAN_STEP, await segmentPhoto(name), FIGURE);

  expect(step).toEqual({ view: 'front', problems: [expectedProblem] });
});

test('leaves no tensor allocated after a photo', async () => {
  const tensorCount = tf.memory().numTensors;

  await segmentPhoto('front');

  expect(tf.memory().numTensors).toBe(tensorCount);
});
