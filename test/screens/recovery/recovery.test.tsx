import { expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import type { HealthScenario } from '../../../dev/fakes/health-store.ts';
import { advanceTimers, pressButton, renderApp } from '../support/app.tsx';

async function renderLinkedApp(scenario: HealthScenario = 'rested') {
  const phone = await renderApp('/recovery');
  phone.services.healthStore.setScenario(scenario);
  await pressButton('Connect health data');
  return phone;
}

async function setHealthSwitch(isOn: boolean) {
  await fireEvent(await screen.findByLabelText('Apple Health'), 'valueChange', isOn);
  await advanceTimers(2000);
}

function listKeysWithHealthValues(values: Map<string, string>) {
  return [...values.keys()].filter((key) => values.get(key)!.includes('hrvMs'));
}

test('shows the score after linking', async () => {
  await renderLinkedApp();

  expect(await screen.findByText('Well recovered')).toBeVisible();
  expect(screen.getByText('78')).toBeVisible();
});

test('shows each value with its baseline', async () => {
  await renderLinkedApp();

  const values = await screen.findAllByText(/^(Usually )?\d.* (min|bpm|ms)$/);

  expect(values.flatMap((value) => value.children)).toEqual([
    '7 h 40 min',
    'Usually 7 h 20 min',
    '61 bpm',
    'Usually 58 bpm',
    '47 ms',
    'Usually 50 ms',
  ]);
});

test('reads the health store while offline', async () => {
  const { services } = await renderApp('/recovery');
  await act(() => services.connectivity.setOnline(false));

  await pressButton('Connect health data');

  expect(await screen.findByText('Well recovered')).toBeVisible();
});

test('says how many more days the baselines need', async () => {
  await renderLinkedApp('newWatch');

  expect(await screen.findAllByText('Your usual in 4 days')).toHaveLength(3);
});

test('says which readings are missing when there is only HRV', async () => {
  await renderLinkedApp('hrvOnly');

  expect(await screen.findByText(/Missing today: sleep and resting heart rate/)).toBeVisible();
});

test('restarts both heart baselines after a change of device', async () => {
  await renderLinkedApp('changedDevice');

  expect(await screen.findAllByText('Your usual in 7 days')).toHaveLength(2);
});

test('offers the health settings when there is no data', async () => {
  const { services } = await renderLinkedApp('noData');

  await pressButton('Open Apple Health');

  expect(services.healthStore.settingsOpenCount).toBe(1);
});

test.each([
  ['denied', /wasn’t given access/],
  ['unavailable', /isn’t available on this phone/],
] as const)('stays unlinked and says why when access is %s', async (access, message) => {
  const { services } = await renderApp('/settings');
  services.healthStore.setAccess(access);

  await setHealthSwitch(true);

  expect(screen.getByText(message)).toBeVisible();
  expect(screen.getByText(/^Let your sleep and heart rate/)).toBeVisible();
});

test('retries a failed read', async () => {
  const { services } = await renderApp('/recovery');
  services.healthStore.setFailing(true);
  await pressButton('Connect health data');
  services.healthStore.setFailing(false);

  await pressButton('Try again');

  expect(await screen.findByText('Well recovered')).toBeVisible();
});

test('keeps the stored score when a read fails after a restart', async () => {
  const { services, launchApp } = await renderLinkedApp();
  services.healthStore.setFailing(true);

  await launchApp('/recovery');

  expect(await screen.findByText(/couldn’t read Apple Health just now/)).toBeVisible();
  expect(screen.getByText('Well recovered')).toBeVisible();
});

test('stores the values under one local key', async () => {
  const { keyValueStore } = await renderLinkedApp();
  await advanceTimers(2000);

  expect(listKeysWithHealthValues(keyValueStore.values)).toEqual([
    expect.stringMatching(/:local:health$/),
  ]);
});

test('erases the values on unlinking', async () => {
  const { keyValueStore } = await renderLinkedApp();

  await setHealthSwitch(false);

  expect(listKeysWithHealthValues(keyValueStore.values)).toEqual([]);
});

test('discards a read that completes after unlinking', async () => {
  const { services, keyValueStore } = await renderApp('/recovery');
  const samples = await services.healthStore.readSamples({ startMs: 0, endMs: Date.now() });
  jest
    .spyOn(services.healthStore, 'readSamples')
    .mockImplementation(() => new Promise((resolve) => setTimeout(() => resolve(samples), 1500)));
  await pressButton('Connect health data');

  await setHealthSwitch(false);

  expect(listKeysWithHealthValues(keyValueStore.values)).toEqual([]);
});

test('reads again when health data is linked a second time', async () => {
  await renderLinkedApp();
  await setHealthSwitch(false);

  await pressButton('Connect health data');

  expect(await screen.findByText('Well recovered')).toBeVisible();
});
