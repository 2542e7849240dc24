import { addCalendarDays, type LocalDate, type NumberRange, sortByKey } from '../common/index.ts';
import { listEntriesSince, type TrainingHistory } from '../exercise-history/index.ts';
import type { ExerciseCatalog, Muscle } from '../exercises/index.ts';
import { GOAL_RULES } from '../planning/goals.ts';
import { isLift } from '../planning/index.ts';
import type { GoalPath } from '../profile/index.ts';

const MIN_WEEKLY_SETS_FRACTION = 0.6;
const SECONDARY_MUSCLE_FRACTION = 0.5;

/** These are listed even without a set. */
const MAJOR_MUSCLES: Muscle[] = [
  'back',
  'chest',
  'quadriceps',
  'hamstrings',
  'glutes',
  'shoulders',
  'biceps',
  'triceps',
];

export interface MuscleSets {
  muscle: Muscle;
  setCount: number;
}

export function getWeeklySetRange(goalPath: GoalPath): NumberRange {
  const max = GOAL_RULES[goalPath].maxWeeklySetsPerMuscle;
  return { min: Math.round(MIN_WEEKLY_SETS_FRACTION * max), max };
}

/** Counts the lifting sets of the 7 days up to `today`, highest first. A secondary muscle gets half. */
export function countMuscleSets(
  history: TrainingHistory,
  catalog: ExerciseCatalog,
  today: LocalDate,
): MuscleSets[] {
  const setCounts = new Map(MAJOR_MUSCLES.map((muscle) => [muscle, 0]));
  for (const { prescription, sets } of listEntriesSince(
    history,
    addCalendarDays(today, -6),
    today,
  )) {
    const exercise = catalog.findExercise(prescription.code);
    if (!exercise || !isLift(exercise)) continue;
    const setCount = sets.filter(({ reps }) => reps > 0).length;
    for (const [index, muscle] of exercise.muscles.entries()) {
      const fraction = index === 0 ? 1 : SECONDARY_MUSCLE_FRACTION;
      setCounts.set(muscle, (setCounts.get(muscle) ?? 0) + fraction * setCount);
    }
  }
  const muscleSets = [...setCounts].map(([muscle, setCount]) => ({ muscle, setCount }));
  return sortByKey(muscleSets, ({ setCount }) => -setCount);
}
