import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { pressButton, renderApp } from '../support/app.tsx';

const PREGNANCY_WARNING = 'Left out of your plan';

test.each([
  ['cues', 'Lower your chest to just above the floor.'],
  ['muscles', 'Triceps'],
  ['history', 'Nothing logged yet'],
])('an exercise shows its %s', async (_section, expectedText) => {
  await renderApp('/exercises/pushUp');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('the easier variation opens its exercise', async () => {
  await renderApp('/exercises/pushUp');

  await pressButton(/Easier/);

  expect(await screen.findByRole('heading', { name: 'Knee push-up' })).toBeOnTheScreen();
});

test('a pregnant user is warned of a supine exercise', async () => {
  await renderApp('/exercises/benchPress', { profile: { screeningFlags: ['pregnancy'] } });

  expect(await screen.findByText(PREGNANCY_WARNING)).toBeOnTheScreen();
});

test('missing equipment causes no pregnancy warning', async () => {
  await renderApp('/exercises/benchPress', { profile: { equipment: [] } });
  await screen.findByRole('heading', { name: 'Bench press' });

  expect(screen.queryByText(PREGNANCY_WARNING)).toBeNull();
});

test('an unknown code offers the library', async () => {
  await renderApp('/exercises/unknownCode');

  await pressButton('Browse exercises');

  expect(await screen.findByLabelText('Search exercises')).toBeOnTheScreen();
});
