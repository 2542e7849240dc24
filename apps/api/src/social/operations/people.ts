import { ALL_ROWS, MAX_BLOCK_COUNT, type Person } from '@fettle/domain/social';
import { requireProfile } from './access.ts';
import { cancelOpenDuels, listMemberIds } from './duels.ts';
import { createSocialError } from './errors.ts';
import { type RequestScope, runWithLocks } from './scope.ts';

async function isNameVisible(
  { store, userId, currentTime }: RequestScope,
  personId: string,
): Promise<boolean> {
  if (await store.isFriend(userId, personId)) return true;
  if (await store.hasBlock(userId, personId)) return true;
  const duels = await store.listDuels(userId, currentTime, ALL_ROWS);
  return duels.some((duel) => listMemberIds(duel).includes(personId));
}

/** Returns another person whose name the caller can read: a friend, a rival or a blocked person. */
export async function requirePerson(scope: RequestScope, personId: string): Promise<Person> {
  const person = await scope.store.findProfile(personId);
  if (!person || personId === scope.userId || !(await isNameVisible(scope, personId))) {
    throw createSocialError('person_not_found');
  }
  return person;
}

export function blockPerson(request: RequestScope, personId: string): Promise<void> {
  return runWithLocks(request, [request.userId, personId], async (scope) => {
    const { store, userId } = scope;
    await requireProfile(scope);
    await requirePerson(scope, personId);
    const blockedPeople = await store.listBlockedPeople(userId);
    if (blockedPeople.some((person) => person.userId === personId)) return;
    if (blockedPeople.length >= MAX_BLOCK_COUNT) throw createSocialError('block_limit');

    await store.insertBlock(userId, personId);
    await store.deleteFriendship(userId, personId);
    await cancelOpenDuels(scope, personId);
  });
}

export async function listDeletedUserIds(
  { store }: RequestScope,
  userIds: string[],
): Promise<string[]> {
  const activeIds = new Set(await store.listActiveUserIds(userIds));
  return userIds.filter((userId) => !activeIds.has(userId));
}
