import {
  type CoachAction,
  type CoachActivity,
  type CoachEvent,
  getActivityTimeoutMs,
  toSpokenText,
  type VoiceCommand,
} from '@fettle/domain/coach';
import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../../providers/services-context.ts';
import { describeError } from '../../providers/toast-context.ts';
import { useProfile } from '../useProfile.ts';

interface ActivityHandlers {
  dispatch: (event: CoachEvent) => void;
  performAction: (action: CoachAction) => unknown;
  resolveCommand: (transcript: string) => Promise<VoiceCommand>;
}

/** Runs the side effect and the timeout of `activity` once, and dispatches their outcomes. */
export function useCoachActivity(
  activity: CoachActivity,
  { dispatch, performAction, resolveCommand }: ActivityHandlers,
): void {
  const { speechSynthesizer } = useServices();
  const { coachVoiceId } = useProfile();

  const runActivity = useEffectEvent(async (): Promise<CoachEvent | null> => {
    switch (activity.type) {
      case 'speaking':
        await speechSynthesizer.speakText(toSpokenText(activity.text), coachVoiceId);
        return { type: 'speechEnded' };
      case 'resolving':
        return { type: 'commandResolved', command: await resolveCommand(activity.transcript) };
      case 'acting':
        try {
          await performAction(activity.action);
          return { type: 'actionSucceeded' };
        } catch (error) {
          return { type: 'actionFailed', message: describeError(error) };
        }
      default:
        return null;
    }
  });

  useEffect(() => {
    let isPending = true;
    void runActivity().then((event) => {
      if (isPending && event) dispatch(event);
      isPending = false;
    });
    return () => {
      if (isPending && activity.type === 'speaking') void speechSynthesizer.stopSpeech();
      isPending = false;
    };
  }, [activity, dispatch, speechSynthesizer]);

  useEffect(() => {
    const timeoutMs = getActivityTimeoutMs(activity);
    if (timeoutMs === null) return undefined;
    const timerId = setTimeout(() => dispatch({ type: 'activityTimedOut' }), timeoutMs);
    return () => clearTimeout(timerId);
  }, [activity, dispatch]);
}
