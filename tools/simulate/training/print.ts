import { formatDate, listKeys } from '@fettle/domain/common';
import { estimateWorkoutSeconds, getBlock } from '@fettle/domain/planning';
import { MEMBERS } from './members.ts';
import type { PerformedExercise, Run } from './records.ts';
import { getWeekStartDate, simulateTraining } from './weeks.ts';
import { getPrefilledReps } from './workout.ts';

/** Formats `backSquat 3×8@100 (did 8/8/6)`. A `+` precedes each exercise of a superset. */
function formatExercise(performed: PerformedExercise): string {
  const { code, exercise, sets } = performed;
  const prefilledReps = getPrefilledReps(performed);
  const unit = exercise.measure === 'seconds' ? 's' : '';
  const load = sets[0]?.kg ? `@${sets[0].kg}` : '';
  const reps = sets.map((set) => set.reps);
  const shortfall = Math.min(...reps) < prefilledReps ? ` (did ${reps.join('/')})` : '';
  const prefix = performed.supersetNo ? '+' : '';
  return `${prefix}${code} ${sets.length}×${prefilledReps}${unit}${load}${shortfall}`;
}

function printWeek({ plans, workouts }: Run, weekNumber: number): void {
  const plan = plans.find(({ weekStart }) => weekStart === getWeekStartDate(weekNumber));
  if (!plan) {
    console.log(`Week ${weekNumber}: no training`);
    return;
  }
  const block = getBlock(plan);
  console.log(`Week ${weekNumber}: block ${block.number}, week ${block.weekNumber}`);
  for (const { reason } of plan.changes ?? []) console.log(`  "${reason}"`);
  for (const { session, exercises } of workouts.filter((item) => item.weekNumber === weekNumber)) {
    const minutes = Math.round(estimateWorkoutSeconds(exercises) / 60);
    const heading = `${formatDate(session.date, 'EEE')} ${session.name}, ${session.intensity}, ${minutes} min`;
    console.log(`  ${heading}: ${exercises.map(formatExercise).join('; ')}`);
  }
}

/** Prints the workouts of `weekNumbers`, and the reasons that the plan gives for its changes. */
export function printMemberWeeks(memberName: string, weekNumbers: readonly number[]): void {
  const names = listKeys(MEMBERS);
  const name = names.find((item) => item === memberName);
  if (!name) throw new RangeError(`--print must be one of ${names.join(', ')}, got ${memberName}`);
  const run = simulateTraining(MEMBERS[name], 1);
  for (const weekNumber of weekNumbers) printWeek(run, weekNumber);
}
