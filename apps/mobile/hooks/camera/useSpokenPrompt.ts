import { useEffect } from 'react';
import { useServices } from '../../providers/services-context.ts';
import { useProfile } from '../useProfile.ts';

/** Speaks `text` once it has been unchanged for `delayMs`. A change interrupts the speech. */
export function useSpokenPrompt(text: string | null, delayMs = 0): void {
  const { speechSynthesizer } = useServices();
  const { coachVoiceId } = useProfile();

  useEffect(() => {
    if (text === null) return undefined;
    const timerId = setTimeout(() => void speechSynthesizer.speakText(text, coachVoiceId), delayMs);
    return () => {
      clearTimeout(timerId);
      void speechSynthesizer.stopSpeech();
    };
  }, [text, delayMs, speechSynthesizer, coachVoiceId]);
}
