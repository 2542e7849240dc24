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

/** The number of consecutive versions that one page of `GET /sync` covers. */
export const PULL_PAGE_VERSION_COUNT = 5000;

export interface Upsert {
  type: 'upsert';
  collection: CollectionName;
  record: SyncedRecord;
}

export interface Deletion {
  type: 'delete';
  collection: DeletableCollection;
  id: string;
  /** Locates the record's partition on the phone. `null` for an undated collection. */
  month: string | null;
}

/** In a push, `fields` holds the changed fields. In a pull, it holds the whole profile. */
export interface ProfileChange {
  type: 'profile';
  fields: Partial<Profile>;
  updatedAt: Instant;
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

export interface PushResponse {
  rejections: Rejection[];
}

export interface PullResponse {
  changes: Change[];
  cursor: number;
  hasMore: boolean;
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
