import type { Vector3Tuple } from 'three';
import { HAND_ON_HIP } from '../motion/arms.ts';
import { lerp, lerpVector } from '../motion/curves.ts';
import { FORWARD, INWARD } from '../motion/directions.ts';
import { gripHandle } from '../motion/grips.ts';
import { getSeatedPosture, STAGGERED_STANCE } from '../motion/postures.ts';
import type { Posture } from '../pose/types.ts';
import { fixModels, placeModel } from '../props/attachment.ts';
import { BENCH_HEIGHT, createBench } from '../props/furniture.ts';
import { createThighRestraint } from '../props/machine-parts.ts';
import {
  createBand,
  createBandAnchor,
  createCableBar,
  createCableHandle,
  createCableTower,
  HANDLES,
} from '../props/resistance.ts';
import type { ClipsByCode } from './types.ts';

const PULLEY: Vector3Tuple = [0, 1.85, 0.06];
const BAND_ANCHOR: Vector3Tuple = [0, 2.15, 0.75];
const SEAT = fixModels(createBench(0.42).translateZ(-0.04), createThighRestraint());

function getPulldownPosture(progress: number): Posture {
  return {
    ...getSeatedPosture(BENCH_HEIGHT),
    torsoPitch: lerp(-5, -14, progress),
    shoulderRetraction: 12 * progress,
  };
}

export const PULLDOWN_CLIPS: ClipsByCode = {
  latPulldown: {
    durationSeconds: 3,
    posterProgress: 0,
    camera: { azimuth: 56 },
    props: [
      createCableBar(PULLEY, 1),
      createCableTower(PULLEY, 0.95),
      placeModel(createBench(0.42), [0, 0, -0.04]),
    ],
    getPose: (progress) => ({
      ...getPulldownPosture(progress),
      arms: {
        space: 'shoulder',
        shape: 'grip',
        hand: lerpVector([0.14, 0.54, 0.1], [0.14, 0.03, 0.18], progress),
        elbow: [0.7, -0.8, 0.15],
        palm: FORWARD,
        knuckles: [0.05, 1, lerp(0.1, 0.5, progress)],
      },
    }),
  },
  bandPulldown: {
    durationSeconds: 3,
    camera: { azimuth: 62 },
    props: [createBand(BAND_ANCHOR)],
    scenery: [createBandAnchor(BAND_ANCHOR)],
    getPose: (progress) => ({
      ...STAGGERED_STANCE,
      shoulderRetraction: 12 * progress,
      arms: {
        space: 'shoulder',
        shape: 'grip',
        hand: lerpVector([0.02, 0.47, 0.31], [0.13, 0.01, 0.19], progress),
        elbow: [0.6, -1, 0],
        palm: [-0.7, -0.5, 0.6],
      },
    }),
  },
  closeGripPulldown: {
    durationSeconds: 3,
    posterProgress: 0.6,
    camera: { azimuth: 58 },
    props: [createCableBar(PULLEY, 0.16), HANDLES, createCableTower(PULLEY, 0.95), SEAT],
    getPose: (progress) => ({
      ...getPulldownPosture(progress),
      arms: gripHandle(
        lerpVector([0.08, 1.51, 0.1], [0.08, 0.98, 0.13], progress),
        [0.35, -1, lerp(0.7, -0.1, progress)],
        INWARD,
      ),
    }),
  },
  singleArmPulldown: {
    durationSeconds: 3,
    posterProgress: 0.3,
    camera: { azimuth: 58 },
    props: [createCableHandle(PULLEY), createCableTower(PULLEY, 0.95), SEAT],
    getPose(progress) {
      const hand = lerpVector([0.12, 1.51, 0.1], [0.23, 0.98, 0.12], progress);
      const left = gripHandle(hand, [0.3, -1, lerp(0.7, -0.1, progress)], INWARD);
      return { ...getPulldownPosture(progress), arms: { left, right: HAND_ON_HIP } };
    },
  },
};
