import { expect, test } from 'vitest';
import { buildBlock, buildMember } from '../../../../test/support/records/planning.ts';
import {
  buildFinishedWorkout,
  type WorkoutOptions,
} from '../../../../test/support/records/workout.ts';
import { decideIntensity, findLastEffort, type IntensityInput } from './intensity.ts';

const injuredMember = buildMember({ screeningFlags: ['injury'] });

function buildDecision(overrides: Partial<IntensityInput>) {
  const defaults = {
    recoveryIntensity: null,
    lastEffort: null,
    screening: buildMember(),
    checkIns: [],
  };
  return decideIntensity({ ...defaults, ...overrides });
}

function getIntensity(overrides: Partial<IntensityInput>) {
  return buildDecision(overrides).intensity;
}

function findEffort(options: WorkoutOptions) {
  const { session, setLogs } = buildFinishedWorkout(options);
  return findLastEffort([session], setLogs, Date.parse('2027-01-07T08:01:00.000Z'));
}

test.each([
  [7, 24, 'high'],
  [7.1, 24, 'moderate'],
  [8.9, 24, 'moderate'],
  [9, 48, 'low'],
  [9, 49, 'moderate'],
])('a mean RPE of %d, %d hours ago, gives %s', (meanRpe, elapsedHours, expected) => {
  expect(getIntensity({ lastEffort: { meanRpe, elapsedHours } })).toBe(expected);
});

test('gives moderate without recovery or effort', () => {
  expect(getIntensity({})).toBe('moderate');
});

test('prefers recovery to effort', () => {
  expect(
    getIntensity({ recoveryIntensity: 'low', lastEffort: { meanRpe: 5, elapsedHours: 24 } }),
  ).toBe('low');
});

test('caps high at moderate for a screening flag', () => {
  expect(getIntensity({ recoveryIntensity: 'high', screening: injuredMember })).toBe('moderate');
});

test('applies a tired check-in after the cap', () => {
  expect(
    getIntensity({ recoveryIntensity: 'high', screening: injuredMember, checkIns: ['tired'] }),
  ).toBe('low');
});

test.each([
  ['tired', 'moderate'],
  ['cold', 'low'],
  ['soreLegs', 'high'],
] as const)('a %s check-in turns high into %s', (checkIn, expected) => {
  expect(getIntensity({ recoveryIntensity: 'high', checkIns: [checkIn] })).toBe(expected);
});

test.each<[string, Partial<IntensityInput>, string]>([
  ['moderate recovery', { recoveryIntensity: 'moderate' }, 'taper'],
  ['low recovery', { recoveryIntensity: 'low' }, 'low'],
  ['a tired check-in', { checkIns: ['tired'] }, 'low'],
  ['an at-home check-in', { checkIns: ['atHome'] }, 'taper'],
])('the easier week prescribes by %s', (_case, input, expected) => {
  const plan = { block: buildBlock({ weekNumber: 8 }) };

  expect(buildDecision({ ...input, plan }).prescribedIntensity).toBe(expected);
});

test('averages only rated sets that are not warm-ups', () => {
  const effort = findEffort({
    sets: [{ kind: 'warmUp', rpe: 2 }, { rpe: 8 }, { rpe: null }, { rpe: 9 }],
  });

  expect(effort?.meanRpe).toBe(8.5);
});

test('measures the elapsed time from the last set of a session that was finished late', () => {
  const effort = findEffort({
    date: '2027-01-04',
    finishedAt: '2027-01-07T07:00:00.000Z',
    sets: [{}],
  });

  expect(effort?.elapsedHours).toBe(72);
});

test('finds no effort in an unrated session', () => {
  expect(findEffort({ sets: [{ rpe: null }] })).toBeNull();
});

test('finds no effort in a session older than 7 days', () => {
  expect(findEffort({ date: '2026-12-30' })).toBeNull();
});

test.each<[string, WorkoutOptions]>([
  ['an unrated walk', { date: '2027-01-06', sets: [{ rpe: null }] }],
  ['a workout dated a year ahead', { date: '2028-01-06', sets: [{ rpe: 3 }] }],
])('%s does not hide the last rating', (_case, options) => {
  const workouts = [buildFinishedWorkout({ sets: [{ rpe: 10 }] }), buildFinishedWorkout(options)];

  const effort = findLastEffort(
    workouts.map(({ session }) => session),
    workouts.flatMap(({ setLogs }) => setLogs),
    Date.parse('2027-01-07T08:00:00.000Z'),
  );

  expect(effort?.meanRpe).toBe(10);
});
