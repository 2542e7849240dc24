import {
  type CheckUp,
  type CheckUpStep,
  type FitnessDomain,
  type FitnessTest,
  isCheckUpExpired,
  listCheckUpSteps,
  listPendingTests,
} from '@fettle/domain/assessment';
import { useUserSession } from '../../providers/auth-context.ts';
import { useServices } from '../../providers/services-context.ts';
import type { LocalValue } from '../../storage/local-value-store.ts';
import { useToday } from '../useClock.ts';
import { useLocalValue } from '../useLocalValue.ts';
import { useAssessmentOverview } from './useAssessmentOverview.ts';

const STORED_CHECK_UP: LocalValue<CheckUp | null> = { key: 'check-up', defaultValue: null };

export interface CheckUpController {
  isStarted: boolean;
  hasResults: boolean;
  steps: CheckUpStep[];
  pendingTests: FitnessTest[];
  startCheckUp: () => Promise<void>;
  skipDomain: (domain: FitnessDomain) => Promise<void>;
  /** Resolves to the id of the report, or to `null` if nothing was tested. */
  endCheckUp: () => Promise<string | null>;
}

export function useCheckUp(): CheckUpController {
  const { store } = useUserSession();
  const { clock, generateId } = useServices();
  const today = useToday();
  const { statuses } = useAssessmentOverview();
  const [storedCheckUp, setCheckUp] = useLocalValue(STORED_CHECK_UP);
  const checkUp = storedCheckUp && !isCheckUpExpired(storedCheckUp, today) ? storedCheckUp : null;
  const steps = listCheckUpSteps(statuses, checkUp);
  const hasResults = steps.some((step) => step.state === 'done');

  /** Stores the record at the start, so that a check-up that expires still has a report. */
  async function startCheckUp(): Promise<void> {
    const startedAt = clock.getCurrentTime().toISOString();
    await store.saveRecord('checkUps', { id: generateId(), startedAt, endedAt: null });
    await setCheckUp({ startedAt, skippedDomains: [] });
  }

  async function endCheckUp(): Promise<string | null> {
    if (!checkUp) return null;
    const { startedAt } = checkUp;
    const record = store.getRecords('checkUps').find((item) => item.startedAt === startedAt);
    const id = record?.id ?? generateId();
    const endedAt = clock.getCurrentTime().toISOString();
    await store.saveRecord('checkUps', { id, startedAt, endedAt });
    await setCheckUp(null);
    return hasResults ? id : null;
  }

  return {
    isStarted: checkUp !== null,
    hasResults,
    steps,
    pendingTests: listPendingTests(steps),
    startCheckUp,
    async skipDomain(domain) {
      if (!checkUp) return;
      await setCheckUp({ ...checkUp, skippedDomains: [...checkUp.skippedDomains, domain] });
    },
    endCheckUp,
  };
}
