import { getMonth, type LocalDate } from '@fettle/domain/common';
import {
  COLLECTION_NAMES,
  type CollectionName,
  createUpsert,
  type Deletion,
  findParent,
  getRecordId,
  isUnfinished,
  listChildCollections,
  type RecordChange,
  type RecordOf,
  type SyncedRecord,
  type Upsert,
} from '@fettle/domain/sync';
import {
  buildPartitionKey,
  getChangeMonth,
  getPartitionKey,
  getTombstonesKey,
  RECORDS_KEY_PREFIX,
  TOMBSTONES_KEY_PREFIX,
} from './partition-keys.ts';
import { PartitionSet } from './partition-set.ts';
import type { UserStorage } from './user-storage.ts';

/** The number of partitions of each collection that are read at launch, newest first. */
export const PRELOADED_MONTH_COUNT = 2;

/** Both bounds are inclusive. An omitted bound is open. */
export interface DateRange {
  from?: LocalDate;
  to?: LocalDate;
}

/**
 * The phone's records and tombstones. A partition holds one month of a collection, or an undated
 * collection. A method that takes a change requires the partitions that it affects to be loaded.
 */
export class PartitionCache {
  private readonly records: PartitionSet<SyncedRecord>;
  /** Kept so that a deletion can be sent again to a server that was restored from a backup. */
  private readonly tombstones: PartitionSet<Deletion>;

  constructor(storage: UserStorage, storedKeys: readonly string[]) {
    this.records = new PartitionSet(storage, storedKeys, RECORDS_KEY_PREFIX);
    this.tombstones = new PartitionSet(storage, storedKeys, TOMBSTONES_KEY_PREFIX);
  }

  listKeys(): string[] {
    return [...this.records.listKeys(), ...this.tombstones.listKeys()];
  }

  /** Returns the months of `collection` that have a partition and overlap `range`, oldest first. */
  listMonths(collection: CollectionName, { from, to }: DateRange = {}): string[] {
    const keyPrefix = buildPartitionKey(collection, '');
    return this.records
      .listKeys()
      .filter((key) => key.startsWith(keyPrefix))
      .map((key) => key.slice(keyPrefix.length))
      .filter((month) => (!from || month >= getMonth(from)) && (!to || month <= getMonth(to)))
      .sort();
  }

  isLoaded(key: string): boolean {
    return this.records.isLoaded(key);
  }

  isDirty(key: string): boolean {
    return this.records.isDirty(key);
  }

  async loadPartitions(keys: readonly string[], onUnreadable: () => Promise<void>): Promise<void> {
    await this.records.loadPartitions(keys, onUnreadable);
    await this.tombstones.loadPartitions(keys, onUnreadable);
  }

  getRecords(key: string): readonly SyncedRecord[] {
    return this.records.getItems(key);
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
    return this.records.findItem(key, id);
  }

  /** Returns the phone's version of the record that `change` saves or deletes. */
  findTarget(change: RecordChange): SyncedRecord | undefined {
    return this.findRecord(getPartitionKey(change), getRecordId(change));
  }

  findTombstone(change: RecordChange): Deletion | undefined {
    return this.tombstones.findItem(getTombstonesKey(change), getRecordId(change));
  }

  listTombstoneKeys(collection: CollectionName): string[] {
    const keyPrefix = `${TOMBSTONES_KEY_PREFIX}${collection}:`;
    return this.tombstones.listKeys().filter((key) => key.startsWith(keyPrefix));
  }

  getTombstones(key: string): readonly Deletion[] {
    return this.tombstones.getItems(key);
  }

  listChildren(parent: RecordChange): Upsert[] {
    return listChildCollections(parent.collection).flatMap(({ collection }) =>
      this.getRecords(buildPartitionKey(collection, getChangeMonth(parent)))
        .filter((record) => findParent(collection, record)?.id === getRecordId(parent))
        .map((record) => createUpsert(collection, record)),
    );
  }

  /** Returns whether `change` saves an unfinished record that has children, or one of those. */
  isProgress(change: Upsert): boolean {
    const { collection, record } = change;
    if (isUnfinished(collection, record)) return this.listChildren(change).length > 0;
    const parent = findParent(collection, record);
    if (!parent) return false;
    const parentKey = buildPartitionKey(parent.collection, getChangeMonth(change));
    const parentRecord = this.findRecord(parentKey, parent.id);
    return parentRecord !== undefined && isUnfinished(parent.collection, parentRecord);
  }

  /** Returns the changes that recreate the content. Every partition must be loaded. */
  listAllChanges(): RecordChange[] {
    const upserts = COLLECTION_NAMES.flatMap((collection) =>
      this.listRecords(collection, this.listMonths(collection)).map((record) =>
        createUpsert(collection, record),
      ),
    );
    // A record that has a tombstone was discarded and then restored.
    const deletions = this.tombstones
      .listKeys()
      .flatMap((key) => this.tombstones.getItems(key))
      .filter((deletion) => !this.findTarget(deletion));
    return [...upserts, ...deletions];
  }

  /** Applies `change` in memory. */
  applyChange(change: RecordChange): void {
    if (change.type === 'upsert') {
      this.records.putItem(getPartitionKey(change), change.record);
      return;
    }
    for (const child of this.listChildren(change)) this.revertChange(child);
    this.records.removeItem(getPartitionKey(change), change.id);
    this.tombstones.putItem(getTombstonesKey(change), change);
  }

  /** Removes the record or the tombstone that `change` stores. */
  revertChange(change: RecordChange): void {
    if (change.type === 'upsert')
      this.records.removeItem(getPartitionKey(change), change.record.id);
    else this.tombstones.removeItem(getTombstonesKey(change), change.id);
  }

  async writeDirtyPartitions(): Promise<void> {
    await this.records.writeDirtyPartitions();
    await this.tombstones.writeDirtyPartitions();
  }
}
