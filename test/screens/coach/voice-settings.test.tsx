import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { pressButton, pressControl, renderApp } from '../support/app.tsx';

test('saves the chosen voice in the profile', async () => {
  const { openStoredSession } = await renderApp('/settings/voice');

  await pressControl('radio', 'Voice 4, British');

  const { store } = await openStoredSession();
  expect(store.getProfile()?.coachVoiceId).toBe('en-gb-x-rjs-local');
});

test('previews a voice without choosing it', async () => {
  const { services } = await renderApp('/settings/voice');

  await pressButton('Preview Voice 1, American');

  expect(services.speechSynthesizer.lastVoiceId).toBe('en-us-x-iom-local');
  expect(screen.getByRole('radio', { name: /^Default/ })).toBeChecked();
});

test('selects the default when the chosen voice is not on this phone', async () => {
  await renderApp('/settings/voice', { profile: { coachVoiceId: 'voice-of-another-phone' } });

  expect(await screen.findByRole('radio', { name: /^Default/ })).toBeChecked();
});
