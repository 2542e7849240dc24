import type { LoadContext } from '@fettle/domain/loads';
import type { CheckIn } from '@fettle/domain/training-records';
import { createContext, use } from 'react';
import { useToday } from '../useClock.ts';
import { useRecords } from '../useRecords.ts';
import { useCatalog } from './useCatalog.ts';
import { useMember } from './useMember.ts';
import { useTrainingHistory } from './useTrainingHistory.ts';

/** The check-ins of the session on screen. They select the weights of its location. */
export const SessionCheckInsContext = createContext<readonly CheckIn[]>([]);

/** `checkIns` defaults to those of the session on screen. */
export function useLoadContext(checkIns?: readonly CheckIn[]): LoadContext {
  const sessionCheckIns = use(SessionCheckInsContext);
  return {
    member: useMember(),
    today: useToday(),
    checkIns: checkIns ?? sessionCheckIns,
    catalog: useCatalog(),
    history: useTrainingHistory(),
    calibrations: useRecords('calibrations'),
    settings: useRecords('exerciseSettings'),
  };
}
