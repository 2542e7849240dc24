import { sumValues } from '@fettle/domain/common';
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

function isEntry(value: (Partial<Change> | null)[] | null): boolean {
  return Array.isArray(value) && value.every((change) => typeof change?.type === 'string');
}

function fitsInRequest(changeCount: number, jsonLength: number): boolean {
  return changeCount <= MAX_PUSH_CHANGE_COUNT && jsonLength <= MAX_BATCH_JSON_LENGTH;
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

  async loadEntries(
    storedKeys: readonly string[],
    onUnreadable: () => Promise<void>,
  ): Promise<void> {
    const entryKeys = storedKeys.filter((key) => key.startsWith(ENTRY_KEY_PREFIX)).sort();
    const values = await this.storage.readValues<Change[]>(entryKeys, {
      isValid: isEntry,
      onUnreadable,
    });
    for (const key of entryKeys) {
      const changes = values.get(key);
      if (changes) this.entries.set(key, changes);
      this.nextSequenceNumber = Number(key.slice(ENTRY_KEY_PREFIX.length)) + 1;
    }
  }

  listChanges(): Change[] {
    return [...this.entries.values()].flat();
  }

  countChanges(): number {
    return sumValues([...this.entries.values()], (changes) => changes.length);
  }

  hasOnly(predicate: (change: Change) => boolean): boolean {
    return [...this.entries.values()].every((changes) => changes.every(predicate));
  }

  /** Appends any number of `changes`, as several entries if they do not fit in one request. */
  async appendChanges(changes: readonly Change[]): Promise<void> {
    let entry: Change[] = [];
    let jsonLength = 0;
    for (const change of changes) {
      const changeLength = JSON.stringify(change).length;
      if (!fitsInRequest(entry.length + 1, jsonLength + changeLength)) {
        await this.appendEntry(entry);
        entry = [];
        jsonLength = 0;
      }
      entry.push(change);
      jsonLength += changeLength;
    }
    if (entry.length > 0) await this.appendEntry(entry);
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
      if (!fitsInRequest(changeCount, jsonLength) && batch.entryKeys.length > 0) break;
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
