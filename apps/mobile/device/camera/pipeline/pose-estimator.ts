import type { Pose } from '@fettle/domain/pose';
import { createDetector, movenet, SupportedModels } from '@tensorflow-models/pose-detection';
import type { Tensor3D } from '@tensorflow/tfjs-core';
import modelJson from '../../../assets/models/movenet-lightning.json' with { type: 'json' };
import { createModelHandler } from './model-io.ts';

/** The detector starts with a central crop, and moves it towards the person on each pass. */
const STILL_IMAGE_PASS_COUNT = 4;

export interface PoseEstimator {
  /** Estimates the pose in the next frame of a video. */
  trackPose: (image: Tensor3D, timestampMs: number) => Promise<Pose>;
  /** Estimates the pose in `image` independently of earlier images. */
  estimateStillPose: (image: Tensor3D) => Promise<Pose>;
}

export async function createPoseEstimator(weightData: ArrayBuffer): Promise<PoseEstimator> {
  const detector = await createDetector(SupportedModels.MoveNet, {
    modelType: movenet.modelType.SINGLEPOSE_LIGHTNING,
    modelUrl: createModelHandler(modelJson, weightData),
  });

  async function detectPose(image: Tensor3D, timestampMs?: number): Promise<Pose> {
    const [pose] = await detector.estimatePoses(image, {}, timestampMs);
    return pose?.keypoints.map(({ x, y, score = 0 }) => ({ x, y, score })) ?? [];
  }

  return {
    trackPose: detectPose,
    async estimateStillPose(image) {
      detector.reset();
      let pose: Pose = [];
      for (let passIndex = 0; passIndex < STILL_IMAGE_PASS_COUNT; passIndex++) {
        pose = await detectPose(image);
      }
      return pose;
    },
  };
}
