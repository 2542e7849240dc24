import type { Instant } from '../common/index.ts';
import type { Profile } from '../profile/index.ts';
import {
  type CollectionName,
  type DeletableCollection,
  getRecordMonth,
  type RecordOf,
  type SyncedRecord,
} from './records.ts';

export const MAX_PUSH_CHANGE_COUNT = 500;

/** The maximum number of consecutive versions that one page covers. */
export const PULL_PAGE_VERSION_COUNT = 5000;

export interface Upsert {
  type: 'upsert';
  collection: CollectionName;
  record: SyncedRecord;
  /** Restores the record if it was discarded. Its children follow as upserts. */
  undoesDiscard?: boolean;
}

export interface Deletion {
  type: 'delete';
  collection: DeletableCollection;
  id: string;
  /** Locates the record's partition on the phone. `null` for an undated collection. */
  month: string | null;
  /**
   * Marks a discard, the deletion of an unfinished record: the number of children that the phone
   * had. A discard yields to a version that is finished or has more. Any other deletion is final.
   */
  knownChildCount?: number;
}

/** The time of the last edit of each field and list item, by the keys of `listEditKeys`. */
export type EditTimes = Record<string, Instant>;

/** In a push, `fields` holds the changed fields. In a pull, it holds the whole profile. */
export interface ProfileChange {
  type: 'profile';
  fields: Partial<Profile>;
  updatedAt: Instant;
  /** Without it, every field and item counts as edited at `updatedAt`. */
  editTimes?: EditTimes;
}

export type RecordChange = Upsert | Deletion;
export type Change = RecordChange | ProfileChange;

/** An upsert as a request sends it. `record` can omit fields of the stored version. */
export interface PartialUpsert extends Omit<Upsert, 'record'> {
  record: { id: string };
}

export type PushedRecordChange = PartialUpsert | Deletion;
export type PushedChange = PushedRecordChange | ProfileChange;

export interface Rejection {
  /** The index of the change in the request's `changes`. */
  index: number;
  reason: string;
}

export interface PullQuery {
  cursor: number;
  /** From the phone's last response. A server that was restored to an earlier state lacks it. */
  commitId?: string;
}

/** With `cursor`, the response includes the first page after it. */
export interface PushRequest extends Partial<PullQuery> {
  changes: unknown[];
}

export interface PushResponse {
  rejections: Rejection[];
  commitId?: string;
  page?: PullResponse;
}

export interface PullResponse {
  changes: Change[];
  cursor: number;
  hasMore: boolean;
  /** Identifies the account's latest push. */
  commitId?: string;
}

export function createUpsert<Name extends CollectionName>(
  collection: Name,
  record: RecordOf<Name>,
): Upsert {
  return { type: 'upsert', collection, record };
}

export function createDeletion<Name extends DeletableCollection>(
  collection: Name,
  record: RecordOf<Name>,
): Deletion {
  return { type: 'delete', collection, id: record.id, month: getRecordMonth(collection, record) };
}

export function isDiscard(deletion: Deletion): deletion is Required<Deletion> {
  return deletion.knownChildCount !== undefined;
}

export function getRecordId(change: PushedRecordChange): string {
  return change.type === 'upsert' ? change.record.id : change.id;
}

export function buildRecordKey(collection: CollectionName, id: string): string {
  return `${collection}/${id}`;
}

/** Returns a key that is equal for all changes to one record. */
export function getRecordKey(change: PushedRecordChange): string {
  return buildRecordKey(change.collection, getRecordId(change));
}
