import { expect, test } from 'vitest';
import {
  buildChallengePeriod,
  formatChallengePeriod,
  formatChallengeTiming,
} from './challenge-periods.ts';

test.each([
  ['2027-01-10T23:59', 'starts 11 Jan'],
  ['2027-01-11T00:00', 'ends 17 Jan'],
  ['2027-01-17T23:59', 'ends 17 Jan'],
  ['2027-01-18T00:00', 'ended 17 Jan'],
])('at %s local time, a 7-day challenge from 11 January %s', (localTime, expectedText) => {
  const period = buildChallengePeriod('2027-01-11', 7);

  expect(formatChallengeTiming(period, new Date(localTime).toISOString())).toBe(expectedText);
});

test.each([
  ['2027-01-09T12:00', '10 Jan, 16:00 to 17 Jan, 15:59'],
  ['2027-01-12T12:00', 'ends 17 Jan, 15:59'],
])('at %s local time, a challenge from another time zone reads "%s"', (localTime, expectedText) => {
  const period = {
    startAt: new Date('2027-01-10T16:00').toISOString(),
    endAt: new Date('2027-01-17T15:59:59.999').toISOString(),
  };

  expect(formatChallengePeriod(period, new Date(localTime).toISOString())).toBe(expectedText);
});
