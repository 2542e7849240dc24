import type { z } from 'zod';
import { getMonth, listKeys, type LocalDate } from '../common/index.ts';
import { type CollectionOptions, COLLECTIONS } from './collections.ts';

type Collections = typeof COLLECTIONS;
type Fields = Record<string, unknown>;

export type CollectionName = keyof Collections;
export const COLLECTION_NAMES = listKeys(COLLECTIONS);

type CollectionWith<Options> = {
  [Name in CollectionName]: Collections[Name] extends Options ? Name : never;
}[CollectionName];

export type DatedCollection = CollectionWith<{ dateField: string }>;
export type UndatedCollection = CollectionWith<{ dateField: null }>;
export type DeletableCollection = CollectionWith<{ isDeletable: true }>;

export type RecordOf<Name extends CollectionName> = z.infer<Collections[Name]['schema']>;
export type SyncedRecord = RecordOf<CollectionName>;

/** A record before the store has assigned `updatedAt`. */
export type Draft<StoredRecord> = Omit<StoredRecord, 'updatedAt'>;

export const DELETABLE_COLLECTIONS = COLLECTION_NAMES.filter(
  (name): name is DeletableCollection => COLLECTIONS[name].isDeletable,
);

/** A newer server also sends the changes of collections that this release lacks. */
export function isKnownCollection(name: string): name is CollectionName {
  return name in COLLECTIONS;
}

function getOptions(collection: CollectionName): CollectionOptions<Fields> {
  return COLLECTIONS[collection] as CollectionOptions<Fields>;
}

/** Returns `null` for a record of an undated collection. */
export function getRecordDate(collection: CollectionName, record: Fields): LocalDate | null {
  const { dateField } = getOptions(collection);
  return dateField === null ? null : (record[dateField] as LocalDate);
}

/** Returns `null` for a record of an undated collection. */
export function getRecordMonth(collection: CollectionName, record: Fields): string | null {
  const date = getRecordDate(collection, record);
  return date === null ? null : getMonth(date);
}

export function getPrecedence(collection: CollectionName, record: Fields): number {
  return getOptions(collection).getPrecedence?.(record) ?? 0;
}

export function isUnfinished(collection: CollectionName, record: Fields): boolean {
  return getOptions(collection).isUnfinished?.(record) ?? false;
}

/** Returns the record whose deletion also deletes `record`, if any. */
export function findParent(
  collection: CollectionName,
  record: Fields,
): { collection: DeletableCollection; id: string } | null {
  const { parent } = getOptions(collection);
  if (!parent) return null;
  return {
    collection: parent.collection as DeletableCollection,
    id: record[parent.idField] as string,
  };
}

/** Returns the collections whose field `idField` holds the id of a record of `parentCollection`. */
export function listChildCollections(
  parentCollection: CollectionName,
): { collection: CollectionName; idField: string }[] {
  return COLLECTION_NAMES.flatMap((collection) => {
    const { parent } = getOptions(collection);
    return parent?.collection === parentCollection ? [{ collection, idField: parent.idField }] : [];
  });
}
