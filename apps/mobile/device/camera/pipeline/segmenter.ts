import type { Silhouette } from '@fettle/domain/body-scan';
import type { ImageSize, Pose } from '@fettle/domain/pose';
import { loadGraphModel } from '@tensorflow/tfjs-converter';
import * as tf from '@tensorflow/tfjs-core';
import modelJson from '../../../assets/models/selfie.json' with { type: 'json' };
import { createModelHandler } from './model-io.ts';
import type { PoseEstimator } from './pose-estimator.ts';
import { resizeImage } from './tensors.ts';

const MODEL_INPUT_SIZE: ImageSize = { width: 256, height: 256 };
/** The space around the keypoints for the head, feet and belly, as a fraction of their height. */
const CROP_MARGIN = 0.2;

export type Segmenter = (image: tf.Tensor3D) => Promise<Silhouette>;

interface Crop extends ImageSize {
  left: number;
  top: number;
}

/** Cropping to the person doubles the number of model pixels across the body. */
function findCrop(pose: Pose, imageSize: ImageSize): Crop {
  if (pose.length === 0) return { left: 0, top: 0, ...imageSize };
  const xs = pose.map(({ x }) => x);
  const ys = pose.map(({ y }) => y);
  const margin = (Math.max(...ys) - Math.min(...ys)) * CROP_MARGIN;
  const left = Math.max(0, Math.floor(Math.min(...xs) - margin));
  const top = Math.max(0, Math.floor(Math.min(...ys) - margin));
  const right = Math.min(imageSize.width, Math.ceil(Math.max(...xs) + margin));
  const bottom = Math.min(imageSize.height, Math.ceil(Math.max(...ys) + margin));
  return { left, top, width: right - left, height: bottom - top };
}

export async function createSegmenter(
  weightData: ArrayBuffer,
  poseEstimator: PoseEstimator,
): Promise<Segmenter> {
  const model = await loadGraphModel(createModelHandler(modelJson, weightData));

  function computeMask(image: tf.Tensor3D, crop: Crop): tf.Tensor3D {
    const [height, width] = image.shape;
    const croppedImage = tf.slice(image, [crop.top, crop.left], [crop.height, crop.width]);
    const input = tf.expandDims(tf.div(resizeImage(croppedImage, MODEL_INPUT_SIZE), 255));
    const output = tf.squeeze<tf.Tensor3D>(model.execute(input) as tf.Tensor4D, [0]);
    return tf.pad(resizeImage(output, crop), [
      [crop.top, height - crop.top - crop.height],
      [crop.left, width - crop.left - crop.width],
      [0, 0],
    ]);
  }

  return async function segmentImage(image) {
    const [height, width] = image.shape;
    const pose = await poseEstimator.estimateStillPose(image);
    const crop = findCrop(pose, { width, height });
    // The asynchronous `data` throws on a GPU that cannot download float textures.
    const mask = tf.tidy(() => computeMask(image, crop).dataSync<'float32'>());
    return { width, height, mask, pose };
  };
}
