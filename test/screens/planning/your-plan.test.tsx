import { planWeek } from '@fettle/domain/planning';
import { createUpsert } from '@fettle/domain/sync';
import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { buildRecordFields } from '../../support/records/common.ts';
import { buildBlock, buildWeekPlanInput } from '../../support/records/planning.ts';
import { buildFinishedWorkout } from '../../support/records/workout.ts';
import { pressButton, pressControl, renderApp, typeText } from '../support/app.tsx';
import { THURSDAY_PROFILE as profile } from './support.ts';

/** Builds the plan and a finished workout of an earlier week. */
function buildTrainedWeek(weekNumber: number, weekStart = '2026-12-28') {
  const plan = planWeek(
    buildWeekPlanInput(profile, { today: weekStart, block: buildBlock({ weekNumber }) }),
  );
  return [
    createUpsert('plans', { ...plan, updatedAt: plan.createdAt }),
    ...buildFinishedWorkout({ date: weekStart }).changes,
  ];
}

function buildSwim() {
  return createUpsert('activities', {
    ...buildRecordFields(),
    date: '2027-01-05',
    type: 'swim',
    durationMin: 40,
  });
}

test('the caption of the week strip opens the plan', async () => {
  await renderApp('/', { profile, changes: buildTrainedWeek(2) });

  await pressButton(/See plan/);

  expect(await screen.findByRole('heading', { name: 'Week 3 of 8' })).toBeOnTheScreen();
});

test('the block continues from a plan that is months old', async () => {
  await renderApp('/plan', { profile, changes: buildTrainedWeek(4, '2026-06-01') });

  expect(await screen.findByRole('heading', { name: 'Week 5 of 8' })).toBeOnTheScreen();
});

test('the plan gives the reason for the easier week', async () => {
  await renderApp('/plan', { profile, changes: buildTrainedWeek(7) });

  expect(await screen.findByText(/so that you’re fresh for your check-up/)).toBeOnTheScreen();
});

test.each(['Low intensity', 'Easier week: shorter sets'])(
  'the suggested session of the easier week shows "%s"',
  async (text) => {
    await renderApp('/', { profile, changes: buildTrainedWeek(7) });

    expect(await screen.findByText(text)).toBeOnTheScreen();
  },
);

test('the easier week suggests the usual load for fewer reps', async () => {
  await renderApp('/', { profile, changes: buildTrainedWeek(7) });

  expect(await screen.findByText('2 × 6 · 60 kg')).toBeOnTheScreen();
});

test('a tired check-in lowers the load of the easier week', async () => {
  await renderApp('/', { profile, changes: buildTrainedWeek(7) });

  await pressControl('checkbox', 'Tired');

  expect(await screen.findByText('2 × 8 · 52.5 kg')).toBeOnTheScreen();
});

test('a short bodyweight workout of a peak week goes from one lift straight to the next', async () => {
  await renderApp('/', {
    profile: { ...profile, equipment: [], sessionMin: 20 },
    changes: buildTrainedWeek(4),
  });
  await pressButton('Start workout');

  await pressButton('Log set');

  expect(await screen.findByRole('heading', { name: 'Knee push-up' })).toBeOnTheScreen();
});

test('skipping the easier week starts the next block', async () => {
  await renderApp('/plan', { profile, changes: buildTrainedWeek(7) });

  await pressButton('Skip the easier week');
  await pressButton('Start next block');

  expect(await screen.findByText('General fitness · Block 2')).toBeOnTheScreen();
});

test('a chosen focus adds its exercise to the workouts', async () => {
  await renderApp('/plan', { profile });
  await pressButton('Choose a focus');
  await pressControl('checkbox', /Flexibility/);
  await pressButton('Save');

  await pressButton(/Full body A/);

  expect(await screen.findByText('Hamstring stretch')).toBeOnTheScreen();
});

test('a logged activity counts towards the week’s minutes', async () => {
  await renderApp('/plan', { profile, changes: [buildSwim()] });
  await pressButton('Log activity');
  await typeText('Minutes', '35');

  await pressButton('Save');

  expect(await screen.findByText('75 of 150 min')).toBeOnTheScreen();
});

test('an edit replaces the minutes of an activity', async () => {
  await renderApp('/plan', { profile, changes: [buildSwim()] });
  await pressButton(/Swim/);
  await typeText('Minutes', '20');

  await pressButton('Save');

  expect(await screen.findByText('20 of 150 min')).toBeOnTheScreen();
});

test('a deleted activity no longer counts', async () => {
  await renderApp('/plan', { profile, changes: [buildSwim()] });
  await pressButton(/Swim/);

  await pressButton('Delete activity');

  expect(await screen.findByText('0 of 150 min')).toBeOnTheScreen();
});
