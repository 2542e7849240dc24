import { CAMERA_FRAME_SIZE, type Pose, type PoseFrame } from '@fettle/domain/pose';
import { detectGLCapabilities, fromTexture, renderToGLView } from '@tensorflow/tfjs-react-native';
import type { CameraView } from 'expo-camera';
import type { ExpoWebGLRenderingContext, GLView, WebGLObject } from 'expo-gl';
import { Platform } from 'react-native';
import type { PoseEstimator } from './pipeline/pose-estimator.ts';
import { consumeTensor } from './pipeline/tensors.ts';

/** `fromTexture` reads the source size only for its custom shaders, which are not used. */
const SOURCE_SHAPE = { width: 0, height: 0, depth: 4 };
const FRAME_SHAPE = { ...CAMERA_FRAME_SIZE, depth: 3 };
/** expo-gl mirrors the camera texture on iOS only. */
const SHOULD_MIRROR = Platform.OS === 'android';

interface FrameLoopOptions {
  camera: CameraView;
  glView: GLView;
  gl: ExpoWebGLRenderingContext;
  poseEstimator: PoseEstimator;
  signal: AbortSignal;
  onFrame: (frame: PoseFrame) => void;
}

function waitForAnimationFrame(): Promise<unknown> {
  return new Promise((resolve) => requestAnimationFrame(resolve));
}

function mirrorPose(pose: Pose): Pose {
  return pose.map((keypoint) => ({ ...keypoint, x: CAMERA_FRAME_SIZE.width - keypoint.x }));
}

async function processFrame(
  { gl, poseEstimator }: FrameLoopOptions,
  texture: WebGLTexture,
): Promise<PoseFrame> {
  const timestampMs = performance.now();
  // On Android the texture replaces the native preview, so the image is drawn here.
  const viewSize = { width: gl.drawingBufferWidth, height: gl.drawingBufferHeight };
  renderToGLView(gl, texture, viewSize, SHOULD_MIRROR);
  gl.endFrameEXP();

  const pose = await consumeTensor(fromTexture(gl, texture, SOURCE_SHAPE, FRAME_SHAPE), (image) =>
    poseEstimator.trackPose(image, timestampMs),
  );
  return { timestampMs, keypoints: SHOULD_MIRROR ? mirrorPose(pose) : pose };
}

/** Displays camera frames and estimates their poses until `signal` aborts. Writes no file. */
export async function runFrameLoop(options: FrameLoopOptions): Promise<void> {
  const { camera, glView, gl, signal, onFrame } = options;
  const texture = await glView.createCameraTextureAsync(camera);
  try {
    await detectGLCapabilities(gl);
    while (!signal.aborted) {
      const frame = await processFrame(options, texture);
      if (!signal.aborted) onFrame(frame);
      await waitForAnimationFrame();
    }
  } finally {
    await glView.destroyObjectAsync(texture as WebGLObject);
  }
}
