export const UNIT_SYSTEMS = ['metric', 'imperial'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

/** The unit in which a stored metric value is displayed and typed. */
export interface DisplayUnit {
  symbol: string;
  /** The stored value that equals one display unit. */
  metricFactor: number;
  decimalCount: number;
}

export const KILOGRAM: DisplayUnit = { symbol: 'kg', metricFactor: 1, decimalCount: 1 };
export const POUND: DisplayUnit = { symbol: 'lb', metricFactor: 0.45359237, decimalCount: 1 };
export const CENTIMETER: DisplayUnit = { symbol: 'cm', metricFactor: 1, decimalCount: 1 };
export const INCH: DisplayUnit = { symbol: 'in', metricFactor: 2.54, decimalCount: 1 };

/** Creates a unit that is the same in both unit systems, such as `reps` or `kcal`. */
export function createUnit(symbol: string, decimalCount = 0): DisplayUnit {
  return { symbol, metricFactor: 1, decimalCount };
}

export function getMassUnit(unitSystem: UnitSystem): DisplayUnit {
  return unitSystem === 'metric' ? KILOGRAM : POUND;
}

export function getLengthUnit(unitSystem: UnitSystem): DisplayUnit {
  return unitSystem === 'metric' ? CENTIMETER : INCH;
}

export function roundToDecimals(value: number, decimalCount: number): number {
  const scale = 10 ** decimalCount;
  return Math.round(value * scale) / scale;
}

/** Converts `metricValue` to `unit`, rounded to `unit.decimalCount`. */
export function toDisplayValue(metricValue: number, unit: DisplayUnit): number {
  return roundToDecimals(metricValue / unit.metricFactor, unit.decimalCount);
}

/** Converts `displayValue` from `unit` without rounding. */
export function toMetricValue(displayValue: number, unit: DisplayUnit): number {
  return displayValue * unit.metricFactor;
}
