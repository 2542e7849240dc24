import type { HealthSamples, QuantitySample, TimeInterval } from './samples.ts';

interface IntervalRecord {
  startTime: string;
  endTime: string;
}

interface InstantRecord {
  time: string;
  metadata?: { dataOrigin?: string; device?: { model?: string } | null };
}

interface SleepSession extends IntervalRecord {
  stages?: (IntervalRecord & { stage: number })[];
}

/** Records as react-native-health-connect returns them. */
export interface HealthConnectRecords {
  sleep: SleepSession[];
  restingHr: (InstantRecord & { beatsPerMinute: number })[];
  hrv: (InstantRecord & { heartRateVariabilityMillis: number })[];
}

/** Sleeping, light, deep and REM. */
const ASLEEP_STAGES = [2, 4, 5, 6];
/** Awake, out of bed and awake in bed. */
const AWAKE_STAGES = [1, 3, 7];

function toInterval(record: IntervalRecord): TimeInterval {
  return { startMs: Date.parse(record.startTime), endMs: Date.parse(record.endTime) };
}

function listStageIntervals({ stages = [] }: SleepSession, stageTypes: number[]): TimeInterval[] {
  return stages.filter(({ stage }) => stageTypes.includes(stage)).map(toInterval);
}

/** Stages are optional. A session without asleep stages counts from its start to its end. */
function listAsleepIntervals(session: SleepSession): TimeInterval[] {
  const intervals = listStageIntervals(session, ASLEEP_STAGES);
  return intervals.length > 0 ? intervals : [toInterval(session)];
}

/** One app can write for several devices. */
function toQuantitySample({ time, metadata }: InstantRecord, value: number): QuantitySample {
  const sourceId = [metadata?.dataOrigin, metadata?.device?.model].join('/');
  return { timeMs: Date.parse(time), value, sourceId };
}

export function convertHealthConnectRecords(records: HealthConnectRecords): HealthSamples {
  return {
    asleep: records.sleep.flatMap(listAsleepIntervals),
    awake: records.sleep.flatMap((session) => listStageIntervals(session, AWAKE_STAGES)),
    restingHr: records.restingHr.map((record) => toQuantitySample(record, record.beatsPerMinute)),
    hrvMs: records.hrv.map((record) => toQuantitySample(record, record.heartRateVariabilityMillis)),
  };
}
