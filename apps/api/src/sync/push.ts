import type { Clock } from '@fettle/domain/common';
import { mergeBatch, type PushRequest } from '@fettle/domain/sync';
import type { AppDependencies } from '../dependencies.ts';
import { appendCommit, lockCounter, requireKnownCommit } from './commits.ts';
import { createHistoryDivergedError, createStorageFullError } from './errors.ts';
import type { JsonChunks } from './json-chunks.ts';
import { loadState } from './load-state.ts';
import { readPage } from './pull.ts';
import type { UserTransaction } from './queries.ts';
import { isOverQuota, updateMeasuredSize } from './quota.ts';
import { writeState } from './writes.ts';

/** Returns the `PushResponse`, or `null` if the account is full. */
async function applyRequest(
  scope: UserTransaction,
  clock: Clock,
  { changes, cursor, commitId }: PushRequest,
): Promise<JsonChunks | null> {
  let counter = await lockCounter(scope);
  await requireKnownCommit(scope, counter, commitId);
  if (cursor !== undefined && cursor > counter.version) throw createHistoryDivergedError();

  const currentTime = clock.getCurrentTime().toISOString();
  const merged = await mergeBatch(changes, (valid) => loadState(scope, valid), currentTime);
  counter = await updateMeasuredSize(scope, counter);
  if (isOverQuota(counter, merged.writes)) return null;

  const rowCount = await writeState(scope, merged, counter.version + 1);
  if (rowCount > 0) {
    const byteCount = Buffer.byteLength(JSON.stringify([...merged.writes.records.values()]));
    counter = await appendCommit(scope, counter, {
      version: counter.version + rowCount,
      writtenBytes: counter.writtenBytes + byteCount,
    });
  }

  return [
    `{"rejections":${JSON.stringify(merged.rejections)},"commitId":"${counter.commitId}"`,
    ...(cursor === undefined ? [] : [',"page":', ...(await readPage(scope, counter, cursor))]),
    '}',
  ];
}

/** Applies the valid changes in one transaction, and returns the `PushResponse`. */
export async function pushChanges(
  { database, clock }: AppDependencies,
  userId: string,
  request: PushRequest,
): Promise<JsonChunks> {
  const chunks = await database.transaction((transaction) =>
    applyRequest({ transaction, userId }, clock, request),
  );
  // Thrown after the transaction, so that the measured size is committed.
  if (chunks === null) throw createStorageFullError();
  return chunks;
}
