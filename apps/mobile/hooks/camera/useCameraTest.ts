import {
  advanceCameraTest,
  advanceFrameRate,
  type CameraTestConfig,
  type CameraTestState,
  INITIAL_CAMERA_TEST_STATE,
  INITIAL_FRAME_RATE_STATE,
  isFrameRateTooLow,
  type Pose,
  type PoseFrame,
  type RunningCameraTest,
} from '@fettle/domain/pose';
import { useRef, useState } from 'react';
import { useServices } from '../../providers/services-context.ts';
import type { SoundCue } from '../../providers/services/app-services.ts';

interface CameraTestOptions extends CameraTestConfig {
  onFinish: (count: number) => void;
  onTooSlow: () => void;
}

interface CameraTestSnapshot {
  state: RunningCameraTest;
  pose: Pose;
}

function selectCue(previous: RunningCameraTest, current: CameraTestState): SoundCue | null {
  if (current.phase === 'finished') return 'finish';
  if (current.phase !== 'counting') return null;
  if (previous.phase !== 'counting') return 'start';
  return current.counter.count > previous.counter.count ? 'tick' : null;
}

/** Runs a test on the frames that are passed to `handleFrame`, and plays its sound cues. */
export function useCameraTest({
  onFinish,
  onTooSlow,
  ...config
}: CameraTestOptions): CameraTestSnapshot & { handleFrame: (frame: PoseFrame) => void } {
  const { playCue } = useServices();
  // Refs, because several frames can arrive between two renders.
  const stateRef = useRef<CameraTestState>(INITIAL_CAMERA_TEST_STATE);
  const frameRateRef = useRef(INITIAL_FRAME_RATE_STATE);
  const [snapshot, setSnapshot] = useState<CameraTestSnapshot>({
    state: INITIAL_CAMERA_TEST_STATE,
    pose: [],
  });

  function handleFrame(frame: PoseFrame): void {
    const previous = stateRef.current;
    if (previous.phase === 'finished') return;
    frameRateRef.current = advanceFrameRate(frameRateRef.current, frame.timestampMs);
    if (isFrameRateTooLow(frameRateRef.current)) return onTooSlow();

    const state = advanceCameraTest(config, previous, frame);
    stateRef.current = state;
    const cue = selectCue(previous, state);
    if (cue) playCue(cue);
    if (state.phase === 'finished') onFinish(state.count);
    else setSnapshot({ state, pose: frame.keypoints });
  }

  return { ...snapshot, handleFrame };
}
