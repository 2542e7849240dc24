import type { Vector3Tuple } from 'three';
import { Y_AXIS } from '../math.ts';
import { lerp } from '../motion/curves.ts';
import { FORWARD, INWARD, OUTWARD, UP } from '../motion/directions.ts';
import { getLeverGrip, gripHandle, type Lever, sweepArm } from '../motion/grips.ts';
import { getReclinedPosture, getSeatedPosture } from '../motion/postures.ts';
import { attachToChest, fixModels } from '../props/attachment.ts';
import { BENCH_HEIGHT } from '../props/furniture.ts';
import {
  createFrame,
  createHub,
  createLevers,
  createLeverTower,
  createPost,
  createReclinedSeat,
  createSeat,
  createSideDrive,
  createThighRestraint,
} from '../props/machine-parts.ts';
import { PAD, STEEL } from '../props/materials.ts';
import { createBox, createGroup, createMirroredPair, createTube } from '../props/primitives.ts';
import type { ClipsByCode } from './types.ts';

const SEATED = getSeatedPosture(BENCH_HEIGHT);
const PULLDOWN_LEVER: Lever = {
  pivot: [0.44, 1.35, 0.85],
  length: 0.8,
  gripX: 0.3,
  angles: [-101, -66],
};
const ROW_LEVER: Lever = { pivot: [0.3, 1.62, 0.4], length: 0.8, gripX: 0.23, angles: [12, -16] };
const FLY_PIVOT: Vector3Tuple = [0.16, 1.55, 0.04];

const SEAT_WITH_CHEST_PAD = fixModels(
  createSeat(BENCH_HEIGHT),
  createBox(PAD, [0.2, 0.3, 0.06], [0, 0.82, 0.2]),
  createFrame([0, 0.8, 0.24], [0, 0.8, 0.4], [0, 0.03, 0.62]),
);

const CRUNCH_GRIP: Vector3Tuple = [0.2, 0.62, 0.17];
const CRUNCH_HARNESS = createGroup(
  createBox(PAD, [0.3, 0.22, 0.06], [0, 0.42, -0.12]),
  createMirroredPair(
    createFrame([0, 0.42, -0.17], [0.28, 0.42, -0.17], [0.28, 0.2, -0.02]),
    createTube(STEEL, 0.016, [
      [0.2, 0.42, -0.17],
      [0.2, 0.72, -0.1],
      [0.2, 0.7, 0.1],
      [0.2, 0.56, 0.22],
    ]),
  ),
);

export const MACHINE_PULL_CLIPS: ClipsByCode = {
  machineLatPulldown: {
    durationSeconds: 3,
    posterProgress: 0,
    camera: { azimuth: 66, elevation: 12 },
    props: [
      fixModels(createSeat(BENCH_HEIGHT), createThighRestraint()),
      createLevers(PULLDOWN_LEVER.pivot, OUTWARD),
      createLeverTower(PULLDOWN_LEVER.pivot, 0.95),
    ],
    getPose: (progress) => ({
      ...SEATED,
      torsoPitch: lerp(-2, -9, progress),
      shoulderRetraction: 12 * progress,
      arms: {
        ...gripHandle(getLeverGrip(PULLDOWN_LEVER, progress), [0.7, -0.8, 0.15], FORWARD),
        knuckles: [0.05, 1, lerp(0.1, 0.5, progress)],
      },
    }),
  },
  machineRow: {
    durationSeconds: 3,
    camera: { azimuth: 114 },
    props: [
      SEAT_WITH_CHEST_PAD,
      createLevers(ROW_LEVER.pivot, UP),
      createLeverTower(ROW_LEVER.pivot, 0.9),
    ],
    getPose: (progress) => ({
      ...SEATED,
      torsoPitch: 4,
      shoulderRetraction: lerp(-8, 14, progress),
      arms: gripHandle(getLeverGrip(ROW_LEVER, progress), [0.3, -0.7, -1], INWARD),
    }),
  },
  machineReverseFly: {
    durationSeconds: 3,
    camera: { azimuth: 138, elevation: 14 },
    props: [
      SEAT_WITH_CHEST_PAD,
      createLevers(FLY_PIVOT, UP, Y_AXIS),
      createLeverTower(FLY_PIVOT, 0.85),
    ],
    getPose: (progress) => ({
      ...SEATED,
      torsoPitch: 4,
      shoulderRetraction: lerp(-6, 10, progress),
      arms: sweepArm(86, lerp(80, -12, progress)),
    }),
  },
  machineCrunch: {
    durationSeconds: 3,
    hasHairBun: true,
    camera: { azimuth: 62 },
    props: [
      fixModels(
        createReclinedSeat(BENCH_HEIGHT, -6, 0.26),
        createPost([0.28, 0.7, -0.03]),
        createHub([0.28, 0.7, -0.03]),
      ),
      attachToChest(CRUNCH_HARNESS),
      createSideDrive([-0.28, 0.7, -0.03]),
    ],
    getPose: (progress) => ({
      ...getReclinedPosture(BENCH_HEIGHT, -6),
      spineFlexion: 54 * progress,
      arms: {
        space: 'chest',
        shape: 'grip',
        hand: CRUNCH_GRIP,
        elbow: [0.1, -1, 0.6],
        palm: INWARD,
      },
    }),
  },
};
