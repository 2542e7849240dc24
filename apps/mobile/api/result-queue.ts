import type { AssessmentResult } from '@fettle/domain/assessment';
import type { ChallengeEntryRequest, ResultRequest } from '@fettle/domain/social';
import type { LocalValue, LocalValueStore } from '../storage/local-value-store.ts';

type ResultSubmission =
  | { type: 'duel'; duelId: string; result: ResultRequest }
  | { type: 'entry'; challengeId: string; entry: ChallengeEntryRequest };

/** A duel result or a challenge entry that the server has not confirmed yet. */
export interface QueuedResult {
  /** The id of the duel or of the entry. */
  id: string;
  /** Identifies the result to the member: `22 push-ups against rower42`. */
  label: string;
  submission: ResultSubmission;
  /** Saved to the member's history if the server rejects `submission`. */
  assessmentResult?: AssessmentResult;
  /** The server's message, if it has rejected the result. */
  rejection: string | null;
  /** A deleted entry is sent as a deletion, because a request without a response can store it. */
  isDeleted?: boolean;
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

export function listPendingResults(results: readonly QueuedResult[]): QueuedResult[] {
  return results.filter(({ rejection, isDeleted }) => rejection === null && !isDeleted);
}

/** Returns the result or the deletion to send next. */
export function findNextResult(results: readonly QueuedResult[]): QueuedResult | undefined {
  return results.find(({ rejection }) => rejection === null);
}

export function findPendingDuelResult(
  results: readonly QueuedResult[],
  duelId: string,
): ResultRequest | undefined {
  for (const { submission } of listPendingResults(results)) {
    if (submission.type === 'duel' && submission.duelId === duelId) return submission.result;
  }
  return undefined;
}

/** Newest first. */
export function listPendingEntries(
  results: readonly QueuedResult[],
  challengeId: string,
): ChallengeEntryRequest[] {
  const entries: ChallengeEntryRequest[] = [];
  for (const { submission } of listPendingResults(results)) {
    if (submission.type === 'entry' && submission.challengeId === challengeId) {
      entries.unshift(submission.entry);
    }
  }
  return entries;
}

/** Returns the id of the duel or the challenge. */
export function getTargetId({ submission }: QueuedResult): string {
  return submission.type === 'duel' ? submission.duelId : submission.challengeId;
}
