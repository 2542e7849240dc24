import {
  findAdvisedExercise,
  type FitnessDomain,
  formatWeeklyCount,
  type TrainingAdvice,
} from '@fettle/domain/assessment';
import { findFocusWork, isExerciseSuitable } from '@fettle/domain/planning';
import { useWeekPlan } from '../planning/useWeekPlan.ts';
import { useCatalog } from '../workout/useCatalog.ts';

interface AdvisedExercise {
  code: string;
  /** `Hamstring stretch, 3 times a week`. */
  description: string;
  isPlanned: boolean;
}

function describeExercise(name: string, weeklyCount: number): string {
  return `${name}, ${formatWeeklyCount(weeklyCount)}`;
}

/** Returns the exercise of `advice` that this week's plan has, or else the first that suits the member. */
export function useAdvisedExercise({
  exerciseCodes,
  weeklyCount,
  domain,
}: TrainingAdvice & { domain?: FitnessDomain }): AdvisedExercise | null {
  const { getExercise } = useCatalog();
  const weekPlan = useWeekPlan();
  if (!weekPlan) return null;

  const workouts = weekPlan.plan.days.flatMap((day) => day.workout ?? []);
  const focusWork = domain
    ? findFocusWork(weekPlan.plan, domain)
    : weekPlan.plan.focusWork?.find(({ code }) => exerciseCodes.includes(code));
  const planned = focusWork ?? findAdvisedExercise(exerciseCodes, workouts);
  if (planned) {
    const description = describeExercise(getExercise(planned.code).name, planned.weeklyCount);
    return { code: planned.code, description, isPlanned: true };
  }
  const code = exerciseCodes.find((candidate) =>
    isExerciseSuitable(getExercise(candidate), weekPlan.member),
  );
  return code
    ? { code, description: describeExercise(getExercise(code).name, weeklyCount), isPlanned: false }
    : null;
}
