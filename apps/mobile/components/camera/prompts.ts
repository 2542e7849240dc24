import type { UnitSystem } from '@fettle/domain/common';
import type { CameraMovement, PositionProblem } from '@fettle/domain/pose';
import type { Prompt } from './DistantText.tsx';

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
      return { title: 'Move back', detail: 'Your whole body needs to be in the picture.' };
    case 'wrongPosture':
      return START_POSITION_PROMPTS[movement];
    case null:
      return { title: 'Hold it there', detail: 'You’re in position.' };
  }
}
