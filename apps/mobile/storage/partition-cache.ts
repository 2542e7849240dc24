import { getMonth, type LocalDate } from '@fettle/domain/common';
import {
  type CollectionName,
  findParent,
  getRecordMonth,
  listChildCollections,
  type RecordChange,
  type RecordOf,
  type SyncedRecord,
} from '@fettle/domain/sync';
import { replaceEqualDeep } from '@tanstack/react-query';
import type { UserStorage } from './user-storage.ts';

const PARTITION_KEY_PREFIX = 'records:';

/** The number of partitions of each collection that are read at launch, newest first. */
export const PRELOADED_MONTH_COUNT = 2;

const NO_RECORDS: readonly SyncedRecord[] = [];

/** Both bounds are inclusive. An omitted bound is open. */
export interface DateRange {
  from?: LocalDate;
  to?: LocalDate;
}

export function buildPartitionKey(collection: CollectionName, month: string | null): string {
  return `${PARTITION_KEY_PREFIX}${collection}:${month ?? 'all'}`;
}

/** Returns the keys of the partitions that `change` modifies. */
export function listAffectedKeys(change: RecordChange): string[] {
  if (change.type === 'upsert') {
    return [buildPartitionKey(change.collection, getRecordMonth(change.collection, change.record))];
  }
  return [change, ...listChildCollections(change.collection)].map(({ collection }) =>
    buildPartitionKey(collection, change.month),
  );
}

interface Partition {
  recordsById: Map<string, SyncedRecord>;
  /** The records as an array whose identity changes only when they do. Built on demand. */
  snapshot: readonly SyncedRecord[] | null;
}

/** The loaded partitions. A partition holds one month of a collection, or an undated collection. */
export class PartitionCache {
  private readonly storage: UserStorage;
  private readonly unloadedKeys: Set<string>;
  private readonly partitions = new Map<string, Partition>();
  private readonly dirtyKeys = new Set<string>();

  constructor(storage: UserStorage, storedKeys: readonly string[]) {
    this.storage = storage;
    this.unloadedKeys = new Set(storedKeys.filter((key) => key.startsWith(PARTITION_KEY_PREFIX)));
  }

  /** Returns the months of `collection` that have a partition and overlap `range`, oldest first. */
  listMonths(collection: CollectionName, { from, to }: DateRange = {}): string[] {
    const keyPrefix = buildPartitionKey(collection, '');
    return [...this.unloadedKeys, ...this.partitions.keys()]
      .filter((key) => key.startsWith(keyPrefix))
      .map((key) => key.slice(keyPrefix.length))
      .filter((month) => (!from || month >= getMonth(from)) && (!to || month <= getMonth(to)))
      .sort();
  }

  isLoaded(key: string): boolean {
    return !this.unloadedKeys.has(key);
  }

  isDirty(key: string): boolean {
    return this.dirtyKeys.has(key);
  }

  async loadPartitions(keys: readonly string[], onUnreadable: () => Promise<void>): Promise<void> {
    const missingKeys = [...new Set(keys)].filter((key) => !this.isLoaded(key));
    const values = await this.storage.readValues<SyncedRecord[]>(missingKeys, onUnreadable);
    for (const key of missingKeys) {
      const snapshot = values.get(key) ?? NO_RECORDS;
      const recordsById = new Map(snapshot.map((record) => [record.id, record]));
      this.partitions.set(key, { recordsById, snapshot });
      this.unloadedKeys.delete(key);
    }
  }

  getRecords(key: string): readonly SyncedRecord[] {
    const partition = this.partitions.get(key);
    if (!partition) return NO_RECORDS;
    partition.snapshot ??= [...partition.recordsById.values()];
    return partition.snapshot;
  }

  /** The partitions of `months` must be loaded. */
  listRecords<Name extends CollectionName>(
    collection: Name,
    months: readonly string[],
  ): RecordOf<Name>[] {
    return months.flatMap((month) =>
      this.getRecords(buildPartitionKey(collection, month)),
    ) as RecordOf<Name>[];
  }

  findRecord(key: string, id: string): SyncedRecord | undefined {
    return this.partitions.get(key)?.recordsById.get(id);
  }

  /** Applies `change` in memory. The partitions in `listAffectedKeys(change)` must be loaded. */
  applyChange(change: RecordChange): void {
    if (change.type === 'upsert') {
      for (const key of listAffectedKeys(change)) this.putRecord(key, change.record);
      return;
    }
    this.removeRecord(buildPartitionKey(change.collection, change.month), change.id);
    for (const { collection } of listChildCollections(change.collection)) {
      const key = buildPartitionKey(collection, change.month);
      for (const record of this.getRecords(key)) {
        if (findParent(collection, record)?.id === change.id) this.removeRecord(key, record.id);
      }
    }
  }

  removeRecord(key: string, id: string): void {
    if (this.findRecord(key, id)) this.modifyPartition(key).delete(id);
  }

  async writeDirtyPartitions(): Promise<void> {
    for (const key of this.dirtyKeys) {
      await this.storage.writeValue(key, this.getRecords(key));
      this.dirtyKeys.delete(key);
    }
  }

  private putRecord(key: string, record: SyncedRecord): void {
    const stored = this.findRecord(key, record.id);
    const isUnchanged = replaceEqualDeep(stored, record) === stored;
    if (!isUnchanged) this.modifyPartition(key).set(record.id, record);
  }

  private modifyPartition(key: string): Partition['recordsById'] {
    if (!this.isLoaded(key)) throw new Error(`Partition ${key} must be loaded before a write`);
    const recordsById = this.partitions.get(key)?.recordsById ?? new Map<string, SyncedRecord>();
    this.partitions.set(key, { recordsById, snapshot: null });
    this.dirtyKeys.add(key);
    return recordsById;
  }
}
