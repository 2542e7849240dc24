import type { Instant } from '@fettle/domain/common';
import {
  type Change,
  getRecordKey,
  getRecordMonth,
  type PullResponse,
  type Rejection,
} from '@fettle/domain/sync';
import type { Batch } from './change-queue.ts';
import { buildPartitionKey } from './partition-cache.ts';
import type { Checkpoint, RejectedChange, Replica } from './replica.ts';

function isSameRecord(left: Change, right: Change): boolean {
  if (left.type === 'profile' || right.type === 'profile') return false;
  return getRecordKey(left) === getRecordKey(right);
}

/** Adds the `rejections` of `batch`. A change supersedes an earlier rejection of its record. */
function mergeRejections(
  rejectedChanges: readonly RejectedChange[],
  batch: Batch,
  rejections: readonly Rejection[],
): RejectedChange[] {
  let merged = [...rejectedChanges];
  for (const [changeIndex, change] of batch.changes.entries()) {
    merged = merged.filter((rejected) => !isSameRecord(rejected.change, change));
    const rejection = rejections.find(({ index }) => index === changeIndex);
    if (rejection) merged.push({ change, reason: rejection.reason });
  }
  return merged;
}

/** The operations on the replica that sync needs. */
export class SyncStore {
  readonly subscribe: Replica['subscribe'];
  private readonly replica: Replica;

  constructor(replica: Replica) {
    this.replica = replica;
    this.subscribe = replica.subscribe;
  }

  getCheckpoint(): Checkpoint {
    return this.replica.checkpoint;
  }

  countPendingChanges(): number {
    return this.replica.queue.listChanges().length;
  }

  getNextBatch(): Batch | null {
    return this.replica.queue.getNextBatch();
  }

  /** Removes an acknowledged `batch` from the queue and records its `rejections`. */
  acknowledgeBatch(batch: Batch, rejections: readonly Rejection[]): Promise<void> {
    const { replica } = this;
    return replica.runExclusively(async () => {
      await replica.writeDirtyValues();
      const { rejectedChanges } = replica.checkpoint;
      if (rejectedChanges.length > 0 || rejections.length > 0) {
        await replica.updateCheckpoint({
          rejectedChanges: mergeRejections(rejectedChanges, batch, rejections),
        });
      }
      await replica.queue.removeBatch(batch);
    });
  }

  /** Stores the `page` that was requested with `requestCursor`. Pending changes take precedence. */
  applyPage(requestCursor: number, page: PullResponse, currentTime: Instant): Promise<void> {
    const { replica } = this;
    return replica.runExclusively(async () => {
      const changes = this.overlayPendingChanges(page.changes);
      await replica.loadAffectedPartitions(changes);
      replica.applyChanges(changes);
      await replica.writeDirtyValues();

      const wasCursorReset = replica.checkpoint.cursor !== requestCursor;
      if (wasCursorReset) return;
      const lastSyncedAt = page.hasMore ? replica.checkpoint.lastSyncedAt : currentTime;
      await replica.updateCheckpoint({ cursor: page.cursor, lastSyncedAt });
      if (!page.hasMore) await replica.updateHistoryIndex();
    });
  }

  retryRejectedChange(rejected: RejectedChange): Promise<void> {
    return this.replica.runExclusively(async () => {
      await this.replica.commitChanges([rejected.change]);
      await this.removeRejectedChange(rejected);
    });
  }

  /** Reverts `rejected` on this phone. The next sync restores the server's version, if any. */
  discardRejectedChange(rejected: RejectedChange): Promise<void> {
    const { replica } = this;
    const { change } = rejected;
    return replica.runExclusively(async () => {
      await replica.resetCursor();
      if (change.type === 'upsert') {
        const key = buildPartitionKey(
          change.collection,
          getRecordMonth(change.collection, change.record),
        );
        await replica.loadPartitions([key]);
        replica.partitions.removeRecord(key, change.record.id);
        replica.applyChanges(replica.queue.listChanges());
        await replica.writeDirtyValues();
      }
      await this.removeRejectedChange(rejected);
    });
  }

  private removeRejectedChange(rejected: RejectedChange): Promise<void> {
    const rejectedChanges = this.getCheckpoint().rejectedChanges.filter(
      (entry) => entry !== rejected,
    );
    return this.replica.updateCheckpoint({ rejectedChanges });
  }

  private overlayPendingChanges(pulledChanges: readonly Change[]): Change[] {
    const pendingChanges = this.replica.queue.listChanges();
    const pendingProfileChanges = pendingChanges.filter((change) => change.type === 'profile');
    const pendingKeys = new Set(
      pendingChanges.filter((change) => change.type !== 'profile').map(getRecordKey),
    );
    const acceptedChanges = pulledChanges.filter(
      (change) => change.type === 'profile' || !pendingKeys.has(getRecordKey(change)),
    );
    return [...acceptedChanges, ...pendingProfileChanges];
  }
}
