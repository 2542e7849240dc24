import type { CameraViews } from '@fettle/mobile/providers/services/pose-camera.ts';
import { FakePhotoView } from './FakePhotoView.tsx';
import { FakePoseView } from './FakePoseView.tsx';
import type { FakeCameraSettings } from './settings.ts';

export function createFakeViews(settings: FakeCameraSettings): CameraViews {
  return {
    PoseView: (props) => <FakePoseView {...props} settings={settings} />,
    PhotoView: (props) => <FakePhotoView {...props} settings={settings} />,
  };
}
