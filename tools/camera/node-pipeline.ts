// Runs the phone's model pipeline in Node, on the rendered frames of the fake camera.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { SCAN_PHOTO_SIZE, type Silhouette } from '@fettle/domain/body-scan';
import { CAMERA_FRAME_SIZE, type CameraMovement } from '@fettle/domain/pose';
import { createPoseEstimator } from '@fettle/mobile/device/camera/pipeline/pose-estimator.ts';
import { createSegmenter } from '@fettle/mobile/device/camera/pipeline/segmenter.ts';
import { consumeTensor, resizeImage } from '@fettle/mobile/device/camera/pipeline/tensors.ts';
import '@tensorflow/tfjs-backend-wasm';
import * as tf from '@tensorflow/tfjs-core';
import jpeg from 'jpeg-js';
import type { PhotoName } from '../../dev/fakes/camera/recording-format.ts';

export const MODEL_DIRECTORY = join(import.meta.dirname, '../../apps/mobile/assets/models');
export const FAKE_CAMERA_DIRECTORY = join(import.meta.dirname, '../../dev/fakes/camera');

function readWeights(modelName: string): ArrayBuffer {
  return new Uint8Array(readFileSync(join(MODEL_DIRECTORY, `${modelName}.bin`))).buffer;
}

await tf.setBackend('wasm');
export const poseEstimator = await createPoseEstimator(readWeights('movenet-lightning'));
const segmentImage = await createSegmenter(readWeights('selfie'), poseEstimator);

export function readJpeg(path: string): tf.Tensor3D {
  const options = { useTArray: true, formatAsRGBA: false } as const;
  const { data, width, height } = jpeg.decode(readFileSync(path), options);
  return tf.tensor3d(Int32Array.from(data), [height, width, 3]);
}

function readRenderedImage(name: CameraMovement | PhotoName): tf.Tensor3D {
  return readJpeg(join(FAKE_CAMERA_DIRECTORY, 'frames', `${name}.jpg`));
}

/** Returns the frames from the start of `movement` to its turnaround, at the live frame size. */
export function readMovementFrames(movement: CameraMovement): tf.Tensor3D[] {
  return tf.tidy(() => {
    const spriteSheet = readRenderedImage(movement);
    const frameCount = spriteSheet.shape[1] / SCAN_PHOTO_SIZE.width;
    return tf
      .split<tf.Tensor3D>(spriteSheet, frameCount, 1)
      .map((frame) => resizeImage(frame, CAMERA_FRAME_SIZE));
  });
}

export function segmentPhoto(name: PhotoName): Promise<Silhouette> {
  return consumeTensor(readRenderedImage(name), segmentImage);
}
