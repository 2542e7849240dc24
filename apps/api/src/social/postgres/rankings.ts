import { type SQL, sql } from 'drizzle-orm';
import type { Ranking, RankingQuery } from '../operations/store.ts';
import type { Executor } from './fragments.ts';

/**
 * The SQL form of `rankChallengeEntries`. It reads the challenge's entries once, and joins
 * profiles only to the requested range and the viewer's row.
 */
export function buildRankingSql(query: RankingQuery): SQL {
  const { challengeId, viewerId, board, higherIsBetter, unit, offset, limit } = query;
  const valueOrder = higherIsBetter ? sql`scaled_value desc` : sql`scaled_value asc`;
  const entryOrder = sql`${valueOrder}, camera_verified desc, submitted_at`;
  // This equals `Math.round`. PostgreSQL's `round` takes a half to the even neighbour.
  const scaledValue = sql`floor(value / ${unit.metricFactor} * ${10 ** unit.decimalCount} + 0.5)`;
  const boardFilter = board === 'verified' ? sql`camera_verified` : sql`true`;
  return sql`
    with best_entries as (
      select distinct on (user_id)
        id, user_id, value, ${scaledValue} as scaled_value, camera_verified, submitted_at
      from challenge_entries
      where challenge_id = ${challengeId} and shared and ${boardFilter}
      order by user_id, ${entryOrder}, id
    ), ranked_entries as (
      select id, user_id, value, camera_verified,
        rank() over (order by ${valueOrder}) as rank,
        row_number() over (order by ${entryOrder}, user_id) - 1 as row_index
      from best_entries
    ), named_rows as not materialized (
      select user_id, row_index, json_build_object(
        'userId', user_id, 'displayName', display_name, 'entryId', id,
        'value', value, 'cameraVerified', camera_verified, 'rank', rank
      ) as ranking_row
      from ranked_entries join profiles using (user_id)
    )
    select
      (select count(*)::integer from ranked_entries) as "rowCount",
      (select ranking_row from named_rows where user_id = ${viewerId}) as "ownRow",
      array(
        select ranking_row from named_rows
        where row_index >= ${offset} and row_index < ${offset + limit}
        order by row_index
      ) as "rows"`;
}

export async function selectRanking(executor: Executor, query: RankingQuery): Promise<Ranking> {
  const result = await executor.execute<Ranking & Record<string, unknown>>(buildRankingSql(query));
  const [ranking] = result.rows;
  if (!ranking) throw new Error(`The ranking of challenge ${query.challengeId} returned no row`);
  return ranking;
}
