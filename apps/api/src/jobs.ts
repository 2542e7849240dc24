import { connectDatabase } from '@fettle/db';
import { PgBoss } from 'pg-boss';
import { eraseDeletedAccounts } from './account/deletion.ts';
import type { AppDependencies } from './dependencies.ts';
import { expireDuels } from './social/expiry.ts';

/** Erasing a large account takes longer than a request's query may. */
const JOB_QUERY_TIMEOUT_MS = 120_000;

interface ScheduledJob {
  name: string;
  cronExpression: string;
  runJob: (dependencies: AppDependencies) => Promise<void>;
}

const JOBS: ScheduledJob[] = [
  { name: 'expire-duels', cronExpression: '*/10 * * * *', runJob: expireDuels },
  { name: 'erase-deleted-accounts', cronExpression: '0 3 * * *', runJob: eraseDeletedAccounts },
];

/** Starts the scheduler. pg-boss runs each job on one of the instances that share the database. */
export async function startJobs(
  databaseUrl: string,
  dependencies: AppDependencies,
): Promise<PgBoss> {
  const { logger } = dependencies;
  const database = connectDatabase(
    databaseUrl,
    (error) => logger.warn({ error }, 'database connection lost'),
    JOB_QUERY_TIMEOUT_MS,
  );
  const pool = database.$client;
  const scheduler = new PgBoss({ db: { executeSql: (text, values) => pool.query(text, values) } });
  scheduler.on('error', (error) => logger.error({ error }, 'job scheduler failed'));
  scheduler.once('stopped', () => void pool.end());
  await scheduler.start();
  for (const { name, cronExpression, runJob } of JOBS) {
    await scheduler.createQueue(name);
    await scheduler.schedule(name, cronExpression);
    await scheduler.work(name, () =>
      runJob({ ...dependencies, database }).catch((error: unknown) => {
        logger.error({ error, job: name }, 'job failed');
        // pg-boss stores the thrown error, and a query error contains its parameters.
        throw new Error(`Job ${name} failed`);
      }),
    );
  }
  return scheduler;
}
