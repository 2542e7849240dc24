import { type Database, profiles } from '@fettle/db';
import { PULL_PAGE_VERSION_COUNT, type PullQuery, toProfileChange } from '@fettle/domain/sync';
import { between, sql } from 'drizzle-orm';
import { CHANGE_ROWS } from './change-rows.ts';
import { type Counter, requireKnownCommit, selectCounter } from './commits.ts';
import type { JsonChunks } from './json-chunks.ts';
import { selectProfile, type UserTransaction } from './queries.ts';

/** Far above the size of any one record, so every page makes progress. */
const MAX_PAGE_BYTES = 4_000_000;

/** One row for a whole page would cause full garbage collections, which triple the CPU time. */
const CHUNK_BYTES = 32_000;

interface PageChunk extends Record<string, unknown> {
  /** The changes, separated by commas. `null` if none fits in the page. */
  json: string | null;
  /** The lowest version that did not fit in the page, if any. */
  omittedVersion: string | null;
}

async function selectPageChunks(
  { transaction, userId }: UserTransaction,
  cursor: number,
  lastVersion: number,
): Promise<PageChunk[]> {
  const { rows } = await transaction.execute<PageChunk>(sql`
    select
      string_agg(json, ',' order by version) filter (where page_bytes <= ${MAX_PAGE_BYTES}) as json,
      min(version) filter (where page_bytes > ${MAX_PAGE_BYTES}) as "omittedVersion"
    from (
      select version, json,
        sum(octet_length(json) + 1) over (order by version rows unbounded preceding) as page_bytes
      from ${CHANGE_ROWS}
      where user_id = ${userId} and version > ${cursor} and version <= ${lastVersion}
    ) as sized_changes
    group by page_bytes / ${CHUNK_BYTES}
    order by min(version)`);
  return rows;
}

/** Returns the `PullResponse` for `cursor`. */
export async function readPage(
  scope: UserTransaction,
  counter: Counter | undefined,
  cursor: number,
): Promise<JsonChunks> {
  if (!counter || cursor === counter.version) {
    return [JSON.stringify({ changes: [], cursor, hasMore: false, commitId: counter?.commitId })];
  }

  const lastVersion = Math.min(counter.version, cursor + PULL_PAGE_VERSION_COUNT);
  const chunks = await selectPageChunks(scope, cursor, lastVersion);
  const [omittedVersion] = chunks.flatMap((chunk) => chunk.omittedVersion ?? []);
  const endCursor = omittedVersion === undefined ? lastVersion : Number(omittedVersion) - 1;
  const profile = await selectProfile(scope, between(profiles.version, cursor + 1, endCursor));
  const changeLists = chunks.flatMap((chunk) => chunk.json ?? []);
  if (profile) changeLists.unshift(JSON.stringify(toProfileChange(profile)));
  const hasMore = endCursor < counter.version;
  return [
    `{"cursor":${endCursor},"hasMore":${hasMore},"commitId":"${counter.commitId}","changes":[`,
    ...changeLists.map((json, index) => (index === 0 ? json : `,${json}`)),
    ']}',
  ];
}

/** Reads one page from a single snapshot, and returns the `PullResponse`. */
export function pullChanges(
  database: Database,
  userId: string,
  { cursor, commitId }: PullQuery,
): Promise<JsonChunks> {
  return database.transaction(
    async (transaction) => {
      const scope = { transaction, userId };
      const counter = await selectCounter(scope);
      await requireKnownCommit(scope, counter, commitId);
      // A cursor above the counter means that the database was restored from a backup.
      return readPage(scope, counter, cursor > (counter?.version ?? 0) ? 0 : cursor);
    },
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
}
