import { assessmentResults, profiles, resultShares } from '@fettle/db';
import {
  type RowRange,
  type SharedResult,
  type SharedResultFilter,
  TREND_DAY_COUNT,
} from '@fettle/domain/social';
import { and, desc, eq, inArray, type SQL, sql } from 'drizzle-orm';
import { type Executor, personColumns } from './fragments.ts';

const { testCode, variant, rawValue, score, cameraVerified, takenAt } = assessmentResults;

const RESULT_JOIN = and(
  eq(assessmentResults.userId, resultShares.userId),
  eq(assessmentResults.id, resultShares.resultId),
);

// A window function runs after the join, so it never reads a result that is not shared.
const TEST_WINDOW = sql`
  partition by ${resultShares.userId}, ${testCode}, ${variant} order by ${takenAt}`;

const previousValue = sql<number | null>`lag(${rawValue}) over (${TEST_WINDOW})`;
const baselineValue = sql<number | null>`coalesce(
  first_value(${rawValue}) over (
    ${TEST_WINDOW} range make_interval(days => ${TREND_DAY_COUNT}) preceding exclude group),
  ${previousValue})`;

interface HistoryQuery {
  groupId: string;
  userIds: string[];
  /** Selects the rows to return. The other rows still supply the earlier values. */
  isSelected: SQL;
}

/** Reads the shared history of `userIds` only, so the cost is independent of the group's size. */
async function selectFromHistories(
  executor: Executor,
  { groupId, userIds, isSelected }: HistoryQuery,
): Promise<SharedResult[]> {
  const history = executor
    .select({
      ...personColumns,
      resultId: resultShares.resultId,
      testCode,
      variant,
      rawValue,
      score,
      cameraVerified,
      takenAt,
      previousValue: previousValue.as('previous_value'),
      baselineValue: baselineValue.as('baseline_value'),
      isSelected: isSelected.as('is_selected'),
    })
    .from(resultShares)
    .innerJoin(profiles, eq(profiles.userId, resultShares.userId))
    .innerJoin(assessmentResults, RESULT_JOIN)
    .where(and(eq(resultShares.groupId, groupId), inArray(resultShares.userId, userIds)))
    .as('history');
  const rows = await executor
    .select()
    .from(history)
    .where(sql`is_selected`)
    .orderBy(desc(history.takenAt), history.resultId);
  return rows.map(({ isSelected: _isSelected, ...result }) => result);
}

export async function selectSharedResults(
  executor: Executor,
  { groupId, userId }: SharedResultFilter,
  { offset, limit }: RowRange,
): Promise<SharedResult[]> {
  const memberFilter = userId === null ? undefined : eq(resultShares.userId, userId);
  // For a large group this scans `assessment_results_time_index` until the page is full.
  const shares = await executor
    .select({ userId: resultShares.userId, resultId: resultShares.resultId })
    .from(resultShares)
    .innerJoin(assessmentResults, RESULT_JOIN)
    .where(and(eq(resultShares.groupId, groupId), memberFilter))
    .orderBy(desc(takenAt), resultShares.resultId)
    .offset(offset)
    .limit(limit);
  const userIds = [...new Set(shares.map((share) => share.userId))];
  const resultIds = shares.map((share) => share.resultId);
  const isSelected = inArray(resultShares.resultId, resultIds);
  return selectFromHistories(executor, { groupId, userIds, isSelected });
}

export function selectLatestResults(
  executor: Executor,
  groupId: string,
  userIds: string[],
): Promise<SharedResult[]> {
  const isSelected = sql`lead(${takenAt}) over (${TEST_WINDOW}) is null`;
  return selectFromHistories(executor, { groupId, userIds, isSelected });
}
