import { getFitnessTest, isPlausibleTestValue } from '@fettle/domain/assessment';
import { listKeys } from '@fettle/domain/common';
import {
  buildListPage,
  type ChallengeEntry,
  type ChallengeEntryKey,
  type ChallengeEntryRequest,
  type ChallengeRequest,
  type ChallengeView,
  findEntryErrorCode,
  getChallengePhase,
  getPageRange,
  isCameraTest,
  MAX_OPEN_CHALLENGE_COUNT,
  type RankingsPage,
  type RankingsQuery,
  redactBlockedName,
} from '@fettle/domain/social';
import { requireOwnership } from './access.ts';
import { createSocialError } from './errors.ts';
import { buildNotice } from './notices.ts';
import { type RequestScope, runWithLocks } from './scope.ts';

export async function requireChallenge(
  { store, userId }: RequestScope,
  challengeId: string,
): Promise<ChallengeView> {
  const challenge = await store.findChallenge(challengeId);
  if (!challenge || !(await store.isMember(challenge.groupId, userId))) {
    throw createSocialError('challenge_not_found');
  }
  return challenge;
}

/** Locks the challenge's group, then passes the challenge as read under that lock. */
async function runWithChallengeLock<Result>(
  request: RequestScope,
  challengeId: string,
  operation: (scope: RequestScope, challenge: ChallengeView) => Promise<Result>,
): Promise<Result> {
  const { groupId } = await requireChallenge(request, challengeId);
  return runWithLocks(request, [groupId], async (scope) =>
    operation(scope, await requireChallenge(scope, challengeId)),
  );
}

/** Returns the stored challenge that has all of `fields` if there is one, so a retry is safe. */
export function createChallenge(
  request: RequestScope,
  fields: ChallengeRequest,
): Promise<ChallengeView> {
  return runWithLocks(request, [fields.groupId], async (scope) => {
    const { store, userId, currentTime } = scope;
    await requireOwnership(scope, fields.groupId);
    if (getChallengePhase(fields, currentTime) === 'ended') {
      throw createSocialError('challenge_ended');
    }
    const openChallenges = await store.listChallengesEndingAfter(userId, currentTime);
    const storedChallenge = openChallenges.find((challenge) =>
      listKeys(fields).every((fieldName) => challenge[fieldName] === fields[fieldName]),
    );
    if (storedChallenge) return storedChallenge;

    const openCount = openChallenges.filter(({ groupId }) => groupId === fields.groupId).length;
    if (openCount >= MAX_OPEN_CHALLENGE_COUNT) throw createSocialError('challenge_limit');

    const id = crypto.randomUUID();
    await store.insertChallenge({ ...fields, id });
    return requireChallenge(scope, id);
  });
}

export function deleteChallenge(request: RequestScope, challengeId: string): Promise<void> {
  return runWithChallengeLock(request, challengeId, async (scope, { groupId }) => {
    await requireOwnership(scope, groupId);
    await scope.store.deleteChallenge(challengeId);
  });
}

/** A repeated `fields.id` returns the stored entry unchanged. */
export function submitEntry(
  request: RequestScope,
  challengeId: string,
  { recordedAt, ...fields }: ChallengeEntryRequest,
): Promise<ChallengeEntry> {
  return runWithChallengeLock(request, challengeId, async (scope, challenge) => {
    const { store, userId, currentTime } = scope;
    const entries = await store.listEntries(userId, challengeId);
    const storedEntry = entries.find(({ id }) => id === fields.id);
    if (storedEntry) return storedEntry;

    const errorCode = findEntryErrorCode(challenge, entries.length, currentTime, recordedAt);
    if (errorCode) throw createSocialError(errorCode);
    if (!isPlausibleTestValue(challenge.testCode, fields.value)) {
      throw createSocialError('implausible_value');
    }

    const entry: ChallengeEntry = {
      ...fields,
      cameraVerified: fields.cameraVerified && isCameraTest(getFitnessTest(challenge.testCode)),
      challengeId,
      groupId: challenge.groupId,
      userId,
      submittedAt: currentTime,
    };
    await store.saveEntry(entry);
    return entry;
  });
}

export function updateEntrySharing(
  request: RequestScope,
  { challengeId, entryId }: { challengeId: string; entryId: string },
  shared: boolean,
): Promise<ChallengeEntry> {
  return runWithChallengeLock(request, challengeId, async ({ store, userId }) => {
    const entries = await store.listEntries(userId, challengeId);
    const storedEntry = entries.find(({ id }) => id === entryId);
    if (!storedEntry) throw createSocialError('entry_not_found');

    const entry = { ...storedEntry, shared };
    await store.saveEntry(entry);
    return entry;
  });
}

/** A member can delete any entry of their own. The owner can delete another's shared entry. */
export function deleteEntry(request: RequestScope, key: ChallengeEntryKey): Promise<void> {
  const { challengeId, userId: authorId } = key;
  return runWithChallengeLock(request, challengeId, async (scope, { groupId, name }) => {
    const { store } = scope;
    if (authorId !== scope.userId) {
      await requireOwnership(scope, groupId);
      const entries = await store.listEntries(authorId, challengeId);
      if (!entries.some(({ id, shared }) => id === key.id && shared)) return;
      await store.insertNotice({ ...buildNotice(scope, 'entryRemoved', name), userId: authorId });
    }
    await store.deleteEntry(key);
  });
}

export async function getRankingsPage(
  scope: RequestScope,
  challengeId: string,
  { board, units, offset }: RankingsQuery,
): Promise<RankingsPage> {
  const { testCode } = await requireChallenge(scope, challengeId);
  const { higherIsBetter, displayUnits } = getFitnessTest(testCode);
  const { rows, rowCount, ownRow } = await scope.store.getRanking({
    challengeId,
    viewerId: scope.userId,
    board,
    higherIsBetter,
    unit: displayUnits[units],
    ...getPageRange(offset),
  });
  const blockedPeople = await scope.store.listBlockedPeople(scope.userId);
  const redactedRows = rows.map((row) => redactBlockedName(row, blockedPeople));
  return { ...buildListPage(redactedRows, offset), rowCount, ownRow };
}
