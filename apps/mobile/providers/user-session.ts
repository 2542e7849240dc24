import type { Account, Credentials } from '@fettle/domain/auth';
import { ApiClient, type ApiError } from '../api/client.ts';
import { SyncClient } from '../api/sync-client.ts';
import { LocalValueStore } from '../storage/local-value-store.ts';
import { migrateStorage } from '../storage/migrations.ts';
import { RecordStore } from '../storage/record-store.ts';
import { Replica } from '../storage/replica.ts';
import { SyncStore } from '../storage/sync-store.ts';
import { UserStorage } from '../storage/user-storage.ts';
import type { AppServices } from './services/app-services.ts';

/** The stores and clients of the signed-in user. */
export interface UserSession {
  account: Account;
  api: ApiClient;
  storage: UserStorage;
  store: RecordStore;
  localValues: LocalValueStore;
  syncStore: SyncStore;
  syncClient: SyncClient;
}

export async function openUserSession(
  {
    apiUrl,
    fetch,
    clock,
    keyValueStore,
  }: Pick<AppServices, 'apiUrl' | 'fetch' | 'clock' | 'keyValueStore'>,
  { account, token }: Credentials,
  onErrorResponse?: (error: ApiError) => void,
): Promise<UserSession> {
  const storage = new UserStorage(keyValueStore, account.id);
  await migrateStorage(storage);
  const storedKeys = await storage.listKeys();
  const [replica, localValues] = await Promise.all([
    Replica.open(storage, storedKeys),
    LocalValueStore.open(storage, storedKeys),
  ]);
  const api = new ApiClient({ apiUrl, fetch, token, onErrorResponse });
  const store = new RecordStore(replica, clock);
  const syncStore = new SyncStore(replica);
  const syncClient = new SyncClient(syncStore, api, clock);
  return { account, api, storage, store, localValues, syncStore, syncClient };
}
