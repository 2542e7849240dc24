import { LEFT } from '../figure/skeleton.ts';
import { aimArm, placePalm, swingArm } from '../motion/arms.ts';
import { lerp, smoothstep } from '../motion/curves.ts';
import { getFrontalDirection } from '../motion/directions.ts';
import { placeFoot } from '../motion/legs.ts';
import { getReclinedPosture, getSeatedPosture, STANDING } from '../motion/postures.ts';
import type { ArmPose, Pose } from '../pose/types.ts';
import { fixModels, holdInBothHands, holdInHand, placeModel } from '../props/attachment.ts';
import { BENCH_HEIGHT, CHAIR, CHAIR_HEIGHT, createBench } from '../props/furniture.ts';
import { createReclinedSeat } from '../props/machine-parts.ts';
import { BAND_UNDER_FEET } from '../props/resistance.ts';
import { DUMBBELL, HELD_DUMBBELLS, STRAIGHT_CURL_BAR } from '../props/weights.ts';
import type { ClipsByCode } from './types.ts';

const INCLINE_PITCH = -34;
const SHORT_BENCH = placeModel(createBench(0.5), [0, 0, -0.08]);
const HAND_ON_LAP = placePalm([0.14, 0.615, 0.18], [0.5, 0, -1]);

function getCurlArm(progress: number, supination: number): ArmPose {
  return swingArm({
    shape: 'grip',
    angle: lerp(6, 10, progress),
    elbowFlexion: lerp(12, 132, progress),
    abduction: lerp(14, 8, progress),
    supination,
  });
}

function getStandingCurlPose(progress: number): Pose {
  return { ...STANDING, arms: getCurlArm(progress, 80) };
}

function getWristCurlPose(wristFlexion: number, supination: number): Pose {
  return {
    ...getSeatedPosture(BENCH_HEIGHT),
    torsoPitch: 40,
    neckFlexion: -6,
    arms: swingArm({ shape: 'grip', angle: -14, elbowFlexion: 100, wristFlexion, supination }),
  };
}

export const CURL_CLIPS: ClipsByCode = {
  dumbbellCurl: {
    durationSeconds: 2.8,
    camera: { azimuth: 44, cropHeight: 0.68 },
    props: [HELD_DUMBBELLS],
    getPose: getStandingCurlPose,
  },
  bandCurl: {
    durationSeconds: 2.8,
    camera: { azimuth: 44 },
    props: [BAND_UNDER_FEET],
    getPose: getStandingCurlPose,
  },
  armCurl: {
    durationSeconds: 2.5,
    camera: { azimuth: 56 },
    props: [holdInHand(DUMBBELL, LEFT), placeModel(CHAIR, [-0.05, 0, 0])],
    getPose: (progress) => ({
      ...getSeatedPosture(CHAIR_HEIGHT),
      arms: { left: getCurlArm(progress, 85 * smoothstep(progress, 0.2, 0.9)), right: HAND_ON_LAP },
    }),
  },
  hammerCurl: {
    durationSeconds: 2.8,
    posterProgress: 0.7,
    camera: { azimuth: 50, cropHeight: 0.68 },
    props: [HELD_DUMBBELLS],
    getPose: (progress) => ({ ...STANDING, arms: getCurlArm(progress, 0) }),
  },
  inclineCurl: {
    durationSeconds: 3,
    posterProgress: 0.6,
    hasHairBun: true,
    camera: { azimuth: 62 },
    props: [HELD_DUMBBELLS, fixModels(createReclinedSeat(BENCH_HEIGHT, INCLINE_PITCH))],
    getPose: (progress) => ({
      ...getReclinedPosture(BENCH_HEIGHT, INCLINE_PITCH),
      arms: swingArm({
        shape: 'grip',
        angle: 0,
        elbowFlexion: lerp(8, 128, progress),
        abduction: 17,
        supination: 80,
      }),
    }),
  },
  concentrationCurl: {
    durationSeconds: 3,
    posterProgress: 0.6,
    camera: { azimuth: -12, elevation: 6 },
    props: [holdInHand(DUMBBELL, LEFT), placeModel(createBench(1.05), [0, 0, -0.04], 90)],
    getPose(progress) {
      const forearmAngle = lerp(-10, -116, progress);
      const left = aimArm({
        shape: 'grip',
        upperArm: [0.05, -1, -0.05],
        forearm: getFrontalDirection(forearmAngle, -52),
        palm: getFrontalDirection(forearmAngle - 90, -52),
      });
      return {
        ...getSeatedPosture(BENCH_HEIGHT),
        torsoPitch: 48,
        neckFlexion: -12,
        legs: placeFoot({ x: 0.34, z: 0.35, yaw: 26 }),
        arms: { left, right: placePalm([0.29, 0.575, 0.26], [1, 0.3, -0.6]) },
      };
    },
  },
  wristCurl: {
    durationSeconds: 2.6,
    camera: { azimuth: 40, elevation: 16, cropHeight: 0.3 },
    props: [HELD_DUMBBELLS, SHORT_BENCH],
    getPose: (progress) => getWristCurlPose(lerp(-45, 50, progress), 88),
  },
  reverseWristCurl: {
    durationSeconds: 2.6,
    camera: { azimuth: 32, elevation: 18, cropHeight: 0.3 },
    props: [holdInBothHands(STRAIGHT_CURL_BAR), SHORT_BENCH],
    getPose: (progress) => getWristCurlPose(lerp(-45, 45, progress), -90),
  },
};
