import { type AppDependencies, createApp } from '@fettle/api';
import { FakeClock } from '../../dev/fakes/clock.ts';
import { createTemporaryDatabase } from '../../dev/server/databases.ts';
import { createDevDependencies } from '../../dev/server/dependencies.ts';

export type RealBackend = Awaited<ReturnType<typeof createRealBackend>>;

/** Creates the real API on a temporary PostgreSQL database. Call `dropDatabase` afterwards. */
export async function createRealBackend(overrides: Partial<AppDependencies> = {}) {
  const temporaryDatabase = await createTemporaryDatabase();
  const defaults = { ...createDevDependencies(temporaryDatabase.database), clock: new FakeClock() };
  const dependencies: AppDependencies = { ...defaults, ...overrides };
  const { mailer, clock } = defaults;
  return { ...temporaryDatabase, app: createApp(dependencies), dependencies, mailer, clock };
}
