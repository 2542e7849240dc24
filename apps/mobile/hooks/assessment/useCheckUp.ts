import {
  type CheckUp,
  type CheckUpStep,
  type FitnessDomain,
  type FitnessTest,
  isCheckUpExpired,
  listCheckUpSteps,
  listPendingTests,
} from '@fettle/domain/assessment';
import { useServices } from '../../providers/services-context.ts';
import type { LocalValue } from '../../storage/local-value-store.ts';
import { useToday } from '../useClock.ts';
import { useLocalValue } from '../useLocalValue.ts';
import { useAssessmentOverview } from './useAssessmentOverview.ts';

const STORED_CHECK_UP: LocalValue<CheckUp | null> = { key: 'check-up', defaultValue: null };

export interface CheckUpController {
  isStarted: boolean;
  steps: CheckUpStep[];
  pendingTests: FitnessTest[];
  startCheckUp: () => Promise<void>;
  skipDomain: (domain: FitnessDomain) => Promise<void>;
  endCheckUp: () => Promise<void>;
}

export function useCheckUp(): CheckUpController {
  const { clock } = useServices();
  const today = useToday();
  const { statuses } = useAssessmentOverview();
  const [storedCheckUp, setCheckUp] = useLocalValue(STORED_CHECK_UP);
  const checkUp = storedCheckUp && !isCheckUpExpired(storedCheckUp, today) ? storedCheckUp : null;
  const steps = listCheckUpSteps(statuses, checkUp);

  return {
    isStarted: checkUp !== null,
    steps,
    pendingTests: listPendingTests(steps),
    startCheckUp: () =>
      setCheckUp({ startedAt: clock.getCurrentTime().toISOString(), skippedDomains: [] }),
    async skipDomain(domain) {
      if (!checkUp) return;
      await setCheckUp({ ...checkUp, skippedDomains: [...checkUp.skippedDomains, domain] });
    },
    endCheckUp: () => setCheckUp(null),
  };
}
