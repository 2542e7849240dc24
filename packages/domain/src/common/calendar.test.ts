import { afterEach, expect, test, vi } from 'vitest';
import { computeAge, getWeekStart, listWeekDates, toLocalDate } from './calendar.ts';

afterEach(() => vi.unstubAllEnvs());

test.each([
  ['Europe/Berlin', '2026-06-11T22:30:00.000Z', '2026-06-12'],
  ['America/Los_Angeles', '2026-07-11T03:00:00.000Z', '2026-07-10'],
])('in %s the instant %s is on %s', (timeZone, instant, expected) => {
  vi.stubEnv('TZ', timeZone);

  expect(toLocalDate(instant)).toBe(expected);
});

test('a week has seven consecutive dates when daylight saving time ends', () => {
  vi.stubEnv('TZ', 'Europe/Berlin');

  const daysOfMonth = listWeekDates('2025-10-24').map((date) => date.slice(8));

  expect(daysOfMonth).toEqual(['24', '25', '26', '27', '28', '29', '30']);
});

test('a Sunday belongs to the week of the preceding Monday', () => {
  expect(getWeekStart('2027-01-10')).toBe('2027-01-04');
});

test.each([
  ['1987-01-07', '2027-01-06', 39],
  ['1987-01-07', '2027-01-07', 40],
  ['2008-02-29', '2026-02-28', 17],
  ['2008-02-29', '2026-03-01', 18],
])('a person born on %s is, on %s, aged %i', (birthDate, date, expected) => {
  expect(computeAge(birthDate, date)).toBe(expected);
});
