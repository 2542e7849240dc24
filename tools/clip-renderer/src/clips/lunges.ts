import type { Vector3Tuple } from 'three';
import { STANDING_HIP_HEIGHT } from '../figure/measurements.ts';
import { CARRYING_ARM, HAND_ON_HIP } from '../motion/arms.ts';
import { lerp, lerpVector, sampleArc, sampleCurve, smoothstep } from '../motion/curves.ts';
import { BACK_RACK } from '../motion/grips.ts';
import { placeFoot } from '../motion/legs.ts';
import type { Posture } from '../pose/types.ts';
import { placeModel } from '../props/attachment.ts';
import { BENCH_HEIGHT, createBench, createPlatform } from '../props/furniture.ts';
import { HELD_BARBELL, HELD_DUMBBELLS } from '../props/weights.ts';
import type { ClipsByCode } from './types.ts';

// The right foot is in front, at z = 0.
const FRONT_FOOT = placeFoot();
const REAR_FOOT_Z = -0.85;
const BOTTOM_HIPS: Vector3Tuple = [0, 0.52, -0.34];
const BOTTOM_FOOT_PITCH = 62;
const LANDING_PROGRESS = 0.6;
const REAR_BENCH = placeModel(createBench(0.8), [0, 0, -0.9], 90);
const BOX_HEIGHT = 0.36;
const BOX = placeModel(createPlatform(0.56, BOX_HEIGHT), [0, 0, 0.3]);

function getSplitSquatPosture(depth: number): Posture {
  const rearFoot = placeFoot({ z: REAR_FOOT_Z, pitch: lerp(42, BOTTOM_FOOT_PITCH, depth) });
  return {
    hips: lerpVector([0, 0.83, -0.31], BOTTOM_HIPS, depth),
    torsoPitch: lerp(4, 8, depth),
    legs: { left: rearFoot, right: FRONT_FOOT },
  };
}

function getReverseLungePosture(progress: number): Posture {
  const times = [0, 0.3, LANDING_PROGRESS, 1];
  const step = smoothstep(progress, 0, LANDING_PROGRESS);
  const rearFoot = placeFoot({
    z: REAR_FOOT_Z * step,
    height: 0.06 * sampleArc(step, 0, 1),
    pitch: sampleCurve(progress, times, [0, 32, 48, BOTTOM_FOOT_PITCH]),
  });
  const hipY = sampleCurve(progress, times, [STANDING_HIP_HEIGHT, 0.89, 0.78, BOTTOM_HIPS[1]]);
  const hipZ = sampleCurve(progress, times, [0.02, -0.08, -0.27, BOTTOM_HIPS[2]]);
  return {
    hips: [0, hipY, hipZ],
    torsoPitch: 8 * step,
    legs: { left: rearFoot, right: FRONT_FOOT },
  };
}

function getBulgarianPosture(depth: number): Posture {
  return {
    hips: lerpVector([0, 0.875, -0.18], [0, 0.53, -0.3], depth),
    torsoPitch: lerp(10, 20, depth),
    neckFlexion: -8,
    legs: {
      left: { ankle: [0.1, BENCH_HEIGHT + 0.065, -0.72], knee: [0, -1, 0.5], footPitch: 158 },
      right: FRONT_FOOT,
    },
  };
}

/** The left foot stays on the box. The right one clears its edge before moving forward. */
function getStepUpPosture(progress: number): Posture {
  const times = [0, 0.2, 0.6, 0.8, 1];
  const hipY = sampleCurve(progress, times, [0.9, 0.93, 1.18, 1.25, 1.27]);
  const hipZ = sampleCurve(progress, times, [0.1, 0.22, 0.36, 0.42, 0.44]);
  const right = placeFoot({
    z: sampleCurve(progress, times, [0, 0, 0.05, 0.22, 0.42]),
    height: sampleCurve(progress, times, [0, 0, 0.35, 0.42, BOX_HEIGHT]),
    pitch: sampleCurve(progress, times, [0, 26, 32, 12, 0]),
  });
  return {
    hips: [0, hipY, hipZ],
    torsoPitch: sampleCurve(progress, times, [8, 20, 12, 5, 1]),
    legs: { left: placeFoot({ z: 0.42, height: BOX_HEIGHT }), right },
  };
}

export const LUNGE_CLIPS: ClipsByCode = {
  splitSquat: {
    durationSeconds: 3,
    camera: { azimuth: 64 },
    getPose: (progress) => ({ ...getSplitSquatPosture(progress), arms: HAND_ON_HIP }),
  },
  dumbbellSplitSquat: {
    durationSeconds: 3,
    camera: { azimuth: 64 },
    props: [HELD_DUMBBELLS],
    getPose: (progress) => ({ ...getSplitSquatPosture(progress), arms: CARRYING_ARM }),
  },
  reverseLunge: {
    durationSeconds: 3.6,
    camera: { azimuth: 56 },
    getPose: (progress) => ({ ...getReverseLungePosture(progress), arms: HAND_ON_HIP }),
  },
  dumbbellReverseLunge: {
    durationSeconds: 3.6,
    camera: { azimuth: 56 },
    props: [HELD_DUMBBELLS],
    getPose: (progress) => ({ ...getReverseLungePosture(progress), arms: CARRYING_ARM }),
  },
  barbellLunge: {
    durationSeconds: 3.6,
    hasHairBun: true,
    camera: { azimuth: 46 },
    props: [HELD_BARBELL],
    getPose: (progress) => ({ ...getReverseLungePosture(progress), ...BACK_RACK }),
  },
  bulgarianSplitSquat: {
    durationSeconds: 3,
    camera: { azimuth: 66 },
    props: [REAR_BENCH],
    getPose: (progress) => ({ ...getBulgarianPosture(progress), arms: HAND_ON_HIP }),
  },
  dumbbellBulgarianSplitSquat: {
    durationSeconds: 3,
    camera: { azimuth: 66 },
    props: [REAR_BENCH, HELD_DUMBBELLS],
    getPose: (progress) => ({ ...getBulgarianPosture(progress), arms: CARRYING_ARM }),
  },
  stepUp: {
    durationSeconds: 3.6,
    posterProgress: 0.1,
    camera: { azimuth: 70 },
    props: [BOX],
    getPose: (progress) => ({ ...getStepUpPosture(progress), arms: HAND_ON_HIP }),
  },
  dumbbellStepUp: {
    durationSeconds: 3.6,
    posterProgress: 0.1,
    camera: { azimuth: 70 },
    props: [BOX, HELD_DUMBBELLS],
    getPose: (progress) => ({ ...getStepUpPosture(progress), arms: CARRYING_ARM }),
  },
};
