import { computeBmi } from '../../profile/index.ts';
import type { FitnessTest } from '../fitness-test.ts';
import {
  buildFixedUnits,
  buildNumberInput,
  getMeasurement,
  LENGTH_UNITS,
  WEIGHT_INPUT,
} from './builders.ts';

const SHARED_FIELDS = {
  domain: 'bodyComposition',
  scaleLabels: { low: 'Lower', high: 'Higher' },
  higherIsBetter: false,
  isPerformanceTest: false,
  camera: null,
} as const;

export const BODY_COMPOSITION_TESTS: FitnessTest[] = [
  {
    ...SHARED_FIELDS,
    code: 'waistToHeightRatio',
    name: 'Waist-to-height ratio',
    unit: 'ratio',
    displayUnits: buildFixedUnits('× height', 2),
    plausibleRange: { min: 0.3, max: 1.2 },
    protocols: [
      {
        variant: null,
        summary: 'One measurement',
        equipment: ['a tape measure'],
        steps: [
          {
            title: 'Find the top of your hip bones',
            detail: 'This is often below your narrowest point.',
          },
          { title: 'Wrap the tape level', detail: 'On bare skin, snug without pressing in.' },
          {
            title: 'Breathe out and read it',
            detail: 'We divide it by the height in your profile.',
          },
        ],
        safetyNote:
          'One number can’t describe your health. Skip this if measuring feels unhelpful.',
        timerPhases: [],
        inputs: [buildNumberInput('waistCm', 'Waist', { min: 45, max: 220 }, LENGTH_UNITS)],
        measurementLabels: { low: 'Smaller', high: 'Larger' },
        deriveValue: (measurements, { heightCm }) =>
          getMeasurement(measurements, 'waistCm') / heightCm,
      },
    ],
  },
  {
    ...SHARED_FIELDS,
    code: 'bmi',
    name: 'Body mass index',
    unit: 'kg/m2',
    displayUnits: buildFixedUnits('kg/m²', 1),
    plausibleRange: { min: 12, max: 90 },
    protocols: [
      {
        variant: null,
        summary: 'Your weight for your height',
        equipment: ['bathroom scales'],
        steps: [
          { title: 'Put the scales on a hard floor', detail: 'Carpet changes the reading.' },
          { title: 'Step on without shoes', detail: 'Light clothes, at your usual time of day.' },
          { title: 'Enter your weight', detail: 'We combine it with the height in your profile.' },
        ],
        safetyNote:
          'BMI can’t tell muscle from fat. With a tape measure, the waist test says more.',
        timerPhases: [],
        inputs: [WEIGHT_INPUT],
        measurementLabels: { low: 'Lighter', high: 'Heavier' },
        deriveValue: (measurements, { heightCm }) =>
          computeBmi({ heightCm, weightKg: getMeasurement(measurements, 'weightKg') }),
      },
    ],
  },
];
