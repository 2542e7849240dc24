import { EARLIEST_TIME, type ProfileChange } from '@fettle/domain/sync';
import type { UserStorage } from './user-storage.ts';

// The keys and names below are those of format 1, so they do not follow later code.

const DERIVED_SESSION_FIELDS = new Set(['knownCodes', 'previousBestScore', 'isPerformed']);

const FORMAT_1_COLLECTIONS = [
  'assessmentResults',
  'bodyScans',
  'calibrations',
  'exerciseSettings',
  'plans',
  'trainingSessions',
  'setLogs',
  'nutritionPlans',
  'foodLogs',
];

/** Each `queueKey` is fixed, for idempotence, and sorts after every entry of format 1. */
const MOVED_PREFERENCES = [
  { key: 'local:coach-listening', fieldName: 'isCoachListening', queueKey: 'queue:1000000000' },
  { key: 'local:coach-muted', fieldName: 'isCoachMuted', queueKey: 'queue:1000000001' },
];

async function removeDerivedSessionFields(storage: UserStorage, keys: string[]): Promise<void> {
  const sessionKeys = keys.filter((key) => /^(records:trainingSessions|queue):/.test(key));
  for (const key of sessionKeys) {
    await storage.rewriteValue(key, (name, value) =>
      DERIVED_SESSION_FIELDS.has(name) ? undefined : value,
    );
  }
}

/** Format 1 guessed the month of a collection that it lacked, and so could miss its deletions. */
async function removeGuessedPartitions(storage: UserStorage, keys: string[]): Promise<void> {
  const guessedKeys = keys.filter((key) => {
    const [prefix, collection = ''] = key.split(':');
    return prefix === 'records' && !FORMAT_1_COLLECTIONS.includes(collection);
  });
  if (guessedKeys.length === 0) return;
  await storage.rewriteValue('checkpoint', (name, value) => (name === 'cursor' ? 0 : value));
  await storage.removeKeys(guessedKeys);
}

async function movePreferencesToProfile(storage: UserStorage): Promise<void> {
  for (const { key, fieldName, queueKey } of MOVED_PREFERENCES) {
    const value = await storage.readValue(key);
    if (typeof value !== 'boolean') continue;
    // The time of the choice is unknown, so one that was made in the profile takes precedence.
    const change: ProfileChange = {
      type: 'profile',
      fields: { [fieldName]: value },
      updatedAt: EARLIEST_TIME,
    };
    await storage.writeValue(queueKey, [change]);
    await storage.removeKeys([key]);
  }
}

export async function migrateToFormat2(storage: UserStorage): Promise<void> {
  const keys = await storage.listKeys();
  await removeDerivedSessionFields(storage, keys);
  await removeGuessedPartitions(storage, keys);
  await movePreferencesToProfile(storage);
}
