import { roundToDecimals, sortByKey } from '../../common/index.ts';
import type { FitnessTest, TestMeasurements, TestProtocol } from '../fitness-test.ts';
import {
  buildAttemptInputs,
  buildFixedUnits,
  computeMeanMeasurement,
  LENGTH_UNITS,
} from './builders.ts';

const MAX_STANCE_SECONDS = 45;
const ATTEMPT_KEYS = ['attempt1', 'attempt2', 'attempt3'] as const;

const STANCE_FIELDS = {
  domain: 'balance',
  unit: 's',
  displayUnits: buildFixedUnits('s', 1),
  scaleLabels: { low: 'Shorter', high: 'Longer' },
  higherIsBetter: true,
  plausibleRange: { min: 0, max: MAX_STANCE_SECONDS },
  isPerformanceTest: true,
  camera: null,
} as const;

const REACH_QUANTITY = { plausibleRange: { min: 0, max: 70 }, displayUnits: LENGTH_UNITS };

/** Fills the first empty attempt. With none empty, selects the shortest. */
function recordStanceTime(elapsedSeconds: number, current: TestMeasurements): TestMeasurements {
  const [key = 'attempt1'] = sortByKey(ATTEMPT_KEYS, (attemptKey) => current[attemptKey] ?? -1);
  return { [key]: roundToDecimals(elapsedSeconds, 1) };
}

function buildStanceProtocol(instruction: string, stopRule: string): TestProtocol {
  return {
    variant: null,
    summary: 'Best of three, up to 45 seconds',
    equipment: [],
    steps: [
      { title: 'Stand barefoot, arms crossed', detail: 'Hold your phone against your chest.' },
      { title: instruction, detail: 'Start after three ticks. Don’t let your legs touch.' },
      { title: 'Tap the screen to stop', detail: stopRule },
    ],
    safetyNote: 'Stand on a firm floor beside a wall or worktop that you can grab.',
    timerPhases: [
      {
        type: 'stopwatch',
        instruction,
        leadInInstruction: 'Cross your arms',
        durationSeconds: MAX_STANCE_SECONDS,
        isStoppedByAnyTap: true,
        recordTime: recordStanceTime,
      },
    ],
    inputs: buildAttemptInputs(STANCE_FIELDS),
    deriveValue: (measurements) => Math.max(...Object.values(measurements)),
  };
}

export const BALANCE_TESTS: FitnessTest[] = [
  {
    ...STANCE_FIELDS,
    code: 'singleLegStanceEyesOpen',
    name: 'One-leg stand, eyes open',
    protocols: [
      buildStanceProtocol(
        'Lift one foot and look ahead',
        'When you step, hop or uncross your arms.',
      ),
    ],
  },
  {
    ...STANCE_FIELDS,
    code: 'singleLegStanceEyesClosed',
    name: 'One-leg stand, eyes closed',
    ageLimit: {
      maxAge: 59,
      explanation: 'From 60 the risk of a fall is higher, so we use the eyes-open test.',
    },
    protocols: [
      {
        ...buildStanceProtocol(
          'Lift one foot, close your eyes',
          'When you look, step or uncross your arms.',
        ),
        excludedBy: ['pregnancy', 'fall', 'warningSymptom'],
      },
    ],
  },
  {
    ...REACH_QUANTITY,
    code: 'functionalReach',
    name: 'Functional reach',
    domain: 'balance',
    unit: 'cm',
    scaleLabels: { low: 'Shorter', high: 'Further' },
    higherIsBetter: true,
    isPerformanceTest: true,
    camera: null,
    protocols: [
      {
        variant: null,
        summary: 'The average of three tries',
        equipment: ['a tape measure'],
        steps: [
          {
            title: 'Stand side-on to a wall',
            detail: 'Fist out at shoulder height. Mark your knuckle.',
          },
          {
            title: 'Reach as far as you can',
            detail: 'Heels down, without stepping or touching the wall.',
          },
          { title: 'Mark your knuckle again', detail: 'Measure between the two marks.' },
        ],
        safetyNote:
          'Clear the floor in front of you, and have someone nearby if you feel unsteady.',
        timerPhases: [],
        inputs: buildAttemptInputs(REACH_QUANTITY),
        deriveValue: computeMeanMeasurement,
      },
    ],
  },
];
