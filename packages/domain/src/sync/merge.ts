import { type Instant, listKeys } from '../common/index.ts';
import { type Profile, profileSchema } from '../profile/index.ts';
import {
  buildRecordKey,
  getRecordKey,
  type ProfileChange,
  type PushedChange,
  type PushedRecordChange,
  type RecordChange,
  type Rejection,
} from './changes.ts';
import { GENERATED_PRECEDENCE } from './collections.ts';
import {
  type CollectionName,
  findParent,
  getPrecedence,
  getRecordDate,
  type SyncedRecord,
} from './records.ts';
import { InvalidChangeError, parseChange, parseOrReject, parseRecord } from './validation.ts';

/** A profile with the time of the last change to each field. */
export interface StoredProfile {
  fields: Profile;
  fieldUpdatedAt: Partial<Record<keyof Profile, Instant>>;
}

/** Server-side state of one user. `records` is keyed by `getRecordKey` and includes tombstones. */
export interface SyncState {
  profile: StoredProfile | null;
  records: Map<string, RecordChange>;
}

interface MergeResult {
  /** What the server stores under new versions. `profile` is `null` if the batch has none. */
  writes: SyncState;
  rejections: Rejection[];
}

/** Resolves a conflict between two versions of one record. */
export function shouldReplaceRecord(
  collection: CollectionName,
  stored: SyncedRecord,
  incoming: SyncedRecord,
): boolean {
  const precedence = getPrecedence(collection, incoming);
  if (precedence === GENERATED_PRECEDENCE) return false;
  const storedPrecedence = getPrecedence(collection, stored);
  if (precedence !== storedPrecedence) return precedence > storedPrecedence;
  return incoming.updatedAt > stored.updatedAt;
}

function mergeRecordChange(
  records: SyncState['records'],
  incoming: PushedRecordChange,
): RecordChange {
  const stored = records.get(getRecordKey(incoming));
  if (stored?.type === 'delete') return stored;
  if (incoming.type === 'delete') return incoming;

  const { collection } = incoming;
  const record = parseRecord(collection, { ...stored?.record, ...incoming.record });
  const parent = findParent(collection, record);
  const storedParent = parent && records.get(buildRecordKey(parent.collection, parent.id));
  if (storedParent?.type === 'delete') return storedParent;

  if (!stored) return { ...incoming, record };
  if (getRecordDate(collection, stored.record) !== getRecordDate(collection, record)) {
    throw new InvalidChangeError('date: The date of a stored record cannot change');
  }
  return shouldReplaceRecord(collection, stored.record, record) ? { ...incoming, record } : stored;
}

function mergeProfileChange(stored: StoredProfile | null, change: ProfileChange): StoredProfile {
  const fields: Record<string, unknown> = { ...stored?.fields };
  const fieldUpdatedAt = { ...stored?.fieldUpdatedAt };
  for (const fieldName of listKeys(change.fields)) {
    if (change.updatedAt > (fieldUpdatedAt[fieldName] ?? '')) {
      fields[fieldName] = change.fields[fieldName];
      fieldUpdatedAt[fieldName] = change.updatedAt;
    }
  }
  return { fields: parseOrReject(profileSchema, fields), fieldUpdatedAt };
}

/** Returns the change that delivers `profile` in a pull. */
export function toProfileChange(profile: StoredProfile): ProfileChange {
  const updatedAt = Object.values(profile.fieldUpdatedAt).sort().at(-1) ?? '';
  return { type: 'profile', fields: profile.fields, updatedAt };
}

function toRejection(index: number, error: unknown): Rejection {
  if (!(error instanceof InvalidChangeError)) throw error;
  return { index, reason: error.message };
}

/**
 * Validates `inputs` and applies them in order to the state that `loadState` returns for the valid
 * changes. Where a change loses a conflict, the stored version is in `writes`, so that it gets a
 * new version and the sender's next pull delivers it.
 */
export async function mergeBatch(
  inputs: readonly unknown[],
  loadState: (changes: PushedChange[]) => Promise<SyncState>,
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
  for (const [index, change] of changesByIndex) {
    try {
      if (change.type === 'profile') {
        writes.profile = mergeProfileChange(writes.profile ?? stored.profile, change);
      } else {
        const merged = mergeRecordChange(records, change);
        records.set(getRecordKey(merged), merged);
        writes.records.set(getRecordKey(merged), merged);
      }
    } catch (error) {
      rejections.push(toRejection(index, error));
    }
  }
  return { writes, rejections };
}
