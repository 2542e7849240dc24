import { syncCounters } from '@fettle/db';
import type { SyncState } from '@fettle/domain/sync';
import { eq, sql } from 'drizzle-orm';
import { CHANGE_ROWS } from './change-rows.ts';
import type { Counter } from './commits.ts';
import type { UserTransaction } from './queries.ts';

/** As JSON, ten years of use take about 30 MB, and an import of 200,000 sets about 100 MB. */
const MAX_ACCOUNT_BYTES = 200_000_000;

/** A full account can still delete records. This bounds the tombstones that it adds. */
const TOMBSTONE_ALLOWANCE_BYTES = 20_000_000;

/** Measures the account if the writes after the last measurement can have filled it. */
export async function updateMeasuredSize(
  { transaction, userId }: UserTransaction,
  counter: Counter,
): Promise<Counter> {
  const { measuredBytes, writtenBytes } = counter;
  const canBeFull = (measuredBytes ?? Infinity) + writtenBytes > MAX_ACCOUNT_BYTES;
  if (writtenBytes === 0 || !canBeFull) return counter;

  const { rows } = await transaction.execute<{ bytes: string | null }>(
    sql`select sum(octet_length(json)) as bytes from ${CHANGE_ROWS} where user_id = ${userId}`,
  );
  const sizes = { measuredBytes: Number(rows[0]?.bytes), writtenBytes: 0 };
  await transaction.update(syncCounters).set(sizes).where(eq(syncCounters.userId, userId));
  return { ...counter, ...sizes };
}

/** `counter` must come from `updateMeasuredSize`. */
export function isOverQuota(counter: Counter, writes: SyncState): boolean {
  const hasUpsert = [...writes.records.values()].some((change) => change.type === 'upsert');
  const maxBytes = MAX_ACCOUNT_BYTES + (hasUpsert ? 0 : TOMBSTONE_ALLOWANCE_BYTES);
  return (counter.measuredBytes ?? 0) > maxBytes;
}
