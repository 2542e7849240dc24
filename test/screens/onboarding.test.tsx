import { expect, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton, pressControl, renderApp, typeText } from './support/app.tsx';

async function startOnboarding() {
  const phone = await renderApp('/', { profile: null });
  await pressButton('Not now');
  await typeText('Display name', 'rower42');
  await pressControl('radio', 'Female');
  await typeText('Height', '168');
  await typeText('Weight', '65,5');
  return phone;
}

async function continueToScreening() {
  await pressButton('Continue');
  await pressControl('radio', /Fat loss/);
  for (let stepIndex = 1; stepIndex < 5; stepIndex++) await pressButton('Continue');
}

async function readStoredProfile(phone: Awaited<ReturnType<typeof renderApp>>) {
  return (await phone.openStoredSession()).store.getProfile();
}

test('onboarding leads to the Assess tab', async () => {
  await startOnboarding();
  await continueToScreening();

  await pressButton('Finish');

  expect(await screen.findByRole('heading', { name: 'Assess' })).toBeOnTheScreen();
});

test('onboarding stores the answers', async () => {
  const phone = await startOnboarding();
  await continueToScreening();

  await pressButton('Finish');

  expect(await readStoredProfile(phone)).toMatchObject({
    displayName: 'rower42',
    sex: 'female',
    heightCm: 168,
    weightKg: 65.5,
    goalPath: 'fatLoss',
  });
});

test('a height in feet and inches is stored in centimetres', async () => {
  const phone = await startOnboarding();
  await pressControl('radio', /Imperial/);
  await typeText('Height, feet', '5');
  await typeText('Height, inches', '10');
  await continueToScreening();

  await pressButton('Finish');

  expect((await readStoredProfile(phone))?.heightCm).toBe(177.8);
});

test('a body weight of 935 gets an inline message with the range', async () => {
  await startOnboarding();
  await typeText('Weight', '935');

  await pressButton('Continue');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter 30 to 300 kg');
});

test('a trailing comma stays in a number field', async () => {
  await startOnboarding();

  await typeText('Weight', '33,');

  expect(screen.getByLabelText('Weight')).toHaveDisplayValue('33,');
});

test('onboarding resumes at the same step after a restart', async () => {
  const phone = await startOnboarding();
  await continueToScreening();

  await phone.launchApp();

  expect(await screen.findByText('6 of 6')).toBeOnTheScreen();
});

test('a GLP-1 brand name from the lookup shows the advice notice', async () => {
  await startOnboarding();
  await continueToScreening();
  await pressButton('Add a medication');
  await typeText('Generic or brand name', 'wego');
  await pressButton(/^Wegovy/);

  await pressButton('Finish');

  expect(screen.getByText(/You told us about GLP-1 medication/)).toBeOnTheScreen();
});

test('a flagged profile is not stored until the advice notice is acknowledged', async () => {
  const phone = await startOnboarding();
  await continueToScreening();
  await fireEvent(screen.getByLabelText('I have an injury'), 'valueChange', true);
  await pressButton('Finish');

  await pressButton('Close');

  expect(await readStoredProfile(phone)).toBeNull();
});
