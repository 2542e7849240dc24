import {
  advanceScan,
  type BodyEstimates,
  FIRST_SCAN_STEP,
  isScanPaused,
  type ScanStep,
  SELF_TIMER_SECONDS,
  type Silhouette,
} from '@fettle/domain/body-scan';
import { type RefObject, useEffect, useEffectEvent, useState } from 'react';
import { useServices } from '../../providers/services-context.ts';
import type { PhotoViewHandle } from '../../providers/services/pose-camera.ts';
import { useProfile } from '../useProfile.ts';

const AUDIBLE_SECOND_COUNT = 3;

interface ScanCaptureOptions {
  photoViewRef: RefObject<PhotoViewHandle | null>;
  isCameraReady: boolean;
  onComplete: (estimates: BodyEstimates | null) => void;
  onError: (error: unknown) => void;
}

interface ScanCapture {
  step: ScanStep;
  /** 0 while a photo is taken and measured. */
  remainingSeconds: number;
  resumeScan: () => void;
}

/** Takes each photo of a scan on a self-timer, and retakes those that are refused. */
export function useScanCapture({
  photoViewRef,
  isCameraReady,
  onComplete,
  onError,
}: ScanCaptureOptions): ScanCapture {
  const { playCue } = useServices();
  const profile = useProfile();
  const [step, setStep] = useState(FIRST_SCAN_STEP);
  const [remainingSeconds, setRemainingSeconds] = useState(SELF_TIMER_SECONDS);
  const isCapturing = remainingSeconds === 0;
  const isTimerRunning = isCameraReady && !isCapturing && !isScanPaused(step);

  const emitError = useEffectEvent(onError);
  const applyPhoto = useEffectEvent((silhouette: Silhouette) => {
    const next = advanceScan(step, silhouette, profile);
    if ('estimates' in next) {
      playCue('finish');
      onComplete(next.estimates);
    } else {
      setStep(next);
      setRemainingSeconds(SELF_TIMER_SECONDS);
    }
  });

  useEffect(() => {
    if (!isTimerRunning) return undefined;
    if (remainingSeconds <= AUDIBLE_SECOND_COUNT) playCue('tick');
    const timerId = setTimeout(() => setRemainingSeconds(remainingSeconds - 1), 1000);
    return () => clearTimeout(timerId);
  }, [isTimerRunning, remainingSeconds, playCue]);

  useEffect(() => {
    if (!isCapturing) return undefined;
    let isCancelled = false;
    photoViewRef.current?.captureSilhouette().then(
      (silhouette) => {
        if (!isCancelled) applyPhoto(silhouette);
      },
      (error: unknown) => {
        if (!isCancelled) emitError(error);
      },
    );
    return () => {
      isCancelled = true;
    };
  }, [isCapturing, photoViewRef]);

  return { step, remainingSeconds, resumeScan: () => setStep({ ...step, problems: [] }) };
}
