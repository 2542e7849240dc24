import {
  type CollectionName,
  getRecordMonth,
  listChildCollections,
  type RecordChange,
} from '@fettle/domain/sync';

export const RECORDS_KEY_PREFIX = 'records:';
export const TOMBSTONES_KEY_PREFIX = 'tombstones:';

export function buildPartitionKey(collection: CollectionName, month: string | null): string {
  return `${RECORDS_KEY_PREFIX}${collection}:${month ?? 'all'}`;
}

export function getChangeMonth(change: RecordChange): string | null {
  return change.type === 'delete' ? change.month : getRecordMonth(change.collection, change.record);
}

/** Returns the key of the partition that holds the record of `change`. */
export function getPartitionKey(change: RecordChange): string {
  return buildPartitionKey(change.collection, getChangeMonth(change));
}

/** Returns the key of the partition that holds the tombstone of the record of `change`. */
export function getTombstonesKey(change: RecordChange): string {
  return `${TOMBSTONES_KEY_PREFIX}${change.collection}:${getChangeMonth(change) ?? 'all'}`;
}

/** Returns the keys of the partitions that `change` modifies. */
export function listAffectedKeys(change: RecordChange): string[] {
  if (change.type === 'upsert') return [getPartitionKey(change)];
  const childKeys = listChildCollections(change.collection).map(({ collection }) =>
    buildPartitionKey(collection, change.month),
  );
  return [getPartitionKey(change), getTombstonesKey(change), ...childKeys];
}
