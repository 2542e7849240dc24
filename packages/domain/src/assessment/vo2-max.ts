import { POUND } from '../common/index.ts';
import type { Sex } from '../profile/index.ts';

export const VO2_MAX_CITATIONS = [
  'Kline GM et al. Med Sci Sports Exerc 1987;19(3):253–259',
  'Cooper KH. JAMA 1968;203(3):201–204',
  'American College of Sports Medicine. Guidelines for Exercise Testing and Prescription, 10th ed.',
  'Daniels J, Gilbert J. Oxygen Power, 1979',
];

/** The walk equation is linear, so a slow walk would otherwise give an impossible value. */
export const MIN_VO2_MAX = 5;

/** The equation is linear in this term, so 0.5 gives the mean of the female and male estimates. */
const MALE_INDICATORS: Record<Sex, number> = { female: 0, male: 1, unspecified: 0.5 };

interface MileWalk {
  sex: Sex;
  age: number;
  weightKg: number;
  durationMin: number;
  heartRateBpm: number;
}

/** The Rockport 1-mile walk equation (Kline et al., 1987), in ml/kg/min. */
export function estimateWalkVo2Max(walk: MileWalk): number {
  const weightLb = walk.weightKg / POUND.metricFactor;
  const estimate =
    132.853 -
    0.0769 * weightLb -
    0.3877 * walk.age +
    6.315 * MALE_INDICATORS[walk.sex] -
    3.2649 * walk.durationMin -
    0.1565 * walk.heartRateBpm;
  return Math.max(estimate, MIN_VO2_MAX);
}

/** The Cooper 12-minute run equation (Cooper, 1968), in ml/kg/min. */
export function estimateRunVo2Max(distanceM: number): number {
  return (distanceM - 504.9) / 44.73;
}

/** The ACSM equation for a 1.5-mile run, in ml/kg/min. */
export function estimateMileAndHalfVo2Max(durationMin: number): number {
  return 3.5 + 483 / durationMin;
}

/** The VDOT equation (Daniels and Gilbert, 1979) for a 5 km race, in ml/kg/min. */
export function estimate5KmVo2Max(durationMin: number): number {
  const metersPerMin = 5000 / durationMin;
  const oxygenCost = -4.6 + 0.182258 * metersPerMin + 0.000104 * metersPerMin ** 2;
  const sustainedFraction =
    0.8 +
    0.1894393 * Math.exp(-0.012778 * durationMin) +
    0.2989558 * Math.exp(-0.1932605 * durationMin);
  return oxygenCost / sustainedFraction;
}
