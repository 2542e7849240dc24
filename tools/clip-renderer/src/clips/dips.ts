import type { Vector3Tuple } from 'three';
import { TORSO_LENGTH } from '../figure/measurements.ts';
import { lerp } from '../motion/curves.ts';
import { getTorsoDirection, INWARD, movePoint } from '../motion/directions.ts';
import { gripHandle } from '../motion/grips.ts';
import { swingLeg } from '../motion/legs.ts';
import { fixModels } from '../props/attachment.ts';
import { createUprights } from '../props/furniture.ts';
import { STEEL } from '../props/materials.ts';
import { createMirroredPair, createTube } from '../props/primitives.ts';
import type { Clip, ClipsByCode } from './types.ts';

const GRIP: Vector3Tuple = [0.26, 1.12, 0];
const DIP_BARS = fixModels(
  createMirroredPair(
    createTube(STEEL, 0.018, [
      [GRIP[0], GRIP[1], -0.4],
      [GRIP[0], GRIP[1], 0.3],
    ]),
  ),
  createUprights(GRIP[0], GRIP[1]).translateZ(-0.4),
  createUprights(GRIP[0], GRIP[1]).translateZ(0.3),
);
const SUPPORT_ARM = gripHandle(GRIP, [0.2, 0.1, -1], INWARD);

/** `depth` is 0 with straight arms and 1 with level upper arms. */
function getSupportedHips(depth: number, torsoPitch: number): Vector3Tuple {
  const shoulders: Vector3Tuple = [0, GRIP[1] + lerp(0.555, 0.31, depth), lerp(0.01, 0.18, depth)];
  return movePoint(shoulders, getTorsoDirection(torsoPitch), -TORSO_LENGTH);
}

function createLegRaiseClip(topAngles: { thigh: number; kneeFlexion: number }): Clip {
  return {
    durationSeconds: 3,
    camera: { azimuth: 62 },
    props: [DIP_BARS],
    getPose(progress) {
      const torsoPitch = -6 * progress;
      const hips = getSupportedHips(0, torsoPitch);
      const legs = swingLeg(hips, {
        thigh: lerp(4, topAngles.thigh, progress),
        kneeFlexion: lerp(10, topAngles.kneeFlexion, progress),
        plantarFlexion: 25,
      });
      return { hips, torsoPitch, legs, arms: SUPPORT_ARM };
    },
  };
}

export const DIP_CLIPS: ClipsByCode = {
  dip: {
    durationSeconds: 3,
    camera: { azimuth: 62 },
    props: [DIP_BARS],
    getPose(progress) {
      const torsoPitch = lerp(8, 30, progress);
      const hips = getSupportedHips(progress, torsoPitch);
      const legs = swingLeg(hips, { thigh: 10, kneeFlexion: 70, plantarFlexion: 25 });
      return { hips, torsoPitch, neckFlexion: -12 * progress, legs, arms: SUPPORT_ARM };
    },
  },
  dipBarKneeRaise: createLegRaiseClip({ thigh: 112, kneeFlexion: 108 }),
  dipBarLegRaise: createLegRaiseClip({ thigh: 96, kneeFlexion: 8 }),
};
