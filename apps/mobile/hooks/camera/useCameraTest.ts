import {
  advanceCameraTest,
  advanceFrameRate,
  type CameraCount,
  type CameraTestConfig,
  type CameraTestState,
  type CountProblem,
  INITIAL_CAMERA_TEST_STATE,
  INITIAL_FRAME_RATE_STATE,
  isFrameRateTooLow,
  type Pose,
  type PoseFrame,
  type RunningCameraTest,
} from '@fettle/domain/pose';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../../providers/services-context.ts';
import type { SoundCue } from '../../providers/services/app-services.ts';

interface CameraTestOptions extends CameraTestConfig {
  onFinish: (count: CameraCount) => void;
  onTooSlow: () => void;
  onError: (error: unknown) => void;
}

interface CameraTestSnapshot {
  state: RunningCameraTest;
  pose: Pose;
}

interface CameraTestController extends CameraTestSnapshot {
  handleFrame: (frame: PoseFrame) => void;
  handleError: (error: unknown) => void;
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
  onError,
  ...config
}: CameraTestOptions): CameraTestController {
  const { playCue } = useServices();
  // Refs, because several frames can arrive between two renders.
  const stateRef = useRef<CameraTestState>(INITIAL_CAMERA_TEST_STATE);
  const frameRateRef = useRef(INITIAL_FRAME_RATE_STATE);
  const [snapshot, setSnapshot] = useState<CameraTestSnapshot>({
    state: INITIAL_CAMERA_TEST_STATE,
    pose: [],
  });

  /** Finishes a test that has a count, so that the count is kept. */
  function interruptTest(problem: CountProblem): void {
    const state = stateRef.current;
    if (state.phase !== 'counting' || state.counter.count === 0) return;
    const count = { count: state.counter.count, problem };
    stateRef.current = { phase: 'finished', ...count };
    onFinish(count);
  }

  const handleAppState = useEffectEvent((appState: string) => {
    if (appState === 'background') interruptTest('interrupted');
  });
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) =>
      handleAppState(appState),
    );
    return () => subscription.remove();
  }, []);

  function handleError(error: unknown): void {
    interruptTest('interrupted');
    onError(error);
  }

  function handleFrame(frame: PoseFrame): void {
    const previous = stateRef.current;
    if (previous.phase === 'finished') return;
    frameRateRef.current = advanceFrameRate(frameRateRef.current, frame.timestampMs);
    if (isFrameRateTooLow(frameRateRef.current)) {
      interruptTest('tooSlow');
      onTooSlow();
      return;
    }

    const state = advanceCameraTest(config, previous, frame);
    stateRef.current = state;
    const cue = selectCue(previous, state);
    if (cue) playCue(cue);
    if (state.phase === 'finished') onFinish(state);
    else setSnapshot({ state, pose: frame.keypoints });
  }

  return { ...snapshot, handleFrame, handleError };
}
