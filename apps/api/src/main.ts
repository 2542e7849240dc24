import { once } from 'node:events';
import { promisify } from 'node:util';
import { connectDatabase } from '@fettle/db';
import { serve } from '@hono/node-server';
import { createAiModel } from './ai/model.ts';
import { createApp } from './app.ts';
import { aiConfigSchema, operatorConfigSchema, readConfig, serverConfigSchema } from './config.ts';
import type { AppDependencies } from './dependencies.ts';
import { getClientAddress } from './http/client-address.ts';
import { startJobs } from './jobs.ts';
import { createLogger } from './logger.ts';
import { createSmtpMailer } from './smtp-mailer.ts';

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
);

/** Finishes the requests and jobs in progress. The process exits when nothing is left open. */
async function shutDownServer(): Promise<void> {
  logger.info('shutting down');
  await promisify(server.close.bind(server))();
  await scheduler.stop();
  await database.$client.end();
}

await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
await shutDownServer();
