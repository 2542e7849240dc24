import { beforeEach, expect, jest, test } from '@jest/globals';
import {
  getGrantedPermissions,
  getSdkStatus,
  readRecords,
  requestPermission,
} from 'react-native-health-connect';
import { healthConnectStore } from './health-connect.ts';

jest.mock('react-native-health-connect', () => ({
  SdkAvailabilityStatus: { SDK_AVAILABLE: 3 },
  getGrantedPermissions: jest.fn(),
  getSdkStatus: jest.fn(),
  initialize: jest.fn(),
  readRecords: jest.fn(),
  requestPermission: jest.fn(),
}));

const INTERVAL = { startMs: 0, endMs: 1000 };
const RESTING_HR_PERMISSION = { accessType: 'read', recordType: 'RestingHeartRate' } as const;

function buildPage(beatsPerMinute: number, pageToken?: string) {
  return { records: [{ time: '2027-01-07T06:00:00Z', beatsPerMinute }], pageToken };
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.mocked(getSdkStatus).mockResolvedValue(3);
  jest.mocked(requestPermission).mockResolvedValue([RESTING_HR_PERMISSION]);
  jest.mocked(getGrantedPermissions).mockResolvedValue([RESTING_HR_PERMISSION]);
  jest.mocked(readRecords).mockResolvedValue(buildPage(60));
});

test('requests read access to three record types', async () => {
  await healthConnectStore.requestAccess();

  expect(requestPermission).toHaveBeenCalledWith([
    { accessType: 'read', recordType: 'SleepSession' },
    { accessType: 'read', recordType: 'RestingHeartRate' },
    { accessType: 'read', recordType: 'HeartRateVariabilityRmssd' },
  ]);
});

test('is granted when the user allows one type', async () => {
  expect(await healthConnectStore.requestAccess()).toBe('granted');
});

test('is denied when the user allows no type', async () => {
  jest.mocked(requestPermission).mockResolvedValue([]);

  expect(await healthConnectStore.requestAccess()).toBe('denied');
});

test('is unavailable when Health Connect needs an update', async () => {
  jest.mocked(getSdkStatus).mockResolvedValue(2);

  expect(await healthConnectStore.requestAccess()).toBe('unavailable');
});

test('reads only the allowed types', async () => {
  await healthConnectStore.readSamples(INTERVAL);

  expect(jest.mocked(readRecords).mock.calls.map(([type]) => type)).toEqual(['RestingHeartRate']);
});

test('follows page tokens until one is empty', async () => {
  jest
    .mocked(readRecords<'RestingHeartRate'>)
    .mockImplementation(async (_, { pageToken }) =>
      pageToken === 'second' ? buildPage(62, '') : buildPage(61, 'second'),
    );

  const { restingHr } = await healthConnectStore.readSamples(INTERVAL);

  expect(restingHr.map(({ value }) => value)).toEqual([61, 62]);
});

test.each([
  [{ model: 'Ring 2' }, 'com.example.ring/Ring 2'],
  [null, 'com.example.ring/'],
])('the source of a record from the device %j is %s', async (device, expectedSourceId) => {
  const metadata = { dataOrigin: 'com.example.ring', device };
  jest
    .mocked(readRecords)
    .mockResolvedValue({ records: [{ ...buildPage(60).records[0], metadata }] } as never);

  const { restingHr } = await healthConnectStore.readSamples(INTERVAL);

  expect(restingHr[0]?.sourceId).toBe(expectedSourceId);
});
