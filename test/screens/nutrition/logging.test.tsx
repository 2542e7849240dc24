import { createEatenEntry } from '@fettle/domain/nutrition';
import { createUpsert } from '@fettle/domain/sync';
import { expect, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { buildFoodLog, buildNutritionPlan } from '../../support/records/nutrition.ts';
import {
  advanceTimers,
  pressAsSecondTap,
  pressButton,
  pressControl,
  renderApp,
  typeText,
} from '../support/app.tsx';

const DAY_MS = 86_400_000;
const PLAN = buildNutritionPlan();
const LUNCH = PLAN.meals[1]!;
const LUNCH_TOGGLE = `Eaten: ${LUNCH.name}`;
const EATEN_LUNCH = createUpsert('foodLogs', buildFoodLog(createEatenEntry(LUNCH, PLAN.date)));
const CROISSANT = createUpsert('foodLogs', buildFoodLog({ name: 'Croissant', kcal: 230 }));

async function expectEatenKcal(kcal: number) {
  expect(await screen.findByLabelText(`${kcal} of 2,379 kcal eaten`)).toBeOnTheScreen();
}

async function typeSoupEntry() {
  await pressButton('Add food');
  await pressButton('Enter it yourself');
  await typeText('Name', 'Soup');
  await typeText('Calories', '300');
}

test('one tap logs a planned meal', async () => {
  await renderApp('/nutrition');

  await pressControl('checkbox', LUNCH_TOGGLE);

  await expectEatenKcal(LUNCH.kcal);
});

test('two taps within 200 ms log a meal once', async () => {
  await renderApp('/nutrition');

  await pressControl('checkbox', LUNCH_TOGGLE);
  await pressAsSecondTap(LUNCH_TOGGLE, 'checkbox');

  await expectEatenKcal(LUNCH.kcal);
});

test('a tap on an eaten meal removes its log', async () => {
  await renderApp('/nutrition', { changes: [EATEN_LUNCH] });

  await pressControl('checkbox', LUNCH_TOGGLE);

  await expectEatenKcal(0);
});

test('editing an eaten meal replaces its calories', async () => {
  await renderApp('/nutrition', { changes: [EATEN_LUNCH] });

  await pressButton(/Lunch ·/);
  await pressButton('Edit what you ate');
  await typeText('Calories', '740');
  await pressButton('Save');
  await pressButton('Back');

  await expectEatenKcal(740);
});

test('a search result fills in an entry', async () => {
  await renderApp('/nutrition');

  await pressButton('Add food');
  await typeText('Search foods', '2 bananas');
  await pressButton(/medium banana/);
  await pressButton('Add to log');

  await expectEatenKcal(210);
});

test('a new portion and amount recompute the calories', async () => {
  await renderApp('/food/add');
  await typeText('Search foods', 'banana');
  await pressButton(/medium banana/);

  await pressControl('radio', 'grams');
  await typeText('Amount', '200');

  expect(screen.getByLabelText('Calories')).toHaveDisplayValue('178');
});

test('an amount typed before its unit is kept', async () => {
  await renderApp('/nutrition');
  await pressButton('Add food');
  await typeText('Search foods', 'banana');
  await pressButton(/medium banana/);

  await typeText('Amount', '200');
  await pressControl('radio', 'grams');
  await pressButton('Add to log');

  await expectEatenKcal(178);
});

test('a recent food can be logged again', async () => {
  await renderApp('/nutrition', { changes: [CROISSANT] });

  await pressButton('Add food');
  await pressButton(/Croissant/);
  await pressButton('Add to log');

  await expectEatenKcal(460);
});

test('a decimal comma is stored as a fraction', async () => {
  const phone = await renderApp('/nutrition');

  await typeSoupEntry();
  await typeText('Protein', '12,5');
  await pressButton('Add to log');

  const { store } = await phone.openStoredSession();
  expect(await store.loadRecords('foodLogs')).toMatchObject([{ proteinG: 12.5 }]);
});

test('implausible calories show the accepted range', async () => {
  await renderApp('/nutrition');

  await typeSoupEntry();
  await typeText('Calories', '30000');
  await pressButton('Add to log');

  expect(await screen.findByText('Enter 0 to 5,000 kcal')).toBeOnTheScreen();
});

test('the form keeps its values when the last field loses focus', async () => {
  await renderApp('/nutrition');
  await typeSoupEntry();

  await fireEvent(screen.getByLabelText('Fat'), 'focus');
  await fireEvent(screen.getByLabelText('Fat'), 'blur');

  expect(screen.getByLabelText('Calories')).toHaveDisplayValue('300');
});

test('closing an edited form asks for confirmation', async () => {
  await renderApp('/nutrition');
  await typeSoupEntry();

  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('a failed write is reported in the open form', async () => {
  const phone = await renderApp('/nutrition');
  await typeSoupEntry();
  phone.keyValueStore.writeLimit = 0;

  await pressButton('Add to log');

  expect(await screen.findByText(/That wasn’t saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Soup');
});

test('deleting an entry removes its calories', async () => {
  await renderApp('/nutrition', { changes: [CROISSANT] });

  await pressButton(/Croissant/);
  await pressButton('Delete');

  await expectEatenKcal(0);
});

test('a deletion can be undone', async () => {
  await renderApp('/nutrition', { changes: [CROISSANT] });
  await pressButton(/Croissant/);
  await pressButton('Delete');

  await pressButton('Undo');

  await expectEatenKcal(230);
});

test('food logged after midnight for yesterday changes only yesterday’s total', async () => {
  await renderApp('/nutrition', { currentTime: '2027-01-07T00:10' });

  await typeSoupEntry();
  await pressButton('Previous day');
  await pressButton('Add to log');

  await expectEatenKcal(0);
  await pressButton('Previous day');
  await expectEatenKcal(300);
});

test('an entry moved to another day is stored once', async () => {
  const phone = await renderApp('/meals/2027-01-07/lunch', { changes: [EATEN_LUNCH] });

  await pressButton('Edit what you ate');
  await pressButton('Previous day');
  await pressButton('Save');

  const { store } = await phone.openStoredSession();
  expect(await store.loadRecords('foodLogs')).toMatchObject([{ date: '2027-01-06' }]);
});

test('after two days in the background, the form uses the new date', async () => {
  const phone = await renderApp('/nutrition');
  await pressButton('Previous day');

  phone.services.clock.advanceTime(2 * DAY_MS);
  await advanceTimers(10_000);
  await typeSoupEntry();

  expect(screen.getByRole('button', { name: 'Today, 9 Jan' })).toBeOnTheScreen();
});

test('the date picker opens a day in an earlier year', async () => {
  const log = buildFoodLog({ date: '2026-03-14', name: 'Birthday cake' });
  await renderApp('/nutrition', { changes: [createUpsert('foodLogs', log)] });

  await pressButton('Today, 7 Jan');
  await typeText('Date', '2026-03-14');
  await pressButton('Use this day');

  expect(await screen.findByText('Birthday cake')).toBeOnTheScreen();
});

test('an entry logged in grams is edited in grams', async () => {
  await renderApp('/nutrition');
  await pressButton('Add food');
  await typeText('Search foods', '150 g rice');
  await pressButton(/White rice, cooked/);
  await pressButton('Add to log');

  await pressButton(/White rice, cooked/);
  await typeText('Amount', '200');
  await pressButton('Save');

  await expectEatenKcal(260);
});

test('a tap on the selected unit keeps the amount', async () => {
  await renderApp('/food/add');
  await typeText('Search foods', '150 g rice');
  await pressButton(/White rice, cooked/);

  await pressControl('radio', 'grams');

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('150');
});

test('energy typed in kilojoules is logged in kilocalories', async () => {
  await renderApp('/nutrition');
  await typeSoupEntry();

  await typeText('Calories', '1046');
  await pressControl('radio', 'kJ');
  await pressButton('Add to log');

  await expectEatenKcal(250);
});

test('more protein than the calories can hold gets a message', async () => {
  await renderApp('/nutrition');
  await typeSoupEntry();

  await typeText('Protein', '900');
  await pressButton('Add to log');

  expect(await screen.findByText(/is about 3,600 kcal/)).toBeOnTheScreen();
});

test('an eaten meal stays ticked after a move to another slot', async () => {
  await renderApp('/nutrition', { changes: [EATEN_LUNCH] });

  await pressButton(/Lunch ·/);
  await pressButton('Edit what you ate');
  await pressControl('radio', 'Dinner');
  await pressButton('Save');
  await pressButton('Back');

  expect(await screen.findByRole('checkbox', { name: LUNCH_TOGGLE })).toBeChecked();
});
