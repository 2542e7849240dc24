import type { Clock, Instant } from '@fettle/domain/common';
import type { TrainingHistory } from '@fettle/domain/exercise-history';
import type { Profile } from '@fettle/domain/profile';
import {
  buildProfileChanges,
  type Change,
  COLLECTIONS,
  type CollectionName,
  createDeletion,
  type DeletableCollection,
  type Deletion,
  type Draft,
  getRecordDate,
  getRecordMonth,
  isUnfinished,
  parseEdit,
  type RecordOf,
  shouldReplaceRecord,
  type SyncedRecord,
  type UndatedCollection,
} from '@fettle/domain/sync';
import type { DateRange } from './partition-cache.ts';
import { buildPartitionKey } from './partition-keys.ts';
import type { Replica } from './replica.ts';

interface Save {
  type: 'save';
  collection: CollectionName;
  draft: { id: string };
}

/** One element of an atomic write, from `createSave` or `createDeletion`. */
export type Mutation = Save | Deletion;

export function createSave<Name extends CollectionName>(
  collection: Name,
  draft: Draft<RecordOf<Name>>,
): Mutation {
  return { type: 'save', collection, draft };
}

export function filterByDate<Item extends SyncedRecord>(
  collection: CollectionName,
  records: readonly Item[],
  { from, to }: DateRange,
): Item[] {
  return records.filter((record) => {
    const date = getRecordDate(collection, record) ?? '';
    return (!from || date >= from) && (!to || date <= to);
  });
}

/** Reads and writes the user's synced records. Records are returned in no defined order. */
export class RecordStore {
  readonly subscribe: Replica['subscribe'];
  private readonly replica: Replica;
  private readonly clock: Clock;

  constructor(replica: Replica, clock: Clock) {
    this.replica = replica;
    this.clock = clock;
    this.subscribe = replica.subscribe;
  }

  /** Returns `null` until onboarding is complete. */
  getProfile(): Profile | null {
    return this.replica.profile.known ?? null;
  }

  getProfileUpdateTime(): Instant | undefined {
    return this.replica.profile.stored?.updatedAt;
  }

  getTrainingHistory(): TrainingHistory {
    return this.replica.historyIndex.getHistory();
  }

  getRecords<Name extends UndatedCollection>(collection: Name): readonly RecordOf<Name>[] {
    return this.getPartition(collection, null) ?? [];
  }

  /** Returns the months of `collection` that overlap `range`, oldest first. */
  listMonths(collection: CollectionName, range?: DateRange): string[] {
    return this.replica.partitions.listMonths(collection, range);
  }

  /** Returns `undefined` if the partition is not in memory. */
  getPartition<Name extends CollectionName>(
    collection: Name,
    month: string | null,
  ): readonly RecordOf<Name>[] | undefined {
    const { partitions } = this.replica;
    const key = buildPartitionKey(collection, month);
    return partitions.isLoaded(key) ? (partitions.getRecords(key) as RecordOf<Name>[]) : undefined;
  }

  /** Returns the records in `range` after earlier writes have settled, reading storage if needed. */
  loadRecords<Name extends CollectionName>(
    collection: Name,
    range: DateRange = {},
  ): Promise<RecordOf<Name>[]> {
    return this.replica.runExclusively(async () => {
      const months = this.listMonths(collection, range);
      await this.replica.loadPartitions(
        months.map((month) => buildPartitionKey(collection, month)),
      );
      return filterByDate(
        collection,
        this.replica.partitions.listRecords(collection, months),
        range,
      );
    });
  }

  /** Returns the ids of `collection` that can no longer be saved. */
  loadDeletedIds(collection: DeletableCollection): Promise<Set<string>> {
    const { partitions } = this.replica;
    return this.replica.runExclusively(async () => {
      const keys = partitions.listTombstoneKeys(collection);
      await this.replica.loadPartitions(keys);
      return new Set(keys.flatMap((key) => partitions.getTombstones(key)).map(({ id }) => id));
    });
  }

  saveRecord<Name extends CollectionName>(
    collection: Name,
    draft: Draft<RecordOf<Name>>,
  ): Promise<void> {
    return this.commitMutations([createSave(collection, draft)]);
  }

  /**
   * A deletion is final: to restore `record`, save it under a new id. An unfinished `record` is
   * discarded instead, so it returns if another phone has continued it.
   */
  deleteRecord<Name extends DeletableCollection>(
    collection: Name,
    record: RecordOf<Name>,
  ): Promise<void> {
    const deletion = createDeletion(collection, record);
    if (!isUnfinished(collection, record)) return this.commitMutations([deletion]);
    return this.replica.runExclusively(async () => {
      await this.replica.loadAffectedPartitions([deletion]);
      const knownChildCount = this.replica.partitions.listChildren(deletion).length;
      await this.replica.commitChanges([{ ...deletion, knownChildCount }]);
    });
  }

  /** Stores all `mutations` or none. Rejects with `InvalidChangeError` or `StorageWriteError`. */
  commitMutations(mutations: readonly Mutation[]): Promise<void> {
    return this.replica.runExclusively(async () => {
      await this.replica.commitChanges(await this.prepareChanges(mutations));
    });
  }

  /**
   * Runs `write`, each of whose commits is atomic. Listeners are notified once, at the end, because
   * they would index all history again after each commit to an old month.
   */
  runBulkWrite(write: (commit: RecordStore['commitMutations']) => Promise<void>): Promise<void> {
    return this.replica.runExclusively(async () => {
      await write(async (mutations) => {
        const changes = await this.prepareChanges(mutations);
        await this.replica.commitChanges(changes, { shouldNotify: false });
      });
      await this.replica.updateHistoryIndex();
    });
  }

  /**
   * Saves the values and list items in which `fields` differs from `base`. A form passes the profile
   * that it opened with as `base`, so that a change pulled in the meantime is preserved.
   */
  updateProfile(fields: Partial<Profile>, base?: Partial<Profile>): Promise<void> {
    return this.replica.runExclusively(async () => {
      const { stored } = this.replica.profile;
      const updatedAt = this.getTimeAfter(stored?.updatedAt);
      await this.replica.commitChanges(
        buildProfileChanges({ stored: stored?.fields, base, fields, updatedAt }),
      );
    });
  }

  private async prepareChanges(mutations: readonly Mutation[]): Promise<Change[]> {
    const changes: Change[] = [];
    for (const mutation of mutations) {
      const change = mutation.type === 'save' ? await this.prepareUpsert(mutation) : mutation;
      if (change) changes.push(change);
    }
    return changes;
  }

  /** Returns `null` if the stored version takes precedence over `draft`. */
  private async prepareUpsert({ collection, draft }: Save): Promise<Change | null> {
    const key = buildPartitionKey(collection, getRecordMonth(collection, draft));
    if (!this.replica.partitions.isLoaded(key)) await this.replica.loadPartitions([key]);

    const stored = this.replica.partitions.findRecord(key, draft.id);
    const input = { ...stored, ...draft, updatedAt: this.getTimeAfter(stored?.updatedAt) };
    const record = parseEdit(COLLECTIONS[collection].schema, input, stored);
    if (stored && !shouldReplaceRecord(collection, stored, record)) return null;
    return { type: 'upsert', collection, record };
  }

  /** Returns the current time, or 1 ms after `previousTime` if this phone's clock is behind it. */
  private getTimeAfter(previousTime: Instant | undefined): Instant {
    const earliestMs = previousTime ? Date.parse(previousTime) + 1 : 0;
    return new Date(Math.max(this.clock.getCurrentTime().getTime(), earliestMs)).toISOString();
  }
}
