import type { Vector3Tuple } from 'three';
import { LEFT } from '../figure/skeleton.ts';
import { lerp, lerpVector } from '../motion/curves.ts';
import { BACKWARD, INWARD } from '../motion/directions.ts';
import { placeFoot } from '../motion/legs.ts';
import {
  getHingePosture,
  getLeaningPosture,
  getSeatedPosture,
  STAGGERED_STANCE,
} from '../motion/postures.ts';
import type { ArmPose } from '../pose/types.ts';
import { holdInHand, placeModel } from '../props/attachment.ts';
import { BENCH_HEIGHT, createBench, DOOR_FRAME } from '../props/furniture.ts';
import { FRAME } from '../props/materials.ts';
import { createBox } from '../props/primitives.ts';
import {
  createBand,
  createBandAnchor,
  createCableBar,
  createCableTower,
  HANDLES,
} from '../props/resistance.ts';
import { HELD_BARBELL, HELD_DUMBBELLS, KETTLEBELL } from '../props/weights.ts';
import type { ClipsByCode } from './types.ts';

const BENT_OVER = getHingePosture(0.8);
const PULLEY: Vector3Tuple = [0, 0.7, 1.05];
const BAND_ANCHOR: Vector3Tuple = [0, 1.22, 1.2];
const FOOT_PLATE = createBox(FRAME, [0.46, 0.03, 0.32], [0, 0.105, 0]).rotateX(-Math.PI / 4);

/** `hand` is relative to the shoulder. The elbow travels back, close to the ribs. */
function getRowArm(hand: Vector3Tuple, elbow: Vector3Tuple, palm = INWARD): ArmPose {
  return { space: 'shoulder', shape: 'grip', hand, elbow, palm };
}

function getBentOverRowArm(progress: number): ArmPose {
  const hand = lerpVector([0.06, -0.555, 0.01], [0.11, -0.27, -0.17], progress);
  return { ...getRowArm(hand, [0.2, 0.6, -1]), knuckles: [0.1, -1, 0.1] };
}

function getRetraction(progress: number): number {
  return lerp(-6, 14, progress);
}

export const ROW_CLIPS: ClipsByCode = {
  barbellRow: {
    durationSeconds: 2.8,
    camera: { azimuth: 44, elevation: 12 },
    props: [HELD_BARBELL],
    getPose(progress) {
      const hand = lerpVector([0.1, -0.555, -0.04], [0.1, -0.29, -0.13], progress);
      const arms = getRowArm(hand, [0.5, 0.6, -1], BACKWARD);
      return { ...BENT_OVER, shoulderRetraction: getRetraction(progress), arms };
    },
  },
  dumbbellRow: {
    durationSeconds: 2.8,
    camera: { azimuth: 62 },
    props: [HELD_DUMBBELLS],
    getPose: (progress) => ({
      ...BENT_OVER,
      shoulderRetraction: getRetraction(progress),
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
  seatedCableRow: {
    durationSeconds: 3,
    camera: { azimuth: 74 },
    props: [createCableBar(PULLEY, 0.2), placeModel(createBench(0.55), [0, 0, -0.17])],
    scenery: [createCableTower(PULLEY, 1.15), placeModel(FOOT_PLATE, [0, 0, 0.82]), HANDLES],
    getPose: (progress) => ({
      ...getSeatedPosture(BENCH_HEIGHT),
      torsoPitch: lerp(5, -3, progress),
      shoulderRetraction: getRetraction(progress),
      legs: placeFoot({ z: 0.765, height: 0.02, pitch: -45 }),
      arms: getRowArm(
        lerpVector([-0.065, -0.19, 0.53], [-0.06, -0.23, 0.22], progress),
        [0.6, -0.6, -1],
      ),
    }),
  },
  bandRow: {
    durationSeconds: 2.8,
    camera: { azimuth: 66 },
    props: [createBand(BAND_ANCHOR)],
    scenery: [createBandAnchor(BAND_ANCHOR)],
    getPose: (progress) => ({
      ...STAGGERED_STANCE,
      shoulderRetraction: getRetraction(progress),
      arms: getRowArm(
        lerpVector([-0.03, -0.1, 0.555], [0.02, -0.19, 0.16], progress),
        [0.3, -0.8, -1],
      ),
    }),
  },
  doorwayRow: {
    durationSeconds: 3,
    posterProgress: 0,
    camera: { azimuth: 116 },
    props: [placeModel(DOOR_FRAME, [0, 0, 0.17])],
    getPose: (progress) => ({
      ...getLeaningPosture(lerp(-16, -3, progress), placeFoot()),
      shoulderRetraction: getRetraction(progress),
      arms: {
        space: 'world',
        shape: 'grip',
        hand: [0.39, 1.2, 0.17],
        elbow: [0.4, -0.8, -1],
        palm: INWARD,
      },
    }),
  },
};
