import type { Clock } from '@fettle/domain/common';
import {
  type Change,
  MAX_PUSH_CHANGE_COUNT,
  type PullResponse,
  type PushRequest,
  type PushResponse,
} from '@fettle/domain/sync';
import type { Batch } from '../storage/change-queue.ts';
import type { RejectedChange } from '../storage/rejected-changes.ts';
import type { SyncStore } from '../storage/sync-store.ts';
import { type ApiClient, hasErrorCode } from './client.ts';

const REQUEST_TIMEOUT_MS = 60_000;

/** The phone's side of the sync protocol. */
export class SyncExchange {
  private readonly store: SyncStore;
  private readonly api: ApiClient;
  private readonly clock: Clock;
  private readonly changesSentEarly = new WeakSet<Change>();
  /** From before this launch. The server may have been upgraded since. */
  private readonly earlierRejections: ReadonlySet<RejectedChange>;

  constructor(store: SyncStore, api: ApiClient, clock: Clock) {
    this.store = store;
    this.api = api;
    this.clock = clock;
    this.earlierRejections = new Set(store.getCheckpoint().rejectedChanges);
  }

  /** Pushes the whole queue and pulls every page. Rejects if a request or a write fails. */
  async exchangeChanges(): Promise<void> {
    try {
      await this.runRoundTrips();
    } catch (error) {
      if (hasErrorCode(error, 'history_diverged')) await this.store.startReconciliation();
      else if (hasErrorCode(error, 'storage_full')) await this.syncWithoutUpserts();
      else throw error;
      await this.runRoundTrips();
    }
    await this.retryEarlierRejections();
  }

  /** Runs after the queue has been sent, because a queued change supersedes a rejected one. */
  private async retryEarlierRejections(): Promise<void> {
    const rejectedChanges = this.store
      .getCheckpoint()
      .rejectedChanges.filter((rejected) => this.earlierRejections.has(rejected));
    if (rejectedChanges.length === 0) return;
    await this.store.retryRejectedChanges(rejectedChanges);
    await this.runRoundTrips();
  }

  private async runRoundTrips(
    getNextBatch = (): Batch | null => this.store.getNextBatch(),
  ): Promise<void> {
    let isCurrent = false;
    for (let batch = getNextBatch(); batch || !isCurrent; batch = getNextBatch()) {
      isCurrent = batch ? await this.pushBatch(batch) : await this.pullPage();
    }
  }

  /** Resolves to whether the phone has every change of the server. */
  private async pushBatch(batch: Batch): Promise<boolean> {
    const { cursor, commitId } = this.store.getCheckpoint();
    const { changes } = batch;
    const isLastBatch = changes.length === this.store.countPendingChanges();
    const response = await this.sendPush({
      changes,
      commitId,
      cursor: isLastBatch ? cursor : undefined,
    });
    await this.store.acknowledgeBatch(batch, response);
    return response.page ? this.applyPage(cursor, response.page) : false;
  }

  /** Resolves to whether the phone has every change of the server. */
  private async pullPage(): Promise<boolean> {
    const { cursor, commitId } = this.store.getCheckpoint();
    const path = `/sync?cursor=${cursor}${commitId ? `&commitId=${commitId}` : ''}`;
    const options = { timeoutMs: REQUEST_TIMEOUT_MS };
    return this.applyPage(cursor, await this.api.sendRequest<PullResponse>('GET', path, options));
  }

  private async applyPage(requestCursor: number, page: PullResponse): Promise<boolean> {
    const wasServerRestored = page.cursor < requestCursor;
    if (wasServerRestored) {
      await this.store.startReconciliation();
      return false;
    }
    await this.store.applyPage(requestCursor, page, this.clock.getCurrentTime().toISOString());
    return !page.hasMore && this.store.getCheckpoint().cursor === page.cursor;
  }

  /** Sends deletions and profile edits ahead of the queue that a full account blocks, and pulls. */
  private async syncWithoutUpserts(): Promise<void> {
    const changes = this.store
      .listPendingChanges()
      .filter((change) => change.type !== 'upsert' && !this.changesSentEarly.has(change))
      .slice(0, MAX_PUSH_CHANGE_COUNT);
    if (changes.length > 0) await this.sendPush({ changes });
    for (const change of changes) this.changesSentEarly.add(change);
    await this.runRoundTrips(() => null);
  }

  private sendPush(body: PushRequest): Promise<PushResponse> {
    return this.api.sendRequest('PUT', '/sync', { body, timeoutMs: REQUEST_TIMEOUT_MS });
  }
}
