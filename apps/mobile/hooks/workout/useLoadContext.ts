import type { LoadContext } from '@fettle/domain/loads';
import type { CheckIn } from '@fettle/domain/training-records';
import { useToday } from '../useClock.ts';
import { useRecords } from '../useRecords.ts';
import { useCatalog } from './useCatalog.ts';
import { useMember } from './useMember.ts';
import { useTrainingHistory } from './useTrainingHistory.ts';

export function useLoadContext(checkIns: readonly CheckIn[] = []): LoadContext {
  return {
    member: useMember(),
    today: useToday(),
    checkIns,
    catalog: useCatalog(),
    history: useTrainingHistory(),
    calibrations: useRecords('calibrations'),
    settings: useRecords('exerciseSettings'),
  };
}
