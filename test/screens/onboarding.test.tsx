import { expect, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import {
  pressAsSecondTap,
  pressButton,
  pressControl,
  renderApp,
  typeText,
} from './support/app.tsx';

async function startOnboarding() {
  const phone = await renderApp('/', { profile: null });
  await pressButton('Not now');
  await typeText('Display name', 'rower42');
  await pressControl('radio', 'Female');
  await typeText('Height', '168');
  await typeText('Weight', '65,5');
  return phone;
}

async function openNextStep() {
  await pressButton('Continue');
}

async function continueToDiet() {
  await openNextStep();
  await pressControl('radio', /Fat loss/);
  for (let stepIndex = 1; stepIndex < 4; stepIndex++) await openNextStep();
}

async function continueToScreening() {
  await continueToDiet();
  await openNextStep();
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
    trainingExperience: 'beginner',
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

test('a toast names the invalid fields of a step', async () => {
  await startOnboarding();
  await typeText('Height', '');
  await typeText('Weight', '');

  await pressButton('Continue');

  expect(screen.getByText('Please check: height and weight.')).toBeOnTheScreen();
});

test('a double tap does not skip the health check', async () => {
  const phone = await startOnboarding();
  await continueToDiet();

  await pressButton('Continue');
  await pressAsSecondTap('Finish');

  expect(await readStoredProfile(phone)).toBeNull();
});

test('a double tap does not acknowledge the advice notice', async () => {
  const phone = await startOnboarding();
  await continueToScreening();
  await fireEvent(screen.getByLabelText('I have an injury'), 'valueChange', true);

  await pressButton('Finish');
  await pressAsSecondTap('I understand');

  expect(await readStoredProfile(phone)).toBeNull();
});

test('onboarding keeps its answers when the token expires', async () => {
  const phone = await startOnboarding();
  phone.backend.usersByToken.clear();
  await phone.launchApp();

  await typeText('Email', phone.user.account.email);
  await pressButton('Email me a code');
  await typeText('Code', phone.backend.mailer.findLatestCode()!);
  await pressButton('Continue');

  expect(await screen.findByLabelText('Display name')).toHaveDisplayValue('rower42');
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

test('a weight typed in stones is stored in kilograms', async () => {
  const phone = await startOnboarding();
  await pressButton('Use stones');
  await typeText('Weight, stones', '11');
  await typeText('Weight, pounds', '4');
  await continueToScreening();

  await pressButton('Finish');

  expect((await readStoredProfile(phone))?.weightKg).toBeCloseTo(71.67, 2);
});
