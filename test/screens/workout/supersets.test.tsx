import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { buildSessionExercise } from '../../support/records/workout.ts';
import { pressButton, typeText } from '../support/app.tsx';
import { openWorkout, pressAndWait } from './support.ts';

const exercises = ['benchPress', 'barbellRow'].map((code) =>
  buildSessionExercise({ code, supersetNo: 1, restSeconds: 90 }),
);

test('the first exercise of a round announces no rest', async () => {
  await openWorkout({ exercises });

  expect(await screen.findByText('Superset: no rest after')).toBeOnTheScreen();
});

test('an exercise whose partner was skipped announces its rest', async () => {
  await openWorkout({ exercises });

  await pressButton('Skip exercise');

  expect(await screen.findByText('Then rest 1:30')).toBeOnTheScreen();
});

test('the rest offers a lighter load after a miss earlier in the round', async () => {
  await openWorkout({ exercises });
  await typeText('Reps', '5');
  await pressAndWait('Log set');
  await pressAndWait('Log set');

  await pressAndWait('Try 55 kg');

  expect(screen.getByText('8 reps at 55 kg')).toBeOnTheScreen();
});
