import type { Instant } from '@fettle/domain/common';
import type { RejectedChange } from './rejected-changes.ts';

export const CHECKPOINT_KEY = 'checkpoint';

export interface Checkpoint {
  cursor: number;
  /** The latest push that the server has reported. A server that lacks it was restored. */
  commitId?: string;
  /** The time of the last complete pull, or `null` before the first. */
  lastSyncedAt: Instant | null;
  rejectedChanges: readonly RejectedChange[];
  /** Whether the phone can hold changes that are neither queued nor on the server. */
  needsReconciliation: boolean;
  /** The keys of the values that hold the pulled changes, so that a missing one is detected. */
  valueKeys: readonly string[];
  /** The collections of a newer release whose pulled changes were ignored. */
  skippedCollections: readonly string[];
}

export const INITIAL_CHECKPOINT: Checkpoint = {
  cursor: 0,
  lastSyncedAt: null,
  rejectedChanges: [],
  needsReconciliation: false,
  valueKeys: [],
  skippedCollections: [],
};

export function isCheckpoint(value: Partial<Checkpoint> | null): boolean {
  return Number.isInteger(value?.cursor) && Array.isArray(value?.rejectedChanges);
}
