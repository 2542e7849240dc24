import { addCalendarDays, type LocalDate } from '@fettle/domain/common';
import { buildWeekSchedule, type PlanDraft, planWeek } from '@fettle/domain/planning';
import type { TrainingSession } from '@fettle/domain/training-records';
import { applyDetraining } from './body.ts';
import type { SimulatedMember } from './members.ts';
import { buildRunMember, type Run, START_DATE, startRun } from './records.ts';
import { performWorkout } from './workout.ts';

export const WEEK_COUNT = 26;

export function getWeekStartDate(weekNumber: number): LocalDate {
  return addCalendarDays(START_DATE, 7 * (weekNumber - 1));
}

function listSessionsSince({ workouts }: Run, from: LocalDate): TrainingSession[] {
  return workouts.map(({ session }) => session).filter(({ date }) => date >= from);
}

/** Does what `useWeekPlan` does on a Monday. */
function planRunWeek(run: Run, today: LocalDate): PlanDraft {
  const latestPlan = run.plans.at(-1) ?? null;
  return planWeek({
    member: buildRunMember(run, today),
    today,
    createdAt: new Date(`${today}T07:00`).toISOString(),
    latestPlan,
    sessions: listSessionsSince(run, latestPlan?.weekStart ?? today),
  });
}

function simulateWeek(run: Run, weekNumber: number): void {
  const location = run.body.member.getLocation?.(weekNumber) ?? 'main';
  const plan = planRunWeek(run, getWeekStartDate(weekNumber));
  if (location !== 'away') run.plans.push(plan);

  for (const [weekdayIndex, { date }] of plan.days.entries()) {
    const dayIndex = 7 * (weekNumber - 1) + weekdayIndex;
    applyDetraining(run.body, dayIndex);
    const day = buildWeekSchedule(plan, listSessionsSince(run, plan.weekStart), date).days[
      weekdayIndex
    ];
    if (day?.status !== 'planned' || location === 'away') continue;
    performWorkout(run, { plan, workout: day.workout, date, weekNumber, dayIndex, location });
  }
}

/** The result depends only on the arguments. */
export function simulateTraining(
  member: SimulatedMember,
  seed: number,
  weekCount = WEEK_COUNT,
): Run {
  const run = startRun(member, seed);
  for (let weekNumber = 1; weekNumber <= weekCount; weekNumber++) simulateWeek(run, weekNumber);
  return run;
}
