// Each model has its origin on the floor, below its center unless stated otherwise.
import type { Group } from 'three';
import { SIDES } from '../figure/skeleton.ts';
import { FRAME, PAD, PLASTER, STEEL } from './materials.ts';
import { createBar, createBox, createGroup } from './primitives.ts';

export const BENCH_HEIGHT = 0.42;
export const CHAIR_HEIGHT = 0.45;

export const MAT = createBox(PAD, [0.72, 0.004, 1.8], [0, 0.002, 0]);

export const CHAIR = createGroup(
  createBox(PAD, [0.44, 0.04, 0.42], [0, CHAIR_HEIGHT - 0.02, 0]),
  createBox(PAD, [0.44, 0.18, 0.03], [0, 0.77, -0.16]),
  ...SIDES.flatMap((side) => [
    createBox(FRAME, [0.03, 0.41, 0.03], [side * 0.19, 0.205, 0.19]),
    createBox(FRAME, [0.03, 0.86, 0.03], [side * 0.19, 0.43, -0.19]),
  ]),
);

/** The origin is on the face that looks toward -Z. */
export const WALL = createBox(PLASTER, [1.3, 2.3, 0.06], [0, 1.15, 0.03]);
// The wall would otherwise shade the figure from the key light.
WALL.castShadow = false;

export const DOOR_FRAME = createGroup(
  createBox(FRAME, [0.82, 0.07, 0.05], [0, 2.035, 0]),
  ...SIDES.map((side) => createBox(FRAME, [0.06, 2, 0.05], [side * 0.38, 1, 0])),
);

/** Two uprights, each with a hook for the bar and a safety bar. */
export function createBenchRack(safetyBarHeight: number): Group {
  return createGroup(
    createUprights(0.54, safetyBarHeight + 0.5),
    ...SIDES.flatMap((side) => [
      createBox(FRAME, [0.04, 0.03, 0.09], [side * 0.54, safetyBarHeight + 0.36, 0.06]),
      createBox(FRAME, [0.04, 0.04, 0.55], [side * 0.54, safetyBarHeight, 0.29]),
    ]),
  );
}

export function createUprights(halfSpacing: number, height: number): Group {
  return createGroup(
    ...SIDES.flatMap((side) => [
      createBox(FRAME, [0.045, height, 0.045], [side * halfSpacing, height / 2, 0]),
      createBox(FRAME, [0.06, 0.04, 0.44], [side * halfSpacing, 0.02, 0]),
    ]),
  );
}

export function createBench(length: number): Group {
  const legZ = length / 2 - 0.12;
  return createGroup(
    createBox(PAD, [0.28, 0.08, length], [0, BENCH_HEIGHT - 0.04, 0]),
    ...[legZ, -legZ].flatMap((z) => [
      createBox(FRAME, [0.05, 0.36, 0.05], [0, 0.18, z]),
      createBox(FRAME, [0.38, 0.04, 0.06], [0, 0.02, z]),
    ]),
  );
}

/** Creates a worktop or a step. The origin is below the edge that faces -Z. */
export function createPlatform(width: number, height: number): Group {
  return createGroup(
    createBox(PAD, [width, 0.04, 0.42], [0, height - 0.02, 0.21]),
    createBox(PLASTER, [width - 0.04, height - 0.04, 0.38], [0, height / 2 - 0.02, 0.21]),
  );
}

export function createPullUpBar(height: number): Group {
  const bar = createBar(STEEL, { radius: 0.015, length: 1.2 }, [0, height, 0]);
  return createGroup(bar, createUprights(0.6, height + 0.04));
}
