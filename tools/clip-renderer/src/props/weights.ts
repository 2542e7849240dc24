import { CylinderGeometry, TorusGeometry } from 'three';
import { SIDES } from '../figure/skeleton.ts';
import { holdInBothHands, holdInEachHand } from './attachment.ts';
import { IRON, PAD, STEEL } from './materials.ts';
import {
  createBar,
  createGroup,
  createMesh,
  createMirroredPair,
  createSphere,
  createTube,
} from './primitives.ts';

const PLATE_RADIUS = 0.203;
const PLATE_X = 0.69;
const PLATE_RIM = new TorusGeometry(PLATE_RADIUS, 0.022).rotateY(Math.PI / 2);

// Without shared vertices, the recomputed normals make the six faces flat.
const DUMBBELL_HEAD = new CylinderGeometry(0.056, 0.056, 0.066, 6).toNonIndexed();
DUMBBELL_HEAD.rotateZ(Math.PI / 2).computeVertexNormals();

export const BARBELL = createGroup(
  createBar(STEEL, { radius: 0.014, length: 1.3 }),
  ...SIDES.flatMap((side) => [
    createBar(STEEL, { radius: 0.025, length: 0.3 }, [side * 0.79, 0, 0]),
    createBar(STEEL, { radius: 0.045, length: 0.09 }, [side * PLATE_X, 0, 0]),
    createBar(PAD, { radius: PLATE_RADIUS, length: 0.03 }, [side * PLATE_X, 0, 0]),
    createMesh(PLATE_RIM, PAD, [side * PLATE_X, 0, 0]),
  ]),
);

const CURL_BAR_ENDS = createMirroredPair(
  createBar(STEEL, { radius: 0.024, length: 0.16 }, [0.48, 0, 0]),
  createBar(PAD, { radius: 0.11, length: 0.04 }, [0.45, 0, 0]),
);

export const STRAIGHT_CURL_BAR = createGroup(
  createBar(STEEL, { radius: 0.014, length: 0.8 }),
  CURL_BAR_ENDS.clone(),
);

/** The angled grips fit the underhand grip of hanging arms. */
export const EZ_BAR = createGroup(
  createMirroredPair(
    createTube(STEEL, 0.014, [
      [0, 0, 0.02],
      [0.06, 0, 0.02],
      [0.11, 0, -0.022],
      [0.215, 0, 0.026],
      [0.27, 0, 0],
      [0.4, 0, 0],
    ]),
  ),
  CURL_BAR_ENDS.clone(),
);

export const DUMBBELL = createGroup(
  createBar(STEEL, { radius: 0.015, length: 0.16 }),
  ...SIDES.map((side) => createMesh(DUMBBELL_HEAD, IRON, [side * 0.095, 0, 0])),
);

export const KETTLEBELL = createGroup(
  createSphere(IRON, 0.088, [0, -0.15, 0]),
  createTube(STEEL, 0.015, [
    [-0.055, -0.1, 0],
    [-0.088, -0.03, 0],
    [-0.07, 0, 0],
    [0.07, 0, 0],
    [0.088, -0.03, 0],
    [0.055, -0.1, 0],
  ]),
);

export const HELD_BARBELL = holdInBothHands(BARBELL);
export const HELD_DUMBBELLS = holdInEachHand(DUMBBELL);
