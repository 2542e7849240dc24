import { expect, test } from 'vitest';
import { buildAssessmentResult } from '../../../../test/support/records/assessment.ts';
import { describeAsymmetry, describeMeasurements } from './measurement-descriptions.ts';

test.each([
  ['vo2Max', 'run', { distanceM: 2400 }, 'Distance 2,400 m'],
  ['vo2Max', 'run5Km', { minutes: 24, seconds: 5 }, 'Time 24:05'],
  ['vo2Max', 'walk', { minutes: 15, beatCount: 33, weightKg: 80 }, 'Time 15:00, pulse 132 bpm'],
  ['kneeToWall', null, { left: 6, right: 16 }, 'Left 6 cm, right 16 cm'],
  ['waistToHeightRatio', null, { waistCm: 82.6 }, 'Waist 82.6 cm'],
  [
    'benchPressRatio',
    null,
    { liftedKg: 70, repCount: 5, weightKg: 80 },
    '70 kg × 5, weighing 80 kg',
  ],
  ['pushUp', 'toes', { count: 22 }, null],
] as const)('%s, %s, with %j reads "%s"', (testCode, variant, measurements, expected) => {
  expect(
    describeMeasurements(buildAssessmentResult({ testCode, variant, measurements }), 'metric'),
  ).toBe(expected);
});

test.each([
  ['kneeToWall', 6, 16, 'Your left ankle reached 10 cm less than your right.'],
  ['gripStrength', 40, 30, 'Your right hand gripped 10 kg less than your left.'],
] as const)('%s sides of %d and %d are mentioned', (testCode, left, right, expected) => {
  expect(
    describeAsymmetry(buildAssessmentResult({ testCode, measurements: { left, right } }), 'metric'),
  ).toContain(expected);
});

test.each([
  ['kneeToWall', 6.3, 8.3],
  ['gripStrength', 40, 32],
] as const)('%s sides of %d and %d are not mentioned', (testCode, left, right) => {
  expect(
    describeAsymmetry(buildAssessmentResult({ testCode, measurements: { left, right } }), 'metric'),
  ).toBeNull();
});
