import type { Vector3Tuple } from 'three';
import { aimArm, HAND_ON_HIP, placePalm, placePalmOnWall } from '../motion/arms.ts';
import { lerp } from '../motion/curves.ts';
import { DOWN, FORWARD, INWARD } from '../motion/directions.ts';
import { placeFoot, placeForefoot } from '../motion/legs.ts';
import { getKneelingPosture, getLeaningPosture } from '../motion/postures.ts';
import type { ArmPose, Pose, Posture } from '../pose/types.ts';
import { placeModel } from '../props/attachment.ts';
import { BENCH_HEIGHT, createBench, createPlatform, MAT, WALL } from '../props/furniture.ts';
import type { ClipsByCode } from './types.ts';

const PLANK_MAT = placeModel(MAT, [0, 0, 0.85]);
const TUCKED_ELBOW: Vector3Tuple = [0.6, 0.3, -1];
const DIAMOND_ARM: ArmPose = {
  ...placePalm([0.085, 0, 1.22], [0.45, 0.3, -1]),
  knuckles: [-0.55, -0.1, 1],
};
const WALL_Z = 0.72;
const WORKTOP = { height: 0.75, z: 1.08 };

/** Flattens the lower back of a straight `posture` and lifts its head into line. */
function braceTorso(posture: Posture): Posture {
  const torsoPitch = (posture.torsoPitch ?? 0) - 8;
  return { ...posture, torsoPitch, spineFlexion: 15, neckFlexion: -27 };
}

function getPushUpPose(posture: Posture, arms: ArmPose, depth: number): Pose {
  return { ...braceTorso(posture), shoulderRetraction: lerp(-8, 14, depth), arms };
}

export const PLANK_CLIPS: ClipsByCode = {
  pushUp: {
    durationSeconds: 2.6,
    posterProgress: 0,
    camera: { azimuth: 70, elevation: 12 },
    scenery: [PLANK_MAT],
    getPose(progress) {
      const foot = placeFoot({ x: 0.09, pitch: lerp(62, 72, progress) });
      const posture = getLeaningPosture(lerp(73.9, 88.5, progress), foot);
      return getPushUpPose(posture, placePalm([0.23, 0, 1.29], TUCKED_ELBOW), progress);
    },
  },
  diamondPushUp: {
    durationSeconds: 2.6,
    posterProgress: 0,
    camera: { azimuth: 36, elevation: 12 },
    scenery: [PLANK_MAT],
    getPose(progress) {
      const foot = placeFoot({ x: 0.09, pitch: lerp(62, 70, progress) });
      return getPushUpPose(
        getLeaningPosture(lerp(74.4, 86, progress), foot),
        DIAMOND_ARM,
        progress,
      );
    },
  },
  declinePushUp: {
    durationSeconds: 2.8,
    posterProgress: 0,
    camera: { azimuth: 72, elevation: 10 },
    props: [placeModel(createBench(0.8), [0, 0, 0.1], 90)],
    getPose(progress) {
      const foot = placeForefoot({ x: 0.09, height: BENCH_HEIGHT, pitch: lerp(74, 80, progress) });
      const posture = getLeaningPosture(lerp(93, 103, progress), { ...foot, knee: DOWN });
      return getPushUpPose(posture, placePalm([0.23, 0, 1.38], TUCKED_ELBOW), progress);
    },
  },
  kneePushUp: {
    durationSeconds: 2.6,
    posterProgress: 0,
    camera: { azimuth: 66, elevation: 12 },
    scenery: [placeModel(MAT, [0, 0, 0.22])],
    getPose(progress) {
      const posture = getKneelingPosture(lerp(56.5, 78, progress));
      return getPushUpPose(posture, placePalm([0.23, 0, 0.73], TUCKED_ELBOW), progress);
    },
  },
  inclinePushUp: {
    durationSeconds: 2.8,
    posterProgress: 0,
    camera: { azimuth: 98, elevation: 10 },
    props: [placeModel(createPlatform(0.8, WORKTOP.height), [0, 0, WORKTOP.z])],
    getPose(progress) {
      const posture = getLeaningPosture(
        lerp(36.3, 50.5, progress),
        placeFoot({ pitch: lerp(26, 38, progress) }),
      );
      const arms = placePalm([0.24, WORKTOP.height, WORKTOP.z + 0.02], [0.7, -0.1, -1]);
      return getPushUpPose(posture, arms, progress);
    },
  },
  wallPushUp: {
    durationSeconds: 2.8,
    posterProgress: 0,
    camera: { azimuth: 106 },
    scenery: [placeModel(WALL, [0, 0, WALL_Z])],
    getPose(progress) {
      const posture = getLeaningPosture(lerp(9.3, 21, progress), placeFoot());
      return getPushUpPose(posture, placePalmOnWall([0.24, 1.22, WALL_Z]), progress);
    },
  },
  pikePushUp: {
    durationSeconds: 3,
    posterProgress: 0,
    camera: { azimuth: 76, elevation: 10 },
    scenery: [placeModel(MAT, [0, 0, 0.6])],
    getPose: (progress) => ({
      ...getLeaningPosture(lerp(30, 46, progress), placeFoot({ pitch: lerp(36, 50, progress) })),
      torsoPitch: 135,
      spineFlexion: 14,
      neckFlexion: -16,
      arms: placePalm([0.24, 0, 0.98], [0.6, 0, -1]),
    }),
  },
  plank: {
    durationSeconds: 4,
    posterProgress: 0,
    camera: { azimuth: 60, elevation: 12, orbit: 10 },
    scenery: [PLANK_MAT],
    getPose: () => ({
      ...braceTorso(getLeaningPosture(84, placeFoot({ x: 0.09, pitch: 68 }))),
      arms: aimArm({ shape: 'fist', upperArm: DOWN, forearm: [-0.2, 0, 1], palm: INWARD }),
    }),
  },
  sidePlank: {
    durationSeconds: 4,
    posterProgress: 0,
    camera: { azimuth: -20, elevation: 12, orbit: 10 },
    scenery: [placeModel(MAT, [0.12, 0, 0.08], 90)],
    getPose: () => ({
      hips: [0, 0.33, 0],
      torsoRoll: 74.5,
      legs: {
        left: { ankle: [0.805, 0.17, 0], knee: FORWARD, footRoll: 75 },
        right: { ankle: [-0.778, 0.074, 0], knee: FORWARD, footRoll: -75 },
      },
      arms: {
        left: HAND_ON_HIP,
        right: aimArm({ shape: 'flat', upperArm: DOWN, forearm: [0, -0.04, 1], palm: DOWN }),
      },
    }),
  },
};
