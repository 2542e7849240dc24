import { beforeEach, expect, jest, test } from '@jest/globals';
import { appleHealthStore } from './apple-health.ts';

jest.mock('react-native-health', () => ({
  Constants: jest.requireActual('react-native-health/src/constants'),
}));

const INTERVAL = { startMs: 0, endMs: 1000 };
const healthKit = jest.requireMock<Record<string, unknown>>('react-native-health');

function mockMethod(error: unknown, result?: unknown) {
  return jest.fn((...parameters: unknown[]) => (parameters.at(-1) as Function)(error, result));
}

beforeEach(() => {
  healthKit.isAvailable = mockMethod(null, true);
  healthKit.initHealthKit = mockMethod(null, true);
  healthKit.getSleepSamples = mockMethod(null, []);
  healthKit.getRestingHeartRateSamples = mockMethod(null, []);
  healthKit.getHeartRateVariabilitySamples = mockMethod(null, []);
});

test('requests three read permissions and no write permission', async () => {
  await appleHealthStore.requestAccess();

  const read = ['SleepAnalysis', 'RestingHeartRate', 'HeartRateVariability'];
  expect(healthKit.initHealthKit).toHaveBeenCalledWith(
    { permissions: { read, write: [] } },
    expect.any(Function),
  );
});

test('is unavailable on a device without HealthKit', async () => {
  healthKit.isAvailable = mockMethod(null, false);

  expect(await appleHealthStore.requestAccess()).toBe('unavailable');
});

test('converts the unit, the timestamp and the source of a sample', async () => {
  const date = '2027-01-07T04:00:00.000-0800';
  healthKit.getHeartRateVariabilitySamples = mockMethod(null, [
    { startDate: date, endDate: date, value: 0.045, sourceId: 'com.example.ring' },
  ]);

  const { hrvMs } = await appleHealthStore.readSamples(INTERVAL);

  expect(hrvMs).toEqual([
    { timeMs: Date.parse('2027-01-07T12:00:00Z'), value: 45, sourceId: 'com.example.ring' },
  ]);
});

test('rejects when a query fails', async () => {
  healthKit.getSleepSamples = mockMethod({ message: 'Protected health data is inaccessible' });

  await expect(appleHealthStore.readSamples(INTERVAL)).rejects.toThrow('HealthKit call failed');
});
