import { createUnit, type NumberRange } from '../../common/index.ts';
import type { FitnessTest, TestProtocol, TestVariant, TimerPhase } from '../fitness-test.ts';
import {
  estimate5KmVo2Max,
  estimateMileAndHalfVo2Max,
  estimateRunVo2Max,
  estimateWalkVo2Max,
} from '../vo2-max.ts';
import {
  buildBeatInput,
  buildCountdown,
  buildFixedUnits,
  buildNumberInput,
  buildPulseCount,
  type Entry,
  getDurationMin,
  getMeasurement,
  WEIGHT_INPUT,
} from './builders.ts';

const MAX_WALK_MIN = 30;
const SECOND_RANGE = { min: 0, max: 59, isInteger: true };
const DURATION_LABELS = { low: 'Faster', high: 'Slower' };
const DISTANCE_UNITS = {
  metric: createUnit('m'),
  imperial: { symbol: 'miles', metricFactor: 1609.344, decimalCount: 2 },
};

function buildStopwatch(instruction: string, maxMinutes: number): TimerPhase {
  return {
    type: 'stopwatch',
    instruction,
    leadInInstruction: 'Get ready',
    durationSeconds: maxMinutes * 60,
    requiresCancelConfirmation: true,
    timeoutMessage: `The clock ran out at ${maxMinutes} minutes. If you finished sooner, type your time. If not, another cardio test will suit you better.`,
    recordTime: (elapsedSeconds) => ({
      minutes: Math.floor(elapsedSeconds / 60),
      seconds: Math.floor(elapsedSeconds % 60),
    }),
  };
}

function buildDurationInputs(label: string, minuteRange: NumberRange): Entry['inputs'] {
  return [
    buildNumberInput('minutes', label, { ...minuteRange, isInteger: true }, buildFixedUnits('min')),
    {
      ...buildNumberInput('seconds', 'Seconds', SECOND_RANGE, buildFixedUnits('s')),
      isOptional: true,
    },
  ];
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
  timerPhases: [buildStopwatch('Walk one mile', MAX_WALK_MIN), buildPulseCount(15)],
  inputs: [
    ...buildDurationInputs('Walk minutes', { min: 8, max: MAX_WALK_MIN }),
    buildBeatInput(15, 15, 55),
    WEIGHT_INPUT,
  ],
  measurementLabels: DURATION_LABELS,
  deriveValue: (measurements, { sex, age }) =>
    estimateWalkVo2Max({
      sex,
      age,
      weightKg: getMeasurement(measurements, 'weightKg'),
      durationMin: getDurationMin(measurements),
      heartRateBpm: getMeasurement(measurements, 'beatCount') * 4,
    }),
  isAllOut: true,
  usesHeartRate: true,
};

const RUN_FIELDS = {
  equipment: ['a running track or a flat, measured route'],
  safetyNote:
    'This is an all-out effort for regular runners. Stop if you feel dizzy or have chest pain.',
  isAllOut: true,
  isImpact: true,
  excludedBy: 'anyFlag',
} satisfies Partial<TestProtocol>;

const RUN_WARM_UP_STEP = {
  title: 'Warm up for 10 minutes',
  detail: 'Jog gently, with a few faster strides.',
};

const RUN_PROTOCOL: TestProtocol = {
  ...RUN_FIELDS,
  variant: 'run',
  summary: 'As far as you can in 12 minutes',
  steps: [
    RUN_WARM_UP_STEP,
    { title: 'Run for 12 minutes', detail: 'Pace yourself evenly. Walking is allowed.' },
    { title: 'Enter your distance', detail: 'A lap of a track is 400 m, or 0.25 miles.' },
  ],
  timerPhases: [
    {
      ...buildCountdown('Run as far as you can', 720),
      hasEndNotification: true,
      requiresCancelConfirmation: true,
    },
  ],
  inputs: [buildNumberInput('distanceM', 'Distance', { min: 750, max: 4500 }, DISTANCE_UNITS)],
  measurementLabels: { low: 'Shorter', high: 'Further' },
  deriveValue: (measurements) => estimateRunVo2Max(getMeasurement(measurements, 'distanceM')),
};

function buildTimedRunProtocol(
  variant: TestVariant,
  distanceLabel: string,
  minuteRange: NumberRange,
  estimateVo2Max: (durationMin: number) => number,
): TestProtocol {
  return {
    ...RUN_FIELDS,
    variant,
    summary: `Your fastest ${distanceLabel}`,
    steps: [
      RUN_WARM_UP_STEP,
      {
        title: `Run ${distanceLabel} as fast as you can`,
        detail: 'An easy run would score too low.',
      },
      { title: 'Enter your time', detail: 'From this timer, your watch or a recent race.' },
    ],
    timerPhases: [buildStopwatch(`Run ${distanceLabel}`, minuteRange.max)],
    inputs: buildDurationInputs('Run minutes', minuteRange),
    measurementLabels: DURATION_LABELS,
    deriveValue: (measurements) => estimateVo2Max(getDurationMin(measurements)),
  };
}

export const VO2_MAX_PROTOCOLS: FitnessTest['protocols'] = [
  WALK_PROTOCOL,
  RUN_PROTOCOL,
  buildTimedRunProtocol('run1_5Mile', '1.5 miles', { min: 6, max: 30 }, estimateMileAndHalfVo2Max),
  buildTimedRunProtocol('run5Km', '5 km', { min: 13, max: 60 }, estimate5KmVo2Max),
];
