import {
  type Change,
  getRecordKey,
  isDiscard,
  type RecordChange,
  shouldReplaceRecord,
  splitProfileChange,
} from '@fettle/domain/sync';
import type { Replica } from './replica.ts';

/** Compares a pull from cursor 0 with the replica, whose partitions must all be loaded. */
export class Reconciliation {
  private readonly replica: Replica;
  /** The records of which the server has the phone's version or a later one. */
  private readonly confirmedKeys = new Set<string>();

  constructor(replica: Replica) {
    this.replica = replica;
  }

  /** Returns those of `pulledChanges` that are not older than the phone's version. */
  filterPulledChanges(pulledChanges: readonly Change[]): Change[] {
    const currentChanges: Change[] = [];
    for (const change of pulledChanges) {
      if (change.type === 'profile') {
        // Otherwise the server merges the two profiles, and sends the result.
        if (!this.replica.profile.stored) currentChanges.push(change);
      } else if (!this.isOutdated(change)) {
        this.confirmedKeys.add(getRecordKey(change));
        currentChanges.push(change);
      }
    }
    return currentChanges;
  }

  /** Returns the changes to upload. Call it after the last page. */
  listMissingChanges(): Change[] {
    const { partitions, profile } = this.replica;
    const recordChanges = partitions
      .listAllChanges()
      .filter((change) => !this.confirmedKeys.has(getRecordKey(change)));
    if (!profile.stored) return recordChanges;
    return [...splitProfileChange({ type: 'profile', ...profile.stored }), ...recordChanges];
  }

  private isOutdated(pulled: RecordChange): boolean {
    const { partitions } = this.replica;
    const local = partitions.findTarget(pulled);
    const tombstone = local ? undefined : partitions.findTombstone(pulled);
    if (pulled.type === 'delete') {
      const hasFinalTombstone = tombstone !== undefined && !isDiscard(tombstone);
      return hasFinalTombstone && isDiscard(pulled);
    }
    if (!local) return tombstone !== undefined;

    const { collection, record } = pulled;
    return (
      shouldReplaceRecord(collection, record, local) &&
      !shouldReplaceRecord(collection, local, record)
    );
  }
}
