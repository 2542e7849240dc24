import { formatList, sumValues } from '../common/index.ts';
import { BUILT_IN_CATALOG, type Exercise } from '../exercises/index.ts';
import { getBlock, isEasierWeek } from './blocks.ts';
import type { Member } from './member.ts';
import { isSteadyCardio } from './movements.ts';
import { isPeakWeek } from './peak-sets.ts';
import type { PlanChange, PlanDraft, PlannedWorkout } from './schema.ts';
import { getWorkoutKey } from './workout-key.ts';

const MAX_NAMED_LIFT_COUNT = 3;

const CARDIO_STAGE_REASONS: Partial<Record<string, string>> = {
  walkRun: 'You’ve built a base of walking, so cardio moves on to a walk-run.',
  easyRun: 'You’re ready to run without walking breaks, so cardio moves on to an easy run.',
};

type Entry = PlannedWorkout['exercises'][number] & { exercise: Exercise };

function indexWorkouts({ days }: PlanDraft): Map<string, PlannedWorkout> {
  return new Map(
    days.flatMap(({ workout }) =>
      workout && !workout.routineId ? [[getWorkoutKey(workout), workout]] : [],
    ),
  );
}

/** Returns the exercises of those workouts of `plan` that `otherPlan` has too. */
function listSharedEntries(plan: PlanDraft, otherPlan: PlanDraft): Entry[] {
  const otherWorkouts = indexWorkouts(otherPlan);
  return [...indexWorkouts(plan)]
    .flatMap(([key, workout]) => (otherWorkouts.has(key) ? workout.exercises : []))
    .map((planned) => ({ ...planned, exercise: BUILT_IN_CATALOG.getExercise(planned.code) }));
}

function listNewExercises(previous: readonly Entry[], current: readonly Entry[]): Exercise[] {
  const previousCodes = previous.map(({ code }) => code);
  const newEntries = current.filter(({ code }) => !previousCodes.includes(code));
  return [...new Set(newEntries.map(({ exercise }) => exercise))];
}

function sumCardioSeconds(entries: readonly Entry[]): number {
  return sumValues(entries, (entry) => (isSteadyCardio(entry.exercise) ? entry.targetReps : 0));
}

function listMainLifts(entries: readonly Entry[]): Entry[] {
  return entries.filter(({ role, exercise }) => role === 'main' && !exercise.isPlaceholder);
}

function countSets(entries: readonly Entry[]): number {
  return sumValues(entries, (entry) => entry.targetSets);
}

function formatSetCounts(entries: readonly Entry[]): string {
  return entries
    .map(({ exercise, targetSets }) => `${exercise.pattern}:${targetSets}`)
    .sort()
    .join();
}

function describeSetChange(
  previousPlan: PlanDraft,
  plan: PlanDraft,
  member: Member,
): string | null {
  const previous = listSharedEntries(previousPlan, plan);
  const current = listSharedEntries(plan, previousPlan);
  const startsPeak =
    isPeakWeek(getBlock(plan), member) && !isPeakWeek(getBlock(previousPlan), member);
  if (startsPeak && countSets(listMainLifts(current)) > countSets(listMainLifts(previous))) {
    return 'You’ve settled in, so main lifts gain a set until week 7, where time allows.';
  }

  // The easier week, a new block and AI help have their own reasons.
  const isExplained =
    isEasierWeek(getBlock(plan)) ||
    getBlock(plan).number !== getBlock(previousPlan).number ||
    plan.source === 'ai';
  if (isExplained || formatSetCounts(current) === formatSetCounts(previous)) return null;
  return `The number of sets has changed, so that your current reps and cardio fit ${member.sessionMin} minutes.`;
}

function describeSupersetChange(
  previous: readonly Entry[],
  current: readonly Entry[],
  { sessionMin }: Member,
): string | null {
  const [previousCount = 0, count = 0] = [previous, current].map(
    (entries) => entries.filter(({ supersetNo }) => supersetNo).length,
  );
  if (count === previousCount) return null;
  return count > previousCount
    ? `To fit ${sessionMin} minutes, bodyweight lifts form a superset: one set of each, then a rest.`
    : 'Where there’s time again, you rest after every set.';
}

function describeCardioChange(
  previous: readonly Entry[],
  current: readonly Entry[],
): string | null {
  const newCode = listNewExercises(previous, current).find(isSteadyCardio)?.code;
  if (newCode !== undefined) return CARDIO_STAGE_REASONS[newCode] ?? null;
  return sumCardioSeconds(current) > sumCardioSeconds(previous)
    ? 'Cardio is a little longer, because stamina builds in small steps.'
    : null;
}

function describeLiftChange(previous: readonly Entry[], current: readonly Entry[]): string | null {
  const names = listNewExercises(previous, listMainLifts(current)).map((lift) => lift.pluralName);
  if (names.length === 0) return null;
  return `Your main lifts now include ${formatList(names.slice(0, MAX_NAMED_LIFT_COUNT))}, to match your recent workouts.`;
}

function describeOrderChange(previousPlan: PlanDraft, plan: PlanDraft): string | null {
  const [previousKey] = indexWorkouts(previousPlan).keys();
  const [first] = indexWorkouts(plan).values();
  if (previousPlan.weekStart === plan.weekStart || !first || previousKey === undefined) return null;
  if (getWorkoutKey(first) === previousKey) return null;
  return `The week starts with ${first.name}, to carry on from where you left off.`;
}

/** Returns the reasons for the differences that progression makes between two plans. */
export function listWorkoutChanges(
  previousPlan: PlanDraft,
  plan: PlanDraft,
  member: Member,
): PlanChange[] {
  const previous = listSharedEntries(previousPlan, plan);
  const current = listSharedEntries(plan, previousPlan);
  const changes: PlanChange[] = [];

  const orderReason = describeOrderChange(previousPlan, plan);
  if (orderReason !== null) changes.push({ topic: 'order', reason: orderReason });

  const setReason = describeSetChange(previousPlan, plan, member);
  if (setReason !== null) changes.push({ topic: 'sets', reason: setReason });

  const supersetReason = describeSupersetChange(previous, current, member);
  if (supersetReason !== null) changes.push({ topic: 'superset', reason: supersetReason });

  const cardioReason = describeCardioChange(previous, current);
  if (cardioReason !== null) changes.push({ topic: 'cardio', reason: cardioReason });

  const isChosenByRules = previousPlan.source === 'rules' && plan.source === 'rules';
  const liftReason = isChosenByRules ? describeLiftChange(previous, current) : null;
  if (liftReason !== null) changes.push({ topic: 'lifts', reason: liftReason });
  return changes;
}
