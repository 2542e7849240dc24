import { randomUUID } from 'node:crypto';
import { type AppDependencies, createLogger } from '@fettle/api';
import type { Database } from '@fettle/db';
import { FakeMailer } from '../fakes/mailer.ts';
import { PREVIEW_PORT } from '../settings.ts';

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
    // Passkeys are bound to this origin, and the preview creates them in the browser.
    publicUrl: `http://localhost:${PREVIEW_PORT}`,
    appIdentity: { appId: 'app.fettle', androidCertificateFingerprints: [] },
    // All local clients share one address, so the limits by address are not applied.
    getClientAddress: () => randomUUID(),
  };
}
