import { cosDegrees, sinDegrees } from '../math.ts';
import { swingArm } from '../motion/arms.ts';
import { sampleCurve, smoothstep } from '../motion/curves.ts';
import { type Gait, JOG, lerpGait, RUN, SPRINT, STROLL, WALK } from '../motion/gaits.ts';
import { placeFoot } from '../motion/legs.ts';
import type { ArmPose, LegPose, Pose } from '../pose/types.ts';
import { createLane } from '../props/lane.ts';
import type { Clip, ClipsByCode } from './types.ts';

const WALK_RUN_STRIDE_COUNT = 5;
const WALK_LANE = createLane(WALK.strideLength);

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
function getGaitArm({ arm, armAbduction = 5, armLeadPhase = 0 }: Gait, phase: number): ArmPose {
  const backswing = cosDegrees(360 * (phase + armLeadPhase));
  return swingArm({
    shape: 'fist',
    angle: arm.meanAngle - arm.amplitude * backswing,
    elbowFlexion: arm.elbowFlexion,
    abduction: armAbduction + 6 * backswing,
  });
}

function getGaitPose(gait: Gait, phase: number): Pose {
  const { mean, amplitude, lowestPhase } = gait.hipHeight;
  const rightPhase = (phase + 0.5) % 1;
  return {
    hips: [0, mean - amplitude * cosDegrees(720 * (phase - lowestPhase)), 0],
    torsoPitch: gait.torsoPitch,
    spineTwist: 6 * cosDegrees(360 * phase),
    neckFlexion: -gait.torsoPitch,
    legs: { left: getGaitLeg(gait, phase), right: getGaitLeg(gait, rightPhase) },
    arms: { left: getGaitArm(gait, phase), right: getGaitArm(gait, rightPhase) },
  };
}

function createGaitClip(gait: Gait, durationSeconds: number): Clip {
  return {
    durationSeconds,
    isCyclic: true,
    posterProgress: 0,
    camera: { azimuth: 66 },
    scenery: [createLane(gait.strideLength)],
    getPose: (progress) => getGaitPose(gait, progress),
  };
}

/** The cadence is highest in the middle of the loop, where the figure jogs. */
function getWalkRunPhase(progress: number): number {
  return (WALK_RUN_STRIDE_COUNT * progress - 0.14 * sinDegrees(360 * progress)) % 1;
}

export const GAIT_CLIPS: ClipsByCode = {
  gentleWalk: createGaitClip(STROLL, 1.3),
  briskWalk: createGaitClip(WALK, 1),
  easyRun: createGaitClip(RUN, 0.73),
  sprint: { ...createGaitClip(SPRINT, 0.56), posterProgress: 0.3 },
  walkRun: {
    durationSeconds: 4.4,
    isCyclic: true,
    posterProgress: 0.5,
    camera: { azimuth: 66 },
    scenery: [(skeleton, progress) => WALK_LANE(skeleton, getWalkRunPhase(progress))],
    getPose(progress) {
      const jogWeight = smoothstep(progress, 0.2, 0.32) - smoothstep(progress, 0.7, 0.82);
      return getGaitPose(lerpGait(WALK, JOG, jogWeight), getWalkRunPhase(progress));
    },
  },
};
