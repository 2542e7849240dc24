import { randomUUID } from 'node:crypto';
import { type AppDependencies, createLogger } from '@fettle/api';
import type { Database } from '@fettle/db';
import { FakeMailer } from '../fakes/mailer.ts';
import { DEV_OPERATOR, PREVIEW_PORT } from '../settings.ts';

export const DEV_AUTH_SECRET = 'development-secret-that-protects-no-real-data';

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
    authSecret: DEV_AUTH_SECRET,
    // Passkeys are bound to this origin, and the preview creates them in the browser.
    publicUrl: `http://localhost:${PREVIEW_PORT}`,
    appIdentity: { appId: 'app.fettle', androidCertificateFingerprints: [] },
    operator: DEV_OPERATOR,
    // All local clients share one address, so the limits by address are not applied.
    getClientAddress: () => randomUUID(),
  };
}
