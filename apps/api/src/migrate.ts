import { connectDatabase, migrateDatabase, NO_QUERY_TIMEOUT } from '@fettle/db';
import { databaseConfigSchema, readConfig } from './config.ts';

const { DATABASE_URL } = readConfig(databaseConfigSchema);
const database = connectDatabase(DATABASE_URL, console.error, NO_QUERY_TIMEOUT);
await migrateDatabase(database);
// A migration leaves its new tables and indexes without the statistics that the planner needs.
await database.$client.query('analyze');
await database.$client.end();
console.log('The database is up to date.');
