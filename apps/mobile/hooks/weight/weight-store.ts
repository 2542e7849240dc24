import { listWeighIns } from '@fettle/domain/body-weight';
import type { LocalDate } from '@fettle/domain/common';
import type { RecordStore } from '../../storage/record-store.ts';

/**
 * Sets the weight of `date`, or removes it if `weightKg` is `null`. The profile's `weightKg`
 * becomes the newest weight of the log.
 */
export async function saveBodyWeight(
  store: RecordStore,
  date: LocalDate,
  weightKg: number | null,
): Promise<void> {
  await store.saveRecord('bodyWeights', { id: date, date, weightKg });
  // After a removal, the newest weight can be older than `date`.
  const range = weightKg === null ? {} : { from: date };
  const newest = listWeighIns(await store.loadRecords('bodyWeights', range)).at(-1);
  if (newest) await store.updateProfile({ weightKg: newest.weightKg });
}
