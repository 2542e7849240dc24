import { type BodyEstimates, isScanPaused } from '@fettle/domain/body-scan';
import { type ReactNode, useRef, useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useScanCapture } from '../../hooks/body-scan/useScanCapture.ts';
import { useSpokenPrompt } from '../../hooks/camera/useSpokenPrompt.ts';
import type { PhotoViewHandle } from '../../providers/services/pose-camera.ts';
import { colors, radii, spacing } from '../../theme.ts';
import type { OpenCamera } from '../camera/CameraSession.tsx';
import { CameraStage } from '../camera/CameraStage.tsx';
import { DistantPrompt } from '../camera/DistantText.tsx';
import { formatSpokenPrompt } from '../camera/prompts.ts';
import { Button, Column, Text } from '../ui/index.ts';
import { PoseExample } from './PoseExample.tsx';
import { RETAKE_PROMPTS, VIEW_PROMPTS } from './prompts.ts';

const PAUSE_MESSAGE = 'The scan is paused. Come back to your phone.';
const CAPTURE_PROMPT = { title: 'Hold still', detail: 'Measuring your outline.' };

interface ScanCameraProps {
  camera: OpenCamera;
  onComplete: (estimates: BodyEstimates | null) => void;
}

export function ScanCamera({ camera, onComplete }: ScanCameraProps): ReactNode {
  const photoViewRef = useRef<PhotoViewHandle>(null);
  const [isCameraReady, setIsCameraReady] = useState(false);
  const { step, remainingSeconds, resumeScan } = useScanCapture({
    photoViewRef,
    isCameraReady,
    onComplete,
    onError: camera.reportError,
  });
  const isCapturing = remainingSeconds === 0;
  const problem = step.problems.at(-1);
  const posePrompt = problem ? RETAKE_PROMPTS[problem] : VIEW_PROMPTS[step.view];
  const color = problem && !isCapturing ? colors.amber : colors.teal;
  const spokenText = isScanPaused(step) ? PAUSE_MESSAGE : formatSpokenPrompt(posePrompt);
  useSpokenPrompt(isCapturing ? null : spokenText);

  return (
    <CameraStage
      color={color}
      readout={<DistantPrompt {...(isCapturing ? CAPTURE_PROMPT : posePrompt)} color={color} />}
    >
      <camera.PhotoView
        ref={photoViewRef}
        view={step.view}
        onReady={() => setIsCameraReady(true)}
        onError={camera.reportError}
      />
      <PoseExample view={step.view} style={styles.example} />
      {isScanPaused(step) ? (
        <Button
          label="Retake photo"
          icon="refresh"
          onPress={resumeScan}
          style={styles.retakeButton}
        />
      ) : (
        <Column role="timer" align="center" justify="center" style={styles.timer}>
          {isCapturing ? (
            <ActivityIndicator size="large" color={colors.teal} aria-hidden />
          ) : (
            <Text variant="display">{remainingSeconds}</Text>
          )}
        </Column>
      )}
    </CameraStage>
  );
}

const styles = StyleSheet.create({
  example: { position: 'absolute', bottom: spacing.md, left: spacing.md, width: 80 },
  timer: {
    position: 'absolute',
    bottom: spacing.md,
    right: spacing.md,
    width: 88,
    height: 88,
    borderRadius: radii.lg,
    backgroundColor: colors.card,
  },
  retakeButton: { alignSelf: 'center', paddingHorizontal: spacing.xl },
});
