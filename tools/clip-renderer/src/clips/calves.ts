import { type Mesh, Vector3, type Vector3Tuple } from 'three';
import { SHIN_LENGTH } from '../figure/measurements.ts';
import { getDirection } from '../math.ts';
import { CARRYING_ARM, HAND_ON_HIP, placePalmOnWall } from '../motion/arms.ts';
import { lerp } from '../motion/curves.ts';
import { DOWN, movePoint } from '../motion/directions.ts';
import { BACK_RACK, gripHandle, YOKE_GRIP } from '../motion/grips.ts';
import { placeFoot, placeForefoot, swingLeg } from '../motion/legs.ts';
import { getLeaningPosture, getSeatedPosture, SEATED_HIP_CLEARANCE } from '../motion/postures.ts';
import type { LegPose, Posture } from '../pose/types.ts';
import { attachToChest, fixModels, placeModel } from '../props/attachment.ts';
import { WALL } from '../props/furniture.ts';
import {
  createBase,
  createFrame,
  createRoller,
  createSeat,
  createShoulderYoke,
} from '../props/machine-parts.ts';
import { FRAME, PAD, STEEL } from '../props/materials.ts';
import { createBar, createBox, createGroup, createMirroredPair } from '../props/primitives.ts';
import { createCableTower } from '../props/resistance.ts';
import type { Prop } from '../props/types.ts';
import { HELD_BARBELL, HELD_DUMBBELLS } from '../props/weights.ts';
import type { ClipsByCode } from './types.ts';

const STEP_HEIGHT = 0.1;
const WALL_Z = 0.46;
const SEAT_HEIGHT = 0.5;
const SEATED_FOOT_Z = 0.38;
const YOKE_PIVOT: Vector3Tuple = [0.135, 1.6, -0.7];
const SEATED_PIVOT: Vector3Tuple = [0, 0.36, 0.06];

const YOKE_ARMS: Prop = (skeleton) => {
  const { y, z } = skeleton.getBone('neck01').position;
  return createMirroredPair(createFrame(YOKE_PIVOT, [YOKE_PIVOT[0], y + 0.01, z - 0.12]));
};

/** A lever from under the seat, with a pad on the thighs and a plate at its end. */
const KNEE_LEVER: Prop = (_skeleton, progress) => {
  const [, padY, padZ] = getKneePad(progress);
  const joint: Vector3Tuple = [0, padY - 0.34, padZ];
  const direction = getDirection(new Vector3(...SEATED_PIVOT), new Vector3(...joint)).toArray();
  const end = movePoint(SEATED_PIVOT, direction, 0.72);
  return createGroup(
    createRoller([0, padY, padZ]),
    createFrame(SEATED_PIVOT, end),
    createFrame(joint, [0, padY + 0.1, padZ]),
    createBar(STEEL, { radius: 0.016, length: 0.36 }, [0, padY + 0.1, padZ]),
    createBar(STEEL, { radius: 0.025, length: 0.3 }, end),
    createBar(PAD, { radius: 0.14, length: 0.12 }, end),
  );
};

/** Creates a step under the ball of a foot whose ankle is at `footZ`. */
function createStep(footZ: number): Mesh {
  return createBox(FRAME, [0.5, STEP_HEIGHT, 0.16], [0, STEP_HEIGHT / 2, footZ + 0.18]);
}

function getFootOnStep(progress: number, z: number): LegPose {
  return placeForefoot({ z, height: STEP_HEIGHT, pitch: lerp(-16, 36, progress) });
}

function getKneePad(progress: number): Vector3Tuple {
  const kneeY = getFootOnStep(progress, SEATED_FOOT_Z).ankle[1] + SHIN_LENGTH;
  return [0, lerp(SEAT_HEIGHT + SEATED_HIP_CLEARANCE, kneeY, 0.82) + 0.11, 0.32];
}

function getRaisePosture(progress: number): Posture {
  return getLeaningPosture(1.5, placeFoot({ pitch: 40 * progress }));
}

export const CALF_CLIPS: ClipsByCode = {
  calfRaise: {
    durationSeconds: 2.6,
    camera: { azimuth: 70 },
    scenery: [placeModel(WALL, [-0.55, 0, 0], -90)],
    getPose: (progress) => ({ ...getRaisePosture(progress), arms: HAND_ON_HIP }),
  },
  dumbbellCalfRaise: {
    durationSeconds: 2.6,
    camera: { azimuth: 70 },
    props: [HELD_DUMBBELLS],
    getPose: (progress) => ({ ...getRaisePosture(progress), arms: CARRYING_ARM }),
  },
  barbellCalfRaise: {
    durationSeconds: 2.6,
    hasHairBun: true,
    camera: { azimuth: 48 },
    props: [HELD_BARBELL],
    getPose: (progress) => ({ ...getRaisePosture(progress), torsoPitch: 5, ...BACK_RACK }),
  },
  singleLegCalfRaise: {
    durationSeconds: 2.6,
    camera: { azimuth: 104 },
    scenery: [placeModel(WALL, [0, 0, WALL_Z])],
    getPose(progress) {
      const left = placeFoot({ x: 0.07, pitch: 40 * progress });
      const posture = getLeaningPosture(2, left);
      const right = swingLeg(posture.hips, { thigh: 4, kneeFlexion: 75, plantarFlexion: 20 });
      return { ...posture, legs: { left, right }, arms: placePalmOnWall([0.22, 1.25, WALL_Z]) };
    },
  },
  machineCalfRaise: {
    durationSeconds: 2.8,
    camera: { azimuth: 72 },
    props: [
      fixModels(createStep(0)),
      attachToChest(createShoulderYoke()),
      YOKE_ARMS,
      createCableTower([0, YOKE_PIVOT[1], YOKE_PIVOT[2]], -0.72, 1.7),
    ],
    getPose: (progress) => ({
      ...getLeaningPosture(lerp(4, 1.5, progress), getFootOnStep(progress, 0)),
      arms: YOKE_GRIP,
    }),
  },
  seatedCalfRaise: {
    durationSeconds: 2.8,
    camera: { azimuth: 78 },
    props: [
      fixModels(createSeat(SEAT_HEIGHT), createStep(SEATED_FOOT_Z), createBase(-0.15, 0.58)),
      KNEE_LEVER,
    ],
    getPose(progress) {
      const [, padY, padZ] = getKneePad(progress);
      return {
        ...getSeatedPosture(SEAT_HEIGHT),
        legs: getFootOnStep(progress, SEATED_FOOT_Z),
        arms: gripHandle([0.13, padY + 0.1, padZ], [0.4, -1, -0.5], DOWN),
      };
    },
  },
};
