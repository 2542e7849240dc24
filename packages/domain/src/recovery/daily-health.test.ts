import { afterEach, describe, expect, test, vi } from 'vitest';
import { type AppleHealthSamples, convertAppleHealthSamples } from './apple-health.ts';
import { getHealthReadInterval, listDailyHealth, listHealthDates } from './daily-health.ts';
import { convertHealthConnectRecords, type HealthConnectRecords } from './health-connect.ts';
import { buildRecoveryReport } from './report.ts';
import type { QuantitySample } from './samples.ts';

const TODAY = '2027-01-07';

/** A time from 12:00 is on the day before `TODAY`. */
function toTimestamp(time: string) {
  return new Date(`${time >= '12:00' ? '2027-01-06' : TODAY}T${time}`).toISOString();
}

function buildSample(value: string | number, startTime: string, endTime = startTime) {
  return { value, startDate: toTimestamp(startTime), endDate: toTimestamp(endTime) };
}

function buildRecord(startTime: string, endTime: string) {
  return { startTime: toTimestamp(startTime), endTime: toTimestamp(endTime) };
}

function summarizeAppleHealth(samples: Partial<AppleHealthSamples>, today = TODAY) {
  const allSamples = { sleep: [], restingHr: [], hrvSeconds: [], ...samples };
  return listDailyHealth(convertAppleHealthSamples(allSamples), today).at(-1)!;
}

function summarizeHealthConnect(records: Partial<HealthConnectRecords>) {
  const allRecords = { sleep: [], restingHr: [], hrv: [], ...records };
  return listDailyHealth(convertHealthConnectRecords(allRecords), TODAY).at(-1)!;
}

afterEach(() => vi.unstubAllEnvs());

describe('sleep', () => {
  test('counts overlapping stages once', () => {
    const sleep = [buildSample('CORE', '23:00', '06:00'), buildSample('DEEP', '01:00', '02:00')];

    expect(summarizeAppleHealth({ sleep }).sleepMin).toBe(420);
  });

  test('counts ever longer copies of one night once', () => {
    const sleep = ['01:18', '03:40', '06:05'].map((endTime) => buildRecord('23:00', endTime));

    expect(summarizeHealthConnect({ sleep }).sleepMin).toBe(425);
  });

  test('merges the nights of two sources', () => {
    const sleep = [buildSample('ASLEEP', '23:10', '06:10'), buildSample('CORE', '23:00', '06:00')];

    expect(summarizeAppleHealth({ sleep }).sleepMin).toBe(430);
  });

  test('excludes time in bed and time awake', () => {
    const sleep = [
      buildSample('INBED', '22:30', '07:00'),
      buildSample('ASLEEP', '23:00', '06:30'),
      buildSample('AWAKE', '03:00', '03:20'),
    ];

    expect(summarizeAppleHealth({ sleep }).sleepMin).toBe(430);
  });

  test('counts only the asleep stages of a Health Connect session', () => {
    const stages = [0, 1, 2, 3, 4, 5, 6, 7].map((stage) => ({
      ...buildRecord(`0${stage}:00`, `0${stage + 1}:00`),
      stage,
    }));
    const sleep = [{ ...buildRecord('00:00', '08:00'), stages }];

    expect(summarizeHealthConnect({ sleep }).sleepMin).toBe(240);
  });

  test('counts a whole sleep from 13:00 to 21:00', () => {
    const sleep = [{ startTime: `${TODAY}T13:00`, endTime: `${TODAY}T21:00` }];

    expect(summarizeHealthConnect({ sleep }).sleepMin).toBe(480);
  });

  test('dates a sleep from 16:00 to 01:00 by its end', () => {
    expect(summarizeHealthConnect({ sleep: [buildRecord('16:00', '01:00')] }).sleepMin).toBe(540);
  });

  test('keeps a night together that is interrupted over midnight', () => {
    const sleep = [buildRecord('21:00', '23:30'), buildRecord('00:30', '06:00')];

    expect(summarizeHealthConnect({ sleep }).sleepMin).toBe(480);
  });

  test('excludes a nap of the previous afternoon', () => {
    const sleep = [buildRecord('14:00', '15:30'), buildRecord('23:00', '06:00')];

    expect(summarizeHealthConnect({ sleep }).sleepMin).toBe(420);
  });

  test('treats a day with only a short nap as missing', () => {
    expect(summarizeHealthConnect({ sleep: [buildRecord('10:00', '10:25')] }).sleepMin).toBeNull();
  });

  test('counts elapsed time on the night when the clocks go back', () => {
    vi.stubEnv('TZ', 'Europe/Berlin');
    const startDate = '2025-10-25T23:00:00.000+0200';
    const sleep = [{ value: 'ASLEEP', startDate, endDate: '2025-10-26T06:00:00.000+0100' }];

    expect(summarizeAppleHealth({ sleep }, '2025-10-26').sleepMin).toBe(480);
  });
});

