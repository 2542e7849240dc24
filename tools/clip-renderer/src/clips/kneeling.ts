import { TORSO_LENGTH } from '../figure/measurements.ts';
import { lerp, lerpVector, smoothstep } from '../motion/curves.ts';
import { getSagittalDirection, getTorsoDirection, movePoint } from '../motion/directions.ts';
import { gripHandle } from '../motion/grips.ts';
import { getKneelingPosture } from '../motion/postures.ts';
import { fixModels, holdInBothHands, placeModel } from '../props/attachment.ts';
import { createUprights, MAT } from '../props/furniture.ts';
import { createRoller } from '../props/machine-parts.ts';
import { IRON, RUBBER, STEEL } from '../props/materials.ts';
import { createBar, createGroup } from '../props/primitives.ts';
import type { ClipsByCode } from './types.ts';

const WHEEL_RADIUS = 0.09;
/** From a shoulder to the wheel's axle, in the sagittal plane. */
const WHEEL_REACH = 0.555;
const AB_WHEEL = createGroup(
  createBar(RUBBER, { radius: WHEEL_RADIUS, length: 0.05 }),
  createBar(IRON, { radius: 0.06, length: 0.056 }),
  createBar(STEEL, { radius: 0.015, length: 0.32 }),
);
const HEEL_ANCHOR = fixModels(
  createRoller([0, 0.16, -0.38]),
  createUprights(0.23, 0.2).translateZ(-0.38),
);

export const KNEELING_CLIPS: ClipsByCode = {
  nordicCurl: {
    durationSeconds: 4.4,
    posterProgress: 0.5,
    camera: { azimuth: 76, elevation: 10 },
    props: [HEEL_ANCHOR],
    scenery: [placeModel(MAT, [0, 0, 0.25])],
    getPose(progress) {
      const reach = smoothstep(progress, 0.3, 1);
      return {
        ...getKneelingPosture(66 * progress),
        neckFlexion: -14 * progress,
        arms: {
          space: 'shoulder',
          shape: 'flat',
          hand: lerpVector([0.04, -0.14, 0.24], [0.06, -0.366, 0.04], reach),
          elbow: lerpVector([0.3, -1, -0.3], [0.6, 0.3, -1], reach),
          palm: getSagittalDirection(lerp(70, 0, reach)),
          knuckles: getSagittalDirection(lerp(160, 88, reach)),
        },
      };
    },
  },
  abWheelRollout: {
    durationSeconds: 3.6,
    posterProgress: 0.7,
    camera: { azimuth: 72, elevation: 12 },
    props: [holdInBothHands(AB_WHEEL)],
    scenery: [placeModel(MAT, [0, 0, 0.45])],
    getPose(progress) {
      const kneeling = getKneelingPosture(lerp(10, 60, progress));
      const torsoPitch = lerp(66, 76, progress);
      const [, y, z] = movePoint(kneeling.hips, getTorsoDirection(torsoPitch), TORSO_LENGTH);
      const wheelZ = z + Math.sqrt(WHEEL_REACH ** 2 - (y - WHEEL_RADIUS) ** 2);
      const arms = gripHandle([0.105, WHEEL_RADIUS, wheelZ], [0.7, -0.4, -0.6], [0, -1, -1]);
      return { ...kneeling, torsoPitch: torsoPitch - 8, spineFlexion: 15, neckFlexion: -14, arms };
    },
  },
};
