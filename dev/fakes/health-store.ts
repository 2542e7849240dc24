import {
  type AppleHealthSample,
  type AppleHealthSamples,
  convertAppleHealthSamples,
  type HealthSamples,
  type TimeInterval,
} from '@fettle/domain/recovery';
import type { HealthAccess, HealthStore } from '@fettle/mobile/providers/services/health-store.ts';
import { addMinutes, format, startOfDay, subDays } from 'date-fns';

interface Night {
  sleepMin?: number;
  restingHr?: number;
  hrvMs: number;
  sourceId?: string;
}

const WAKE_MINUTE = 6 * 60 + 30;
const AWAKE_DURATION_MIN = 20;

/** Their median is 0, so the baselines are 7 h 20 min, 58 bpm and 50 ms. */
const BASELINE_OFFSETS = [1, -2, 0, 3, -1, 2, -3, 0, 1, -1, 2, -2, 1, -1];
const BASELINE_NIGHTS = BASELINE_OFFSETS.map((offset) => ({
  sleepMin: 440 + offset * 15,
  restingHr: 58 - offset,
  hrvMs: 50 + offset * 2,
}));

/** The nights of each scenario, last night first. */
const HEALTH_SCENARIOS = {
  rested: [{ sleepMin: 460, restingHr: 61, hrvMs: 47 }, ...BASELINE_NIGHTS],
  average: [{ sleepMin: 385, restingHr: 62, hrvMs: 46 }, ...BASELINE_NIGHTS],
  shortSleep: [{ sleepMin: 300, restingHr: 61, hrvMs: 37 }, ...BASELINE_NIGHTS],
  newWatch: BASELINE_NIGHTS.slice(0, 4),
  changedDevice: [
    { sleepMin: 460, restingHr: 64, hrvMs: 33, sourceId: 'ring' },
    ...BASELINE_NIGHTS,
  ],
  hrvOnly: [{ hrvMs: 45 }, ...BASELINE_NIGHTS],
  noData: [],
} satisfies Record<string, Night[]>;
export type HealthScenario = keyof typeof HEALTH_SCENARIOS;

/** Builds one night as HealthKit stores it: overlapping stages, time in bed, HRV in seconds. */
function buildNightSamples(night: Night, midnight: Date): AppleHealthSamples {
  const { sleepMin, restingHr, hrvMs, sourceId = 'watch' } = night;

  function formatMinute(minute: number): string {
    return format(addMinutes(midnight, minute), "yyyy-MM-dd'T'HH:mm:ss.SSSxx");
  }
  function buildSample(value: number | string, start: number, end: number): AppleHealthSample {
    return { value, sourceId, startDate: formatMinute(start), endDate: formatMinute(end) };
  }
  function buildSleepSamples(durationMin: number): AppleHealthSample[] {
    const sleepStart = WAKE_MINUTE - durationMin - AWAKE_DURATION_MIN;
    return [
      buildSample('INBED', sleepStart - 30, WAKE_MINUTE + 15),
      buildSample('ASLEEP', sleepStart, WAKE_MINUTE),
      buildSample('DEEP', sleepStart + 30, sleepStart + 90),
      buildSample('AWAKE', sleepStart + 120, sleepStart + 120 + AWAKE_DURATION_MIN),
    ];
  }

  return {
    sleep: sleepMin ? buildSleepSamples(sleepMin) : [],
    restingHr: restingHr ? [buildSample(restingHr, -1, WAKE_MINUTE)] : [],
    hrvSeconds: [buildSample(hrvMs / 1000, 240, 241)],
  };
}

export class FakeHealthStore implements HealthStore {
  readonly name = 'Apple Health';
  settingsOpenCount = 0;
  private scenario: HealthScenario = 'rested';
  private access: HealthAccess = 'granted';
  private isFailing = false;

  setScenario(scenario: HealthScenario): void {
    this.scenario = scenario;
  }

  setAccess(access: HealthAccess): void {
    this.access = access;
  }

  /** HealthKit reads fail while the phone is locked. */
  setFailing(isFailing: boolean): void {
    this.isFailing = isFailing;
  }

  async requestAccess(): Promise<HealthAccess> {
    return this.access;
  }

  async readSamples({ endMs }: TimeInterval): Promise<HealthSamples> {
    if (this.isFailing) throw new Error('Protected health data is inaccessible');
    const nights: Night[] = this.access === 'granted' ? HEALTH_SCENARIOS[this.scenario] : [];
    const samples = nights.map((night, dayIndex) =>
      buildNightSamples(night, subDays(startOfDay(endMs - 1), dayIndex)),
    );
    return convertAppleHealthSamples({
      sleep: samples.flatMap(({ sleep }) => sleep),
      restingHr: samples.flatMap(({ restingHr }) => restingHr),
      hrvSeconds: samples.flatMap(({ hrvSeconds }) => hrvSeconds),
    });
  }

  readonly openSettings = (): void => {
    this.settingsOpenCount += 1;
  };
}
