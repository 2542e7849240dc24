// Machines that move only the knees or only the hips.
import type { Vector3Tuple } from 'three';
import { HIP_HALF_WIDTH, SHIN_LENGTH, THIGH_LENGTH } from '../figure/measurements.ts';
import { lerp } from '../motion/curves.ts';
import { DOWN, getSagittalDirection, INWARD, movePoint } from '../motion/directions.ts';
import { gripHandle } from '../motion/grips.ts';
import { swingLeg } from '../motion/legs.ts';
import { getReclinedPosture } from '../motion/postures.ts';
import type { LegPose } from '../pose/types.ts';
import { animateModel, combineProps, fixModels } from '../props/attachment.ts';
import {
  createBase,
  createFrame,
  createPost,
  createReclinedSeat,
  createRoller,
  createSideDrive,
} from '../props/machine-parts.ts';
import { FRAME, PAD, STEEL } from '../props/materials.ts';
import {
  createBox,
  createGroup,
  createMirroredPair,
  createPitchedGroup,
  createTube,
} from '../props/primitives.ts';
import { createWeightStack } from '../props/resistance.ts';
import type { Prop } from '../props/types.ts';
import type { Clip, ClipsByCode } from './types.ts';

const SEAT_HEIGHT = 0.56;
const RECLINE = -12;
const SEATED = getReclinedPosture(SEAT_HEIGHT, RECLINE);
const SEATED_THIGH_ANGLE = 90;
const SEAT_GRIP = gripHandle([0.26, 0.57, -0.04], [0.4, 0, -1], INWARD);
const SEAT = fixModels(
  createReclinedSeat(SEAT_HEIGHT, RECLINE),
  createMirroredPair(
    createTube(STEEL, 0.016, [
      [0, 0.48, -0.12],
      [0.26, 0.48, -0.12],
      [0.26, 0.57, -0.12],
      [0.26, 0.57, 0.04],
    ]),
  ),
);

const PRONE_HIPS: Vector3Tuple = [0, 0.74, 0];
const PRONE_THIGH_ANGLE = -80;
const PRONE_TORSO_PITCH = 97;
const PRONE_BENCH = fixModels(
  createPitchedGroup(
    PRONE_HIPS,
    PRONE_TORSO_PITCH,
    createBox(PAD, [0.3, 0.5, 0.06], [0, 0.26, 0.15]),
  ),
  createPitchedGroup(PRONE_HIPS, 84, createBox(PAD, [0.38, 0.36, 0.06], [0, -0.18, 0.135])),
  createPost([0, 0.56, -0.2]),
  createPost([0, 0.52, 0.35]),
  createBase(-0.4, 0.55),
  createMirroredPair(
    createTube(STEEL, 0.016, [
      [0, 0.32, 0.35],
      [0.22, 0.32, 0.66],
      [0.22, 0.48, 0.74],
    ]),
  ),
);

const LEVER_X = -0.26;
// Offsets of a pad from the axis of the limb that pushes it.
const SHIN_ROLLER_Z = 0.08;
const CALF_ROLLER_Z = -0.085;
const OUTER_PAD_X = 0.085;
const INNER_PAD_X = -0.075;

interface KneeMotion {
  hips: Vector3Tuple;
  thigh: number;
  /** The knee flexion at progress 0 and 1. */
  flexions: [number, number];
}

const EXTENSION: KneeMotion = { hips: SEATED.hips, thigh: SEATED_THIGH_ANGLE, flexions: [95, 5] };
const SEATED_CURL: KneeMotion = { ...EXTENSION, flexions: [8, 102] };
const LYING_CURL: KneeMotion = { hips: PRONE_HIPS, thigh: PRONE_THIGH_ANGLE, flexions: [8, 115] };

function getKneeMachineLeg({ hips, thigh, flexions }: KneeMotion, progress: number): LegPose {
  return swingLeg(hips, { thigh, kneeFlexion: lerp(...flexions, progress), plantarFlexion: 8 });
}

/** Creates a lever that turns about the knees, with a roller above the ankles. */
function createKneeLever({ hips, thigh, flexions }: KneeMotion, rollerZ: number): Prop {
  const knee = movePoint(hips, getSagittalDirection(thigh), THIGH_LENGTH);
  const roller: Vector3Tuple = [0, -0.34, rollerZ];
  const lever = createGroup(
    createRoller(roller),
    createFrame([LEVER_X, 0, 0], [LEVER_X, roller[1], rollerZ], roller),
  );
  return combineProps(
    animateModel(lever, (progress) => ({
      position: knee,
      pitch: lerp(...flexions, progress) - thigh,
    })),
    createSideDrive([LEVER_X, knee[1], knee[2]]),
  );
}

