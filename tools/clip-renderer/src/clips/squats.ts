import { STANDING_HIP_HEIGHT } from '../figure/measurements.ts';
import { sinDegrees } from '../math.ts';
import { CROSSED_ARMS, swingArm } from '../motion/arms.ts';
import { lerp, smoothstep } from '../motion/curves.ts';
import { FORWARD, INWARD } from '../motion/directions.ts';
import { getSquatPosture, SEATED_HIP_CLEARANCE, STANDING } from '../motion/postures.ts';
import { holdInBothHands, placeModel } from '../props/attachment.ts';
import { CHAIR, CHAIR_HEIGHT } from '../props/furniture.ts';
import { DUMBBELL, HELD_BARBELL, KETTLEBELL } from '../props/weights.ts';
import type { ClipsByCode } from './types.ts';

/** The upper head is between the hands. */
const UPRIGHT_DUMBBELL = DUMBBELL.clone()
  .translateY(-0.085)
  .rotateZ(Math.PI / 2);

export const SQUAT_CLIPS: ClipsByCode = {
  backSquat: {
    durationSeconds: 3,
    camera: { azimuth: 42 },
    props: [HELD_BARBELL],
    getPose: (progress) => ({
      ...getSquatPosture(progress, 37),
      shoulderRetraction: 14,
      arms: {
        space: 'chest',
        shape: 'grip',
        hand: [0.38, 0.51, -0.085],
        elbow: [0.2, -1, -0.25],
        palm: FORWARD,
        knuckles: [0.15, 1, 0],
      },
    }),
  },
  gobletSquat: {
    durationSeconds: 3,
    camera: { azimuth: 42 },
    props: [holdInBothHands(UPRIGHT_DUMBBELL, (progress) => 14 * progress)],
    getPose: (progress) => ({
      ...getSquatPosture(progress, 28),
      shoulderRetraction: -6,
      arms: {
        space: 'chest',
        shape: 'relaxed',
        hand: [0.07, 0.36, 0.2],
        elbow: [0.25, -1, 0],
        palm: [-1, 0.2, 0],
        knuckles: [0.1, 1, 0.45],
      },
    }),
  },
  kettlebellSquat: {
    durationSeconds: 3,
    camera: { azimuth: 42 },
    props: [holdInBothHands(KETTLEBELL.clone().translateY(0.035))],
    getPose: (progress) => ({
      ...getSquatPosture(progress, 28),
      shoulderRetraction: -6,
      arms: {
        space: 'chest',
        shape: 'grip',
        hand: [0.085, 0.39, 0.255],
        elbow: [0.3, -1, 0],
        palm: INWARD,
        knuckles: [-0.15, 0.6, 1],
      },
    }),
  },
  bodyweightSquat: {
    durationSeconds: 2.6,
    camera: { azimuth: 52 },
    getPose: (progress) => ({
      ...getSquatPosture(progress, 34),
      arms: swingArm({
        angle: lerp(0, 85, sinDegrees(90 * progress)),
        abduction: lerp(9, 0, progress),
        supination: -80 * progress,
      }),
    }),
  },
  chairSitToStand: {
    durationSeconds: 4,
    posterProgress: 0,
    camera: { azimuth: 50 },
    props: [placeModel(CHAIR, [0, 0, -0.42])],
    getPose(progress) {
      // The torso leans first, to move the center of mass over the feet before the hips rise.
      const lean = smoothstep(progress, 0, 0.35) - smoothstep(progress, 0.42, 1);
      const seatedHeight = CHAIR_HEIGHT + SEATED_HIP_CLEARANCE;
      const hipY = lerp(seatedHeight, STANDING_HIP_HEIGHT, smoothstep(progress, 0.25, 1));
      return {
        ...STANDING,
        ...CROSSED_ARMS,
        hips: [0, hipY, lerp(-0.32, 0.02, smoothstep(progress, 0.22, 0.95))],
        torsoPitch: 40 * lean,
        neckFlexion: -16 * lean,
      };
    },
  },
};
