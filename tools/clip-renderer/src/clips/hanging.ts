import type { Vector3Tuple } from 'three';
import { sinDegrees } from '../math.ts';
import { lerp, sampleArc, sampleCurve, smoothstep } from '../motion/curves.ts';
import { BACKWARD, FORWARD } from '../motion/directions.ts';
import { gripHandle } from '../motion/grips.ts';
import { placeFoot, swingLeg } from '../motion/legs.ts';
import type { LegPose, Pose } from '../pose/types.ts';
import { fixModels, placeModel } from '../props/attachment.ts';
import { createPlatform, createPullUpBar } from '../props/furniture.ts';
import type { ClipsByCode } from './types.ts';

const HIGH_BAR_HEIGHT = 2.15;
const HIGH_BAR = fixModels(createPullUpBar(HIGH_BAR_HEIGHT));
const LOW_BAR_HEIGHT = 1.96;
const STEP_HEIGHT = 0.59;

/** `lift` is 0 in a full hang and 1 with the chin over the bar. */
function getPullUpPose(lift: number, barHeight: number): Pose {
  // The body leans back early, so that the head passes behind the bar.
  const lean = sinDegrees(90 * lift);
  const hips: Vector3Tuple = [0, barHeight - lerp(1.065, 0.545, lift), lerp(-0.03, -0.07, lean)];
  return {
    hips,
    torsoPitch: -13 * lean,
    shoulderRetraction: 10 * lift,
    legs: swingLeg(hips, { thigh: lerp(6, 14, lift), kneeFlexion: 14, plantarFlexion: 25 }),
    arms: {
      space: 'world',
      shape: 'grip',
      hand: [0.28, barHeight, 0],
      elbow: [0.8, -0.6, 0.5],
      palm: FORWARD,
      knuckles: [0.05, 1, 0.25 * lift],
    },
  };
}

/** The foot leaves the step, descends with the body, and steps up from `stepStart` to `stepEnd`. */
function getStepUpLeg(progress: number, stepStart: number, stepEnd: number): LegPose {
  const stepTop = lerp(stepStart, stepEnd, 0.65);
  const times = [0, 0.05, 0.12, 0.56, stepStart, stepTop, stepEnd, 1];
  const raisedHeight = STEP_HEIGHT + 0.05;
  const heights = [
    STEP_HEIGHT,
    raisedHeight,
    raisedHeight,
    0,
    0,
    raisedHeight,
    STEP_HEIGHT,
    STEP_HEIGHT,
  ];
  const offStep =
    smoothstep(progress, 0, 0.11) - smoothstep(progress, lerp(stepStart, stepEnd, 0.36), stepEnd);
  // The rising foot swings back, so that the shin clears the edge of the step.
  const backswing = sampleArc(progress, stepStart, stepTop);
  return placeFoot({
    z: lerp(0.29, -0.06, offStep) - 0.09 * backswing,
    height: sampleCurve(progress, times, heights),
  });
}

export const HANGING_CLIPS: ClipsByCode = {
  pullUp: {
    durationSeconds: 3.2,
    camera: { azimuth: 30, elevation: 4 },
    scenery: [HIGH_BAR],
    getPose: (progress) => getPullUpPose(progress, HIGH_BAR_HEIGHT),
  },
  negativePullUp: {
    durationSeconds: 7,
    isCyclic: true,
    posterProgress: 0,
    camera: { azimuth: 58, elevation: 6 },
    props: [placeModel(createPlatform(0.5, STEP_HEIGHT), [0, 0, 0.29])],
    scenery: [placeModel(createPullUpBar(LOW_BAR_HEIGHT), [0, 0, 0])],
    getPose(progress) {
      const lift = sampleCurve(progress, [0, 0.12, 0.56, 0.78, 0.96, 1], [1, 1, 0, 0, 1, 1]);
      const left = getStepUpLeg(progress, 0.58, 0.78);
      const right = getStepUpLeg(progress, 0.79, 0.99);
      return { ...getPullUpPose(lift, LOW_BAR_HEIGHT), legs: { left, right } };
    },
  },
  chinUp: {
    durationSeconds: 3.2,
    camera: { azimuth: 36, elevation: 4 },
    scenery: [HIGH_BAR],
    getPose: (progress) => ({
      ...getPullUpPose(progress, HIGH_BAR_HEIGHT),
      arms: {
        ...gripHandle([0.19, HIGH_BAR_HEIGHT, 0], [0.15, -0.8, 0.7], BACKWARD),
        knuckles: [0, 1, 0.2 * progress],
      },
    }),
  },
  hangingLegRaise: {
    durationSeconds: 3.2,
    camera: { azimuth: 56, elevation: 4 },
    scenery: [HIGH_BAR],
    getPose(progress) {
      const hips: Vector3Tuple = [0, HIGH_BAR_HEIGHT - lerp(1.065, 1.045, progress), -0.03];
      return {
        ...getPullUpPose(0, HIGH_BAR_HEIGHT),
        hips,
        torsoPitch: -20 * progress,
        spineFlexion: 20 * progress,
        legs: swingLeg(hips, { thigh: lerp(4, 98, progress), kneeFlexion: 10, plantarFlexion: 25 }),
      };
    },
  },
};
