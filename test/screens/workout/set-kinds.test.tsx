import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { buildPerformance, repeatSet } from '../../support/load-context.ts';
import { buildSessionExercise } from '../../support/records/workout.ts';
import { pressButton, renderApp, typeText } from '../support/app.tsx';
import { listSyncedRecords, openWorkout } from './support.ts';

const PULL_UP = { code: 'pullUp', targetKg: 0 };

function openAssistedHistory() {
  const { changes } = buildPerformance(PULL_UP, { sets: repeatSet({ assistanceKg: 30 }) });
  return renderApp('/exercises/pullUp', { changes });
}

test('an edit removes a set’s assistance', async () => {
  const phone = await openWorkout({
    exercises: [buildSessionExercise(PULL_UP)],
    sets: [{ assistanceKg: 2.5 }, { assistanceKg: null }],
  });
  await pressButton(/2.5 kg assist/);

  await pressButton('Decrease assistance');
  await pressButton('Remove assistance');
  await pressButton('Save');

  expect(await listSyncedRecords(phone, 'setLogs')).toMatchObject([
    { assistanceKg: null },
    { assistanceKg: null },
  ]);
});

test('an assisted exercise charts its assistance', async () => {
  await openAssistedHistory();

  expect(await screen.findByText('Least assistance in kg')).toBeOnTheScreen();
});

test('the member can choose the next assistance', async () => {
  await openAssistedHistory();
  await pressButton('Change Pull-up');

  await typeText('Assistance', '20');
  await pressButton('Save');

  expect(await screen.findByText('30 → 20 kg assist')).toBeOnTheScreen();
});
