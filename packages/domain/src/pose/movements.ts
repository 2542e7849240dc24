import { type BodyMeasurement, measurePlank, measureUprightBody } from './extension.ts';
import type { Joint, Pose } from './keypoints.ts';

export const CAMERA_MOVEMENTS = ['pushUp', 'squat', 'sitToStand'] as const;
export type CameraMovement = (typeof CAMERA_MOVEMENTS)[number];

type EndPosition = 'bottom' | 'top';

interface MovementRule {
  /** Returns `null` if `pose` does not have the posture of the movement. */
  measureBody: (pose: Pose) => BodyMeasurement | null;
  /** The least extension that straight limbs can have, over all builds and camera angles. */
  minFullExtension: number;
  // The end positions, as fractions of the user's full extension.
  maxBottomFraction: number;
  minTopFraction: number;
  startPosition: EndPosition;
  /** The joints that must be in the frame before a test starts. */
  requiredJoints: readonly Joint[];
}

const SQUAT_RULE: MovementRule = {
  measureBody: measureUprightBody,
  minFullExtension: 0.92,
  maxBottomFraction: 0.63,
  minTopFraction: 0.83,
  startPosition: 'top',
  requiredJoints: ['shoulder', 'hip', 'knee', 'ankle'],
};

export const MOVEMENT_RULES: Record<CameraMovement, MovementRule> = {
  pushUp: {
    measureBody: measurePlank,
    minFullExtension: 0.78,
    maxBottomFraction: 0.75,
    minTopFraction: 0.86,
    startPosition: 'top',
    requiredJoints: ['wrist', 'shoulder', 'hip', 'knee'],
  },
  squat: SQUAT_RULE,
  sitToStand: { ...SQUAT_RULE, startPosition: 'bottom' },
};

/** Returns `null` if `extension` is between the two end positions of `movement`. */
export function findEndPosition(
  movement: CameraMovement,
  extension: number,
  peakExtension = extension,
): EndPosition | null {
  const { minFullExtension, maxBottomFraction, minTopFraction } = MOVEMENT_RULES[movement];
  const fraction = extension / Math.max(peakExtension, minFullExtension);
  if (fraction <= maxBottomFraction) return 'bottom';
  return fraction >= minTopFraction ? 'top' : null;
}
