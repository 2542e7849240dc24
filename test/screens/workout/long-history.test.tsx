import { addCalendarDays } from '@fettle/domain/common';
import { expect, jest, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { buildPerformance } from '../../support/load-context.ts';
import { buildWorkoutInProgress, type Workout } from '../../support/records/workout.ts';
import { advanceTimers, createSignedInPhone, pressButton } from '../support/app.tsx';
import { listSyncedRecords } from './support.ts';

const FRIDAY_MORNING = '2027-01-08T09:00';
const FIRST_HALF_OF_2026_PATTERN = /records:\w+:2026-0[1-6]$/;

/** Builds a session of face pulls for every third day of the past year. */
function buildYearOfWorkouts() {
  return Array.from({ length: 120 }, (_, index) =>
    buildPerformance(
      { code: 'facePull' },
      { date: addCalendarDays('2027-01-02', -3 * index), sets: [{}] },
    ),
  );
}

async function launchWith(path: string, workouts: Workout[]) {
  const changes = workouts.flatMap((workout) => workout.changes);
  const phone = await createSignedInPhone({ changes, currentTime: FRIDAY_MORNING });
  const multiGet = jest.spyOn(phone.keyValueStore, 'multiGet');
  await phone.launchApp(path);

  function listOldPartitionReads() {
    return multiGet.mock.calls.flat(2).filter((key) => FIRST_HALF_OF_2026_PATTERN.test(key));
  }
  return { ...phone, listOldPartitionReads };
}

test('the Workout tab reads no old month for exercises that were never performed', async () => {
  const { listOldPartitionReads } = await launchWith('/', buildYearOfWorkouts());

  await screen.findByText('Back squat');

  expect(listOldPartitionReads()).toEqual([]);
});

test('a workout starts with the load from a session many months ago, less 25%', async () => {
  const oldSquats = buildPerformance({ targetKg: 95, targetReps: 8 }, { date: '2026-02-01' });
  const phone = await launchWith('/', [oldSquats, ...buildYearOfWorkouts()]);

  await pressButton('Start workout');

  const sessions = await listSyncedRecords(phone, 'trainingSessions');
  expect(sessions.at(-1)?.exercises[0]).toMatchObject({ code: 'backSquat', targetKg: 75 });
});

test('logging a set reads no old month', async () => {
  const workout = buildWorkoutInProgress();
  const { listOldPartitionReads } = await launchWith(`/workout/${workout.session.id}`, [
    workout,
    ...buildYearOfWorkouts(),
  ]);

  await pressButton('Log set');

  expect(listOldPartitionReads()).toEqual([]);
});

test('History opens without reading old months', async () => {
  const { listOldPartitionReads } = await launchWith('/history', buildYearOfWorkouts());

  await screen.findByText('Saturday 2 January');

  expect(listOldPartitionReads()).toEqual([]);
});

test('History reads older months at the end of the list', async () => {
  const { listOldPartitionReads } = await launchWith('/history', buildYearOfWorkouts());

  await fireEvent(await screen.findByText('Saturday 2 January'), 'endReached');
  await advanceTimers(0);

  expect(listOldPartitionReads()).toEqual([expect.stringContaining('trainingSessions:2026-06')]);
});
