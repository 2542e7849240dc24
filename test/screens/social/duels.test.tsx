import type { Profile } from '@fettle/domain/profile';
import { describe, expect, jest, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import {
  addFriendship,
  createSocialUser,
  DAY_MS,
  startDuel,
  submitCount,
} from '../../support/social.ts';
import { advanceTimers, pressAsSecondTap, pressButton, pressControl } from '../support/app.tsx';
import { performCameraTest } from '../support/camera.ts';
import { createSocialPhone } from './support.ts';

async function createChallengedPhone(profile?: Partial<Profile>) {
  const phone = await createSocialPhone({ profile });
  const rival = await createSocialUser(phone.backend, 'rower42');
  const { id: duelId } = await startDuel(rival, phone.user);
  return { ...phone, rival, duelId, openDuel: () => phone.launchApp(`/duels/${duelId}`) };
}

async function createAcceptedPhone() {
  const phone = await createChallengedPhone();
  await phone.user.social.respondToDuel(phone.duelId, 'accept');
  return phone;
}

async function openCompletedDuel() {
  const phone = await createAcceptedPhone();
  await submitCount(phone.user, phone.duelId, 22);
  await submitCount(phone.rival, phone.duelId, 34);
  await phone.openDuel();
  return phone;
}

test('a user challenges a friend to the chosen test', async () => {
  const phone = await createSocialPhone();
  const friend = await createSocialUser(phone.backend, 'rower42');
  await addFriendship(phone.user, friend);
  await phone.launchApp('/duels/new');

  await pressButton(/rower42/);
  await pressControl('radio', /1-minute squats/);
  await pressButton('Send challenge');

  expect((await friend.social.listDuels()).items).toMatchObject([
    { testCode: 'squat60s', variant: null },
  ]);
});

test('accepting a duel on the tab offers to record it', async () => {
  const phone = await createChallengedPhone();
  await phone.launchApp('/social');

  await pressButton('Accept duel');

  expect(await screen.findByRole('button', { name: 'Record your result' })).toBeOnTheScreen();
});

test('a waiting duel shows the winner after the rival submits', async () => {
  const phone = await createAcceptedPhone();
  await submitCount(phone.user, phone.duelId, 22);
  await phone.openDuel();
  await screen.findByText('Waiting for rower42');

  await submitCount(phone.rival, phone.duelId, 20);
  await advanceTimers(10_000);

  expect(await screen.findByText('You won')).toBeOnTheScreen();
});

test('a completed duel is shared as an image', async () => {
  const { services } = await openCompletedDuel();

  await pressButton('Share duel');
  await pressButton('Share');

  expect(services.sharing.sharedViewTitles).toEqual(['Share duel']);
});

test('a rematch opens a new duel with the same rival', async () => {
  await openCompletedDuel();

  await pressButton('Rematch');

  expect(await screen.findByText('Your turn against rower42')).toBeOnTheScreen();
});

test('the second tap of a double tap sends no rematch', async () => {
  const phone = await createAcceptedPhone();
  await submitCount(phone.rival, phone.duelId, 34);
  await phone.openDuel();
  await pressButton('Record your result');
  await performCameraTest(phone.services, 3);

  await pressButton('Save result');
  await pressAsSecondTap('Rematch');

  expect((await phone.user.social.listDuels()).items).toMatchObject([{ status: 'completed' }]);
});

test('a screen reader can reach the winner’s trophy', async () => {
  await openCompletedDuel();

  expect(await screen.findByRole('img', { name: 'Winner' })).toBeOnTheScreen();
});

test('a lost response to a decline leaves no dialog on the next duel', async () => {
  const phone = await createChallengedPhone();
  phone.backend.clock.advanceTime(60_000);
  await startDuel(await createSocialUser(phone.backend, 'trailfox'), phone.user);
  await phone.launchApp('/social');
  phone.dropNextResponse(/decline$/);

  await pressButton('Decline');
  await pressButton('Decline duel');

  expect(await screen.findByText('trailfox challenged you')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Decline duel' })).toBeNull();
});

test('retrying a new duel after a lost response opens that duel', async () => {
  const phone = await openCompletedDuel();
  phone.dropNextResponse(/^POST \/duels$/);
  await pressButton('Rematch');

  await pressButton('Rematch');

  expect(await screen.findByText('Your turn against rower42')).toBeOnTheScreen();
});

test('a cached duel expires at its deadline while the phone is offline', async () => {
  const phone = await createAcceptedPhone();
  await phone.openDuel();
  await phone.setOnline(false);

  jest.setSystemTime(Date.now() + 7 * DAY_MS);
  await advanceTimers(60_000);

  expect(screen.getByText('Duel expired')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Record your result' })).toBeNull();
});

test('a member withdraws from an accepted duel', async () => {
  await (await createAcceptedPhone()).openDuel();

  await pressButton('Withdraw from duel');
  await pressButton('Call it off');

  expect(await screen.findByText('You called it off.')).toBeOnTheScreen();
});

test('a duel that screening excludes gives the reason and cannot be accepted', async () => {
  const phone = await createChallengedPhone({ hasWarningSymptom: true });

  await phone.launchApp('/social');

  expect(await screen.findByText(/doctor.*Only you can see this/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Accept duel' })).toBeNull();
});

test('a duel in a test that this release lacks is readable and cannot be accepted', async () => {
  const phone = await createChallengedPhone();
  phone.respondWithUnknownTest();

  await phone.openDuel();

  expect(await screen.findByText(/^Side plank/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Accept duel' })).toBeNull();
});

describe('a result recorded offline', () => {
  async function recordOffline() {
    const phone = await createAcceptedPhone();
    await phone.launchApp('/social');
    await phone.setOnline(false);
    await pressButton('Record your result');
    await performCameraTest(phone.services, 9);
    await pressButton('Save result');
    const getStoredResult = async () => (await phone.user.social.getDuel(phone.duelId)).ownResult;
    return { ...phone, getStoredResult };
  }

  test('cannot be recorded a second time', async () => {
    await recordOffline();

    expect(
      await screen.findByText('9 push-ups against rower42, waiting to be sent.'),
    ).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Record your result' })).toBeNull();
  });

  test('is sent after a restart and a reconnect', async () => {
    const phone = await recordOffline();
    await phone.launchApp('/social');

    await phone.setOnline(true);

    expect(await phone.getStoredResult()).toEqual({ value: 9, cameraVerified: true });
  });

  test('is sent again 30 seconds after a server error', async () => {
    const phone = await recordOffline();
    const requestSpy = jest
      .spyOn(phone.backend.app, 'request')
      .mockImplementation(() =>
        Response.json({ code: 'internal_error', message: '' }, { status: 500 }),
      );
    await phone.setOnline(true);
    requestSpy.mockRestore();

    await advanceTimers(30_000);

    expect(await phone.getStoredResult()).toMatchObject({ value: 9 });
  });

  test('counts if it arrives a day after the deadline', async () => {
    const phone = await recordOffline();
    phone.backend.clock.advanceTime(8 * DAY_MS);

    await phone.setOnline(true);

    expect(await phone.getStoredResult()).toMatchObject({ value: 9 });
  });

  test('is reported with the cause if it arrives after the grace period', async () => {
    const phone = await recordOffline();
    phone.backend.clock.advanceTime(9 * DAY_MS);

    await phone.setOnline(true);

    expect(
      await screen.findByText(/9 push-ups against rower42. This duel has expired./),
    ).toBeOnTheScreen();
  });

  test('is saved to the member’s history if it is rejected', async () => {
    const phone = await recordOffline();
    await phone.rival.social.cancelDuel(phone.duelId);

    await phone.setOnline(true);

    expect(phone.serverLog.listRecords('assessmentResults')).toMatchObject([
      { testCode: 'pushUp', rawValue: 9, cameraVerified: true },
    ]);
  });
});

describe('reminders', () => {
  async function openInvitation(profile?: Partial<Profile>) {
    const phone = await createChallengedPhone(profile);
    await phone.launchApp('/social');
    await screen.findByText('rower42 challenged you');
    await advanceTimers(0);
    return phone.services.notifications.scheduledById;
  }

  test('are scheduled 3 days and 1 day before the deadline', async () => {
    const scheduledById = await openInvitation();

    expect([...scheduledById.values()]).toMatchObject([
      { title: '3 days left in your duel', deliveryTime: new Date('2027-01-11T09:00') },
      { title: '1 day left in your duel', deliveryTime: new Date('2027-01-13T09:00') },
    ]);
  });

  test('are not scheduled when the preference is off', async () => {
    const scheduledById = await openInvitation({ hasDuelReminders: false });

    expect(scheduledById.size).toBe(0);
  });

  test('are cancelled when the duel is declined', async () => {
    const scheduledById = await openInvitation();

    await pressButton('Decline');
    await pressButton('Decline duel');
    await screen.findByText('Declined');

    expect(scheduledById.size).toBe(0);
  });
});
