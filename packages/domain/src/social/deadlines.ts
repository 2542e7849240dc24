import { addHours } from 'date-fns/addHours';
import type { Instant } from '../common/index.ts';

/** How long after a deadline the server accepts a result that was recorded before it. */
export const GRACE_PERIOD_HOURS = 48;

/** A result without `recordedAt` counts as recorded at `arrivalTime`. */
export function isResultOnTime(
  deadline: Instant,
  arrivalTime: Instant,
  recordedAt: Instant = arrivalTime,
): boolean {
  // The phone's clock, which sets `recordedAt`, can be ahead of the server's.
  if (arrivalTime < deadline) return true;
  return (
    recordedAt < deadline && arrivalTime < addHours(deadline, GRACE_PERIOD_HOURS).toISOString()
  );
}
