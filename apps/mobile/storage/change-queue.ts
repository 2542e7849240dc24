import { type Change, MAX_PUSH_CHANGE_COUNT } from '@fettle/domain/sync';
import type { UserStorage } from './user-storage.ts';

const ENTRY_KEY_PREFIX = 'queue:';

/** At 3 bytes a character, this is under the 1 MiB default body limit of common reverse proxies. */
const MAX_BATCH_JSON_LENGTH = 300_000;

/** Consecutive queue entries that are sent in one request. */
export interface Batch {
  entryKeys: string[];
  changes: Change[];
}

/**
 * The changes that the server has not acknowledged, oldest first. Each commit is one storage
 * value, so it is atomic and its cost does not depend on the queue length.
 */
export class ChangeQueue {
  private readonly storage: UserStorage;
  private readonly entries = new Map<string, Change[]>();
  private nextSequenceNumber = 0;

  constructor(storage: UserStorage) {
    this.storage = storage;
  }

  async loadEntries(storedKeys: readonly string[]): Promise<void> {
    const entryKeys = storedKeys.filter((key) => key.startsWith(ENTRY_KEY_PREFIX)).sort();
    const values = await this.storage.readValues<Change[]>(entryKeys);
    for (const key of entryKeys) {
      const changes = values.get(key);
      if (changes) this.entries.set(key, changes);
      this.nextSequenceNumber = Number(key.slice(ENTRY_KEY_PREFIX.length)) + 1;
    }
  }

  listChanges(): Change[] {
    return [...this.entries.values()].flat();
  }

  async appendEntry(changes: Change[]): Promise<void> {
    if (changes.length > MAX_PUSH_CHANGE_COUNT) {
      throw new RangeError(
        `changes.length must be at most ${MAX_PUSH_CHANGE_COUNT}, got ${changes.length}`,
      );
    }
    const key = ENTRY_KEY_PREFIX + String(this.nextSequenceNumber++).padStart(10, '0');
    await this.storage.writeValue(key, changes);
    this.entries.set(key, changes);
  }

  /** Returns the oldest entries that fit in one request, or `null` if the queue is empty. */
  getNextBatch(): Batch | null {
    const batch: Batch = { entryKeys: [], changes: [] };
    let jsonLength = 0;
    for (const [key, changes] of this.entries) {
      jsonLength += JSON.stringify(changes).length;
      const changeCount = batch.changes.length + changes.length;
      const isOverLimit = changeCount > MAX_PUSH_CHANGE_COUNT || jsonLength > MAX_BATCH_JSON_LENGTH;
      if (isOverLimit && batch.entryKeys.length > 0) break;
      batch.entryKeys.push(key);
      batch.changes.push(...changes);
    }
    return batch.entryKeys.length > 0 ? batch : null;
  }

  async removeBatch(batch: Batch): Promise<void> {
    await this.storage.removeKeys(batch.entryKeys);
    for (const key of batch.entryKeys) this.entries.delete(key);
  }
}
