import { useEffect, useState } from 'react';
import { useServices } from '../../providers/services-context.ts';
import type { CameraViews, PoseCamera } from '../../providers/services/pose-camera.ts';
import { subscribeToForeground } from '../useClock.ts';

export type CameraProblem = 'denied' | 'unsupported' | 'tooSlow' | 'failed';

type CameraAccess = { status: 'loading' | CameraProblem } | { status: 'ready'; views: CameraViews };

interface CameraAccessController {
  access: CameraAccess;
  reportProblem: (problem: CameraProblem) => void;
  reportError: (error: unknown) => void;
  retryAccess: () => void;
}

function handleError(error: unknown): CameraAccess {
  console.error(error);
  return { status: 'failed' };
}

async function requestAccess(poseCamera: PoseCamera): Promise<CameraAccess> {
  if (!(await poseCamera.requestPermission())) return { status: 'denied' };
  const views = await poseCamera.loadViews();
  return views ? { status: 'ready', views } : { status: 'unsupported' };
}

/** Requests the camera permission and loads the models. */
export function useCameraAccess(): CameraAccessController {
  const { poseCamera } = useServices();
  const [access, setAccess] = useState<CameraAccess>({ status: 'loading' });
  const { status } = access;

  useEffect(() => {
    if (status === 'loading') void requestAccess(poseCamera).catch(handleError).then(setAccess);
  }, [status, poseCamera]);

  useEffect(() => {
    if (status !== 'denied') return undefined;
    // This only reads the permission: on Android, a request causes another foreground event.
    async function resumeIfGranted(): Promise<void> {
      if (await poseCamera.hasPermission()) setAccess({ status: 'loading' });
    }
    return subscribeToForeground(() => void resumeIfGranted());
  }, [status, poseCamera]);

  return {
    access,
    reportProblem: (problem) => setAccess({ status: problem }),
    reportError: (error) => setAccess(handleError(error)),
    retryAccess: () => setAccess({ status: 'loading' }),
  };
}
