import { findOverwrittenWeightKg } from '@fettle/domain/body-weight';
import { listDuplicateMealLogs } from '@fettle/domain/nutrition';
import { createDeletion } from '@fettle/domain/sync';
import type { RecordStore } from './record-store.ts';

/** A partition is immutable, so one check of it is enough. */
const checkedPartitions = new WeakSet<object>();

async function deleteDuplicateMealLogs(store: RecordStore): Promise<void> {
  for (const month of store.listMonths('foodLogs')) {
    // A pull loads each partition that it changes.
    const logs = store.getPartition('foodLogs', month);
    if (!logs || checkedPartitions.has(logs)) continue;
    const deletions = listDuplicateMealLogs(logs).map((log) => createDeletion('foodLogs', log));
    if (deletions.length > 0) await store.commitMutations(deletions);
    checkedPartitions.add(logs);
  }
}

async function restoreCurrentWeight(store: RecordStore): Promise<void> {
  const profile = store.getProfile();
  const records = store
    .listMonths('bodyWeights')
    .slice(-2)
    .flatMap((month) => store.getPartition('bodyWeights', month) ?? []);
  const weightKg = profile && findOverwrittenWeightKg(records, profile.weightKg);
  if (weightKg !== null) await store.updateProfile({ weightKg });
}

/** Resolves the conflicts between different records, which the server does not compare. */
export async function resolveRecordConflicts(store: RecordStore): Promise<void> {
  await deleteDuplicateMealLogs(store);
  await restoreCurrentWeight(store);
}
