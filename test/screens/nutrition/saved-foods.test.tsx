import { createUpsert } from '@fettle/domain/sync';
import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { buildFoodLog, buildSavedFood } from '../../support/records/nutrition.ts';
import { pressButton, pressControl, renderApp, typeText } from '../support/app.tsx';

const SEED_LOAF = createUpsert('savedFoods', buildSavedFood());
const YESTERDAY_BREAKFAST = [
  buildFoodLog({ date: '2027-01-06', slot: 'breakfast', name: 'Croissant', kcal: 230 }),
  buildFoodLog({ date: '2027-01-06', slot: 'breakfast', name: 'Latte', kcal: 150 }),
].map((log) => createUpsert('foodLogs', log));

async function openSource(name: string) {
  await pressButton('Add food');
  await pressControl('radio', name);
}

test('an own food is logged by weight', async () => {
  await renderApp('/nutrition');
  await openSource('My foods');
  await pressButton('New food');
  await typeText('Name', 'Zesty flapjack');
  await typeText('Serving weight', '100');
  await typeText('Calories', '440');
  await pressButton('Save');

  await typeText('Search foods', '50 g zesty');
  await pressButton(/^Zesty flapjack/);
  await pressButton('Add to log');

  expect(await screen.findByLabelText('220 of 2,379 kcal eaten')).toBeOnTheScreen();
});

test('an own food can be edited', async () => {
  await renderApp('/nutrition', { changes: [SEED_LOAF] });
  await openSource('My foods');

  await pressButton('Edit Seed loaf');
  await typeText('Calories', '320');
  await pressButton('Save');

  expect(await screen.findByText('1 serving · 320 kcal')).toBeOnTheScreen();
});

test('an own food can be deleted', async () => {
  await renderApp('/nutrition', { changes: [SEED_LOAF] });
  await openSource('My foods');

  await pressButton('Edit Seed loaf');
  await pressButton('Delete');

  expect(await screen.findByText('Keep your regulars here')).toBeOnTheScreen();
});

test('a meal is copied from yesterday', async () => {
  await renderApp('/nutrition', { changes: YESTERDAY_BREAKFAST });
  await openSource('Past meals');

  await pressButton(/Breakfast · 380 kcal/);
  await pressButton('Add to log');

  expect(await screen.findByLabelText('380 of 2,379 kcal eaten')).toBeOnTheScreen();
});

test('a saved meal logs all its foods', async () => {
  await renderApp('/nutrition', { changes: YESTERDAY_BREAKFAST });
  await openSource('Past meals');
  await pressButton('Save breakfast as a meal');
  await typeText('Name', 'Café order');
  await pressButton('Save');

  await pressControl('radio', 'My foods');
  await pressButton(/^Café order/);
  await pressButton('Add to log');

  expect(await screen.findByLabelText('380 of 2,379 kcal eaten')).toBeOnTheScreen();
});
