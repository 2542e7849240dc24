// Usage: node tools/evaluation/workout-exports.ts DIRECTORY
// Prints the counts, the catalogue's share and the prefill accuracy for the CSV exports in DIRECTORY.
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { computeMedian, sumValues } from '@fettle/domain/common';
import { BUILT_IN_CATALOG } from '@fettle/domain/exercises';
import { matchExercises, parseWorkoutExport } from '@fettle/domain/workout-import';
import { replayPrefill } from './prefill-replay.ts';

function formatPercent(count: number, totalCount: number): string {
  return `${((100 * count) / totalCount).toFixed(1)}%`;
}

const [directory] = process.argv.slice(2);
if (!directory) throw new Error('Usage: node tools/evaluation/workout-exports.ts DIRECTORY');

const fileNames = readdirSync(directory).filter((name) => name.endsWith('.csv'));
const results = fileNames.map((fileName) => {
  const text = readFileSync(join(directory, fileName), 'utf8');
  const { workouts, skippedRows } = parseWorkoutExport(text, { unitSystem: 'metric' });
  const matches = matchExercises(workouts, BUILT_IN_CATALOG);
  const sets = matches.flatMap((match) => match.sets).filter(({ reps }) => reps > 0);
  const matchedSets = matches.flatMap((match) => (match.exercise.isOwn ? [] : match.sets));
  return {
    fileName,
    workoutCount: workouts.length,
    setCount: sets.length,
    repCount: sumValues(sets, ({ reps }) => reps),
    heaviestKg: Number(sets.reduce((maxKg, { kg }) => Math.max(maxKg, kg), 0).toFixed(2)),
    skippedCount: skippedRows.length,
    matchedCount: matchedSets.filter(({ reps }) => reps > 0).length,
    ...replayPrefill(workouts),
  };
});
console.table(results);

function sumResults(field: Exclude<keyof (typeof results)[number], 'fileName'>): number {
  return sumValues(results, (result) => result[field]);
}

const medianShare = computeMedian(results.map((result) => result.matchedCount / result.setCount));
const laterCount = sumResults('laterCount');
console.table({
  'Sets matched to the catalogue': formatPercent(
    sumResults('matchedCount'),
    sumResults('setCount'),
  ),
  'Sets matched in the median file': formatPercent(medianShare, 1),
  'Later sets equal to last time’s': formatPercent(sumResults('repeatedCount'), laterCount),
  'Later sets equal to the prefill': formatPercent(sumResults('predictedCount'), laterCount),
  Ratio: (sumResults('predictedCount') / sumResults('repeatedCount')).toFixed(2),
});
