import { STANDING_HIP_HEIGHT } from '../figure/measurements.ts';
import { RELAXED_ARM, swingArm } from '../motion/arms.ts';
import { lerp, lerpVector, sampleArc, sampleCurve, smoothstep } from '../motion/curves.ts';
import { DOWN } from '../motion/directions.ts';
import { placeFoot } from '../motion/legs.ts';
import { getSeatedPosture, STANDING } from '../motion/postures.ts';
import type { LegPose } from '../pose/types.ts';
import { placeModel } from '../props/attachment.ts';
import { CHAIR, CHAIR_HEIGHT } from '../props/furniture.ts';
import {
  BATHROOM_SCALE,
  BATHROOM_SCALE_HEIGHT,
  DYNAMOMETER,
  WAIST_TAPE,
} from '../props/instruments.ts';
import type { ClipsByCode } from './types.ts';

const SCALE_STEP_LENGTH = 0.4;

/** The foot steps onto the scale between the progress values `start` and `end`. */
function stepOntoScale(progress: number, start: number, end: number): LegPose {
  const step = smoothstep(progress, start, end);
  const height = BATHROOM_SCALE_HEIGHT * step + 0.07 * sampleArc(progress, start, end);
  return placeFoot({ x: 0.09, z: SCALE_STEP_LENGTH * (step - 1), height });
}

export const MEASUREMENT_CLIPS: ClipsByCode = {
  gripStrength: {
    durationSeconds: 3.4,
    camera: { azimuth: 62, cropHeight: 0.6 },
    props: [DYNAMOMETER],
    getPose(progress) {
      const left = swingArm({
        shape: 'grip',
        angle: 0,
        elbowFlexion: lerp(8, 14, progress),
        abduction: 13,
      });
      return { ...STANDING, shoulderRetraction: 4 * progress, arms: { left, right: RELAXED_ARM } };
    },
  },
  restingHeartRate: {
    durationSeconds: 4,
    camera: { azimuth: 36, elevation: 20, cropHeight: 0.55 },
    scenery: [placeModel(CHAIR, [0, 0, 0.04])],
    getPose(progress) {
      const contact = smoothstep(progress, 0, 0.5);
      return {
        ...getSeatedPosture(CHAIR_HEIGHT),
        neckFlexion: lerp(12, 22, contact),
        shoulderRetraction: -6,
        arms: {
          left: {
            space: 'chest',
            shape: 'relaxed',
            hand: [0.07, 0.19, 0.28],
            elbow: [0.4, -1, -0.4],
            palm: [-0.2, 1, 0],
          },
          right: {
            space: 'chest',
            shape: 'twoFingers',
            hand: lerpVector([0.13, 0.29, 0.2], [0.06, 0.255, 0.228], contact),
            elbow: [0.7, -1, -0.3],
            palm: DOWN,
            knuckles: [-1, -0.1, 0.5],
          },
        },
      };
    },
  },
  waistToHeightRatio: {
    durationSeconds: 4,
    camera: { azimuth: 38, elevation: 2, cropHeight: 0.8 },
    props: [WAIST_TAPE],
    getPose: (progress) => ({
      ...STANDING,
      neckFlexion: 22 * progress,
      arms: {
        space: 'world',
        shape: 'grip',
        hand: lerpVector([0.07, 1.03, 0.24], [0.14, 1.03, 0.21], progress),
        elbow: [1, -0.2, -0.7],
        palm: [-1, 0, -0.5],
      },
    }),
  },
  bmi: {
    durationSeconds: 5,
    isBarefoot: true,
    camera: { azimuth: 48, elevation: 12 },
    props: [placeModel(BATHROOM_SCALE, [0, 0, 0.08])],
    getPose(progress) {
      const times = [0, 0.35, 0.75, 1];
      const topHeight = STANDING_HIP_HEIGHT + BATHROOM_SCALE_HEIGHT;
      const hipY = sampleCurve(progress, times, [STANDING_HIP_HEIGHT, 0.88, topHeight, topHeight]);
      const hipZ = sampleCurve(progress, times, [-0.38, -0.19, 0.02, 0.02]);
      return {
        hips: [0, hipY, hipZ],
        neckFlexion: lerp(10, 28, smoothstep(progress, 0.7, 1)),
        legs: {
          left: stepOntoScale(progress, 0.02, 0.35),
          right: stepOntoScale(progress, 0.36, 0.75),
        },
        arms: RELAXED_ARM,
      };
    },
  },
};
