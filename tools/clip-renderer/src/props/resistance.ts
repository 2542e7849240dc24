// Cable machines and resistance bands.
import { type Material, Vector3, type Vector3Tuple } from 'three';
import { LEFT, mirrorToSide, SIDES } from '../figure/skeleton.ts';
import { getDirection } from '../math.ts';
import { getHandle } from '../pose/hand.ts';
import {
  combineProps,
  fixModels,
  getHandMidpoint,
  holdInBothHands,
  holdInEachHand,
  holdInHand,
} from './attachment.ts';
import { createUprights } from './furniture.ts';
import { FRAME, IRON, RUBBER, STEEL } from './materials.ts';
import { createBar, createBox, createGroup, createTube } from './primitives.ts';
import type { Prop } from './types.ts';

const CABLE_RADIUS = 0.005;
const BAND_RADIUS = 0.009;
const ROPE = { radius: 0.013, halfLength: 0.36 };
const TOWER_HEIGHT = 1.95;
const WEIGHT_STACK = { plateCount: 10, liftedCount: 5, plateSpacing: 0.045, travel: 0.35 };

const HANDLE = createBar(IRON, { radius: 0.016, length: 0.13 });

export const HANDLES = holdInEachHand(HANDLE);

/** Connects each hand to `path`, which is given for the left hand and starts at the anchor. */
function connectHands(material: Material, radius: number, path: Vector3Tuple[]): Prop {
  const lines = SIDES.map((side): Prop => (skeleton) => {
    const points = path.map((point) => mirrorToSide(point, side).toArray());
    return createTube(material, radius, [...points, getHandle(skeleton, side).center.toArray()]);
  });
  return combineProps(HANDLES, ...lines);
}

export function createBand(...path: Vector3Tuple[]): Prop {
  return connectHands(RUBBER, BAND_RADIUS, path);
}

export const BAND_UNDER_FEET = createBand([0, BAND_RADIUS, 0.07], [0.185, BAND_RADIUS, 0.07]);

export const BAND_BETWEEN_HANDS: Prop = (skeleton) => {
  const ends = SIDES.map((side) => getHandle(skeleton, side).center.toArray());
  return createTube(RUBBER, BAND_RADIUS, ends);
};

/** Creates a post with a loop of band around it at the given point. */
export function createBandAnchor([x, y, z]: Vector3Tuple): Prop {
  return () =>
    createGroup(
      createBox(FRAME, [0.07, 2.4, 0.07], [x, 1.2, z]),
      createBox(RUBBER, [0.085, 0.03, 0.085], [x, y, z]),
    );
}

/** Creates a cable to a handle in the left hand. */
export function createCableHandle(pulley: Vector3Tuple): Prop {
  return combineProps(holdInHand(HANDLE, LEFT), (skeleton) =>
    createTube(STEEL, CABLE_RADIUS, [pulley, getHandle(skeleton, LEFT).center.toArray()]),
  );
}

export function createCableBar(pulley: Vector3Tuple, length: number): Prop {
  const bar = holdInBothHands(createBar(STEEL, { radius: 0.014, length }));
  return combineProps(bar, (skeleton) =>
    createTube(STEEL, CABLE_RADIUS, [pulley, getHandMidpoint(skeleton).toArray()]),
  );
}

export function createCableRope(pulley: Vector3Tuple): Prop {
  return (skeleton) => {
    const [left, right] = SIDES.map((side) => getHandle(skeleton, side).center);
    const midpoint = getHandMidpoint(skeleton);
    const clampDistance = Math.sqrt(ROPE.halfLength ** 2 - midpoint.distanceToSquared(left));
    const cableDirection = getDirection(midpoint, new Vector3(...pulley));
    const clamp = midpoint.addScaledVector(cableDirection, clampDistance).toArray();
    return createGroup(
      createTube(IRON, ROPE.radius, [left.toArray(), clamp, right.toArray()]),
      createTube(STEEL, CABLE_RADIUS, [pulley, clamp]),
    );
  };
}

/** Creates a frame on the floor at `x` and `z`, whose weights rise with the progress. */
export function createWeightStack(x: number, z: number, height: number): Prop {
  const { plateCount, liftedCount, plateSpacing, travel } = WEIGHT_STACK;
  return (_skeleton, progress) => {
    const plates = Array.from({ length: plateCount }, (_, index) => {
      const lift = index >= plateCount - liftedCount ? travel * progress : 0;
      return createBox(IRON, [0.26, 0.038, 0.13], [x, (index + 0.5) * plateSpacing + lift, z]);
    });
    const top: Vector3Tuple = [x, height, z];
    return createGroup(
      ...plates,
      createUprights(0.18, height).translateX(x).translateZ(z),
      createBox(FRAME, [0.41, 0.05, 0.05], top),
      createTube(STEEL, CABLE_RADIUS, [top, plates[plateCount - 1].position.toArray()]),
    );
  };
}

/** Creates a weight stack at `towerZ` with an arm to `pulley`. */
export function createCableTower(
  pulley: Vector3Tuple,
  towerZ: number,
  height = TOWER_HEIGHT,
): Prop {
  const [x, pulleyY] = pulley;
  return combineProps(
    createWeightStack(x, towerZ, height),
    fixModels(
      createBox(FRAME, [0.36, 0.04, 0.04], [x, pulleyY, towerZ]),
      createTube(FRAME, 0.02, [[x, pulleyY, towerZ], pulley]),
      createBar(IRON, { radius: 0.045, length: 0.05 }, pulley),
    ),
  );
}

/** Creates two towers, with a cable from `leftHandPulley` to the left hand and its mirror image. */
export function createCableCrossover(leftHandPulley: Vector3Tuple, towerZ: number): Prop {
  return combineProps(
    connectHands(STEEL, CABLE_RADIUS, [leftHandPulley]),
    ...SIDES.map((side) => createCableTower(mirrorToSide(leftHandPulley, side).toArray(), towerZ)),
  );
}
