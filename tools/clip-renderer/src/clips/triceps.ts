import type { Vector3Tuple } from 'three';
import { HAND_ON_HIP, swingArm } from '../motion/arms.ts';
import { lerp } from '../motion/curves.ts';
import { getHingePosture, STAGGERED_STANCE, STANDING } from '../motion/postures.ts';
import type { ArmPose } from '../pose/types.ts';
import { holdInBothHands } from '../props/attachment.ts';
import {
  createCableBar,
  createCableHandle,
  createCableRope,
  createCableTower,
} from '../props/resistance.ts';
import { DUMBBELL, EZ_BAR, HELD_DUMBBELLS } from '../props/weights.ts';
import { BENCH_POSTURE, FLAT_BENCH } from './benches.ts';
import type { ClipsByCode } from './types.ts';

const PULLEY: Vector3Tuple = [0, 1.88, 0.55];
const LEFT_PULLEY: Vector3Tuple = [0.17, 1.88, 0.55];
const REAR_PULLEY: Vector3Tuple = [0, 1.88, -0.7];
const SKULL_CRUSHER_ARM_ANGLE = 198;

function getPushdownArm(progress: number): ArmPose {
  return swingArm({
    shape: 'grip',
    angle: 4,
    elbowFlexion: lerp(108, 8, progress),
    abduction: 2,
    supination: -90,
  });
}

function getSkullCrusherFlexion(progress: number): number {
  return lerp(5, 92, progress);
}

export const TRICEPS_CLIPS: ClipsByCode = {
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
    getPose: (progress) => ({ ...getHingePosture(0.16), arms: getPushdownArm(progress) }),
  },
  singleArmPushdown: {
    durationSeconds: 2.8,
    posterProgress: 0,
    camera: { azimuth: 62 },
    props: [createCableHandle(LEFT_PULLEY), createCableTower(LEFT_PULLEY, 0.85)],
    getPose: (progress) => ({
      ...getHingePosture(0.16),
      arms: { left: getPushdownArm(progress), right: HAND_ON_HIP },
    }),
  },
  cableTricepsExtension: {
    durationSeconds: 3,
    posterProgress: 0.2,
    camera: { azimuth: 72 },
    props: [createCableRope(REAR_PULLEY), createCableTower(REAR_PULLEY, -0.85)],
    getPose: (progress) => ({
      ...STAGGERED_STANCE,
      torsoPitch: 36,
      neckFlexion: 8,
      arms: swingArm({
        shape: 'grip',
        angle: 132,
        elbowFlexion: lerp(112, 8, progress),
        abduction: 1,
      }),
    }),
  },
  skullCrusher: {
    durationSeconds: 3,
    posterProgress: 0.7,
    hasHairBun: true,
    camera: { azimuth: 58, elevation: 20 },
    props: [
      FLAT_BENCH,
      // Half a turn fits the bar's angles to an overhand grip.
      holdInBothHands(
        EZ_BAR,
        (progress) => 180 - SKULL_CRUSHER_ARM_ANGLE - getSkullCrusherFlexion(progress),
      ),
    ],
    getPose: (progress) => ({
      ...BENCH_POSTURE,
      arms: swingArm({
        shape: 'grip',
        angle: SKULL_CRUSHER_ARM_ANGLE,
        elbowFlexion: getSkullCrusherFlexion(progress),
        abduction: 2,
        supination: -65,
      }),
    }),
  },
  dumbbellSkullCrusher: {
    durationSeconds: 3,
    posterProgress: 0.7,
    hasHairBun: true,
    camera: { azimuth: 66, elevation: 18 },
    props: [FLAT_BENCH, HELD_DUMBBELLS],
    getPose(progress) {
      const elbowFlexion = lerp(5, 108, progress);
      const arms = swingArm({
        shape: 'grip',
        angle: SKULL_CRUSHER_ARM_ANGLE,
        elbowFlexion,
        abduction: 3,
      });
      return { ...BENCH_POSTURE, arms };
    },
  },
};
