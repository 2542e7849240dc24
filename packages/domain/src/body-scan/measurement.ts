import {
  estimateBodyFatPct,
  estimateGirthCm,
  getSiteHeightFraction,
  type GirthSite,
  type ScanSubject,
} from './equations.ts';
import {
  findPoseProblem,
  locateStance,
  type PhotoProblem,
  type ScanView,
  type Stance,
} from './photo-checks.ts';
import { type BodyEstimates, bodyEstimatesSchema } from './schema.ts';
import { findRowSpan, type Silhouette } from './silhouette.ts';

/** A width outside this range means that the mask lost part of the body or included an object. */
const PLAUSIBLE_WIDTH_CM = { min: 13, max: 65 };
const UNCERTAIN_PROBABILITY = { min: 0.2, max: 0.8 };
const MAX_UNCERTAIN_WIDTH_CM = 5;

/** Breadths for the front view, and depths for the side view. */
export type SiteWidthsCm = Record<GirthSite, number>;

type PhotoMeasurement = { widthsCm: SiteWidthsCm } | { problem: PhotoProblem };

/** Returns `null` if the mask has no distinct edges at `site`. */
function measureWidthCm(
  site: GirthSite,
  silhouette: Silhouette,
  { shoulder, hip, floorY, staturePx }: Stance,
  subject: ScanSubject,
): number | null {
  const y = floorY - staturePx * getSiteHeightFraction(site, subject.sex);
  const x = shoulder.x + ((hip.x - shoulder.x) * (y - shoulder.y)) / (hip.y - shoulder.y);

  function measureSpanCm(minProbability?: number): number {
    const span = findRowSpan(silhouette, { x, y }, minProbability);
    return span ? ((span.right - span.left) * subject.heightCm) / staturePx : 0;
  }

  const uncertainWidthCm =
    measureSpanCm(UNCERTAIN_PROBABILITY.min) - measureSpanCm(UNCERTAIN_PROBABILITY.max);
  const widthCm = measureSpanCm();
  const isPlausible = widthCm >= PLAUSIBLE_WIDTH_CM.min && widthCm <= PLAUSIBLE_WIDTH_CM.max;
  return isPlausible && uncertainWidthCm <= MAX_UNCERTAIN_WIDTH_CM ? widthCm : null;
}

/** Measures the width of the trunk at each site, or returns why the photo must be retaken. */
export function measurePhoto(
  view: ScanView,
  silhouette: Silhouette,
  subject: ScanSubject,
): PhotoMeasurement {
  const stance = locateStance(silhouette);
  if ('problem' in stance) return stance;
  const problem = findPoseProblem(view, silhouette, stance);
  if (problem) return { problem };

  // From the front, the chest row can include the upper arms. No equation uses that breadth.
  const chest = view === 'front' ? 0 : measureWidthCm('chest', silhouette, stance, subject);
  const waist = measureWidthCm('waist', silhouette, stance, subject);
  const hip = measureWidthCm('hip', silhouette, stance, subject);
  if (chest === null || waist === null || hip === null) return { problem: 'unclearOutline' };
  return { widthsCm: { chest, waist, hip } };
}

/** Returns `null` if an estimate is outside the range that a scan can store. */
export function estimateBody(
  subject: ScanSubject,
  { front, side }: Record<ScanView, SiteWidthsCm>,
): BodyEstimates | null {
  function estimateSiteCm(site: GirthSite): number {
    return estimateGirthCm(site, subject, { breadthCm: front[site], depthCm: side[site] });
  }

  const waistCm = estimateSiteCm('waist');
  const result = bodyEstimatesSchema.safeParse({
    waistCm,
    hipCm: estimateSiteCm('hip'),
    chestCm: estimateSiteCm('chest'),
    estBodyFatPct: estimateBodyFatPct(subject, waistCm),
  });
  return result.data ?? null;
}
