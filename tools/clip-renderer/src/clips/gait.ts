import { cosDegrees } from '../math.ts';
import { swingArm } from '../motion/arms.ts';
import { sampleCurve, smoothstep } from '../motion/curves.ts';
import { placeFoot } from '../motion/legs.ts';
import type { ArmPose, LegPose } from '../pose/types.ts';
import { createLane } from '../props/lane.ts';
import type { Clip, ClipsByCode } from './types.ts';

// The figure stays at the origin and the floor moves. A foot lands at phase 0.
interface Gait {
  /** The distance covered by two steps. */
  strideLength: number;
  landingZ: number;
  toeOffPhase: number;
  /** The keyframes of a foot. */
  foot: { phases: number[]; pitches: number[]; heights: number[] };
  hipHeight: { mean: number; amplitude: number; lowestPhase: number };
  torsoPitch: number;
  arm: { meanAngle: number; amplitude: number; elbowFlexion: number };
}

const WALK: Gait = {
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

const RUN: Gait = {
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

function getGaitLeg(gait: Gait, phase: number): LegPose {
  const { phases, pitches, heights } = gait.foot;
  const swing = smoothstep(phase, gait.toeOffPhase, 1);
  return placeFoot({
    x: 0.08,
    z: gait.landingZ + gait.strideLength * (swing - phase),
    height: sampleCurve(phase, phases, heights),
    pitch: sampleCurve(phase, phases, pitches),
  });
}

/** Returns the arm on the side of the leg at `phase`, which swings opposite to that leg. */
function getGaitArm({ arm }: Gait, phase: number): ArmPose {
  const backswing = cosDegrees(360 * phase);
  return swingArm({
    shape: 'fist',
    angle: arm.meanAngle - arm.amplitude * backswing,
    elbowFlexion: arm.elbowFlexion,
    abduction: 5 + 6 * backswing,
  });
}

function createGaitClip(gait: Gait, durationSeconds: number): Clip {
  const { mean, amplitude, lowestPhase } = gait.hipHeight;
  return {
    durationSeconds,
    isCyclic: true,
    posterProgress: 0,
    camera: { azimuth: 66 },
    scenery: [createLane(gait.strideLength)],
    getPose(progress) {
      const rightPhase = (progress + 0.5) % 1;
      return {
        hips: [0, mean - amplitude * cosDegrees(720 * (progress - lowestPhase)), 0],
        torsoPitch: gait.torsoPitch,
        spineTwist: 6 * cosDegrees(360 * progress),
        neckFlexion: -gait.torsoPitch,
        legs: { left: getGaitLeg(gait, progress), right: getGaitLeg(gait, rightPhase) },
        arms: { left: getGaitArm(gait, progress), right: getGaitArm(gait, rightPhase) },
      };
    },
  };
}

export const GAIT_CLIPS: ClipsByCode = {
  briskWalk: createGaitClip(WALK, 1),
  easyRun: createGaitClip(RUN, 0.73),
};
