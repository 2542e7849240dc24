import { applySessionCheckIns, type CheckIn, type TrainingSession } from '@fettle/domain/workout';
import { useUserSession } from '../../providers/auth-context.ts';
import { updateSession } from './session-store.ts';
import { useLoadContextReader } from './useLoadContext.ts';

type ApplyCheckIns = (session: TrainingSession, checkIns: readonly CheckIn[]) => Promise<void>;

/** Returns a function that applies check-ins to the unlogged sets of a session in progress. */
export function useSessionCheckIns(): ApplyCheckIns {
  const { store } = useUserSession();
  const readLoadContext = useLoadContextReader();
  return async (session, checkIns) => {
    const context = await readLoadContext(checkIns);
    await updateSession(store, session, (stored) => applySessionCheckIns(stored, context));
  };
}
