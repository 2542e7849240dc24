import { replaceEqualDeep } from '@tanstack/react-query';
import type { UserStorage } from './user-storage.ts';

const NO_ITEMS: readonly never[] = [];

interface Partition<Item> {
  itemsById: Map<string, Item>;
  /** The items as an array whose identity changes only when they do. Built on demand. */
  snapshot: readonly Item[] | null;
}

function isItemArray(value: ({ id?: unknown } | null)[] | null): boolean {
  return Array.isArray(value) && value.every((item) => typeof item?.id === 'string');
}

/** The stored arrays under one key prefix. Each is read on demand and written when it changes. */
export class PartitionSet<Item extends { id: string }> {
  private readonly storage: UserStorage;
  private readonly unloadedKeys: Set<string>;
  private readonly partitions = new Map<string, Partition<Item>>();
  private readonly dirtyKeys = new Set<string>();

  constructor(storage: UserStorage, storedKeys: readonly string[], keyPrefix: string) {
    this.storage = storage;
    this.unloadedKeys = new Set(storedKeys.filter((key) => key.startsWith(keyPrefix)));
  }

  listKeys(): string[] {
    return [...this.unloadedKeys, ...this.partitions.keys()];
  }

  isLoaded(key: string): boolean {
    return !this.unloadedKeys.has(key);
  }

  isDirty(key: string): boolean {
    return this.dirtyKeys.has(key);
  }

  async loadPartitions(keys: readonly string[], onUnreadable: () => Promise<void>): Promise<void> {
    const missingKeys = [...new Set(keys.filter((key) => !this.isLoaded(key)))];
    const options = { isValid: isItemArray, onUnreadable };
    const values = await this.storage.readValues<Item[]>(missingKeys, options);
    for (const key of missingKeys) {
      const snapshot: readonly Item[] = values.get(key) ?? NO_ITEMS;
      const itemsById = new Map(snapshot.map((item) => [item.id, item]));
      this.partitions.set(key, { itemsById, snapshot });
      this.unloadedKeys.delete(key);
    }
  }

  getItems(key: string): readonly Item[] {
    const partition = this.partitions.get(key);
    if (!partition) return NO_ITEMS;
    partition.snapshot ??= [...partition.itemsById.values()];
    return partition.snapshot;
  }

  findItem(key: string, id: string): Item | undefined {
    return this.partitions.get(key)?.itemsById.get(id);
  }

  putItem(key: string, item: Item): void {
    const stored = this.findItem(key, item.id);
    const isUnchanged = replaceEqualDeep(stored, item) === stored;
    if (!isUnchanged) this.modifyPartition(key).set(item.id, item);
  }

  removeItem(key: string, id: string): void {
    if (this.findItem(key, id)) this.modifyPartition(key).delete(id);
  }

  async writeDirtyPartitions(): Promise<void> {
    for (const key of this.dirtyKeys) {
      await this.storage.writeValue(key, this.getItems(key));
      this.dirtyKeys.delete(key);
    }
  }

  private modifyPartition(key: string): Map<string, Item> {
    if (!this.isLoaded(key)) throw new Error(`Partition ${key} must be loaded before a write`);
    const itemsById = this.partitions.get(key)?.itemsById ?? new Map<string, Item>();
    this.partitions.set(key, { itemsById, snapshot: null });
    this.dirtyKeys.add(key);
    return itemsById;
  }
}
