import {
  type Change,
  COLLECTIONS,
  getRecordKey,
  listOmittedFields,
  shouldReplaceRecord,
  type SyncedRecord,
  type Upsert,
} from '@fettle/domain/sync';

export interface RejectedChange {
  change: Change;
  reason: string;
}

/** The server's answer to a change. `reason` is `undefined` if it was accepted. */
interface Outcome {
  change: Change;
  reason: string | undefined;
}

function getTargetKey(change: Change): string {
  if (change.type !== 'profile') return getRecordKey(change);
  return Object.keys({ ...change.fields, ...change.editTimes }).join();
}

/** Adds the rejections among `outcomes`. A change supersedes an earlier rejection of its target. */
export function mergeRejections(
  rejectedChanges: readonly RejectedChange[],
  outcomes: readonly Outcome[],
): RejectedChange[] {
  const merged = new Map(rejectedChanges.map((entry) => [getTargetKey(entry.change), entry]));
  for (const { change, reason } of outcomes) {
    merged.delete(getTargetKey(change));
    if (reason !== undefined) merged.set(getTargetKey(change), { change, reason });
  }
  return [...merged.values()];
}

/** Returns a rejection if `pulled` is `local` without the fields that an older server lacks. */
export function findPartialRejection(pulled: Upsert, local: SyncedRecord): RejectedChange | null {
  const { collection, record } = pulled;
  if (!shouldReplaceRecord(collection, record, local)) return null;
  if (listOmittedFields(local, record).length === 0) return null;

  const knownFields = COLLECTIONS[collection].schema.safeParse(local).data;
  const [fieldName] = listOmittedFields(knownFields, record);
  if (fieldName === undefined) return null;
  return {
    change: { ...pulled, record: local },
    reason: `${fieldName}: The server does not store this field yet`,
  };
}
