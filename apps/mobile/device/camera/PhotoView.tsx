import { decodeJpeg } from '@tensorflow/tfjs-react-native';
import type { CameraView } from 'expo-camera';
import { type ReactNode, useImperativeHandle, useRef } from 'react';
import type { PhotoViewProps } from '../../providers/services/pose-camera.ts';
import { FrontCamera } from './FrontCamera.tsx';
import { capturePhoto } from './photo-capture.ts';
import type { Segmenter } from './pipeline/segmenter.ts';
import { consumeTensor } from './pipeline/tensors.ts';

export function PhotoView({
  ref,
  segmentImage,
  onReady,
  onError,
}: PhotoViewProps & { segmentImage: Segmenter }): ReactNode {
  const cameraRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async captureSilhouette() {
      if (!cameraRef.current) throw new Error('captureSilhouette requires a mounted PhotoView');
      const jpeg = await capturePhoto(cameraRef.current);
      return consumeTensor(decodeJpeg(jpeg), segmentImage);
    },
  }));

  return <FrontCamera ref={cameraRef} onReady={onReady} onError={onError} />;
}
