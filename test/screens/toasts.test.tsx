import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { advanceTimers, pressButton, renderApp, typeText } from './support/app.tsx';

const ERROR_PATTERN = /^Please check/;

async function saveWeight(text: string) {
  const phone = await renderApp('/settings/body');
  await typeText('Weight', text);
  await pressButton('Save');
  return phone;
}

test('an invalid field shows an error toast', async () => {
  await saveWeight('1');

  expect(screen.getByText(ERROR_PATTERN)).toBeOnTheScreen();
});

test('correcting a field hides its error toast', async () => {
  await saveWeight('1');

  await typeText('Weight', '71');

  expect(screen.queryByText(ERROR_PATTERN)).not.toBeOnTheScreen();
});

test('a confirmation appears on the screen that its action opens', async () => {
  await saveWeight('71');

  expect(screen.getByText('Saved.')).toBeOnTheScreen();
});

test('leaving a screen hides its toast', async () => {
  await saveWeight('71');
  await advanceTimers(1500);

  await pressButton('History');

  expect(screen.queryByText('Saved.')).not.toBeOnTheScreen();
});
