import { FITNESS_DOMAIN_LABELS } from '../assessment/index.ts';
import {
  formatCount,
  formatDate,
  formatList,
  formatNumber,
  type LocalDate,
  sumValues,
} from '../common/index.ts';
import type { ExerciseCatalog } from '../exercises/index.ts';
import type { CheckIn, Intensity, TrainingSession } from '../training-records/index.ts';
import { getBlock, isEasierWeek } from './blocks.ts';
import { describeWalkRun } from './cardio.ts';
import { estimateWorkoutSeconds } from './duration.ts';
import { findChoiceRestriction } from './eligibility.ts';
import type { SessionEffort } from './intensity.ts';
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

/** Explains `intensity`, which was decided from `effort` alone. */
export function describeLastEffort(
  effort: SessionEffort | null,
  intensity: Intensity,
): { label: string; summary: string } {
  if (!effort) return { label: 'Steady start', summary: 'no recent ratings' };
  return {
    label: `Last effort ${formatNumber(effort.meanRpe, 1)}`,
    summary: EFFORT_SUMMARIES[intensity],
  };
}

interface SessionContext {
  today: LocalDate;
  member: Pick<Member, 'walkRunCount' | 'limits'>;
  plan: PlanDraft;
  catalog: ExerciseCatalog;
  isCapped: boolean;
  /** The workout before it was adapted. */
  workout: PlannedWorkout;
}

function describeMove(plannedDate: LocalDate, today: LocalDate): string {
  return plannedDate < today
    ? `Moved from ${formatDate(plannedDate, 'EEEE')}.`
    : 'This is tomorrow’s workout. Do it today, and you rest tomorrow.';
}

/** Returns one sentence for each way in which `session` was adapted to the member. */
export function listSessionNotes(
  session: Pick<TrainingSession, 'plannedDate' | 'adjustments' | 'exercises'>,
  { today, member, plan, catalog, isCapped, workout }: SessionContext,
): string[] {
  const notes: string[] = [];
  const { plannedDate } = session;
  if (plannedDate && plannedDate !== today) notes.push(describeMove(plannedDate, today));
  if (isEasierWeek(getBlock(plan))) notes.push('Lighter, because this is your easier week.');
  else if (isCapped) notes.push('Kept below high intensity because of your health check.');
  notes.push(...session.adjustments.map((checkIn) => CHECK_IN_EFFECTS[checkIn]));

  const plannedCodes = session.exercises.map(({ planned }) => planned.code);
  const focusLabels = (plan.focusWork ?? [])
    .filter(({ code }) => plannedDate !== null && plannedCodes.includes(code))
    .map(({ domain }) => FITNESS_DOMAIN_LABELS[domain].toLowerCase());
  if (focusLabels.length > 0)
    notes.push(`Includes work on your focus: ${formatList(focusLabels)}.`);
  const walkRunNote = plannedCodes.includes('walkRun') ? describeWalkRun(member) : null;
  if (walkRunNote !== null) notes.push(walkRunNote);

  for (const planned of workout.exercises.filter(({ isChosen }) => isChosen)) {
    const exercise = catalog.getExercise(planned.code);
    const restriction = findChoiceRestriction(exercise, planned, member);
    if (restriction !== null) notes.push(`${exercise.name} is left out. ${restriction}`);
  }

  const unknownCount = workout.exercises.filter(({ code }) => !catalog.hasExercise(code)).length;
  if (unknownCount > 0) {
    notes.push(`Update Fettle to get ${formatCount(unknownCount, 'more exercise')}.`);
  }
  return notes;
}
