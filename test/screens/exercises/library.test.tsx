import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { pressButton, pressControl, renderApp, typeText } from '../support/app.tsx';

test('a search lists only the matching exercises', async () => {
  await renderApp('/exercises');

  await typeText('Search exercises', 'pushups');

  expect(screen.getByText('Knee push-up')).toBeOnTheScreen();
  expect(screen.queryByText('Back squat')).toBeNull();
});

test('a search without matches says what to try', async () => {
  await renderApp('/exercises');

  await typeText('Search exercises', 'swimming');

  expect(screen.getByText('Try another word, or clear a filter.')).toBeOnTheScreen();
});

test('a category lists only its exercises', async () => {
  await renderApp('/exercises');

  await pressControl('radio', 'Core');

  expect(screen.getByText('Dead bug')).toBeOnTheScreen();
  expect(screen.queryByText('Back squat')).toBeNull();
});

test('"My equipment" uses the equipment in the profile', async () => {
  await renderApp('/exercises', { profile: { equipment: ['bands'] } });

  await pressControl('radio', 'My equipment');

  expect(screen.getByText('Band curl')).toBeOnTheScreen();
  expect(screen.queryByText('Back squat')).toBeNull();
});

function openLibraryWithoutMachines() {
  return renderApp('/exercises', {
    profile: {
      equipment: ['barbell', 'dumbbells', 'kettlebell', 'bench', 'cable', 'bands', 'pullUpBar'],
    },
  });
}

test('the dismissed offer of machines stays hidden after a restart', async () => {
  const { launchApp } = await openLibraryWithoutMachines();

  await pressButton('No machines');
  await launchApp('/exercises');

  await screen.findByText('Back squat');
  expect(screen.queryByText('Machines at your gym?')).toBeNull();
});

test('a full gym without machines gains them in one tap', async () => {
  await openLibraryWithoutMachines();
  await pressControl('radio', 'My equipment');
  await typeText('Search exercises', 'hack squat');
  expect(screen.queryByText('Hack squat')).toBeNull();

  await pressButton('Add machines');

  expect(await screen.findByText('Hack squat')).toBeOnTheScreen();
});

test('a row opens its exercise', async () => {
  await renderApp('/exercises');

  await pressButton(/^Back squat/);

  expect(await screen.findByRole('heading', { name: 'Back squat' })).toBeOnTheScreen();
});
