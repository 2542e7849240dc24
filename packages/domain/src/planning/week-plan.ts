import { getWeekStart, type Instant, listWeekDates, type LocalDate } from '../common/index.ts';
import { WEEKDAYS } from '../profile/index.ts';
import { isOlderAdult } from '../screening/index.ts';
import type { TrainingSession } from '../training-records/index.ts';
import { GOAL_RULES } from './goals.ts';
import type { Member } from './member.ts';
import { createConditioningRotation, createLiftingRotation } from './rotation.ts';
import type { PlanDraft, PlannedWorkout } from './schema.ts';
import { fillSlots } from './selection.ts';
import { countLiftingDays, listSplitTemplates } from './splits.ts';
import { buildConditioningWorkout, buildLiftingWorkout, type LiftSelection } from './workouts.ts';

export interface WeekPlanInput {
  member: Member;
  today: LocalDate;
  createdAt: Instant;
  /** The newest recent plan. With `null`, the days before `today` are rest days. */
  latestPlan: PlanDraft | null;
  /** At least the sessions since the start of `latestPlan`. */
  sessions: readonly TrainingSession[];
}

type DayKind = 'lifting' | 'conditioning' | 'rest';

/** Serializes the inputs whose change makes a stored plan outdated. */
function buildPlanInputKey(member: Member): string {
  return JSON.stringify([
    member.goalPath,
    member.sessionMin,
    [...member.trainingWeekdays].sort(),
    [...member.equipment].sort(),
    [...new Set(member.calibratedCodes)].sort(),
    member.weakestDomain ?? null,
    member.limits,
    isOlderAdult(member),
  ]);
}

/** Returns the kind of each weekday, with the lifting days spread over the training days. */
function listDayKinds(member: Member): DayKind[] {
  const trainingWeekdays = WEEKDAYS.filter((weekday) => member.trainingWeekdays.includes(weekday));
  const liftingDayCount = countLiftingDays(member);
  const liftingWeekdays = Array.from(
    { length: liftingDayCount },
    (_, index) => trainingWeekdays[Math.ceil((index * trainingWeekdays.length) / liftingDayCount)],
  );
  return WEEKDAYS.map((weekday) => {
    if (liftingWeekdays.includes(weekday)) return 'lifting';
    return trainingWeekdays.includes(weekday) ? 'conditioning' : 'rest';
  });
}

/** Plans the week of `input.today` around `selections`. Started days and check-ins are kept. */
export function planWeekFromSelections(
  input: WeekPlanInput,
  selections: readonly LiftSelection[],
  source: PlanDraft['source'],
): PlanDraft {
  const { member, today, latestPlan, sessions } = input;
  const weekStart = getWeekStart(today);
  const storedPlan = latestPlan?.weekStart === weekStart ? latestPlan : null;
  const dayKinds = listDayKinds(member);
  const conditioningWorkouts = GOAL_RULES[member.goalPath].conditioningDays.map((template) =>
    buildConditioningWorkout(template, member),
  );
  const liftingWorkouts = selections.map((selection) =>
    buildLiftingWorkout(selection, selections, member),
  );
  const previous = { days: latestPlan?.days ?? [], sessions };
  const takeConditioningWorkout = createConditioningRotation(conditioningWorkouts, previous);
  const takeLiftingWorkout = createLiftingRotation(liftingWorkouts, previous);

  // New weekdays do not apply to a day that is over or that already has a session.
  function isTrainingDay(date: LocalDate, dayIndex: number): boolean {
    const isClosed = date < today || sessions.some((session) => session.date === date);
    if (isClosed && storedPlan) return Boolean(storedPlan.days[dayIndex]?.workout);
    if (isClosed && !latestPlan) return false;
    return dayKinds[dayIndex] !== 'rest';
  }

  function planDayWorkout(date: LocalDate, dayIndex: number): PlannedWorkout | null {
    const isStarted = sessions.some((session) => session.plannedDate === date);
    if (isStarted && storedPlan) return storedPlan.days[dayIndex]?.workout ?? null;
    if (!isTrainingDay(date, dayIndex)) return null;
    return dayKinds[dayIndex] === 'conditioning' ? takeConditioningWorkout() : takeLiftingWorkout();
  }

  return {
    id: weekStart,
    weekStart,
    days: listWeekDates(weekStart).map((date, dayIndex) => ({
      date,
      workout: planDayWorkout(date, dayIndex),
      checkIns: storedPlan?.days[dayIndex]?.checkIns ?? [],
    })),
    source,
    inputKey: buildPlanInputKey(member),
    isAutomatic: storedPlan === null,
    createdAt: input.createdAt,
  };
}

/** Plans the week of `input.today` from the templates. */
export function planWeek(input: WeekPlanInput): PlanDraft {
  const selections = listSplitTemplates(countLiftingDays(input.member)).map(({ name, slots }) => ({
    name,
    lifts: fillSlots(slots, input.member),
  }));
  return planWeekFromSelections(input, selections, 'rules');
}

/** True when `plan` is for the week of `today` and for the current inputs of `member`. */
export function isPlanCurrent(plan: PlanDraft, member: Member, today: LocalDate): boolean {
  return plan.weekStart === getWeekStart(today) && plan.inputKey === buildPlanInputKey(member);
}