describe('heart metrics', () => {
  test('converts Apple Health HRV from seconds', () => {
    expect(summarizeAppleHealth({ hrvSeconds: [buildSample(0.045, '04:00')] }).hrvMs).toBe(45);
  });

  test('prefers the HRV readings taken during sleep', () => {
    const sleep = [buildSample('ASLEEP', '17:00', '01:00')];
    const hrvSeconds = [buildSample(0.06, '19:00'), buildSample(0.02, '09:00')];

    expect(summarizeAppleHealth({ sleep, hrvSeconds }).hrvMs).toBe(60);
  });

  test('without sleep, averages the HRV of the night and excludes the afternoon', () => {
    const hrv = Object.entries({ '16:00': 10, '23:30': 40, '05:00': 50 }).map(([time, value]) => ({
      time: toTimestamp(time),
      heartRateVariabilityMillis: value,
    }));

    expect(summarizeHealthConnect({ hrv }).hrvMs).toBe(45);
  });

  test('dates a resting heart rate that starts before midnight to the next day', () => {
    const restingHr = [buildSample(58, '23:58', '09:00')];

    expect(summarizeAppleHealth({ restingHr }).restingHr).toBe(58);
  });

  test('treats a value of 0 as missing', () => {
    const restingHr = [{ time: toTimestamp('07:00'), beatsPerMinute: 0 }];

    expect(summarizeHealthConnect({ restingHr }).restingHr).toBeNull();
  });
});

describe('sources', () => {
  const dates = listHealthDates(TODAY);

  function buildReadings(sourceId: string, value: number, readingDates: string[]) {
    return readingDates.map((date) => ({ sourceId, value, timeMs: Date.parse(`${date}T04:00`) }));
  }

  function getHrvPart(...readings: QuantitySample[][]) {
    const samples = { asleep: [], awake: [], restingHr: [], hrvMs: readings.flat() };
    return buildRecoveryReport(listDailyHealth(samples, TODAY), TODAY).parts.at(-1);
  }

  test('a new device has no baseline', () => {
    const part = getHrvPart(
      buildReadings('watch', 135, dates.slice(0, 14)),
      buildReadings('ring', 90, [TODAY]),
    );

    expect(part).toMatchObject({ value: 90, baseline: null, missingDayCount: 7 });
  });

  test('of two devices worn today, the one with more days is used', () => {
    const part = getHrvPart(
      buildReadings('watch', 135, dates),
      buildReadings('ring', 90, dates.slice(-3)),
    );

    expect(part).toMatchObject({ value: 135, baseline: 135 });
  });
});

test('reads from the day before the first baseline day until the end of today', () => {
  expect(getHealthReadInterval(TODAY)).toEqual({
    startMs: Date.parse('2026-12-23T00:00'),
    endMs: Date.parse('2027-01-08T00:00'),
  });
});
