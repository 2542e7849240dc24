import { assessmentResults, resultShares } from '@fettle/db';
import { and, eq } from 'drizzle-orm';
import type { ResultShareStore } from '../operations/store.ts';
import type { Executor } from './fragments.ts';
import {
  selectLatestResults,
  selectSharedResults,
  selectSharingMembers,
} from './shared-results.ts';

export function createResultShareStore(executor: Executor): ResultShareStore {
  return {
    async hasResult(userId, resultId) {
      // The row lock delays a concurrent deletion by sync until the share is committed.
      const rows = await executor
        .select({ id: assessmentResults.id })
        .from(assessmentResults)
        .where(and(eq(assessmentResults.userId, userId), eq(assessmentResults.id, resultId)))
        .for('key share');
      return rows.length > 0;
    },

    listShares: (userId, resultId) =>
      executor.query.resultShares.findMany({
        where: and(
          eq(resultShares.userId, userId),
          resultId === undefined ? undefined : eq(resultShares.resultId, resultId),
        ),
      }),

    listSharedResults: (filter, range) => selectSharedResults(executor, filter, range),

    listSharingMembers: (groupId, search, range) =>
      selectSharingMembers(executor, groupId, search, range),

    listLatestResults: (groupId, userIds) => selectLatestResults(executor, groupId, userIds),

    async saveShare(share) {
      await executor.insert(resultShares).values(share).onConflictDoNothing();
    },

    async deleteShare({ groupId, userId, resultId }) {
      await executor
        .delete(resultShares)
        .where(
          and(
            eq(resultShares.groupId, groupId),
            eq(resultShares.userId, userId),
            eq(resultShares.resultId, resultId),
          ),
        );
    },
  };
}
