import type { Vector3Tuple } from 'three';
import { TORSO_LENGTH } from '../figure/measurements.ts';
import { LEFT, SIDES } from '../figure/skeleton.ts';
import { sinDegrees } from '../math.ts';
import { lerp, smoothstep } from '../motion/curves.ts';
import {
  addPitchedOffset,
  DOWN,
  FORWARD,
  getTorsoDirection,
  movePoint,
} from '../motion/directions.ts';
import { gripHandle } from '../motion/grips.ts';
import { SEATED_HIP_CLEARANCE } from '../motion/postures.ts';
import type { LegPose, Pose } from '../pose/types.ts';
import { animateModel, fixModels } from '../props/attachment.ts';
import { createUprights } from '../props/furniture.ts';
import { createBase, createFrame, createHub } from '../props/machine-parts.ts';
import { FRAME, IRON, PAD, STEEL } from '../props/materials.ts';
import {
  createBar,
  createBox,
  createGroup,
  createPitchedGroup,
  createTube,
} from '../props/primitives.ts';
import { createCableBar } from '../props/resistance.ts';
import type { Prop } from '../props/types.ts';
import type { ClipsByCode } from './types.ts';

const CRANK: Vector3Tuple = [0, 0.3, 0.2];
const CRANK_LENGTH = 0.16;
const PEDAL_X = 0.13;
const HANDLEBAR_GRIP: Vector3Tuple = [0.19, 1.14, 0.57];
const BIKE = fixModels(
  createBase(-0.3, 0.78),
  createFrame([0, 0.04, -0.25], CRANK, [0, 0.9, -0.08]),
  createFrame(CRANK, [0, 0.78, 0.6]),
  createFrame([0, 0.04, 0.75], [0, 0.78, 0.6], [0, 1.14, 0.57]),
  createBar(STEEL, { radius: 0.016, length: 0.52 }, [0, 1.14, 0.57]),
  createBox(PAD, [0.17, 0.05, 0.14], [0, 0.91, -0.14]),
  createBox(PAD, [0.06, 0.04, 0.14], [0, 0.91, -0.02]),
  createBar(PAD, { radius: 0.22, length: 0.06 }, [0, 0.3, 0.69]),
  createHub([0, 0.3, 0.69]).translateY(0.01),
  createBar(IRON, { radius: 0.1, length: 0.06 }, CRANK),
  createBox(IRON, [0.04, 0.1, 0.45], [0, 0.3, 0.44]),
);

const CRANKS: Prop = (_skeleton, progress) => {
  const cranks = SIDES.map((side) => {
    const [, y, z] = getPedal(side === LEFT ? progress : progress + 0.5);
    return createGroup(
      createTube(STEEL, 0.014, [
        [side * 0.05, CRANK[1], CRANK[2]],
        [side * 0.06, y, z],
      ]),
      createBox(IRON, [0.13, 0.02, 0.07], [side * PEDAL_X, y, z]),
    );
  });
  return createGroup(...cranks);
};

const ROWER_HIP_HEIGHT = 0.44;
const CHAIN_OUTLET: Vector3Tuple = [0, 0.68, 1.05];
const ROWER_LEG: LegPose = { ankle: [0.11, 0.29, 0.55], knee: [0, 1, 0.2], footPitch: -42 };
const ROWER = fixModels(
  createBox(STEEL, [0.07, 0.05, 1.65], [0, 0.27, 0.22]),
  createUprights(0.06, 0.26).translateZ(-0.55),
  createUprights(0.1, 0.45).translateZ(1.18),
  createBar(PAD, { radius: 0.25, length: 0.16 }, [0, 0.48, 1.18]),
  createBar(IRON, { radius: 0.15, length: 0.18 }, [0, 0.48, 1.18]),
  createFrame([0, 0.7, 1.2], [0, 0.95, 1.08]),
  createBox(PAD, [0.18, 0.15, 0.04], [0, 1, 1.06]),
  createPitchedGroup([0, 0.29, 0.55], -42, createBox(FRAME, [0.38, 0.02, 0.32], [0, -0.098, 0.07])),
);
const ROWER_SEAT = createBox(PAD, [0.3, 0.06, 0.26], [0, -SEATED_HIP_CLEARANCE - 0.03, -0.02]);

/** The pedal is at the top at `phase` 0, and moves forward from there. */
function getPedal(phase: number): Vector3Tuple {
  return addPitchedOffset(CRANK, [PEDAL_X, CRANK_LENGTH, 0], 360 * phase);
}

function getPedalingLeg(phase: number): LegPose {
  const footPitch = 16 - 12 * sinDegrees(360 * phase);
  return {
    ankle: addPitchedOffset(getPedal(phase), [0, 0.1, -0.11], footPitch),
    knee: FORWARD,
    footPitch,
  };
}

/** The legs drive first and recover last. */
function getRowerHips(progress: number): Vector3Tuple {
  const extension = smoothstep(progress, 0, 0.28) - smoothstep(progress, 0.55, 1);
  return [0, ROWER_HIP_HEIGHT, lerp(0.14, -0.258, extension)];
}

function getRowingPose(progress: number): Pose {
  const layback = smoothstep(progress, 0.12, 0.34) - smoothstep(progress, 0.45, 0.7);
  const pull = smoothstep(progress, 0.2, 0.37) - smoothstep(progress, 0.38, 0.56);
  const hips = getRowerHips(progress);
  const torsoPitch = lerp(24, -22, layback);
  const [, , shoulderZ] = movePoint(hips, getTorsoDirection(torsoPitch), TORSO_LENGTH);
  return {
    hips,
    torsoPitch,
    neckFlexion: -0.6 * torsoPitch,
    shoulderRetraction: lerp(-6, 12, pull),
    legs: ROWER_LEG,
    arms: gripHandle([0.21, 0.74, shoulderZ + lerp(0.555, 0.22, pull)], [0.6, -0.4, -1], DOWN),
  };
}

export const CARDIO_MACHINE_CLIPS: ClipsByCode = {
  stationaryBike: {
    durationSeconds: 0.9,
    isCyclic: true,
    posterProgress: 0.2,
    camera: { azimuth: 72 },
    props: [BIKE, CRANKS],
    getPose: (progress) => ({
      hips: [0, 1.02, -0.08],
      torsoPitch: 26,
      spineFlexion: 6,
      neckFlexion: -20,
      legs: { left: getPedalingLeg(progress), right: getPedalingLeg(progress + 0.5) },
      arms: gripHandle(HANDLEBAR_GRIP, [0.6, -1, -0.4], DOWN),
    }),
  },
  rowingMachine: {
    durationSeconds: 2.8,
    isCyclic: true,
    posterProgress: 0.3,
    camera: { azimuth: 78, elevation: 12 },
    props: [
      ROWER,
      createCableBar(CHAIN_OUTLET, 0.54),
      animateModel(ROWER_SEAT, (progress) => ({ position: getRowerHips(progress) })),
    ],
    getPose: getRowingPose,
  },
};
