import { LaunchGate } from '@fettle/mobile/components/shell/LaunchGate.tsx';
import { AppProviders } from '@fettle/mobile/providers/AppProviders.tsx';
import { openUserSession } from '@fettle/mobile/providers/user-session.ts';
import { jest } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import type { ReactNode } from 'react';
import { createBackendFetch } from '../../../dev/backend.ts';
import { createFakeBackend, type FakeBackend } from '../../../dev/fake-api/index.ts';
import { FakeKeyValueStore } from '../../../dev/fakes/key-value-store.ts';
import { createFakeServices } from '../../../dev/fakes/services.ts';
import { listCredentialEntries } from '../../../dev/fakes/stored-credentials.ts';
import { createUser, type UserOptions } from '../../support/users.ts';

interface PhoneOptions {
  backend?: FakeBackend;
  /** A local date and time. The default is a Thursday. */
  currentTime?: string;
}

/** Creates a signed-out phone with fake services and fake timers. */
export function createPhone({
  backend = createFakeBackend(),
  currentTime = '2027-01-07T09:00',
}: PhoneOptions = {}) {
  jest.useFakeTimers({ now: new Date(currentTime) });
  const keyValueStore = new FakeKeyValueStore();
  const services = createFakeServices({
    apiUrl: '',
    fetch: createBackendFetch(backend),
    keyValueStore,
  });
  let isRunning = false;

  function Wrapper({ children }: { children: ReactNode }) {
    return (
      <AppProviders services={services}>
        <LaunchGate>{children}</LaunchGate>
      </AppProviders>
    );
  }

  /** Starts the app at `path`. A second call simulates a restart: only storage is retained. */
  async function launchApp(path = '/') {
    if (isRunning) await screen.unmount();
    isRunning = true;
    await renderRouter('apps/mobile/app', { initialUrl: path, wrapper: Wrapper });
    await advanceTimers(0);
  }

  return { backend, services, keyValueStore, launchApp };
}

/** Creates a phone on which a new user is signed in and `changes` have been synced. */
export async function createSignedInPhone({
  backend,
  currentTime,
  ...userOptions
}: PhoneOptions & UserOptions = {}) {
  const phone = createPhone({ backend, currentTime });
  const user = await createUser(phone.backend, userOptions);
  for (const [key, value] of listCredentialEntries(user))
    phone.keyValueStore.values.set(key, value);

  /** Opens the stores from what is persisted, independently of the running app. */
  function openStoredSession() {
    return openUserSession(phone.services, user);
  }
  await (await openStoredSession()).syncClient.runSync();

  const serverLog = phone.backend.usersById.get(user.account.id)!.syncLog;
  return { ...phone, user, serverLog, openStoredSession };
}

/** Starts the app at `path` for a signed-in user. */
export async function renderApp(path: string, options?: Parameters<typeof createSignedInPhone>[0]) {
  const phone = await createSignedInPhone(options);
  await phone.launchApp(path);
  return phone;
}

export async function advanceTimers(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

type ControlRole = 'button' | 'radio' | 'checkbox';

let lastTapTimeMs = 0;

/** `intervalMs` is the time between the timestamps of the previous tap and this one. */
export async function pressControl(role: ControlRole, name: string | RegExp, intervalMs = 1000) {
  lastTapTimeMs += intervalMs;
  await fireEvent.press(await screen.findByRole(role, { name }), { timeStamp: lastTapTimeMs });
  await advanceTimers(0);
}

/** Presses a control as the second tap of a double tap. */
export function pressAsSecondTap(name: string | RegExp, role: ControlRole = 'button') {
  return pressControl(role, name, 200);
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export async function typeText(label: string | RegExp, text: string) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}
