// Each prompt follows a published cut-off, which docs/scoring.md cites. A prompt is derived on the
// phone for display. It is never stored, shared or sent to the AI service.
import { roundToDecimals } from '../common/index.ts';
import type { Sex } from '../profile/index.ts';
import type { TestCode } from './fitness-test.ts';
import type { AssessmentResult, UnscoredReason } from './schema.ts';
import { findGuardReason, getScoringLimits } from './scoring-limits.ts';

export interface RiskPrompt {
  title: string;
  message: string;
  /** `increased` is the lower band of a test that has two. */
  level: 'increased' | 'high';
}

interface RiskInput {
  testCode: TestCode;
  rawValue: number;
  sex: Sex;
  age: number;
}

const MIN_GRIP_KG = { female: 16, male: 27 };
const MAX_AT_RISK_REACH_CM = 15;
const MAX_AT_RISK_STEP_COUNT = 60;
const MIN_CHAIR_STANDS = [
  { minAge: 60, female: 12, male: 14 },
  { minAge: 65, female: 11, male: 12 },
  { minAge: 70, female: 10, male: 12 },
  { minAge: 75, female: 10, male: 11 },
  { minAge: 80, female: 9, male: 10 },
  { minAge: 85, female: 8, male: 8 },
  { minAge: 90, female: 4, male: 7 },
];

const FALL_RISK = 'is linked with a higher chance of falls. Training can help.';
const DAILY_TASK_RISK = 'is linked with finding everyday tasks harder. Training can help.';
const METABOLIC_RISK = 'chance of heart and blood sugar problems, however you compare with others.';

const GUARD_MESSAGES: Partial<Record<UnscoredReason, string>> = {
  lowWeight:
    'Your weight or waist is low for your height. That’s linked with weaker bones and muscles, so check the figures and talk to your doctor.',
  lowHeartRate:
    'A pulse this slow can be linked with a heart problem. Count again. If it’s the same, talk to your doctor, and get help now if you feel faint or unwell.',
  highHeartRate:
    'A resting pulse this fast can be linked with illness or strain on the heart. Rest and count again. If it’s the same, talk to your doctor, and get help now if you feel unwell.',
};

function buildPrompt(message: string, level: RiskPrompt['level'] = 'high'): RiskPrompt {
  return { title: 'Worth mentioning to your doctor', message, level };
}

function findGuardPrompt(reason: UnscoredReason | null): RiskPrompt | null {
  const message = reason && GUARD_MESSAGES[reason];
  return message ? buildPrompt(message) : null;
}

/** An unspecified sex gets the women's cut-off, because a value under it is under both. */
function selectCutOff(cutOffs: { female: number; male: number }, sex: Sex): number {
  return sex === 'male' ? cutOffs.male : cutOffs.female;
}

function findChairStandPrompt({ rawValue, sex, age }: RiskInput): RiskPrompt | null {
  const cutOffs = MIN_CHAIR_STANDS.findLast(({ minAge }) => age >= minAge);
  const minCount = cutOffs ? selectCutOff(cutOffs, sex) : 0;
  if (rawValue >= minCount) return null;
  return buildPrompt(`At your age, fewer than ${minCount} stands ${FALL_RISK}`);
}

function findStancePrompt({ rawValue, age }: RiskInput): RiskPrompt | null {
  const seconds = roundToDecimals(rawValue, 1);
  if (seconds < 5) return buildPrompt(`Under 5 seconds on one leg ${FALL_RISK}`);
  if (seconds >= 10 || age < 51 || age > 75) return null;
  return buildPrompt(
    'At your age, under 10 seconds on one leg is linked with poorer health in later years. Training can help.',
  );
}

function findReachPrompt({ rawValue }: RiskInput): RiskPrompt | null {
  if (roundToDecimals(rawValue, 1) > MAX_AT_RISK_REACH_CM) return null;
  return buildPrompt(`A reach this short ${FALL_RISK}`);
}

function findGripPrompt({ rawValue, sex }: RiskInput): RiskPrompt | null {
  if (rawValue >= selectCutOff(MIN_GRIP_KG, sex)) return null;
  return buildPrompt(`A grip this light ${DAILY_TASK_RISK}`);
}

function findStepPrompt({ rawValue }: RiskInput): RiskPrompt | null {
  if (rawValue > MAX_AT_RISK_STEP_COUNT) return null;
  return buildPrompt(`A count of ${MAX_AT_RISK_STEP_COUNT} steps or fewer ${DAILY_TASK_RISK}`);
}

function findBodyPrompt({ testCode, rawValue }: RiskInput): RiskPrompt | null {
  const { healthyBelow = Infinity, highRiskFrom = Infinity } = getScoringLimits(testCode);
  const subject = testCode === 'bmi' ? 'A BMI' : 'A ratio';
  if (rawValue >= highRiskFrom) {
    return buildPrompt(
      `${subject} of ${highRiskFrom} or more is linked with a higher ${METABOLIC_RISK}`,
    );
  }
  if (rawValue < healthyBelow) return null;
  return buildPrompt(
    `${subject} of ${healthyBelow} or more is linked with a somewhat higher ${METABOLIC_RISK}`,
    'increased',
  );
}

const PROMPT_RULES: Partial<Record<TestCode, (input: RiskInput) => RiskPrompt | null>> = {
  gripStrength: findGripPrompt,
  twoMinuteStep: findStepPrompt,
  singleLegStanceEyesOpen: findStancePrompt,
  functionalReach: findReachPrompt,
  waistToHeightRatio: findBodyPrompt,
  bmi: findBodyPrompt,
  chairStand30s: findChairStandPrompt,
};

/** Returns the prompt for a `rawValue` beyond a cut-off of its test, or `null`. */
export function findRiskPrompt({ testCode, rawValue, sex, age }: RiskInput): RiskPrompt | null {
  const guardPrompt = findGuardPrompt(findGuardReason(testCode, rawValue));
  return guardPrompt ?? PROMPT_RULES[testCode]?.({ testCode, rawValue, sex, age }) ?? null;
}

/** Like `findRiskPrompt`, with the measurements and the screening of a stored `result`. */
export function findResultPrompt(result: AssessmentResult): RiskPrompt | null {
  const { testCode, rawValue, measurements, unscoredReason } = result;
  // The upper bands of body composition do not apply in pregnancy.
  if (unscoredReason === 'pregnancy') return findGuardPrompt(findGuardReason(testCode, rawValue));
  if (testCode === 'gripStrength') {
    // The cut-off is for the stronger hand, and the raw value is the mean of both.
    const { left = rawValue, right = rawValue } = measurements;
    return findRiskPrompt({ ...result, rawValue: Math.max(left, right) });
  }
  return findGuardPrompt(unscoredReason) ?? findRiskPrompt(result);
}
