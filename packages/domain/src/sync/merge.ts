import type { Instant } from '../common/index.ts';
import {
  buildRecordKey,
  type Deletion,
  getRecordKey,
  isDiscard,
  type PartialUpsert,
  type PushedChange,
  type RecordChange,
  type Rejection,
  type Upsert,
} from './changes.ts';
import { GENERATED_PRECEDENCE } from './collections.ts';
import { capEditTime, resetFutureTime } from './edit-times.ts';
import { mergeProfileChange, type StoredProfile } from './profile-changes.ts';
import {
  type CollectionName,
  findParent,
  getPrecedence,
  getRecordDate,
  isUnfinished,
  type SyncedRecord,
} from './records.ts';
import { InvalidChangeError, parseChange, parseRecord } from './validation.ts';

/** Server-side state of one user. `records` is keyed by `getRecordKey` and includes tombstones. */
export interface SyncState {
  profile: StoredProfile | null;
  records: Map<string, RecordChange>;
}

export interface MergeResult {
  /** What the server stores under new versions. `profile` is `null` if the batch has none. */
  writes: SyncState;
  /** The stored tombstones that an upsert in `writes` replaces. */
  undoneDiscards: Deletion[];
  rejections: Rejection[];
}

/** Resolves a conflict between two versions of one record. `incoming` wins a tie. */
export function shouldReplaceRecord(
  collection: CollectionName,
  stored: SyncedRecord,
  incoming: SyncedRecord,
): boolean {
  const precedence = getPrecedence(collection, incoming);
  if (precedence === GENERATED_PRECEDENCE) return false;
  const storedPrecedence = getPrecedence(collection, stored);
  if (precedence !== storedPrecedence) return precedence > storedPrecedence;
  return incoming.updatedAt >= stored.updatedAt;
}

/** Returns whether `deletion` is a discard by a phone that had not seen the progress of `record`. */
export function isOutdatedDiscard(
  deletion: Deletion,
  record: SyncedRecord,
  childCount: number,
): boolean {
  if (!isDiscard(deletion)) return false;
  return !isUnfinished(deletion.collection, record) || childCount > deletion.knownChildCount;
}

function listChildren(records: SyncState['records'], parentId: string): Upsert[] {
  return [...records.values()]
    .filter((change) => change.type === 'upsert')
    .filter(({ collection, record }) => findParent(collection, record)?.id === parentId);
}

function mergeDeletion(records: SyncState['records'], incoming: Deletion): RecordChange[] {
  const stored = records.get(getRecordKey(incoming));
  if (!stored || !isDiscard(incoming)) return [incoming];
  if (stored.type === 'delete') {
    return [incoming.knownChildCount > (stored.knownChildCount ?? Infinity) ? incoming : stored];
  }
  // The sender has removed the children too, so they are delivered to it again.
  const children = listChildren(records, incoming.id);
  const isOutdated = isOutdatedDiscard(incoming, stored.record, children.length);
  return isOutdated ? [stored, ...children] : [incoming];
}

function mergeUpsert(
  records: SyncState['records'],
  incoming: PartialUpsert,
  currentTime: Instant,
): RecordChange {
  const { collection } = incoming;
  const storedChange = records.get(getRecordKey(incoming));
  if (storedChange?.type === 'delete' && !(incoming.undoesDiscard && isDiscard(storedChange))) {
    return storedChange;
  }

  const stored = storedChange?.type === 'upsert' ? storedChange : undefined;
  const record = parseRecord(collection, { ...stored?.record, ...incoming.record });
  record.updatedAt = capEditTime(record.updatedAt, currentTime);
  const parent = findParent(collection, record);
  const storedParent = parent && records.get(buildRecordKey(parent.collection, parent.id));
  if (storedParent?.type === 'delete') return storedParent;

  const upsert: Upsert = { type: 'upsert', collection, record };
  if (!stored) return upsert;
  if (getRecordDate(collection, stored.record) !== getRecordDate(collection, record)) {
    throw new InvalidChangeError('date: The date of a stored record cannot change');
  }
  const updatedAt = resetFutureTime(stored.record.updatedAt, currentTime);
  return shouldReplaceRecord(collection, { ...stored.record, updatedAt }, record) ? upsert : stored;
}

function toRejection(index: number, error: unknown): Rejection {
  if (!(error instanceof InvalidChangeError)) throw error;
  return { index, reason: error.message };
}

/**
 * Validates `inputs` and applies them in order to the state that `loadState` returns for the valid
 * changes, which includes the children of each discarded record. Where a change loses a conflict,
 * the stored version is in `writes`, so that it gets a new version and the sender pulls it.
 */
export async function mergeBatch(
  inputs: readonly unknown[],
  loadState: (changes: PushedChange[]) => Promise<SyncState>,
  currentTime: Instant,
): Promise<MergeResult> {
  const rejections: Rejection[] = [];
  const changesByIndex = new Map<number, PushedChange>();
  for (const [index, input] of inputs.entries()) {
    try {
      changesByIndex.set(index, parseChange(input));
    } catch (error) {
      rejections.push(toRejection(index, error));
    }
  }

  const stored = await loadState([...changesByIndex.values()]);
  const records = new Map(stored.records);
  const writes: SyncState = { profile: null, records: new Map() };
  function writeRecord(change: RecordChange): void {
    records.set(getRecordKey(change), change);
    writes.records.set(getRecordKey(change), change);
  }

  for (const [index, change] of changesByIndex) {
    try {
      if (change.type === 'upsert') writeRecord(mergeUpsert(records, change, currentTime));
      else if (change.type === 'delete') mergeDeletion(records, change).forEach(writeRecord);
      else
        writes.profile = mergeProfileChange(writes.profile ?? stored.profile, change, currentTime);
    } catch (error) {
      rejections.push(toRejection(index, error));
    }
  }

  const undoneDiscards = [...stored.records.values()]
    .filter((change) => change.type === 'delete')
    .filter((tombstone) => writes.records.get(getRecordKey(tombstone))?.type === 'upsert');
  return { writes, undoneDiscards, rejections };
}
