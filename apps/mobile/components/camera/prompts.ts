import type { UnitSystem } from '@fettle/domain/common';
import {
  type CameraMovement,
  type CameraTestConfig,
  isTrackingLost,
  type PositionProblem,
  type RunningCameraTest,
} from '@fettle/domain/pose';

export interface Prompt {
  title: string;
  detail: string;
}

export const TRACKING_LOST_MESSAGE = 'Get back into position';

export const CAMERA_DISTANCE_LABELS: Record<UnitSystem, string> = {
  metric: '2 to 3 metres',
  imperial: '7 to 10 feet',
};

export const START_POSITION_PROMPTS: Record<CameraMovement, Prompt> = {
  pushUp: { title: 'Get into a plank', detail: 'Side-on to the phone, arms straight.' },
  squat: { title: 'Stand up tall', detail: 'Side-on to the phone, legs straight.' },
  sitToStand: { title: 'Take a seat', detail: 'Side-on to the phone, feet flat.' },
};

export function getPositionPrompt(
  movement: CameraMovement,
  problem: PositionProblem | null,
): Prompt {
  switch (problem) {
    case 'noPerson':
      return {
        title: 'Step into view',
        detail: 'The test starts by itself.',
      };
    case 'outOfFrame':
      return { title: 'Move back', detail: 'Get your whole body in view.' };
    case 'wrongPosture':
      return START_POSITION_PROMPTS[movement];
    case null:
      return { title: 'Hold it there', detail: 'You’re in position.' };
  }
}

export function formatSpokenPrompt({ title, detail }: Prompt): string {
  return `${title}. ${detail}`;
}

export function getSpokenText(
  { movement, durationSeconds }: CameraTestConfig,
  state: RunningCameraTest,
): string | null {
  if (state.phase === 'positioning') {
    return formatSpokenPrompt(getPositionPrompt(movement, state.problem));
  }
  if (state.phase === 'countdown') return String(state.remainingSeconds);
  if (state.elapsedSeconds === 0) return 'Go';
  // Without a duration, leaving the position is the normal way to end a test.
  if (durationSeconds === null) return null;
  if (isTrackingLost(state)) return TRACKING_LOST_MESSAGE;
  // The text lasts for two seconds, because a change of text interrupts the speech.
  return [10, 9].includes(durationSeconds - state.elapsedSeconds) ? 'Ten seconds left' : null;
}
