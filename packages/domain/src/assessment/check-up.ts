import {
  countDaysBetween,
  type Instant,
  type LocalDate,
  sortByKey,
  toLocalDate,
} from '../common/index.ts';
import { type AssessedMember, selectTestProtocols } from './availability.ts';
import type { FitnessDomain, FitnessTest } from './fitness-test.ts';
import type { DomainStatus } from './overview.ts';
import type { AssessmentResult } from './schema.ts';

const MAX_CHECK_UP_AGE_DAYS = 14;

/** A check-up in progress. Any result since `startedAt` completes the step of its domain. */
export interface CheckUp {
  startedAt: Instant;
  skippedDomains: FitnessDomain[];
}

export type CheckUpStep =
  | { state: 'done'; domain: FitnessDomain; result: AssessmentResult }
  | { state: 'pending'; domain: FitnessDomain; test: FitnessTest }
  | { state: 'skipped' | 'unavailable'; domain: FitnessDomain };

export function isCheckUpExpired(
  { startedAt }: Pick<CheckUp, 'startedAt'>,
  today: LocalDate,
): boolean {
  return countDaysBetween(toLocalDate(startedAt), today) > MAX_CHECK_UP_AGE_DAYS;
}

function buildStep(status: DomainStatus, checkUp: CheckUp | null): CheckUpStep {
  const { domain, latestResult, preferredTest } = status;
  if (checkUp && latestResult && latestResult.takenAt >= checkUp.startedAt) {
    return { state: 'done', domain, result: latestResult };
  }
  if (!preferredTest) return { state: 'unavailable', domain };
  if (checkUp?.skippedDomains.includes(domain)) return { state: 'skipped', domain };
  return { state: 'pending', domain, test: preferredTest };
}

/** All-out tests follow the others, as they would raise a resting pulse. */
function getStepRank({ preferredTest }: DomainStatus): number {
  if (!preferredTest) return 2;
  return preferredTest.protocols[0].isAllOut ? 1 : 0;
}

export function listCheckUpSteps(
  statuses: readonly DomainStatus[],
  checkUp: CheckUp | null,
): CheckUpStep[] {
  return sortByKey(statuses, getStepRank).map((status) => buildStep(status, checkUp));
}

export function listPendingTests(steps: readonly CheckUpStep[]): FitnessTest[] {
  return steps.flatMap((step) => (step.state === 'pending' ? step.test : []));
}

/** Returns the equipment of the first protocol of each of `tests`, without duplicates. */
export function listTestEquipment(tests: readonly FitnessTest[], member: AssessedMember): string[] {
  const protocols = tests.flatMap((test) => selectTestProtocols(test, member).protocols[0] ?? []);
  return [...new Set(protocols.flatMap((protocol) => protocol.equipment))];
}
