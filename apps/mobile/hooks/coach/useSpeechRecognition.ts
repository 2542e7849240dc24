import type { CoachEvent } from '@fettle/domain/coach';
import { useEffect, useState } from 'react';
import { useServices } from '../../providers/services-context.ts';
import type { RecognitionEndReason } from '../../providers/services/speech-recognizer.ts';

/** A blocker is polled too, because it can end outside the app, as a download does. */
const RESTART_DELAYS_MS: Record<RecognitionEndReason, number> = {
  ended: 250,
  interrupted: 2000,
  denied: 5000,
  languageMissing: 5000,
  unsupported: 30_000,
};

export type RecognitionProblem = Exclude<RecognitionEndReason, 'ended'>;

/**
 * Keeps recognition running while `recognitionId` is not `null`, and restarts it when the id
 * changes. Returns why recognition is failing, or `null`.
 */
export function useSpeechRecognition(
  recognitionId: number | null,
  dispatch: (event: CoachEvent) => void,
): RecognitionProblem | null {
  const { speechRecognizer } = useServices();
  const [problem, setProblem] = useState<RecognitionProblem | null>(null);

  useEffect(() => {
    if (recognitionId === null) return undefined;
    const controller = new AbortController();
    let timerId: ReturnType<typeof setTimeout> | undefined;

    const runSession = async (): Promise<void> => {
      const endReason = await speechRecognizer.recognizeSpeech({
        signal: controller.signal,
        onStart: () => setProblem(null),
        onResult: (result) => dispatch({ type: 'resultReceived', recognitionId, result }),
      });
      dispatch({ type: 'recognitionEnded', recognitionId });
      if (endReason !== 'ended') setProblem(endReason);
      if (controller.signal.aborted) return;
      timerId = setTimeout(() => void runSession(), RESTART_DELAYS_MS[endReason]);
    };

    void runSession();
    return () => {
      controller.abort();
      clearTimeout(timerId);
    };
  }, [speechRecognizer, recognitionId, dispatch]);

  return problem;
}
