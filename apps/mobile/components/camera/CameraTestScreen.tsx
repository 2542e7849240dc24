import type { CameraMovement } from '@fettle/domain/pose';
import type { ReactNode } from 'react';
import { DetailScreen, LoadingState } from '../ui/index.ts';

export interface CameraTestResult {
  count: number;
  /** False if the user edited the count. */
  cameraVerified: boolean;
}

interface CameraTestScreenProps {
  title: string;
  movement: CameraMovement;
  /** With `null`, the test ends when the user stops. */
  durationSeconds: number | null;
  /** Offers neither typed entry nor editing of the count. */
  isCameraOnly?: boolean;
  onComplete: (result: CameraTestResult) => unknown;
  /** Called when the user leaves, or chooses typed entry. */
  onCancel: () => void;
}

export function CameraTestScreen({ title, onCancel }: CameraTestScreenProps): ReactNode {
  return (
    <DetailScreen title={title} onBack={onCancel}>
      <LoadingState label="Starting the camera" />
    </DetailScreen>
  );
}
