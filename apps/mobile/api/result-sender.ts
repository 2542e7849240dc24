import type { LocalValueStore } from '../storage/local-value-store.ts';
import type { RecordStore } from '../storage/record-store.ts';
import { ApiError } from './client.ts';
import {
  findNextResult,
  QUEUED_RESULTS,
  type QueuedResult,
  removeQueuedResult,
  saveQueuedResult,
} from './result-queue.ts';
import type { SocialCache } from './social-cache.ts';
import type { SocialClient } from './social-client.ts';

/** With any other status, the same request can succeed later. */
const REJECTION_STATUSES: (number | null)[] = [400, 403, 404, 409, 422];

interface SenderDependencies {
  userId: string;
  client: SocialClient;
  cache: SocialCache;
  store: RecordStore;
  localValues: LocalValueStore;
}

/** Resolves to the rejection message, or `null` on success. Rejects if a retry can succeed. */
async function sendResult(
  { userId, client, cache }: SenderDependencies,
  { id, submission, isDeleted }: QueuedResult,
): Promise<string | null> {
  try {
    if (submission.type === 'duel') {
      cache.saveDuel(await client.submitDuelResult(submission.duelId, submission.result));
    } else if (isDeleted) {
      await client.deleteEntry({ challengeId: submission.challengeId, userId, id });
    } else {
      cache.saveEntry(await client.submitEntry(submission.challengeId, submission.entry));
    }
    return null;
  } catch (error) {
    if (error instanceof ApiError && REJECTION_STATUSES.includes(error.status)) {
      return error.message;
    }
    throw error;
  }
}

/** If this rejects, the result remains queued, and sending it again is idempotent. */
export async function sendNextResult(dependencies: SenderDependencies): Promise<void> {
  const { cache, store, localValues } = dependencies;
  const result = findNextResult(localValues.getValue(QUEUED_RESULTS));
  if (!result) return;

  const rejection = await sendResult(dependencies, result);
  await cache.refreshQueries();
  // The member has deleted the entry during the request, and its deletion must stay queued.
  if (!localValues.getValue(QUEUED_RESULTS).includes(result)) return;

  if (rejection === null || result.isDeleted) {
    await removeQueuedResult(localValues, result.id);
    return;
  }
  if (result.assessmentResult) await store.saveRecord('assessmentResults', result.assessmentResult);
  await saveQueuedResult(localValues, { ...result, rejection });
}
