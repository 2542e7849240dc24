import {
  type Change,
  COLLECTION_NAMES,
  EARLIEST_TIME,
  isKnownCollection,
} from '@fettle/domain/sync';
import { ChangeQueue } from './change-queue.ts';
import { type Checkpoint, CHECKPOINT_KEY, INITIAL_CHECKPOINT, isCheckpoint } from './checkpoint.ts';
import { HistoryIndex } from './history-index.ts';
import { Observable } from './observable.ts';
import { PartitionCache, PRELOADED_MONTH_COUNT } from './partition-cache.ts';
import { buildPartitionKey, listAffectedKeys } from './partition-keys.ts';
import { PROFILE_KEY, ProfileCache } from './profile-cache.ts';
import { StorageWriteError, type UserStorage } from './user-storage.ts';

/** The phone's copy of one user's data. `RecordStore` and `SyncStore` are its two interfaces. */
export class Replica extends Observable {
  readonly partitions: PartitionCache;
  readonly queue: ChangeQueue;
  readonly historyIndex: HistoryIndex;
  readonly profile: ProfileCache;
  checkpoint = INITIAL_CHECKPOINT;

  private readonly storage: UserStorage;
  private lastOperation: Promise<unknown> = Promise.resolve();

  private constructor(storage: UserStorage, storedKeys: readonly string[]) {
    super();
    this.storage = storage;
    this.partitions = new PartitionCache(storage, storedKeys);
    this.profile = new ProfileCache(storage);
    this.queue = new ChangeQueue(storage);
    this.historyIndex = new HistoryIndex(storage, this.partitions);
  }

  static async open(storage: UserStorage, storedKeys: readonly string[]): Promise<Replica> {
    const replica = new Replica(storage, storedKeys);
    await replica.loadCheckpoint(storedKeys);
    await replica.profile.loadProfile(() => replica.resetCursor());
    await replica.queue.loadEntries(storedKeys, () => replica.requireReconciliation());
    await replica.historyIndex.loadArchive();
    await replica.loadPartitions([
      ...replica.listPreloadedKeys(),
      ...replica.historyIndex.listRequiredKeys(),
    ]);
    // The process may have ended between a queue write and the partition write that follows it.
    const pendingChanges = replica.queue.listChanges();
    await replica.loadAffectedPartitions(pendingChanges);
    replica.applyChanges(pendingChanges);
    await replica.updateHistoryIndex();
    return replica;
  }

  /** Runs `operation` after all earlier operations have settled, then notifies the listeners. */
  runExclusively<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = this.lastOperation.then(operation).finally(() => this.notifyListeners());
    this.lastOperation = result.catch(() => undefined);
    return result;
  }

  loadPartitions(keys: readonly string[]): Promise<void> {
    return this.partitions.loadPartitions(keys, () => this.resetCursor());
  }

  loadAffectedPartitions(changes: readonly Change[]): Promise<void> {
    const recordChanges = changes.filter((change) => change.type !== 'profile');
    return this.loadPartitions(recordChanges.flatMap(listAffectedKeys));
  }

  /** Applies local `changes` in memory. `loadAffectedPartitions(changes)` must have resolved. */
  applyChanges(changes: readonly Change[]): void {
    for (const change of changes) {
      if (change.type === 'profile') this.profile.applyEdit(change);
      else this.partitions.applyChange(change);
    }
  }

  /** Queues and applies `changes`. Rejects, with no effect, if the queue entry is not written. */
  async commitChanges(changes: Change[], { shouldNotify = true } = {}): Promise<void> {
    if (changes.length === 0) return;
    await this.loadAffectedPartitions(changes);
    await this.queue.appendEntry(changes);
    this.applyChanges(changes);
    if (shouldNotify) this.notifyListeners();
    // The queue entry makes the changes durable. It is not removed until this write has succeeded.
    await this.writeDirtyValues().catch(() => undefined);
  }

  async writeDirtyValues(): Promise<void> {
    await this.historyIndex.discardOutdatedArchive((keys) => this.loadPartitions(keys));
    await this.partitions.writeDirtyPartitions();
    await this.profile.writeIfDirty();
  }

  /** Ignores a failed write, because the index can be rebuilt from the partitions. */
  async updateHistoryIndex(): Promise<void> {
    try {
      await this.writeDirtyValues();
      await this.historyIndex.extendArchive();
    } catch (error) {
      if (!(error instanceof StorageWriteError)) throw error;
    }
  }

  async updateCheckpoint(fields: Partial<Checkpoint>): Promise<void> {
    const checkpoint = { ...this.checkpoint, ...fields };
    await this.storage.writeValue(CHECKPOINT_KEY, checkpoint);
    this.checkpoint = checkpoint;
  }

  /** Makes the next sync download every record again. */
  resetCursor(): Promise<void> {
    return this.updateCheckpoint({ cursor: 0 });
  }

  /** Makes the next sync download every record again, then upload what the server lacks. */
  requireReconciliation(): Promise<void> {
    return this.updateCheckpoint({ cursor: 0, commitId: undefined, needsReconciliation: true });
  }

  listValueKeys(): string[] {
    return [...this.partitions.listKeys(), ...(this.profile.stored ? [PROFILE_KEY] : [])];
  }

  private async loadCheckpoint(storedKeys: readonly string[]): Promise<void> {
    const stored = await this.storage.readValue<Checkpoint>(CHECKPOINT_KEY, {
      isValid: isCheckpoint,
    });
    if (!stored) {
      await this.rebuildCheckpoint(storedKeys);
      return;
    }

    this.checkpoint = { ...INITIAL_CHECKPOINT, ...stored };
    const { cursor, needsReconciliation, skippedCollections, valueKeys } = this.checkpoint;
    const existingKeys = new Set(storedKeys);
    const isValueMissing = valueKeys.some((key) => !existingKeys.has(key));
    // The progress of a reconciliation is only in memory, so an interrupted one starts again.
    const needsFullPull =
      isValueMissing || needsReconciliation || skippedCollections.some(isKnownCollection);
    if (needsFullPull && cursor > 0) await this.resetCursor();
  }

  private async rebuildCheckpoint(storedKeys: readonly string[]): Promise<void> {
    if (!storedKeys.includes(PROFILE_KEY) && this.partitions.listKeys().length === 0) return;
    // A damaged checkpoint follows a sync, so the app must open without waiting for a first one.
    const lastSyncedAt = storedKeys.includes(CHECKPOINT_KEY) ? EARLIEST_TIME : null;
    await this.updateCheckpoint({ lastSyncedAt, needsReconciliation: true });
  }

  private listPreloadedKeys(): string[] {
    return COLLECTION_NAMES.flatMap((collection) =>
      this.partitions
        .listMonths(collection)
        .slice(-PRELOADED_MONTH_COUNT)
        .map((month) => buildPartitionKey(collection, month)),
    );
  }
}
