import {
  type Change,
  type CollectionName,
  findParent,
  mergeBatch,
  PULL_PAGE_VERSION_COUNT,
  type PullResponse,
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
  private latestVersion = 0;

  listRecords<Name extends CollectionName>(collection: Name): RecordOf<Name>[] {
    return [...this.state.records.values()].flatMap((change) =>
      change.type === 'upsert' && change.collection === collection
        ? [change.record as RecordOf<Name>]
        : [],
    );
  }

  async pushChanges(inputs: unknown[]): Promise<PushResponse> {
    const { writes, rejections } = await mergeBatch(inputs, async () => this.state);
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
    return { rejections };
  }

  pullChanges(cursor: number): PullResponse {
    const startCursor = cursor > this.latestVersion ? 0 : cursor;
    const endCursor = Math.min(this.latestVersion, startCursor + PULL_PAGE_VERSION_COUNT);
    const changes: Change[] = [];
    for (const [key, version] of this.versionsByKey) {
      const change = version > startCursor && version <= endCursor ? this.findChange(key) : null;
      if (change) changes.push(change);
    }
    return { changes, cursor: endCursor, hasMore: endCursor < this.latestVersion };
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
