import { type LocalDate, sortByKey } from '../common/index.ts';
import type { BodyWeight } from './schema.ts';

export interface WeighIn {
  date: LocalDate;
  weightKg: number;
}

/** Returns the weights that have not been removed, oldest first. */
export function listWeighIns(records: readonly BodyWeight[]): WeighIn[] {
  const weighIns = records.filter(
    (record): record is BodyWeight & WeighIn => record.weightKg !== null,
  );
  return sortByKey(weighIns, ({ date }) => date);
}
