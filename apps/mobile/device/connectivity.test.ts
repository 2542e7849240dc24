import { expect, jest, test } from '@jest/globals';
import { addNetworkStateListener } from 'expo-network';
import { createConnectivity } from './connectivity.ts';

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: async () => ({}),
}));

test.each([
  { isConnected: false, expected: false },
  { isConnected: true, expected: true },
  { isConnected: undefined, expected: true },
])(
  'isOnline is $expected after an event with isConnected $isConnected',
  ({ isConnected, expected }) => {
    const connectivity = createConnectivity();
    const [notifyListener] = jest.mocked(addNetworkStateListener).mock.lastCall!;

    notifyListener({ isConnected });

    expect(connectivity.isOnline()).toBe(expected);
  },
);
