import type { Account } from '@fettle/domain/auth';
import { CHECKPOINT_KEY } from './checkpoint.ts';
import { KEY_PREFIX, type KeyValueStore } from './key-value-store.ts';
import { UserStorage } from './user-storage.ts';

const EMAIL_KEY = 'retained-email';

export async function eraseUserData(keyValueStore: KeyValueStore, userId: string): Promise<void> {
  const storage = new UserStorage(keyValueStore, userId);
  // Without its checkpoint, a partly erased replica is downloaded again in full.
  await storage.removeKeys([CHECKPOINT_KEY]);
  await storage.removeKeys(await storage.listKeys());
}

/** Labels the data that stays on the phone after the token of `account` has expired. */
export function retainUserData(keyValueStore: KeyValueStore, account: Account): Promise<void> {
  return new UserStorage(keyValueStore, account.id).writeValue(EMAIL_KEY, account.email);
}

/** Erases the data that was retained for `email`, except that of its current account. */
export async function eraseRetainedData(
  keyValueStore: KeyValueStore,
  email: string,
  currentUserId?: string,
): Promise<void> {
  const keySuffix = `:${EMAIL_KEY}`;
  const userIds = (await keyValueStore.getAllKeys())
    .filter((key) => key.endsWith(keySuffix))
    .map((key) => key.slice(KEY_PREFIX.length, -keySuffix.length));
  for (const userId of userIds) {
    const retainedEmail = await new UserStorage(keyValueStore, userId).readValue(EMAIL_KEY);
    if (retainedEmail === email && userId !== currentUserId)
      await eraseUserData(keyValueStore, userId);
  }
}
