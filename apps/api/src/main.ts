import type { Server } from 'node:http';
import { connectDatabase } from '@fettle/db';
import { serve } from '@hono/node-server';
import { createAiModel } from './ai/model.ts';
import { createApp } from './app.ts';
import { aiConfigSchema, operatorConfigSchema, readConfig, serverConfigSchema } from './config.ts';
import type { AppDependencies } from './dependencies.ts';
import { getClientAddress } from './http/client-address.ts';
import { startJobs } from './jobs.ts';
import { createLogger } from './logger.ts';
import { shutDownServer, waitForStopSignal } from './shutdown.ts';
import { createSmtpMailer } from './smtp-mailer.ts';

/** The app does not wait longer than this for a response. */
const SHUTDOWN_TIMEOUT_MS = 15_000;

const config = readConfig(serverConfigSchema);
const aiConfig = readConfig(aiConfigSchema);
const operator = readConfig(operatorConfigSchema);
const logger = createLogger();
const database = connectDatabase(config.DATABASE_URL, (error) =>
  logger.warn({ error }, 'database connection lost'),
);

const dependencies: AppDependencies = {
  database,
  logger,
  mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
  clock: { getCurrentTime: () => new Date() },
  aiModel: aiConfig && createAiModel(aiConfig),
  authSecret: config.AUTH_SECRET,
  publicUrl: config.PUBLIC_URL,
  appIdentity: {
    appId: config.APP_ID,
    appleTeamId: config.APPLE_TEAM_ID,
    androidCertificateFingerprints: config.ANDROID_CERTIFICATE_FINGERPRINTS,
  },
  operator,
  getClientAddress: (context) => getClientAddress(context, config.TRUSTED_PROXY_COUNT),
};

const scheduler = await startJobs(config.DATABASE_URL, dependencies);
const server = serve(
  { fetch: createApp(dependencies).fetch, hostname: config.HOST, port: config.PORT },
  ({ port }) => logger.info({ port }, 'listening'),
) as Server;

await waitForStopSignal();
logger.info('shutting down');
const outcome = await shutDownServer({ server, scheduler, database }, SHUTDOWN_TIMEOUT_MS);
if (outcome === 'timedOut') logger.error('shutdown timed out');
// A socket to an unresponsive peer would keep the process alive.
process.exit(outcome === 'finished' ? 0 : 1);
