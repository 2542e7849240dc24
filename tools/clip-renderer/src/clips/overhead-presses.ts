import { MathUtils } from 'three';
import { LEFT } from '../figure/skeleton.ts';
import { aimArm, HAND_ON_HIP } from '../motion/arms.ts';
import { lerp, lerpVector, smoothstep } from '../motion/curves.ts';
import { FORWARD, getFrontalDirection, INWARD } from '../motion/directions.ts';
import { placeFoot } from '../motion/legs.ts';
import { getSeatedPosture, STANDING } from '../motion/postures.ts';
import type { Pose, Posture } from '../pose/types.ts';
import { holdInHand, placeModel } from '../props/attachment.ts';
import { BENCH_HEIGHT, WALL } from '../props/furniture.ts';
import { BAND_UNDER_FEET } from '../props/resistance.ts';
import { HELD_BARBELL, HELD_DUMBBELLS, KETTLEBELL } from '../props/weights.ts';
import { FLAT_BENCH } from './benches.ts';
import type { ClipsByCode } from './types.ts';

/** The ball rests on the back of the forearm. */
const RACKED_KETTLEBELL = KETTLEBELL.clone().rotateX(MathUtils.degToRad(-128));

function getBarbellPressPose(posture: Posture, progress: number): Pose {
  // The head moves under the bar after the bar has passed it.
  const lockout = smoothstep(progress, 0.5, 1);
  return {
    ...posture,
    torsoPitch: lerp(-4, 1, lockout),
    neckFlexion: lerp(-8, 0, lockout),
    arms: {
      space: 'shoulder',
      shape: 'grip',
      hand: [0.09, lerp(0.06, 0.558, progress), lerp(0.16, 0.02, lockout)],
      elbow: lerpVector([0.3, -1, 0.6], [1, -0.2, 0.6], progress),
      palm: FORWARD,
      knuckles: [0, 1, -0.1],
    },
  };
}

export const OVERHEAD_PRESS_CLIPS: ClipsByCode = {
  overheadPress: {
    durationSeconds: 3,
    posterProgress: 0,
    camera: { azimuth: 36 },
    props: [HELD_BARBELL],
    getPose: (progress) => getBarbellPressPose(STANDING, progress),
  },
  seatedDumbbellPress: {
    durationSeconds: 3,
    posterProgress: 0,
    camera: { azimuth: 28 },
    props: [HELD_DUMBBELLS, FLAT_BENCH],
    getPose: (progress) => ({
      ...getSeatedPosture(BENCH_HEIGHT),
      arms: aimArm({
        shape: 'grip',
        upperArm: getFrontalDirection(lerp(58, 170, progress), 22),
        forearm: [-0.05, 1, -0.03],
        palm: FORWARD,
      }),
    }),
  },
  kettlebellPress: {
    durationSeconds: 3,
    camera: { azimuth: 24, cropHeight: 0.75 },
    props: [holdInHand(RACKED_KETTLEBELL, LEFT)],
    getPose(progress) {
      const left = aimArm({
        shape: 'grip',
        upperArm: getFrontalDirection(lerp(28, 172, progress), lerp(70, 35, progress)),
        forearm: lerpVector([-0.15, 1, 0.2], [0, 1, -0.03], progress),
        palm: lerpVector(INWARD, [-0.6, 0, 1], progress),
      });
      return { ...STANDING, arms: { left, right: HAND_ON_HIP } };
    },
  },
  bandOverheadPress: {
    durationSeconds: 3,
    posterProgress: 0,
    camera: { azimuth: 28 },
    props: [BAND_UNDER_FEET],
    getPose: (progress) => ({
      ...STANDING,
      arms: aimArm({
        shape: 'grip',
        upperArm: getFrontalDirection(lerp(42, 166, progress), 25),
        forearm: [0, 1, lerp(0.3, 0.1, progress)],
        palm: FORWARD,
      }),
    }),
  },
  wallSlide: {
    durationSeconds: 3.4,
    posterProgress: 0,
    hasHairBun: true,
    camera: { azimuth: 26 },
    scenery: [placeModel(WALL, [0, 0, -0.098], 180)],
    getPose: (progress) => ({
      hips: [0, 0.885, 0],
      torsoPitch: -2,
      shoulderRetraction: 16,
      legs: placeFoot({ z: 0.16, yaw: 6 }),
      arms: aimArm({
        shape: 'flat',
        upperArm: getFrontalDirection(lerp(58, 142, progress), -2),
        forearm: getFrontalDirection(lerp(172, 164, progress), -10),
        palm: FORWARD,
      }),
    }),
  },
  seatedOverheadPress: {
    durationSeconds: 3,
    camera: { azimuth: 32 },
    props: [HELD_BARBELL, FLAT_BENCH],
    getPose: (progress) => getBarbellPressPose(getSeatedPosture(BENCH_HEIGHT), progress),
  },
  arnoldPress: {
    durationSeconds: 3.4,
    posterProgress: 0,
    camera: { azimuth: 28 },
    props: [HELD_DUMBBELLS, FLAT_BENCH],
    getPose(progress) {
      const turn = smoothstep(progress, 0, 0.75);
      const arms = aimArm({
        shape: 'grip',
        upperArm: getFrontalDirection(lerp(46, 170, progress), lerp(88, 22, turn)),
        forearm: [-0.03, 1, lerp(0.15, -0.03, turn)],
        palm: getFrontalDirection(90, lerp(262, 90, turn)),
      });
      return { ...getSeatedPosture(BENCH_HEIGHT), arms };
    },
  },
};
