import type { Instant } from '@fettle/domain/common';
import type { SocialStore } from './store.ts';

/** The store, the caller and the server time of one request. */
export interface RequestScope {
  store: SocialStore;
  userId: string;
  currentTime: Instant;
}

/**
 * Runs `operation` in a transaction. A write locks the id of the group that it changes, and the id
 * of each user whose memberships, friends or duels it adds to or changes.
 */
export function runWithLocks<Result>(
  scope: RequestScope,
  lockIds: string[],
  operation: (scope: RequestScope) => Promise<Result>,
): Promise<Result> {
  return scope.store.runTransaction(lockIds, (store) => operation({ ...scope, store }));
}
