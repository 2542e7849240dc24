import { addCalendarDays } from '@fettle/domain/common';
import { expect, jest, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { listPlanCodes } from '../../support/records/planning.ts';
import { buildFinishedWorkout } from '../../support/records/workout.ts';
import { pushChanges } from '../../support/sync-requests.ts';
import {
  advanceTimers,
  createSignedInPhone,
  pressButton,
  pressControl,
  renderApp,
} from '../support/app.tsx';
import { buildStoredPlanChange, loadStoredPlans, THURSDAY_PROFILE as profile } from './support.ts';

test('a new week is planned offline while the app is open', async () => {
  const phone = await createSignedInPhone({
    profile,
    currentTime: '2027-01-10T23:59',
    changes: [buildStoredPlanChange()],
  });
  phone.services.connectivity.setOnline(false);
  await phone.launchApp();

  await advanceTimers(70_000);

  expect(await loadStoredPlans(phone)).toContainEqual(
    expect.objectContaining({ weekStart: '2027-01-11', source: 'rules' }),
  );
});

test('a new goal in Plan settings changes the suggested session', async () => {
  await renderApp('/', { profile });
  await pressButton('Plan settings');
  await pressControl('radio', /Sport performance/);

  await pressButton('Save');

  expect(await screen.findByText('Jump squat')).toBeOnTheScreen();
});

test('an equipment change from another phone replaces the stored plan', async () => {
  const phone = await createSignedInPhone({ profile, changes: [buildStoredPlanChange()] });
  await pushChanges(phone.user, {
    type: 'profile',
    fields: { equipment: [] },
    updatedAt: new Date(Date.now() + 1).toISOString(),
  });

  await phone.launchApp();
  await advanceTimers(2000);

  expect((await loadStoredPlans(phone)).flatMap(listPlanCodes)).toContain('bodyweightSquat');
});

test('a workout is offered although the new plan cannot be stored', async () => {
  const phone = await createSignedInPhone({ profile });
  phone.keyValueStore.writeLimit = 0;

  await phone.launchApp();

  expect(await screen.findByText('Back squat')).toBeOnTheScreen();
});

test('opening the tab reads no records that are over two years old', async () => {
  const dates = Array.from({ length: 60 }, (_, index) =>
    addCalendarDays('2027-01-05', -30 * index),
  );
  const changes = dates.flatMap((date) => buildFinishedWorkout({ date }).changes);
  const phone = await createSignedInPhone({ profile, changes });
  const multiGet = jest.spyOn(phone.keyValueStore, 'multiGet');

  await phone.launchApp();
  await screen.findByText('Back squat');

  expect(multiGet.mock.calls.flat(2).filter((key) => /:202[2-4]-\d\d$/.test(key))).toEqual([]);
});
