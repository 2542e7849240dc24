import type { Instant } from '@fettle/domain/common';
import type { Profile } from '@fettle/domain/profile';
import { type Change, COLLECTION_NAMES } from '@fettle/domain/sync';
import { ChangeQueue } from './change-queue.ts';
import { HistoryIndex } from './history-index.ts';
import { Observable } from './observable.ts';
import {
  buildPartitionKey,
  listAffectedKeys,
  PartitionCache,
  PRELOADED_MONTH_COUNT,
} from './partition-cache.ts';
import { StorageWriteError, type UserStorage } from './user-storage.ts';

const PROFILE_KEY = 'profile';
export const CHECKPOINT_KEY = 'checkpoint';

export interface RejectedChange {
  change: Change;
  reason: string;
}

export interface Checkpoint {
  cursor: number;
  /** The time of the last complete pull, or `null` before the first. */
  lastSyncedAt: Instant | null;
  rejectedChanges: readonly RejectedChange[];
}

/** The phone's copy of one user's data. `RecordStore` and `SyncStore` are its two interfaces. */
export class Replica extends Observable {
  readonly partitions: PartitionCache;
  readonly queue: ChangeQueue;
  readonly historyIndex: HistoryIndex;
  profile: { fields: Profile; updatedAt: Instant } | undefined;
  checkpoint: Checkpoint = { cursor: 0, lastSyncedAt: null, rejectedChanges: [] };

  private readonly storage: UserStorage;
  private isProfileDirty = false;
  private lastOperation: Promise<unknown> = Promise.resolve();

  private constructor(storage: UserStorage, storedKeys: readonly string[]) {
    super();
    this.storage = storage;
    this.partitions = new PartitionCache(storage, storedKeys);
    this.queue = new ChangeQueue(storage);
    this.historyIndex = new HistoryIndex(storage, this.partitions);
  }

  static async open(storage: UserStorage, storedKeys: readonly string[]): Promise<Replica> {
    const replica = new Replica(storage, storedKeys);
    replica.checkpoint =
      (await storage.readValue<Checkpoint>(CHECKPOINT_KEY)) ?? replica.checkpoint;
    replica.profile = await storage.readValue(PROFILE_KEY, () => replica.resetCursor());
    await replica.queue.loadEntries(storedKeys);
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

  /** Applies `changes` in memory. `loadAffectedPartitions(changes)` must have resolved. */
  applyChanges(changes: readonly Change[]): void {
    for (const change of changes) {
      if (change.type === 'profile') {
        // The first profile change, from onboarding or from a pull, has every field.
        const fields = { ...this.profile?.fields, ...change.fields } as Profile;
        const previousTime = this.profile?.updatedAt ?? '';
        const updatedAt = change.updatedAt > previousTime ? change.updatedAt : previousTime;
        this.profile = { fields, updatedAt };
        this.isProfileDirty = true;
      } else {
        this.partitions.applyChange(change);
      }
    }
  }

  /** Queues and applies `changes`. Rejects, with no effect, if the queue entry is not written. */
  async commitChanges(changes: Change[]): Promise<void> {
    if (changes.length === 0) return;
    await this.loadAffectedPartitions(changes);
    await this.queue.appendEntry(changes);
    this.applyChanges(changes);
    this.notifyListeners();
    // The queue entry makes the changes durable. It is not removed until this write has succeeded.
    await this.writeDirtyValues().catch(() => undefined);
  }

  async writeDirtyValues(): Promise<void> {
    await this.historyIndex.discardOutdatedArchive((keys) => this.loadPartitions(keys));
    await this.partitions.writeDirtyPartitions();
    if (!this.isProfileDirty) return;
    await this.storage.writeValue(PROFILE_KEY, this.profile);
    this.isProfileDirty = false;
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

  private listPreloadedKeys(): string[] {
    return COLLECTION_NAMES.flatMap((collection) =>
      this.partitions
        .listMonths(collection)
        .slice(-PRELOADED_MONTH_COUNT)
        .map((month) => buildPartitionKey(collection, month)),
    );
  }
}
