import type { Vector3Tuple } from 'three';
import { Y_AXIS } from '../math.ts';
import { lerp } from '../motion/curves.ts';
import { BACKWARD, DOWN, INWARD, OUTWARD, UP } from '../motion/directions.ts';
import { getLeverGrip, gripHandle, type Lever, pressBar, sweepArm } from '../motion/grips.ts';
import { getReclinedPosture, getSeatedPosture } from '../motion/postures.ts';
import { fixModels } from '../props/attachment.ts';
import { BENCH_HEIGHT } from '../props/furniture.ts';
import {
  createLevers,
  createLeverTower,
  createReclinedSeat,
  createSeat,
  createThighRestraint,
} from '../props/machine-parts.ts';
import type { ClipsByCode } from './types.ts';

const RECLINE = -10;
const INCLINE_RECLINE = -28;

const CHEST_PRESS_LEVER: Lever = {
  pivot: [0.42, 1.66, 0.28],
  length: 0.81,
  gripX: 0.27,
  angles: [-12, 13],
};
const INCLINE_PRESS_LEVER: Lever = {
  pivot: [0.46, 1.58, -0.57],
  length: 0.8,
  gripX: 0.28,
  angles: [41, 68],
};
const SHOULDER_PRESS_LEVER: Lever = {
  pivot: [0.46, 1.2, -0.7],
  length: 0.77,
  gripX: 0.31,
  angles: [81, 112],
};
const DIP_LEVER: Lever = {
  pivot: [0.27, 0.55, -0.62],
  length: 0.68,
  gripX: 0.27,
  angles: [100, 79],
};
const FLY_PIVOT: Vector3Tuple = [0.16, 1.55, -0.07];

export const MACHINE_PRESS_CLIPS: ClipsByCode = {
  machineChestPress: {
    durationSeconds: 3,
    hasHairBun: true,
    camera: { azimuth: 72 },
    props: [
      fixModels(createReclinedSeat(BENCH_HEIGHT, RECLINE)),
      createLevers(CHEST_PRESS_LEVER.pivot, OUTWARD),
      createLeverTower(CHEST_PRESS_LEVER.pivot, -0.6),
    ],
    getPose: (progress) => ({
      ...getReclinedPosture(BENCH_HEIGHT, RECLINE),
      shoulderRetraction: lerp(8, -4, progress),
      arms: gripHandle(getLeverGrip(CHEST_PRESS_LEVER, progress), [0.8, -0.5, -0.5], DOWN),
    }),
  },
  machineInclinePress: {
    durationSeconds: 3,
    hasHairBun: true,
    camera: { azimuth: 52 },
    props: [
      fixModels(createReclinedSeat(BENCH_HEIGHT, INCLINE_RECLINE)),
      createLevers(INCLINE_PRESS_LEVER.pivot, OUTWARD),
      createLeverTower(INCLINE_PRESS_LEVER.pivot, -0.78),
    ],
    getPose: (progress) => ({
      ...getReclinedPosture(BENCH_HEIGHT, INCLINE_RECLINE),
      arms: {
        ...gripHandle(getLeverGrip(INCLINE_PRESS_LEVER, progress), [0.7, -1, -0.1], [0, -0.7, 0.7]),
        knuckles: [0, 0.7, 0.7],
      },
    }),
  },
  machineShoulderPress: {
    durationSeconds: 3,
    hasHairBun: true,
    camera: { azimuth: 36 },
    props: [
      fixModels(createReclinedSeat(BENCH_HEIGHT, RECLINE)),
      createLevers(SHOULDER_PRESS_LEVER.pivot, OUTWARD),
      createLeverTower(SHOULDER_PRESS_LEVER.pivot, -0.8),
    ],
    getPose: (progress) => ({
      ...getReclinedPosture(BENCH_HEIGHT, RECLINE),
      arms: pressBar(getLeverGrip(SHOULDER_PRESS_LEVER, progress), [0.7, -1, 0.5]),
    }),
  },
  machineDip: {
    durationSeconds: 2.8,
    posterProgress: 0,
    camera: { azimuth: 66 },
    props: [
      fixModels(createSeat(BENCH_HEIGHT), createThighRestraint()),
      createLevers(DIP_LEVER.pivot, BACKWARD),
      createLeverTower(DIP_LEVER.pivot, -0.78),
    ],
    getPose: (progress) => ({
      ...getSeatedPosture(BENCH_HEIGHT),
      torsoPitch: 10,
      arms: gripHandle(getLeverGrip(DIP_LEVER, progress), [0.2, 0, -1], INWARD),
    }),
  },
  machineChestFly: {
    durationSeconds: 3,
    posterProgress: 0,
    hasHairBun: true,
    camera: { azimuth: 24, elevation: 12 },
    props: [
      fixModels(createReclinedSeat(BENCH_HEIGHT, RECLINE)),
      createLevers(FLY_PIVOT, UP, Y_AXIS),
      createLeverTower(FLY_PIVOT, -0.55),
    ],
    getPose: (progress) => ({
      ...getReclinedPosture(BENCH_HEIGHT, RECLINE),
      arms: sweepArm(80, lerp(0, 88, progress)),
    }),
  },
};
