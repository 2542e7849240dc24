import type { CoachAction } from './action.ts';
import type { VoiceCommand } from './parser/command.ts';
import { getUtteranceText, type RecognitionResult, type Utterance } from './utterance.ts';

/** The time to begin a command after the wake phrase or a tap. */
const COMMAND_START_TIMEOUT_MS = 8000;
/** iOS 17 and older send no final result, so silence ends a command. */
const INTERIM_SILENCE_MS = 1300;
/** A final result already follows a pause, but the command can still continue. */
const FINAL_SILENCE_MS = 600;
/** A synthesizer that is interrupted by a call may never report the end of its speech. */
const SPEECH_TIMEOUT_MS = 15_000;

export type CoachActivity =
  | { type: 'idle' }
  | { type: 'hearing'; utterance: Utterance }
  /** Waits for AI help to resolve a `transcript` that the parser did not know. */
  | { type: 'resolving'; transcript: string }
  | { type: 'acting'; action: CoachAction; reply: string }
  | { type: 'speaking'; text: string };

export interface CoachCaption {
  text: string;
  canUndo?: boolean;
  /** While this caption is displayed, "undo" asks first, because it would reverse an earlier action. */
  isRejection?: boolean;
  /** True when a running set kept the coach from saying `text`. A vibration signals it. */
  isUnspoken?: boolean;
  /** While this caption is displayed, "finish" ends a workout that has sets left. */
  isFinishPrompt?: boolean;
}

export interface CoachState {
  activity: CoachActivity;
  caption: CoachCaption | null;
  /** Changes after each command, so that a recognition session yields at most one. */
  recognitionId: number;
  /** The cue that was announced last, or `null` during a rest or a set. */
  announcedCue: string | null;
  /** The id of the workout's last known action, which detects a later one by touch. */
  lastActionId: string | null;
}

export type CoachEvent =
  | { type: 'resultReceived'; recognitionId: number; result: RecognitionResult }
  | { type: 'recognitionEnded'; recognitionId: number }
  | { type: 'commandResolved'; command: VoiceCommand }
  | { type: 'actionFailed'; message: string }
  | { type: 'actionSucceeded' | 'speechEnded' | 'activityTimedOut' | 'captionExpired' }
  | { type: 'microphonePressed' | 'undoPressed' | 'contextChanged' };

export const INITIAL_COACH_STATE: CoachState = {
  activity: { type: 'idle' },
  caption: null,
  recognitionId: 0,
  announcedCue: null,
  lastActionId: null,
};

/** Recognition is stopped in every other activity, so the coach cannot hear its own voice. */
export function isRecognizingActivity({ type }: CoachActivity): boolean {
  return type === 'idle' || type === 'hearing';
}

/** Returns the delay of the `activityTimedOut` event, or `null` if `activity` has none. */
export function getActivityTimeoutMs(activity: CoachActivity): number | null {
  if (activity.type === 'speaking') return SPEECH_TIMEOUT_MS;
  if (activity.type !== 'hearing') return null;
  if (getUtteranceText(activity.utterance) === '') return COMMAND_START_TIMEOUT_MS;
  return activity.utterance.interimText === '' ? FINAL_SILENCE_MS : INTERIM_SILENCE_MS;
}
