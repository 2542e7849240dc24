import type { Vector3Tuple } from 'three';
import { addHangingArms, CROSSED_ARMS, swingArm } from '../motion/arms.ts';
import { lerp, sampleCurve } from '../motion/curves.ts';
import { placeFoot, swingLeg } from '../motion/legs.ts';
import { getHingePosture, STANDING, WIDE_STANCE } from '../motion/postures.ts';
import type { Posture } from '../pose/types.ts';
import { holdInBothHands } from '../props/attachment.ts';
import { HELD_BARBELL, HELD_DUMBBELLS, KETTLEBELL } from '../props/weights.ts';
import type { ClipsByCode } from './types.ts';

/** `depth` is 0 when standing and 1 with the weight on the floor. */
function getDeadliftPosture(depth: number): Posture {
  // The knees bend mostly below 0.65, after the weight has passed them.
  const depths = [0, 0.35, 0.65, 1];
  const hipY = sampleCurve(depth, depths, [0.907, 0.885, 0.815, 0.625]);
  const hipZ = sampleCurve(depth, depths, [0.02, -0.13, -0.225, -0.27]);
  return {
    ...STANDING,
    hips: [0, hipY, hipZ],
    torsoPitch: sampleCurve(depth, depths, [1, 33, 56, 68]),
    neckFlexion: -16 * depth,
  };
}

/** Returns the sagittal angle of the arms, which stay against the body until the hips extend. */
function getSwingAngle(progress: number): number {
  return sampleCurve(progress, [0, 0.3, 0.6, 1], [-34, -4, 36, 78]);
}

export const HINGE_CLIPS: ClipsByCode = {
  deadlift: {
    durationSeconds: 3.4,
    camera: { azimuth: 42 },
    props: [HELD_BARBELL],
    getPose: (progress) =>
      addHangingArms(getDeadliftPosture(progress), { x: 0.25, z: lerp(0.15, 0.11, progress) }),
  },
  romanianDeadlift: {
    durationSeconds: 3,
    camera: { azimuth: 48 },
    props: [HELD_BARBELL],
    getPose: (progress) =>
      addHangingArms(getHingePosture(progress), { x: 0.24, z: lerp(0.15, 0.11, progress) }),
  },
  dumbbellRomanianDeadlift: {
    durationSeconds: 3,
    camera: { azimuth: 60 },
    props: [HELD_DUMBBELLS],
    getPose: (progress) =>
      addHangingArms(getHingePosture(progress), { x: 0.17, z: lerp(0.19, 0.15, progress) }),
  },
  kettlebellDeadlift: {
    durationSeconds: 3.2,
    camera: { azimuth: 40 },
    props: [holdInBothHands(KETTLEBELL)],
    getPose(progress) {
      const posture = { ...getDeadliftPosture(progress), legs: WIDE_STANCE };
      return addHangingArms(posture, { x: 0.042, z: lerp(0.23, 0.1, progress) });
    },
  },
  kettlebellSwing: {
    durationSeconds: 1.7,
    camera: { azimuth: 56 },
    props: [holdInBothHands(KETTLEBELL, (progress) => -getSwingAngle(progress) - 8)],
    getPose: (progress) => ({
      ...getHingePosture(sampleCurve(progress, [0, 0.3, 0.65, 1], [0.95, 0.55, 0, 0])),
      legs: WIDE_STANCE,
      shoulderRetraction: -6,
      arms: swingArm({
        shape: 'grip',
        angle: getSwingAngle(progress),
        abduction: -12,
        supination: -90,
      }),
    }),
  },
  hipHinge: {
    durationSeconds: 3,
    camera: { azimuth: 66 },
    getPose: (progress) => ({ ...getHingePosture(0.9 * progress), ...CROSSED_ARMS }),
  },
  singleLegDeadlift: {
    durationSeconds: 3.6,
    camera: { azimuth: 70 },
    props: [HELD_DUMBBELLS],
    getPose(progress) {
      const hips: Vector3Tuple = [0, lerp(0.906, 0.885, progress), lerp(0.02, -0.1, progress)];
      const right = swingLeg(hips, {
        thigh: lerp(-4, -74, progress),
        kneeFlexion: lerp(48, 8, progress),
        plantarFlexion: 0,
      });
      const posture = {
        ...getHingePosture(progress),
        hips,
        legs: { left: placeFoot({ x: 0.05 }), right },
      };
      return addHangingArms(posture, { x: 0.17, z: lerp(0.19, 0.3, progress) });
    },
  },
};
