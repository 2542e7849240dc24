import type { CameraViews } from '@fettle/mobile/providers/services/pose-camera.ts';
import { type ReactNode, useEffect } from 'react';
import { FakePhotoView } from './FakePhotoView.tsx';
import { FakePoseView } from './FakePoseView.tsx';
import type { FakeCameraSettings } from './settings.ts';

function FailingView({ onError }: { onError: (error: unknown) => void }): ReactNode {
  useEffect(() => onError(new Error('The camera is in use by another app')), [onError]);
  return null;
}

export function createFakeViews(settings: FakeCameraSettings): CameraViews {
  if (settings.phone === 'cameraInUse') return { PoseView: FailingView, PhotoView: FailingView };
  return {
    PoseView: (props) => <FakePoseView {...props} settings={settings} />,
    PhotoView: (props) => <FakePhotoView {...props} settings={settings} />,
  };
}
