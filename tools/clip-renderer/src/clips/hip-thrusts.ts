import type { Vector3Tuple } from 'three';
import { lerp } from '../motion/curves.ts';
import { BACKWARD, DOWN, getTorsoDirection, INWARD, movePoint } from '../motion/directions.ts';
import { placeFoot } from '../motion/legs.ts';
import type { Posture } from '../pose/types.ts';
import { animateModel, fixModels, holdInBothHands, placeModel } from '../props/attachment.ts';
import { createBench } from '../props/furniture.ts';
import {
  createFrame,
  createHub,
  createPost,
  createRoller,
  createSideDrive,
} from '../props/machine-parts.ts';
import { PAD, STEEL } from '../props/materials.ts';
import { createBar, createBox, createGroup, createMirroredPair } from '../props/primitives.ts';
import { DUMBBELL, HELD_BARBELL } from '../props/weights.ts';
import type { ClipsByCode } from './types.ts';

/** The point on the torso's axis above the edge of the bench, about which the body pivots. */
const PIVOT: Vector3Tuple = [0, 0.51, -0.42];
const PIVOT_TO_HIPS = 0.4;
const BENCH = placeModel(createBench(1.05), [0, 0, -0.58], 90);
const BAR_PAD = holdInBothHands(createBar(PAD, { radius: 0.036, length: 0.4 }));

const LEVER_X = 0.36;
const LEFT_HUB: Vector3Tuple = [LEVER_X + 0.03, PIVOT[1], PIVOT[2]];
/** In the `pelvis` space of `ArmPose`, on the axle of the roller. */
const LEVER_GRIP: Vector3Tuple = [0.27, 0.08, 0.15];
const ROLLER_CENTER: Vector3Tuple = [0, LEVER_GRIP[1] - PIVOT_TO_HIPS, LEVER_GRIP[2]];
/** The back pad and the hip roller. The origin is `PIVOT`, and the torso is upright. */
const THRUST_LEVER = createGroup(
  createBox(PAD, [0.36, 0.32, 0.06], [0, -0.02, -0.125]),
  createRoller(ROLLER_CENTER),
  createBar(STEEL, { radius: 0.016, length: 2 * LEVER_X }, ROLLER_CENTER),
  createMirroredPair(
    createFrame(
      [0, 0, -0.17],
      [LEVER_X, 0, -0.17],
      [LEVER_X, ROLLER_CENTER[1], -0.17],
      [LEVER_X, ROLLER_CENTER[1], ROLLER_CENTER[2]],
    ),
    createFrame([LEVER_X, 0, -0.17], [LEVER_X, 0, 0]),
  ),
);

function getThrustPitch(lift: number): number {
  return lerp(-48, -90, lift);
}

function getThrustPosture(lift: number): Posture {
  const torsoPitch = getThrustPitch(lift);
  return {
    hips: movePoint(PIVOT, getTorsoDirection(torsoPitch), -PIVOT_TO_HIPS),
    torsoPitch,
    neckFlexion: lerp(10, 34, lift),
    legs: { ...placeFoot({ x: 0.17, z: 0.39, yaw: 8 }), knee: [0.15, 1, 0.6] },
  };
}

export const HIP_THRUST_CLIPS: ClipsByCode = {
  hipThrust: {
    durationSeconds: 3,
    hasHairBun: true,
    camera: { azimuth: 48, elevation: 24 },
    props: [BENCH, HELD_BARBELL, BAR_PAD],
    getPose: (progress) => ({
      ...getThrustPosture(progress),
      arms: {
        space: 'pelvis',
        shape: 'grip',
        hand: [0.29, lerp(0.09, 0.02, progress), 0.14],
        elbow: [1, 0, -0.5],
        palm: BACKWARD,
      },
    }),
  },
  dumbbellHipThrust: {
    durationSeconds: 3,
    hasHairBun: true,
    camera: { azimuth: 62, elevation: 18 },
    props: [BENCH, holdInBothHands(DUMBBELL)],
    getPose: (progress) => ({
      ...getThrustPosture(progress),
      arms: {
        space: 'pelvis',
        shape: 'relaxed',
        hand: [0.172, lerp(0.2, 0.12, progress), 0.155],
        elbow: [1, 0, -0.3],
        palm: INWARD,
        knuckles: DOWN,
      },
    }),
  },
  machineHipThrust: {
    durationSeconds: 3,
    hasHairBun: true,
    camera: { azimuth: 62, elevation: 20 },
    props: [
      animateModel(THRUST_LEVER, (progress) => ({
        position: PIVOT,
        pitch: getThrustPitch(progress),
      })),
      fixModels(createPost(LEFT_HUB), createHub(LEFT_HUB)),
      createSideDrive([-LEVER_X, PIVOT[1], PIVOT[2]]),
    ],
    getPose: (progress) => ({
      ...getThrustPosture(progress),
      arms: {
        space: 'pelvis',
        shape: 'grip',
        hand: LEVER_GRIP,
        elbow: [0.3, 0, -1],
        palm: BACKWARD,
      },
    }),
  },
};
