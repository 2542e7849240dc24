import { connectDatabase, migrateDatabase } from '@fettle/db';
import { databaseConfigSchema, readConfig } from './config.ts';

const database = connectDatabase(readConfig(databaseConfigSchema).DATABASE_URL, console.error);
await migrateDatabase(database);
await database.$client.end();
console.log('The database is up to date.');
