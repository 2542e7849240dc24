import { sumValues } from '../common/index.ts';

/** A position in pixels, with the origin at the top left of the image. */
export interface ImagePoint {
  x: number;
  y: number;
}

export interface ImageSize {
  width: number;
  height: number;
}

export interface Keypoint extends ImagePoint {
  /** The model's confidence, from 0 to 1. */
  score: number;
}

/** The 17 keypoints of one person in COCO order, or none if nobody was detected. */
export type Pose = readonly Keypoint[];

export interface PoseFrame {
  timestampMs: number;
  keypoints: Pose;
}

/** The size to which live camera frames are reduced. */
export const CAMERA_FRAME_SIZE: ImageSize = { width: 240, height: 320 };

export const BODY_SIDES = ['left', 'right'] as const;
export type BodySide = (typeof BODY_SIDES)[number];

const KEYPOINT_INDICES = {
  ear: { left: 3, right: 4 },
  shoulder: { left: 5, right: 6 },
  elbow: { left: 7, right: 8 },
  wrist: { left: 9, right: 10 },
  hip: { left: 11, right: 12 },
  knee: { left: 13, right: 14 },
  ankle: { left: 15, right: 16 },
} as const;
export type Joint = keyof typeof KEYPOINT_INDICES;

const MIN_KEYPOINT_SCORE = 0.2;

/** Returns the keypoint of `joint` on `side`, or `null` if its confidence is low. */
export function findKeypoint(pose: Pose, joint: Joint, side: BodySide): Keypoint | null {
  const keypoint = pose[KEYPOINT_INDICES[joint][side]];
  return keypoint && keypoint.score >= MIN_KEYPOINT_SCORE ? keypoint : null;
}

/** Returns those of the left and right keypoints of `joint` that were detected. */
export function listKeypoints(pose: Pose, joint: Joint): Keypoint[] {
  return BODY_SIDES.flatMap((side) => findKeypoint(pose, joint, side) ?? []);
}

/** Returns the confidence-weighted mean of both sides of `joint`, or `null` if neither is found. */
export function locateJoint(pose: Pose, joint: Joint): ImagePoint | null {
  const keypoints = listKeypoints(pose, joint);
  if (keypoints.length === 0) return null;
  const totalScore = sumValues(keypoints, ({ score }) => score);
  return {
    x: sumValues(keypoints, ({ x, score }) => x * score) / totalScore,
    y: sumValues(keypoints, ({ y, score }) => y * score) / totalScore,
  };
}

/** Returns the distance in pixels, or 0 if either point is missing. */
export function measureDistance(start: ImagePoint | null, end: ImagePoint | null): number {
  return start && end ? Math.hypot(end.x - start.x, end.y - start.y) : 0;
}
