import { createHistoryDivergedError } from '@fettle/api/sync/errors';
import type { Clock } from '@fettle/domain/common';
import {
  type Change,
  type CollectionName,
  findParent,
  mergeBatch,
  PULL_PAGE_VERSION_COUNT,
  type PullQuery,
  type PullResponse,
  type PushRequest,
  type PushResponse,
  type RecordOf,
  type SyncState,
  toProfileChange,
} from '@fettle/domain/sync';

const PROFILE_KEY = 'profile';

/** The synced data of one user, with the version of each entry. */
export class FakeSyncLog {
  readonly state: SyncState = { profile: null, records: new Map() };
  private readonly versionsByKey = new Map<string, number>();
  private readonly commitIds: string[] = [];
  private readonly clock: Clock;
  private latestVersion = 0;

  constructor(clock: Clock) {
    this.clock = clock;
  }

  /** Returns a copy that later pushes do not change. */
  createBackup(): FakeSyncLog {
    return Object.assign(new FakeSyncLog(this.clock), {
      state: { ...this.state, records: new Map(this.state.records) },
      versionsByKey: new Map(this.versionsByKey),
      commitIds: [...this.commitIds],
      latestVersion: this.latestVersion,
    });
  }

  listRecords<Name extends CollectionName>(collection: Name): RecordOf<Name>[] {
    return [...this.state.records.values()].flatMap((change) =>
      change.type === 'upsert' && change.collection === collection
        ? [change.record as RecordOf<Name>]
        : [],
    );
  }

  async pushChanges({ changes, cursor, commitId }: PushRequest): Promise<PushResponse> {
    this.requireKnownCommit(commitId);
    if (cursor !== undefined && cursor > this.latestVersion) throw createHistoryDivergedError();

    const currentTime = this.clock.getCurrentTime().toISOString();
    const { writes, rejections } = await mergeBatch(changes, async () => this.state, currentTime);
    for (const [key, change] of writes.records) {
      this.state.records.set(key, change);
      this.versionsByKey.set(key, ++this.latestVersion);
    }
    for (const change of writes.records.values()) {
      if (change.type === 'delete') this.removeChildRecords(change.id);
    }
    if (writes.profile) {
      this.state.profile = writes.profile;
      this.versionsByKey.set(PROFILE_KEY, ++this.latestVersion);
    }
    this.commitIds.push(crypto.randomUUID());
    const page = cursor === undefined ? undefined : this.pullChanges({ cursor });
    return { rejections, commitId: this.commitIds.at(-1), page };
  }

  pullChanges({ cursor, commitId }: PullQuery): PullResponse {
    this.requireKnownCommit(commitId);
    const startCursor = cursor > this.latestVersion ? 0 : cursor;
    const endCursor = Math.min(this.latestVersion, startCursor + PULL_PAGE_VERSION_COUNT);
    const changes: Change[] = [];
    for (const [key, version] of this.versionsByKey) {
      const change = version > startCursor && version <= endCursor ? this.findChange(key) : null;
      if (change) changes.push(change);
    }
    const hasMore = endCursor < this.latestVersion;
    return { changes, cursor: endCursor, hasMore, commitId: this.commitIds.at(-1) };
  }

  private requireKnownCommit(commitId: string | undefined): void {
    if (commitId && !this.commitIds.includes(commitId)) throw createHistoryDivergedError();
  }

  private findChange(key: string): Change | null {
    if (key === PROFILE_KEY) return this.state.profile && toProfileChange(this.state.profile);
    return this.state.records.get(key) ?? null;
  }

  private removeChildRecords(parentId: string): void {
    for (const [key, change] of this.state.records) {
      if (
        change.type === 'upsert' &&
        findParent(change.collection, change.record)?.id === parentId
      ) {
        this.state.records.delete(key);
      }
    }
  }
}
