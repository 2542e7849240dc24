import type { MemberLimits } from '../screening/index.ts';
import type { FitnessDomain, TestCode } from './fitness-test.ts';
import { listFeasiblePushUpCodes } from './push-up-variants.ts';
import { findResultPrompt } from './risk-prompts.ts';
import type { ScoredResult } from './schema.ts';
import { isInHealthyRange } from './scoring-limits.ts';

const MIN_BUILD_SCORE = 30;
export const MAX_PRIORITY_SCORE = 70;

type AdviceLevel = 'start' | 'build' | 'maintain';
type ExerciseCodes = Record<'easier' | 'harder', string[]>;

export interface TrainingAdvice {
  /** The exercises that train what the test measured, in order of preference. */
  exerciseCodes: string[];
  /** The number of days in a week on which to do one of them. */
  weeklyCount: number;
  tip: string;
}

const WEEKLY_COUNTS: Record<AdviceLevel, number> = { start: 4, build: 3, maintain: 2 };
/** Resistance work needs days without it. */
const MAX_WEEKLY_RESISTANCE_COUNT = 3;
const RESISTANCE_DOMAINS: FitnessDomain[] = ['strength', 'functional'];

const TIPS: Record<FitnessDomain, Record<AdviceLevel, string>> = {
  strength: {
    start: 'Start light, with sets you can finish comfortably. Strength responds at any age.',
    build:
      'Keep a few reps to spare in each set, and add a rep or a little weight when it feels easy.',
    maintain:
      'You’re strong for your age. Two sessions a week keep it, and heavier loads build on it.',
  },
  cardio: {
    start: 'Begin with 10 minutes at a pace where you can talk, and add a few minutes each week.',
    build: 'Build up to 150 minutes a week, with one session that leaves you a little breathless.',
    maintain: 'Your stamina is good. Keep most sessions easy, and make one a week harder.',
  },
  flexibility: {
    start: 'Stretch when you’re warm, only to a mild pull, for about 30 seconds a side.',
    build: 'Hold each stretch for 30 to 60 seconds, and lift through your full range.',
    maintain: 'Your range is good. A short stretch after your workouts will keep it.',
  },
  balance: {
    start: 'Practise beside a worktop, with a hand ready to steady you. A minute or two is enough.',
    build: 'Build up to 30 seconds a side, then try it while slowly turning your head.',
    maintain: 'You’re steady on your feet. One-leg exercises in your workouts will keep you so.',
  },
  bodyComposition: {
    start: 'Regular walks and one small change to your meals are a good start. Slow change lasts.',
    build:
      'Regular activity, strength work, sleep and balanced meals matter more than one reading.',
    maintain: 'There’s nothing to change here. Staying active helps you keep your muscle.',
  },
  functional: {
    start: 'Stand up from a firm chair a few times in a row. Use your hands if you need to.',
    build: 'Lower slowly and stand up fast, and take the stairs when you can.',
    maintain: 'Everyday moves come easily. Add load or work one leg at a time to go further.',
  },
};

const EFFORT_DOMAINS: FitnessDomain[] = ['strength', 'cardio', 'functional'];

const CARDIO_CODES = {
  easier: ['briskWalk', 'stationaryBike', 'marchInPlace', 'gentleWalk'],
  harder: ['walkRun', 'easyRun'],
};
const WALKING_CODES = { easier: ['briskWalk', 'marchInPlace', 'gentleWalk'], harder: [] };
const HAMSTRING_CODES = { easier: ['hamstringStretch', 'catCow'], harder: [] };
const BALANCE_CODES = { easier: ['tandemStand'], harder: ['singleLegBalance'] };
const STAND_CODES = {
  easier: ['chairSitToStand', 'gluteBridge'],
  harder: ['gobletSquat', 'bodyweightSquat'],
};

const EXERCISE_CODES: Partial<Record<TestCode, ExerciseCodes>> = {
  armCurl: { easier: ['dumbbellCurl', 'bandCurl', 'doorwayRow'], harder: [] },
  gripStrength: { easier: ['dumbbellRow', 'bandRow', 'doorwayRow'], harder: [] },
  benchPressRatio: { easier: ['benchPress', 'dumbbellBenchPress', 'pushUp'], harder: [] },
  twoMinuteStep: { easier: ['marchInPlace'], harder: ['briskWalk'] },
  restingHeartRate: CARDIO_CODES,
  vo2Max: CARDIO_CODES,
  sitAndReach: HAMSTRING_CODES,
  chairSitAndReach: HAMSTRING_CODES,
  kneeToWall: { easier: ['ankleRock', 'calfStretch'], harder: [] },
  singleLegStanceEyesOpen: BALANCE_CODES,
  singleLegStanceEyesClosed: { easier: ['singleLegBalance', 'tandemStand'], harder: [] },
  functionalReach: BALANCE_CODES,
  waistToHeightRatio: WALKING_CODES,
  bmi: WALKING_CODES,
  sitToStand1Min: STAND_CODES,
  chairStand30s: STAND_CODES,
};

function getAdviceLevel(result: ScoredResult): AdviceLevel {
  if (isInHealthyRange(result.testCode, result.rawValue)) return 'maintain';
  const prompt = findResultPrompt(result);
  if (prompt?.level === 'high' || result.score < MIN_BUILD_SCORE) return 'start';
  return prompt || result.score <= MAX_PRIORITY_SCORE ? 'build' : 'maintain';
}

function listExerciseCodes(result: ScoredResult, level: AdviceLevel): string[] {
  if (result.testCode === 'pushUp') return listFeasiblePushUpCodes(result);
  const { easier = [], harder = [] } = EXERCISE_CODES[result.testCode] ?? {};
  return level === 'start' ? easier : [...harder, ...easier];
}

/** Returns the training that suits the test and the score of `result`, before any screening limit. */
export function getTrainingAdvice(result: ScoredResult): TrainingAdvice {
  const level = getAdviceLevel(result);
  const maxWeeklyCount = RESISTANCE_DOMAINS.includes(result.domain)
    ? MAX_WEEKLY_RESISTANCE_COUNT
    : Infinity;
  return {
    exerciseCodes: listExerciseCodes(result, level),
    weeklyCount: Math.min(WEEKLY_COUNTS[level], maxWeeklyCount),
    tip: TIPS[result.domain][level],
  };
}

/** Returns the first of `exerciseCodes` that is in `workouts`, and the number that contain it. */
export function findAdvisedExercise(
  exerciseCodes: readonly string[],
  workouts: readonly { exercises: readonly { code: string }[] }[],
): { code: string; weeklyCount: number } | null {
  for (const code of exerciseCodes) {
    const matches = workouts.filter(({ exercises }) =>
      exercises.some((exercise) => exercise.code === code),
    );
    if (matches.length > 0) return { code, weeklyCount: matches.length };
  }
  return null;
}

/** Formats `once a week`, `twice a week`, `3 times a week`. */
export function formatWeeklyCount(count: number): string {
  if (count === 1) return 'once a week';
  return count === 2 ? 'twice a week' : `${count} times a week`;
}

/** Returns `null` under an effort ceiling if the tip asks for harder effort. */
export function findTrainingTip(
  result: ScoredResult,
  { ceilingFlag }: MemberLimits,
): string | null {
  const asksForEffort =
    EFFORT_DOMAINS.includes(result.domain) && getAdviceLevel(result) !== 'start';
  return ceilingFlag !== null && asksForEffort ? null : getTrainingAdvice(result).tip;
}
