import type { ChallengeEntryRequest, CompetitionResult, DuelView } from '@fettle/domain/social';
import type { LocalValue, LocalValueStore } from '../storage/local-value-store.ts';
import { ApiError } from './client.ts';
import type { SocialClient } from './social-client.ts';

/** With any other status, the same request can succeed later. */
const REJECTION_STATUSES: (number | null)[] = [400, 403, 404, 409, 422];

type ResultSubmission =
  | { type: 'duel'; duelId: string; result: CompetitionResult }
  | { type: 'entry'; challengeId: string; entry: ChallengeEntryRequest };

/** A duel result or a challenge entry that the server has not accepted yet. */
export interface QueuedResult {
  id: string;
  /** Identifies the result to the user: `22 push-ups against rower42`. */
  label: string;
  submission: ResultSubmission;
  /** The server's message, if it has rejected the result. */
  rejection: string | null;
}

export const QUEUED_RESULTS: LocalValue<QueuedResult[]> = {
  key: 'queued-results',
  defaultValue: [],
};

/** Adds `result`, or replaces the queued result that has the same id. */
export function saveQueuedResult(
  localValues: LocalValueStore,
  result: QueuedResult,
): Promise<void> {
  const otherResults = localValues.getValue(QUEUED_RESULTS).filter(({ id }) => id !== result.id);
  return localValues.setValue(QUEUED_RESULTS, [...otherResults, result]);
}

export function removeQueuedResult(localValues: LocalValueStore, resultId: string): Promise<void> {
  const otherResults = localValues.getValue(QUEUED_RESULTS).filter(({ id }) => id !== resultId);
  return localValues.setValue(QUEUED_RESULTS, otherResults);
}

/** Resolves to the rejection message, or `null` on success. Rejects if a retry can succeed. */
export async function sendSubmission(
  client: SocialClient,
  submission: ResultSubmission,
): Promise<string | null> {
  try {
    if (submission.type === 'duel')
      await client.submitDuelResult(submission.duelId, submission.result);
    else await client.submitEntry(submission.challengeId, submission.entry);
    return null;
  } catch (error) {
    if (error instanceof ApiError && REJECTION_STATUSES.includes(error.status))
      return error.message;
    throw error;
  }
}

function findQueuedDuelResult(
  results: readonly QueuedResult[],
  duelId: string,
): CompetitionResult | null {
  for (const { submission } of results) {
    if (submission.type === 'duel' && submission.duelId === duelId) return submission.result;
  }
  return null;
}

/** Returns `duel` as it will be once its queued result is accepted. */
export function applyQueuedResult(duel: DuelView, results: readonly QueuedResult[]): DuelView {
  return { ...duel, ownResult: duel.ownResult ?? findQueuedDuelResult(results, duel.id) };
}

/** Returns the id of the duel or the challenge. */
export function getTargetId({ submission }: QueuedResult): string {
  return submission.type === 'duel' ? submission.duelId : submission.challengeId;
}
