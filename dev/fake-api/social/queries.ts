import type { Ranking, RankingQuery } from '@fettle/api/social/operations/store';
import { foldText, sortByKey } from '@fettle/domain/common';
import {
  type Challenge,
  type ChallengeView,
  type Duel,
  type DuelWithNames,
  type Friend,
  type GroupSummary,
  type Person,
  rankChallengeEntries,
  type RowRange,
  type SharedResult,
  type SharedResultFilter,
  TREND_DAY_COUNT,
} from '@fettle/domain/social';
import { subDays } from 'date-fns/subDays';
import type { FakeSocialTables } from './tables.ts';

export function sliceRange<Row>(rows: Row[], { offset, limit }: RowRange): Row[] {
  return rows.slice(offset, offset + limit);
}

export function searchPeople<Row extends Person>(people: Row[], search: string): Row[] {
  const matches = people.filter((person) =>
    foldText(person.displayName).includes(foldText(search)),
  );
  return sortByKey(matches, (person) => foldText(person.displayName));
}

export function selectGroups(tables: FakeSocialTables, userId: string): GroupSummary[] {
  const groups = tables.groups
    .listRows()
    .filter((group) => tables.memberships.hasRow({ groupId: group.id, userId }));
  return sortByKey(groups, (group) => group.name).map((group) => ({
    ...group,
    ownerName: tables.getPerson(group.ownerId).displayName,
    memberCount: tables.memberships.listRows({ groupId: group.id }).length,
  }));
}

/** By ascending `endAt`. */
export function selectChallenges(
  tables: FakeSocialTables,
  filter?: Partial<Challenge>,
): ChallengeView[] {
  return sortByKey(tables.challenges.listRows(filter), ({ endAt }) => endAt).flatMap((challenge) =>
    tables.groups
      .listRows({ id: challenge.groupId })
      .map((group) => ({ ...challenge, groupName: group.name, groupOwnerId: group.ownerId })),
  );
}

export function selectRanking(tables: FakeSocialTables, query: RankingQuery): Ranking {
  const entries = tables.entries.listRows({ challengeId: query.challengeId });
  const rows = rankChallengeEntries(entries, query).map((row) => ({
    ...row,
    ...tables.getPerson(row.userId),
  }));
  const ownRow = rows.find((row) => row.userId === query.viewerId) ?? null;
  return { rows: sliceRange(rows, query), rowCount: rows.length, ownRow };
}

export function selectSharedResults(
  tables: FakeSocialTables,
  filter: SharedResultFilter,
): SharedResult[] {
  const results = tables.shares
    .listRows({ groupId: filter.groupId, userId: filter.userId ?? undefined })
    .flatMap(({ userId, resultId }) => {
      const result = tables.findResult(userId, resultId);
      return result ? [{ ...result, userId }] : [];
    });

  const rows: SharedResult[] = [];
  for (const result of sortByKey(results, ({ takenAt }) => takenAt)) {
    const { id, userId, testCode, variant, rawValue, score, cameraVerified, takenAt } = result;
    const earlierRows = rows.filter(
      (row) => row.userId === userId && row.testCode === testCode && row.variant === variant,
    );
    const fields = { testCode, variant, rawValue, score, cameraVerified, takenAt };
    const previousValue = earlierRows[0]?.rawValue ?? null;
    const trendStartTime = subDays(takenAt, TREND_DAY_COUNT).toISOString();
    const baselineValue =
      earlierRows.findLast((row) => row.takenAt >= trendStartTime)?.rawValue ?? previousValue;
    rows.unshift({
      ...tables.getPerson(userId),
      ...fields,
      resultId: id,
      previousValue,
      baselineValue,
    });
  }
  return rows;
}

export function selectFriends(tables: FakeSocialTables, userId: string): Friend[] {
  const addedIds = tables.friendships.listRows({ userId }).map((row) => row.friendId);
  const memberIds = tables.memberships
    .listRows({ userId })
    .flatMap(({ groupId }) => tables.memberships.listRows({ groupId }))
    .map((membership) => membership.userId);
  return [...new Set([...addedIds, ...memberIds])]
    .filter((id) => id !== userId)
    .map((id) => ({ ...tables.getPerson(id), isAddedByCode: addedIds.includes(id) }));
}

export function selectDuels(tables: FakeSocialTables, filter: Partial<Duel>): DuelWithNames[] {
  return tables.duels.listRows(filter).map((duel) => ({
    ...duel,
    challengerName: tables.findProfile(duel.challengerId)?.displayName ?? null,
    opponentName: tables.findProfile(duel.opponentId)?.displayName ?? null,
  }));
}
