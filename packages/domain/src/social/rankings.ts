import { z } from 'zod';
import { getFitnessTest, type TestCode } from '../assessment/index.ts';
import {
  createUnit,
  type DisplayUnit,
  listKeys,
  sortByKey,
  toDisplayValue,
  UNIT_SYSTEMS,
} from '../common/index.ts';
import type { ChallengeEntry } from './challenges.ts';
import { type CompetitionResult, isCameraTest } from './competition-tests.ts';
import { type ListPage, pageQuerySchema } from './pagination.ts';
import type { Person } from './people.ts';

export const RANKING_BOARD_LABELS = { verified: 'Camera verified', all: 'All entries' };
export type RankingBoard = keyof typeof RANKING_BOARD_LABELS;

export const rankingsQuerySchema = pageQuerySchema.extend({
  board: z.enum(listKeys(RANKING_BOARD_LABELS)).default('all'),
  units: z.enum(UNIT_SYSTEMS).default('metric'),
});
export type RankingsQuery = z.infer<typeof rankingsQuerySchema>;

export interface RankingCriteria {
  board: RankingBoard;
  higherIsBetter: boolean;
  /** Values are compared as they are displayed in this unit. The default has one metric decimal. */
  unit?: DisplayUnit;
}

export interface RankingRow extends Person, CompetitionResult {
  rank: number;
  entryId: string;
}

export interface RankingsPage extends ListPage<RankingRow> {
  /** The number of rows on all pages. */
  rowCount: number;
  /** The requesting user's row, on every page. `null` if they are not on this board. */
  ownRow: RankingRow | null;
}

/** Returns the board that holds the newest shared one of `ownEntries`, which are newest first. */
export function getDefaultBoard(
  testCode: TestCode,
  ownEntries: readonly Pick<ChallengeEntry, 'shared' | 'cameraVerified'>[] = [],
): RankingBoard {
  const newestEntry = ownEntries.find(({ shared }) => shared);
  if (newestEntry && !newestEntry.cameraVerified) return 'all';
  return isCameraTest(getFitnessTest(testCode)) ? 'verified' : 'all';
}

/**
 * Ranks each member by their best shared entry. Equal values have equal rank (1, 2, 2, 4) and are
 * ordered by camera verification, then by submission time.
 */
export function rankChallengeEntries(
  entries: readonly ChallengeEntry[],
  { board, higherIsBetter, unit = createUnit('', 1) }: RankingCriteria,
): Omit<RankingRow, 'displayName'>[] {
  /** Negative if `left` is better. */
  function compareValues(left: number, right: number): number {
    const difference = toDisplayValue(left, unit) - toDisplayValue(right, unit);
    return higherIsBetter ? -difference : difference;
  }

  const eligibleEntries = entries.filter(
    (entry) => entry.shared && (board === 'all' || entry.cameraVerified),
  );
  const orderedEntries = sortByKey(
    eligibleEntries,
    (entry) => entry.submittedAt + entry.userId + entry.id,
  ).sort(
    (left, right) =>
      compareValues(left.value, right.value) ||
      Number(right.cameraVerified) - Number(left.cameraVerified),
  );

  const rows: Omit<RankingRow, 'displayName'>[] = [];
  const rankedUserIds = new Set<string>();
  for (const { id, userId, value, cameraVerified } of orderedEntries) {
    if (rankedUserIds.has(userId)) continue;
    rankedUserIds.add(userId);
    const previousRow = rows.at(-1);
    const isTie = previousRow && compareValues(previousRow.value, value) === 0;
    const rank = isTie ? previousRow.rank : rows.length + 1;
    rows.push({ userId, value, cameraVerified, rank, entryId: id });
  }
  return rows;
}

/** Returns the first `rowCount` rows. If `ownRow` is not among them, it replaces the last. */
export function selectPreviewRows({ items, ownRow }: RankingsPage, rowCount: number): RankingRow[] {
  const topRows = items.slice(0, rowCount);
  if (ownRow === null || topRows.some((row) => row.userId === ownRow.userId)) return topRows;
  return [...topRows.slice(0, -1), ownRow];
}
