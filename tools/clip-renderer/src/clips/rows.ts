import type { Vector3Tuple } from 'three';
import { HAND_ON_HIP } from '../motion/arms.ts';
import { lerp, lerpVector } from '../motion/curves.ts';
import { FORWARD, INWARD, UP } from '../motion/directions.ts';
import { getRowArm, getRowRetraction, gripHandle } from '../motion/grips.ts';
import { placeFoot } from '../motion/legs.ts';
import { getLeaningPosture, getSeatedPosture, STAGGERED_STANCE } from '../motion/postures.ts';
import type { Posture } from '../pose/types.ts';
import { combineProps, placeModel } from '../props/attachment.ts';
import { BENCH_HEIGHT, createBench, createPullUpBar, DOOR_FRAME } from '../props/furniture.ts';
import { FRAME } from '../props/materials.ts';
import { createBox } from '../props/primitives.ts';
import {
  createBand,
  createBandAnchor,
  createCableBar,
  createCableHandle,
  createCableTower,
  HANDLES,
} from '../props/resistance.ts';
import type { ClipsByCode } from './types.ts';

const PULLEY: Vector3Tuple = [0, 0.7, 1.05];
const BAND_ANCHOR: Vector3Tuple = [0, 1.22, 1.2];
const FOOT_PLATE = createBox(FRAME, [0.46, 0.03, 0.32], [0, 0.105, 0]).rotateX(-Math.PI / 4);
const CABLE_ROW_BENCH = placeModel(createBench(0.55), [0, 0, -0.17]);
const CABLE_ROW_STATION = combineProps(
  createCableTower(PULLEY, 1.15),
  placeModel(FOOT_PLATE, [0, 0, 0.82]),
);
const LOW_BAR = { height: 0.92, z: -1.12 };

function getCableRowPosture(progress: number): Posture {
  return {
    ...getSeatedPosture(BENCH_HEIGHT),
    torsoPitch: lerp(5, -3, progress),
    shoulderRetraction: getRowRetraction(progress),
    legs: placeFoot({ z: 0.765, height: 0.02, pitch: -45 }),
  };
}

export const ROW_CLIPS: ClipsByCode = {
  seatedCableRow: {
    durationSeconds: 3,
    camera: { azimuth: 74 },
    props: [createCableBar(PULLEY, 0.2), CABLE_ROW_BENCH],
    scenery: [CABLE_ROW_STATION, HANDLES],
    getPose: (progress) => ({
      ...getCableRowPosture(progress),
      arms: getRowArm(
        lerpVector([-0.065, -0.19, 0.53], [-0.06, -0.23, 0.22], progress),
        [0.6, -0.6, -1],
      ),
    }),
  },
  singleArmCableRow: {
    durationSeconds: 3,
    camera: { azimuth: 66 },
    props: [createCableHandle(PULLEY), CABLE_ROW_BENCH],
    scenery: [CABLE_ROW_STATION],
    getPose(progress) {
      const hand = lerpVector([-0.06, -0.19, 0.53], [0.02, -0.23, 0.15], progress);
      return {
        ...getCableRowPosture(progress),
        arms: { left: getRowArm(hand, [0.3, -0.6, -1]), right: HAND_ON_HIP },
      };
    },
  },
  bandRow: {
    durationSeconds: 2.8,
    camera: { azimuth: 66 },
    props: [createBand(BAND_ANCHOR)],
    scenery: [createBandAnchor(BAND_ANCHOR)],
    getPose: (progress) => ({
      ...STAGGERED_STANCE,
      shoulderRetraction: getRowRetraction(progress),
      arms: getRowArm(
        lerpVector([-0.03, -0.1, 0.555], [0.02, -0.19, 0.16], progress),
        [0.3, -0.8, -1],
      ),
    }),
  },
  doorwayRow: {
    durationSeconds: 3,
    posterProgress: 0,
    camera: { azimuth: 116 },
    props: [placeModel(DOOR_FRAME, [0, 0, 0.17])],
    getPose: (progress) => ({
      ...getLeaningPosture(lerp(-16, -3, progress), placeFoot()),
      shoulderRetraction: getRowRetraction(progress),
      arms: {
        space: 'world',
        shape: 'grip',
        hand: [0.39, 1.2, 0.17],
        elbow: [0.4, -0.8, -1],
        palm: INWARD,
      },
    }),
  },
  invertedRow: {
    durationSeconds: 3,
    posterProgress: 0.6,
    camera: { azimuth: 42, elevation: 18 },
    props: [placeModel(createPullUpBar(LOW_BAR.height), [0, 0, LOW_BAR.z])],
    getPose(progress) {
      const lean = lerp(-75, -59, progress);
      return {
        ...getLeaningPosture(lean, { ...placeFoot({ pitch: lean + 15 }), knee: UP }),
        shoulderRetraction: getRowRetraction(progress),
        arms: gripHandle([0.28, LOW_BAR.height, LOW_BAR.z], [0.8, -0.8, 0.5], FORWARD),
      };
    },
  },
};
