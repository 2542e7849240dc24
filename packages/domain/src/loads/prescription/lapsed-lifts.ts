import { countDaysBetween } from '../../common/index.ts';
import { listCountedEntries } from '../../exercise-history/index.ts';
import type { Exercise } from '../../exercises/index.ts';
import type { PlanDraft } from '../../planning/index.ts';
import { findLatestCalibration } from '../available/calibration.ts';
import { findRestart, isFreshStart } from '../next-target/time-off.ts';
import type { LoadContext } from './context.ts';
import { listCalibratableLifts } from './key-lifts.ts';

function isLapsed({ code }: Exercise, { history, calibrations, today }: LoadContext): boolean {
  const session = listCountedEntries(history, code, today)[0]?.session;
  if (!session) return false;
  const calibration = findLatestCalibration(calibrations, code);
  if (calibration && calibration.at > session.startedAt) return false;
  return isFreshStart(findRestart(countDaysBetween(session.date, today)));
}

/** Returns a main lift of `plan` that was last done over a year ago, and not calibrated since. */
export function findLapsedLift(
  plan: Pick<PlanDraft, 'days'>,
  context: LoadContext,
): Exercise | undefined {
  const mainCodes = plan.days
    .flatMap(({ workout }) => workout?.exercises ?? [])
    .filter(({ role }) => role === 'main')
    .map(({ code }) => code);
  return listCalibratableLifts(context.member).find(
    (lift) => mainCodes.includes(lift.code) && isLapsed(lift, context),
  );
}
