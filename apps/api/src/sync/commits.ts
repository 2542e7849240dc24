import { randomUUID } from 'node:crypto';
import { syncCommits, syncCounters } from '@fettle/db';
import { and, eq, lt } from 'drizzle-orm';
import { createHistoryDivergedError } from './errors.ts';
import type { UserTransaction } from './queries.ts';

/** A phone that is further behind is treated as after a restore, which costs it a full pull. */
const RETAINED_VERSION_COUNT = 10_000;

export type Counter = typeof syncCounters.$inferSelect;

export async function selectCounter({
  transaction,
  userId,
}: UserTransaction): Promise<Counter | undefined> {
  const [counter] = await transaction
    .select()
    .from(syncCounters)
    .where(eq(syncCounters.userId, userId));
  return counter;
}

/** The lock is held until commit, so versions become visible in order and no pull skips one. */
export async function lockCounter({ transaction, userId }: UserTransaction): Promise<Counter> {
  const [counter] = await transaction
    .insert(syncCounters)
    .values({ userId, version: 0, measuredBytes: 0 })
    .onConflictDoUpdate({ target: syncCounters.userId, set: { userId } })
    .returning();
  if (!counter) throw new Error('The upsert into sync_counters returned no row');
  return counter;
}

/** Throws 409 if the sender has seen a push, `commitId`, that this database does not contain. */
export async function requireKnownCommit(
  { transaction, userId }: UserTransaction,
  counter: Counter | undefined,
  commitId: string | undefined,
): Promise<void> {
  if (commitId === undefined || commitId === counter?.commitId) return;
  const condition = and(eq(syncCommits.userId, userId), eq(syncCommits.id, commitId));
  if ((await transaction.$count(syncCommits, condition)) === 0) throw createHistoryDivergedError();
}

/** Replaces the locked `counter` with one that has `fields` and a new commit id, and returns that. */
export async function appendCommit(
  { transaction, userId }: UserTransaction,
  counter: Counter,
  fields: Pick<Counter, 'version' | 'writtenBytes'>,
): Promise<Counter> {
  const commitId = randomUUID();
  const isExpired = lt(syncCommits.version, counter.version - RETAINED_VERSION_COUNT);
  const insertion = transaction
    .insert(syncCommits)
    .values({ userId, id: counter.commitId, version: counter.version });
  const deletion = transaction
    .delete(syncCommits)
    .where(and(eq(syncCommits.userId, userId), isExpired));
  await transaction
    .with(transaction.$with('insertion').as(insertion), transaction.$with('deletion').as(deletion))
    .update(syncCounters)
    .set({ ...fields, commitId })
    .where(eq(syncCounters.userId, userId));
  return { ...counter, ...fields, commitId };
}
