import { CAMERA_FRAME_SIZE, type ImagePoint, locateJoint, type Pose } from './keypoints.ts';
import { type CameraMovement, findEndPosition, MOVEMENT_RULES } from './movements.ts';

export type PositionProblem = 'noPerson' | 'outOfFrame' | 'wrongPosture';

/** The model reports a joint that is outside the frame at the frame's edge. */
const EDGE_MARGIN_PX = 10;

function isInsideFrame(point: ImagePoint | null): boolean {
  if (!point) return false;
  const { width, height } = CAMERA_FRAME_SIZE;
  return Math.min(point.x, point.y, width - point.x, height - point.y) >= EDGE_MARGIN_PX;
}

/** Returns why a test of `movement` cannot start from `pose`, or `null` if it can. */
export function findPositionProblem(movement: CameraMovement, pose: Pose): PositionProblem | null {
  const { requiredJoints, measureBody, startPosition } = MOVEMENT_RULES[movement];
  const points = requiredJoints.map((joint) => locateJoint(pose, joint));
  if (!points.some(isInsideFrame)) return 'noPerson';
  if (!points.every(isInsideFrame)) return 'outOfFrame';

  const body = measureBody(pose);
  const isAtStart = body !== null && findEndPosition(movement, body.extension) === startPosition;
  return isAtStart ? null : 'wrongPosture';
}
