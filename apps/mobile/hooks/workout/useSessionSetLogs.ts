import { getMonth } from '@fettle/domain/common';
import type { SetLog, TrainingSession } from '@fettle/domain/training-records';
import { replaceEqualDeep } from '@tanstack/react-query';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { useUserSession } from '../../providers/auth-context.ts';
import type { RecordStore } from '../../storage/record-store.ts';
import { useErrorBoundary } from '../useRecords.ts';

type SetLogSelector = (sessions: readonly TrainingSession[]) => readonly SetLog[] | undefined;

/** Creates a selector whose result keeps its identity while the selected set logs are equal. */
function createSetLogSelector(store: RecordStore): SetLogSelector {
  let cachedSetLogs: readonly SetLog[] = [];
  return (sessions) => {
    const sessionIds = new Set(sessions.map((session) => session.id));
    const setLogs: SetLog[] = [];
    for (const month of new Set(sessions.map((session) => getMonth(session.date)))) {
      const partition = store.getPartition('setLogs', month);
      if (!partition) return undefined;
      setLogs.push(...partition.filter((set) => sessionIds.has(set.sessionId)));
    }
    cachedSetLogs = replaceEqualDeep(cachedSetLogs, setLogs);
    return cachedSetLogs;
  };
}

/** Returns the set logs of `sessions`, or `undefined` while their months are read from storage. */
export function useSessionSetLogs(
  sessions: readonly TrainingSession[],
): readonly SetLog[] | undefined {
  const { store } = useUserSession();
  const throwError = useErrorBoundary();
  const [selectSetLogs] = useState(() => createSetLogSelector(store));
  const setLogs = useSyncExternalStore(store.subscribe, () => selectSetLogs(sessions));

  useEffect(() => {
    if (setLogs) return;
    for (const { date } of sessions) {
      store.loadRecords('setLogs', { from: date, to: date }).catch(throwError);
    }
  }, [setLogs, sessions, store, throwError]);
  return setLogs;
}
