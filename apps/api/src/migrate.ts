import { connectDatabase, migrateDatabase, NO_QUERY_TIMEOUT } from '@fettle/db';
import { databaseConfigSchema, readConfig } from './config.ts';

const { DATABASE_URL } = readConfig(databaseConfigSchema);
const database = connectDatabase(DATABASE_URL, console.error, NO_QUERY_TIMEOUT);
await migrateDatabase(database);
await database.$client.end();
console.log('The database is up to date.');
