import { randomUUID } from 'node:crypto';
import { type AppDependencies, createLogger } from '@fettle/api';
import type { Database } from '@fettle/db';
import { FakeMailer } from '../fakes/mailer.ts';
import { API_PORT } from '../settings.ts';

export interface DevDependencies extends AppDependencies {
  mailer: FakeMailer;
}

/** The API's dependencies in development and in tests. */
export function createDevDependencies(database: Database): DevDependencies {
  return {
    database,
    mailer: new FakeMailer(),
    logger: createLogger(),
    clock: { getCurrentTime: () => new Date() },
    aiModel: null,
    authSecret: 'development-secret-that-protects-no-real-data',
    publicUrl: `http://localhost:${API_PORT}`,
    // All local clients share one address, so the limits by address are not applied.
    getClientAddress: () => randomUUID(),
  };
}
