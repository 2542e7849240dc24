import { Quaternion, Vector3, type Vector3Tuple } from 'three';
import { FOREARM_LENGTH, HANDLE_OFFSET, UPPER_ARM_LENGTH } from '../figure/measurements.ts';
import { mirrorToSide, type Side, type Skeleton } from '../figure/skeleton.ts';
import { getOffset } from '../math.ts';
import { solveSegments } from './inverse-kinematics.ts';
import type { ArmPose } from './types.ts';

/** An `ArmPose` in world space. `wrist` is a position; the other vectors are directions. */
interface ArmTarget {
  wrist: Vector3;
  upperArm: Vector3;
  elbow: Vector3;
  palm: Vector3;
  knuckles: Vector3;
}

function getSpaceTransform(
  skeleton: Skeleton,
  shoulder: Vector3,
  space: ArmPose['space'],
): { origin: Vector3; rotation: Quaternion } {
  if (space === 'world') return { origin: new Vector3(), rotation: new Quaternion() };
  if (space === 'shoulder') return { origin: shoulder, rotation: new Quaternion() };
  const bone = skeleton.getBone(space === 'chest' ? 'spine01' : 'root');
  return { origin: bone.transformPoint(skeleton.getRestHips()), rotation: bone.rotation };
}

export function resolveArmTarget(skeleton: Skeleton, side: Side, pose: ArmPose): ArmTarget {
  const shoulder = skeleton.getBone('upperarm01', side).position;
  const { origin, rotation } = getSpaceTransform(skeleton, shoulder, pose.space);
  function rotateToWorld(vector: Vector3Tuple): Vector3 {
    return mirrorToSide(vector, side).applyQuaternion(rotation);
  }

  const hand = rotateToWorld(pose.hand).add(origin);
  const elbow = rotateToWorld(pose.elbow);
  const palm = rotateToWorld(pose.palm).normalize();
  const handOffset = pose.shape === 'grip' ? HANDLE_OFFSET : { knuckles: 0, palm: 0 };

  // With a straight wrist, the forearm and the hand are one segment.
  const lengths = { upper: UPPER_ARM_LENGTH, lower: FOREARM_LENGTH + handOffset.knuckles };
  const reach = getOffset(shoulder, hand).addScaledVector(palm, -handOffset.palm);
  const segments = solveSegments(lengths, reach, elbow);

  const knuckles = (pose.knuckles ? rotateToWorld(pose.knuckles) : segments.lower).normalize();
  palm.projectOnPlane(knuckles).normalize();
  const wrist = hand
    .addScaledVector(knuckles, -handOffset.knuckles)
    .addScaledVector(palm, -handOffset.palm);
  return { wrist, upperArm: segments.upper, elbow, palm, knuckles };
}
