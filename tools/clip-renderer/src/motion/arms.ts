import { Vector3, type Vector3Tuple } from 'three';
import {
  FOREARM_LENGTH,
  HANDLE_OFFSET,
  SHOULDER_HALF_WIDTH,
  TORSO_LENGTH,
  UPPER_ARM_LENGTH,
} from '../figure/measurements.ts';
import type { ArmPose, HandShape, Pose, Posture } from '../pose/types.ts';
import {
  BACKWARD,
  DOWN,
  getSagittalDirection,
  getTorsoDirection,
  movePoint,
} from './directions.ts';

const GRIP_REACH = UPPER_ARM_LENGTH + FOREARM_LENGTH + HANDLE_OFFSET.knuckles;
/** From the wrist joint to a surface under the flat palm. */
const WRIST_CLEARANCE = 0.032;

interface ArmDirections {
  shape: HandShape;
  upperArm: Vector3Tuple;
  /** Must differ from `upperArm`, because the difference defines the plane of the elbow. */
  forearm: Vector3Tuple;
  palm: Vector3Tuple;
  /** The default keeps the wrist straight. */
  knuckles?: Vector3Tuple;
}

/** Poses an arm by the directions of its segments. */
export function aimArm({
  shape,
  upperArm,
  forearm,
  palm,
  knuckles = forearm,
}: ArmDirections): ArmPose {
  const elbowPosition = movePoint([0, 0, 0], upperArm, UPPER_ARM_LENGTH);
  let hand = movePoint(elbowPosition, forearm, FOREARM_LENGTH);
  if (shape === 'grip') {
    const palmNormal = new Vector3(...palm).projectOnPlane(new Vector3(...knuckles));
    hand = movePoint(hand, knuckles, HANDLE_OFFSET.knuckles);
    hand = movePoint(hand, palmNormal.toArray(), HANDLE_OFFSET.palm);
  }
  const elbow = movePoint(elbowPosition, forearm, -UPPER_ARM_LENGTH);
  return { space: 'shoulder', shape, hand, elbow, palm, knuckles };
}

interface ArmAngles {
  shape?: HandShape;
  /** The sagittal angle of the upper arm. */
  angle: number;
  elbowFlexion?: number;
  abduction?: number;
  /** For a hanging arm, 0 turns the palm inward, 90 forward and -90 backward. */
  supination?: number;
  /** In the same direction as `elbowFlexion`. */
  wristFlexion?: number;
}

/** Poses an arm by its joint angles in the sagittal plane. */
export function swingArm(angles: ArmAngles): ArmPose {
  const { shape = 'relaxed', angle, elbowFlexion = 8, abduction = 0, supination = 0 } = angles;
  const forearmAngle = angle + elbowFlexion;
  const handAngle = forearmAngle + (angles.wristFlexion ?? 0);
  return aimArm({
    shape,
    upperArm: getSagittalDirection(angle, abduction),
    forearm: getSagittalDirection(forearmAngle, abduction),
    palm: getSagittalDirection(handAngle + 90, supination - 90),
    knuckles: getSagittalDirection(handAngle, abduction),
  });
}

/** The horizontal world coordinates of the left grip. */
interface GripPosition {
  x: number;
  z: number;
}

/** Returns the offset from the shoulder to the grip of a straight arm. */
export function getHangingGrip(posture: Posture, { x, z }: GripPosition): Vector3Tuple {
  const torsoDirection = getTorsoDirection(posture.torsoPitch ?? 0);
  const [, , shoulderZ] = movePoint(posture.hips, torsoDirection, TORSO_LENGTH);
  const offsetX = x - SHOULDER_HALF_WIDTH;
  const offsetZ = z - shoulderZ;
  const offsetY = -Math.sqrt(GRIP_REACH ** 2 - offsetX ** 2 - offsetZ ** 2);
  return [offsetX, offsetY, offsetZ];
}

/** Adds straight arms whose overhand grip hangs at `position`. */
export function addHangingArms(posture: Posture, position: GripPosition): Pose {
  const hand = getHangingGrip(posture, position);
  return {
    ...posture,
    arms: { space: 'shoulder', shape: 'grip', hand, elbow: [1, 0, -0.6], palm: BACKWARD },
  };
}

/** Puts the palm on a horizontal surface, with the wrist above the given point. */
export function placePalm([x, y, z]: Vector3Tuple, elbow: Vector3Tuple): ArmPose {
  const hand: Vector3Tuple = [x, y + WRIST_CLEARANCE, z];
  return { space: 'world', shape: 'flat', hand, elbow, palm: DOWN, knuckles: [0.1, -0.1, 1] };
}

/** Puts the palm on a wall in front of the figure, with the wrist at the given point. */
export function placePalmOnWall([x, y, z]: Vector3Tuple): ArmPose {
  return {
    space: 'world',
    shape: 'flat',
    hand: [x, y, z - WRIST_CLEARANCE],
    elbow: [0.6, -1, -0.3],
    palm: [0, 0, 1],
    knuckles: [0.1, 1, 0.1],
  };
}

export const RELAXED_ARM = swingArm({ angle: -3, elbowFlexion: 14, abduction: 8 });

/** Holds a weight beside the thigh. */
export const CARRYING_ARM = swingArm({ shape: 'grip', angle: -3, abduction: 12 });

export const HAND_ON_HIP: ArmPose = {
  space: 'pelvis',
  shape: 'flat',
  hand: [0.172, 0.14, -0.015],
  elbow: [1, 0, -0.6],
  palm: [-1, -0.2, -0.3],
  knuckles: [-0.3, -0.55, 0.8],
};

/** The left forearm crosses in front of the right one. */
export const CROSSED_ARMS: Pick<Pose, 'arms' | 'shoulderRetraction'> = {
  shoulderRetraction: -12,
  arms: {
    left: {
      space: 'chest',
      shape: 'flat',
      hand: [-0.05, 0.4, 0.183],
      elbow: [0.4, -1, 0.9],
      palm: [0, -0.6, -1],
      knuckles: [-0.75, 0.6, -0.7],
    },
    right: {
      space: 'chest',
      shape: 'flat',
      hand: [-0.035, 0.395, 0.143],
      elbow: [0.4, -1, 0.6],
      palm: [0, -0.6, -1],
      knuckles: [-0.7, 0.65, -0.36],
    },
  },
};
