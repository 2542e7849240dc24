import type { Vector3Tuple } from 'three';
import { getHangingGrip } from '../motion/arms.ts';
import { sampleCurve } from '../motion/curves.ts';
import { getSagittalDirection } from '../motion/directions.ts';
import { placeFoot } from '../motion/legs.ts';
import type { ArmPose, Posture } from '../pose/types.ts';
import { HELD_BARBELL } from '../props/weights.ts';
import type { ClipsByCode } from './types.ts';

// Floor (twice), knees, thighs, full extension, catch, standing (twice), knees and floor.
const KEYFRAME_TIMES = [0, 0.04, 0.15, 0.2, 0.25, 0.36, 0.5, 0.74, 0.87, 1];
const KEYFRAMES = {
  hipY: [0.625, 0.625, 0.815, 0.86, 0.945, 0.76, 0.907, 0.907, 0.815, 0.625],
  hipZ: [-0.27, -0.27, -0.225, -0.09, 0.03, -0.1, 0.02, 0.02, -0.225, -0.27],
  torsoPitch: [68, 68, 56, 22, -6, 13, -1, 1, 56, 68],
  neckFlexion: [-20, -20, -18, -8, 0, -12, -6, 0, -14, -20],
  footPitch: [0, 0, 0, 0, 24, 0, 0, 0, 0, 0],
  barZ: [0.11, 0.11, 0.125, 0.145, 0.17, 0.15, 0.15, 0.15, 0.125, 0.11],
};

function sampleKeyframes(field: keyof typeof KEYFRAMES, progress: number): number {
  return sampleCurve(progress, KEYFRAME_TIMES, KEYFRAMES[field]);
}

function getCleanPosture(progress: number): Posture {
  return {
    hips: [0, sampleKeyframes('hipY', progress), sampleKeyframes('hipZ', progress)],
    torsoPitch: sampleKeyframes('torsoPitch', progress),
    neckFlexion: sampleKeyframes('neckFlexion', progress),
    legs: placeFoot({ x: 0.13, yaw: 6, pitch: sampleKeyframes('footPitch', progress) }),
  };
}

/** `turnover` is 0 at `hangingGrip`, 0.4 with high elbows and 1 with the bar on the shoulders. */
function getCleanArm(hangingGrip: Vector3Tuple, turnover: number): ArmPose {
  function sampleTurnover(...values: number[]): number {
    return sampleCurve(turnover, [0, 0.4, 0.7, 1], values);
  }

  const [x, y, z] = hangingGrip;
  const handAngle = sampleTurnover(0, 20, 140, 282);
  return {
    space: 'shoulder',
    shape: 'grip',
    hand: [x, sampleTurnover(y + 0.008, -0.26, -0.03, 0.07), sampleTurnover(z, 0.2, 0.19, 0.05)],
    elbow: [
      sampleTurnover(1, 1, 1, 0.1),
      sampleTurnover(0, 0.4, -0.8, -0.2),
      sampleTurnover(-0.6, -0.4, -0.1, 1),
    ],
    palm: getSagittalDirection(handAngle - 90),
    knuckles: getSagittalDirection(handAngle),
  };
}

export const POWER_CLEAN_CLIPS: ClipsByCode = {
  powerClean: {
    durationSeconds: 4,
    isCyclic: true,
    posterProgress: 0.36,
    hasHairBun: true,
    camera: { azimuth: 36 },
    props: [HELD_BARBELL],
    getPose(progress) {
      const posture = getCleanPosture(progress);
      const grip = getHangingGrip(posture, { x: 0.27, z: sampleKeyframes('barZ', progress) });
      const turnover = sampleCurve(progress, [0, 0.22, 0.35, 0.56, 0.74, 1], [0, 0, 1, 1, 0, 0]);
      return { ...posture, shoulderRetraction: -12 * turnover, arms: getCleanArm(grip, turnover) };
    },
  },
};
