// The measuring instruments of the fitness tests.
import { CylinderGeometry, type Group, MathUtils } from 'three';
import { LEFT, SIDES } from '../figure/skeleton.ts';
import { getHandle } from '../pose/hand.ts';
import { holdInHand } from './attachment.ts';
import { FRAME, IRON, PLASTER, RUBBER, STEEL, TAPE } from './materials.ts';
import { createBox, createCylinder, createGroup, createMesh, createTube } from './primitives.ts';
import type { Prop } from './types.ts';

const TICK_SPACING = 0.05;
/** The cross-section of the standing figure at the top of the hip bones. */
const WAIST = { y: 1.03, z: 0.044, halfWidth: 0.146, halfDepth: 0.098 };
const TAPE_LOOP = new CylinderGeometry(1, 1, 0.018, 48, 1, true);

export const BATHROOM_SCALE_HEIGHT = 0.035;

export const BATHROOM_SCALE = createGroup(
  createBox(FRAME, [0.38, BATHROOM_SCALE_HEIGHT, 0.38], [0, BATHROOM_SCALE_HEIGHT / 2, 0]),
  createBox(RUBBER, [0.1, 0.004, 0.045], [0, BATHROOM_SCALE_HEIGHT, 0.15]),
);

/** Creates a ruler that lies flat and extends from the origin toward +Z. */
export function createRuler(length: number): Group {
  const ruler = createGroup(createBox(TAPE, [0.05, 0.008, length], [0, 0, length / 2]));
  for (let z = TICK_SPACING; z < length; z += TICK_SPACING) {
    ruler.add(createBox(PLASTER, [0.03, 0.01, 0.006], [0.011, 0, z]));
  }
  return ruler;
}

/** Held in the left hand. The needle turns with the progress. */
export const DYNAMOMETER: Prop = (skeleton, progress) => {
  const dialY = -0.1;
  const needle = createGroup(createBox(PLASTER, [0.007, 0.046, 0.004], [0, 0.02, 0.02]))
    .translateY(dialY)
    .rotateZ(MathUtils.degToRad(MathUtils.lerp(120, -80, progress)));
  const model = createGroup(
    createTube(STEEL, 0.011, [
      [-0.04, dialY, 0],
      [-0.065, 0, 0],
      [0.065, 0, 0],
      [0.04, dialY, 0],
    ]),
    createCylinder(IRON, 0.062, [0, dialY, -0.016], [0, dialY, 0.016]),
    createCylinder(TAPE, 0.052, [0, dialY, 0], [0, dialY, 0.018]),
    needle,
  );
  return holdInHand(model, LEFT)(skeleton, progress);
};

/** A loop around the waist with an end in each hand. It tightens with the progress. */
export const WAIST_TAPE: Prop = (skeleton, progress) => {
  const slack = 0.02 * (1 - progress);
  const loop = createMesh(TAPE_LOOP, TAPE, [0, WAIST.y, WAIST.z + slack]);
  loop.scale.set(WAIST.halfWidth + slack, 1, WAIST.halfDepth + slack);
  const frontZ = loop.position.z + loop.scale.z;
  const ends = SIDES.map((side) =>
    createTube(TAPE, 0.007, [[0, WAIST.y, frontZ], getHandle(skeleton, side).center.toArray()]),
  );
  return createGroup(loop, ...ends);
};
