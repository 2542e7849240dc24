import { formatList } from '../common/index.ts';
import {
  BODY_AREA_LABELS,
  type BodyArea,
  describeScreeningFlags,
  type ScreeningFlag,
} from '../profile/index.ts';
import type { MemberLimits } from './limits.ts';

export const GENTLE_ONLY_REASON = 'Please see a doctor about your symptoms first.';

/** Formats `because you told us about pregnancy`. */
export function describeFlagCause(flag: ScreeningFlag): string {
  return `because you told us about ${describeScreeningFlags([flag])}`;
}

/** Formats `your injured knee and hip`. */
export function describeInjuredAreas(areas: readonly BodyArea[]): string {
  return `your injured ${formatList(areas.map((area) => BODY_AREA_LABELS[area].toLowerCase()))}`;
}

export function findImpactReason({ impactCause }: MemberLimits): string | null {
  if (impactCause === null) return null;
  if (impactCause === 'bodyWeight') {
    return 'We leave out jumping and running while your joints get used to training.';
  }
  return `We leave out jumping and running, ${describeFlagCause(impactCause)}.`;
}
