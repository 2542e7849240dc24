import type { ScanView } from '@fettle/domain/body-scan';
import type { PhotoViewProps } from '@fettle/mobile/providers/services/pose-camera.ts';
import { type ReactNode, useEffect, useEffectEvent, useImperativeHandle } from 'react';
import type { PhotoName } from './recording-format.ts';
import { getRecordedSilhouette } from './recordings.ts';
import { RenderedFrame } from './RenderedFrame.tsx';
import type { FakeCameraSettings } from './settings.ts';

const CAPTURE_MS = 1000;

function selectPhoto(view: ScanView, { person }: FakeCameraSettings): PhotoName {
  if (person === 'inPosition') return view;
  return person === 'badPose' ? 'armsDown' : 'emptyRoom';
}

export function FakePhotoView({
  ref,
  view,
  settings,
  onReady,
}: PhotoViewProps & { settings: FakeCameraSettings }): ReactNode {
  const emitReady = useEffectEvent(onReady);
  useEffect(() => emitReady(), []);

  useImperativeHandle(ref, () => ({
    async captureSilhouette() {
      const silhouette = getRecordedSilhouette(selectPhoto(view, settings));
      await new Promise((resolve) => setTimeout(resolve, CAPTURE_MS));
      return silhouette;
    },
  }));

  return <RenderedFrame name={selectPhoto(view, settings)} />;
}
