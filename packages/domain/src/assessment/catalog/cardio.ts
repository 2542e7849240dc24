import type { FitnessTest } from '../fitness-test.ts';
import { MIN_VO2_MAX } from '../vo2-max.ts';
import {
  buildBeatInput,
  buildCountdown,
  buildCountEntry,
  buildCountQuantity,
  buildFixedUnits,
  buildNumberInput,
  buildPulseCount,
  getMeasurement,
} from './builders.ts';
import { VO2_MAX_PROTOCOLS } from './vo2-max-protocols.ts';

const STEP_QUANTITY = buildCountQuantity('step', 250);
const HEART_RATE_INPUT = buildNumberInput(
  'heartRateBpm',
  'From a watch',
  { min: 30, max: 200, isInteger: true },
  buildFixedUnits('bpm'),
);

export const CARDIO_TESTS: FitnessTest[] = [
  {
    ...STEP_QUANTITY,
    code: 'twoMinuteStep',
    name: '2-minute step',
    domain: 'cardio',
    unit: 'steps',
    camera: null,
    protocols: [
      {
        ...buildCountEntry(STEP_QUANTITY),
        variant: null,
        summary: 'March on the spot',
        equipment: [],
        steps: [
          { title: 'Pick a height on a wall', detail: 'Halfway between kneecap and hip bone.' },
          { title: 'March for 2 minutes', detail: 'Lift both knees to that height.' },
          { title: 'Count your right knee only', detail: 'You can rest while the clock runs.' },
        ],
        safetyNote: 'Hold the wall or a chair if you need to. Stop if you feel dizzy.',
        timerPhases: [buildCountdown('Count your right knee', 120)],
        isAllOut: true,
        stressedAreas: ['hip', 'knee', 'ankle'],
      },
    ],
  },
  {
    code: 'restingHeartRate',
    name: 'Resting heart rate',
    domain: 'cardio',
    unit: 'bpm',
    displayUnits: buildFixedUnits('bpm'),
    scaleLabels: { low: 'Slower', high: 'Faster' },
    higherIsBetter: false,
    plausibleRange: { min: 30, max: 200 },
    isPerformanceTest: false,
    camera: null,
    protocols: [
      {
        variant: null,
        summary: 'Seated and rested',
        equipment: [],
        steps: [
          { title: 'Sit quietly for 5 minutes', detail: 'Not straight after coffee or exercise.' },
          { title: 'Find your wrist pulse', detail: 'Two fingers, just below your thumb.' },
          {
            title: 'Count beats for 30 seconds',
            detail: 'We double it for you. Or enter the bpm from a watch.',
          },
        ],
        safetyNote: 'If your pulse feels irregular, skip this test and tell a health professional.',
        timerPhases: [
          {
            type: 'rest',
            instruction: 'Sit quietly',
            leadInInstruction: null,
            durationSeconds: 300,
          },
          buildPulseCount(30),
        ],
        inputs: [HEART_RATE_INPUT, buildBeatInput(30, 15, 100)],
        hasAlternativeInputs: true,
        deriveValue: (measurements) =>
          measurements.heartRateBpm ?? getMeasurement(measurements, 'beatCount') * 2,
        usesHeartRate: true,
      },
    ],
  },
  {
    code: 'vo2Max',
    name: 'VO₂max estimate',
    domain: 'cardio',
    unit: 'ml/kg/min',
    displayUnits: buildFixedUnits('ml/kg/min', 1),
    scaleLabels: { low: 'Lower', high: 'Higher' },
    higherIsBetter: true,
    plausibleRange: { min: MIN_VO2_MAX, max: 90 },
    isPerformanceTest: false,
    camera: null,
    ageLimit: {
      maxAge: 69,
      explanation: 'The estimate wasn’t designed for ages 70 and over. Try the 2-minute step.',
    },
    protocols: VO2_MAX_PROTOCOLS,
  },
];
