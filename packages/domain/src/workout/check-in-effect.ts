import type { LocalDate } from '../common/index.ts';
import { getDayCheckIns, type PlanDraft, setDayCheckIns } from '../planning/index.ts';
import type { CheckIn, PrescribedIntensity } from '../training-records/index.ts';

export const ALREADY_LIGHTEST_MESSAGE = 'Today’s session is already at its lightest';

export function hasCheckInEffect(
  checkIn: CheckIn,
  intensity: PrescribedIntensity | undefined,
): boolean {
  return checkIn !== 'tired' || intensity !== 'low';
}

/** Applies a change of a session's check-ins to `date`, so that a later workout has them too. */
export function updateDayCheckIns(
  plan: PlanDraft,
  date: LocalDate,
  previousCheckIns: readonly CheckIn[],
  checkIns: readonly CheckIn[],
): PlanDraft {
  const others = getDayCheckIns(plan, date).filter(
    (checkIn) => !previousCheckIns.includes(checkIn),
  );
  return setDayCheckIns(plan, date, [...others, ...checkIns]);
}
