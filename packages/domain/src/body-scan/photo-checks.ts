import { clampToRange, sortByKey } from '../common/index.ts';
import {
  BODY_SIDES,
  type BodySide,
  findKeypoint,
  type ImagePoint,
  listKeypoints,
  locateJoint,
  type Pose,
} from '../pose/index.ts';
import { findColumnTop, findRowSpan, type Silhouette } from './silhouette.ts';

export type ScanView = 'front' | 'side';

export type PhotoProblem =
  | 'noPerson'
  | 'outOfFrame'
  | 'tooFar'
  | 'notUpright'
  | 'notFacing'
  | 'notSideways'
  | 'armsTooClose'
  | 'armsTooLow'
  | 'unclearOutline';

// Fractions of stature.
const ANKLE_HEIGHT = 0.04;
const WAIST_HEIGHT = 0.6;
const MAX_LEAN = 0.1;
const MIN_HIP_HEIGHT = 0.44;
const MIN_FRONT_SHOULDER_SPAN = 0.15;
const MAX_SIDE_SHOULDER_SPAN = 0.09;
const MIN_SIDE_WRIST_HEIGHT = 0.85;

/** The least stature, as a fraction of the photo's height. */
const MIN_PHOTO_COVERAGE = 0.45;

/** The position and scale of a person who stands upright in a photo. */
export interface Stance {
  shoulder: ImagePoint;
  hip: ImagePoint;
  floorY: number;
  staturePx: number;
}

export function locateStance(silhouette: Silhouette): Stance | { problem: PhotoProblem } {
  const { pose, height } = silhouette;
  const shoulder = locateJoint(pose, 'shoulder');
  const hip = locateJoint(pose, 'hip');
  if (!shoulder || !hip) return { problem: 'noPerson' };
  const head = locateJoint(pose, 'ear');
  // The lower ankle is the reliable one: from the side, the other is hidden.
  const ankle = sortByKey(listKeypoints(pose, 'ankle'), ({ y }) => y).at(-1);
  if (!head || !ankle || head.y <= 0) return { problem: 'outOfFrame' };
  const crownY = findColumnTop(silhouette, head);
  if (crownY === null) return { problem: 'unclearOutline' };

  // The toes are nearer to the camera than the body is, so perspective would overstate stature.
  const staturePx = (ankle.y - crownY) / (1 - ANKLE_HEIGHT);
  const floorY = crownY + staturePx;
  if (crownY === 0 || floorY >= height) return { problem: 'outOfFrame' };

  const leanPx = Math.max(Math.abs(shoulder.x - hip.x), Math.abs(hip.x - ankle.x));
  if (leanPx > staturePx * MAX_LEAN || floorY - hip.y < staturePx * MIN_HIP_HEIGHT) {
    return { problem: 'notUpright' };
  }
  if (staturePx < height * MIN_PHOTO_COVERAGE) return { problem: 'tooFar' };
  return { shoulder, hip, floorY, staturePx };
}

function measureShoulderSpan(pose: Pose, { staturePx }: Stance): number {
  const left = findKeypoint(pose, 'shoulder', 'left');
  const right = findKeypoint(pose, 'shoulder', 'right');
  return left && right ? Math.abs(left.x - right.x) / staturePx : 0;
}

/** Returns whether background separates `point` from the trunk. */
function isClearOfTrunk(silhouette: Silhouette, stance: Stance, point: ImagePoint): boolean {
  const trunkSpan = findRowSpan(silhouette, { x: stance.hip.x, y: point.y });
  return trunkSpan !== null && (point.x < trunkSpan.left || point.x >= trunkSpan.right);
}

/** Checks the forearm at waist height, and the wrist. The upper arm may touch the chest. */
function isArmClear(silhouette: Silhouette, stance: Stance, side: BodySide): boolean {
  const elbow = findKeypoint(silhouette.pose, 'elbow', side);
  const wrist = findKeypoint(silhouette.pose, 'wrist', side);
  if (!elbow || !wrist) return false;
  const waistY = stance.floorY - stance.staturePx * WAIST_HEIGHT;
  const fraction = clampToRange((waistY - elbow.y) / (wrist.y - elbow.y), { min: 0, max: 1 });
  const forearm = { x: elbow.x + (wrist.x - elbow.x) * fraction, y: waistY };
  const hand = { x: wrist.x, y: Math.max(wrist.y, waistY) };
  return isClearOfTrunk(silhouette, stance, forearm) && isClearOfTrunk(silhouette, stance, hand);
}

function findFrontProblem(silhouette: Silhouette, stance: Stance): PhotoProblem | null {
  if (measureShoulderSpan(silhouette.pose, stance) < MIN_FRONT_SHOULDER_SPAN) return 'notFacing';
  return BODY_SIDES.every((side) => isArmClear(silhouette, stance, side)) ? null : 'armsTooClose';
}

function findSideProblem({ pose }: Silhouette, stance: Stance): PhotoProblem | null {
  if (measureShoulderSpan(pose, stance) > MAX_SIDE_SHOULDER_SPAN) return 'notSideways';
  // Lower arms would add to the depth of the chest. The far arm is hidden, so one wrist suffices.
  const maxWristY = stance.floorY - stance.staturePx * MIN_SIDE_WRIST_HEIGHT;
  return listKeypoints(pose, 'wrist').some(({ y }) => y <= maxWristY) ? null : 'armsTooLow';
}

/** Returns why the direction or the arms of the person are wrong for `view`, or `null`. */
export function findPoseProblem(
  view: ScanView,
  silhouette: Silhouette,
  stance: Stance,
): PhotoProblem | null {
  return view === 'front'
    ? findFrontProblem(silhouette, stance)
    : findSideProblem(silhouette, stance);
}
