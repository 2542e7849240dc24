import type { Vector3Tuple } from 'three';
import { mirrorToSide, SIDES } from '../figure/skeleton.ts';
import { aimArm } from '../motion/arms.ts';
import { lerp, lerpVector } from '../motion/curves.ts';
import { DOWN, FORWARD, getFrontalDirection } from '../motion/directions.ts';
import { placeFoot } from '../motion/legs.ts';
import { getSupinePosture, STAGGERED_STANCE } from '../motion/postures.ts';
import type { ArmPose, Pose, Posture } from '../pose/types.ts';
import { placeModel } from '../props/attachment.ts';
import { BENCH_HEIGHT, BENCH_RACK, createBench, MAT } from '../props/furniture.ts';
import {
  createBand,
  createBandAnchor,
  createCableHandles,
  createCableTower,
} from '../props/resistance.ts';
import { HELD_BARBELL, HELD_DUMBBELLS } from '../props/weights.ts';
import type { ClipsByCode } from './types.ts';

const FLAT_BENCH = placeModel(createBench(1.05), [0, 0, -0.39]);
const BENCH_POSTURE: Posture = {
  ...getSupinePosture(BENCH_HEIGHT),
  shoulderRetraction: 6,
  legs: placeFoot({ x: 0.26, z: 0.38, yaw: 12 }),
};
const LEFT_PULLEY: Vector3Tuple = [0.5, 1.45, -0.8];
const BAND_ANCHOR: Vector3Tuple = [0, 1.2, -0.85];

/** `upperArmAngle` is the frontal angle of the upper arm. The forearm stays vertical. */
function getSupinePressArm(upperArmAngle: number): ArmPose {
  const upperArm = getFrontalDirection(upperArmAngle, 35);
  return aimArm({ shape: 'grip', upperArm, forearm: [-0.01, 1, -0.03], palm: [-0.3, 0, 1] });
}

function getStandingPressPose(progress: number): Pose {
  const hand = lerpVector([0.13, -0.09, 0.19], [0, -0.07, 0.56], progress);
  return {
    ...STAGGERED_STANCE,
    torsoPitch: 9,
    neckFlexion: -6,
    shoulderRetraction: lerp(8, -8, progress),
    arms: { space: 'shoulder', shape: 'grip', hand, elbow: [0.8, -0.6, -0.5], palm: DOWN },
  };
}

export const CHEST_PRESS_CLIPS: ClipsByCode = {
  benchPress: {
    durationSeconds: 3,
    posterProgress: 0,
    camera: { azimuth: 36, elevation: 26 },
    props: [HELD_BARBELL, FLAT_BENCH, placeModel(BENCH_RACK, [0, 0, -0.74])],
    getPose: (progress) => ({
      ...BENCH_POSTURE,
      arms: {
        space: 'shoulder',
        shape: 'grip',
        hand: lerpVector([0.15, 0.545, 0.02], [0.15, 0.175, 0.13], progress),
        elbow: [1, -0.6, 0.7],
        palm: FORWARD,
        knuckles: [0.05, 1, -0.1],
      },
    }),
  },
  dumbbellBenchPress: {
    durationSeconds: 3,
    posterProgress: 0,
    camera: { azimuth: 52, elevation: 26 },
    props: [HELD_DUMBBELLS, FLAT_BENCH],
    getPose: (progress) => ({ ...BENCH_POSTURE, arms: getSupinePressArm(lerp(174, 60, progress)) }),
  },
  dumbbellFloorPress: {
    durationSeconds: 3,
    posterProgress: 0,
    camera: { azimuth: 58, elevation: 26 },
    props: [HELD_DUMBBELLS],
    scenery: [placeModel(MAT, [0, 0, -0.14])],
    getPose: (progress) => ({
      ...getSupinePosture(0),
      arms: getSupinePressArm(lerp(174, 80, progress)),
    }),
  },
  cableChestPress: {
    durationSeconds: 3,
    camera: { azimuth: 56 },
    props: [
      createCableHandles(LEFT_PULLEY),
      ...SIDES.map((side) => createCableTower(mirrorToSide(LEFT_PULLEY, side).toArray(), -0.92)),
    ],
    getPose: getStandingPressPose,
  },
  bandChestPress: {
    durationSeconds: 3,
    camera: { azimuth: 62 },
    // The band passes under the arm.
    props: [createBand(BAND_ANCHOR, [0.165, 1.2, 0.06])],
    scenery: [createBandAnchor(BAND_ANCHOR)],
    getPose: getStandingPressPose,
  },
};
