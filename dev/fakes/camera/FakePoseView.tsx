import type { PoseViewProps } from '@fettle/mobile/providers/services/pose-camera.ts';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { createFrameSource, type FakeFrame, getFrameIntervalMs } from './frame-source.ts';
import { listRecordedPoses } from './recordings.ts';
import { RenderedFrame } from './RenderedFrame.tsx';
import type { FakeCameraSettings } from './settings.ts';

export function FakePoseView({
  movement,
  settings,
  onFrame,
}: PoseViewProps & { settings: FakeCameraSettings }): ReactNode {
  const [getNextFrame] = useState(() => createFrameSource(movement, settings));
  const [frame, setFrame] = useState<FakeFrame | null>(null);

  const emitFrames = useEffectEvent(() => {
    for (let frameIndex = 0; frameIndex < settings.playbackRate; frameIndex++) {
      const nextFrame = getNextFrame();
      setFrame(nextFrame);
      onFrame(nextFrame);
    }
  });

  useEffect(() => {
    const intervalId = setInterval(emitFrames, getFrameIntervalMs(settings));
    return () => clearInterval(intervalId);
  }, [settings]);

  if (!frame || frame.imageIndex === null) return <RenderedFrame name="emptyRoom" />;
  return (
    <RenderedFrame
      name={movement}
      index={frame.imageIndex}
      frameCount={listRecordedPoses(movement).length}
      zoom={frame.zoom}
    />
  );
}
