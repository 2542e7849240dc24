import { createUpsert } from '@fettle/domain/sync';
import { saveQueuedResult } from '@fettle/mobile/api/result-queue.ts';
import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { buildFoodLog } from '../support/records/nutrition.ts';
import { pushChanges } from '../support/sync-requests.ts';
import { changeAppState } from './support/app-state.ts';
import {
  advanceTimers,
  createSignedInPhone,
  pressButton,
  pressControl,
  renderApp,
} from './support/app.tsx';
import { openWorkout } from './workout/support.ts';

function buildProfileChange(fields: object) {
  return { type: 'profile', fields, updatedAt: new Date().toISOString() };
}

test('opening a screen pulls the changes of another phone', async () => {
  const { user, openStoredSession } = await renderApp('/settings');
  await advanceTimers(5000);
  await pushChanges(user, buildProfileChange({ allergies: ['peanuts'] }));

  await pressButton(/^Diet/);

  expect((await openStoredSession()).store.getProfile()?.allergies).toEqual(['peanuts']);
});

test('saving an open form keeps an allergy that was pulled in the meantime', async () => {
  const { user, openStoredSession } = await renderApp('/settings/diet');
  await pressControl('checkbox', 'Celery');
  await pushChanges(user, buildProfileChange({ allergies: ['peanuts'] }));
  await changeAppState('active');
  await advanceTimers(0);

  await pressButton('Save');

  expect((await openStoredSession()).store.getProfile()?.allergies).toEqual(['peanuts', 'celery']);
});

test('leaving the app syncs the sets of a workout in progress', async () => {
  const { serverLog } = await openWorkout();
  await pressButton('Log set');

  await changeAppState('background');
  await advanceTimers(0);

  expect(serverLog.listRecords('setLogs')).toHaveLength(1);
});

test.each([/^Everything/, 'Food log'])(
  'the export %s includes a change that was only on the server',
  async (name) => {
    const { user, services } = await renderApp('/settings/export');
    await pushChanges(user, createUpsert('foodLogs', buildFoodLog({ name: 'Banana' })));

    await pressButton(name);

    expect(services.sharing.sharedFiles[0]?.content).toContain('Banana');
  },
);

test('the sync summary counts a queued duel result', async () => {
  const phone = await createSignedInPhone();
  await saveQueuedResult((await phone.openStoredSession()).localValues, {
    id: crypto.randomUUID(),
    label: '22 push-ups',
    submission: {
      type: 'duel',
      duelId: crypto.randomUUID(),
      result: { value: 22, cameraVerified: false },
    },
    rejection: null,
  });
  phone.services.connectivity.setOnline(false);

  await phone.launchApp('/settings/sync');

  expect(await screen.findByText('1 change waiting')).toBeOnTheScreen();
});

test('the sync screen says how to make room in a full account', async () => {
  const phone = await createSignedInPhone();
  await (await phone.openStoredSession()).store.saveRecord('foodLogs', buildFoodLog());
  phone.services.fetch = async () =>
    Response.json({ code: 'storage_full', message: '' }, { status: 413 });

  await phone.launchApp('/settings/sync');

  expect(await screen.findByText(/To make room/)).toBeOnTheScreen();
});
