import { POUND } from '../common/index.ts';
import type { Sex } from '../profile/index.ts';

export const VO2_MAX_CITATIONS = [
  'Kline GM et al. Med Sci Sports Exerc 1987;19(3):253–259',
  'Cooper KH. JAMA 1968;203(3):201–204',
];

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
  return (
    132.853 -
    0.0769 * weightLb -
    0.3877 * walk.age +
    6.315 * MALE_INDICATORS[walk.sex] -
    3.2649 * walk.durationMin -
    0.1565 * walk.heartRateBpm
  );
}

/** The Cooper 12-minute run equation (Cooper, 1968), in ml/kg/min. */
export function estimateRunVo2Max(distanceM: number): number {
  return (distanceM - 504.9) / 44.73;
}
