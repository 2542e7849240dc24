import { createUnit } from '../../common/index.ts';
import type { FitnessTest, NumberTestInput, TestProtocol, TimerPhase } from '../fitness-test.ts';
import { estimateRunVo2Max, estimateWalkVo2Max } from '../vo2-max.ts';
import {
  buildCountdown,
  buildCountEntry,
  buildCountQuantity,
  buildFixedUnits,
  buildNumberInput,
  getMeasurement,
  WEIGHT_INPUT,
} from './builders.ts';

const MAX_WALK_MIN = 30;
const STEP_QUANTITY = buildCountQuantity('step', 250);
const DISTANCE_UNITS = {
  metric: createUnit('m'),
  imperial: { symbol: 'miles', metricFactor: 1609.344, decimalCount: 2 },
};

function buildPulseCount(durationSeconds: number): TimerPhase {
  return {
    ...buildCountdown('Count the beats', durationSeconds),
    leadInInstruction: 'Find your pulse',
  };
}

function buildBeatInput(durationSeconds: number, min: number, max: number): NumberTestInput {
  const label = `Beats in ${durationSeconds} s`;
  const range = { min, max, isInteger: true };
  return buildNumberInput('beatCount', label, range, buildFixedUnits('beats'));
}

const WALK_PROTOCOL: TestProtocol = {
  variant: 'walk',
  summary: 'Your fastest mile without running',
  equipment: ['a flat, measured mile (1,609 m)'],
  steps: [
    { title: 'Walk a mile as fast as you can', detail: 'On a 400 m track, four laps plus 9 m.' },
    { title: 'Stop the clock at the finish', detail: 'Find your pulse straight away.' },
    { title: 'Count beats for 15 seconds', detail: 'A tone marks the start and the end.' },
  ],
  safetyNote: 'Stop if you feel dizzy or have chest pain. Cool down with an easy walk.',
  timerPhases: [
    {
      type: 'stopwatch',
      instruction: 'Walk one mile',
      leadInInstruction: 'Get ready',
      durationSeconds: MAX_WALK_MIN * 60,
      requiresCancelConfirmation: true,
      recordTime: (elapsedSeconds) => ({
        minutes: Math.floor(elapsedSeconds / 60),
        seconds: Math.floor(elapsedSeconds % 60),
      }),
    },
    buildPulseCount(15),
  ],
  inputs: [
    buildNumberInput(
      'minutes',
      'Walk minutes',
      { min: 8, max: MAX_WALK_MIN, isInteger: true },
      buildFixedUnits('min'),
    ),
    {
      ...buildNumberInput(
        'seconds',
        'Seconds',
        { min: 0, max: 59, isInteger: true },
        buildFixedUnits('s'),
      ),
      isOptional: true,
    },
    buildBeatInput(15, 15, 55),
    WEIGHT_INPUT,
  ],
  deriveValue: (measurements, { sex, age }) =>
    estimateWalkVo2Max({
      sex,
      age,
      weightKg: getMeasurement(measurements, 'weightKg'),
      durationMin: getMeasurement(measurements, 'minutes') + (measurements.seconds ?? 0) / 60,
      heartRateBpm: getMeasurement(measurements, 'beatCount') * 4,
    }),
  isMaximal: true,
  usesHeartRate: true,
};

const RUN_PROTOCOL: TestProtocol = {
  variant: 'run',
  summary: 'As far as you can in 12 minutes',
  equipment: ['a running track or a flat, measured route'],
  steps: [
    { title: 'Warm up for 10 minutes', detail: 'Jog gently, with a few faster strides.' },
    { title: 'Run for 12 minutes', detail: 'Pace yourself evenly. Walking is allowed.' },
    { title: 'Enter your distance', detail: 'A lap of a track is 400 m, or 0.25 miles.' },
  ],
  safetyNote:
    'This is an all-out effort for regular runners. Stop if you feel dizzy or have chest pain.',
  timerPhases: [
    {
      ...buildCountdown('Run as far as you can', 720),
      hasEndNotification: true,
      requiresCancelConfirmation: true,
    },
  ],
  inputs: [buildNumberInput('distanceM', 'Distance', { min: 750, max: 4500 }, DISTANCE_UNITS)],
  deriveValue: (measurements) => estimateRunVo2Max(getMeasurement(measurements, 'distanceM')),
  isMaximal: true,
  excludedBy: 'anyFlag',
};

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
        isMaximal: true,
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
            detail: 'Enter that count. We double it for you.',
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
        inputs: [buildBeatInput(30, 15, 100)],
        deriveValue: (measurements) => getMeasurement(measurements, 'beatCount') * 2,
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
    plausibleRange: { min: 5, max: 90 },
    isPerformanceTest: false,
    camera: null,
    ageLimit: {
      maxAge: 69,
      explanation: 'The estimate wasn’t designed for ages 70 and over. Try the 2-minute step.',
    },
    protocols: [WALK_PROTOCOL, RUN_PROTOCOL],
  },
];
