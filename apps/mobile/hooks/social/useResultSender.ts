import { useEffect } from 'react';
import {
  type QueuedResult,
  removeQueuedResult,
  saveQueuedResult,
  sendSubmission,
} from '../../api/result-queue.ts';
import { useUserSession } from '../../providers/auth-context.ts';
import { useIsOnline } from '../useIsOnline.ts';
import { useResultQueue } from './useResultQueue.ts';
import { useSocialClient } from './useSocialClient.ts';
import { useSocialRefresh } from './useSocialQuery.ts';

const RETRY_INTERVAL_MS = 30_000;

/** Sends the queued results in order while the phone is online. */
export function useResultSender(): void {
  const { localValues } = useUserSession();
  const client = useSocialClient();
  const refreshQueries = useSocialRefresh();
  const isOnline = useIsOnline();
  const [nextResult] = useResultQueue().pendingResults;

  useEffect(() => {
    if (!isOnline || !nextResult) return undefined;

    async function sendResult(result: QueuedResult): Promise<void> {
      try {
        const rejection = await sendSubmission(client, result.submission);
        // Screens display the queued result until the queries contain the server's copy.
        await refreshQueries();
        if (rejection === null) await removeQueuedResult(localValues, result.id);
        else await saveQueuedResult(localValues, { ...result, rejection });
      } catch {
        // The result remains in the persisted queue, and sending it again is idempotent.
      }
    }

    void sendResult(nextResult);
    const intervalId = setInterval(() => void sendResult(nextResult), RETRY_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isOnline, nextResult, client, localValues, refreshQueries]);
}
