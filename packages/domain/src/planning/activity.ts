import { z } from 'zod';
import {
  addCalendarDays,
  buildNumberSchema,
  listKeys,
  type LocalDate,
  localDateSchema,
  type NumberRange,
  recordFields,
  sumValues,
} from '../common/index.ts';
import { listEntriesSince, type TrainingHistory } from '../exercise-history/index.ts';
import type { ExerciseCatalog } from '../exercises/index.ts';
import type { PlannedWorkout } from './schema.ts';

/** The World Health Organization's weekly minimum of moderate activity. */
export const WEEKLY_CARDIO_GOAL_MIN = 150;

export const ACTIVITY_LABELS = {
  walk: 'Walk',
  run: 'Run',
  ride: 'Ride',
  swim: 'Swim',
  sport: 'Sport',
  other: 'Other',
};
export const ACTIVITY_TYPES = listKeys(ACTIVITY_LABELS);
export const ACTIVITY_MIN_RANGE: NumberRange = { min: 1, max: 720, isInteger: true };

/** Cardio that the member did outside a workout. */
export const activitySchema = z.object({
  ...recordFields,
  date: localDateSchema,
  type: z.enum(ACTIVITY_TYPES),
  durationMin: buildNumberSchema(ACTIVITY_MIN_RANGE),
});
export type Activity = z.infer<typeof activitySchema>;

interface CardioWeek {
  weekStart: LocalDate;
  history: TrainingHistory;
  activities: readonly Activity[];
  /** The workouts that the rest of the week offers. */
  upcomingWorkouts: readonly PlannedWorkout[];
  catalog: ExerciseCatalog;
}

export interface CardioMinutes {
  /** From finished workouts and logged activities. */
  doneMin: number;
  upcomingMin: number;
}

export function countCardioMinutes(week: CardioWeek): CardioMinutes {
  const { weekStart, history, activities, upcomingWorkouts, catalog } = week;
  const weekEnd = addCalendarDays(weekStart, 6);

  function isCardio({ code }: { code: string }): boolean {
    const { pattern, measure } = catalog.getExercise(code);
    return pattern === 'cardio' && measure === 'seconds';
  }

  const doneSets = listEntriesSince(history, weekStart, weekEnd)
    .filter(({ prescription }) => isCardio(prescription))
    .flatMap(({ sets }) => sets);
  const weekActivities = activities.filter(({ date }) => date >= weekStart && date <= weekEnd);
  const upcomingCardio = upcomingWorkouts.flatMap(({ exercises }) => exercises.filter(isCardio));
  return {
    doneMin:
      Math.round(sumValues(doneSets, (set) => set.reps) / 60) +
      sumValues(weekActivities, (activity) => activity.durationMin),
    upcomingMin: Math.round(
      sumValues(upcomingCardio, (item) => item.targetSets * item.targetReps) / 60,
    ),
  };
}

export function describeCardioMinutes({ doneMin, upcomingMin }: CardioMinutes): string {
  if (doneMin >= WEEKLY_CARDIO_GOAL_MIN) return 'You’ve reached the weekly guideline for adults.';
  const hint = 'Walks, rides and sport outside your plan count too.';
  return upcomingMin > 0 ? `Your remaining workouts add ${upcomingMin} min. ${hint}` : hint;
}
