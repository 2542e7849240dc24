import { convertHealthConnectRecords, type TimeInterval } from '@fettle/domain/recovery';
import {
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  openHealthConnectSettings,
  readRecords,
  type RecordResult,
  requestPermission,
  SdkAvailabilityStatus,
} from 'react-native-health-connect';
import type { HealthStore } from '../../providers/services/health-store.ts';

const RECORD_TYPES = ['SleepSession', 'RestingHeartRate', 'HeartRateVariabilityRmssd'] as const;

/** Reads every page of `recordType`. The user can allow each type separately. */
async function readAllowedRecords<Type extends (typeof RECORD_TYPES)[number]>(
  recordType: Type,
  { startMs, endMs }: TimeInterval,
): Promise<RecordResult<Type>[]> {
  const permissions = await getGrantedPermissions();
  if (!permissions.some((permission) => permission.recordType === recordType)) return [];

  const timeRangeFilter = {
    operator: 'between',
    startTime: new Date(startMs).toISOString(),
    endTime: new Date(endMs).toISOString(),
  } as const;
  const records: RecordResult<Type>[] = [];
  let pageToken: string | undefined;
  do {
    const page = await readRecords(recordType, { timeRangeFilter, pageToken });
    records.push(...page.records);
    pageToken = page.pageToken;
  } while (pageToken);
  return records;
}

export const healthConnectStore: HealthStore = {
  name: 'Health Connect',

  async requestAccess() {
    if ((await getSdkStatus()) !== SdkAvailabilityStatus.SDK_AVAILABLE) return 'unavailable';
    await initialize();
    const permissions = await requestPermission(
      RECORD_TYPES.map((recordType) => ({ accessType: 'read', recordType })),
    );
    return permissions.length > 0 ? 'granted' : 'denied';
  },

  async readSamples(interval) {
    await initialize();
    const [sleep, restingHr, hrv] = await Promise.all([
      readAllowedRecords('SleepSession', interval),
      readAllowedRecords('RestingHeartRate', interval),
      readAllowedRecords('HeartRateVariabilityRmssd', interval),
    ]);
    return convertHealthConnectRecords({ sleep, restingHr, hrv });
  },

  openSettings: openHealthConnectSettings,
};
