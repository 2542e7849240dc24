import {
  ALL_ROWS,
  buildListPage,
  getPageRange,
  getSharedResultFilter,
  type ListPage,
  type MemberProgress,
  redactSharedResult,
  type SharedResult,
} from '@fettle/domain/social';
import { requireMembership, requireOwnership } from './access.ts';
import { createSocialError } from './errors.ts';
import { type RequestScope, runWithLocks } from './scope.ts';

interface ShareTarget {
  resultId: string;
  groupId: string;
}

export function shareResult(request: RequestScope, target: ShareTarget): Promise<void> {
  return runWithLocks(request, [target.groupId], async (scope) => {
    const { store, userId } = scope;
    await requireMembership(scope, target.groupId);
    if (!(await store.hasResult(userId, target.resultId))) {
      throw createSocialError('result_not_found');
    }
    await store.saveShare({ ...target, userId });
  });
}

export async function unshareResult(scope: RequestScope, target: ShareTarget): Promise<void> {
  await requireMembership(scope, target.groupId);
  await scope.store.deleteShare({ ...target, userId: scope.userId });
}

export async function getSharedResultsPage(
  scope: RequestScope,
  groupId: string,
  offset: number,
): Promise<ListPage<SharedResult>> {
  const filter = getSharedResultFilter(await requireMembership(scope, groupId), scope.userId);
  const results = await scope.store.listSharedResults(filter, getPageRange(offset));
  return buildListPage(results.map(redactSharedResult), offset);
}

/** Each member has their newest result of each test and variant. */
export async function getProgressPage(
  scope: RequestScope,
  groupId: string,
  { search, offset }: { search: string; offset: number },
): Promise<ListPage<MemberProgress>> {
  await requireOwnership(scope, groupId);
  const members = await scope.store.listSharingMembers(groupId, search, getPageRange(offset));
  const memberIds = members.map(({ userId }) => userId);
  const results = await scope.store.listLatestResults(groupId, memberIds);
  const rows = members.map((member) => ({
    ...member,
    results: results.filter(({ userId }) => userId === member.userId).map(redactSharedResult),
  }));
  return buildListPage(rows, offset);
}

export async function getMemberProgress(
  scope: RequestScope,
  groupId: string,
  userId: string,
): Promise<MemberProgress> {
  const { store } = scope;
  await requireOwnership(scope, groupId);
  const profile = await store.findProfile(userId);
  if (!profile || !(await store.isMember(groupId, userId))) {
    throw createSocialError('person_not_found');
  }
  const results = await store.listSharedResults({ groupId, userId }, ALL_ROWS);
  return { userId, displayName: profile.displayName, results: results.map(redactSharedResult) };
}
