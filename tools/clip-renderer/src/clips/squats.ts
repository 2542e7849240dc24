import type { Vector3Tuple } from 'three';
import { STANDING_HIP_HEIGHT } from '../figure/measurements.ts';
import { sinDegrees } from '../math.ts';
import { CROSSED_ARMS, swingArm } from '../motion/arms.ts';
import { lerp, smoothstep } from '../motion/curves.ts';
import { DOWN, INWARD } from '../motion/directions.ts';
import { BACK_RACK } from '../motion/grips.ts';
import { placeFoot, swingLeg } from '../motion/legs.ts';
import { getSquatPosture, SEATED_HIP_CLEARANCE, STANDING } from '../motion/postures.ts';
import type { ArmPose } from '../pose/types.ts';
import { attachToChest, holdInBothHands, placeModel } from '../props/attachment.ts';
import { CHAIR, CHAIR_HEIGHT } from '../props/furniture.ts';
import { BARBELL, DUMBBELL, HELD_BARBELL, KETTLEBELL } from '../props/weights.ts';
import type { ClipsByCode } from './types.ts';

/** The upper head is between the hands. */
const UPRIGHT_DUMBBELL = DUMBBELL.clone()
  .translateY(-0.085)
  .rotateZ(Math.PI / 2);

/** With the elbow high, the hand holds the bar on the opposite shoulder. */
function getFrontRackArm(wristY: number): ArmPose {
  return {
    space: 'chest',
    shape: 'relaxed',
    hand: [0.01, wristY, 0.185],
    elbow: [0.5, -0.05, 1],
    palm: DOWN,
    knuckles: [-0.8, 0, -0.6],
  };
}

export const SQUAT_CLIPS: ClipsByCode = {
  backSquat: {
    durationSeconds: 3,
    hasHairBun: true,
    camera: { azimuth: 42 },
    props: [HELD_BARBELL],
    getPose: (progress) => ({ ...getSquatPosture(progress, 37), ...BACK_RACK }),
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
  frontSquat: {
    durationSeconds: 3,
    camera: { azimuth: 40 },
    props: [attachToChest(BARBELL.clone().translateY(0.515).translateZ(0.085))],
    getPose: (progress) => ({
      ...getSquatPosture(progress, 22),
      shoulderRetraction: -12,
      arms: { left: getFrontRackArm(0.575), right: getFrontRackArm(0.535) },
    }),
  },
  singleLegSquat: {
    durationSeconds: 3.6,
    posterProgress: 0.8,
    camera: { azimuth: 62 },
    props: [placeModel(CHAIR, [0, 0, -0.42])],
    getPose(progress) {
      const hinge = sinDegrees(90 * progress);
      const hipY = lerp(
        STANDING_HIP_HEIGHT - 0.006,
        CHAIR_HEIGHT + SEATED_HIP_CLEARANCE + 0.01,
        progress,
      );
      const hips: Vector3Tuple = [0, hipY, lerp(0.02, -0.24, hinge)];
      const right = swingLeg(hips, {
        thigh: lerp(26, 82, hinge),
        kneeFlexion: 14,
        plantarFlexion: 5,
      });
      return {
        hips,
        torsoPitch: 36 * hinge,
        neckFlexion: -18 * hinge,
        legs: { left: placeFoot({ x: 0.05 }), right },
        arms: swingArm({ angle: lerp(50, 85, hinge), supination: -80 }),
      };
    },
  },
};
