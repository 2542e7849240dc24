import { Camera } from 'expo-camera';
import { Linking } from 'react-native';
import type { PoseCamera } from '../../providers/services/pose-camera.ts';
import { deleteCachedPhotos } from './photo-capture.ts';

export function createPoseCamera(): PoseCamera {
  deleteCachedPhotos();

  return {
    hasPermission: async () => (await Camera.getCameraPermissionsAsync()).granted,
    requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,
    openSettings: () => Linking.openSettings(),
    async loadViews() {
      // Evaluating TensorFlow is slow, so it is deferred from launch to the first camera use.
      const { loadCameraViews } = await import('./camera-views.tsx');
      return loadCameraViews();
    },
  };
}
