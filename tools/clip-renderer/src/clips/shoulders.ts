import type { Vector3Tuple } from 'three';
import { cosDegrees, sinDegrees } from '../math.ts';
import { addHangingArms, aimArm, CARRYING_ARM, swingArm } from '../motion/arms.ts';
import { lerp, lerpVector } from '../motion/curves.ts';
import { DOWN, getFrontalDirection } from '../motion/directions.ts';
import {
  getHingePosture,
  getShrugPosture,
  STAGGERED_STANCE,
  STANDING,
} from '../motion/postures.ts';
import type { ArmPose } from '../pose/types.ts';
import { BAND_BETWEEN_HANDS, createCableRope, createCableTower } from '../props/resistance.ts';
import { HELD_BARBELL, HELD_DUMBBELLS } from '../props/weights.ts';
import type { ClipsByCode } from './types.ts';

const PULLEY: Vector3Tuple = [0, 1.6, 1.15];

/** Raises a dumbbell sideways to the frontal `angle`, with a soft elbow. */
function getFlyArm(angle: number): ArmPose {
  const [x, y] = getFrontalDirection(angle - 6);
  return aimArm({
    shape: 'grip',
    upperArm: getFrontalDirection(angle, 8),
    forearm: [x, y, 0.35],
    palm: getFrontalDirection(angle - 90),
  });
}

export const SHOULDER_CLIPS: ClipsByCode = {
  lateralRaise: {
    durationSeconds: 3,
    camera: { azimuth: 22 },
    props: [HELD_DUMBBELLS],
    getPose: (progress) => ({ ...STANDING, arms: getFlyArm(lerp(16, 90, progress)) }),
  },
  reverseFly: {
    durationSeconds: 3,
    camera: { azimuth: 28, elevation: 14 },
    props: [HELD_DUMBBELLS],
    getPose: (progress) => ({
      ...getHingePosture(0.88),
      shoulderRetraction: lerp(-6, 14, progress),
      arms: getFlyArm(lerp(2, 88, progress)),
    }),
  },
  bentOverYRaise: {
    durationSeconds: 3.2,
    camera: { azimuth: 52, elevation: 12 },
    getPose: (progress) => ({
      ...getHingePosture(0.72),
      arms: swingArm({ shape: 'fist', angle: 118 * progress, abduction: 32 * progress }),
    }),
  },
  facePull: {
    durationSeconds: 3,
    camera: { azimuth: 56, elevation: 16 },
    props: [createCableRope(PULLEY), createCableTower(PULLEY, 1.27)],
    getPose: (progress) => ({
      ...STAGGERED_STANCE,
      shoulderRetraction: lerp(-6, 14, progress),
      arms: {
        space: 'shoulder',
        shape: 'grip',
        hand: lerpVector([-0.08, 0.1, 0.545], [0.07, 0.22, 0.15], progress),
        elbow: [1, -0.1, -0.3],
        palm: lerpVector([-0.3, -1, 0], [-0.7, -0.4, 0.6], progress),
      },
    }),
  },
  bandPullApart: {
    durationSeconds: 3,
    camera: { azimuth: 24, elevation: 14, cropHeight: 0.7 },
    props: [BAND_BETWEEN_HANDS],
    getPose(progress) {
      const planeYaw = lerp(80, 13, progress);
      const upperArm = getFrontalDirection(88, planeYaw);
      const forearm = getFrontalDirection(90, planeYaw + 8);
      const arms = aimArm({ shape: 'grip', upperArm, forearm, palm: DOWN });
      return { ...STANDING, shoulderRetraction: lerp(-6, 12, progress), arms };
    },
  },
  armCircles: {
    durationSeconds: 6,
    posterProgress: 0,
    camera: { azimuth: 32 },
    getPose(progress) {
      const phase = 720 * progress;
      const radius = lerp(8, 24, progress);
      const angle = 88 + radius * sinDegrees(phase);
      const planeYaw = 4 - radius * cosDegrees(phase);
      const upperArm = getFrontalDirection(angle, planeYaw);
      const forearm = getFrontalDirection(angle, planeYaw + 6);
      return { ...STANDING, arms: aimArm({ shape: 'flat', upperArm, forearm, palm: DOWN }) };
    },
  },
  frontRaise: {
    durationSeconds: 3,
    camera: { azimuth: 56 },
    props: [HELD_DUMBBELLS],
    getPose: (progress) => ({
      ...STANDING,
      arms: swingArm({
        shape: 'grip',
        angle: lerp(16, 86, progress),
        abduction: 2,
        supination: -88,
      }),
    }),
  },
  dumbbellShrug: {
    durationSeconds: 2.6,
    camera: { azimuth: 22, cropHeight: 0.62 },
    props: [HELD_DUMBBELLS],
    getPose: (progress) => ({ ...getShrugPosture(progress), arms: CARRYING_ARM }),
  },
  barbellShrug: {
    durationSeconds: 2.6,
    camera: { azimuth: 24, cropHeight: 0.5 },
    props: [HELD_BARBELL],
    getPose: (progress) => addHangingArms(getShrugPosture(progress), { x: 0.25, z: 0.15 }),
  },
};
