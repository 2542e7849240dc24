import type { Exercise } from '../exercises/index.ts';

const EFFORT_LEVELS = [
  { rpe: 1, name: 'Barely any effort' },
  { rpe: 2, name: 'Very easy' },
  { rpe: 3, name: 'Easy' },
  { rpe: 4, name: 'Comfortable' },
  { rpe: 5, name: 'Steady', reserve: '5 reps to spare' },
  { rpe: 6, name: 'Moderate', reserve: '4 reps to spare' },
  { rpe: 7, name: 'Firm', reserve: '3 reps to spare' },
  { rpe: 8, name: 'Hard', reserve: '2 reps to spare' },
  { rpe: 9, name: 'Very hard', reserve: '1 rep to spare' },
  { rpe: 10, name: 'All out', reserve: 'no reps to spare' },
];

export const RPE_VALUES = EFFORT_LEVELS.map((level) => level.rpe);

/** Explains `rpe` in words: `Hard, 2 reps to spare`, or `Hard` for timed work. */
export function describeEffort(rpe: number, measure: Exercise['measure']): string {
  const level = EFFORT_LEVELS.find((candidate) => candidate.rpe === rpe);
  if (!level) throw new RangeError(`rpe must be an integer from 1 to 10, got ${rpe}`);
  return measure === 'reps' && level.reserve ? `${level.name}, ${level.reserve}` : level.name;
}
