import type { Account } from '@fettle/domain/auth';
import { sortByKey } from '@fettle/domain/common';
import type { CollectionName } from '@fettle/domain/sync';
import fixture from './fixtures/phone-storage-v1.json' with { type: 'json' };

// The storage of a phone at 09:00 UTC on 7 January 2027: one synced week, then two offline sets of
// a workout in progress. `database-0000.sql` is its server at that time. Never regenerate either:
// a release that changes a format adds new fixtures and must still open these.

export const FIXTURE_ACCOUNT: Account = fixture['fettle:v1:account'];

export const FIXTURE_ENTRIES = Object.entries(fixture).map(([key, value]): [string, string] => [
  key,
  JSON.stringify(value),
]);

function removeDerivedField(name: string, value: unknown) {
  return ['knownCodes', 'previousBestScore', 'isPerformed'].includes(name) ? undefined : value;
}

export function listFixtureRecords(collection: CollectionName) {
  const partitions = FIXTURE_ENTRIES.filter(([key]) => key.includes(`:records:${collection}:`));
  return sortByKey(
    partitions.flatMap(([, text]) => JSON.parse(text, removeDerivedField)),
    (record) => record.id,
  );
}
