import { convertAppleHealthSamples } from '@fettle/domain/recovery';
import { Linking } from 'react-native';
// oxlint-disable-next-line import/default -- The package assigns `module.exports`.
import HealthKit, { type HealthValue } from 'react-native-health';
import type { HealthStore } from '../../providers/services/health-store.ts';

/** Converts a call with an error-first callback to a promise. */
function callHealthKit<Result>(
  startCall: (callback: (error: unknown, result: Result) => void) => void,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    startCall((error, result) => {
      if (error) reject(new Error('HealthKit call failed', { cause: error }));
      else resolve(result);
    });
  });
}

export const appleHealthStore: HealthStore = {
  name: 'Apple Health',

  async requestAccess() {
    const isAvailable = await callHealthKit<boolean>((callback) => HealthKit.isAvailable(callback));
    if (!isAvailable) return 'unavailable';

    const { SleepAnalysis, RestingHeartRate, HeartRateVariability } =
      HealthKit.Constants.Permissions;
    const permissions = {
      read: [SleepAnalysis, RestingHeartRate, HeartRateVariability],
      write: [],
    };
    await callHealthKit((callback) => HealthKit.initHealthKit({ permissions }, callback));
    return 'granted';
  },

  async readSamples({ startMs, endMs }) {
    const range = {
      startDate: new Date(startMs).toISOString(),
      endDate: new Date(endMs).toISOString(),
    };
    const querySamples = callHealthKit<HealthValue[]>;
    const [sleep, restingHr, hrvSeconds] = await Promise.all([
      querySamples((callback) => HealthKit.getSleepSamples(range, callback)),
      querySamples((callback) => HealthKit.getRestingHeartRateSamples(range, callback)),
      querySamples((callback) => HealthKit.getHeartRateVariabilitySamples(range, callback)),
    ]);
    return convertAppleHealthSamples({ sleep, restingHr, hrvSeconds });
  },

  openSettings: () => Linking.openURL('x-apple-health://'),
};
