import { expect, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTimers, pressButton, pressControl, renderApp, typeText } from '../support/app.tsx';

async function openProfileEditor(options?: Parameters<typeof renderApp>[1]) {
  const phone = await renderApp('/settings', options);
  await pressButton(/Profile, weight and units/);
  return phone;
}

test('a weight saved as 233 lb is shown as 233 lb after a sync', async () => {
  await openProfileEditor({ profile: { units: 'imperial' } });
  await typeText('Weight', '233');

  await pressButton('Save');
  await advanceTimers(1000);

  expect(await screen.findByText('Age 40 · 233 lb')).toBeOnTheScreen();
});

test('switching units does not change the stored weight', async () => {
  const phone = await openProfileEditor();
  await pressControl('radio', /Imperial/);

  await pressButton('Save');

  expect((await phone.openStoredSession()).store.getProfile()).toMatchObject({
    units: 'imperial',
    weightKg: 80,
  });
});

test('leaving with unsaved changes asks for confirmation', async () => {
  await openProfileEditor();
  await typeText('Weight', '75');

  await pressButton('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('discarding changes returns to Settings with the stored value', async () => {
  await openProfileEditor();
  await typeText('Weight', '75');
  await pressButton('Back');

  await pressButton('Discard');

  expect(await screen.findByText('Age 40 · 80 kg')).toBeOnTheScreen();
});

test('a failed write is shown to the user', async () => {
  const phone = await openProfileEditor();
  await typeText('Weight', '75');
  phone.keyValueStore.writeLimit = 0;

  await pressButton('Save');

  expect(await screen.findByText(/That wasn’t saved/)).toBeOnTheScreen();
});

test('a new screening flag shows the advice notice', async () => {
  await renderApp('/settings/screening');
  await fireEvent(screen.getByLabelText('I have a medical condition'), 'valueChange', true);

  await pressButton('Save');

  expect(screen.getByText('Please talk to a health professional')).toBeOnTheScreen();
});

test('trainer mode reaches the server', async () => {
  const phone = await renderApp('/settings');

  await fireEvent(screen.getByLabelText('Trainer mode'), 'valueChange', true);
  await advanceTimers(2000);

  expect(phone.serverLog.state.profile?.fields.role).toBe('trainer');
});

test('toggled training days are stored in the order of the week', async () => {
  const phone = await renderApp('/plan-settings', {
    profile: { trainingWeekdays: ['monday', 'friday'] },
  });
  await pressControl('checkbox', 'Mon');
  await pressControl('checkbox', 'Tue');

  await pressButton('Save');

  const profile = (await phone.openStoredSession()).store.getProfile();
  expect(profile?.trainingWeekdays).toEqual(['tuesday', 'friday']);
});
