import { type LocalDate, sortByKey } from '../common/index.ts';
import type { BodyWeight } from './schema.ts';

export interface WeighIn {
  date: LocalDate;
  weightKg: number;
}

/** Returns the weights that have not been removed, oldest first. */
export function listWeighIns(records: readonly BodyWeight[]): (BodyWeight & WeighIn)[] {
  const weighIns = records.filter(
    (record): record is BodyWeight & WeighIn => record.weightKg !== null,
  );
  return sortByKey(weighIns, ({ date }) => date);
}

/**
 * Returns the newest weight if `currentKg` is that of an earlier day that was logged after it, as
 * by a phone that lacked the newest. Any other `currentKg` was set without a log, and stands.
 */
export function findOverwrittenWeightKg(
  records: readonly BodyWeight[],
  currentKg: number,
): number | null {
  const weighIns = listWeighIns(records);
  const newest = weighIns.at(-1);
  if (!newest || newest.weightKg === currentKg) return null;
  const isOverwritten = weighIns.some(
    ({ weightKg, updatedAt }) => weightKg === currentKg && updatedAt > newest.updatedAt,
  );
  return isOverwritten ? newest.weightKg : null;
}
