// Standing curls whose hands stay a fixed distance apart.
import type { Object3D, Vector3Tuple } from 'three';
import { HAND_ON_HIP, swingArm } from '../motion/arms.ts';
import { lerp } from '../motion/curves.ts';
import { STANDING } from '../motion/postures.ts';
import type { ArmPose } from '../pose/types.ts';
import { holdInBothHands } from '../props/attachment.ts';
import {
  createCableBar,
  createCableHandle,
  createCableRope,
  createCableTower,
} from '../props/resistance.ts';
import type { Prop } from '../props/types.ts';
import { EZ_BAR, STRAIGHT_CURL_BAR } from '../props/weights.ts';
import type { Clip, ClipsByCode } from './types.ts';

const UPPER_ARM_ANGLE = 8;
const LOW_PULLEY: Vector3Tuple = [0, 0.16, 0.65];
const LEFT_LOW_PULLEY: Vector3Tuple = [0.2, 0.16, 0.65];

// The arm angles that give each grip its width and its direction.
const UNDERHAND = { abduction: 5, supination: 90 };
const OVERHAND = { abduction: 5, supination: -90 };
const EZ_GRIP = { abduction: 1, supination: 65 };
const ROPE_GRIP = { abduction: -4, supination: 0 };

function getElbowFlexion(progress: number): number {
  return lerp(14, 128, progress);
}

function getCurlArm(progress: number, grip: typeof UNDERHAND): ArmPose {
  return swingArm({
    ...grip,
    shape: 'grip',
    angle: UPPER_ARM_ANGLE,
    elbowFlexion: getElbowFlexion(progress),
  });
}

function createBarCurlClip(bar: Object3D, grip: typeof UNDERHAND): Clip {
  return {
    durationSeconds: 2.8,
    posterProgress: 0.7,
    camera: { azimuth: 34, elevation: 12, cropHeight: 0.6 },
    props: [holdInBothHands(bar, (progress) => -UPPER_ARM_ANGLE - getElbowFlexion(progress))],
    getPose: (progress) => ({ ...STANDING, arms: getCurlArm(progress, grip) }),
  };
}

function createCableCurlClip(attachment: Prop, grip: typeof UNDERHAND): Clip {
  return {
    durationSeconds: 2.8,
    camera: { azimuth: 66 },
    props: [attachment, createCableTower(LOW_PULLEY, 0.85)],
    getPose: (progress) => ({ ...STANDING, arms: getCurlArm(progress, grip) }),
  };
}

export const BAR_CURL_CLIPS: ClipsByCode = {
  barbellCurl: createBarCurlClip(STRAIGHT_CURL_BAR, UNDERHAND),
  ezBarCurl: createBarCurlClip(EZ_BAR, EZ_GRIP),
  reverseCurl: createBarCurlClip(STRAIGHT_CURL_BAR, OVERHAND),
  cableCurl: createCableCurlClip(createCableBar(LOW_PULLEY, 0.56), UNDERHAND),
  cableReverseCurl: createCableCurlClip(createCableBar(LOW_PULLEY, 0.56), OVERHAND),
  cableHammerCurl: createCableCurlClip(createCableRope(LOW_PULLEY), ROPE_GRIP),
  singleArmCableCurl: {
    durationSeconds: 2.8,
    camera: { azimuth: 66 },
    props: [createCableHandle(LEFT_LOW_PULLEY), createCableTower(LEFT_LOW_PULLEY, 0.85)],
    getPose: (progress) => ({
      ...STANDING,
      arms: { left: getCurlArm(progress, UNDERHAND), right: HAND_ON_HIP },
    }),
  },
};
