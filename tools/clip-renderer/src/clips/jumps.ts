import { ConeGeometry, MathUtils } from 'three';
import { aimArm, swingArm } from '../motion/arms.ts';
import {
  alternateLimbs,
  lerp,
  lerpVector,
  sampleArc,
  sampleCurve,
  smoothstep,
} from '../motion/curves.ts';
import { FORWARD, getFrontalDirection, movePoint, UP } from '../motion/directions.ts';
import { placeFoot } from '../motion/legs.ts';
import { getSquatPosture } from '../motion/postures.ts';
import type { LegPose, Pose } from '../pose/types.ts';
import { fixModels } from '../props/attachment.ts';
import { RUBBER } from '../props/materials.ts';
import { createMesh, createMirroredPair } from '../props/primitives.ts';
import type { ClipsByCode } from './types.ts';

/** The distance that the hips descend in a full squat. */
const SQUAT_DESCENT = 0.48;
/** The distance that the hips rise before the toes leave the floor. */
const TIPTOE_RISE = 0.06;
const SHUFFLE = { halfStance: 0.22, stepLength: 0.42 };

/** `phase` is 1 while the leg supports the body and -1 while it trails behind the other leg. */
function getSkaterLeg(phase: number): LegPose {
  const phases = [-1, -0.6, 0, 0.76, 1];
  return placeFoot({
    x: sampleCurve(phase, phases, [-0.52, -0.12, 0.26, 0.46, 0.46]),
    z: sampleCurve(phase, phases, [-0.6, -0.42, -0.12, 0, 0]),
    height: sampleCurve(phase, phases, [0.1, 0.16, 0.14, 0, 0]),
    pitch: sampleCurve(phase, phases, [75, 55, 25, 8, 0]),
  });
}

/** Two side steps toward +X. The left foot leads, and the feet never cross. */
function getShufflePose(progress: number): Pose {
  const leftSteps = smoothstep(progress, 0, 0.26) + smoothstep(progress, 0.46, 0.84);
  const rightSteps = smoothstep(progress, 0.16, 0.54) + smoothstep(progress, 0.74, 1);
  const leftX = SHUFFLE.halfStance + SHUFFLE.stepLength * (leftSteps - 1);
  const rightX = -SHUFFLE.halfStance + SHUFFLE.stepLength * (rightSteps - 1);
  return {
    hips: [(leftX + rightX) / 2, lerp(0.7, 0.76, sampleArc(progress, 0, 1)), -0.12],
    torsoPitch: 30,
    neckFlexion: -22,
    legs: {
      left: placeFoot({
        x: leftX,
        yaw: 10,
        height: 0.06 * sampleArc(leftSteps % 1, 0, 1),
        pitch: 8,
      }),
      right: placeFoot({
        x: -rightX,
        yaw: 10,
        height: 0.06 * sampleArc(rightSteps % 1, 0, 1),
        pitch: 8,
      }),
    },
    arms: swingArm({ angle: 10, elbowFlexion: 80, abduction: 14 }),
  };
}

export const JUMP_CLIPS: ClipsByCode = {
  jumpSquat: {
    durationSeconds: 2.5,
    isCyclic: true,
    posterProgress: 0.33,
    camera: { azimuth: 56 },
    getPose(progress) {
      const times = [0, 0.08, 0.33, 0.5, 0.67, 0.92, 1];
      const hipRise = sampleCurve(progress, times, [0, 0, -0.28, 0.28, -0.24, 0, 0]);
      const squat = getSquatPosture(Math.max(0, -hipRise) / SQUAT_DESCENT, 44);
      const height = Math.max(0, hipRise - TIPTOE_RISE);
      const pitch = 36 * MathUtils.clamp(hipRise / TIPTOE_RISE, 0, 1);
      const armAngle = sampleCurve(progress, times, [0, 0, -50, 80, 45, 0, 0]);
      return {
        ...squat,
        hips: movePoint(squat.hips, UP, Math.max(0, hipRise)),
        legs: placeFoot({ x: 0.17, yaw: 12, height, pitch }),
        arms: swingArm({ angle: armAngle, elbowFlexion: 20, abduction: 10 }),
      };
    },
  },
  skaterJump: {
    durationSeconds: 2,
    camera: { azimuth: 20 },
    getPose: (progress) => ({
      hips: [lerp(0.4, -0.4, progress), lerp(0.74, 0.97, sampleArc(progress, 0, 1)), -0.1],
      torsoPitch: lerp(38, 20, sampleArc(progress, 0, 1)),
      spineTwist: lerp(18, -18, progress),
      neckFlexion: -20,
      legs: alternateLimbs(progress, getSkaterLeg),
      arms: alternateLimbs(progress, (phase) =>
        swingArm({
          angle: 5 - 45 * phase,
          elbowFlexion: 35,
          abduction: sampleCurve(phase, [-1, 0, 1], [-22, 16, 26]),
        }),
      ),
    }),
  },
  jumpingJack: {
    durationSeconds: 1.1,
    camera: { azimuth: 16 },
    getPose(progress) {
      const spread = smoothstep(progress, 0.12, 0.88);
      const times = [0, 0.12, 0.5, 0.88, 1];
      const armAngle = lerp(9, 155, progress);
      return {
        hips: [0, sampleCurve(progress, times, [0.885, 0.935, 0.99, 0.895, 0.845]), 0.02],
        legs: placeFoot({
          x: lerp(0.08, 0.36, spread),
          yaw: lerp(4, 18, spread),
          height: 0.06 * sampleArc(progress, 0.12, 0.88),
          pitch: sampleCurve(progress, times, [4, 20, 26, 20, 4]),
        }),
        arms: aimArm({
          shape: 'flat',
          upperArm: getFrontalDirection(armAngle, 8),
          forearm: movePoint(getFrontalDirection(1.2 * armAngle, 8), FORWARD, 0.2 * (1 - progress)),
          palm: lerpVector([-1, 0, 0.5], FORWARD, smoothstep(progress, 0, 0.5)),
        }),
      };
    },
  },
  lateralShuffle: {
    durationSeconds: 2.6,
    camera: { azimuth: 14, elevation: 10 },
    props: [
      fixModels(
        createMirroredPair(createMesh(new ConeGeometry(0.07, 0.18), RUBBER, [0.95, 0.09, 0.2])),
      ),
    ],
    getPose: getShufflePose,
  },
};
