import { beforeEach, jest } from '@jest/globals';
import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

beforeEach(() => {
  jest.mocked(AppState.addEventListener).mockClear();
});

/** Calls the listeners that were added to `AppState` during the current test. */
export async function changeAppState(state: AppStateStatus) {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  await act(() => calls.forEach(([, listener]) => listener(state)));
}
