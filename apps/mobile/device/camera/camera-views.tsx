import { decodeJpeg } from '@tensorflow/tfjs-react-native';
import type { CameraViews } from '../../providers/services/pose-camera.ts';
import { loadModels } from './models.ts';
import { PhotoView } from './PhotoView.tsx';
import { verifyKnownPose } from './pipeline/known-pose.ts';
import { consumeTensor } from './pipeline/tensors.ts';
import { PoseView } from './PoseView.tsx';

export async function loadCameraViews(): Promise<CameraViews | null> {
  const { poseEstimator, segmentImage, knownPoseJpeg } = await loadModels();
  // The image has the size of a live frame, so the check also compiles the shaders for those.
  const isCorrect = await consumeTensor(decodeJpeg(knownPoseJpeg), (image) =>
    verifyKnownPose(poseEstimator, image),
  );
  if (!isCorrect) return null;
  return {
    PoseView: (props) => <PoseView {...props} poseEstimator={poseEstimator} />,
    PhotoView: (props) => <PhotoView {...props} segmentImage={segmentImage} />,
  };
}
