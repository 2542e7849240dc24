import type { CameraView } from 'expo-camera';
import { type ExpoWebGLRenderingContext, GLView } from 'expo-gl';
import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import type { PoseViewProps } from '../../providers/services/pose-camera.ts';
import { runFrameLoop } from './frame-loop.ts';
import { FrontCamera } from './FrontCamera.tsx';
import type { PoseEstimator } from './pipeline/pose-estimator.ts';

export function PoseView({
  poseEstimator,
  onFrame,
  onError,
}: PoseViewProps & { poseEstimator: PoseEstimator }): ReactNode {
  const cameraRef = useRef<CameraView>(null);
  const glViewRef = useRef<GLView>(null);
  const [gl, setGl] = useState<ExpoWebGLRenderingContext | null>(null);
  // Android reports readiness again when the texture is attached, which must not restart the loop.
  const [isCameraReady, setIsCameraReady] = useState(false);
  const emitFrame = useEffectEvent(onFrame);
  const emitError = useEffectEvent(onError);

  useEffect(() => {
    const camera = cameraRef.current;
    const glView = glViewRef.current;
    if (!isCameraReady || !gl || !camera || !glView) return undefined;

    const controller = new AbortController();
    const { signal } = controller;
    runFrameLoop({ camera, glView, gl, poseEstimator, signal, onFrame: emitFrame }).catch(
      (error: unknown) => {
        // After unmounting, the native views are gone and pending calls on them reject.
        if (!signal.aborted) emitError(error);
      },
    );
    return () => controller.abort();
  }, [isCameraReady, gl, poseEstimator]);

  return (
    <>
      <FrontCamera ref={cameraRef} onReady={() => setIsCameraReady(true)} onError={onError} />
      <GLView ref={glViewRef} onContextCreate={setGl} style={StyleSheet.absoluteFill} />
    </>
  );
}
