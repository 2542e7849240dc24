// The parts from which the clips assemble their machines.
import type { Group, Mesh, Vector3, Vector3Tuple } from 'three';
import { mirrorToSide, type Side, SIDES, type Skeleton } from '../figure/skeleton.ts';
import { getOffset, X_AXIS } from '../math.ts';
import { addPitchedOffset } from '../motion/directions.ts';
import { SEATED_HIP_CLEARANCE } from '../motion/postures.ts';
import { getHandle } from '../pose/hand.ts';
import { combineProps, fixModels } from './attachment.ts';
import { FRAME, IRON, PAD, STEEL } from './materials.ts';
import {
  createBar,
  createBox,
  createGroup,
  createMirroredPair,
  createPitchedGroup,
  createTube,
} from './primitives.ts';
import { createCableTower, createWeightStack, HANDLES } from './resistance.ts';
import type { Prop } from './types.ts';

const FRAME_RADIUS = 0.024;
const PAD_THICKNESS = 0.06;
/** From the line between the hips and the shoulders to the surface of the back. */
const BACK_DEPTH = 0.095;
const HANDLE_HALF_LENGTH = 0.085;

export function createFrame(...points: Vector3Tuple[]): Group {
  return createTube(FRAME, FRAME_RADIUS, points);
}

/** Creates a post from the floor to the given point. */
export function createPost([x, y, z]: Vector3Tuple): Group {
  return createGroup(
    createBox(FRAME, [0.05, y, 0.05], [x, y / 2, z]),
    createBox(FRAME, [0.14, 0.02, 0.14], [x, 0.01, z]),
  );
}

/** Creates a beam on the floor along the Z axis, with a foot across each end. */
export function createBase(rearZ: number, frontZ: number): Group {
  return createGroup(
    createBox(FRAME, [0.06, 0.04, frontZ - rearZ], [0, 0.02, (rearZ + frontZ) / 2]),
    ...[rearZ, frontZ].map((z) => createBox(FRAME, [0.42, 0.04, 0.06], [0, 0.02, z])),
  );
}

export function createRoller(center: Vector3Tuple): Mesh {
  return createBar(PAD, { radius: 0.05, length: 0.42 }, center);
}

export function createHub(center: Vector3Tuple): Mesh {
  return createBar(IRON, { radius: 0.06, length: 0.06 }, center);
}

/** Creates a pad behind an upright torso whose hips are at the origin. */
export function createBackPad(length: number): Group {
  const centerY = length / 2 - 0.04;
  return createGroup(
    createBox(PAD, [0.28, length, PAD_THICKNESS], [0, centerY, -BACK_DEPTH - PAD_THICKNESS / 2]),
    createBox(FRAME, [0.05, length, 0.03], [0, centerY, -BACK_DEPTH - PAD_THICKNESS - 0.015]),
  );
}

/** Creates the seat of `getSeatedPosture(height)`. */
export function createSeat(height: number): Group {
  return createGroup(
    createBox(PAD, [0.34, PAD_THICKNESS, 0.34], [0, height - PAD_THICKNESS / 2, 0.04]),
    createPost([0, height - PAD_THICKNESS, 0.04]),
  );
}

/** Creates the seat and the backrest of `getReclinedPosture(height, pitch)`. */
export function createReclinedSeat(height: number, pitch: number, backLength = 0.84): Group {
  const hips: Vector3Tuple = [0, height + SEATED_HIP_CLEARANCE, 0];
  const strutTop = addPitchedOffset(hips, [0, backLength * 0.45, -0.18], pitch);
  return createGroup(
    createSeat(height),
    createPitchedGroup(hips, pitch, createBackPad(backLength)),
    createPost(strutTop),
    createBase(strutTop[2] - 0.12, 0.1),
  );
}

/** Creates rollers over the thighs of a figure that sits at the height of a bench. */
export function createThighRestraint(): Group {
  const center: Vector3Tuple = [0, 0.63, 0.3];
  return createGroup(createRoller(center), createPost(center));
}

/** Returns the end of the gripped handle that is toward `direction`, given for the left hand. */
function getHandleEnd(skeleton: Skeleton, side: Side, direction: Vector3Tuple): Vector3 {
  const { center, orientation } = getHandle(skeleton, side);
  const axis = X_AXIS.clone().applyQuaternion(orientation);
  const sign = Math.sign(axis.dot(mirrorToSide(direction, side)));
  return center.addScaledVector(axis, sign * HANDLE_HALF_LENGTH);
}

/** Creates a lever to each hand, which turns about `axis`. The vectors are for the left one. */
export function createLevers(
  leftPivot: Vector3Tuple,
  handleEnd: Vector3Tuple,
  axis = X_AXIS,
): Prop {
  const levers = SIDES.map((side): Prop => (skeleton) => {
    const pivot = mirrorToSide(leftPivot, side);
    const end = getHandleEnd(skeleton, side, handleEnd);
    const corner = getOffset(pivot, end).projectOnPlane(axis).add(pivot);
    const points = [pivot, corner, end].map((point) => point.toArray());
    return createGroup(createHub(pivot.toArray()), createTube(STEEL, 0.019, points));
  });
  return combineProps(HANDLES, ...levers);
}

/** Creates a weight stack at `towerZ` that carries the axle of two levers. */
export function createLeverTower([x, y, z]: Vector3Tuple, towerZ: number): Prop {
  return combineProps(
    createCableTower([0, y, z], towerZ, Math.max(y, 1.3)),
    fixModels(
      createFrame([x, y, z], [-x, y, z]),
      createBase(Math.min(towerZ, 0), Math.max(towerZ, 0)),
    ),
  );
}

/** Creates a weight stack on the figure's right, with a shaft to the hub at the given point. */
export function createSideDrive([x, y, z]: Vector3Tuple): Prop {
  return combineProps(
    createWeightStack(x - 0.36, z, 1.3),
    fixModels(createHub([x, y, z]), createFrame([x, y, z], [x - 0.18, y, z])),
  );
}

/** Creates shoulder pads with the handles of `YOKE_GRIP`, for `attachToChest`. */
export function createShoulderYoke(): Group {
  return createMirroredPair(
    createBox(PAD, [0.09, 0.07, 0.24], [0.135, 0.555, -0.03]),
    createTube(STEEL, 0.016, [
      [0.135, 0.57, 0.08],
      [0.22, 0.6, 0.15],
      [0.22, 0.47, 0.27],
    ]),
  );
}
