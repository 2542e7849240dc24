import { sortByKey } from '../common/index.ts';
import type { Exercise } from '../exercises/index.ts';
import type { LoadContext } from '../loads/index.ts';
import { hasEquipmentFor } from '../planning/index.ts';
import { isExerciseExcluded } from '../screening/index.ts';
import type { PlannedExercise } from '../training-records/index.ts';
import { sortFamiliarFirst } from '../workout/index.ts';

/** A routine can be for another gym, so missing equipment only moves an exercise down the list. */
export function listEntryOptions(
  entries: readonly PlannedExercise[],
  { catalog, member, history }: LoadContext,
): Exercise[] {
  const usedCodes = new Set(entries.map(({ code }) => code));
  const options = catalog.exercises.filter(
    (exercise) => !usedCodes.has(exercise.code) && !isExerciseExcluded(member.limits, exercise),
  );
  const equippedFirst = sortByKey(options, (exercise) =>
    hasEquipmentFor(exercise, member.equipment) ? 0 : 1,
  );
  return sortFamiliarFirst(equippedFirst, history);
}
