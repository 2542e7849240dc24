import type { HealthSamples, QuantitySample, TimeInterval } from './samples.ts';

/** A sample as react-native-health returns it. The `value` of a sleep sample is its stage. */
export interface AppleHealthSample {
  startDate: string;
  endDate: string;
  value: number | string;
  /** An app's bundle identifier. Each paired watch has its own. */
  sourceId?: string;
}

export interface AppleHealthSamples {
  sleep: AppleHealthSample[];
  restingHr: AppleHealthSample[];
  hrvSeconds: AppleHealthSample[];
}

const ASLEEP_STAGES = new Set<AppleHealthSample['value']>(['ASLEEP', 'CORE', 'DEEP', 'REM']);

/** The library writes the UTC offset as `+0100`. `Date.parse` is specified only for `+01:00`. */
function parseTimestamp(timestamp: string): number {
  return Date.parse(timestamp.replace(/([+-]\d\d)(\d\d)$/, '$1:$2'));
}

function toInterval(sample: AppleHealthSample): TimeInterval {
  return { startMs: parseTimestamp(sample.startDate), endMs: parseTimestamp(sample.endDate) };
}

/** A resting heart rate spans a day and can cross midnight, so the midpoint dates a sample. */
function toQuantitySample(sample: AppleHealthSample, scale: number): QuantitySample {
  const { startMs, endMs } = toInterval(sample);
  return {
    timeMs: (startMs + endMs) / 2,
    value: Number(sample.value) * scale,
    sourceId: sample.sourceId ?? '',
  };
}

export function convertAppleHealthSamples(samples: AppleHealthSamples): HealthSamples {
  return {
    asleep: samples.sleep.filter((sample) => ASLEEP_STAGES.has(sample.value)).map(toInterval),
    awake: samples.sleep.filter((sample) => sample.value === 'AWAKE').map(toInterval),
    restingHr: samples.restingHr.map((sample) => toQuantitySample(sample, 1)),
    hrvMs: samples.hrvSeconds.map((sample) => toQuantitySample(sample, 1000)),
  };
}
