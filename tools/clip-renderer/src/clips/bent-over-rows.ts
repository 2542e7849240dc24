import type { Vector3Tuple } from 'three';
import { LEFT } from '../figure/skeleton.ts';
import { placePalm } from '../motion/arms.ts';
import { lerp, lerpVector } from '../motion/curves.ts';
import { addPitchedOffset, BACKWARD } from '../motion/directions.ts';
import { getRowArm, getRowRetraction, gripHandle } from '../motion/grips.ts';
import { placeFoot, swingLeg } from '../motion/legs.ts';
import { getHingePosture, KNEELING_LEG, WIDE_STANCE } from '../motion/postures.ts';
import type { ArmPose } from '../pose/types.ts';
import { animateModel, fixModels, holdInHand, placeModel } from '../props/attachment.ts';
import { BENCH_HEIGHT, createBench } from '../props/furniture.ts';
import { createBase, createHub, createPost } from '../props/machine-parts.ts';
import { FRAME, PAD, STEEL } from '../props/materials.ts';
import {
  createBox,
  createCylinder,
  createGroup,
  createMirroredPair,
  createPitchedGroup,
  createTube,
} from '../props/primitives.ts';
import { DUMBBELL, HELD_BARBELL, HELD_DUMBBELLS, KETTLEBELL } from '../props/weights.ts';
import type { ClipsByCode } from './types.ts';

const BENT_OVER = getHingePosture(0.8);
const T_BAR_PIVOT: Vector3Tuple = [0, 0.05, -1.15];
/** Relative to the pivot, with the bar level. */
const T_BAR_GRIP: Vector3Tuple = [0.12, 0.12, 1.44];
const T_BAR = createGroup(
  createHub([0, 0, 0]),
  createCylinder(STEEL, 0.02, [0, 0, 0], [0, 0, 1.86]),
  createCylinder(PAD, 0.14, [0, 0, 1.7], [0, 0, 1.78]),
  createMirroredPair(
    createTube(STEEL, 0.015, [
      [0, 0, 1.44],
      [0, 0.12, 1.44],
      [0.19, 0.12, 1.44],
    ]),
  ),
);
const KNEELING_HIPS: Vector3Tuple = [0, 0.875, 0];
const SUPPORTED_HIPS: Vector3Tuple = [0, 0.74, 0];
const SUPPORTED_PITCH = 52;
const CHEST_SUPPORT = fixModels(
  createPitchedGroup(
    SUPPORTED_HIPS,
    SUPPORTED_PITCH,
    createBox(PAD, [0.26, 0.62, 0.06], [0, 0.15, 0.155]),
  ),
  createPost(addPitchedOffset(SUPPORTED_HIPS, [0, 0.2, 0.18], SUPPORTED_PITCH)),
  createBase(-0.25, 0.45),
);

function getTBarPitch(progress: number): number {
  return lerp(-14.5, -24.5, progress);
}

function getBentOverRowArm(progress: number): ArmPose {
  const hand = lerpVector([0.06, -0.555, 0.01], [0.11, -0.27, -0.17], progress);
  return { ...getRowArm(hand, [0.2, 0.6, -1]), knuckles: [0.1, -1, 0.1] };
}

export const BENT_OVER_ROW_CLIPS: ClipsByCode = {
  barbellRow: {
    durationSeconds: 2.8,
    camera: { azimuth: 44, elevation: 12 },
    props: [HELD_BARBELL],
    getPose(progress) {
      const hand = lerpVector([0.1, -0.555, -0.04], [0.1, -0.29, -0.13], progress);
      const arms = getRowArm(hand, [0.5, 0.6, -1], BACKWARD);
      return { ...BENT_OVER, shoulderRetraction: getRowRetraction(progress), arms };
    },
  },
  dumbbellRow: {
    durationSeconds: 2.8,
    camera: { azimuth: 62 },
    props: [HELD_DUMBBELLS],
    getPose: (progress) => ({
      ...BENT_OVER,
      shoulderRetraction: getRowRetraction(progress),
      arms: getBentOverRowArm(progress),
    }),
  },
  chestSupportedRow: {
    durationSeconds: 2.8,
    camera: { azimuth: 70 },
    props: [HELD_DUMBBELLS, CHEST_SUPPORT],
    getPose: (progress) => ({
      hips: SUPPORTED_HIPS,
      torsoPitch: SUPPORTED_PITCH,
      shoulderRetraction: getRowRetraction(progress),
      legs: placeFoot({ x: 0.17, z: -0.6, pitch: 36 }),
      arms: getBentOverRowArm(progress),
    }),
  },
  kettlebellRow: {
    durationSeconds: 2.8,
    camera: { azimuth: 58 },
    props: [holdInHand(KETTLEBELL, LEFT)],
    getPose: (progress) => ({
      ...BENT_OVER,
      hips: [0, 0.81, -0.18],
      legs: { left: placeFoot({ z: -0.45, yaw: 10 }), right: placeFoot({ z: 0.12 }) },
      arms: {
        left: getBentOverRowArm(progress),
        right: {
          space: 'world',
          shape: 'relaxed',
          hand: [0.125, 0.665, 0.085],
          elbow: [1, 0.2, -0.6],
          palm: [0, -0.7, -0.7],
          knuckles: [-0.25, -0.7, 0.6],
        },
      },
    }),
  },
  singleArmDumbbellRow: {
    durationSeconds: 2.8,
    camera: { azimuth: 66, elevation: 10 },
    props: [holdInHand(DUMBBELL, LEFT), placeModel(createBench(1.2), [-0.12, 0, 0.12])],
    getPose: (progress) => ({
      hips: KNEELING_HIPS,
      torsoPitch: 83,
      neckFlexion: -14,
      legs: {
        left: placeFoot({ x: 0.25, z: -0.06, yaw: 12 }),
        right: swingLeg(KNEELING_HIPS, { ...KNEELING_LEG, thigh: 0 }),
      },
      arms: {
        left: getBentOverRowArm(progress),
        right: placePalm([0.14, BENCH_HEIGHT, 0.5], [0.4, 0, -1]),
      },
    }),
  },
  tBarRow: {
    durationSeconds: 2.8,
    camera: { azimuth: 68, elevation: 10 },
    props: [
      animateModel(T_BAR, (progress) => ({ position: T_BAR_PIVOT, pitch: getTBarPitch(progress) })),
      fixModels(createBox(FRAME, [0.4, 0.02, 0.24], [0, 0.01, T_BAR_PIVOT[2]])),
    ],
    getPose: (progress) => ({
      ...BENT_OVER,
      hips: [0, 0.82, -0.19],
      legs: WIDE_STANCE,
      shoulderRetraction: getRowRetraction(progress),
      arms: gripHandle(
        addPitchedOffset(T_BAR_PIVOT, T_BAR_GRIP, getTBarPitch(progress)),
        [0.8, 0.6, -0.8],
        BACKWARD,
      ),
    }),
  },
};
