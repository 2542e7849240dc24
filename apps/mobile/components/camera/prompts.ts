import type { UnitSystem } from '@fettle/domain/common';
import {
  type CameraMovement,
  type CameraTestConfig,
  type CountProblem,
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

/** The counter treats both kinds of push-up alike. Only the guidance differs. */
export type StartPosition = CameraMovement | 'kneePushUp';

export const START_POSITION_PROMPTS: Record<StartPosition, Prompt> = {
  pushUp: { title: 'Get into a plank', detail: 'Side-on to the phone, arms straight.' },
  kneePushUp: { title: 'Start on your knees', detail: 'Side-on to the phone, arms straight.' },
  squat: { title: 'Stand up tall', detail: 'Side-on to the phone, legs straight.' },
  sitToStand: { title: 'Take a seat', detail: 'Side-on to the phone, feet flat.' },
};

export interface GuidedCameraTest extends CameraTestConfig {
  startPosition: StartPosition;
}

export const COUNT_PROBLEM_PROMPTS: Record<CountProblem, Prompt> = {
  outOfFrame: {
    title: 'You were out of view',
    detail: 'The camera missed part of the test. Move back until your whole body fits.',
  },
  endedEarly: {
    title: 'The test ended early',
    detail: 'It needs its full time. You can rest while the clock runs.',
  },
  noRepetitions: {
    title: 'No reps were counted',
    detail: 'Stay side-on to the phone, and go all the way down and up.',
  },
  tooSlow: {
    title: 'The camera slowed down',
    detail:
      'This is your count until then. Closing other apps or turning off battery saver may help.',
  },
  interrupted: { title: 'The camera stopped', detail: 'This is your count until then.' },
};

export function getPositionPrompt(
  startPosition: StartPosition,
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
      return START_POSITION_PROMPTS[startPosition];
    case null:
      return { title: 'Hold it there', detail: 'You’re in position.' };
  }
}

export function formatSpokenPrompt({ title, detail }: Prompt): string {
  return `${title}. ${detail}`;
}

export function getSpokenText(
  { startPosition, durationSeconds }: GuidedCameraTest,
  state: RunningCameraTest,
): string | null {
  if (state.phase === 'positioning') {
    return formatSpokenPrompt(getPositionPrompt(startPosition, state.problem));
  }
  if (state.phase === 'countdown') return String(state.remainingSeconds);
  if (state.elapsedSeconds === 0) return 'Go';
  // Without a duration, leaving the position is the normal way to end a test.
  if (durationSeconds === null) return null;
  if (isTrackingLost(state)) return TRACKING_LOST_MESSAGE;
  // The text lasts for two seconds, because a change of text interrupts the speech.
  return [10, 9].includes(durationSeconds - state.elapsedSeconds) ? 'Ten seconds left' : null;
}
