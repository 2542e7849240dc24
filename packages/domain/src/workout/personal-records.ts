import {
  findBestSet,
  getExerciseHistory,
  type ScoredSet,
  type TrainingHistory,
} from '../exercise-history/index.ts';
import type { Exercise } from '../exercises/index.ts';
import { isProgressive } from '../loads/index.ts';
import type { TrainingSession } from '../training-records/index.ts';
import type { ExerciseLog } from './progress.ts';

export interface PersonalRecord extends ScoredSet {
  exercise: Exercise;
  previousScore: number;
}

/** Compares `log` with the sessions before `session`. A first session sets no record. */
export function findPersonalRecord(
  { exercise, prescription, sets }: ExerciseLog,
  session: TrainingSession,
  history: TrainingHistory,
): PersonalRecord | undefined {
  if (!isProgressive(exercise, prescription.role)) return undefined;
  const { recordSets } = getExerciseHistory(history, exercise.code);
  const earlierSets = recordSets.filter((set) => set.startedAt < session.startedAt);
  const previous = findBestSet(exercise, earlierSets);
  const best = findBestSet(exercise, sets);
  if (!previous || !best || best.score <= previous.score) return undefined;
  return { ...best, exercise, previousScore: previous.score };
}
