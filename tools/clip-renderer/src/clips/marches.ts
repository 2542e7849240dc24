import { STANDING_HIP_HEIGHT } from '../figure/measurements.ts';
import { swingArm } from '../motion/arms.ts';
import { alternateLimbs, lerp, sampleArc, smoothstep } from '../motion/curves.ts';
import { placeFoot } from '../motion/legs.ts';
import type { ArmPose, LegPose, LimbPair, Pose } from '../pose/types.ts';
import { placeModel } from '../props/attachment.ts';
import { WALL } from '../props/furniture.ts';
import { RUBBER } from '../props/materials.ts';
import { createBox } from '../props/primitives.ts';
import type { ClipsByCode } from './types.ts';

/** Halfway between the kneecap and the top of the hip bone. */
const STEP_MARK_HEIGHT = 0.77;
const STEP_MARK = createBox(RUBBER, [0.006, 0.03, 0.7], [0, STEP_MARK_HEIGHT, 0]);

/** `lift` is 0 with the foot on the floor and 1 with the knee at hip height. */
function liftKnee(lift: number, { height = 0, pitch = 0 } = {}): LegPose {
  return placeFoot({
    x: 0.1,
    z: 0.25 * lift ** 2,
    height: height + 0.34 * lift,
    pitch: lerp(pitch, 30, smoothstep(lift, 0, 0.6)),
  });
}

/** Each arm swings opposite to the leg on its side. */
function swingArms(progress: number, amplitude: number): LimbPair<ArmPose> {
  return alternateLimbs(progress, (phase) =>
    swingArm({ shape: 'fist', angle: -amplitude * phase, elbowFlexion: 82, abduction: 9 }),
  );
}

function getMarchPose(progress: number, maxLift: number): Pose {
  return {
    // The hips shift over the supporting foot.
    hips: [lerp(-0.02, 0.02, progress), STANDING_HIP_HEIGHT - 0.003, 0.02],
    legs: alternateLimbs(progress, (phase) => liftKnee(maxLift * Math.max(0, phase))),
    arms: swingArms(progress, 28),
  };
}

export const MARCH_CLIPS: ClipsByCode = {
  marchInPlace: {
    durationSeconds: 1.3,
    camera: { azimuth: 52 },
    getPose: (progress) => getMarchPose(progress, 0.75),
  },
  twoMinuteStep: {
    durationSeconds: 1.3,
    camera: { azimuth: 72, elevation: 4 },
    scenery: [placeModel(WALL, [-0.42, 0, 0.05], -90), placeModel(STEP_MARK, [-0.42, 0, 0.2])],
    getPose: (progress) => getMarchPose(progress, 0.66),
  },
  highKnees: {
    durationSeconds: 0.8,
    camera: { azimuth: 56 },
    getPose(progress) {
      // Both feet are off the floor while the legs change over.
      const flightHeight = 0.04 * sampleArc(progress, 0.15, 0.85);
      const hipY = 0.915 + 0.04 * sampleArc(progress, 0, 1) + flightHeight / 2;
      return {
        hips: [0, hipY, 0.05],
        torsoPitch: 2,
        legs: alternateLimbs(progress, (phase) =>
          liftKnee(Math.max(0, lerp(0.15, 1, phase)), { height: flightHeight, pitch: 18 }),
        ),
        arms: swingArms(progress, 42),
      };
    },
  },
};
