import { beforeEach, expect, jest, test } from '@jest/globals';
import { renderToGLView } from '@tensorflow/tfjs-react-native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { PoseView } from './PoseView.tsx';

const INFERENCE_MS = 100;
const TEXTURE = { id: 7 };
const GL = { drawingBufferWidth: 900, drawingBufferHeight: 1200, endFrameEXP: jest.fn() };
const IS_ANDROID = Platform.OS === 'android';

const mockCreateTexture = jest.fn(async () => TEXTURE);
const mockDestroyObject = jest.fn();
const mockTensors = new Set<object>();

jest.mock('expo-camera', () => ({
  CameraView: class extends require('react').Component {
    render() {
      const { View } = require('react-native');
      return <View testID="camera" {...this.props} />;
    }
  },
}));
jest.mock('expo-gl', () => ({
  GLView: class extends require('react').Component {
    createCameraTextureAsync = mockCreateTexture;
    destroyObjectAsync = mockDestroyObject;
    render() {
      const { View } = require('react-native');
      return <View testID="gl-view" {...this.props} />;
    }
  },
}));
jest.mock('@tensorflow/tfjs-core', () => ({}));
jest.mock('@tensorflow/tfjs-react-native', () => ({
  detectGLCapabilities: jest.fn(),
  renderToGLView: jest.fn(),
  fromTexture() {
    const tensor = { dispose: () => mockTensors.delete(tensor) };
    mockTensors.add(tensor);
    return tensor;
  },
}));

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  mockTensors.clear();
});

function advanceTimers(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function renderPoseView() {
  const handlers = { onFrame: jest.fn(), onError: jest.fn() };
  const trackPose = jest.fn(async () => {
    await new Promise((resolve) => setTimeout(resolve, INFERENCE_MS));
    return [{ x: 40, y: 100, score: 0.9 }];
  });
  const poseEstimator = { trackPose, estimateStillPose: trackPose };
  await render(<PoseView movement="squat" poseEstimator={poseEstimator} {...handlers} />);
  await fireEvent(screen.getByTestId('gl-view'), 'contextCreate', GL);
  return { ...handlers, trackPose };
}

function emitCameraReady() {
  return fireEvent(screen.getByTestId('camera'), 'cameraReady');
}

async function startPoseView() {
  const mocks = await renderPoseView();
  await emitCameraReady();
  await advanceTimers(0);
  return mocks;
}

test('creates no texture before the camera is ready', async () => {
  await renderPoseView();

  expect(mockCreateTexture).not.toHaveBeenCalled();
});

test('creates one texture when the camera reports readiness twice', async () => {
  await startPoseView();

  await emitCameraReady();

  expect(mockCreateTexture).toHaveBeenCalledTimes(1);
});

test('mirrors the image and the keypoints together, on Android only', async () => {
  const { onFrame } = await startPoseView();

  await advanceTimers(INFERENCE_MS);

  expect(renderToGLView).toHaveBeenCalledWith(
    GL,
    TEXTURE,
    { width: 900, height: 1200 },
    IS_ANDROID,
  );
  expect(onFrame).toHaveBeenCalledWith({
    timestampMs: expect.any(Number),
    keypoints: [{ x: IS_ANDROID ? 200 : 40, y: 100, score: 0.9 }],
  });
});

test('emits no frame after unmounting', async () => {
  const { onFrame } = await startPoseView();

  await screen.unmount();
  await advanceTimers(1000);

  expect(onFrame).not.toHaveBeenCalled();
});

test('releases the texture and every tensor after unmounting', async () => {
  await startPoseView();
  await advanceTimers(1000);

  await screen.unmount();
  await advanceTimers(1000);

  expect(mockDestroyObject).toHaveBeenCalledWith(TEXTURE);
  expect(mockTensors.size).toBe(0);
});

test('reports a failed inference once', async () => {
  const { trackPose, onError } = await startPoseView();

  trackPose.mockRejectedValue(new Error('GL context lost'));
  await advanceTimers(1000);

  expect(onError.mock.calls).toEqual([[new Error('GL context lost')]]);
});

test('reports a camera that fails to start', async () => {
  const { onError } = await renderPoseView();

  await fireEvent(screen.getByTestId('camera'), 'mountError', { message: 'in use' });

  expect(onError).toHaveBeenCalledWith(new Error('in use'));
});
