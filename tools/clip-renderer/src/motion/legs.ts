import { Vector3, type Vector3Tuple } from 'three';
import { ANKLE_HEIGHT, HIP_HALF_WIDTH, SHIN_LENGTH, THIGH_LENGTH } from '../figure/measurements.ts';
import { createRotation, getFalloff, sinDegrees, X_AXIS, Y_AXIS } from '../math.ts';
import type { LegPose } from '../pose/types.ts';
import { addPitchedOffset, getSagittalDirection, movePoint } from './directions.ts';

// Offsets from the ankle of a flat foot.
const TOE_JOINT_OFFSET = new Vector3(0, -0.045, 0.126);
const HEEL_OFFSET = new Vector3(0, -ANKLE_HEIGHT, -0.055);
const TOE_CONTACT_HEIGHTS = { inner: 0, outer: 0.06 };

interface FootPlacement {
  /** The position of the ankle when `pitch` is 0. */
  x?: number;
  z?: number;
  /** The height of the sole above the floor. */
  height?: number;
  yaw?: number;
  /** Positive pivots on the toes and negative on the heel, so the contact point does not slide. */
  pitch?: number;
}

export function placeFoot(placement: FootPlacement = {}): LegPose {
  const { x = 0.11, z = 0, height = 0, yaw = 0, pitch = 0 } = placement;
  const pivot = pitch > 0 ? TOE_JOINT_OFFSET : HEEL_OFFSET;
  const pitchedPivot = pivot.clone().applyQuaternion(createRotation(X_AXIS, pitch));
  const shift = pivot.clone().sub(pitchedPivot).applyQuaternion(createRotation(Y_AXIS, yaw));
  return {
    ankle: shift.add(new Vector3(x, ANKLE_HEIGHT + height, z)).toArray(),
    knee: [0.05 + 1.4 * sinDegrees(yaw), 0, 1],
    footYaw: yaw,
    footPitch: pitch,
    toeExtension: Math.max(0, pitch) * getFalloff(height, TOE_CONTACT_HEIGHTS),
  };
}

/** Puts the ball of the foot on a raised surface. The heel can drop below its edge. */
export function placeForefoot({
  x = 0.11,
  z = 0,
  height = 0,
  pitch = 0,
}: Omit<FootPlacement, 'yaw'>): LegPose {
  const toeJoint = getToeJoint([x, ANKLE_HEIGHT + height, z], 0);
  return {
    ankle: addPitchedOffset(toeJoint, TOE_JOINT_OFFSET.clone().negate().toArray(), pitch),
    knee: [0.05, 0, 1],
    footPitch: pitch,
    toeExtension: Math.max(0, pitch),
  };
}

export function getToeJoint(ankle: Vector3Tuple, footPitch: number): Vector3Tuple {
  return addPitchedOffset(ankle, TOE_JOINT_OFFSET.toArray(), footPitch);
}

interface LegAngles {
  /** The sagittal angle of the thigh. */
  thigh: number;
  kneeFlexion: number;
  /** Positive points the toes. */
  plantarFlexion: number;
}

/** Poses a leg by its joint angles. */
export function swingLeg(hips: Vector3Tuple, angles: LegAngles): LegPose {
  const shin = angles.thigh - angles.kneeFlexion;
  const hip: Vector3Tuple = [HIP_HALF_WIDTH, hips[1], hips[2]];
  const kneePosition = movePoint(hip, getSagittalDirection(angles.thigh), THIGH_LENGTH);
  return {
    ankle: movePoint(kneePosition, getSagittalDirection(shin), SHIN_LENGTH),
    knee: getSagittalDirection((angles.thigh + shin) / 2 + 90),
    footPitch: angles.plantarFlexion - shin,
  };
}
