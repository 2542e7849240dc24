import {
  type CoachAction,
  type CoachCaption,
  type CoachContext,
  type CoachEvent,
  type CoachState,
  INITIAL_COACH_STATE,
  isRecognizingActivity,
  reduceCoach,
} from '@fettle/domain/coach';
import { useEffect, useReducer } from 'react';
import { useAiCommand } from '../ai/useAiCommand.ts';
import type { AiDialog } from '../ai/useAiConsent.ts';
import { useIsScreenVisible } from '../useIsScreenVisible.ts';
import { useProfile } from '../useProfile.ts';
import { useCoachActivity } from './useCoachActivity.ts';
import { useCoachPreferences } from './useCoachPreferences.ts';
import { type RecognitionProblem, useSpeechRecognition } from './useSpeechRecognition.ts';

const CAPTION_DURATION_MS = 15_000;

export type CoachStatus = CoachState['activity']['type'] | RecognitionProblem | 'off';

interface CoachOptions {
  session: CoachContext['session'];
  isListening: boolean;
  performAction: (action: CoachAction) => unknown;
}

interface Coach {
  status: CoachStatus;
  caption: CoachCaption | null;
  dispatch: (event: CoachEvent) => void;
  aiDialog: AiDialog | null;
}

/** Connects the coach's state machine to the recognizer, the synthesizer and AI help. */
export function useCoach({ session, isListening, performAction }: CoachOptions): Coach {
  const { units } = useProfile();
  const { isMuted } = useCoachPreferences();
  const { resolveCommand, aiDialog } = useAiCommand();
  const isVisible = useIsScreenVisible();

  const context: CoachContext = { session, unitSystem: units, isMuted: isMuted || !isVisible };
  const [{ activity, caption, recognitionId }, dispatch] = useReducer(
    (state: CoachState, event: CoachEvent) => reduceCoach(state, event, context),
    INITIAL_COACH_STATE,
    (state) => reduceCoach(state, { type: 'contextChanged' }, context),
  );

  // `session` is a new object on each render, so the context is compared by value.
  const serializedContext = JSON.stringify(context);
  useEffect(() => dispatch({ type: 'contextChanged' }), [serializedContext]);

  useEffect(() => {
    if (!caption) return undefined;
    const timerId = setTimeout(() => dispatch({ type: 'captionExpired' }), CAPTION_DURATION_MS);
    return () => clearTimeout(timerId);
  }, [caption]);

  const isRecognizing = isListening && isVisible && isRecognizingActivity(activity);
  const problem = useSpeechRecognition(isRecognizing ? recognitionId : null, dispatch);
  useCoachActivity(activity, { dispatch, performAction, resolveCommand });

  const status = isListening ? (problem ?? activity.type) : 'off';
  return { status, caption, dispatch, aiDialog };
}
