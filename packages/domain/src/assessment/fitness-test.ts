import { type DisplayUnit, listKeys, type NumberRange, type UnitSystem } from '../common/index.ts';
import type { CameraMovement } from '../pose/index.ts';
import type { ScreeningFlag, Sex } from '../profile/index.ts';
import type { TestDemands } from '../screening/index.ts';

/** The key order is the order of the radar's spokes, clockwise from the top. */
export const FITNESS_DOMAIN_LABELS = {
  strength: 'Strength',
  cardio: 'Cardio',
  flexibility: 'Flexibility',
  balance: 'Balance',
  bodyComposition: 'Body composition',
  functional: 'Movement',
};
export type FitnessDomain = keyof typeof FITNESS_DOMAIN_LABELS;
export const FITNESS_DOMAINS = listKeys(FITNESS_DOMAIN_LABELS);

export const TEST_CODES = [
  'pushUp',
  'armCurl',
  'gripStrength',
  'benchPressRatio',
  'twoMinuteStep',
  'restingHeartRate',
  'vo2Max',
  'sitAndReach',
  'chairSitAndReach',
  'kneeToWall',
  'singleLegStanceEyesOpen',
  'singleLegStanceEyesClosed',
  'functionalReach',
  'waistToHeightRatio',
  'bmi',
  'sitToStand1Min',
  'chairStand30s',
  'squat60s',
] as const;
export type TestCode = (typeof TEST_CODES)[number];

export const TEST_VARIANT_LABELS = {
  toes: 'On toes',
  knees: 'On knees',
  light: '2.3 kg (5 lb)',
  heavy: '3.6 kg (8 lb)',
  walk: '1-mile walk',
  run: '12-minute run',
  run1_5Mile: '1.5-mile run',
  run5Km: '5 km run',
};
export type TestVariant = keyof typeof TEST_VARIANT_LABELS;
export const TEST_VARIANTS = listKeys(TEST_VARIANT_LABELS);

export const TEST_INPUT_KEYS = [
  'count',
  'left',
  'right',
  'attempt1',
  'attempt2',
  'attempt3',
  'reachCm',
  'reachSign',
  'minutes',
  'seconds',
  'beatCount',
  'heartRateBpm',
  'distanceM',
  'waistCm',
  'weightKg',
  'liftedKg',
  'repCount',
] as const;
export type TestInputKey = (typeof TEST_INPUT_KEYS)[number];

/** What the user measured, in metric units. */
export type TestMeasurements = Partial<Record<TestInputKey, number>>;

/** The attributes of the user that an equation needs besides the measurements. */
export interface TestSubject {
  sex: Sex;
  age: number;
  heightCm: number;
}

export interface NumberTestInput {
  type: 'number';
  key: TestInputKey;
  label: string;
  range: NumberRange;
  displayUnits: Record<UnitSystem, DisplayUnit>;
  isOptional?: boolean;
}

/** The sign of a reach. It is a separate input because the iOS number pad has no minus key. */
interface SignTestInput {
  type: 'sign';
  key: TestInputKey;
  label: string;
  /** The input that this sign applies to. The sign is required only if that value is positive. */
  magnitudeKey: TestInputKey;
  options: { value: -1 | 1; label: string }[];
}

export type TestInput = NumberTestInput | SignTestInput;

export interface TimerPhase {
  /** A `rest` counts down and can be skipped. A `stopwatch` counts up until it is stopped. */
  type: 'countdown' | 'rest' | 'stopwatch';
  instruction: string;
  /** The instruction during the lead-in, or `null` for a phase that starts immediately. */
  leadInInstruction: string | null;
  /** For a stopwatch, the time at which it stops automatically. */
  durationSeconds: number;
  /** For a countdown that is long enough for the user to lock the phone. */
  hasEndNotification?: boolean;
  /** For an effort that is too long to repeat after an accidental tap. */
  requiresCancelConfirmation?: boolean;
  /** Makes the whole screen the stop button, for a user who cannot look at it. */
  isStoppedByAnyTap?: boolean;
  /** Shown instead of recording a time, if a stopwatch reaches `durationSeconds`. */
  timeoutMessage?: string;
  /** Returns the inputs that a stopwatch reading fills, given the `current` ones. */
  recordTime?: (elapsedSeconds: number, current: TestMeasurements) => TestMeasurements;
}

export interface ScaleLabels {
  low: string;
  high: string;
}

/** One way to perform a test. */
export interface TestProtocol extends TestDemands {
  variant: TestVariant | null;
  summary: string;
  equipment: string[];
  steps: { title: string; detail: string }[];
  safetyNote: string;
  timerPhases: TimerPhase[];
  inputs: [NumberTestInput, ...TestInput[]];
  /** True if exactly one of `inputs` is required. */
  hasAlternativeInputs?: boolean;
  /** Set if targets are stated in terms of the first input. They describe less and more of it. */
  measurementLabels?: ScaleLabels;
  /** Returns the test's raw value. `measurements` holds every required input. */
  deriveValue: (measurements: TestMeasurements, subject: TestSubject) => number;
  usesHeartRate?: boolean;
  /** The screening flags that hide this protocol, whatever its demands. */
  excludedBy?: ScreeningFlag[] | 'anyFlag';
  /** The only sex whose norms were measured with this variant. */
  normSex?: 'female' | 'male';
}

export interface FitnessTest {
  code: TestCode;
  name: string;
  domain: FitnessDomain;
  /** The unit of a stored raw value. */
  unit: string;
  displayUnits: Record<UnitSystem, DisplayUnit>;
  /** The unit's symbol for a value of 1, if it differs. */
  singularSymbol?: string;
  /** The words that replace the sign of a value that can be negative. */
  signSuffixes?: { negative: string; positive: string };
  /** Describe the lowest and the highest raw values. */
  scaleLabels: ScaleLabels;
  higherIsBetter: boolean;
  plausibleRange: NumberRange;
  /** False for a test that depends on body size or heart rate. Challenges must not use it. */
  isPerformanceTest: boolean;
  /** `null` if the camera cannot count this test. `durationSeconds` is `null` without a limit. */
  camera: { movement: CameraMovement; durationSeconds: number | null } | null;
  /** The test is not offered above `maxAge`, although norms exist. */
  ageLimit?: { maxAge: number; explanation: string };
  /** From this age, the test is suggested before the others of its domain. */
  minPreferredAge?: number;
  protocols: [TestProtocol, ...TestProtocol[]];
}
