import {
  listPendingResults,
  QUEUED_RESULTS,
  type QueuedResult,
  removeQueuedResult,
  saveQueuedResult,
} from '../../api/result-queue.ts';
import { useUserSession } from '../../providers/auth-context.ts';
import { useLocalValue } from '../useLocalValue.ts';

interface ResultQueue {
  /** Includes rejected results and deleted entries. */
  queuedResults: QueuedResult[];
  pendingResults: QueuedResult[];
  rejectedResults: QueuedResult[];
  /** Persists `result`. `useResultSender` sends it. */
  enqueueResult: (result: Omit<QueuedResult, 'rejection'>) => Promise<void>;
  dismissResult: (resultId: string) => Promise<void>;
}

export function useResultQueue(): ResultQueue {
  const { localValues } = useUserSession();
  const [results] = useLocalValue(QUEUED_RESULTS);
  return {
    queuedResults: results,
    pendingResults: listPendingResults(results),
    rejectedResults: results.filter(({ rejection }) => rejection !== null),
    enqueueResult: (result) => saveQueuedResult(localValues, { ...result, rejection: null }),
    dismissResult: (resultId) => removeQueuedResult(localValues, resultId),
  };
}
