import { addCalendarDays } from '@fettle/domain/common';
import { BUILT_IN_CATALOG } from '@fettle/domain/exercises';
import { type Change, createUpsert } from '@fettle/domain/sync';
import {
  buildImportedWorkout,
  matchExercises,
  parseWorkoutExport,
} from '@fettle/domain/workout-import';
import type { DemoMember } from './member.ts';

const DAYS_AGO = 200;

/** Builds one workout from before the member joined, as an import stores it. */
export function buildImportHistory({ today }: DemoMember): Change[] {
  const date = addCalendarDays(today, -DAYS_AGO);
  const rows = [1, 2, 3].map((setNo) => `${date} 18:00:00,Legs,Hack Squat,${setNo},40,10`);
  const text = ['Date,Workout Name,Exercise Name,Set Order,Weight,Reps', ...rows].join('\n');
  const { workouts } = parseWorkoutExport(text, { unitSystem: 'metric' });
  const matches = matchExercises(workouts, BUILT_IN_CATALOG);
  const importId = crypto.randomUUID();
  const options = {
    importId,
    matches: new Map(matches.map((match) => [match.key, match])),
    isPairWeight: false,
  };
  return workouts.flatMap((workout) => {
    const { session, setLogs } = buildImportedWorkout(workout, crypto.randomUUID(), options);
    return [
      createUpsert('workoutImports', {
        id: importId,
        updatedAt: session.updatedAt,
        source: workout.source,
        firstDate: date,
        lastDate: date,
        workoutCount: 1,
        ownExerciseCodes: [],
        isComplete: true,
      }),
      createUpsert('trainingSessions', session),
      ...setLogs.map((set) => createUpsert('setLogs', set)),
    ];
  });
}
