import type { CollectionName } from '@fettle/domain/sync';
import { act } from '@testing-library/react-native';
import { buildWorkoutInProgress, type WorkoutOptions } from '../../support/records/workout.ts';
import { advanceTimers, pressButton, renderApp } from '../support/app.tsx';

type AppOptions = NonNullable<Parameters<typeof renderApp>[1]>;
type Phone = Awaited<ReturnType<typeof renderApp>>;

const TAP_GUARD_MS = 400;
const SYNC_DELAY_MS = 1000;

/** Opens a workout that started an hour ago. By default it has 3 × 8 squats at 60 kg. */
export async function openWorkout(
  workoutOptions: WorkoutOptions = {},
  { changes = [], ...appOptions }: AppOptions = {},
) {
  const startedAt = new Date('2027-01-07T08:00').toISOString();
  const workout = buildWorkoutInProgress({ startedAt, ...workoutOptions });
  const path = `/workout/${workout.session.id}`;
  const phone = await renderApp(path, { ...appOptions, changes: [...changes, ...workout.changes] });
  return { ...phone, restartApp: () => phone.launchApp(path) };
}

/** Presses a button, then waits until the footer accepts taps again. */
export async function pressAndWait(name: string | RegExp) {
  await pressButton(name);
  await advanceTimers(TAP_GUARD_MS);
}

export async function listSyncedRecords<Name extends CollectionName>(
  phone: Phone,
  collection: Name,
) {
  // A workout in progress syncs after a long delay, or on reconnect.
  const { connectivity } = phone.services;
  if (connectivity.isOnline()) {
    await act(() => {
      connectivity.setOnline(false);
      connectivity.setOnline(true);
    });
  }
  await advanceTimers(SYNC_DELAY_MS);
  return phone.serverLog.listRecords(collection);
}
