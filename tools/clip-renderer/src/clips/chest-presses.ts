import type { Vector3Tuple } from 'three';
import { aimArm } from '../motion/arms.ts';
import { lerp, lerpVector } from '../motion/curves.ts';
import { DOWN, FORWARD, getFrontalDirection } from '../motion/directions.ts';
import { pressBar } from '../motion/grips.ts';
import { getSupinePosture, STAGGERED_STANCE } from '../motion/postures.ts';
import type { ArmPose, Pose } from '../pose/types.ts';
import { placeModel } from '../props/attachment.ts';
import { createBenchRack, MAT } from '../props/furniture.ts';
import { createBand, createBandAnchor, createCableCrossover } from '../props/resistance.ts';
import { HELD_BARBELL, HELD_DUMBBELLS } from '../props/weights.ts';
import { BENCH_POSTURE, FLAT_BENCH, INCLINE_BENCH, INCLINE_POSTURE } from './benches.ts';
import type { ClipsByCode } from './types.ts';

const FLAT_BENCH_RACK = placeModel(createBenchRack(0.6), [0, 0, -0.74]);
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
    hasHairBun: true,
    camera: { azimuth: 36, elevation: 26 },
    props: [HELD_BARBELL, FLAT_BENCH, FLAT_BENCH_RACK],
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
    hasHairBun: true,
    camera: { azimuth: 52, elevation: 26 },
    props: [HELD_DUMBBELLS, FLAT_BENCH],
    getPose: (progress) => ({ ...BENCH_POSTURE, arms: getSupinePressArm(lerp(174, 60, progress)) }),
  },
  dumbbellFloorPress: {
    durationSeconds: 3,
    posterProgress: 0,
    hasHairBun: true,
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
    props: [createCableCrossover(LEFT_PULLEY, -0.92)],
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
  closeGripBenchPress: {
    durationSeconds: 3,
    posterProgress: 0,
    hasHairBun: true,
    camera: { azimuth: 30, elevation: 26 },
    props: [HELD_BARBELL, FLAT_BENCH, FLAT_BENCH_RACK],
    getPose: (progress) => ({
      ...BENCH_POSTURE,
      arms: pressBar(
        lerpVector([0.19, 1.05, -0.43], [0.19, 0.69, -0.28], progress),
        [0.35, -0.6, 1],
      ),
    }),
  },
  inclineBenchPress: {
    durationSeconds: 3,
    posterProgress: 0,
    hasHairBun: true,
    camera: { azimuth: 38, elevation: 16 },
    props: [HELD_BARBELL, INCLINE_BENCH, placeModel(createBenchRack(0.8), [0, 0, -0.7])],
    getPose: (progress) => ({
      ...INCLINE_POSTURE,
      arms: pressBar(
        lerpVector([0.31, 1.295, -0.39], [0.31, 0.88, -0.28], progress),
        [1, -0.8, 0.5],
      ),
    }),
  },
  inclineDumbbellPress: {
    durationSeconds: 3,
    posterProgress: 0,
    hasHairBun: true,
    camera: { azimuth: 50, elevation: 14 },
    props: [HELD_DUMBBELLS, INCLINE_BENCH],
    getPose: (progress) => ({
      ...INCLINE_POSTURE,
      arms: getSupinePressArm(lerp(174, 54, progress)),
    }),
  },
  dumbbellFly: {
    durationSeconds: 3.2,
    posterProgress: 0.8,
    hasHairBun: true,
    camera: { azimuth: 28, elevation: 28 },
    props: [HELD_DUMBBELLS, FLAT_BENCH],
    getPose(progress) {
      const angle = lerp(172, 84, progress);
      const arms = aimArm({
        shape: 'grip',
        upperArm: getFrontalDirection(angle, 8),
        forearm: getFrontalDirection(angle + 24, 8),
        palm: getFrontalDirection(angle + 114),
      });
      return { ...BENCH_POSTURE, arms };
    },
  },
};
