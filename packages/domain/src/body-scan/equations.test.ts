import { expect, test } from 'vitest';
import { estimateBodyFatPct, estimateGirthCm } from './equations.ts';

const BODY = { heightCm: 170, weightKg: 70 };

test.each([
  ['female', 'waist', 86.16],
  ['female', 'hip', 97.45],
  ['female', 'chest', 88.34],
  ['male', 'waist', 85.55],
  ['male', 'hip', 92.89],
  ['male', 'chest', 96.07],
  ['unspecified', 'chest', 92.2],
] as const)('estimates a %s %s of 30 by 22 cm as %f cm', (sex, site, expectedCm) => {
  const girthCm = estimateGirthCm(site, { ...BODY, sex }, { breadthCm: 30, depthCm: 22 });

  expect(girthCm).toBeCloseTo(expectedCm, 2);
});

test.each([
  ['female', 34.75],
  ['male', 22.75],
  ['unspecified', 28.75],
] as const)('estimates %s body fat at 165 cm with an 80 cm waist as %f', (sex, expectedPct) => {
  expect(estimateBodyFatPct({ ...BODY, sex, heightCm: 165 }, 80)).toBe(expectedPct);
});
