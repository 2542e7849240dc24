import type { SetValues } from '../loads/index.ts';
import type { CheckIn } from '../training-records/index.ts';

export interface SetAction {
  type: 'logSet' | 'logDropSet' | 'correctSet';
  set: SetValues;
}

export type CoachAction =
  | SetAction
  | { type: 'checkIn'; checkIns: CheckIn[] }
  | { type: 'start' | 'undo' | 'skipRest' | 'skipExercise' | 'finish' };

export interface CoachResponse {
  /** With an `action`, the coach gives this reply after the action has succeeded. */
  reply: string;
  action?: CoachAction;
  isFinishPrompt?: boolean;
}
