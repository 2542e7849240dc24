import type { Instant } from '@fettle/domain/common';
import {
  type Change,
  isKnownCollection,
  type PullResponse,
  type PushResponse,
} from '@fettle/domain/sync';
import type { Batch } from './change-queue.ts';
import type { Checkpoint } from './checkpoint.ts';
import { applyPulledChanges } from './pulled-changes.ts';
import { Reconciliation } from './reconciliation.ts';
import { mergeRejections, type RejectedChange } from './rejected-changes.ts';
import type { Replica } from './replica.ts';

function listUnknownCollections(changes: readonly Change[]): string[] {
  const names = changes
    .filter((change) => change.type !== 'profile')
    .map(({ collection }) => collection);
  return [...new Set<string>(names)].filter((name) => !isKnownCollection(name));
}

/** The operations on the replica that sync needs. */
export class SyncStore {
  readonly subscribe: Replica['subscribe'];
  private readonly replica: Replica;
  private reconciliation: Reconciliation | null;

  constructor(replica: Replica) {
    this.replica = replica;
    this.subscribe = replica.subscribe;
    this.reconciliation = replica.checkpoint.needsReconciliation
      ? new Reconciliation(replica)
      : null;
  }

  getCheckpoint(): Checkpoint {
    return this.replica.checkpoint;
  }

  countPendingChanges(): number {
    return this.replica.queue.countChanges();
  }

  listPendingChanges(): Change[] {
    return this.replica.queue.listChanges();
  }

  /** Returns whether changes are pending, and all of them continue an unfinished record. */
  hasOnlyProgressPending(): boolean {
    const { partitions, queue } = this.replica;
    return (
      queue.countChanges() > 0 &&
      queue.hasOnly((change) => change.type === 'upsert' && partitions.isProgress(change))
    );
  }

  /** Returns `null` during a reconciliation, which must see the server's state first. */
  getNextBatch(): Batch | null {
    return this.reconciliation ? null : this.replica.queue.getNextBatch();
  }

  /** Removes an acknowledged `batch` from the queue and records its rejections. */
  acknowledgeBatch(batch: Batch, { rejections, commitId }: PushResponse): Promise<void> {
    const { replica } = this;
    const outcomes = batch.changes.map((change, changeIndex) => ({
      change,
      reason: rejections.find(({ index }) => index === changeIndex)?.reason,
    }));
    return replica.runExclusively(async () => {
      await replica.writeDirtyValues();
      const rejectedChanges = mergeRejections(replica.checkpoint.rejectedChanges, outcomes);
      await replica.updateCheckpoint({ rejectedChanges, commitId });
      await replica.queue.removeBatch(batch);
    });
  }

  /** Stores the `page` that was requested with `requestCursor`. Pending changes take precedence. */
  applyPage(requestCursor: number, page: PullResponse, currentTime: Instant): Promise<void> {
    const { replica } = this;
    return replica.runExclusively(async () => {
      const rejections = await this.storePulledChanges(page.changes);
      const { checkpoint } = replica;
      const wasCursorReset = checkpoint.cursor !== requestCursor;
      if (wasCursorReset) return;

      if (this.reconciliation && !page.hasMore) {
        await replica.queue.appendChanges(this.reconciliation.listMissingChanges());
      }
      const skippedCollections = [
        ...checkpoint.skippedCollections,
        ...listUnknownCollections(page.changes),
      ];
      await replica.updateCheckpoint({
        cursor: page.cursor,
        commitId: page.commitId,
        lastSyncedAt: page.hasMore ? checkpoint.lastSyncedAt : currentTime,
        rejectedChanges: mergeRejections(checkpoint.rejectedChanges, rejections),
        needsReconciliation: checkpoint.needsReconciliation && page.hasMore,
        valueKeys: replica.listValueKeys(),
        skippedCollections: [...new Set(skippedCollections)],
      });
      if (page.hasMore) return;
      this.reconciliation = null;
      await replica.updateHistoryIndex();
    });
  }

  /** Makes the next sync download every record, then upload what the server lacks. */
  startReconciliation(): Promise<void> {
    return this.replica.runExclusively(async () => {
      await this.replica.requireReconciliation();
      this.reconciliation = new Reconciliation(this.replica);
    });
  }

  /** Reads every partition, so that the next sync repairs those that are unreadable. */
  loadAllPartitions(): Promise<void> {
    const { replica } = this;
    return replica.runExclusively(() => replica.loadPartitions(replica.partitions.listKeys()));
  }

  retryRejectedChanges(rejectedChanges: readonly RejectedChange[]): Promise<void> {
    return this.replica.runExclusively(async () => {
      await this.replica.queue.appendChanges(rejectedChanges.map(({ change }) => change));
      await this.removeRejectedChanges(rejectedChanges);
    });
  }

  /** Reverts `rejected` on this phone. The next sync restores the server's version, if any. */
  discardRejectedChange(rejected: RejectedChange): Promise<void> {
    const { replica } = this;
    const { change } = rejected;
    return replica.runExclusively(async () => {
      await replica.resetCursor();
      if (change.type !== 'profile') {
        await replica.loadAffectedPartitions([change]);
        replica.partitions.revertChange(change);
        replica.applyChanges(replica.queue.listChanges());
        await replica.writeDirtyValues();
      }
      await this.removeRejectedChanges([rejected]);
    });
  }

  private async storePulledChanges(pulledChanges: readonly Change[]): Promise<RejectedChange[]> {
    const { replica, reconciliation } = this;
    let changes = pulledChanges.filter(
      (change) => change.type === 'profile' || isKnownCollection(change.collection),
    );
    if (reconciliation) {
      await replica.loadPartitions(replica.partitions.listKeys());
      changes = reconciliation.filterPulledChanges(changes);
    }
    await replica.loadAffectedPartitions(changes);
    const rejections = await applyPulledChanges(replica, changes);
    await replica.writeDirtyValues();
    return rejections;
  }

  private removeRejectedChanges(removed: readonly RejectedChange[]): Promise<void> {
    const rejectedChanges = this.getCheckpoint().rejectedChanges.filter(
      (entry) => !removed.includes(entry),
    );
    return this.replica.updateCheckpoint({ rejectedChanges });
  }
}
