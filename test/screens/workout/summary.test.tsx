import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { buildPerformance } from '../../support/load-context.ts';
import { buildSessionExercise, type Workout } from '../../support/records/workout.ts';
import {
  pressAsSecondTap,
  pressButton,
  pressControl,
  renderApp,
  typeText,
} from '../support/app.tsx';
import { listSyncedRecords, openWorkout } from './support.ts';

function openSummary({ session, changes }: Workout = buildPerformance({})) {
  return renderApp(`/summary/${session.id}`, { changes });
}

async function changeSquatLoad(text: string) {
  await pressButton('Change Back squat');
  await typeText('Load', text);
  await pressButton('Save');
}

test('shows the volume without warm-ups', async () => {
  await openSummary(buildPerformance({}, { sets: [{ kind: 'warmUp' }, {}, {}, {}] }));

  expect(await screen.findByText('1,440 kg')).toBeOnTheScreen();
});

test('shows the next load with its reason', async () => {
  await openSummary();

  expect(await screen.findByText('60 → 65 kg')).toBeOnTheScreen();
  expect(screen.getByText('Every set at effort 8 or below')).toBeOnTheScreen();
});

test('shows a personal record after finishing', async () => {
  await openWorkout(
    { sets: [{}, {}, {}] },
    { changes: buildPerformance({ targetKg: 55 }).changes },
  );

  await pressButton('Finish workout');

  expect(await screen.findByText('Back squat, 8 reps at 60 kg')).toBeOnTheScreen();
});

test('one rating applies only to the unrated sets of the exercise', async () => {
  const phone = await openSummary(
    buildPerformance({}, { sets: [{ rpe: 6 }, { rpe: null }, { rpe: null }] }),
  );

  await pressControl('radio', 'Effort 8');

  expect(await listSyncedRecords(phone, 'setLogs')).toMatchObject([
    { rpe: 6 },
    { rpe: 8 },
    { rpe: 8 },
  ]);
});

test('rating unrated sets raises the next load', async () => {
  await openSummary(buildPerformance({}, { sets: [{}, {}, { rpe: null }] }));

  await pressControl('radio', 'Effort 7');

  expect(screen.getByText('60 → 65 kg')).toBeOnTheScreen();
});

test('the next load is for the rep target of the current goal', async () => {
  await openSummary(buildPerformance({ targetReps: 6, targetKg: 95 }));

  expect(await screen.findByText('95 → 92.5 kg')).toBeOnTheScreen();
});

test('the second tap of a double tap on Finish does not close the summary', async () => {
  await openWorkout({ sets: [{}, {}, {}] });

  await pressButton('Finish workout');
  await pressAsSecondTap('Done');

  expect(screen.getByText('Workout complete')).toBeOnTheScreen();
});

test('the Workout tab reopens the summary of an unrated workout', async () => {
  const { changes } = buildPerformance({}, { date: '2027-01-07', sets: [{ rpe: null }] });
  await renderApp('/', { changes });

  await pressButton('Rate your effort');

  expect(await screen.findByText('1 to rate')).toBeOnTheScreen();
});

test('the member can change the next load', async () => {
  await openSummary();

  await changeSquatLoad('62,5');

  expect(screen.getByText('60 → 62.5 kg')).toBeOnTheScreen();
});

test('a next load under the empty bar is rejected', async () => {
  await openSummary();

  await changeSquatLoad('15');

  expect(screen.getByText('Enter 20 to 500 kg')).toBeOnTheScreen();
});

test('the member can return to the suggested load', async () => {
  await openSummary();
  await changeSquatLoad('50');

  await pressButton('Change Back squat');
  await pressButton('Use Fettle’s suggestion');

  expect(screen.getByText('60 → 65 kg')).toBeOnTheScreen();
});

test('a miss with the empty bar offers an easier exercise', async () => {
  await openSummary(buildPerformance({ targetKg: 20 }, { sets: [{ reps: 4 }] }));

  await pressButton('Try goblet squats instead');

  expect(screen.getByText('Goblet squat')).toBeOnTheScreen();
});

test('the member can decline a harder variant', async () => {
  await openSummary(buildPerformance({ code: 'kneePushUp', targetReps: 16, targetKg: 0 }));

  await pressButton('Stay with knee push-ups');

  expect(screen.getByText('Hold at 16 reps')).toBeOnTheScreen();
});

test('shares the workout as an image', async () => {
  const { services } = await openSummary();

  await pressButton('Share workout');
  await pressButton('Share');

  expect(services.sharing.sharedViewTitles).toEqual(['Share workout']);
});

test('lists a skipped exercise, and counts its sets as planned', async () => {
  const skipped = buildSessionExercise({ code: 'benchPress', isSkipped: true });
  const exercises = [buildSessionExercise({ targetSets: 1 }), skipped];
  await openWorkout({ exercises });
  await pressButton('Log set');

  await pressButton('Finish workout');

  expect(await screen.findByText('1 of 4')).toBeOnTheScreen();
  expect(screen.getByText('Skipped')).toBeOnTheScreen();
});

test('shows the rep range that follows a large step', async () => {
  await openSummary(buildPerformance({ code: 'dumbbellCurl', targetReps: 15, targetKg: 10 }));

  expect(await screen.findByText('9–15 reps')).toBeOnTheScreen();
});

test('the summary of a walk alone lists the walk and its time', async () => {
  const walk = { code: 'briskWalk', role: 'conditioning', targetSets: 1, targetKg: 0 } as const;

  await openSummary(buildPerformance(walk, { sets: [{ reps: 1200, rpe: null }] }));

  expect(await screen.findByText('Brisk walk')).toBeOnTheScreen();
  expect(screen.getByText('20 min')).toBeOnTheScreen();
});
