import type { Vector3Tuple } from 'three';
import { ANKLE_HEIGHT } from '../figure/measurements.ts';
import { CROSSED_ARMS } from '../motion/arms.ts';
import { lerp } from '../motion/curves.ts';
import { addPitchedOffset } from '../motion/directions.ts';
import { getLeaningPosture } from '../motion/postures.ts';
import type { LegPose } from '../pose/types.ts';
import { fixModels } from '../props/attachment.ts';
import { createBase, createFrame, createPost, createRoller } from '../props/machine-parts.ts';
import { FRAME, PAD } from '../props/materials.ts';
import { createBox, createPitchedGroup } from '../props/primitives.ts';
import type { ClipsByCode } from './types.ts';

const LEAN = 45;
const ANKLES: Vector3Tuple = [0, 0.3, 0];
const LEG: LegPose = { ankle: [0.1, ANKLES[1], ANKLES[2]], knee: [0, -1, 1], footPitch: LEAN };

const BENCH = fixModels(
  createPitchedGroup(
    ANKLES,
    LEAN,
    createBox(FRAME, [0.44, 0.02, 0.36], [0, -ANKLE_HEIGHT - 0.01, 0.06]),
    createRoller([0, 0.08, -0.09]),
    createFrame([0, 0.08, -0.09], [0, 0.08, 0.19]),
    createFrame([0, -0.18, 0.19], [0, 0.7, 0.19]),
    createBox(PAD, [0.4, 0.24, 0.07], [0, 0.6, 0.135]),
  ),
  createPost(addPitchedOffset(ANKLES, [0, 0.55, 0.19], LEAN)),
  createBase(-0.15, 0.7),
);

export const BACK_EXTENSION_CLIPS: ClipsByCode = {
  backExtension: {
    durationSeconds: 3.2,
    posterProgress: 0.5,
    camera: { azimuth: 78 },
    props: [BENCH],
    getPose: (progress) => ({
      ...getLeaningPosture(LEAN, LEG),
      ...CROSSED_ARMS,
      torsoPitch: lerp(LEAN, 122, progress),
    }),
  },
};
