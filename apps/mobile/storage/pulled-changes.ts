import {
  type Change,
  type Deletion,
  getRecordKey,
  isDiscard,
  isOutdatedDiscard,
  type RecordChange,
} from '@fettle/domain/sync';
import { findPartialRejection, type RejectedChange } from './rejected-changes.ts';
import type { Replica } from './replica.ts';

/** Applies `discard`, or uploads its record again if this phone has progress that it missed. */
async function resolveDiscard(replica: Replica, discard: Deletion): Promise<void> {
  const record = replica.partitions.findTarget(discard);
  const children = replica.partitions.listChildren(discard);
  if (!record || !isOutdatedDiscard(discard, record, children.length)) {
    replica.partitions.applyChange(discard);
    return;
  }
  // The server would answer the children of a rejected record with the same discard, endlessly.
  const isRejected = replica.checkpoint.rejectedChanges.some(
    ({ change }) => change.type === 'upsert' && change.record.id === record.id,
  );
  if (isRejected) return;
  const { collection } = discard;
  await replica.queue.appendChanges([
    { type: 'upsert', collection, record, undoesDiscard: true },
    ...children,
  ]);
}

function findRejection(replica: Replica, pulled: RecordChange): RejectedChange | null {
  const local = replica.partitions.findTarget(pulled);
  return local && pulled.type === 'upsert' ? findPartialRejection(pulled, local) : null;
}

/**
 * Applies `pulledChanges` in memory, except to records that have a pending change. Returns the
 * records that the server stored incompletely. The affected partitions must be loaded.
 */
export async function applyPulledChanges(
  replica: Replica,
  pulledChanges: readonly Change[],
): Promise<RejectedChange[]> {
  const pendingChanges = replica.queue.listChanges();
  const pendingKeys = new Set(
    pendingChanges.filter((change) => change.type !== 'profile').map(getRecordKey),
  );

  const rejectedChanges: RejectedChange[] = [];
  const discards: Deletion[] = [];
  for (const change of pulledChanges) {
    if (change.type === 'profile') {
      replica.profile.applyPulledProfile(change);
      replica.applyChanges(pendingChanges.filter(({ type }) => type === 'profile'));
      continue;
    }
    if (pendingKeys.has(getRecordKey(change))) continue;

    const rejection = findRejection(replica, change);
    if (rejection) rejectedChanges.push(rejection);
    else if (change.type === 'delete' && isDiscard(change)) discards.push(change);
    else replica.partitions.applyChange(change);
  }
  // Last, so that a child that was deleted before the discard does not count as progress.
  for (const discard of discards) await resolveDiscard(replica, discard);
  return rejectedChanges;
}
