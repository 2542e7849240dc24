import { createUpsert } from '@fettle/domain/sync';
import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { buildEnergyHistory } from '../../support/records/nutrition.ts';
import { pressButton, renderApp, typeText } from '../support/app.tsx';

function buildChanges(options: Parameters<typeof buildEnergyHistory>[0]) {
  const { weighIns, logs } = buildEnergyHistory(options);
  return [
    ...weighIns.map((weighIn) => createUpsert('bodyWeights', weighIn)),
    ...logs.map((log) => createUpsert('foodLogs', log)),
  ];
}

test('a weight logged in stones is listed in stones', async () => {
  await renderApp('/weight');

  await pressButton('Log weight');
  await pressButton('Use stones');
  await typeText('Weight, stones', '12');
  await typeText('Weight, pounds', '7');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: /Today.*12 st 7 lb/ })).toBeOnTheScreen();
});

test('a weight saved in Settings is in the log', async () => {
  const phone = await renderApp('/settings/body');

  await typeText('Weight', '78,4');
  await pressButton('Save');

  const { store } = await phone.openStoredSession();
  expect(await store.loadRecords('bodyWeights')).toMatchObject([
    { date: '2027-01-07', weightKg: 78.4 },
  ]);
});

test('a deleted weight leaves the list', async () => {
  await renderApp('/weight', { changes: buildChanges({ dayCount: 2 }) });

  await pressButton(/^Yesterday/);
  await pressButton('Delete');

  expect(screen.queryByRole('button', { name: /^Yesterday/ })).toBeNull();
});

test('the only weight can be corrected but not deleted', async () => {
  await renderApp('/weight', { changes: buildChanges({ dayCount: 1 }).slice(0, 1) });

  await pressButton(/^(Today|Yesterday)/);

  expect(await screen.findByRole('button', { name: 'Save' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
});

test.each([
  ['Use 1,803', 'of 1,803 kcal'],
  ['Keep 1,903', 'of 1,903 kcal'],
])('the check-in answer "%s" shows a target %s', async (answer, expectedText) => {
  await renderApp('/nutrition', {
    profile: { goalPath: 'fatLoss' },
    changes: buildChanges({ dayCount: 21, dailyKcal: 1890 }),
  });

  await pressButton(/Weight.*Check-in/);
  await pressButton(answer);
  await screen.findByText(/next check-in is on Thursday 14 January/);
  await pressButton('Back');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('a loss of over 1.5 kg a week shows a warning', async () => {
  await renderApp('/weight', { changes: buildChanges({ dayCount: 21, kgPerDay: -0.25 }) });

  expect(await screen.findByText('You’re losing weight very fast')).toBeOnTheScreen();
});
