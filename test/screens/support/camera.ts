import type { FakeServices } from '../../../dev/fakes/services.ts';
import { advanceTimers, pressButton } from './app.tsx';

/** Advances the timers in short steps, so that the effects of each step run before the next. */
export async function advanceSeconds(durationSeconds: number) {
  for (let stepIndex = 0; stepIndex < durationSeconds * 2; stepIndex++) await advanceTimers(500);
}

/** From a test's instructions, opens the fake camera and waits until its models are loaded. */
export async function openCamera() {
  await pressButton('Count with camera');
  await pressButton('Open camera');
  await advanceSeconds(1);
}

/** From a test's instructions, performs `repetitionCount` repetitions and stops at the review. */
export async function performCameraTest({ poseCamera }: FakeServices, repetitionCount: number) {
  poseCamera.updateSettings({ repetitionCount, playbackRate: 100 });
  await openCamera();
  await advanceSeconds(2);
}
