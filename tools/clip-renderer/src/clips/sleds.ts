// Plate-loaded machines whose sled runs on two sloping rails.
import type { Group, Vector3Tuple } from 'three';
import { lerp } from '../motion/curves.ts';
import { addPitchedOffset, getTorsoDirection, INWARD, movePoint } from '../motion/directions.ts';
import { gripHandle, YOKE_GRIP } from '../motion/grips.ts';
import { getToeJoint, placeFoot } from '../motion/legs.ts';
import { getSeatedPosture } from '../motion/postures.ts';
import type { LegPose } from '../pose/types.ts';
import { animateModel, attachToChest, fixModels } from '../props/attachment.ts';
import {
  createBackPad,
  createFrame,
  createReclinedSeat,
  createShoulderYoke,
} from '../props/machine-parts.ts';
import { FRAME, PAD, STEEL } from '../props/materials.ts';
import {
  createBar,
  createBox,
  createGroup,
  createMirroredPair,
  createPitchedGroup,
  createTube,
} from '../props/primitives.ts';
import type { Clip, ClipsByCode } from './types.ts';

const PRESS_SEAT_HEIGHT = 0.36;
const PRESS_RECLINE = -58;
const PRESS_HIPS = getSeatedPosture(PRESS_SEAT_HEIGHT).hips;
/** The rails and the line from the hips to the ankles are this far forward of vertical. */
const PRESS_RAIL_PITCH = 50;
const LEG_PRESS_PLATE_PITCH = -110;
const CALF_PRESS_PLATE_PITCH = -128;
const STRAIGHT_LEG_REACH = 0.815;

const PRESS_FRAME = fixModels(
  createReclinedSeat(PRESS_SEAT_HEIGHT, PRESS_RECLINE),
  createMirroredPair(
    createFrame(
      getRailPoint(0.1),
      getRailPoint(1.4),
      [0.32, 0.02, getRailPoint(1.4)[2]],
      [0.32, 0.02, 0.1],
      getRailPoint(0.1),
    ),
    createFrame([0, 0.02, 0.1], [0.32, 0.02, 0.1]),
    createTube(STEEL, 0.016, [
      [0, 0.3, 0],
      [0.27, 0.3, 0],
      [0.27, 0.48, 0.12],
    ]),
  ),
);

const HACK_RECLINE = -30;
const HACK_TOP_HIPS: Vector3Tuple = [0, 0.87, -0.5];
const HACK_PLATE_PITCH = -18;
const HACK_RAIL_TOP = addPitchedOffset(HACK_TOP_HIPS, [0.2, 0.95, -0.22], HACK_RECLINE);
const HACK_RAIL_BOTTOM = addPitchedOffset(HACK_TOP_HIPS, [0.2, -0.85, -0.22], HACK_RECLINE);
const HACK_FRAME = fixModels(
  createMirroredPair(
    createFrame(
      HACK_RAIL_BOTTOM,
      HACK_RAIL_TOP,
      [0.2, 0.02, HACK_RAIL_TOP[2]],
      [0.2, 0.02, 0.28],
      [0.2, 0.18, 0.28],
    ),
  ),
  createPitchedGroup(
    [0, 0.12, -0.055],
    HACK_PLATE_PITCH,
    createBox(PAD, [0.66, 0.03, 0.52], [0, -0.015, 0.13]),
  ),
);
const HACK_SLED = createGroup(
  createBackPad(0.84),
  createShoulderYoke(),
  createLoadedAxle([0, 0.2, -0.33]),
  createBox(FRAME, [0.46, 0.4, 0.12], [0, 0.25, -0.25]),
);

function getRailPoint(distance: number): Vector3Tuple {
  return addPitchedOffset(PRESS_HIPS, [0.32, distance, 0.24], PRESS_RAIL_PITCH);
}

function getPressAnkle(x: number, reach: number): Vector3Tuple {
  return addPitchedOffset(PRESS_HIPS, [x, reach, 0], PRESS_RAIL_PITCH);
}

