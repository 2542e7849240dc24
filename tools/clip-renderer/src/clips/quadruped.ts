import { FOREARM_LENGTH, UPPER_ARM_LENGTH } from '../figure/measurements.ts';
import { placePalm } from '../motion/arms.ts';
import { alternateLimbs, lerp, lerpVector, smoothstep } from '../motion/curves.ts';
import { FORWARD, getSagittalDirection, movePoint, UP } from '../motion/directions.ts';
import { swingLeg } from '../motion/legs.ts';
import { getKneelingPosture, KNEELING_LEG } from '../motion/postures.ts';
import type { ArmPose, LegPose } from '../pose/types.ts';
import { placeModel } from '../props/attachment.ts';
import { MAT } from '../props/furniture.ts';
import type { ClipsByCode } from './types.ts';

const QUADRUPED_MAT = placeModel(MAT, [0, 0, 0]);
const TORSO_PITCH = 83;
const QUADRUPED = { ...getKneelingPosture(0), torsoPitch: TORSO_PITCH, neckFlexion: -12 };
const SUPPORTING_ARM = placePalm([0.17, 0, 0.46], [0.4, 0, -1]);
/** The degrees of torso pitch that cancel the drop of the shoulders per degree of spine flexion. */
const PITCH_PER_FLEXION_DEGREE = -0.56;

/** `lift` is 0 with the knee on the floor and 1 with the thigh level. */
function liftLeg(lift: number, topKneeFlexion: number): LegPose {
  return swingLeg(QUADRUPED.hips, {
    thigh: -88 * lift,
    kneeFlexion: lerp(KNEELING_LEG.kneeFlexion, topKneeFlexion, lift),
    plantarFlexion: lerp(KNEELING_LEG.plantarFlexion, 10, lift ** 2),
  });
}

/** `lift` is 0 with the palm on the floor and 1 with the arm level. */
function liftArm(lift: number): ArmPose {
  const armLength = UPPER_ARM_LENGTH + FOREARM_LENGTH;
  // The shoulder moves toward the head as the arm rises.
  const shoulder = movePoint(movePoint(SUPPORTING_ARM.hand, UP, armLength), FORWARD, 0.055 * lift);
  return {
    ...SUPPORTING_ARM,
    hand: movePoint(shoulder, getSagittalDirection(92 * lift), armLength),
    elbow: lerpVector(SUPPORTING_ARM.elbow, [1, -0.6, 0], lift),
  };
}

export const QUADRUPED_CLIPS: ClipsByCode = {
  gluteKickback: {
    durationSeconds: 2.8,
    camera: { azimuth: 74, elevation: 12 },
    scenery: [QUADRUPED_MAT],
    getPose: (progress) => ({
      ...QUADRUPED,
      legs: { left: liftLeg(progress, 90), right: QUADRUPED.legs },
      arms: SUPPORTING_ARM,
    }),
  },
  birdDog: {
    durationSeconds: 6,
    posterProgress: 0,
    camera: { azimuth: 64, elevation: 14 },
    scenery: [QUADRUPED_MAT],
    getPose: (progress) => ({
      ...QUADRUPED,
      legs: alternateLimbs(progress, (phase) => liftLeg(smoothstep(phase, 0, 1), 8)),
      arms: alternateLimbs(progress, (phase) => liftArm(smoothstep(-phase, 0, 1))),
    }),
  },
  catCow: {
    durationSeconds: 5,
    camera: { azimuth: 78, elevation: 10 },
    scenery: [QUADRUPED_MAT],
    getPose(progress) {
      const spineFlexion = lerp(-20, 58, progress);
      return {
        // A rounded spine is shorter, so the hips move toward the hands.
        ...getKneelingPosture(8 * progress),
        torsoPitch: TORSO_PITCH + PITCH_PER_FLEXION_DEGREE * spineFlexion,
        spineFlexion,
        neckFlexion: lerp(-32, 22, progress),
        arms: SUPPORTING_ARM,
      };
    },
  },
};
