import { LEG_LENGTH } from '../figure/measurements.ts';
import { HAND_ON_HIP, placePalm, placePalmOnWall } from '../motion/arms.ts';
import { lerp, lerpVector, smoothstep } from '../motion/curves.ts';
import { DOWN, UP } from '../motion/directions.ts';
import { placeFoot } from '../motion/legs.ts';
import { getKneelingPosture, getLeaningPosture, getSeatedPosture } from '../motion/postures.ts';
import type { ArmPose, LimbPair, Pose, Posture } from '../pose/types.ts';
import { animateModel, placeModel } from '../props/attachment.ts';
import {
  BENCH_HEIGHT,
  CHAIR,
  CHAIR_HEIGHT,
  createBench,
  createPlatform,
  MAT,
  WALL,
} from '../props/furniture.ts';
import { createRuler } from '../props/instruments.ts';
import { RUBBER } from '../props/materials.ts';
import { createMirroredPair, createTube } from '../props/primitives.ts';
import type { ClipsByCode } from './types.ts';

const EDGE_CHAIR = placeModel(CHAIR, [0, 0, -0.18]);
const REACH_BOX = { height: 0.3, z: 0.89 };
const WALL_Z = 0.28;
const STRETCH_WALL_Z = 0.32;
const HAND_ON_THIGH = placePalm([0.15, 0.585, 0.14], [0.5, 0, -1]);

/** On the edge of the chair, with the left leg straight and its toes up. */
const HAMSTRING_POSTURE: Posture = {
  ...getSeatedPosture(CHAIR_HEIGHT),
  legs: {
    left: placeFoot({ x: 0.07, z: 0.79, pitch: -52 }),
    right: placeFoot({ x: 0.22, z: 0.36, yaw: 14 }),
  },
};

/** Returns arms with the left palm on the back of the right hand, whose wrist is at `y` and `z`. */
function stackHands(y: number, z: number, knuckleSlope: number): LimbPair<ArmPose> {
  const right: ArmPose = {
    space: 'world',
    shape: 'flat',
    hand: [0.035, y, z],
    elbow: [1, -0.5, 0],
    palm: DOWN,
    knuckles: [-0.28, knuckleSlope, 1],
  };
  return { left: { ...right, hand: [0.035, y + 0.024, z] }, right };
}

/** The squeeze is invisible, so an arrow in front of the pelvis shows its direction and timing. */
const LIFT_ARROW = createMirroredPair(
  createTube(RUBBER, 0.009, [
    [0, -0.08, 0],
    [0, 0, 0],
    [0.04, -0.04, 0],
  ]),
);

function getKneeToWallPose(progress: number): Pose {
  return {
    hips: lerpVector([0, 0.87, -0.17], [0, 0.74, -0.055], progress),
    torsoPitch: 3,
    neckFlexion: 10,
    legs: { left: placeFoot(), right: placeFoot({ z: -0.5, pitch: lerp(18, 36, progress) }) },
    arms: placePalmOnWall([0.22, 1.22, WALL_Z]),
  };
}

export const FLEXIBILITY_CLIPS: ClipsByCode = {
  hamstringStretch: {
    durationSeconds: 4.4,
    camera: { azimuth: 68 },
    props: [EDGE_CHAIR],
    getPose(progress) {
      const lean = smoothstep(progress, 0, 0.85);
      return {
        ...HAMSTRING_POSTURE,
        torsoPitch: 36 * lean,
        neckFlexion: -10 * lean,
        arms: HAND_ON_HIP,
      };
    },
  },
  hipFlexorStretch: {
    durationSeconds: 4.4,
    camera: { azimuth: 72 },
    scenery: [placeModel(MAT, [0, 0, 0.05])],
    getPose(progress) {
      const kneeling = getKneelingPosture(20 * smoothstep(progress, 0, 0.85));
      return {
        hips: kneeling.hips,
        // The pelvis tucks under while the chest stays upright.
        torsoPitch: -6 * progress,
        spineFlexion: 8 * progress,
        legs: { left: kneeling.legs, right: placeFoot({ z: 0.52 }) },
        arms: HAND_ON_HIP,
      };
    },
  },
  chairSitAndReach: {
    durationSeconds: 4.4,
    camera: { azimuth: 72 },
    props: [EDGE_CHAIR],
    getPose(progress) {
      const reach = smoothstep(progress, 0, 0.85);
      return {
        ...HAMSTRING_POSTURE,
        torsoPitch: lerp(8, 50, reach),
        spineFlexion: lerp(6, 32, reach),
        neckFlexion: -14 * reach,
        shoulderRetraction: -12,
        arms: stackHands(lerp(0.69, 0.33, reach), lerp(0.485, 0.755, reach), -0.8),
      };
    },
  },
  sitAndReach: {
    durationSeconds: 4.4,
    isBarefoot: true,
    camera: { azimuth: 96, elevation: 16 },
    props: [
      placeModel(createPlatform(0.42, REACH_BOX.height), [0, 0, REACH_BOX.z - 0.015]),
      placeModel(createRuler(0.65), [0, REACH_BOX.height + 0.004, 0.64]),
    ],
    scenery: [placeModel(MAT, [0, 0, 0.55])],
    getPose: (progress) => ({
      hips: [0, 0.115, 0],
      torsoPitch: lerp(8, 27, progress),
      spineFlexion: lerp(24, 40, progress),
      neckFlexion: lerp(-8, -30, progress),
      shoulderRetraction: -12,
      legs: { ankle: [0.09, 0.078, LEG_LENGTH], knee: UP, footPitch: -88 },
      arms: stackHands(REACH_BOX.height + 0.055, lerp(0.62, 0.85, progress), -0.08),
    }),
  },
  kneeToWall: {
    durationSeconds: 3.6,
    isBarefoot: true,
    camera: { azimuth: 102, elevation: 12 },
    scenery: [
      placeModel(WALL, [0, 0, WALL_Z]),
      placeModel(createRuler(0.4), [0.2, 0.004, WALL_Z], 180),
    ],
    getPose: getKneeToWallPose,
  },
  ankleRock: {
    durationSeconds: 3,
    camera: { azimuth: 102, elevation: 10 },
    scenery: [placeModel(WALL, [0, 0, WALL_Z])],
    getPose: getKneeToWallPose,
  },
  calfStretch: {
    durationSeconds: 4,
    camera: { azimuth: 100 },
    scenery: [placeModel(WALL, [0, 0, STRETCH_WALL_Z])],
    getPose(progress) {
      const left = placeFoot({ z: -0.55 });
      const lean = lerp(19, 27, smoothstep(progress, 0, 0.85));
      return {
        ...getLeaningPosture(lean, left),
        torsoPitch: lean - 6,
        neckFlexion: -8,
        legs: { left, right: placeFoot() },
        arms: placePalmOnWall([0.22, 1.25, STRETCH_WALL_Z]),
      };
    },
  },
  pelvicFloorSqueeze: {
    durationSeconds: 5,
    camera: { azimuth: 24, elevation: 12 },
    props: [
      placeModel(createBench(0.8), [0, 0, 0], 90),
      animateModel(LIFT_ARROW, (progress) => ({
        position: [0, lerp(0.66, 0.77, smoothstep(progress, 0.1, 0.7)), 0.17],
      })),
    ],
    getPose: (progress) => ({
      ...getSeatedPosture(BENCH_HEIGHT),
      spineFlexion: lerp(3, -1, progress),
      arms: HAND_ON_THIGH,
    }),
  },
};
