import type { Clock } from '@fettle/domain/common';
import type { PullResponse, PushResponse } from '@fettle/domain/sync';
import { Observable } from '../storage/observable.ts';
import type { SyncStore } from '../storage/sync-store.ts';
import type { ApiClient } from './client.ts';

const REQUEST_TIMEOUT_MS = 60_000;
const WRITE_DEBOUNCE_MS = 1000;
const MIN_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 5 * 60_000;

/** Pushes the queue and pulls the server's changes, one run at a time. */
export class SyncClient extends Observable {
  private readonly store: SyncStore;
  private readonly api: ApiClient;
  private readonly clock: Clock;
  private failureCount = 0;
  private isScheduling = false;
  private timerId: ReturnType<typeof setTimeout> | undefined;
  private lastRun = Promise.resolve(true);
  private waitingRun: Promise<boolean> | null = null;

  constructor(store: SyncStore, api: ApiClient, clock: Clock) {
    super();
    this.store = store;
    this.api = api;
    this.clock = clock;
  }

  /** Returns whether the last finished run failed. It stays `true` during a retry. */
  hasFailed(): boolean {
    return this.failureCount > 0;
  }

  /** Syncs now, after each write, and with backoff after a failure. Returns the stop function. */
  startScheduling(): () => void {
    this.isScheduling = true;
    const unsubscribe = this.store.subscribe(() => {
      if (this.store.countPendingChanges() > 0) this.scheduleRun(WRITE_DEBOUNCE_MS);
    });
    void this.runSync();
    return () => {
      this.isScheduling = false;
      this.cancelScheduledRun();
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

  private async performRun(): Promise<boolean> {
    this.cancelScheduledRun();
    try {
      await this.pushQueue();
      await this.pullPages();
      this.failureCount = 0;
      return true;
    } catch {
      this.cancelScheduledRun();
      this.scheduleRun(Math.min(MAX_RETRY_DELAY_MS, MIN_RETRY_DELAY_MS * 2 ** this.failureCount));
      this.failureCount += 1;
      return false;
    } finally {
      this.notifyListeners();
    }
  }

  private async pushQueue(): Promise<void> {
    for (let batch = this.store.getNextBatch(); batch; batch = this.store.getNextBatch()) {
      const { rejections } = await this.api.sendRequest<PushResponse>('PUT', '/sync', {
        body: { changes: batch.changes },
        timeoutMs: REQUEST_TIMEOUT_MS,
      });
      await this.store.acknowledgeBatch(batch, rejections);
    }
  }

  private async pullPages(): Promise<void> {
    let isComplete = false;
    while (!isComplete) {
      const { cursor } = this.store.getCheckpoint();
      const page = await this.api.sendRequest<PullResponse>('GET', `/sync?cursor=${cursor}`, {
        timeoutMs: REQUEST_TIMEOUT_MS,
      });
      await this.store.applyPage(cursor, page, this.clock.getCurrentTime().toISOString());
      isComplete = !page.hasMore && this.store.getCheckpoint().cursor === page.cursor;
    }
  }

  /** Leaves an existing timer unchanged, so that a write does not shorten a backoff delay. */
  private scheduleRun(delayMs: number): void {
    if (this.isScheduling) this.timerId ??= setTimeout(() => void this.runSync(), delayMs);
  }

  private cancelScheduledRun(): void {
    clearTimeout(this.timerId);
    this.timerId = undefined;
  }
}
