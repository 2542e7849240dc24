import { groupByKey, sortByKey } from '../common/index.ts';
import { getExercise } from '../exercises/index.ts';
import { findCatalogCode, isAssistedName } from './exercise-names.ts';
import type { ExportFile } from './file/export-file.ts';
import type { ExerciseMatch } from './matches.ts';

/** The heaviest weight of the most frequent exercise that a question concerns. */
export interface WeightExample {
  /** The plural name of a catalogue exercise, or else the name in the file. */
  name: string;
  weight: number;
}

/** `Math.max(...values)` overflows the stack for a large file. */
function getMaximum(values: readonly number[]): number {
  return values.reduce((maximum, value) => Math.max(maximum, value), 0);
}

/** Returns `undefined` if `file` names its unit or has no weight. `weight` has no unit. */
export function findUnitExample(file: ExportFile): WeightExample | undefined {
  if (file.weightFactor !== undefined) return undefined;
  const loadedRows = file.workouts.flatMap(({ rows }) =>
    rows.filter(({ weight, weightFactor }) => weight > 0 && weightFactor === undefined),
  );
  const groups = [...groupByKey(loadedRows, (row) => row.exerciseName)];
  const [group] = sortByKey(groups, ([name, rows]) => (isAssistedName(name) ? 0 : -rows.length));
  if (!group) return undefined;
  const [name, rows] = group;
  const code = findCatalogCode(name);
  return {
    name: code === null ? name : getExercise(code).pluralName,
    weight: getMaximum(rows.map(({ weight }) => weight)),
  };
}

/** Returns `undefined` if no set has two dumbbells. `weight` is in kg. */
export function findDumbbellExample(matches: readonly ExerciseMatch[]): WeightExample | undefined {
  const match = matches.find(
    ({ exercise, sets }) => exercise.loadType === 'twoDumbbells' && sets.some(({ kg }) => kg > 0),
  );
  return (
    match && { name: match.exercise.pluralName, weight: getMaximum(match.sets.map(({ kg }) => kg)) }
  );
}
