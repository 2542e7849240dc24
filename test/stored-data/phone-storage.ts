import type { Account } from '@fettle/domain/auth';
import { sortByKey } from '@fettle/domain/common';
import { COLLECTION_NAMES, type CollectionName } from '@fettle/domain/sync';
import format1Values from './fixtures/phone-storage-v1.json' with { type: 'json' };
import format2Values from './fixtures/phone-storage-v2.json' with { type: 'json' };

// Each fixture is the storage of a phone with one synced week, then two offline sets of a workout in
// progress. Its dump is its server at that time. Never regenerate either: a release that changes a
// format adds new fixtures and must still open these.

function removeDerivedField(name: string, value: unknown) {
  return ['knownCodes', 'previousBestScore', 'isPerformed'].includes(name) ? undefined : value;
}

function createFixture(format: number, values: { 'fettle:v1:account': Account }, dumpName: string) {
  const entries = Object.entries(values).map(([key, value]): [string, string] => [
    key,
    JSON.stringify(value),
  ]);

  function listRecords(collection: CollectionName) {
    const partitions = entries.filter(([key]) => key.includes(`:records:${collection}:`));
    return sortByKey(
      partitions.flatMap(([, text]) => JSON.parse(text, removeDerivedField)),
      (record) => record.id,
    );
  }

  const collections = COLLECTION_NAMES.filter((collection) => listRecords(collection).length > 0);
  return {
    format,
    dumpName,
    account: values['fettle:v1:account'],
    entries,
    collections,
    listRecords,
  };
}

export type Fixture = ReturnType<typeof createFixture>;

export const FORMAT_1 = createFixture(1, format1Values, 'database-0000.sql');
export const FORMAT_2 = createFixture(2, format2Values, 'database-0002.sql');
