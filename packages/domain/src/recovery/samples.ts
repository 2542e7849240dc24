/** Epoch milliseconds. `endMs` is exclusive. */
export interface TimeInterval {
  startMs: number;
  endMs: number;
}

export interface QuantitySample {
  timeMs: number;
  value: number;
  /** Identifies the device or app. Values from two sources are not comparable. */
  sourceId: string;
}

/** Health data in a platform-independent form. Intervals may overlap and are in any order. */
export interface HealthSamples {
  asleep: TimeInterval[];
  awake: TimeInterval[];
  restingHr: QuantitySample[];
  hrvMs: QuantitySample[];
}
