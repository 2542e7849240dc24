// Machines whose levers turn about the shoulders, with pads on the upper arms.
import { MathUtils, type Vector3Tuple } from 'three';
import { SHOULDER_HALF_WIDTH, TORSO_LENGTH } from '../figure/measurements.ts';
import { aimArm, swingArm } from '../motion/arms.ts';
import { lerp } from '../motion/curves.ts';
import {
  FORWARD,
  getFrontalDirection,
  getTorsoDirection,
  movePoint,
} from '../motion/directions.ts';
import { getReclinedPosture } from '../motion/postures.ts';
import type { ArmPose } from '../pose/types.ts';
import { animateModel, fixModels } from '../props/attachment.ts';
import { BENCH_HEIGHT } from '../props/furniture.ts';
import {
  createFrame,
  createHub,
  createPost,
  createReclinedSeat,
  createSideDrive,
} from '../props/machine-parts.ts';
import { PAD, STEEL } from '../props/materials.ts';
import { createBox, createGroup, createMirroredPair, createTube } from '../props/primitives.ts';
import { createWeightStack } from '../props/resistance.ts';
import type { Prop } from '../props/types.ts';
import type { ClipsByCode } from './types.ts';

const RECLINE = -8;
const SEATED = getReclinedPosture(BENCH_HEIGHT, RECLINE);
const SEAT = fixModels(createReclinedSeat(BENCH_HEIGHT, RECLINE, 0.56));
const SHOULDERS = movePoint(SEATED.hips, getTorsoDirection(RECLINE), TORSO_LENGTH);
const [, SHOULDER_Y, SHOULDER_Z] = SHOULDERS;

const PULLOVER_HUB_X = 0.36;
const [, PULLOVER_BAR_Y, PULLOVER_BAR_Z] = getPulloverArm(0).hand;
/** The origin is between the shoulders, and the upper arms hang. */
const PULLOVER_LEVER = createMirroredPair(
  createBox(PAD, [0.13, 0.14, 0.04], [0.21, -0.19, -0.06]),
  createTube(STEEL, 0.016, [
    [PULLOVER_HUB_X, 0, 0],
    [PULLOVER_HUB_X, -0.19, -0.09],
    [PULLOVER_HUB_X, PULLOVER_BAR_Y, PULLOVER_BAR_Z],
    [0, PULLOVER_BAR_Y, PULLOVER_BAR_Z],
  ]),
  createTube(STEEL, 0.016, [
    [PULLOVER_HUB_X, -0.19, -0.09],
    [0.21, -0.19, -0.09],
  ]),
);

const RAISE_PIVOT_OFFSET_Z = -0.24;
const RAISE_PIVOT: Vector3Tuple = [
  SHOULDER_HALF_WIDTH,
  SHOULDER_Y,
  SHOULDER_Z + RAISE_PIVOT_OFFSET_Z,
];
/** The origin is at the left shoulder, and the upper arm hangs. */
const RAISE_LEVER = createGroup(
  createBox(PAD, [0.05, 0.14, 0.16], [0.065, -0.21, 0.02]),
  createFrame([0, 0, RAISE_PIVOT_OFFSET_Z], [0.1, -0.21, RAISE_PIVOT_OFFSET_Z], [0.1, -0.21, 0.06]),
  createTube(STEEL, 0.016, [
    [0.1, -0.21, 0.06],
    [0.1, -0.33, 0.316],
    [-0.028, -0.33, 0.316],
    [-0.028, -0.19, 0.316],
  ]),
);

function getPulloverAngle(progress: number): number {
  return lerp(160, 18, progress);
}

function getPulloverArm(angle: number): ArmPose {
  return swingArm({ shape: 'grip', angle, elbowFlexion: 70, abduction: 8, supination: -90 });
}

function getRaiseAngle(progress: number): number {
  return lerp(14, 86, progress);
}

/** Converts `arm` to world space, so that the hand stays on the lever when the shoulder rises. */
function anchorToLever(arm: ArmPose): ArmPose {
  const [x, y, z] = arm.hand;
  return {
    ...arm,
    space: 'world',
    hand: [SHOULDER_HALF_WIDTH + x, SHOULDER_Y + y, SHOULDER_Z + z],
  };
}

const RAISE_LEVERS: Prop = (_skeleton, progress) => {
  const lever = RAISE_LEVER.clone().rotateZ(MathUtils.degToRad(getRaiseAngle(progress)));
  lever.position.set(SHOULDER_HALF_WIDTH, SHOULDER_Y, SHOULDER_Z);
  return createMirroredPair(lever);
};

export const SHOULDER_LEVER_CLIPS: ClipsByCode = {
  machinePullover: {
    durationSeconds: 3.2,
    posterProgress: 0.2,
    hasHairBun: true,
    camera: { azimuth: 52 },
    props: [
      SEAT,
      fixModels(
        createPost([PULLOVER_HUB_X + 0.06, SHOULDER_Y, SHOULDER_Z]),
        createHub([PULLOVER_HUB_X + 0.02, SHOULDER_Y, SHOULDER_Z]),
      ),
      createSideDrive([-PULLOVER_HUB_X, SHOULDER_Y, SHOULDER_Z]),
      animateModel(PULLOVER_LEVER, (progress) => ({
        position: SHOULDERS,
        pitch: -getPulloverAngle(progress),
      })),
    ],
    getPose(progress) {
      const arm = getPulloverArm(getPulloverAngle(progress));
      return { ...SEATED, arms: anchorToLever(arm) };
    },
  },
  machineLateralRaise: {
    durationSeconds: 3,
    hasHairBun: true,
    camera: { azimuth: 24, elevation: 14 },
    props: [
      SEAT,
      fixModels(createMirroredPair(createFrame(RAISE_PIVOT, [0.18, SHOULDER_Y, -0.5]))),
      createWeightStack(0, -0.5, 1.3),
      RAISE_LEVERS,
    ],
    getPose(progress) {
      const angle = getRaiseAngle(progress);
      const arm = aimArm({
        shape: 'grip',
        upperArm: getFrontalDirection(angle),
        forearm: FORWARD,
        palm: getFrontalDirection(angle - 90),
      });
      return { ...SEATED, arms: anchorToLever(arm) };
    },
  },
};
