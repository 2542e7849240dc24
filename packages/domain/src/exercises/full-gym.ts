import type { Equipment } from '../profile/index.ts';

/** A profile from before the catalog had machines stores a full gym as exactly these items. */
const FULL_GYM_MINIMUM: readonly Equipment[] = [
  'barbell',
  'dumbbells',
  'kettlebell',
  'bench',
  'cable',
  'bands',
  'pullUpBar',
];

export function hasFullGym(equipment: readonly Equipment[]): boolean {
  return FULL_GYM_MINIMUM.every((item) => equipment.includes(item));
}