function createLoadedAxle([x, y, z]: Vector3Tuple): Group {
  return createGroup(
    createBar(STEEL, { radius: 0.025, length: 1.04 }, [x, y, z]),
    createMirroredPair(createBar(PAD, { radius: 0.17, length: 0.06 }, [0.42, y, z])),
  );
}

/** The origin is at the toe joints. `plateOffset` moves the plate from there toward the toes. */
function createPressSled(platePitch: number, plateOffset: number): Group {
  return createGroup(
    createPitchedGroup(
      [0, 0, 0],
      platePitch,
      createBox(FRAME, [0.62, 0.03, 0.42], [0, -0.058, plateOffset]),
    ),
    createPitchedGroup(
      [0, 0, 0],
      PRESS_RAIL_PITCH,
      createLoadedAxle([0, 0.32, 0.12]),
      createMirroredPair(
        createFrame(
          [0.3, 0.08, 0],
          [0.32, 0.1, 0.32],
          [0.32, 0.36, 0.32],
          [0.3, 0.32, 0.12],
          [0.3, 0.08, 0],
        ),
      ),
    ),
  );
}

interface PressMotion {
  platePitch: number;
  plateOffset: number;
  /** From the hips to the ankles, at progress 0 and 1. */
  reaches: [number, number];
  /** The angle of the soles to the plate, at progress 0 and 1. */
  heelLifts: [number, number];
  /** The right leg, if only the left one presses. */
  restingLeg?: LegPose;
}

const LEG_PRESS: PressMotion = {
  platePitch: LEG_PRESS_PLATE_PITCH,
  plateOffset: -0.05,
  reaches: [STRAIGHT_LEG_REACH, 0.53],
  heelLifts: [0, 0],
};

function createPressClip(motion: PressMotion): Clip {
  const { platePitch, plateOffset, reaches, heelLifts, restingLeg } = motion;
  const sled = animateModel(createPressSled(platePitch, plateOffset), (progress) => {
    const ankle = getPressAnkle(0, lerp(...reaches, progress));
    return { position: getToeJoint(ankle, platePitch + lerp(...heelLifts, progress)) };
  });
  return {
    durationSeconds: 3,
    hasHairBun: true,
    camera: { azimuth: 98, elevation: 12 },
    props: [PRESS_FRAME, sled],
    getPose(progress) {
      const heelLift = lerp(...heelLifts, progress);
      const pressingLeg: LegPose = {
        ankle: getPressAnkle(0.15, lerp(...reaches, progress)),
        knee: [0.2, 1, -0.5],
        footPitch: platePitch + heelLift,
        toeExtension: Math.max(0, heelLift),
      };
      return {
        hips: PRESS_HIPS,
        torsoPitch: PRESS_RECLINE,
        legs: { left: pressingLeg, right: restingLeg ?? pressingLeg },
        arms: gripHandle([0.27, 0.41, 0.07], [0.6, -1, -0.3], INWARD),
      };
    },
  };
}

export const SLED_CLIPS: ClipsByCode = {
  legPress: createPressClip(LEG_PRESS),
  singleLegPress: createPressClip({
    ...LEG_PRESS,
    restingLeg: { ...placeFoot({ x: 0.17, z: 0.56 }), knee: [0.1, 1, 0.5] },
  }),
  calfPress: createPressClip({
    platePitch: CALF_PRESS_PLATE_PITCH,
    plateOffset: 0.18,
    reaches: [STRAIGHT_LEG_REACH, STRAIGHT_LEG_REACH],
    heelLifts: [-12, 36],
  }),
  hackSquat: {
    durationSeconds: 3.2,
    hasHairBun: true,
    camera: { azimuth: 62 },
    props: [HACK_FRAME, attachToChest(HACK_SLED)],
    getPose: (progress) => ({
      hips: movePoint(HACK_TOP_HIPS, getTorsoDirection(HACK_RECLINE), -0.4 * progress),
      torsoPitch: HACK_RECLINE,
      legs: {
        ...placeFoot({ x: 0.17, height: 0.12, pitch: HACK_PLATE_PITCH }),
        knee: [0.2, 0.6, 1],
      },
      arms: YOKE_GRIP,
    }),
  },
};
