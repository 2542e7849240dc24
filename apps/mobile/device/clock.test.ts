import { expect, jest, test } from '@jest/globals';
import { reloadAppAsync } from 'expo';
import { changeAppState } from '../../../test/screens/support/app-state.ts';
import { createClock } from './clock.ts';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));

function setSystemTimeZone(timeZone: string) {
  jest
    .spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions')
    .mockReturnValue({ timeZone } as never);
}

test.each([
  ['Europe/London', 0],
  ['Asia/Tokyo', 1],
])('after a launch in London, a return in %s reloads %d times', async (timeZone, expectedCount) => {
  jest.mocked(reloadAppAsync).mockClear();
  setSystemTimeZone('Europe/London');
  createClock();

  setSystemTimeZone(timeZone);
  await changeAppState('active');

  expect(reloadAppAsync).toHaveBeenCalledTimes(expectedCount);
});
