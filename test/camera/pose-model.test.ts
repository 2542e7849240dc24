import { join } from 'node:path';
import { CAMERA_MOVEMENTS, type CameraMovement, countRepetitions } from '@fettle/domain/pose';
import { verifyKnownPose } from '@fettle/mobile/device/camera/pipeline/known-pose.ts';
import * as tf from '@tensorflow/tfjs-core';
import { describe, expect, test } from 'vitest';
import { getFrameIndex } from '../../dev/fakes/camera/recordings.ts';
import {
  MODEL_DIRECTORY,
  poseEstimator,
  readJpeg,
  readMovementFrames,
} from '../../tools/camera/node-pipeline.ts';

const knownImage = readJpeg(join(MODEL_DIRECTORY, 'known-pose-jpeg.bin'));

interface Video {
  repetitionCount: number;
  repetitionMs: number;
  frameIntervalMs: number;
}

async function trackVideo(movement: CameraMovement, video: Video) {
  const images = readMovementFrames(movement);
  const durationMs = video.repetitionCount * video.repetitionMs;
  // On the phone, too, the known-answer check precedes the first frame and resets the tracking.
  await verifyKnownPose(poseEstimator, knownImage);
  const frames = [];
  for (let timestampMs = 0; timestampMs <= durationMs; timestampMs += video.frameIntervalMs) {
    const image = images[getFrameIndex(timestampMs / video.repetitionMs, images.length)]!;
    frames.push({ timestampMs, keypoints: await poseEstimator.trackPose(image, timestampMs) });
  }
  return frames;
}

describe.each(CAMERA_MOVEMENTS)('rendered %s', (movement) => {
  test('counts 3 repetitions of 2 s at 8 frames/s', async () => {
    const video = { repetitionCount: 3, repetitionMs: 2000, frameIntervalMs: 125 };

    expect(countRepetitions(movement, await trackVideo(movement, video))).toBe(3);
  });

  test('counts 8 repetitions of 0.7 s at about 6 frames/s', async () => {
    const video = { repetitionCount: 8, repetitionMs: 700, frameIntervalMs: 160 };

    expect(countRepetitions(movement, await trackVideo(movement, video))).toBe(8);
  });
});

test('passes the known-answer check', async () => {
  expect(await verifyKnownPose(poseEstimator, knownImage)).toBe(true);
});

test('fails the known-answer check when the keypoints are elsewhere', async () => {
  expect(await verifyKnownPose(poseEstimator, readMovementFrames('squat')[0]!)).toBe(false);
});

test('fails the known-answer check when nobody is detected', async () => {
  expect(await verifyKnownPose(poseEstimator, tf.zerosLike(knownImage))).toBe(false);
});

test('leaves no tensor allocated after a frame', async () => {
  await verifyKnownPose(poseEstimator, knownImage);
  const tensorCount = tf.memory().numTensors;

  await poseEstimator.trackPose(knownImage, 0);

  expect(tf.memory().numTensors).toBe(tensorCount);
});
