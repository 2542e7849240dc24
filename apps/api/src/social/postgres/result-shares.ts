import { assessmentResults, profiles, resultShares } from '@fettle/db';
import { and, eq, inArray } from 'drizzle-orm';
import type { ResultShareStore } from '../operations/store.ts';
import { buildNameFilter, type Executor, NAME_ORDER, personColumns } from './fragments.ts';
import { selectLatestResults, selectSharedResults } from './shared-results.ts';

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

    listSharingMembers(groupId, search, { offset, limit }) {
      const memberIds = executor
        .select({ userId: resultShares.userId })
        .from(resultShares)
        .where(eq(resultShares.groupId, groupId));
      return executor
        .select(personColumns)
        .from(profiles)
        .where(and(inArray(profiles.userId, memberIds), buildNameFilter(search)))
        .orderBy(...NAME_ORDER)
        .offset(offset)
        .limit(limit);
    },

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
