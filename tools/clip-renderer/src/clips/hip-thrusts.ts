import type { Vector3Tuple } from 'three';
import { lerp } from '../motion/curves.ts';
import { BACKWARD, DOWN, getTorsoDirection, INWARD, movePoint } from '../motion/directions.ts';
import { placeFoot } from '../motion/legs.ts';
import type { Posture } from '../pose/types.ts';
import { holdInBothHands, placeModel } from '../props/attachment.ts';
import { createBench } from '../props/furniture.ts';
import { PAD } from '../props/materials.ts';
import { createBar } from '../props/primitives.ts';
import { DUMBBELL, HELD_BARBELL } from '../props/weights.ts';
import type { ClipsByCode } from './types.ts';

/** The point on the torso's axis above the edge of the bench, about which the body pivots. */
const PIVOT: Vector3Tuple = [0, 0.51, -0.42];
const PIVOT_TO_HIPS = 0.4;
const BENCH = placeModel(createBench(1.05), [0, 0, -0.58], 90);
const BAR_PAD = holdInBothHands(createBar(PAD, { radius: 0.036, length: 0.4 }));

function getThrustPosture(lift: number): Posture {
  const torsoPitch = lerp(-48, -90, lift);
  return {
    hips: movePoint(PIVOT, getTorsoDirection(torsoPitch), -PIVOT_TO_HIPS),
    torsoPitch,
    neckFlexion: lerp(10, 34, lift),
    legs: { ...placeFoot({ x: 0.17, z: 0.39, yaw: 8 }), knee: [0.15, 1, 0.6] },
  };
}

export const HIP_THRUST_CLIPS: ClipsByCode = {
  hipThrust: {
    durationSeconds: 3,
    hasHairBun: true,
    camera: { azimuth: 48, elevation: 24 },
    props: [BENCH, HELD_BARBELL, BAR_PAD],
    getPose: (progress) => ({
      ...getThrustPosture(progress),
      arms: {
        space: 'pelvis',
        shape: 'grip',
        hand: [0.29, lerp(0.09, 0.02, progress), 0.14],
        elbow: [1, 0, -0.5],
        palm: BACKWARD,
      },
    }),
  },
  dumbbellHipThrust: {
    durationSeconds: 3,
    hasHairBun: true,
    camera: { azimuth: 62, elevation: 18 },
    props: [BENCH, holdInBothHands(DUMBBELL)],
    getPose: (progress) => ({
      ...getThrustPosture(progress),
      arms: {
        space: 'pelvis',
        shape: 'relaxed',
        hand: [0.172, lerp(0.2, 0.12, progress), 0.155],
        elbow: [1, 0, -0.3],
        palm: INWARD,
        knuckles: DOWN,
      },
    }),
  },
};
