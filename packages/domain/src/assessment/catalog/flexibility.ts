import type { FitnessTest } from '../fitness-test.ts';
import {
  buildBilateralEntry,
  buildNumberInput,
  CHAIR,
  type Entry,
  getMeasurement,
  LENGTH_UNITS,
} from './builders.ts';

const SHARED_FIELDS = {
  domain: 'flexibility',
  unit: 'cm',
  displayUnits: LENGTH_UNITS,
  scaleLabels: { low: 'Shorter', high: 'Further' },
  higherIsBetter: true,
  isPerformanceTest: true,
  camera: null,
} as const;

const TOE_SUFFIXES = { negative: 'short', positive: 'past toes' };
const ANKLE_QUANTITY = { plausibleRange: { min: 0, max: 30 }, displayUnits: LENGTH_UNITS };

function buildToeReachEntry(maxDistanceCm: number): Entry {
  const range = { min: -maxDistanceCm, max: maxDistanceCm };
  return {
    inputs: [
      buildNumberInput('reachCm', 'Distance from your toes', range, LENGTH_UNITS),
      {
        type: 'sign',
        key: 'reachSign',
        label: 'Where your fingertips reached',
        magnitudeKey: 'reachCm',
        options: [
          { value: -1, label: 'Short of toes' },
          { value: 1, label: 'Past toes' },
        ],
      },
    ],
    deriveValue(measurements) {
      const reachCm = getMeasurement(measurements, 'reachCm');
      return reachCm > 0 ? reachCm * getMeasurement(measurements, 'reachSign') : reachCm;
    },
  };
}

export const FLEXIBILITY_TESTS: FitnessTest[] = [
  {
    ...SHARED_FIELDS,
    code: 'sitAndReach',
    name: 'Sit and reach',
    signSuffixes: TOE_SUFFIXES,
    plausibleRange: { min: -45, max: 40 },
    protocols: [
      {
        ...buildToeReachEntry(45),
        variant: null,
        summary: 'Best of two tries',
        equipment: ['a ruler', 'a box'],
        isFloorReach: true,
        steps: [
          {
            title: 'Sit with your legs straight',
            detail: 'Soles flat against the box, ruler on top.',
          },
          {
            title: 'Reach forward slowly',
            detail: 'Slide along the ruler without bending your knees.',
          },
          {
            title: 'Measure from your toes',
            detail: 'Touching them is zero. Keep the best of two.',
          },
        ],
        safetyNote:
          'Stretch each leg twice for 20 seconds first. Don’t bounce, and stop if your back hurts.',
        timerPhases: [],
      },
    ],
  },
  {
    ...SHARED_FIELDS,
    code: 'chairSitAndReach',
    name: 'Chair sit and reach',
    signSuffixes: TOE_SUFFIXES,
    plausibleRange: { min: -55, max: 40 },
    protocols: [
      {
        ...buildToeReachEntry(55),
        variant: null,
        summary: 'Seated, best of two tries',
        equipment: ['a ruler', CHAIR],
        steps: [
          { title: 'Sit on the front edge', detail: 'One leg straight, heel down, toes up.' },
          { title: 'Reach for those toes', detail: 'One hand on the other. Hold for 2 seconds.' },
          {
            title: 'Measure from your toes',
            detail: 'Touching them is zero. Keep the best of two.',
          },
        ],
        safetyNote:
          'Set the chair against a wall. Don’t bounce, and skip this if you have osteoporosis.',
        timerPhases: [],
      },
    ],
  },
  {
    ...SHARED_FIELDS,
    ...ANKLE_QUANTITY,
    code: 'kneeToWall',
    name: 'Knee-to-wall ankle test',
    protocols: [
      {
        ...buildBilateralEntry('foot', ANKLE_QUANTITY),
        variant: null,
        summary: 'The average of both ankles',
        equipment: ['a ruler'],
        steps: [
          {
            title: 'Face a wall, barefoot',
            detail: 'Lunge until your knee touches it, heel down.',
          },
          {
            title: 'Edge your foot back',
            detail: 'Find the furthest spot where that still works.',
          },
          { title: 'Measure big toe to wall', detail: 'Then repeat with your other foot.' },
        ],
        safetyNote: 'Rest your hands on the wall. Stop if your ankle or knee hurts.',
        timerPhases: [],
      },
    ],
  },
];
