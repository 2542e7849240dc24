import { expect, test } from 'vitest';
import { buildChallengePeriod, formatChallengeTiming } from './challenges.ts';

test.each([
  ['2027-01-10T23:59', 'starts 11 Jan'],
  ['2027-01-11T00:00', 'ends 17 Jan'],
  ['2027-01-17T23:59', 'ends 17 Jan'],
  ['2027-01-18T00:00', 'ended 17 Jan'],
])('at %s local time, a 7-day challenge from 11 January %s', (localTime, expectedText) => {
  const period = buildChallengePeriod('2027-01-11', 7);

  expect(formatChallengeTiming(period, new Date(localTime).toISOString())).toBe(expectedText);
});
