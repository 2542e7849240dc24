// Runs the real adapters and the libraries' JavaScript on mocked native modules.
import './support/native-modules.ts';
import { LaunchGate } from '@fettle/mobile/components/shell/LaunchGate.tsx';
import { createDeviceServices } from '@fettle/mobile/device/services.ts';
import { AppProviders } from '@fettle/mobile/providers/AppProviders.tsx';
import { expect, jest, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import type { ReactNode } from 'react';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
// This library refuses to load on Android in Expo Go, which jest-expo imitates.
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  setNotificationHandler: () => {},
  setNotificationChannelAsync: async () => null,
}));
jest.mock('@tensorflow/tfjs-core', () => {
  throw new Error('TensorFlow must not be evaluated at launch');
});

test('a first launch with the device services reaches the welcome screen', async () => {
  process.env.EXPO_PUBLIC_API_URL = 'https://api.example.com';
  const services = createDeviceServices();
  function Wrapper({ children }: { children: ReactNode }) {
    return (
      <AppProviders services={services}>
        <LaunchGate>{children}</LaunchGate>
      </AppProviders>
    );
  }

  await renderRouter('apps/mobile/app', { wrapper: Wrapper });

  expect(await screen.findByRole('button', { name: 'Email me a code' })).toBeOnTheScreen();
});
