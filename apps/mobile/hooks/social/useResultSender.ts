import { useEffect, useEffectEvent, useRef } from 'react';
import { findNextResult } from '../../api/result-queue.ts';
import { sendNextResult } from '../../api/result-sender.ts';
import { useUserSession } from '../../providers/auth-context.ts';
import { useIsOnline } from '../useIsOnline.ts';
import { useResultQueue } from './useResultQueue.ts';
import { useSocialCache } from './useSocialCache.ts';
import { useSocialClient } from './useSocialClient.ts';

const RETRY_INTERVAL_MS = 30_000;

/** Sends the queued results in order while the phone is online. */
export function useResultSender(): void {
  const { account, store, localValues } = useUserSession();
  const client = useSocialClient();
  const cache = useSocialCache();
  const isOnline = useIsOnline();
  const nextResult = findNextResult(useResultQueue().queuedResults);
  const lastAttemptRef = useRef<Promise<unknown>>(Promise.resolve());

  // Attempts run in sequence, so the deletion of an entry cannot arrive before its submission.
  const enqueueAttempt = useEffectEvent(() => {
    const attempt = lastAttemptRef.current.then(() =>
      sendNextResult({ userId: account.id, client, cache, store, localValues }),
    );
    lastAttemptRef.current = Promise.allSettled([attempt]);
  });

  useEffect(() => {
    if (!isOnline || !nextResult) return undefined;
    enqueueAttempt();
    const intervalId = setInterval(() => enqueueAttempt(), RETRY_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isOnline, nextResult]);
}
