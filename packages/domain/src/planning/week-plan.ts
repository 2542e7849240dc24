import { getWeekStart, type Instant, listWeekDates, type LocalDate } from '../common/index.ts';
import { WEEKDAYS } from '../profile/index.ts';
import type { TrainingSession } from '../training-records/index.ts';
import { advanceBlock, FIRST_BLOCK } from './blocks.ts';
import { listPlanChanges } from './changes.ts';
import { buildWorkoutCycle, type WorkoutCycle } from './cycle.ts';
import { listDayKinds } from './day-kinds.ts';
import { getPlanningHistoryStart } from './history.ts';
import { buildPlanInputKey } from './input-key.ts';
import type { Member } from './member.ts';
import { createConditioningRotation, createLiftingRotation } from './rotation.ts';
import { buildRoutineWorkout, findWeekdayRoutine } from './routine-days.ts';
import type { PlanDraft, PlannedWorkout, TrainingBlock } from './schema.ts';
import { selectBlockLifts } from './selection.ts';
import { listSplitWorkouts, WORKOUT_SLOTS } from './splits.ts';
import type { LiftSelection } from './workouts.ts';

export interface WeekPlanInput {
  member: Member;
  today: LocalDate;
  createdAt: Instant;
  /** The newest plan. Without one in the last four weeks, the days before `today` are rest days. */
  latestPlan: PlanDraft | null;
  /** Must include the sessions since the start of `latestPlan`. */
  sessions: readonly TrainingSession[];
  /** The block as the member changed it. By default it follows from `latestPlan`. */
  block?: TrainingBlock;
}

function resolveBlock({
  member,
  today,
  latestPlan,
  sessions,
  block,
}: WeekPlanInput): TrainingBlock {
  if (block) return block;
  if (!latestPlan?.block) return FIRST_BLOCK;

  const weekStart = getWeekStart(today);
  const hasTrained = sessions.some(({ date }) => date >= latestPlan.weekStart && date < weekStart);
  const current = hasTrained ? advanceBlock(latestPlan.block, member) : latestPlan.block;
  return member.isDetrained ? { ...current, cardioWeekCount: 0 } : current;
}

/** Gives the workouts of `cycle` their dates. Started days and check-ins are kept. */
function scheduleWorkouts(cycle: WorkoutCycle, input: WeekPlanInput): PlanDraft['days'] {
  const { member, today, latestPlan, sessions } = input;
  const weekStart = getWeekStart(today);
  const storedPlan = latestPlan?.weekStart === weekStart ? latestPlan : null;
  const hasRecentPlan =
    latestPlan !== null && latestPlan.weekStart >= getPlanningHistoryStart(today);
  const dayKinds = listDayKinds(member, cycle.liftingWorkouts.length);
  const dayRoutines = WEEKDAYS.map((weekday) => findWeekdayRoutine(member.routines ?? [], weekday));
  const previous = { days: latestPlan?.days ?? [], sessions };
  const takeConditioningWorkout = createConditioningRotation(cycle.conditioningWorkouts, previous);
  const takeLiftingWorkout = createLiftingRotation(cycle.liftingWorkouts, previous);

  // New weekdays do not apply to a day that is over or that already has a session.
  function getWorkoutSource(date: LocalDate, dayIndex: number): 'routine' | 'generated' | 'rest' {
    const isClosed = date < today || sessions.some((session) => session.date === date);
    if (isClosed && storedPlan) {
      const storedWorkout = storedPlan.days[dayIndex]?.workout;
      if (!storedWorkout) return 'rest';
      return storedWorkout.routineId ? 'routine' : 'generated';
    }
    if (isClosed && !hasRecentPlan) return 'rest';
    if (dayRoutines[dayIndex]) return 'routine';
    return dayKinds[dayIndex] === 'rest' ? 'rest' : 'generated';
  }

  function planDayWorkout(date: LocalDate, dayIndex: number): PlannedWorkout | null {
    const isStarted = sessions.some((session) => session.plannedDate === date);
    if (isStarted && storedPlan) return storedPlan.days[dayIndex]?.workout ?? null;

    const source = getWorkoutSource(date, dayIndex);
    const routine = dayRoutines[dayIndex];
    if (source === 'routine' && routine) return buildRoutineWorkout(routine);
    if (source !== 'generated') return null;
    if (dayKinds[dayIndex] === 'conditioning') return takeConditioningWorkout();
    return takeLiftingWorkout() ?? takeConditioningWorkout();
  }

  return listWeekDates(weekStart).map((date, dayIndex) => ({
    date,
    workout: planDayWorkout(date, dayIndex),
    checkIns: storedPlan?.days[dayIndex]?.checkIns ?? [],
  }));
}

/** Plans the week of `input.today` around `selections`. Rules plans and AI plans both end here. */
export function planWeekFromSelections(
  input: WeekPlanInput,
  selections: readonly LiftSelection[],
  source: PlanDraft['source'],
): PlanDraft {
  const { today, latestPlan, createdAt } = input;
  const block = resolveBlock(input);
  const member = { ...input.member, block };
  const { isGentleOnly } = member.limits;
  const cycle = buildWorkoutCycle(isGentleOnly ? [] : selections, member);

  const weekStart = getWeekStart(today);
  const plan: PlanDraft = {
    id: weekStart,
    weekStart,
    days: scheduleWorkouts(cycle, input),
    source: isGentleOnly ? 'rules' : source,
    block,
    focusWork: cycle.focusWork,
    inputKey: buildPlanInputKey(member),
    isAutomatic: latestPlan?.weekStart !== weekStart,
    createdAt,
  };
  return { ...plan, changes: listPlanChanges(latestPlan, plan, member) };
}

/** Plans the week of `input.today` from the templates. */
export function planWeek(input: WeekPlanInput): PlanDraft {
  const blockNumber = resolveBlock(input).number;
  const selections = listSplitWorkouts(input.member).map((name) => ({
    name,
    lifts: selectBlockLifts(WORKOUT_SLOTS[name], input.member, blockNumber),
  }));
  return planWeekFromSelections(input, selections, 'rules');
}

/** True when `plan` is for the week of `today` and for the current inputs of `member`. */
export function isPlanCurrent(plan: PlanDraft, member: Member, today: LocalDate): boolean {
  return plan.weekStart === getWeekStart(today) && plan.inputKey === buildPlanInputKey(member);
}
