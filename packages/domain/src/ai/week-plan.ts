import { type Exercise, getExercise } from '../exercises/index.ts';
import { hasThreeConsecutiveLiftingDays } from '../planning/day-kinds.ts';
import type { Member } from '../planning/member.ts';
import type { PlanDraft } from '../planning/schema.ts';
import { selectClosestExercise } from '../planning/selection.ts';
import { planWeekFromSelections, type WeekPlanInput } from '../planning/week-plan.ts';
import { nameBodyRegion } from '../planning/workouts.ts';
import type { AiPlan } from './schema.ts';

const WORKOUT_LETTERS = 'ABCDEF';

/** The model knows neither age nor screening, so a lift that does not suit them is replaced. */
function selectSuitableLifts(codes: readonly string[], member: Member): Exercise[] {
  const lifts: Exercise[] = [];
  for (const code of codes) {
    const lift = selectClosestExercise(getExercise(code), member, lifts);
    if (lift) lifts.push(lift);
  }
  return lifts;
}

/**
 * The model does not know the weekdays. If three full-body workouts would be on consecutive days,
 * the first two become a lower-body and an upper-body workout.
 */
function listWorkoutCodes({ workouts }: AiPlan, member: Member): string[][] {
  const workoutCodes = workouts.map(({ exerciseCodes }) => exerciseCodes);
  const isAllFullBody = workoutCodes.every(
    (codes) => nameBodyRegion(codes.map(getExercise)) === 'Full body',
  );
  if (!isAllFullBody || !hasThreeConsecutiveLiftingDays(member)) return workoutCodes;

  const codes = [...new Set(workoutCodes.slice(0, 2).flat())];
  return [
    codes.filter((code) => getExercise(code).isLowerBody),
    codes.filter((code) => !getExercise(code).isLowerBody),
    ...workoutCodes.slice(2),
  ];
}

/** Plans the week of `input.today` around the lifts of a validated `aiPlan`. */
export function planWeekWithAi(input: WeekPlanInput, aiPlan: AiPlan): PlanDraft {
  const workoutCounts = new Map<string, number>();
  const selections = listWorkoutCodes(aiPlan, input.member).map((exerciseCodes) => {
    const lifts = selectSuitableLifts(exerciseCodes, input.member);
    const region = nameBodyRegion(lifts);
    const letterIndex = workoutCounts.get(region) ?? 0;
    workoutCounts.set(region, letterIndex + 1);
    return { name: `${region} ${WORKOUT_LETTERS.charAt(letterIndex)}`, lifts };
  });
  return planWeekFromSelections(input, selections, 'ai');
}
