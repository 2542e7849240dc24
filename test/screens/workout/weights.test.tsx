import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import {
  buildDumbbellInventory,
  buildInventory,
  buildPerformance,
  repeatSet,
} from '../../support/load-context.ts';
import { buildSessionExercise } from '../../support/records/workout.ts';
import { pressButton, pressControl, renderApp, typeText } from '../support/app.tsx';
import { openWorkout } from './support.ts';

const ROW = { code: 'dumbbellRow', targetReps: 10, targetKg: 5 };

test('listed dumbbells set the next load', async () => {
  const { launchApp } = await renderApp('/weights', { changes: buildPerformance(ROW).changes });

  await pressControl('radio', 'A few');
  await pressControl('checkbox', '5 kg dumbbell');
  await pressButton('Add a dumbbell');
  await typeText('Weight', '6,5');
  await pressButton('Done');
  await pressButton('Save');
  await launchApp('/exercises/dumbbellRow');

  expect(await screen.findByText('5 → 6.5 kg')).toBeOnTheScreen();
});

test('at home, the plus button moves to the next dumbbell that is there', async () => {
  await openWorkout(
    { exercises: [buildSessionExercise(ROW)], adjustments: ['atHome'] },
    { profile: { homeInventory: buildDumbbellInventory([5, 9]) } },
  );

  await pressButton('Increase load');

  expect(screen.getByLabelText('Load')).toHaveDisplayValue('9');
});

test('the summary records the step of a rack after an easy, lighter workout', async () => {
  const { session, changes } = buildPerformance(
    { ...ROW, targetKg: 12.5 },
    { sets: repeatSet({ kg: 12 }) },
  );
  await renderApp(`/summary/${session.id}`, { changes });

  await pressButton('Mine go up in steps of 2 kg');

  expect(screen.getByText('12 → 14 kg')).toBeOnTheScreen();
});

test('a next load between two of the member’s weights is rejected', async () => {
  const { session, changes } = buildPerformance({});
  await renderApp(`/summary/${session.id}`, { changes, profile: { inventory: buildInventory() } });

  await pressButton('Change Back squat');
  await typeText('Load', '61');
  await pressButton('Save');

  expect(screen.getByText('Your weights make 60 or 62.5 kg')).toBeOnTheScreen();
});

test('a member without a full gym is asked for their dumbbells with their equipment', async () => {
  const { launchApp } = await renderApp('/plan-settings', {
    changes: buildPerformance(ROW).changes,
    profile: { equipment: ['dumbbells'] },
  });

  await pressControl('checkbox', '5 kg dumbbell');
  await pressButton('Save');
  await launchApp('/exercises/dumbbellRow');

  expect(await screen.findByText('10 → 11 reps')).toBeOnTheScreen();
});
