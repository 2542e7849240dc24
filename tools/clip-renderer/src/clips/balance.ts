import { STANDING_HIP_HEIGHT } from '../figure/measurements.ts';
import { CROSSED_ARMS, placePalm, RELAXED_ARM, swingArm } from '../motion/arms.ts';
import { lerp, lerpVector, smoothstep } from '../motion/curves.ts';
import { placeFoot } from '../motion/legs.ts';
import type { ArmPose, LimbPair, Posture } from '../pose/types.ts';
import { placeModel } from '../props/attachment.ts';
import { createPlatform, WALL } from '../props/furniture.ts';
import { createRuler } from '../props/instruments.ts';
import type { Clip, ClipsByCode } from './types.ts';

const WORKTOP_HEIGHT = 0.95;
/** On the figure's right. */
const WORKTOP = placeModel(createPlatform(0.9, WORKTOP_HEIGHT), [-0.34, 0, 0.1], -90);
const WALL_RULER = createRuler(0.6).rotateZ(-Math.PI / 2);

/** The right hand rests on the worktop at `release` 0 and hovers over it at 1. */
function getSupportedArms(release: number): LimbPair<ArmPose> {
  const right = placePalm([0.39, WORKTOP_HEIGHT + 0.09 * release, 0.16], [0.4, 0, -1]);
  return { left: RELAXED_ARM, right };
}

/** The weight shifts to the right foot, then the left foot rises to `footHeight`. */
function getOneLegPosture(progress: number, footHeight: number): Posture {
  const lift = smoothstep(progress, 0.05, 0.45);
  return {
    hips: [-0.06 * smoothstep(progress, 0, 0.2), STANDING_HIP_HEIGHT - 0.003, 0.02],
    legs: {
      left: placeFoot({ x: 0.1, z: -0.12 * lift, height: footHeight * lift, pitch: 35 * lift }),
      right: placeFoot({ x: 0.08, yaw: 5 }),
    },
  };
}

function createStanceTestClip({ areEyesClosed }: { areEyesClosed: boolean }): Clip {
  return {
    durationSeconds: 5,
    isBarefoot: true,
    camera: { azimuth: 26, elevation: 4 },
    scenery: [WORKTOP],
    getPose: (progress) => ({
      ...getOneLegPosture(progress, 0.16),
      ...CROSSED_ARMS,
      eyeClosure: areEyesClosed ? smoothstep(progress, 0.3, 0.45) : 0,
    }),
  };
}

export const BALANCE_CLIPS: ClipsByCode = {
  tandemStand: {
    durationSeconds: 4,
    camera: { azimuth: 56, elevation: 12 },
    scenery: [WORKTOP],
    getPose: (progress) => ({
      hips: [0, 0.895, 0.01],
      legs: { left: placeFoot({ x: 0.005, z: -0.125 }), right: placeFoot({ x: 0.005, z: 0.125 }) },
      arms: getSupportedArms(smoothstep(progress, 0.1, 0.7)),
    }),
  },
  singleLegBalance: {
    durationSeconds: 5,
    camera: { azimuth: 48 },
    scenery: [WORKTOP],
    getPose: (progress) => ({
      ...getOneLegPosture(progress, 0.18),
      arms: getSupportedArms(smoothstep(progress, 0.55, 0.95)),
    }),
  },
  singleLegStanceEyesOpen: createStanceTestClip({ areEyesClosed: false }),
  singleLegStanceEyesClosed: createStanceTestClip({ areEyesClosed: true }),
  functionalReach: {
    durationSeconds: 4,
    camera: { azimuth: 78, elevation: 4 },
    props: [placeModel(WALL_RULER, [-0.3, 1.4, 0.4])],
    scenery: [placeModel(WALL, [-0.3, 0, 0.38], -90)],
    getPose: (progress) => ({
      hips: lerpVector([0, 0.909, 0.02], [0, 0.907, -0.03], progress),
      torsoPitch: 36 * progress,
      neckFlexion: -24 * progress,
      legs: placeFoot({ x: 0.14, yaw: 6 }),
      arms: {
        left: RELAXED_ARM,
        right: swingArm({ shape: 'fist', angle: lerp(85, 92, progress), supination: -70 }),
      },
    }),
  },
};
