// Curls and extensions with the upper arms on a sloping pad.
import type { Vector3Tuple } from 'three';
import { LEFT, mirrorToSide, RIGHT } from '../figure/skeleton.ts';
import { aimArm, swingArm } from '../motion/arms.ts';
import { lerp } from '../motion/curves.ts';
import { getSagittalDirection, OUTWARD } from '../motion/directions.ts';
import { getSeatedPosture } from '../motion/postures.ts';
import type { ArmPose, Posture } from '../pose/types.ts';
import { combineProps, fixModels, holdInBothHands, holdInHand } from '../props/attachment.ts';
import { BENCH_HEIGHT } from '../props/furniture.ts';
import {
  createBase,
  createFrame,
  createLevers,
  createPost,
  createSeat,
  createSideDrive,
} from '../props/machine-parts.ts';
import { PAD } from '../props/materials.ts';
import { createBox, createMirroredPair, createPitchedGroup } from '../props/primitives.ts';
import { DUMBBELL, EZ_BAR } from '../props/weights.ts';
import type { ClipsByCode } from './types.ts';

const UPPER_ARM_ANGLE = 58;
const POSTURE: Posture = {
  ...getSeatedPosture(BENCH_HEIGHT),
  torsoPitch: 12,
  shoulderRetraction: -14,
};
/** In line with the elbows. */
const LEFT_PIVOT: Vector3Tuple = [0.3, 0.816, 0.349];

const PREACHER_BENCH = fixModels(
  createSeat(BENCH_HEIGHT),
  createPitchedGroup(
    [0, 0.773, 0.3],
    -UPPER_ARM_ANGLE,
    createBox(PAD, [0.52, 0.18, 0.05], [0, 0, 0]),
  ),
  createPost([0, 0.75, 0.3]),
  createBase(-0.15, 0.68),
);

const ARM_MACHINE = combineProps(
  PREACHER_BENCH,
  fixModels(createMirroredPair(createFrame([0, 0.71, 0.3], [0.3, 0.71, 0.3], LEFT_PIVOT))),
  createLevers(LEFT_PIVOT, OUTWARD),
  createSideDrive(mirrorToSide(LEFT_PIVOT, RIGHT).toArray()),
);

function getCurlFlexion(progress: number): number {
  return lerp(16, 112, progress);
}

function getSupportedArm(elbowFlexion: number, supination: number): ArmPose {
  return swingArm({
    shape: 'grip',
    angle: UPPER_ARM_ANGLE,
    elbowFlexion,
    supination,
    abduction: 1,
  });
}

export const ARM_PAD_CLIPS: ClipsByCode = {
  preacherCurl: {
    durationSeconds: 3,
    posterProgress: 0.4,
    camera: { azimuth: 48, elevation: 12 },
    props: [
      PREACHER_BENCH,
      holdInBothHands(EZ_BAR, (progress) => -UPPER_ARM_ANGLE - getCurlFlexion(progress)),
    ],
    getPose: (progress) => ({ ...POSTURE, arms: getSupportedArm(getCurlFlexion(progress), 65) }),
  },
  dumbbellPreacherCurl: {
    durationSeconds: 3,
    posterProgress: 0.6,
    camera: { azimuth: 62, elevation: 12 },
    props: [PREACHER_BENCH, holdInHand(DUMBBELL, LEFT)],
    getPose: (progress) => ({
      ...POSTURE,
      arms: {
        left: getSupportedArm(getCurlFlexion(progress), 85),
        right: aimArm({
          shape: 'relaxed',
          upperArm: getSagittalDirection(UPPER_ARM_ANGLE, 20),
          forearm: [-1, 0.1, 0],
          palm: [0, -1, -0.5],
        }),
      },
    }),
  },
  machinePreacherCurl: {
    durationSeconds: 3,
    posterProgress: 0.6,
    camera: { azimuth: 62, elevation: 12 },
    props: [ARM_MACHINE],
    getPose: (progress) => ({ ...POSTURE, arms: getSupportedArm(getCurlFlexion(progress), 88) }),
  },
  machineTricepsExtension: {
    durationSeconds: 3,
    camera: { azimuth: 70, elevation: 12 },
    props: [ARM_MACHINE],
    getPose: (progress) => ({ ...POSTURE, arms: getSupportedArm(lerp(112, 8, progress), -88) }),
  },
};
