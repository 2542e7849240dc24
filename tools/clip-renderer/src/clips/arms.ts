import type { Vector3Tuple } from 'three';
import { LEFT } from '../figure/skeleton.ts';
import { placePalm, swingArm } from '../motion/arms.ts';
import { lerp, smoothstep } from '../motion/curves.ts';
import { getHingePosture, getSeatedPosture, STANDING } from '../motion/postures.ts';
import type { ArmPose, Pose } from '../pose/types.ts';
import { holdInBothHands, holdInHand, placeModel } from '../props/attachment.ts';
import { CHAIR, CHAIR_HEIGHT } from '../props/furniture.ts';
import { BAND_UNDER_FEET, createCableBar, createCableTower } from '../props/resistance.ts';
import { DUMBBELL, HELD_DUMBBELLS } from '../props/weights.ts';
import type { ClipsByCode } from './types.ts';

const PULLEY: Vector3Tuple = [0, 1.88, 0.55];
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

export const ARM_CLIPS: ClipsByCode = {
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
  overheadTricepsExtension: {
    durationSeconds: 3,
    camera: { azimuth: 62, cropHeight: 0.85 },
    props: [holdInBothHands(DUMBBELL)],
    getPose: (progress) => ({
      ...STANDING,
      neckFlexion: 8,
      arms: swingArm({ angle: 172, elbowFlexion: lerp(8, 105, progress), abduction: -1 }),
    }),
  },
  tricepsPushdown: {
    durationSeconds: 2.8,
    posterProgress: 0,
    camera: { azimuth: 72 },
    props: [createCableBar(PULLEY, 0.52), createCableTower(PULLEY, 0.85)],
    getPose: (progress) => ({
      ...getHingePosture(0.16),
      arms: swingArm({
        shape: 'grip',
        angle: 4,
        elbowFlexion: lerp(108, 8, progress),
        abduction: 2,
        supination: -90,
      }),
    }),
  },
};
