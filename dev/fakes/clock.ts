import type { Clock } from '@fettle/domain/common';

/** The system time plus an offset. */
export class FakeClock implements Clock {
  private offsetMs = 0;

  getCurrentTime(): Date {
    return new Date(Date.now() + this.offsetMs);
  }

  /** Moves the time forward without running timers, as happens while a phone is locked. */
  advanceTime(durationMs: number): void {
    this.offsetMs += durationMs;
  }
}
