// Synthetic poses of a person who is side-on to the camera, within a live camera frame.
import type { Joint, Pose, PoseFrame } from '@fettle/domain/pose';

type Position = [x: number, y: number];

const HEAD_KEYPOINT_COUNT = 5;
const PAIRED_JOINTS = ['shoulder', 'elbow', 'wrist', 'hip', 'knee', 'ankle'] as const;

/** An omitted joint has a score of 0. The right side equals the left unless it is overridden. */
export function buildPose(
  left: Partial<Record<Joint, Position>>,
  right: Partial<Record<Joint, Position>> = {},
): Pose {
  const positions = [
    ...Array.from({ length: HEAD_KEYPOINT_COUNT }, () => left.ear),
    ...PAIRED_JOINTS.flatMap((joint) => [left[joint], right[joint] ?? left[joint]]),
  ];
  return positions.map((position) =>
    position ? { x: position[0], y: position[1], score: 0.8 } : { x: 0, y: 0, score: 0 },
  );
}

/** `depth` is 0 with straight arms and 1 with the chest at the floor. */
export function buildPushUpPose(depth: number) {
  const shoulderHeight = 60 - 40 * depth;
  const elbowOffset = Math.sqrt(30 ** 2 - (shoulderHeight / 2) ** 2);
  return buildPose({
    wrist: [40, 200],
    elbow: [40 + elbowOffset, 200 - shoulderHeight / 2],
    shoulder: [40, 200 - shoulderHeight],
    hip: [92, 200 - shoulderHeight * 0.7],
    knee: [136, 200 - shoulderHeight * 0.4],
    ankle: [180, 192],
  });
}

/** `depth` is 0 when standing and 1 with level thighs. */
export function buildSquatPose(depth: number) {
  const thighAngle = (depth * Math.PI) / 2;
  const hip: Position = [120 + 55 * Math.sin(thighAngle), 220 - 55 * Math.cos(thighAngle)];
  return buildPose({
    shoulder: [hip[0] - 30 * depth, hip[1] - 65],
    hip,
    knee: [120, 220],
    ankle: [120, 275],
  });
}

/** Samples `getPose` from 0 to `durationMs` inclusive. */
export function buildFrames(
  getPose: (timestampMs: number) => Pose,
  durationMs: number,
  framesPerSecond = 10,
): PoseFrame[] {
  const frameCount = Math.floor((durationMs * framesPerSecond) / 1000) + 1;
  return Array.from({ length: frameCount }, (_, index) => {
    const timestampMs = (index * 1000) / framesPerSecond;
    return { timestampMs, keypoints: getPose(timestampMs) };
  });
}

/** Returns a depth that goes from 0 to 1 and back in every `periodMs`. */
export function computeDepth(timestampMs: number, periodMs = 2000) {
  return (1 - Math.cos((2 * Math.PI * timestampMs) / periodMs)) / 2;
}
