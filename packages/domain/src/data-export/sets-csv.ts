import { sortByKey } from '../common/index.ts';
import type { ExerciseCatalog } from '../exercises/index.ts';
import type { SetLog } from '../training-records/index.ts';
import { formatCsv } from './csv.ts';

/** Formats `setLogs` in time order. A set has either `reps` or `seconds`. */
export function formatSetsCsv(setLogs: readonly SetLog[], catalog: ExerciseCatalog): string {
  const rows = sortByKey(setLogs, ({ at }) => at).map((set) => {
    const { name, measure } = catalog.getExercise(set.exerciseCode);
    return {
      ...set,
      exerciseName: name,
      reps: measure === 'reps' ? set.reps : null,
      seconds: measure === 'seconds' ? set.reps : null,
    };
  });
  return formatCsv(rows, [
    'date',
    'at',
    'exerciseCode',
    'setNo',
    'kind',
    'reps',
    'kg',
    'rpe',
    'loggedVia',
    'seconds',
    'distanceM',
    'assistanceKg',
    'exerciseName',
  ]);
}
