import {
  formatQuantity,
  getMassUnit,
  POUND,
  roundToDecimals,
  toDisplayValue,
  toMetricValue,
  validateNumber,
} from '../common/index.ts';
import { BODY_WEIGHT_KG_RANGE, type Profile } from '../profile/index.ts';

const POUNDS_PER_STONE = 14;
const MIN_WEEKLY_CHANGE_KG = 0.05;

export type BodyWeightUnits = Pick<Profile, 'units' | 'weighsInStones'>;

/** A blank input is `null`. */
export interface StonesAndPounds {
  stones: number | null;
  pounds: number | null;
}

export function toStonesAndPounds(weightKg: number): StonesAndPounds {
  const totalPounds = toDisplayValue(weightKg, POUND);
  return {
    stones: Math.floor(totalPounds / POUNDS_PER_STONE),
    pounds: roundToDecimals(totalPounds % POUNDS_PER_STONE, 1),
  };
}

/** Returns kilograms. A fraction of `stones` gives `NaN`, because `12.7` can mean 12 st 7 lb. */
export function convertStonesToKg({ stones, pounds }: StonesAndPounds): number {
  if (!Number.isInteger(stones ?? 0)) return Number.NaN;
  if (stones && pounds && pounds >= POUNDS_PER_STONE) return Number.NaN;
  return toMetricValue((stones ?? 0) * POUNDS_PER_STONE + (pounds ?? 0), POUND);
}

export function isWeightSteady(weeklyChangeKg: number): boolean {
  return Math.abs(weeklyChangeKg) < MIN_WEEKLY_CHANGE_KG;
}

/** Formats the size of a change, without its sign: `0.2 kg`, `0.4 lb`. */
export function formatWeightChange(changeKg: number, weightUnits: BodyWeightUnits): string {
  const unit = weightUnits.weighsInStones ? POUND : getMassUnit(weightUnits.units);
  return formatQuantity(Math.abs(changeKg), unit);
}

/** Formats `77.9 kg`, `171.7 lb` or `12 st 3.7 lb`. */
export function formatBodyWeight(weightKg: number, weightUnits: BodyWeightUnits): string {
  if (!weightUnits.weighsInStones) return formatQuantity(weightKg, getMassUnit(weightUnits.units));
  const { stones, pounds } = toStonesAndPounds(weightKg);
  return `${stones} st ${pounds} lb`;
}

/** Returns the inline message for an invalid `weightKg`, or `undefined` for a valid one. */
export function validateBodyWeight(
  weightKg: number | null,
  { units, weighsInStones }: BodyWeightUnits,
): string | undefined {
  const message = validateNumber(weightKg, BODY_WEIGHT_KG_RANGE, getMassUnit(units));
  if (message === undefined || !weighsInStones) return message;
  return 'Enter whole stones from 5 to 47, then pounds under 14';
}
