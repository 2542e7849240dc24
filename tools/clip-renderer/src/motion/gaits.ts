import { lerp } from './curves.ts';

// The figure stays at the origin and the floor moves. A foot lands at phase 0.
export interface Gait {
  /** The distance covered by two steps. */
  strideLength: number;
  landingZ: number;
  toeOffPhase: number;
  /** The keyframes of a foot. */
  foot: { phases: number[]; pitches: number[]; heights: number[] };
  hipHeight: { mean: number; amplitude: number; lowestPhase: number };
  torsoPitch: number;
  arm: { meanAngle: number; amplitude: number; elbowFlexion: number };
  /** The mean abduction. Straight arms need more than the default to clear the hips. */
  armAbduction?: number;
  /** The phase by which the extreme of an arm's swing precedes the landing. */
  armLeadPhase?: number;
}

export const WALK: Gait = {
  strideLength: 1.32,
  landingZ: 0.29,
  toeOffPhase: 0.6,
  foot: {
    phases: [0, 0.1, 0.32, 0.5, 0.6, 0.7, 0.85, 1],
    pitches: [-16, 0, 0, 24, 52, 46, 4, -16],
    heights: [0, 0, 0, 0, 0, 0.05, 0.03, 0],
  },
  hipHeight: { mean: 0.888, amplitude: 0.016, lowestPhase: 0 },
  torsoPitch: 3,
  arm: { meanAngle: -6, amplitude: 26, elbowFlexion: 68 },
};

export const RUN: Gait = {
  strideLength: 1.7,
  landingZ: 0.19,
  toeOffPhase: 0.37,
  foot: {
    phases: [0, 0.06, 0.18, 0.37, 0.5, 0.64, 0.85, 1],
    pitches: [-4, 0, 2, 48, 78, 70, 10, -4],
    heights: [0, 0, 0, 0, 0.15, 0.22, 0.1, 0],
  },
  hipHeight: { mean: 0.868, amplitude: 0.026, lowestPhase: 0.17 },
  torsoPitch: 8,
  arm: { meanAngle: -14, amplitude: 30, elbowFlexion: 96 },
};

export const STROLL: Gait = {
  ...WALK,
  strideLength: 1.04,
  landingZ: 0.23,
  foot: { ...WALK.foot, pitches: [-12, 0, 0, 16, 40, 34, 4, -12] },
  hipHeight: { mean: 0.898, amplitude: 0.01, lowestPhase: 0 },
  torsoPitch: 1,
  arm: { meanAngle: -3, amplitude: 14, elbowFlexion: 18 },
  armAbduction: 11,
};

/** It has the stride of `WALK`, so that the two can blend on one lane. */
export const JOG: Gait = {
  ...RUN,
  strideLength: WALK.strideLength,
  foot: {
    ...RUN.foot,
    pitches: [-4, 0, 2, 38, 60, 52, 8, -4],
    heights: [0, 0, 0, 0, 0.1, 0.14, 0.07, 0],
  },
  hipHeight: { mean: 0.878, amplitude: 0.022, lowestPhase: 0.17 },
};

export const SPRINT: Gait = {
  strideLength: 3,
  landingZ: 0.2,
  toeOffPhase: 0.23,
  foot: {
    phases: [0, 0.06, 0.12, 0.23, 0.4, 0.58, 0.8, 1],
    pitches: [12, 8, 14, 55, 115, 110, 20, 12],
    heights: [0, 0, 0, 0, 0.34, 0.42, 0.28, 0],
  },
  hipHeight: { mean: 0.88, amplitude: 0.026, lowestPhase: 0.1 },
  torsoPitch: 12,
  arm: { meanAngle: -6, amplitude: 58, elbowFlexion: 88 },
  armAbduction: 10,
  armLeadPhase: 0.2,
};

function lerpValues(from: number[], to: number[], fraction: number): number[] {
  return from.map((value, index) => lerp(value, to[index], fraction));
}

export function lerpGait(from: Gait, to: Gait, fraction: number): Gait {
  function lerpField(getField: (gait: Gait) => number): number {
    return lerp(getField(from), getField(to), fraction);
  }

  return {
    strideLength: lerpField((gait) => gait.strideLength),
    landingZ: lerpField((gait) => gait.landingZ),
    toeOffPhase: lerpField((gait) => gait.toeOffPhase),
    foot: {
      phases: lerpValues(from.foot.phases, to.foot.phases, fraction),
      pitches: lerpValues(from.foot.pitches, to.foot.pitches, fraction),
      heights: lerpValues(from.foot.heights, to.foot.heights, fraction),
    },
    hipHeight: {
      mean: lerpField((gait) => gait.hipHeight.mean),
      amplitude: lerpField((gait) => gait.hipHeight.amplitude),
      lowestPhase: lerpField((gait) => gait.hipHeight.lowestPhase),
    },
    torsoPitch: lerpField((gait) => gait.torsoPitch),
    arm: {
      meanAngle: lerpField((gait) => gait.arm.meanAngle),
      amplitude: lerpField((gait) => gait.arm.amplitude),
      elbowFlexion: lerpField((gait) => gait.arm.elbowFlexion),
    },
  };
}
