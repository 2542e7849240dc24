import { createEatenEntry } from '@fettle/domain/nutrition';
import { WEEKDAYS } from '@fettle/domain/profile';
import { createUpsert } from '@fettle/domain/sync';
import { expect, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import {
  buildEnergyHistory,
  buildFoodLog,
  buildNutritionPlan,
} from '../../support/records/nutrition.ts';
import { pressButton, pressControl, renderApp } from '../support/app.tsx';

const DAY_MS = 86_400_000;
const SALMON_PLAN = createUpsert(
  'nutritionPlans',
  buildNutritionPlan({ code: 'dinner', recipeCode: 'salmonPotatoes' }),
);

async function changeGoalToFatLoss() {
  await act(async () => router.push('/plan-settings'));
  await pressControl('radio', /Fat loss/);
  await pressButton('Save');
}

test('a new goal gives the same target on the tab and on the targets screen', async () => {
  await renderApp('/nutrition');

  await changeGoalToFatLoss();

  expect(await screen.findByText('of 1,903 kcal')).toBeOnTheScreen();
  await pressButton(/How this is worked out/);
  expect(await screen.findByText('1,903 kcal')).toBeOnTheScreen();
});

test('yesterday keeps its target after a new goal', async () => {
  const phone = await renderApp('/nutrition');
  phone.services.clock.advanceTime(DAY_MS);
  await phone.launchApp('/nutrition');

  await changeGoalToFatLoss();
  await pressButton('Previous day');

  expect(await screen.findByText('of 2,379 kcal')).toBeOnTheScreen();
});

test('the day on which the goal changed keeps the new target', async () => {
  const phone = await renderApp('/nutrition');
  await changeGoalToFatLoss();

  phone.services.clock.advanceTime(DAY_MS);
  await phone.launchApp('/nutrition');
  await pressButton('Previous day');

  expect(await screen.findByText('of 1,903 kcal')).toBeOnTheScreen();
});

test('yesterday has the target of a goal that changed while the tab was closed', async () => {
  const phone = await renderApp('/nutrition');
  phone.services.clock.advanceTime(DAY_MS);
  await phone.launchApp('/assess');
  await changeGoalToFatLoss();

  phone.services.clock.advanceTime(2 * DAY_MS);
  await phone.launchApp('/nutrition');
  await pressButton('Previous day');

  expect(await screen.findByText('of 1,903 kcal')).toBeOnTheScreen();
});

test('a new allergy removes a meal from today’s plan', async () => {
  await renderApp('/nutrition', { changes: [SALMON_PLAN] });

  await pressButton(/Diet and allergies/);
  await pressControl('checkbox', 'Fish');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: /Dinner/ })).not.toHaveTextContent(/Salmon/);
});

test('a swap made offline is kept after a restart', async () => {
  const phone = await renderApp('/meals/2027-01-08/dinner');
  await act(async () => phone.services.connectivity.setOnline(false));

  await pressButton('Swap');
  await pressButton(/Smoky plant chilli/);
  await phone.launchApp('/meals/week');

  expect(await screen.findByText('Smoky plant chilli')).toBeOnTheScreen();
});

test('next week has seven dinners', async () => {
  await renderApp('/meals/week');

  await pressControl('radio', 'Next week');

  expect(await screen.findAllByText(/^Dinner ·/)).toHaveLength(7);
});

test('a recipe uses ounces for a user with imperial units', async () => {
  await renderApp('/meals/2027-01-07/dinner', {
    profile: { units: 'imperial' },
    changes: [SALMON_PLAN],
  });

  expect(await screen.findAllByText(/ oz$/)).toHaveLength(3);
});

test('a future meal cannot be marked as eaten', async () => {
  await renderApp('/nutrition');

  await pressButton('Next day');

  expect(screen.queryByRole('checkbox')).toBeNull();
});

test('a day that misses its targets says so', async () => {
  await renderApp('/nutrition', {
    profile: { goalPath: 'muscleGain', heightCm: 230, weightKg: 300, trainingWeekdays: WEEKDAYS },
  });

  expect(await screen.findByText(/kcal under your target/)).toBeOnTheScreen();
});

test('a user with a screening flag sees the advice banner', async () => {
  await renderApp('/nutrition', { profile: { screeningFlags: ['glp1'] } });

  expect(await screen.findByText(/Ask a doctor or dietitian/)).toBeOnTheScreen();
});

test('a fat loss goal is labelled as a pregnancy plan during pregnancy', async () => {
  await renderApp('/nutrition', {
    profile: { goalPath: 'fatLoss', screeningFlags: ['pregnancy'] },
  });

  expect(await screen.findByText('Pregnancy plan')).toBeOnTheScreen();
});

test.each(['/meals/2027-01-07/brunch', '/meals/someday/dinner'])(
  '%s explains that the meal does not exist',
  async (path) => {
    await renderApp(path);

    expect(await screen.findByText('That meal isn’t in your plan')).toBeOnTheScreen();
  },
);

test('a goal adjustment of zero has no sign', async () => {
  await renderApp('/meals/targets', { profile: { goalPath: 'general' } });

  expect(await screen.findByText('0')).toBeOnTheScreen();
});

test('a dislike removes a meal from today’s plan', async () => {
  await renderApp('/nutrition', { changes: [SALMON_PLAN] });

  await pressButton(/Diet and allergies/);
  await pressButton(/Foods you dislike/);
  await pressControl('checkbox', 'Salmon');
  await pressButton('Done');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: /Dinner/ })).not.toHaveTextContent(/Salmon/);
});

test('a week is stored when it is shown', async () => {
  const phone = await renderApp('/meals/week');

  const { store } = await phone.openStoredSession();

  expect(await store.loadRecords('weekMenus')).toMatchObject([{ weekStart: '2027-01-04' }]);
});

test('a low intake on GLP-1 therapy shows a prompt', async () => {
  const { logs } = buildEnergyHistory({ dayCount: 3, dailyKcal: 900 });

  await renderApp('/nutrition', {
    profile: { screeningFlags: ['glp1'] },
    changes: logs.map((log) => createUpsert('foodLogs', log)),
  });

  expect(await screen.findByText('You may be eating too little')).toBeOnTheScreen();
});

test('a shopping tick made offline is kept after a restart', async () => {
  const phone = await renderApp('/meals/shopping');
  await act(async () => phone.services.connectivity.setOnline(false));

  await pressControl('checkbox', /Olive oil/);
  await phone.launchApp('/meals/shopping');

  expect(await screen.findByRole('checkbox', { name: /Olive oil/ })).toBeChecked();
});

test('the shopping list is shared as text', async () => {
  const phone = await renderApp('/meals/shopping');

  await pressButton('Share list');

  expect(phone.services.sharing.sharedTexts).toEqual([
    expect.stringContaining('• Olive oil: 1 bottle'),
  ]);
});

test('a meal that two other phones ticked is logged once after a sync', async () => {
  const { date, meals } = SALMON_PLAN.record;
  const entry = createEatenEntry(meals[0]!, date);
  const ticks = [entry, entry].map((tick) => createUpsert('foodLogs', buildFoodLog(tick)));

  const phone = await renderApp('/nutrition', { changes: [SALMON_PLAN, ...ticks] });

  const { store } = await phone.openStoredSession();
  expect(await store.loadRecords('foodLogs')).toHaveLength(1);
});
