import { assessmentResults, profiles, resultShares } from '@fettle/db';
import {
  type Person,
  type ResultShare,
  type RowRange,
  type SharedResult,
  type SharedResultFilter,
  TREND_DAY_COUNT,
} from '@fettle/domain/social';
import { and, desc, eq, getTableColumns, inArray, isNull, type SQL, sql } from 'drizzle-orm';
import { buildNameFilter, type Executor, NAME_ORDER, personColumns } from './fragments.ts';

/** A group with more shares is paged through an index, and a smaller one by sorting. */
const MAX_SORTED_SHARE_COUNT = 2000;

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

/** Selects the plan. The planner alone sometimes scans all users' rows for a small group. */
async function hasManyShares(executor: Executor, groupId: string): Promise<boolean> {
  const excessShares = await executor
    .select({ groupId: resultShares.groupId })
    .from(resultShares)
    .where(eq(resultShares.groupId, groupId))
    .offset(MAX_SORTED_SHARE_COUNT)
    .limit(1);
  return excessShares.length > 0;
}

export async function selectSharingMembers(
  executor: Executor,
  groupId: string,
  search: string,
  { offset, limit }: RowRange,
): Promise<Person[]> {
  // A leading key that is equal in every row and has no index forces a sort.
  const orderPrefix = (await hasManyShares(executor, groupId)) ? [] : [isNull(profiles.userId)];
  const memberIds = executor
    .select({ userId: resultShares.userId })
    .from(resultShares)
    .where(eq(resultShares.groupId, groupId));
  return executor
    .select(personColumns)
    .from(profiles)
    .where(and(inArray(profiles.userId, memberIds), buildNameFilter(search)))
    .orderBy(...orderPrefix, ...NAME_ORDER)
    .offset(offset)
    .limit(limit);
}

/** Selects a page of shares by the time of their results, newest first. */
async function selectShares(
  executor: Executor,
  { groupId, userId }: SharedResultFilter,
  { offset, limit }: RowRange,
): Promise<ResultShare[]> {
  const memberFilter = userId === null ? undefined : eq(resultShares.userId, userId);
  const query = executor
    .select(getTableColumns(resultShares))
    .from(resultShares)
    .where(and(eq(resultShares.groupId, groupId), memberFilter))
    .offset(offset)
    .limit(limit);
  if (userId === null && (await hasManyShares(executor, groupId))) {
    return query
      .innerJoin(assessmentResults, RESULT_JOIN)
      .orderBy(desc(takenAt), resultShares.resultId);
  }
  const resultTime = sql`(select ${takenAt} from ${assessmentResults} where ${RESULT_JOIN})`;
  return query.orderBy(desc(resultTime), resultShares.resultId);
}

export async function selectSharedResults(
  executor: Executor,
  filter: SharedResultFilter,
  range: RowRange,
): Promise<SharedResult[]> {
  const { groupId } = filter;
  const shares = await selectShares(executor, filter, range);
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
