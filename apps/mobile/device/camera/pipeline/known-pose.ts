import { listKeys } from '@fettle/domain/common';
import { BODY_SIDES, findKeypoint, measureDistance } from '@fettle/domain/pose';
import type { Tensor3D } from '@tensorflow/tfjs-core';
import type { PoseEstimator } from './pose-estimator.ts';

/** Allows for the 16-bit floats of a phone's GPU. */
const MAX_ERROR_PX = 12;

const EXPECTED_JOINTS = {
  shoulder: { left: { x: 142, y: 87 }, right: { x: 94, y: 87 } },
  wrist: { left: { x: 185, y: 145 }, right: { x: 56, y: 146 } },
  hip: { left: { x: 132, y: 152 }, right: { x: 106, y: 152 } },
  knee: { left: { x: 135, y: 218 }, right: { x: 105, y: 217 } },
};

/**
 * Returns whether `poseEstimator` finds the joints of `known-pose-jpeg.bin` in `image`. Some
 * Android GPUs return wrong keypoints without an error (tensorflow/tfjs issue 5967).
 */
export async function verifyKnownPose(
  poseEstimator: PoseEstimator,
  image: Tensor3D,
): Promise<boolean> {
  const pose = await poseEstimator.estimateStillPose(image);
  return listKeys(EXPECTED_JOINTS).every((joint) =>
    BODY_SIDES.every((side) => {
      const keypoint = findKeypoint(pose, joint, side);
      return keypoint && measureDistance(keypoint, EXPECTED_JOINTS[joint][side]) <= MAX_ERROR_PX;
    }),
  );
}
