import type { TrainingHistory } from '@fettle/domain/exercise-history';
import { useSyncExternalStore } from 'react';
import { useUserSession } from '../../providers/auth-context.ts';

export function useTrainingHistory(): TrainingHistory {
  const { store } = useUserSession();
  return useSyncExternalStore(store.subscribe, () => store.getTrainingHistory());
}
