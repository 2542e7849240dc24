import { sortByKey } from '@fettle/domain/common';
import type { CollectionName } from '@fettle/domain/sync';
import type { UserSession } from '@fettle/mobile/providers/user-session.ts';
import { describe, expect, test } from 'vitest';
import { toSocialUser } from '../support/social.ts';
import { createClient } from '../sync/support/client.ts';
import { setUpFixtureServer } from './fixture-server.ts';
import { FORMAT_1, FORMAT_2 } from './phone-storage.ts';

const RELEASES = [
  { ...FORMAT_1, ...(await setUpFixtureServer(FORMAT_1)), collectionCount: 9 },
  { ...FORMAT_2, ...(await setUpFixtureServer(FORMAT_2)), collectionCount: 22 },
];

async function loadSortedRecords({ store }: UserSession, collection: CollectionName) {
  return sortByKey(await store.loadRecords(collection), (record) => record.id);
}

describe.each(RELEASES)('storage format $format and $dumpName', (release) => {
  const { backend, member, collections, listRecords, openFixturePhone } = release;

  test('the fixture has every collection of its release', () => {
    expect(collections).toHaveLength(release.collectionCount);
  });

  test.each(collections)('the phone opens with all its %s', async (collection) => {
    expect(await loadSortedRecords(await openFixturePhone(), collection)).toMatchObject(
      listRecords(collection),
    );
  });

  test('the server accepts the queue', async () => {
    const { syncClient, syncStore } = await openFixturePhone();

    await syncClient.runSync();

    expect([syncStore.countPendingChanges(), syncStore.getCheckpoint().rejectedChanges]).toEqual([
      0,
      [],
    ]);
  });

  test.each(collections)('a new phone gets all %s', async (collection) => {
    await (await openFixturePhone()).syncClient.runSync();

    const newPhone = await createClient(backend, member);

    expect(await loadSortedRecords(newPhone, collection)).toMatchObject(listRecords(collection));
  });

  test('the database keeps its accounts', () => {
    expect(member.account).toEqual(release.account);
  });

  test('the database keeps its groups', async () => {
    const groups = await toSocialUser(member).social.listGroups();

    expect(groups.map((group) => group.name)).toEqual(['Northside Gym', 'Sunday Runners']);
  });
});
