import { assessmentResults, profiles, resultShares } from '@fettle/db';
import { and, desc, eq, sql } from 'drizzle-orm';
import type { ResultShareStore } from '../store.ts';
import { type Executor, personColumns } from './fragments.ts';

const { testCode, variant, rawValue, score, cameraVerified, takenAt } = assessmentResults;

// The window function runs after the join, so it never reads a result that is not shared.
const previousValue = sql<number | null>`lag(${rawValue}) over (
  partition by ${assessmentResults.userId}, ${testCode}, ${variant} order by ${takenAt})`;

const sharedResultColumns = {
  ...personColumns,
  resultId: resultShares.resultId,
  testCode,
  variant,
  rawValue,
  previousValue,
  score,
  cameraVerified,
  takenAt,
};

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

    listSharedResults: ({ groupId, userId }, { offset, limit }) =>
      executor
        .select(sharedResultColumns)
        .from(resultShares)
        .innerJoin(profiles, eq(profiles.userId, resultShares.userId))
        .innerJoin(
          assessmentResults,
          and(
            eq(assessmentResults.userId, resultShares.userId),
            eq(assessmentResults.id, resultShares.resultId),
          ),
        )
        .where(
          and(
            eq(resultShares.groupId, groupId),
            userId === null ? undefined : eq(resultShares.userId, userId),
          ),
        )
        .orderBy(desc(takenAt), resultShares.resultId)
        .offset(offset)
        .limit(limit),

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
