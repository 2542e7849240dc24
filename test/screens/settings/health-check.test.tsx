import { expect, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton, pressControl, renderApp, typeText } from '../support/app.tsx';

const PATH = '/settings/screening';

function setSwitch(label: string, isOn: boolean) {
  return fireEvent(screen.getByLabelText(label), 'valueChange', isOn);
}

async function readStoredProfile(phone: Awaited<ReturnType<typeof renderApp>>) {
  return (await phone.openStoredSession()).store.getProfile();
}

test('a warning symptom asks the member to see a doctor first', async () => {
  await renderApp(PATH);
  await setSwitch('I’ve had warning symptoms', true);

  await pressButton('Save');

  expect(screen.getByText('Please see a doctor first')).toBeOnTheScreen();
});

test('a symptom that is reported again needs a new clearance', async () => {
  await renderApp(PATH, { profile: { hasWarningSymptom: false, hasMedicalClearance: true } });

  await setSwitch('I’ve had warning symptoms', true);

  expect(screen.getByLabelText('A doctor says I can exercise')).not.toBeChecked();
});

test('an injury is stored with its area', async () => {
  const phone = await renderApp(PATH);
  await setSwitch('I have an injury', true);
  await pressControl('checkbox', 'Knee');

  await pressButton('Save');
  await pressButton('I understand');

  expect(await readStoredProfile(phone)).toMatchObject({
    screeningFlags: ['injury'],
    injuredAreas: ['knee'],
  });
});

test('a new pregnancy needs a due date', async () => {
  await renderApp(PATH);
  await setSwitch('I’m pregnant', true);

  await pressButton('Save');

  expect(screen.getByText('Choose your due date. An estimate is fine.')).toBeOnTheScreen();
});

test('the advice in pregnancy lists its signs to stop', async () => {
  await renderApp(PATH);
  await setSwitch('I’m pregnant', true);
  await typeText('Due date', '2027-05-01');

  await pressButton('Save');

  expect(screen.getByText('Bleeding or leaking fluid')).toBeOnTheScreen();
});

test('a pregnancy that was stored without a due date keeps its trimester', async () => {
  const phone = await renderApp(PATH, {
    profile: { screeningFlags: ['pregnancy', 'injury'], pregnancyTrimester: 2 },
  });
  await setSwitch('I have an injury', false);

  await pressButton('Save');

  expect(await readStoredProfile(phone)).toMatchObject({
    screeningFlags: ['pregnancy'],
    pregnancyTrimester: 2,
  });
});

test('the end of a pregnancy clears its due date', async () => {
  const phone = await renderApp(PATH, {
    profile: { sex: 'female', screeningFlags: ['pregnancy'], dueDate: '2027-01-01' },
  });
  await setSwitch('I’m pregnant', false);
  await setSwitch('I’ve given birth', true);
  await typeText('Date of the birth', '2026-12-30');

  await pressButton('Save');
  await pressButton('I understand');

  expect(await readStoredProfile(phone)).toMatchObject({
    dueDate: null,
    childbirthDate: '2026-12-30',
  });
});

test('listing Wegovy turns the GLP-1 switch on', async () => {
  await renderApp(PATH);
  await pressButton('Add a medication');
  await typeText('Generic or brand name', 'wego');

  await pressButton(/^Wegovy/);

  expect(screen.getByLabelText('I take a GLP-1 medication')).toBeChecked();
});

test('a medication with an invisible name cannot be added', async () => {
  await renderApp(PATH);
  await pressButton('Add a medication');

  await typeText('Generic or brand name', '\u200b');

  expect(screen.queryByText(/Keep it as you typed it/)).not.toBeOnTheScreen();
});

test('the advice banner opens the signs to stop', async () => {
  await renderApp('/', { profile: { hasRecentFall: true } });

  await pressButton(/You told us about a recent fall/);

  expect(screen.getByRole('heading', { name: 'Signs to stop' })).toBeOnTheScreen();
});

test('the exercise list marks a lift that loads the injured area most', async () => {
  await renderApp('/exercises', {
    profile: { screeningFlags: ['injury'], injuredAreas: ['knee'] },
  });

  await typeText('Search exercises', 'hack squat');

  expect(screen.getByRole('button', { name: /Hack squat.*your injured knee/ })).toBeOnTheScreen();
});
