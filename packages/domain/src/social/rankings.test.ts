import { expect, test } from 'vitest';
import type { ChallengeEntry } from './challenges.ts';
import { rankChallengeEntries, selectPreviewRows } from './rankings.ts';

function buildEntry(
  userId: string,
  value: number,
  overrides: Partial<ChallengeEntry> = {},
): ChallengeEntry {
  const ids = { id: 'entry', challengeId: 'challenge', groupId: 'group', userId };
  const submittedAt = '2027-01-07T09:00:00.000Z';
  return { ...ids, value, cameraVerified: true, shared: true, submittedAt, ...overrides };
}

function rankEntries(entries: ChallengeEntry[], higherIsBetter = true) {
  return rankChallengeEntries(entries, { board: 'all', higherIsBetter });
}

test('gives equal values the same rank and skips the next rank', () => {
  const entries = [
    buildEntry('a', 20),
    buildEntry('b', 30),
    buildEntry('c', 30),
    buildEntry('d', 41),
  ];

  expect(rankEntries(entries).map((row) => row.rank)).toEqual([1, 2, 2, 4]);
});

test('ranks by the lowest value of each member where lower is better', () => {
  const entries = [buildEntry('a', 20), buildEntry('b', 30), buildEntry('b', 12)];

  expect(rankEntries(entries, false).map((row) => row.value)).toEqual([12, 20]);
});

test('prefers the verified one of two equal entries of a member', () => {
  const entries = [buildEntry('a', 20, { cameraVerified: false }), buildEntry('a', 20)];

  expect(rankEntries(entries)).toMatchObject([{ cameraVerified: true }]);
});

test.each([
  { ownUserId: 'b', expectedUserIds: ['a', 'b', 'c'] },
  { ownUserId: 'e', expectedUserIds: ['a', 'b', 'e'] },
  { ownUserId: 'unranked', expectedUserIds: ['a', 'b', 'c'] },
])('previews $expectedUserIds for user $ownUserId', ({ ownUserId, expectedUserIds }) => {
  const entries = ['a', 'b', 'c', 'd', 'e'].map((userId, index) => buildEntry(userId, 50 - index));
  const items = rankEntries(entries).map((row) => ({ ...row, displayName: row.userId }));
  const ownRow = items.find((row) => row.userId === ownUserId) ?? null;

  const rows = selectPreviewRows({ items, ownRow, rowCount: 5, nextOffset: null }, 3);

  expect(rows.map((row) => row.userId)).toEqual(expectedUserIds);
});
