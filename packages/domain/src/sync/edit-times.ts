import type { Instant } from '../common/index.ts';

export const EARLIEST_TIME: Instant = '1970-01-01T00:00:00.000Z';

/** An edit from a phone whose clock is ahead counts as made when the server receives it. */
export function capEditTime(editTime: Instant, currentTime: Instant): Instant {
  return editTime > currentTime ? currentTime : editTime;
}

/** A stored time in the future comes from a wrong clock, so it must lose every conflict. */
export function resetFutureTime(storedTime: Instant, currentTime: Instant): Instant {
  return storedTime > currentTime ? EARLIEST_TIME : storedTime;
}
