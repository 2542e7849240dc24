import { createUpsert } from '@fettle/domain/sync';
import { expect, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { buildCalibration, buildPerformance } from '../../support/load-context.ts';
import { buildScoredResult } from '../../support/records/assessment.ts';
import { buildFinishedWorkout, buildWorkoutInProgress } from '../../support/records/workout.ts';
import { advanceTimers, pressButton, pressControl, renderApp } from '../support/app.tsx';
import { buildStoredPlanChange, THURSDAY_PROFILE as profile } from './support.ts';

test('the week strip names the state of each day', async () => {
  const { changes } = buildFinishedWorkout({ date: '2027-01-04', plannedDate: null });
  await renderApp('/', { profile, changes: [buildStoredPlanChange(), ...changes] });

  const days = await screen.findAllByRole('radio');

  expect(days.map((day) => day.props.accessibilityLabel)).toEqual([
    'Monday 4, done',
    'Tuesday 5, skipped',
    'Wednesday 6, rest day',
    'Today, workout planned',
    'Friday 8, rest day',
    'Saturday 9, workout planned',
    'Sunday 10, rest day',
  ]);
});

test('a member who joins on Thursday has not skipped Tuesday', async () => {
  await renderApp('/', { profile });

  expect(await screen.findByRole('radio', { name: 'Tuesday 5, rest day' })).toBeOnTheScreen();
});

test('the card says that it offers a missed workout', async () => {
  await renderApp('/', { profile, changes: [buildStoredPlanChange()] });

  expect(await screen.findByText('Moved from Tuesday.')).toBeOnTheScreen();
});

test('tapping a later day previews its workout', async () => {
  await renderApp('/', { profile });

  await pressControl('radio', /Saturday 9/);

  expect(screen.getByRole('heading', { name: 'Full body B' })).toBeOnTheScreen();
});

test.each(['High intensity', 'Last effort 7: you had more to give', '3 × 8 · 65 kg'])(
  'after an easy session the card shows "%s"',
  async (expected) => {
    await renderApp('/', { profile, changes: buildFinishedWorkout().changes });

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  },
);

test('a screening flag caps the card at moderate intensity', async () => {
  await renderApp('/', {
    profile: { ...profile, screeningFlags: ['injury'] },
    changes: buildFinishedWorkout().changes,
  });

  expect(await screen.findByText('Moderate intensity')).toBeOnTheScreen();
});

test.each(['/', '/plan-settings'])(
  'a screening flag shows the advice banner at %s',
  async (path) => {
    await renderApp(path, { profile: { screeningFlags: ['injury'] } });

    expect(await screen.findByText('Check with a health professional')).toBeOnTheScreen();
  },
);

test('the card names the focus that the workout includes', async () => {
  const result = buildScoredResult({ testCode: 'singleLegStanceEyesClosed', rawValue: 3 });
  await renderApp('/', {
    profile,
    changes: [createUpsert('assessmentResults', result)],
  });

  expect(await screen.findByText(/Includes work on your focus: balance/)).toBeOnTheScreen();
});

test('a new member is prompted to calibrate', async () => {
  await renderApp('/', { profile });

  expect(await screen.findByText('Find your starting loads')).toBeOnTheScreen();
});

function openAfterYearOff(calibratedAt: string) {
  const { changes } = buildPerformance({}, { date: '2025-11-04' });
  const calibration = createUpsert('calibrations', buildCalibration({ at: calibratedAt }));
  return renderApp('/', { profile, changes: [...changes, calibration] });
}

test('a member is prompted to calibrate again after a year off', async () => {
  await openAfterYearOff('2025-10-01T08:00:00.000Z');

  expect(
    await screen.findByRole('button', { name: /squats here were over a year ago/ }),
  ).toBeOnTheScreen();
});

test('a new calibration ends the prompt after a year off', async () => {
  await openAfterYearOff('2027-01-06T08:00:00.000Z');
  await screen.findByText('Your plan');

  expect(screen.queryByText('Find your starting loads')).toBeNull();
});

test('a member without weights is not prompted to calibrate', async () => {
  await renderApp('/', { profile: { ...profile, equipment: ['bands'] } });
  await screen.findByText('Your plan');

  expect(screen.queryByText('Find your starting loads')).toBeNull();
});

test('a workout in progress replaces the start button', async () => {
  await renderApp('/', { profile, changes: buildWorkoutInProgress().changes });
  await screen.findByRole('button', { name: 'Resume' });

  expect(screen.queryByRole('button', { name: 'Start workout' })).toBeNull();
});

test('a finished day offers a second workout', async () => {
  await renderApp('/', { profile, changes: buildFinishedWorkout({ date: '2027-01-07' }).changes });

  expect(await screen.findByRole('button', { name: 'Train again' })).toBeEnabled();
});

test('a started session stores the check-ins and their intensity', async () => {
  const phone = await renderApp('/', { profile });
  await pressControl('checkbox', 'Tired');

  await pressButton('Start workout');

  const { store } = await phone.openStoredSession();
  expect(await store.loadRecords('trainingSessions')).toMatchObject([
    { plannedDate: '2027-01-07', intensity: 'low', adjustments: ['tired'] },
  ]);
});

test('a spoken check-in swaps the suggested exercises', async () => {
  const { services } = await renderApp('/', { profile });
  await pressButton('Talk to the coach');

  await act(() => services.speechRecognizer.hearSpeech('hey coach I’m at home today'));
  await advanceTimers(2000);

  expect(screen.getByText('Bodyweight squat')).toBeOnTheScreen();
});

test('a check-in survives a restart', async () => {
  const phone = await renderApp('/', { profile });
  await pressControl('checkbox', 'At home');

  await phone.launchApp();

  expect(await screen.findByText('Bodyweight squat')).toBeOnTheScreen();
});

test('a check-in can be removed before the workout starts', async () => {
  await renderApp('/', { profile });
  await pressControl('checkbox', 'At home');

  await pressControl('checkbox', 'At home');

  expect(screen.getByText('Back squat')).toBeOnTheScreen();
});

test('a check-in ends at midnight', async () => {
  await renderApp('/', { profile, currentTime: '2027-01-07T23:59' });
  await pressControl('checkbox', 'Tired');

  await advanceTimers(70_000);

  expect(screen.getByRole('checkbox', { name: 'Tired' })).not.toBeChecked();
});

test('a rest day says that it offers the workout of the next day', async () => {
  await renderApp('/');

  expect(await screen.findByText(/^This is tomorrow’s workout/)).toBeOnTheScreen();
});

test('a check-in renames the workout that a rest day offers', async () => {
  await renderApp('/');

  await pressControl('checkbox', 'I have a cold');

  expect(await screen.findByText('Gentle mobility')).toBeOnTheScreen();
});
