import { profiles, RECORD_TABLES, syncCommits, syncCounters, tombstones } from '@fettle/db';
import { eq } from 'drizzle-orm';
import type { FakeBackend } from '../../../dev/fake-api/index.ts';
import type { RealBackend } from '../../support/real-backend.ts';

const TABLES = [
  syncCounters,
  syncCommits,
  tombstones,
  profiles,
  RECORD_TABLES.trainingSessions,
  RECORD_TABLES.setLogs,
  RECORD_TABLES.foodLogs,
];

/** Copies the profile, workouts and food logs of `userId`. Returns the restore function. */
export async function createBackup(backend: FakeBackend | RealBackend, userId: string) {
  if ('usersById' in backend) {
    const user = backend.usersById.get(userId)!;
    const backup = user.syncLog.createBackup();
    return async () => {
      user.syncLog = backup.createBackup();
    };
  }

  const { database } = backend;
  const backups = await Promise.all(
    TABLES.map(async (table) => ({
      table,
      rows: await database.select().from(table).where(eq(table.userId, userId)),
    })),
  );
  return async () => {
    for (const { table, rows } of backups) {
      await database.delete(table).where(eq(table.userId, userId));
      if (rows.length > 0) await database.insert(table).values(rows);
    }
  };
}
