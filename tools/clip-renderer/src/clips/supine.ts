import type { Vector3Tuple } from 'three';
import { CROSSED_ARMS, placePalm, swingArm } from '../motion/arms.ts';
import { alternateLimbs, lerp, smoothstep } from '../motion/curves.ts';
import { getTorsoDirection, movePoint, UP } from '../motion/directions.ts';
import { placeFoot, swingLeg } from '../motion/legs.ts';
import { getSupinePosture } from '../motion/postures.ts';
import type { Posture } from '../pose/types.ts';
import { animateModel, holdInBothHands, placeModel } from '../props/attachment.ts';
import { MAT } from '../props/furniture.ts';
import { RUBBER } from '../props/materials.ts';
import { createBox } from '../props/primitives.ts';
import { DUMBBELL } from '../props/weights.ts';
import type { ClipsByCode } from './types.ts';

const SUPINE = getSupinePosture(0);
const SUPINE_MAT = placeModel(MAT, [0, 0, -0.05]);
const TOWEL = createBox(RUBBER, [0.44, 0.008, 0.22], [0, 0.004, -0.05]);
const ARM_ON_FLOOR = placePalm([0.27, 0, 0], [1, -0.3, 0]);
/** The base of the neck, about which a bridge pivots. */
const BRIDGE_PIVOT: Vector3Tuple = [0, 0.082, -0.52];

function getBridgePosture(lift: number): Posture {
  const incline = lerp(2, 26, lift);
  const torsoPitch = -90 - incline;
  return {
    ...SUPINE,
    hips: movePoint(BRIDGE_PIVOT, getTorsoDirection(torsoPitch), BRIDGE_PIVOT[2]),
    torsoPitch,
    // The neck bends so that the head stays on the floor.
    neckFlexion: lerp(-8, 30, lift),
  };
}

function getSlidingHeelZ(progress: number): number {
  return lerp(0.42, 0.88, progress);
}

export const SUPINE_CLIPS: ClipsByCode = {
  gluteBridge: {
    durationSeconds: 3,
    hasHairBun: true,
    camera: { azimuth: 76, elevation: 16 },
    scenery: [SUPINE_MAT],
    getPose: (progress) => ({ ...getBridgePosture(progress), arms: ARM_ON_FLOOR }),
  },
  singleLegGluteBridge: {
    durationSeconds: 3,
    hasHairBun: true,
    camera: { azimuth: 76, elevation: 16 },
    scenery: [SUPINE_MAT],
    getPose(progress) {
      const posture = getBridgePosture(progress);
      const right = swingLeg(posture.hips, {
        thigh: lerp(142, 120, progress),
        kneeFlexion: 8,
        plantarFlexion: 15,
      });
      return { ...posture, legs: { left: SUPINE.legs, right }, arms: ARM_ON_FLOOR };
    },
  },
  deadBug: {
    durationSeconds: 6,
    hasHairBun: true,
    camera: { azimuth: 72, elevation: 20 },
    scenery: [SUPINE_MAT],
    getPose: (progress) => ({
      ...SUPINE,
      legs: alternateLimbs(progress, (phase) => {
        const reach = smoothstep(phase, 0, 1);
        return swingLeg(SUPINE.hips, {
          thigh: lerp(178, 104, reach),
          kneeFlexion: lerp(88, 8, reach),
          plantarFlexion: 15,
        });
      }),
      arms: alternateLimbs(progress, (phase) =>
        swingArm({ angle: lerp(176, 256, smoothstep(-phase, 0, 1)), abduction: 3 }),
      ),
    }),
  },
  dumbbellPullover: {
    durationSeconds: 3.4,
    posterProgress: 0,
    hasHairBun: true,
    camera: { azimuth: 70, elevation: 22 },
    props: [holdInBothHands(DUMBBELL)],
    scenery: [placeModel(MAT, [0, 0, -0.22])],
    getPose: (progress) => ({
      ...SUPINE,
      arms: swingArm({ angle: lerp(166, 250, progress), elbowFlexion: 16, abduction: -1 }),
    }),
  },
  slidingLegCurl: {
    durationSeconds: 3.6,
    posterProgress: 0.3,
    hasHairBun: true,
    camera: { azimuth: 76, elevation: 16 },
    props: [animateModel(TOWEL, (progress) => ({ position: [0, 0, getSlidingHeelZ(progress)] }))],
    getPose(progress) {
      const foot = placeFoot({
        z: getSlidingHeelZ(progress),
        height: 0.012,
        pitch: lerp(-25, -60, progress),
      });
      return {
        ...getBridgePosture(lerp(1, 0.35, progress)),
        legs: { ...foot, knee: UP },
        arms: ARM_ON_FLOOR,
      };
    },
  },
  crunch: {
    durationSeconds: 2.6,
    hasHairBun: true,
    camera: { azimuth: 78, elevation: 14 },
    scenery: [SUPINE_MAT],
    getPose: (progress) => ({
      ...SUPINE,
      ...CROSSED_ARMS,
      spineFlexion: 40 * progress,
      neckFlexion: lerp(-8, 12, progress),
    }),
  },
};
