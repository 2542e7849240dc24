import { Group } from 'three';
import { SIDES } from '../figure/skeleton.ts';
import { getFalloff } from '../math.ts';
import { FRAME } from './materials.ts';
import { createBox } from './primitives.ts';
import type { Prop } from './types.ts';

const DASHES_PER_STRIDE = 3;
const LANE_HALF_WIDTH = 0.38;
// The dashes narrow to nothing with distance, so that none appears or disappears abruptly.
const VISIBLE_DISTANCES = { inner: 0.6, outer: 1.3 };

/** Creates lane markings that move back by `strideLength` in each loop, as a planted foot does. */
export function createLane(strideLength: number): Prop {
  return (_skeleton, progress) => {
    const lane = new Group();
    for (let index = -DASHES_PER_STRIDE; index <= 2 * DASHES_PER_STRIDE; index++) {
      const z = (index / DASHES_PER_STRIDE - progress) * strideLength;
      const width = 0.035 * getFalloff(Math.abs(z), VISIBLE_DISTANCES);
      if (width === 0) continue;
      for (const side of SIDES) {
        lane.add(createBox(FRAME, [width, 0.001, 0.24], [side * LANE_HALF_WIDTH, 0.001, z]));
      }
    }
    return lane;
  };
}
