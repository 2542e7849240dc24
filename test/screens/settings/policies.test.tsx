import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { createSignedInPhone, pressButton, renderApp } from '../support/app.tsx';

test.each(['Privacy', 'Terms of use'])('"%s" shows the operator’s address', async (title) => {
  await renderApp('/settings');

  await pressButton(title);

  expect(await screen.findByText(/write to operator@example\.com/)).toBeOnTheScreen();
});

test('the terms of use are readable offline', async () => {
  const { services, launchApp } = await createSignedInPhone();
  services.connectivity.setOnline(false);

  await launchApp('/settings/terms');

  expect(await screen.findByText('Fettle is not medical care')).toBeOnTheScreen();
});
