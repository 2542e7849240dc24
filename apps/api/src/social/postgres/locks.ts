import type { Transaction } from '@fettle/db';
import { sql } from 'drizzle-orm';

/**
 * Holds an advisory lock on each of `lockIds` until `transaction` ends. Call it once for each
 * transaction: the sorted order prevents deadlocks.
 */
export async function acquireLocks(transaction: Transaction, lockIds: string[]): Promise<void> {
  for (const lockId of lockIds.toSorted()) {
    await transaction.execute(sql`select pg_advisory_xact_lock(hashtextextended(${lockId}, 0))`);
  }
}
