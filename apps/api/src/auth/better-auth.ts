import { passkey } from '@better-auth/passkey';
import { authAccounts, authSessions, passkeys, users, verifications } from '@fettle/db';
import { betterAuth } from 'better-auth';
import { drizzleAdapter } from 'better-auth/adapters/drizzle';
import { bearer } from 'better-auth/plugins';
import { secondsInDay } from 'date-fns/constants';
import type { AppDependencies } from '../dependencies.ts';
import { listPasskeyOrigins } from './app-association.ts';
import { sessionPlugin } from './session-plugin.ts';

const SESSION_LIFETIME_DAYS = 180;

export type Auth = ReturnType<typeof createAuth>;

// oxlint-disable-next-line typescript/explicit-function-return-type -- inferred from the plugins
export function createAuth({ database, authSecret, publicUrl, appIdentity }: AppDependencies) {
  return betterAuth({
    appName: 'Fettle',
    baseURL: publicUrl,
    secret: authSecret,
    database: drizzleAdapter(database, {
      provider: 'pg',
      schema: {
        user: users,
        passkey: passkeys,
        account: authAccounts,
        session: authSessions,
        verification: verifications,
      },
    }),
    advanced: { database: { generateId: 'uuid' }, ipAddress: { disableIpTracking: true } },
    // Better Auth's own log lines can contain query parameters.
    logger: { disabled: true },
    telemetry: { enabled: false },
    session: {
      expiresIn: SESSION_LIFETIME_DAYS * secondsInDay,
      updateAge: secondsInDay,
      // Allows adding a passkey at any time, not only on the day of sign-in.
      freshAge: 0,
    },
    user: {
      additionalFields: {
        birthDate: { type: 'string', required: true },
        deletedRequestedAt: { type: 'date', required: false, input: false },
      },
    },
    plugins: [
      // Without the signature, a token read from the database would be a valid credential.
      bearer({ requireSignature: true }),
      sessionPlugin,
      passkey({
        rpID: new URL(publicUrl).hostname,
        origin: listPasskeyOrigins(publicUrl, appIdentity),
        authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
      }),
    ],
  });
}
