import { type Instant, listKeys } from '../common/index.ts';
import { type Profile, profileSchema } from '../profile/index.ts';
import {
  buildRecordKey,
  type Change,
  getParentSessionId,
  getRecordKey,
  type ProfileChange,
  type RecordChange,
  type Rejection,
} from './changes.ts';
import { getRecordDate, type SyncedRecord } from './collections.ts';
import { InvalidChangeError, parseChange, parseOrReject } from './validation.ts';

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

/** A finished session outranks one in progress, and an edited plan outranks a generated one. */
function getPrecedence(record: SyncedRecord): number {
  if ('status' in record) return record.status === 'done' ? 1 : 0;
  if ('isAutomatic' in record) return record.isAutomatic ? 0 : 1;
  return 0;
}

/** Resolves a conflict between two versions of one record. */
export function shouldReplaceRecord(stored: SyncedRecord, incoming: SyncedRecord): boolean {
  if ('isAutomatic' in incoming && incoming.isAutomatic) return false;
  const precedenceDifference = getPrecedence(incoming) - getPrecedence(stored);
  if (precedenceDifference !== 0) return precedenceDifference > 0;
  return incoming.updatedAt > stored.updatedAt;
}

function mergeRecordChange(records: SyncState['records'], incoming: RecordChange): RecordChange {
  const stored = records.get(getRecordKey(incoming));
  if (stored?.type === 'delete') return stored;
  if (incoming.type === 'delete') return incoming;

  const sessionId = getParentSessionId(incoming.record);
  const session = sessionId ? records.get(buildRecordKey('trainingSessions', sessionId)) : null;
  if (session?.type === 'delete') return session;

  if (!stored) return incoming;
  if (getRecordDate(stored.record) !== getRecordDate(incoming.record)) {
    throw new InvalidChangeError('date: The date of a stored record cannot change');
  }
  return shouldReplaceRecord(stored.record, incoming.record) ? incoming : stored;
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
  loadState: (changes: Change[]) => Promise<SyncState>,
): Promise<MergeResult> {
  const rejections: Rejection[] = [];
  const changesByIndex = new Map<number, Change>();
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
