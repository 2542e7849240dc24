import { CALIBRATION_KG_RANGE, CALIBRATION_REPS_RANGE } from '../../training-records/index.ts';
import { estimateBenchPressMaxKg } from '../bench-press.ts';
import { type FitnessTest, TEST_VARIANT_LABELS, type TestProtocol } from '../fitness-test.ts';
import {
  buildBilateralEntry,
  buildCountdown,
  buildCountEntry,
  buildCountQuantity,
  buildFixedUnits,
  buildNumberInput,
  CHAIR,
  getMeasurement,
  MASS_UNITS,
  WEIGHT_INPUT,
} from './builders.ts';

const PUSH_UP_QUANTITY = buildCountQuantity('push-up', 150);
const CURL_QUANTITY = buildCountQuantity('curl', 60);
const GRIP_QUANTITY = { plausibleRange: { min: 2, max: 100 }, displayUnits: MASS_UNITS };

function buildPushUpProtocol(variant: 'toes' | 'knees', normSex: 'female' | 'male'): TestProtocol {
  return {
    ...buildCountEntry(PUSH_UP_QUANTITY),
    variant,
    normSex,
    summary: 'One set, no time limit',
    equipment: [],
    steps: [
      { title: `Start on your ${variant}`, detail: 'Hands shoulder-width, body straight.' },
      { title: 'Lower, then press', detail: 'Chest to fist height, then arms straight.' },
      { title: 'Do as many as you can', detail: 'Stop when you rest or lose form.' },
    ],
    safetyNote: 'Warm up first and keep breathing. Stop if your wrists, shoulders or chest hurt.',
    timerPhases: [],
    isAllOut: true,
    stressedAreas: ['shoulder', 'elbow', 'wrist'],
  };
}

function buildArmCurlProtocol(
  variant: 'light' | 'heavy',
  normSex: 'female' | 'male',
): TestProtocol {
  return {
    ...buildCountEntry(CURL_QUANTITY),
    variant,
    normSex,
    summary: 'Seated, with your stronger arm',
    equipment: [`a ${TEST_VARIANT_LABELS[variant]} weight`, CHAIR],
    steps: [
      { title: 'Sit with your arm hanging', detail: 'Hold the weight with your palm facing in.' },
      { title: 'Curl, then straighten', detail: 'Turn your palm up. Keep your upper arm still.' },
      { title: 'Repeat for 30 seconds', detail: 'Count only complete curls.' },
    ],
    safetyNote: 'Keep breathing, and stop if your elbow or shoulder hurts.',
    timerPhases: [buildCountdown('Curl and count', 30)],
    isAllOut: true,
    stressedAreas: ['elbow', 'wrist'],
  };
}

const BENCH_PRESS_PROTOCOL: TestProtocol = {
  variant: null,
  summary: 'Estimated from one hard set',
  equipment: ['a barbell', 'a bench'],
  steps: [
    {
      title: 'Warm up with lighter sets',
      detail: 'Then choose a load you can lift 3 to 10 times.',
    },
    { title: 'Do one hard set', detail: 'Bar to your chest, then arms straight.' },
    { title: 'Enter the load and reps', detail: 'Include the bar. We estimate your one-rep max.' },
  ],
  safetyNote: 'Use safety bars or a spotter. There’s no need to try a single heavy rep.',
  timerPhases: [],
  inputs: [
    buildNumberInput('liftedKg', 'Load', CALIBRATION_KG_RANGE, MASS_UNITS),
    buildNumberInput('repCount', 'Reps', CALIBRATION_REPS_RANGE, buildFixedUnits('reps')),
    { ...WEIGHT_INPUT, label: 'You weigh' },
  ],
  measurementLabels: { low: 'Less on the bar', high: 'More on the bar' },
  deriveValue(measurements) {
    const kg = getMeasurement(measurements, 'liftedKg');
    const reps = getMeasurement(measurements, 'repCount');
    return estimateBenchPressMaxKg({ kg, reps }) / getMeasurement(measurements, 'weightKg');
  },
  isAllOut: true,
  stressedAreas: ['shoulder', 'elbow', 'wrist'],
};

export const STRENGTH_TESTS: FitnessTest[] = [
  {
    ...PUSH_UP_QUANTITY,
    code: 'pushUp',
    name: 'Push-ups',
    domain: 'strength',
    unit: 'reps',
    camera: { movement: 'pushUp', durationSeconds: null },
    protocols: [buildPushUpProtocol('toes', 'male'), buildPushUpProtocol('knees', 'female')],
  },
  {
    ...CURL_QUANTITY,
    code: 'armCurl',
    name: '30-second arm curl',
    domain: 'strength',
    unit: 'reps',
    camera: null,
    protocols: [buildArmCurlProtocol('light', 'female'), buildArmCurlProtocol('heavy', 'male')],
  },
  {
    ...GRIP_QUANTITY,
    code: 'gripStrength',
    name: 'Grip strength',
    domain: 'strength',
    unit: 'kg',
    scaleLabels: { low: 'Weaker', high: 'Stronger' },
    higherIsBetter: true,
    isPerformanceTest: true,
    camera: null,
    protocols: [
      {
        ...buildBilateralEntry('hand', GRIP_QUANTITY),
        variant: null,
        summary: 'The average of both hands',
        equipment: ['a hand dynamometer'],
        steps: [
          { title: 'Stand with your arm down', detail: 'Adjust the handle to fit your hand.' },
          { title: 'Squeeze as hard as you can', detail: 'Three tries a hand, a minute apart.' },
          { title: 'Enter each hand’s best', detail: 'We score the average of the two.' },
        ],
        safetyNote: 'Breathe out as you squeeze. Skip this after a recent hand or wrist injury.',
        timerPhases: [],
        isAllOut: true,
        stressedAreas: ['elbow', 'wrist'],
      },
    ],
  },
  {
    code: 'benchPressRatio',
    name: 'Bench press to body weight',
    domain: 'strength',
    unit: 'ratio',
    displayUnits: buildFixedUnits('× weight', 2),
    scaleLabels: { low: 'Weaker', high: 'Stronger' },
    higherIsBetter: true,
    plausibleRange: { min: 0.1, max: 3 },
    isPerformanceTest: false,
    camera: null,
    protocols: [BENCH_PRESS_PROTOCOL],
  },
];
