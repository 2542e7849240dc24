import { CameraView } from 'expo-camera';
import type { ReactNode, Ref } from 'react';
import { StyleSheet } from 'react-native';

interface FrontCameraProps {
  ref: Ref<CameraView>;
  onReady: () => void;
  onError: (error: Error) => void;
}

export function FrontCamera({ ref, onReady, onError }: FrontCameraProps): ReactNode {
  return (
    <CameraView
      ref={ref}
      facing="front"
      // On iOS this selects a 4:3 preset, as `ratio` does on Android.
      pictureSize="640x480"
      ratio="4:3"
      animateShutter={false}
      onCameraReady={onReady}
      onMountError={({ message }) => onError(new Error(message))}
      style={StyleSheet.absoluteFill}
    />
  );
}
