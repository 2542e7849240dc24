import { PgBoss } from 'pg-boss';
import { eraseDeletedAccounts } from './account/deletion.ts';
import type { AppDependencies } from './dependencies.ts';
import { expireDuels } from './social/expiry.ts';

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
  const scheduler = new PgBoss(databaseUrl);
  scheduler.on('error', (error) => dependencies.logger.error({ error }, 'job scheduler failed'));
  await scheduler.start();
  for (const { name, cronExpression, runJob } of JOBS) {
    await scheduler.createQueue(name);
    await scheduler.schedule(name, cronExpression);
    await scheduler.work(name, () =>
      runJob(dependencies).catch((error: unknown) => {
        dependencies.logger.error({ error, job: name }, 'job failed');
        // pg-boss stores the thrown error, and a query error contains its parameters.
        throw new Error(`Job ${name} failed`);
      }),
    );
  }
  return scheduler;
}
