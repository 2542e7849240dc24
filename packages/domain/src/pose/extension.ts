// An extension is the height that a limb spans divided by its length: 1 if it is straight and
// vertical, 0 if it is horizontal. Unlike a joint angle, it is similar from the side and the front.
import { sumValues } from '../common/index.ts';
import {
  BODY_SIDES,
  type BodySide,
  findKeypoint,
  locateJoint,
  measureDistance,
  type Pose,
} from './keypoints.ts';

const ARM_TO_TORSO_RATIO = 1.1;
// The height of the hips in a plank, in arm lengths.
const MIN_HIP_HEIGHT_ABOVE_WRISTS = 0.15;
const HIP_HEIGHT_ABOVE_KNEES = { min: -0.25, max: 0.65 };

const MIN_THIGH_TO_SHIN_RATIO = 0.9;
const MIN_THIGH_TO_TORSO_RATIO = 0.6;
/** The cosine of the greatest forward lean, about 70°. */
const MIN_TORSO_UPRIGHTNESS = 0.35;
const MAX_THIGH_ASYMMETRY = 0.2;

export interface BodyMeasurement {
  extension: number;
  // In pixels.
  shoulderY: number;
  torsoLength: number;
}

/** Measures the extension of the arms. Returns `null` unless `pose` is a plank on toes or knees. */
export function measurePlank(pose: Pose): BodyMeasurement | null {
  const shoulder = locateJoint(pose, 'shoulder');
  const elbow = locateJoint(pose, 'elbow');
  const wrist = locateJoint(pose, 'wrist');
  const hip = locateJoint(pose, 'hip');
  const knee = locateJoint(pose, 'knee');
  if (!shoulder || !wrist || !hip) return null;

  const torsoLength = measureDistance(shoulder, hip);
  // An arm that bends towards the camera is foreshortened, so the torso bounds its length.
  const armLength = Math.max(
    measureDistance(shoulder, elbow) + measureDistance(elbow, wrist),
    measureDistance(shoulder, wrist),
    torsoLength * ARM_TO_TORSO_RATIO,
  );
  if (wrist.y - hip.y <= armLength * MIN_HIP_HEIGHT_ABOVE_WRISTS) return null;
  const hipHeight = knee ? (knee.y - hip.y) / armLength : 0;
  if (hipHeight < HIP_HEIGHT_ABOVE_KNEES.min || hipHeight > HIP_HEIGHT_ABOVE_KNEES.max) return null;
  return { extension: (wrist.y - shoulder.y) / armLength, shoulderY: shoulder.y, torsoLength };
}

function measureThighExtension(pose: Pose, side: BodySide, torsoLength: number): number | null {
  const hip = findKeypoint(pose, 'hip', side);
  const knee = findKeypoint(pose, 'knee', side);
  if (!hip || !knee) return null;
  // A thigh that points at the camera is foreshortened, so the shin and torso bound its length.
  const thighLength = Math.max(
    measureDistance(hip, knee),
    measureDistance(knee, findKeypoint(pose, 'ankle', side)) * MIN_THIGH_TO_SHIN_RATIO,
    torsoLength * MIN_THIGH_TO_TORSO_RATIO,
  );
  return (knee.y - hip.y) / thighLength;
}

/** Measures the extension of the thighs. Returns `null` unless the torso of `pose` is upright. */
export function measureUprightBody(pose: Pose): BodyMeasurement | null {
  const shoulder = locateJoint(pose, 'shoulder');
  const hip = locateJoint(pose, 'hip');
  if (!shoulder || !hip) return null;
  const torsoLength = measureDistance(shoulder, hip);
  if (hip.y - shoulder.y <= torsoLength * MIN_TORSO_UPRIGHTNESS) return null;

  const extensions = BODY_SIDES.flatMap(
    (side) => measureThighExtension(pose, side, torsoLength) ?? [],
  );
  if (extensions.length === 0) return null;
  const meanExtension = sumValues(extensions, (extension) => extension) / extensions.length;
  // One thigh stays vertical in a lunge or a step, which must not register as a squat.
  const minExtension = Math.max(...extensions) - MAX_THIGH_ASYMMETRY;
  return { extension: Math.max(meanExtension, minExtension), shoulderY: shoulder.y, torsoLength };
}
