import { beforeEach, expect, jest, test } from '@jest/globals';

const mockSetBackend = jest.fn(async (_name: string) => true);
const mockVerifyKnownPose = jest.fn(async () => true);
const mockCreatePoseEstimator = jest.fn();
const mockOnTensorFlowImport = jest.fn();

jest.mock('expo-camera', () => ({}));
jest.mock('expo-gl', () => ({}));
jest.mock('expo-image-manipulator', () => ({}));
jest.mock('expo-asset', () => ({
  Asset: { fromModule: () => ({ downloadAsync: async () => ({ localUri: 'file:///asset' }) }) },
}));
jest.mock('expo-file-system', () => ({
  Paths: {},
  Directory: class {},
  File: class {
    bytes = async () => new Uint8Array(4);
  },
}));
jest.mock('@tensorflow/tfjs-core', () => {
  mockOnTensorFlowImport('core');
  return { setBackend: mockSetBackend };
});
jest.mock('@tensorflow/tfjs-backend-webgl', () => mockOnTensorFlowImport('backend-webgl'));
jest.mock('@tensorflow/tfjs-react-native', () => {
  mockOnTensorFlowImport('react-native');
  return { decodeJpeg: () => ({ dispose: jest.fn() }) };
});
jest.mock('../../assets/models/known-pose-jpeg.bin', () => 1);
jest.mock('../../assets/models/movenet-lightning.bin', () => 2);
jest.mock('../../assets/models/selfie.bin', () => 3);
// test/camera runs the pipeline with the real models.
jest.mock('./pipeline/known-pose.ts', () => ({ verifyKnownPose: mockVerifyKnownPose }));
jest.mock('./pipeline/pose-estimator.ts', () => ({ createPoseEstimator: mockCreatePoseEstimator }));
jest.mock('./pipeline/segmenter.ts', () => ({ createSegmenter: jest.fn() }));

beforeEach(() => {
  jest.resetModules();
  jest.clearAllMocks();
});

function loadCameraViews() {
  return require('./camera-views.tsx').loadCameraViews();
}

test('does not evaluate TensorFlow at launch', () => {
  require('./pose-camera.ts').createPoseCamera();

  expect(mockOnTensorFlowImport).not.toHaveBeenCalled();
});

test('runs the models on the GPU backend', async () => {
  await loadCameraViews();

  expect(mockSetBackend).toHaveBeenCalledWith('rn-webgl');
});

test('loads the models once', async () => {
  await Promise.all([loadCameraViews(), loadCameraViews()]);

  expect(mockCreatePoseEstimator).toHaveBeenCalledTimes(1);
});

test('provides no views when the known-answer check fails', async () => {
  mockVerifyKnownPose.mockResolvedValueOnce(false);

  expect(await loadCameraViews()).toBeNull();
});

test('loads again after the backend has failed to initialize', async () => {
  mockSetBackend.mockResolvedValueOnce(false);
  await expect(loadCameraViews()).rejects.toThrow('rn-webgl failed to initialize');

  expect(await loadCameraViews()).toHaveProperty('PoseView');
});

test('loads the WebGL kernels before the React Native platform copies them', () => {
  require('./models.ts');

  expect(mockOnTensorFlowImport.mock.calls.flat()).toEqual([
    'backend-webgl',
    'react-native',
    'core',
  ]);
});
