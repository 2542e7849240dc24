import { KEY_PREFIX, type KeyValueStore } from './key-value-store.ts';

export class StorageWriteError extends Error {
  override name = 'StorageWriteError';
}

interface ReadOptions<Value> {
  /** Receives the parsed JSON, which can have any type. */
  isValid?: (value: Value | null) => boolean;
  onUnreadable?: () => Promise<void>;
}

/** Returns `undefined` if `text` is not valid JSON. */
export function parseJson(
  text: string,
  reviver?: (name: string, value: unknown) => unknown,
): unknown {
  try {
    return JSON.parse(text, reviver);
  } catch {
    return undefined;
  }
}

/** JSON values under the key prefix of one user. */
export class UserStorage {
  private readonly keyValueStore: KeyValueStore;
  private readonly prefix: string;
  private isClosed = false;

  constructor(keyValueStore: KeyValueStore, userId: string) {
    this.keyValueStore = keyValueStore;
    this.prefix = `${KEY_PREFIX}${userId}:`;
  }

  async listKeys(): Promise<string[]> {
    const keys = await this.keyValueStore.getAllKeys();
    return keys
      .filter((key) => key.startsWith(this.prefix))
      .map((key) => key.slice(this.prefix.length));
  }

  /**
   * Returns the values of the `keys` that exist. For invalid JSON or an invalid value it awaits
   * `onUnreadable`, then moves the text to `unreadable:<key>`, so that no write replaces it.
   */
  async readValues<Value>(
    keys: readonly string[],
    { isValid = () => true, onUnreadable }: ReadOptions<Value> = {},
  ): Promise<Map<string, Value>> {
    const values = new Map<string, Value>();
    if (keys.length === 0) return values;

    const entries = await this.keyValueStore.multiGet(keys.map((key) => this.prefix + key));
    for (const [prefixedKey, text] of entries) {
      if (text === null) continue;
      const key = prefixedKey.slice(this.prefix.length);
      const value = parseJson(text) as Value | undefined;
      if (value !== undefined && isValid(value)) {
        values.set(key, value);
      } else {
        await onUnreadable?.();
        await this.writeValue(`unreadable:${key}`, text);
        await this.removeKeys([key]);
      }
    }
    return values;
  }

  async readValue<Value>(key: string, options?: ReadOptions<Value>): Promise<Value | undefined> {
    return (await this.readValues<Value>([key], options)).get(key);
  }

  async writeValue(key: string, value: unknown): Promise<void> {
    if (this.isClosed) throw new StorageWriteError(`Cannot write key ${key}: storage is closed`);
    try {
      await this.keyValueStore.setItem(this.prefix + key, JSON.stringify(value));
    } catch (cause) {
      throw new StorageWriteError(`Cannot write key ${key}`, { cause });
    }
  }

  /** Writes the value of `key` again, parsed with `reviver`. Leaves invalid JSON to `readValues`. */
  async rewriteValue(
    key: string,
    reviver: (name: string, value: unknown) => unknown,
  ): Promise<void> {
    const [entry] = await this.keyValueStore.multiGet([this.prefix + key]);
    const value = parseJson(entry?.[1] ?? '', reviver);
    if (value !== undefined) await this.writeValue(key, value);
  }

  async removeKeys(keys: readonly string[]): Promise<void> {
    if (this.isClosed) throw new StorageWriteError('Cannot remove keys: storage is closed');
    // AsyncStorage on Android rejects an empty key list.
    if (keys.length === 0) return;
    try {
      await this.keyValueStore.multiRemove(keys.map((key) => this.prefix + key));
    } catch (cause) {
      throw new StorageWriteError(`Cannot remove ${keys.length} keys`, { cause });
    }
  }

  /** Rejects later writes and removals, so that a request in flight at sign-out changes nothing. */
  close(): void {
    this.isClosed = true;
  }
}
