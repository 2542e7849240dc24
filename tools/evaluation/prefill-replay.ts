import { getLowerMedian, isSameLoad, type SetTarget } from '@fettle/domain/training-records';
import { predictNextSet } from '@fettle/domain/workout';
import type { ExportedWorkout } from '@fettle/domain/workout-import';

interface ReplayCounts {
  /** The working sets after the first, of an exercise that has an earlier workout. */
  laterCount: number;
  /** Those equal to the same set of the last workout, or to its last set if it had fewer. */
  repeatedCount: number;
  /** Those equal to the result of `predictNextSet`. */
  predictedCount: number;
}

function isSameSet(set: SetTarget, other: SetTarget | undefined): boolean {
  return other !== undefined && set.reps === other.reps && isSameLoad(set.kg, other.kg);
}

/** Predicts each set from the sets before it. The target is the last workout's median load. */
export function replayPrefill(workouts: readonly ExportedWorkout[]): ReplayCounts {
  const counts = { laterCount: 0, repeatedCount: 0, predictedCount: 0 };
  const workoutsByName = new Map<string, SetTarget[][]>();
  for (const exercise of workouts.flatMap(({ exercises }) => exercises)) {
    const sets = exercise.sets
      .filter(({ kind, reps }) => kind === 'working' && reps > 0)
      .map(({ kg, assistanceKg, reps }) => ({ kg: kg + assistanceKg, reps }));
    if (sets.length === 0) continue;
    const earlierWorkouts = workoutsByName.get(exercise.name) ?? [];
    workoutsByName.set(exercise.name, [sets, ...earlierWorkouts]);
    const [lastSets] = earlierWorkouts;
    if (!lastSets?.[0]) continue;

    const target = { kg: getLowerMedian(lastSets.map(({ kg }) => kg)), reps: lastSets[0].reps };
    for (const [index, set] of sets.entries()) {
      if (index === 0) continue;
      const loggedSets = sets.slice(0, index);
      const input = { target, targetSets: lastSets.length, loggedSets, earlierWorkouts };
      counts.laterCount += 1;
      if (isSameSet(set, lastSets[index] ?? lastSets.at(-1))) counts.repeatedCount += 1;
      if (isSameSet(set, predictNextSet(input))) counts.predictedCount += 1;
    }
  }
  return counts;
}
