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

/** True for a full gym with no other item. It may be a home gym, so only the member can add more. */
export function isMinimalFullGym(equipment: readonly Equipment[]): boolean {
  return hasFullGym(equipment) && equipment.length === FULL_GYM_MINIMUM.length;
}
