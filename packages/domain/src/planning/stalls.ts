import type { LocalDate } from '../common/index.ts';
import type { ExerciseEntry, TrainingHistory } from '../exercise-history/index.ts';
import type { StalledLift } from './member.ts';

function findAlternateReps(entry: ExerciseEntry | undefined): number | undefined {
  return entry?.prescription.derivation?.state.alternateReps ?? undefined;
}

/** Returns the lifts to which a stall has given another rep target since `from`. */
export function listStalledLifts(history: TrainingHistory, from: LocalDate): StalledLift[] {
  return [...history].flatMap(([code, { recentEntries }]) => {
    const targetReps = findAlternateReps(recentEntries[0]);
    const earlierReps = findAlternateReps(recentEntries.find(({ session }) => session.date < from));
    return targetReps === undefined || targetReps === earlierReps ? [] : [{ code, targetReps }];
  });
}
