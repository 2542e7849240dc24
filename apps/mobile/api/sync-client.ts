import type { Clock } from '@fettle/domain/common';
import { Observable } from '../storage/observable.ts';
import type { SyncStore } from '../storage/sync-store.ts';
import { type ApiClient, hasErrorCode } from './client.ts';
import { SyncExchange } from './sync-exchange.ts';

const WRITE_DELAY_MS = 1000;
/** For a workout in progress. Finishing it or leaving the app syncs at once. */
const PROGRESS_DELAY_MS = 20 * 60_000;
const MIN_REFRESH_INTERVAL_MS = 5000;
const MIN_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 5 * 60_000;

/** Decides when to sync, and performs one run at a time. */
export class SyncClient extends Observable {
  private readonly store: SyncStore;
  private readonly clock: Clock;
  private readonly exchange: SyncExchange;
  private readonly timerIdsByDelay = new Map<number, ReturnType<typeof setTimeout>>();
  private failureCount = 0;
  private lastError: unknown;
  private lastStartTimeMs = 0;
  private isScheduling = false;
  private lastRun = Promise.resolve(true);
  private waitingRun: Promise<boolean> | null = null;

  constructor(store: SyncStore, api: ApiClient, clock: Clock) {
    super();
    this.store = store;
    this.clock = clock;
    this.exchange = new SyncExchange(store, api, clock);
  }

  /** Returns whether the last finished run failed. It stays `true` during a retry. */
  hasFailed(): boolean {
    return this.failureCount > 0;
  }

  /** Returns whether the last finished run failed because the account is over its quota. */
  isStorageFull(): boolean {
    return this.hasFailed() && hasErrorCode(this.lastError, 'storage_full');
  }

  /** Syncs now, after each write, and with backoff after a failure. Returns the stop function. */
  startScheduling(): () => void {
    this.isScheduling = true;
    const unsubscribe = this.store.subscribe(() => this.schedulePush());
    void this.runSync();
    return () => {
      this.isScheduling = false;
      this.cancelScheduledRuns();
      unsubscribe();
    };
  }

  /** Resolves to whether a run that started after this call succeeded. Never rejects. */
  runSync(): Promise<boolean> {
    this.waitingRun ??= this.lastRun.then(() => {
      this.waitingRun = null;
      return this.performRun();
    });
    this.lastRun = this.waitingRun;
    return this.waitingRun;
  }

  /** Syncs, unless a run has just started or a workout's progress is waiting for its delay. */
  refreshIfStale(): void {
    const elapsedMs = this.clock.getCurrentTime().getTime() - this.lastStartTimeMs;
    const isRecent = elapsedMs >= 0 && elapsedMs < MIN_REFRESH_INTERVAL_MS;
    if (!isRecent && !this.store.hasOnlyProgressPending()) void this.runSync();
  }

  private async performRun(): Promise<boolean> {
    this.cancelScheduledRuns();
    this.lastStartTimeMs = this.clock.getCurrentTime().getTime();
    try {
      await this.exchange.exchangeChanges();
      this.failureCount = 0;
      this.cancelScheduledRuns();
      this.schedulePush();
      return true;
    } catch (error) {
      this.cancelScheduledRuns();
      this.scheduleRun(Math.min(MAX_RETRY_DELAY_MS, MIN_RETRY_DELAY_MS * 2 ** this.failureCount));
      this.failureCount += 1;
      this.lastError = error;
      return false;
    } finally {
      this.notifyListeners();
    }
  }

  /** A write does not shorten a backoff delay. */
  private schedulePush(): void {
    if (this.hasFailed() || this.store.countPendingChanges() === 0) return;
    this.scheduleRun(this.store.hasOnlyProgressPending() ? PROGRESS_DELAY_MS : WRITE_DELAY_MS);
  }

  /** Leaves a timer of the same delay unchanged, so that further writes do not postpone it. */
  private scheduleRun(delayMs: number): void {
    if (!this.isScheduling || this.timerIdsByDelay.has(delayMs)) return;
    const timerId = setTimeout(() => void this.runSync(), delayMs);
    this.timerIdsByDelay.set(delayMs, timerId);
  }

  private cancelScheduledRuns(): void {
    for (const timerId of this.timerIdsByDelay.values()) clearTimeout(timerId);
    this.timerIdsByDelay.clear();
  }
}
