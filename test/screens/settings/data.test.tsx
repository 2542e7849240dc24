import { COLLECTION_NAMES, createUpsert } from '@fettle/domain/sync';
import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { buildFoodLog } from '../../support/records/nutrition.ts';
import { createSignedInPhone, pressButton, renderApp } from '../support/app.tsx';

async function openSyncScreenWithRejection() {
  const foodLog = buildFoodLog({ name: 'Banana', date: '2027-01-05' });
  const phone = await createSignedInPhone({ changes: [createUpsert('foodLogs', foodLog)] });
  await (
    await phone.openStoredSession()
  ).store.saveRecord('foodLogs', { ...foodLog, date: '2027-01-06' });
  await phone.launchApp('/settings/sync');
}

test('the JSON export has every collection', async () => {
  const { services } = await renderApp('/settings/export');

  await pressButton(/^Everything/);

  const exportedKeys = Object.keys(JSON.parse(services.sharing.sharedFiles[0]!.content));
  expect(exportedKeys).toEqual(expect.arrayContaining(COLLECTION_NAMES));
});

test('the JSON export includes months that are not in memory', async () => {
  const changes = ['2022-03-01', '2026-12-01', '2027-01-01'].map((date) =>
    createUpsert('foodLogs', buildFoodLog({ date })),
  );
  const { services } = await renderApp('/settings/export', { changes });

  await pressButton(/^Everything/);

  expect(JSON.parse(services.sharing.sharedFiles[0]!.content).foodLogs).toHaveLength(3);
});

test('an offline JSON export says that groups and duels are missing', async () => {
  const phone = await createSignedInPhone();
  phone.services.connectivity.setOnline(false);
  await phone.launchApp('/settings/export');

  await pressButton(/^Everything/);

  expect(await screen.findByText(/Groups and duels were left out/)).toBeOnTheScreen();
});

test('a food name that looks like a formula is exported as text', async () => {
  const changes = [createUpsert('foodLogs', buildFoodLog({ name: '=1+1' }))];
  const { services } = await renderApp('/settings/export', { changes });

  await pressButton('Food log');

  expect(services.sharing.sharedFiles[0]!.content.split('\r\n')[1]).toBe(
    `2027-01-07,snack,"'=1+1",230,5,26,12,true`,
  );
});

test('a rejected change is listed on the sync screen', async () => {
  await openSyncScreenWithRejection();

  expect(await screen.findByText('Food entry, 6 January')).toBeOnTheScreen();
});

test('a rejected food entry is listed by its name', async () => {
  await openSyncScreenWithRejection();

  expect(await screen.findByText('Banana')).toBeOnTheScreen();
});

test('discarding the only rejected change leaves everything synced', async () => {
  await openSyncScreenWithRejection();

  await pressButton('Discard');
  await pressButton('Discard change');
  await pressButton('Sync now');

  expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
});
