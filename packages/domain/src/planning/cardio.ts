import { formatCount } from '../common/index.ts';
import { type Exercise, getExercise } from '../exercises/index.ts';
import type { BodyArea, TrainingExperience } from '../profile/index.ts';
import { isBeginner } from '../screening/index.ts';
import type { PlannedExercise } from '../training-records/index.ts';
import { getBlock } from './blocks.ts';
import type { Conditioning } from './goals.ts';
import { type FocusArea, getScoreBand, type Member } from './member.ts';
import { selectExercise } from './selection.ts';
import { SLOT_CANDIDATES } from './slots.ts';
import { planConditioningExercise } from './targets.ts';

const MIN_FULL_MINUTES = 4;
/** The fraction of its full length at which steady cardio starts. */
const START_FRACTIONS: Record<TrainingExperience, number> = {
  beginner: 0.7,
  intermediate: 0.8,
  advanced: 0.85,
};
const WEEKLY_FRACTION_INCREASE = 0.02;
/** The fraction of the session that a cardio focus adds for each unit of its `weeklyCount`. */
const FOCUS_FRACTION = 0.03;
const MIN_FOCUS_ONLY_MINUTES = 3;

const WALK_RUNS_PER_STAGE = 3;
const WALK_RUN_STAGES = [
  { runMin: 1, walkMin: 2 },
  { runMin: 2, walkMin: 2 },
  { runMin: 3, walkMin: 2 },
  { runMin: 5, walkMin: 2 },
  { runMin: 8, walkMin: 1 },
];

const LEG_AREAS: readonly BodyArea[] = ['hip', 'knee', 'ankle'];

export interface SteadyCardio {
  planned: PlannedExercise;
  /** The length that it builds up to. Only the sets of a peak week use the difference. */
  reservedSeconds: number;
}

function findWalkRunStage({
  walkRunCount = 0,
}: Pick<Member, 'walkRunCount'>): (typeof WALK_RUN_STAGES)[number] | undefined {
  return WALK_RUN_STAGES[Math.floor(walkRunCount / WALK_RUNS_PER_STAGE)];
}

/** Returns the instruction for the next walk-run, or `null` after the last stage. */
export function describeWalkRun(member: Pick<Member, 'walkRunCount'>): string | null {
  const stage = findWalkRunStage(member);
  if (!stage) return null;
  return `In the walk-run, jog for ${formatCount(stage.runMin, 'minute')}, walk for ${stage.walkMin}, and repeat.`;
}

function listRunningCodes(member: Member): string[] {
  const { recentCodes = [], goalPath } = member;
  const scoreBand = getScoreBand(member, 'cardio');
  if (recentCodes.includes('easyRun')) return ['easyRun'];
  if (recentCodes.includes('walkRun')) return findWalkRunStage(member) ? ['walkRun'] : ['easyRun'];
  // A low score means a block of walking first.
  if (scoreBand === 'low') return getBlock(member).number === 1 ? [] : ['walkRun'];

  const isRunner = !isBeginner(member) && (goalPath === 'sport' || scoreBand === 'high');
  // In the year after a birth, a runner also returns through the walk-run.
  return isRunner && !member.limits.needsPelvicFloorWork ? ['easyRun'] : ['walkRun'];
}

function selectCardioExercise(pace: Conditioning['pace'], member: Member): Exercise {
  const hasLegInjury = member.limits.injuredAreas.some((area) => LEG_AREAS.includes(area));
  const codes = [
    ...(pace === 'run' ? listRunningCodes(member) : []),
    ...(hasLegInjury ? ['stationaryBike'] : []),
    ...SLOT_CANDIDATES.walk,
  ];
  return selectExercise(codes, member) ?? getExercise('gentleWalk');
}

/** Returns the fraction of its full length that steady cardio has reached. */
function computeProgress(member: Member): number {
  if (member.limits.isVolumeReduced) return START_FRACTIONS.beginner;
  const startFraction = START_FRACTIONS[member.trainingExperience ?? 'beginner'];
  return Math.min(1, startFraction + WEEKLY_FRACTION_INCREASE * getBlock(member).cardioWeekCount);
}

/** Returns `null` for a workout without steady cardio. `focus` adds minutes to it. */
export function planSteadyCardio(
  { pace, cardioFraction }: Conditioning,
  focus: FocusArea | undefined,
  member: Member,
): SteadyCardio | null {
  if (cardioFraction === 0 && !focus) return null;

  const { sessionMin } = member;
  const exercise = selectCardioExercise(pace, member);
  const maxMinutes = (exercise.targetRange?.max ?? Infinity) / 60;
  const focusMinutes = Math.round(sessionMin * FOCUS_FRACTION * (focus?.weeklyCount ?? 0));
  const minMinutes = cardioFraction === 0 ? MIN_FOCUS_ONLY_MINUTES : MIN_FULL_MINUTES;
  const fullMinutes = Math.min(
    maxMinutes,
    Math.max(minMinutes, Math.round(sessionMin * cardioFraction)),
  );

  function computeSeconds(progress: number): number {
    return 60 * Math.min(maxMinutes, Math.round(fullMinutes * progress) + focusMinutes);
  }

  const targetReps = computeSeconds(computeProgress(member));
  return {
    planned: { ...planConditioningExercise(exercise, member), targetReps },
    reservedSeconds: computeSeconds(1),
  };
}
