import type { TrainingSession } from '@fettle/domain/training-records';
import { useMemo, useSyncExternalStore } from 'react';
import { useUserSession } from '../../providers/auth-context.ts';
import { isKnownEmptySession } from '../../storage/empty-sessions.ts';

/** Omits the finished `sessions` that have no sets. Logging a set keeps the result's identity. */
export function useNonEmptySessions(
  sessions: readonly TrainingSession[] | undefined,
): readonly TrainingSession[] | undefined {
  const { store } = useUserSession();
  const joinedEmptyIds = useSyncExternalStore(store.subscribe, () =>
    (sessions ?? [])
      .filter((session) => isKnownEmptySession(store, session))
      .map(({ id }) => id)
      .join(),
  );
  return useMemo(
    () => sessions?.filter(({ id }) => !joinedEmptyIds.includes(id)),
    [sessions, joinedEmptyIds],
  );
}
