import type { KeyValueStore } from '@fettle/mobile/storage/key-value-store.ts';

export class FakeKeyValueStore implements KeyValueStore {
  readonly values = new Map<string, string>();
  writeCount = 0;
  /** Writes fail once `writeCount` has reached this limit, as on a full disk. */
  writeLimit = Infinity;

  async getAllKeys(): Promise<string[]> {
    return [...this.values.keys()];
  }

  async multiGet(keys: readonly string[]): Promise<[string, string | null][]> {
    return keys.map((key) => [key, this.values.get(key) ?? null]);
  }

  async setItem(key: string, value: string): Promise<void> {
    this.countWrite();
    this.values.set(key, value);
  }

  /** Not atomic, like AsyncStorage on iOS. */
  async multiRemove(keys: readonly string[]): Promise<void> {
    for (const key of keys) {
      this.countWrite();
      this.values.delete(key);
    }
  }

  private countWrite(): void {
    if (this.writeCount >= this.writeLimit)
      throw new Error(`writeLimit ${this.writeLimit} reached`);
    this.writeCount += 1;
  }
}
