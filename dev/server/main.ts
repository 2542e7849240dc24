import { startJobs } from '@fettle/api';
import { createAiModel } from '@fettle/api/ai/model';
import { aiConfigSchema, readConfig } from '@fettle/api/config';
import { connectDatabase, migrateDatabase, users } from '@fettle/db';
import { serve } from '@hono/node-server';
import { seedDemoAccounts } from '../demo/seed.ts';
import { API_PORT, DATABASE_NAME } from '../settings.ts';
import { createDevApp } from './app.ts';
import { ensureDatabase } from './databases.ts';
import { createDevDependencies } from './dependencies.ts';

const databaseUrl = await ensureDatabase(DATABASE_NAME);
const database = connectDatabase(databaseUrl, console.error);
await migrateDatabase(database);

const aiConfig = readConfig(aiConfigSchema);
const aiModel = aiConfig && createAiModel(aiConfig);
const dependencies = { ...createDevDependencies(database), aiModel };
const app = createDevApp(dependencies);
if ((await database.$count(users)) === 0) await seedDemoAccounts({ app, ...dependencies });

dependencies.mailer.onMail = (mail) => console.log(`Mail to ${mail.to}: ${mail.text}`);
await startJobs(databaseUrl, dependencies);
serve({ fetch: app.fetch, port: API_PORT }, () => console.log(`Listening on port ${API_PORT}`));
