import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { FORMAT_1 } from '../stored-data/phone-storage.ts';
import { createPhone } from './support/app.tsx';

test.each([
  ['/', 'Set 3 of 21 is next'],
  ['/assess', '34.1'],
  ['/history', '4 sets of deadlifts, heaviest 62.5 kg'],
  ['/nutrition', '1,992'],
  ['/social', 'January push-ups'],
])('with storage format 1 and no connection, %s shows "%s"', async (path, expectedText) => {
  const phone = createPhone();
  for (const [key, text] of FORMAT_1.entries) phone.keyValueStore.values.set(key, text);
  await phone.services.tokenStore.writeToken('token');
  phone.services.connectivity.setOnline(false);

  await phone.launchApp(path);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
