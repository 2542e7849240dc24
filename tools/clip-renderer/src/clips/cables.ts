// Single-joint lifts at a cable tower.
import type { Vector3Tuple } from 'three';
import { aimArm, HAND_ON_HIP, swingArm } from '../motion/arms.ts';
import { lerp } from '../motion/curves.ts';
import { getFrontalDirection, INWARD } from '../motion/directions.ts';
import { sweepArm } from '../motion/grips.ts';
import {
  getHingePosture,
  getKneelingPosture,
  STAGGERED_STANCE,
  STANDING,
} from '../motion/postures.ts';
import { placeModel } from '../props/attachment.ts';
import { MAT } from '../props/furniture.ts';
import {
  createCableBar,
  createCableCrossover,
  createCableHandle,
  createCableRope,
  createCableTower,
} from '../props/resistance.ts';
import type { ClipsByCode } from './types.ts';

const HIGH_PULLEY: Vector3Tuple = [0, 1.88, 0.95];
const CRUNCH_PULLEY: Vector3Tuple = [0, 1.88, 0.6];
const RIGHT_LOW_PULLEY: Vector3Tuple = [-0.75, 0.16, 0.3];

export const CABLE_CLIPS: ClipsByCode = {
  cableFly: {
    durationSeconds: 3,
    posterProgress: 0.3,
    camera: { azimuth: 20 },
    props: [createCableCrossover([1, 1.8, -0.05], -0.25)],
    getPose: (progress) => ({
      ...STAGGERED_STANCE,
      torsoPitch: 14,
      neckFlexion: -8,
      shoulderRetraction: lerp(8, -8, progress),
      arms: sweepArm(lerp(84, 58, progress), lerp(-6, 90, progress)),
    }),
  },
  lowCableFly: {
    durationSeconds: 3,
    posterProgress: 0.3,
    camera: { azimuth: 24 },
    props: [createCableCrossover([0.9, 0.16, -0.25], -0.45)],
    getPose: (progress) => ({
      ...STAGGERED_STANCE,
      torsoPitch: 4,
      shoulderRetraction: lerp(8, -8, progress),
      arms: sweepArm(lerp(38, 84, progress), lerp(-10, 90, progress)),
    }),
  },
  cableReverseFly: {
    durationSeconds: 3,
    camera: { azimuth: 168, elevation: 16 },
    // The cables cross, so the left hand has the right pulley.
    props: [createCableCrossover([-0.6, 1.55, 1], 1.15)],
    getPose: (progress) => ({
      ...STANDING,
      shoulderRetraction: lerp(-6, 12, progress),
      arms: sweepArm(88, lerp(84, -10, progress)),
    }),
  },
  cableLateralRaise: {
    durationSeconds: 3,
    camera: { azimuth: 10 },
    props: [createCableHandle(RIGHT_LOW_PULLEY), createCableTower(RIGHT_LOW_PULLEY, 0.1)],
    getPose(progress) {
      const angle = lerp(4, 90, progress);
      const [x, y] = getFrontalDirection(angle);
      const left = aimArm({
        shape: 'grip',
        upperArm: [x, y, 0.18],
        forearm: [x, y, 0.45],
        palm: getFrontalDirection(angle - 90),
      });
      return { ...STANDING, arms: { left, right: HAND_ON_HIP } };
    },
  },
  straightArmPulldown: {
    durationSeconds: 3,
    posterProgress: 0.3,
    camera: { azimuth: 72 },
    props: [createCableBar(HIGH_PULLEY, 0.56), createCableTower(HIGH_PULLEY, 1.15)],
    getPose: (progress) => ({
      ...getHingePosture(0.38),
      arms: swingArm({
        shape: 'grip',
        angle: lerp(112, 0, progress),
        elbowFlexion: 10,
        abduction: 4,
        supination: -90,
      }),
    }),
  },
  cableCrunch: {
    durationSeconds: 3,
    posterProgress: 0.7,
    hasHairBun: true,
    camera: { azimuth: 78 },
    props: [createCableRope(CRUNCH_PULLEY), createCableTower(CRUNCH_PULLEY, 0.9)],
    scenery: [placeModel(MAT, [0, 0, -0.25])],
    getPose: (progress) => ({
      ...getKneelingPosture(-14),
      torsoPitch: lerp(24, 46, progress),
      spineFlexion: lerp(4, 62, progress),
      arms: {
        space: 'chest',
        shape: 'grip',
        hand: [0.135, 0.68, 0.06],
        elbow: [0.1, -1, 0.7],
        palm: INWARD,
      },
    }),
  },
};
