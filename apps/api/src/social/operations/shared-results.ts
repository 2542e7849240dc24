import {
  buildListPage,
  getPageRange,
  getSharedResultFilter,
  type ListPage,
  redactSharedResult,
  type SharedResult,
} from '@fettle/domain/social';
import { createSocialError } from '../errors.ts';
import { requireMembership } from './access.ts';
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
