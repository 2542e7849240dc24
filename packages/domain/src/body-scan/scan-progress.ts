import type { Profile } from '../profile/index.ts';
import type { ScanSubject } from './equations.ts';
import { estimateBody, measurePhoto, type SiteWidthsCm } from './measurement.ts';
import type { PhotoProblem } from './photo-checks.ts';
import type { BodyEstimates } from './schema.ts';
import type { Silhouette } from './silhouette.ts';

export const SELF_TIMER_SECONDS = 10;
/** The user stands away from the phone, so a photo is retaken without a tap up to this limit. */
const MAX_ATTEMPT_COUNT = 3;

/** The photo that a scan needs next. */
export type ScanStep = ({ view: 'front' } | { view: 'side'; frontWidthsCm: SiteWidthsCm }) & {
  /** Why each earlier attempt at this photo was refused. */
  problems: readonly PhotoProblem[];
};

export const FIRST_SCAN_STEP: ScanStep = { view: 'front', problems: [] };

/** The equations were fitted to people who were not pregnant. */
export function isBodyScanAllowed({ screeningFlags }: Pick<Profile, 'screeningFlags'>): boolean {
  return !screeningFlags.includes('pregnancy');
}

export function isScanPaused(step: ScanStep): boolean {
  return step.problems.length >= MAX_ATTEMPT_COUNT;
}

/** Applies one photo. Returns the next step, or the result of `estimateBody` after the last. */
export function advanceScan(
  step: ScanStep,
  silhouette: Silhouette,
  subject: ScanSubject,
): ScanStep | { estimates: BodyEstimates | null } {
  const photo = measurePhoto(step.view, silhouette, subject);
  if ('problem' in photo) return { ...step, problems: [...step.problems, photo.problem] };
  if (step.view === 'front') return { view: 'side', frontWidthsCm: photo.widthsCm, problems: [] };
  return { estimates: estimateBody(subject, { front: step.frontWidthsCm, side: photo.widthsCm }) };
}
