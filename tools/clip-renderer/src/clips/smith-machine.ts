import type { Vector3Tuple } from 'three';
import { sinDegrees } from '../math.ts';
import { addHangingArms } from '../motion/arms.ts';
import { lerp } from '../motion/curves.ts';
import { addPitchedOffset } from '../motion/directions.ts';
import { BACK_RACK, pressBar } from '../motion/grips.ts';
import { getReclinedPosture, getShrugPosture, WIDE_STANCE } from '../motion/postures.ts';
import { combineProps, fixModels, getHandMidpoint } from '../props/attachment.ts';
import { BENCH_HEIGHT, createUprights } from '../props/furniture.ts';
import { createReclinedSeat } from '../props/machine-parts.ts';
import { FRAME, IRON, STEEL } from '../props/materials.ts';
import { createBox, createCylinder, createMirroredPair } from '../props/primitives.ts';
import type { Prop } from '../props/types.ts';
import { HELD_BARBELL } from '../props/weights.ts';
import { BENCH_POSTURE, FLAT_BENCH, INCLINE_BENCH, INCLINE_POSTURE } from './benches.ts';
import type { ClipsByCode } from './types.ts';

const RAIL_X = 0.58;
const FRAME_HEIGHT = 2;
const SQUAT_BAR_Z = -0.17;
const BENCH_BAR_Z = -0.34;
const INCLINE_BAR_Z = -0.29;
const SHRUG_BAR_Z = 0.16;
const OVERHEAD_BAR_Z = 0.06;
const OVERHEAD_RECLINE = -12;

/** Creates the rails at `z`, and the carriages that follow the bar. */
function createSmithFrame(z: number): Prop {
  const rearZ = z - 0.12;
  const frame = fixModels(
    createUprights(RAIL_X, FRAME_HEIGHT).translateZ(rearZ),
    createBox(FRAME, [2 * RAIL_X + 0.05, 0.05, 0.2], [0, FRAME_HEIGHT, z - 0.06]),
    createMirroredPair(createCylinder(STEEL, 0.014, [RAIL_X, 0, z], [RAIL_X, FRAME_HEIGHT, z])),
  );
  return combineProps(frame, (skeleton) =>
    createMirroredPair(
      createBox(IRON, [0.06, 0.2, 0.07], [RAIL_X, getHandMidpoint(skeleton).y, z]),
    ),
  );
}

export const SMITH_MACHINE_CLIPS: ClipsByCode = {
  smithSquat: {
    durationSeconds: 3,
    hasHairBun: true,
    camera: { azimuth: 36 },
    props: [HELD_BARBELL, createSmithFrame(SQUAT_BAR_Z)],
    getPose(progress) {
      const torsoPitch = lerp(4, 24, sinDegrees(90 * progress));
      const bar: Vector3Tuple = [0, lerp(1.41, 0.97, progress), SQUAT_BAR_Z];
      const hips = addPitchedOffset(bar, [0, -0.51, 0.085], torsoPitch);
      return { hips, torsoPitch, neckFlexion: -12 * progress, legs: WIDE_STANCE, ...BACK_RACK };
    },
  },
  smithBenchPress: {
    durationSeconds: 3,
    posterProgress: 0,
    hasHairBun: true,
    camera: { azimuth: 32, elevation: 24 },
    props: [HELD_BARBELL, FLAT_BENCH],
    scenery: [createSmithFrame(BENCH_BAR_Z)],
    getPose: (progress) => ({
      ...BENCH_POSTURE,
      arms: pressBar([0.31, lerp(1.02, 0.69, progress), BENCH_BAR_Z], [1, -0.6, 0.7]),
    }),
  },
  smithInclinePress: {
    durationSeconds: 3,
    posterProgress: 0,
    hasHairBun: true,
    camera: { azimuth: 34, elevation: 16 },
    props: [HELD_BARBELL, INCLINE_BENCH],
    scenery: [createSmithFrame(INCLINE_BAR_Z)],
    getPose: (progress) => ({
      ...INCLINE_POSTURE,
      arms: pressBar([0.31, lerp(1.28, 0.88, progress), INCLINE_BAR_Z], [1, -0.8, 0.5]),
    }),
  },
  smithShrug: {
    durationSeconds: 2.6,
    camera: { azimuth: 20 },
    props: [HELD_BARBELL, createSmithFrame(SHRUG_BAR_Z)],
    getPose: (progress) => addHangingArms(getShrugPosture(progress), { x: 0.25, z: SHRUG_BAR_Z }),
  },
  smithOverheadPress: {
    durationSeconds: 3,
    hasHairBun: true,
    camera: { azimuth: 26 },
    props: [HELD_BARBELL, fixModels(createReclinedSeat(BENCH_HEIGHT, OVERHEAD_RECLINE))],
    scenery: [createSmithFrame(OVERHEAD_BAR_Z)],
    getPose: (progress) => ({
      ...getReclinedPosture(BENCH_HEIGHT, OVERHEAD_RECLINE),
      arms: pressBar([0.29, lerp(1.06, 1.495, progress), OVERHEAD_BAR_Z], [0.7, -1, 0.5]),
    }),
  },
};