/** `spreads` are the outward angles of a thigh at progress 0 and 1. */
function createHipMachineClip(spreads: [number, number], padX: number): Clip {
  const hip: Vector3Tuple = [HIP_HALF_WIDTH, SEATED.hips[1], 0];
  const legRest = createGroup(
    createBox(PAD, [0.04, 0.17, 0.2], [padX, -0.01, 0.34]),
    createFrame([0, -0.18, 0], [padX, -0.18, 0.3]),
    createFrame([padX, -0.1, 0.3], [padX, -0.52, 0.3]),
    createBox(FRAME, [0.17, 0.02, 0.3], [0, -0.525, 0.43]),
  );
  const leftLegRest = animateModel(legRest, (progress) => ({
    position: hip,
    yaw: lerp(...spreads, progress),
  }));
  return {
    durationSeconds: 3,
    posterProgress: 0.6,
    hasHairBun: true,
    camera: { azimuth: 22, elevation: 18 },
    props: [
      SEAT,
      createWeightStack(-0.55, -0.3, 1.3),
      (skeleton, progress) => createMirroredPair(leftLegRest(skeleton, progress)),
    ],
    getPose(progress) {
      const spread = lerp(...spreads, progress);
      const [x, , z] = getSagittalDirection(90, spread);
      const knee = movePoint(hip, [x, 0, z], THIGH_LENGTH);
      const legs: LegPose = {
        ankle: movePoint(knee, DOWN, SHIN_LENGTH),
        knee: [x, 1, z],
        footYaw: spread,
      };
      return { ...SEATED, legs, arms: SEAT_GRIP };
    },
  };
}

export const LEG_MACHINE_CLIPS: ClipsByCode = {
  legExtension: {
    durationSeconds: 3,
    hasHairBun: true,
    camera: { azimuth: 64 },
    props: [SEAT, createKneeLever(EXTENSION, SHIN_ROLLER_Z)],
    getPose: (progress) => ({
      ...SEATED,
      legs: getKneeMachineLeg(EXTENSION, progress),
      arms: SEAT_GRIP,
    }),
  },
  singleLegExtension: {
    durationSeconds: 3,
    hasHairBun: true,
    camera: { azimuth: 56 },
    props: [SEAT, createKneeLever(EXTENSION, SHIN_ROLLER_Z)],
    getPose: (progress) => ({
      ...SEATED,
      legs: {
        left: getKneeMachineLeg(EXTENSION, progress),
        right: getKneeMachineLeg(EXTENSION, 0),
      },
      arms: SEAT_GRIP,
    }),
  },
  seatedLegCurl: {
    durationSeconds: 3,
    posterProgress: 0.5,
    hasHairBun: true,
    camera: { azimuth: 70 },
    props: [
      SEAT,
      createKneeLever(SEATED_CURL, CALF_ROLLER_Z),
      fixModels(
        createRoller([0, 0.76, 0.3]),
        createFrame([0, 0.76, 0.3], [LEVER_X, 0.76, 0.3], [LEVER_X, 0.65, 0.4]),
      ),
    ],
    getPose: (progress) => ({
      ...SEATED,
      legs: getKneeMachineLeg(SEATED_CURL, progress),
      arms: SEAT_GRIP,
    }),
  },
  lyingLegCurl: {
    durationSeconds: 3,
    posterProgress: 0.7,
    camera: { azimuth: 78, elevation: 12 },
    props: [PRONE_BENCH, createKneeLever(LYING_CURL, CALF_ROLLER_Z)],
    getPose: (progress) => ({
      hips: PRONE_HIPS,
      torsoPitch: PRONE_TORSO_PITCH,
      spineFlexion: -6,
      neckFlexion: -14,
      legs: getKneeMachineLeg(LYING_CURL, progress),
      arms: gripHandle([0.22, 0.4, 0.7], [0.5, -0.6, -1], INWARD),
    }),
  },
  hipAbduction: createHipMachineClip([2, 38], OUTER_PAD_X),
  hipAdduction: createHipMachineClip([38, 2], INNER_PAD_X),
};
