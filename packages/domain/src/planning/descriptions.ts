import { FITNESS_DOMAIN_LABELS } from '../assessment/index.ts';
import {
  formatCount,
  formatDate,
  formatList,
  formatNumber,
  groupByKey,
  type LocalDate,
  sumValues,
} from '../common/index.ts';
import type { ExerciseCatalog } from '../exercises/index.ts';
import type { CheckIn, Intensity, TrainingSession } from '../training-records/index.ts';
import { describeWalkRun } from './cardio.ts';
import { estimateWorkoutSeconds } from './duration.ts';
import { findChoiceRestriction } from './eligibility.ts';
import type { IntensityDecision, IntensityLimit, SessionEffort } from './intensity.ts';
import type { Member } from './member.ts';
import type { PlanDraft, PlannedWorkout } from './schema.ts';

const MOBILITY_WORKOUT_NAME = 'Gentle mobility';

export const CHECK_IN_EFFECTS: Record<CheckIn, string> = {
  tired: 'Easier, because you’re tired.',
  soreLegs: 'No leg work, because your legs are sore.',
  cold: 'Gentle mobility only, because you have a cold.',
  atHome: 'Uses only what you have at home.',
};

const EFFORT_SUMMARIES: Record<Intensity, string> = {
  high: 'you had more to give',
  moderate: 'keep it steady',
  low: 'time to recover',
};

interface IntensityExplanation {
  label: string;
  summary: string;
}

interface ExplainedDecision extends IntensityDecision {
  recovery: { score: number; summary: string } | null;
  lastEffort: SessionEffort | null;
}

const LIMIT_EXPLANATIONS: Record<IntensityLimit, IntensityExplanation> = {
  cold: { label: 'Your check-in', summary: 'you have a cold' },
  easierWeek: { label: 'Easier week', summary: 'shorter sets' },
  tired: { label: 'Your check-in', summary: 'you’re tired' },
  screening: { label: 'Health check', summary: 'moderate at most' },
};

export function estimateMinutes({ exercises }: PlannedWorkout, catalog: ExerciseCatalog): number {
  return Math.ceil(estimateWorkoutSeconds(exercises, catalog) / 60);
}

/** True for a workout without main lifts, running or jumping, such as a walk with stretches. */
export function isEasyWorkout({ exercises }: PlannedWorkout, catalog: ExerciseCatalog): boolean {
  return exercises.every(
    ({ role, code }) => role !== 'main' && !catalog.getExercise(code).isJumping,
  );
}

/** Renames `workout` when `checkIns` replace the work that its name describes. */
export function nameAdaptedWorkout(
  workout: PlannedWorkout,
  checkIns: readonly CheckIn[],
  catalog: ExerciseCatalog,
): string {
  if (checkIns.includes('cold')) return MOBILITY_WORKOUT_NAME;
  if (!checkIns.includes('soreLegs')) return workout.name;

  const mainLifts = workout.exercises.filter(({ role }) => role === 'main');
  if (mainLifts.length === 0) return MOBILITY_WORKOUT_NAME;
  return mainLifts.some(({ code }) => catalog.getExercise(code).isLowerBody)
    ? 'Upper body'
    : workout.name;
}

/** Formats `3 exercises · 9 sets · about 35 min`. */
export function describeWorkoutSize(workout: PlannedWorkout, catalog: ExerciseCatalog): string {
  const setCount = sumValues(workout.exercises, (exercise) => exercise.targetSets);
  return `${formatCount(workout.exercises.length, 'exercise')} · ${formatCount(setCount, 'set')} · about ${estimateMinutes(workout, catalog)} min`;
}

/** Formats `Full body A: 3 exercises, about 35 minutes.` */
export function describeWorkoutAloud(workout: PlannedWorkout, catalog: ExerciseCatalog): string {
  const duration = formatCount(estimateMinutes(workout, catalog), 'minute');
  return `${workout.name}: ${formatCount(workout.exercises.length, 'exercise')}, about ${duration}.`;
}

/** Explains a decision by the input that determined its intensity. */
export function describeIntensity({
  baseIntensity,
  limit,
  recovery,
  lastEffort,
}: ExplainedDecision): IntensityExplanation {
  if (limit) return LIMIT_EXPLANATIONS[limit];
  if (recovery) return { label: `Recovery ${recovery.score}`, summary: recovery.summary };
  if (!lastEffort) return { label: 'Steady start', summary: 'no recent ratings' };
  return {
    label: `Last effort ${formatNumber(lastEffort.meanRpe, 1)}`,
    summary: EFFORT_SUMMARIES[baseIntensity],
  };
}

interface SessionContext {
  today: LocalDate;
  member: Pick<Member, 'walkRunCount' | 'limits'>;
  plan: PlanDraft;
  catalog: ExerciseCatalog;
  /** The workout before it was adapted. */
  workout: PlannedWorkout;
}

function describeMove(plannedDate: LocalDate, today: LocalDate): string {
  return plannedDate < today
    ? `Moved from ${formatDate(plannedDate, 'EEEE')}.`
    : 'This is tomorrow’s workout. Do it today, and you rest tomorrow.';
}

/** Names the chosen exercises of `workout` that are left out, with each reason once. */
function describeRestrictedChoices(
  workout: PlannedWorkout,
  member: Pick<Member, 'limits'>,
  catalog: ExerciseCatalog,
): string[] {
  const entriesByRestriction = groupByKey(
    workout.exercises.filter(({ isChosen }) => isChosen),
    (entry) => findChoiceRestriction(catalog.getExercise(entry.code), entry, member),
  );
  return [...entriesByRestriction].flatMap(([restriction, entries]) => {
    if (restriction === null) return [];
    const names = entries.map(({ code }) => catalog.getExercise(code).name);
    return `${formatList(names)} ${names.length === 1 ? 'is' : 'are'} left out. ${restriction}`;
  });
}

/** Returns one sentence for each way in which `session` was adapted to the member. */
export function listSessionNotes(
  session: Pick<TrainingSession, 'plannedDate' | 'adjustments' | 'exercises'>,
  { today, member, plan, catalog, workout }: SessionContext,
): string[] {
  const notes: string[] = [];
  const { plannedDate } = session;
  if (plannedDate && plannedDate !== today) notes.push(describeMove(plannedDate, today));
  notes.push(...session.adjustments.map((checkIn) => CHECK_IN_EFFECTS[checkIn]));

  const plannedCodes = session.exercises.map(({ planned }) => planned.code);
  const focusLabels = (plan.focusWork ?? [])
    .filter(({ code }) => plannedDate !== null && plannedCodes.includes(code))
    .map(({ domain }) => FITNESS_DOMAIN_LABELS[domain].toLowerCase());
  if (focusLabels.length > 0)
    notes.push(`Includes work on your focus: ${formatList(focusLabels)}.`);
  const walkRunNote = plannedCodes.includes('walkRun') ? describeWalkRun(member) : null;
  if (walkRunNote !== null) notes.push(walkRunNote);

  notes.push(...describeRestrictedChoices(workout, member, catalog));

  const unknownCount = workout.exercises.filter(({ code }) => !catalog.hasExercise(code)).length;
  if (unknownCount > 0) {
    notes.push(`Update Fettle to get ${formatCount(unknownCount, 'more exercise')}.`);
  }
  return notes;
}
