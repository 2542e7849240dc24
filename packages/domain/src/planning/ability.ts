import type { FitnessDomain } from '../assessment/index.ts';
import { getExerciseHistory, type TrainingHistory } from '../exercise-history/index.ts';
import { type Exercise, findExercise } from '../exercises/index.ts';
import type { TrainingExperience } from '../profile/index.ts';
import { isBeginner, isOlderAdult } from '../screening/index.ts';
import { getScoreBand, listFamiliarCodes, type Member, type ScoreBand } from './member.ts';

/** The index is the level that a member needs to start on an exercise. Any other has level 0. */
const CODES_BY_LEVEL: readonly (readonly string[])[] = [
  [],
  [
    'bodyweightSquat',
    'gobletSquat',
    'kettlebellSquat',
    'smithSquat',
    'hackSquat',
    'splitSquat',
    'stepUp',
    'dumbbellSplitSquat',
    'dumbbellReverseLunge',
    'gluteBridge',
    'slidingLegCurl',
    'backExtension',
    'inclinePushUp',
    'kneePushUp',
    'kettlebellSwing',
    'deadBug',
    'plank',
    'sidePlank',
    'singleLegBalance',
  ],
  [
    'reverseLunge',
    'dumbbellBulgarianSplitSquat',
    'dumbbellStepUp',
    'singleLegDeadlift',
    'singleLegPress',
    'singleLegGluteBridge',
    'singleLegCalfRaise',
    'pushUp',
    'pikePushUp',
    'invertedRow',
    'negativePullUp',
    'dipBarKneeRaise',
    'sprint',
  ],
  [
    'bulgarianSplitSquat',
    'nordicCurl',
    'declinePushUp',
    'diamondPushUp',
    'dip',
    'pullUp',
    'chinUp',
    'dipBarLegRaise',
    'hangingLegRaise',
    'abWheelRollout',
  ],
  ['singleLegSquat'],
];
const LEVELS_BY_CODE = new Map(
  CODES_BY_LEVEL.flatMap((codes, level) => codes.map((code) => [code, level])),
);

const EXPERIENCE_LEVELS: Record<TrainingExperience, number> = {
  beginner: 1,
  intermediate: 2,
  advanced: 3,
};
const SCORE_OFFSETS: Record<ScoreBand, number> = { low: -1, average: 0, high: 1 };
const MAX_CAUTIOUS_LEVEL = 1;
const BARBELL_LIFTER_LEVEL = 2;

/** The exercise that a beginner must have mastered before progression leads to the key. */
const PREREQUISITE_CODES: Partial<Record<string, string>> = { pikePushUp: 'pushUp' };
const MIN_PREREQUISITE_REPS = 10;

function needsCautiousStart(member: Member): boolean {
  return isOlderAdult(member) || member.limits.impactCause !== null;
}

/** A member who has not stated their experience keeps the barbell that their plan always had. */
function prefersDumbbells({ equipment, goalPath, limits, trainingExperience }: Member): boolean {
  if (!equipment.includes('dumbbells')) return false;
  return goalPath === 'health' || limits.flags.length > 0 || trainingExperience === 'beginner';
}

/** Returns the domain whose test says most about the ability to perform `exercise`. */
function getTestedDomain({ pattern, isLowerBody }: Exercise): FitnessDomain {
  if (pattern === 'balance' || pattern === 'cardio') return pattern;
  return isLowerBody ? 'functional' : 'strength';
}

function getLevel(exercise: Exercise, member: Member): number {
  const level =
    EXPERIENCE_LEVELS[member.trainingExperience ?? 'beginner'] +
    SCORE_OFFSETS[getScoreBand(member, getTestedDomain(exercise))];
  if (needsCautiousStart(member)) return Math.min(level - 1, MAX_CAUTIOUS_LEVEL);

  const trainsPatternWithBarbell = listFamiliarCodes(member)
    .map(findExercise)
    .some((lift) => lift?.loadType === 'barbell' && lift.pattern === exercise.pattern);
  return trainsPatternWithBarbell ? Math.max(level, BARBELL_LIFTER_LEVEL) : level;
}

/** A test or a record may be older than the condition behind a screening flag, so it then shows nothing. */
function hasShownAbility({ code, easierCode, loadType }: Exercise, member: Member): boolean {
  const { feasibleCodes = [], masteredCodes = [], limits } = member;
  if (limits.flags.length > 0) return false;
  // Progression itself leads from one unloaded variant to the next.
  if (loadType === 'none') return feasibleCodes.includes(code);
  return easierCode !== undefined && masteredCodes.includes(easierCode);
}

/** True when the experience, test results and history of `member` let them start on `exercise`. */
export function isWithinAbility(exercise: Exercise, member: Member): boolean {
  const familiarCodes = listFamiliarCodes(member);
  if (familiarCodes.includes(exercise.code)) return true;
  if (exercise.loadType === 'barbell') {
    return !needsCautiousStart(member) && !prefersDumbbells(member);
  }

  const requiredLevel = LEVELS_BY_CODE.get(exercise.code);
  if (requiredLevel === undefined || hasShownAbility(exercise, member)) return true;
  return requiredLevel <= getLevel(exercise, member);
}

/** True when progression may move `member` on to the harder variant `exercise`. */
export function hasPrerequisite(
  exercise: Exercise,
  member: Pick<Member, 'trainingExperience'>,
  history: TrainingHistory,
): boolean {
  const prerequisiteCode = PREREQUISITE_CODES[exercise.code];
  if (prerequisiteCode === undefined || history.has(exercise.code)) return true;
  const { recordSets } = getExerciseHistory(history, prerequisiteCode);
  return !isBeginner(member) || recordSets.some(({ reps }) => reps >= MIN_PREREQUISITE_REPS);
}
