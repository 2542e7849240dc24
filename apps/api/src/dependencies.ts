import type { Database } from '@fettle/db';
import type { Operator } from '@fettle/domain/auth';
import type { Clock } from '@fettle/domain/common';
import type { LanguageModel } from 'ai';
import type { Context } from 'hono';
import type { Logger } from 'pino';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** Rejects if the mail server does not accept `mail`. */
  sendMail: (mail: Mail) => Promise<void>;
}

/** The builds of the phone app that may use this server's passkeys. */
export interface AppIdentity {
  /** The iOS bundle identifier, which is also the Android package name. */
  appId: string;
  appleTeamId?: string;
  /** SHA-256 fingerprints of the signing certificates, as colon-separated hexadecimal. */
  androidCertificateFingerprints: string[];
}

/** Everything that differs between production, development and tests. */
export interface AppDependencies {
  database: Database;
  mailer: Mailer;
  logger: Logger;
  clock: Clock;
  /** `null` when AI help is not configured. A string id would select a hosted gateway. */
  aiModel: Exclude<LanguageModel, string> | null;
  /** Signs bearer tokens and keys the hashes of sign-in codes and rate-limit keys. */
  authSecret: string;
  /** The URL at which clients reach the API. */
  publicUrl: string;
  appIdentity: AppIdentity;
  operator: Operator;
  /** Returns the network address that rate limits are counted against. */
  getClientAddress: (context: Context) => string;
}
