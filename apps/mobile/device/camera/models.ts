// Registers the kernels that the next module copies. Metro defers that module's own import of it.
import '@tensorflow/tfjs-backend-webgl';
// Registers the React Native platform and the `rn-webgl` backend.
import '@tensorflow/tfjs-react-native';
import { setBackend } from '@tensorflow/tfjs-core';
import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import knownPoseAsset from '../../assets/models/known-pose-jpeg.bin';
import poseWeightsAsset from '../../assets/models/movenet-lightning.bin';
import segmenterWeightsAsset from '../../assets/models/selfie.bin';
import { createPoseEstimator, type PoseEstimator } from './pipeline/pose-estimator.ts';
import { createSegmenter, type Segmenter } from './pipeline/segmenter.ts';

const BACKEND_NAME = 'rn-webgl';

interface Models {
  poseEstimator: PoseEstimator;
  segmentImage: Segmenter;
  knownPoseJpeg: Uint8Array;
}

let modelsPromise: Promise<Models> | undefined;

async function readAsset(assetId: number): Promise<Uint8Array<ArrayBuffer>> {
  const { name, localUri } = await Asset.fromModule(assetId).downloadAsync();
  if (localUri === null) throw new Error(`Asset ${name} has no localUri after downloadAsync`);
  return new File(localUri).bytes();
}

async function createModels(): Promise<Models> {
  const isInitialized = await setBackend(BACKEND_NAME);
  if (!isInitialized)
    throw new Error(`The TensorFlow backend ${BACKEND_NAME} failed to initialize`);
  const [poseWeights, segmenterWeights, knownPoseJpeg] = await Promise.all([
    readAsset(poseWeightsAsset),
    readAsset(segmenterWeightsAsset),
    readAsset(knownPoseAsset),
  ]);
  const poseEstimator = await createPoseEstimator(poseWeights.buffer);
  const segmentImage = await createSegmenter(segmenterWeights.buffer, poseEstimator);
  return { poseEstimator, segmentImage, knownPoseJpeg };
}

/** Loads the bundled models once. After a failure, the next call tries again. */
export function loadModels(): Promise<Models> {
  modelsPromise ??= createModels().catch((error: unknown) => {
    modelsPromise = undefined;
    throw error;
  });
  return modelsPromise;
}
