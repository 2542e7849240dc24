// Arms that hold a bar or the handle of a machine.
import type { Vector3Tuple } from 'three';
import type { ArmPose, Pose } from '../pose/types.ts';
import { aimArm } from './arms.ts';
import { lerp } from './curves.ts';
import {
  FORWARD,
  getFrontalDirection,
  getSagittalDirection,
  INWARD,
  movePoint,
} from './directions.ts';

/** The left lever of a machine, which turns about the X axis. */
export interface Lever {
  pivot: Vector3Tuple;
  length: number;
  gripX: number;
  /** The sagittal angles at progress 0 and 1. */
  angles: [number, number];
}

export function getLeverGrip(
  { pivot, length, gripX, angles }: Lever,
  progress: number,
): Vector3Tuple {
  const direction = getSagittalDirection(lerp(...angles, progress));
  return movePoint([gripX, pivot[1], pivot[2]], direction, length);
}

/** Grips a handle whose center is at the world position `hand`. */
export function gripHandle(hand: Vector3Tuple, elbow: Vector3Tuple, palm: Vector3Tuple): ArmPose {
  return { space: 'world', shape: 'grip', hand, elbow, palm };
}

/** Holds a barbell across the upper back. */
export const BACK_RACK: Pick<Pose, 'arms' | 'shoulderRetraction'> = {
  shoulderRetraction: 14,
  arms: {
    space: 'chest',
    shape: 'grip',
    hand: [0.38, 0.51, -0.085],
    elbow: [0.2, -1, -0.25],
    palm: FORWARD,
    knuckles: [0.15, 1, 0],
  },
};

/** Supports a bar from below, with an overhand grip at the world position `hand`. */
export function pressBar(hand: Vector3Tuple, elbow: Vector3Tuple): ArmPose {
  return { ...gripHandle(hand, elbow, FORWARD), knuckles: [0.05, 1, -0.1] };
}

/** The arm of a fly, with a soft elbow. The arguments are those of `getFrontalDirection`. */
export function sweepArm(angle: number, planeYaw: number): ArmPose {
  return aimArm({
    shape: 'grip',
    upperArm: getFrontalDirection(angle, planeYaw),
    forearm: getFrontalDirection(angle, planeYaw + 20),
    palm: getFrontalDirection(90, planeYaw + 110),
  });
}

/** Holds a handle in front of a machine's shoulder pad. */
export const YOKE_GRIP: ArmPose = {
  space: 'chest',
  shape: 'grip',
  hand: [0.22, 0.53, 0.215],
  elbow: [0.2, -1, 0.2],
  palm: INWARD,
};

/** `hand` is relative to the shoulder. The elbow travels back, close to the ribs. */
export function getRowArm(hand: Vector3Tuple, elbow: Vector3Tuple, palm = INWARD): ArmPose {
  return { space: 'shoulder', shape: 'grip', hand, elbow, palm };
}

export function getRowRetraction(progress: number): number {
  return lerp(-6, 14, progress);
}
