import { createLogger } from '@fettle/api';
import { createUpsert } from '@fettle/domain/sync';
import { beforeAll, expect, test } from 'vitest';
import { setUpRealBackend } from '../support/backends.ts';
import { buildFoodLog } from '../support/records/nutrition.ts';
import { pushChanges } from '../support/sync-requests.ts';
import { createUser } from '../support/users.ts';

const logLines: string[] = [];
const backend = await setUpRealBackend({
  logger: createLogger({ write: (line) => logLines.push(line) }),
});
const user = await createUser(backend);

beforeAll(async () => {
  await backend.database.$client.query('alter table food_logs add check (false)');
  await pushChanges(user, createUpsert('foodLogs', buildFoodLog({ name: 'Birthday cake' }))).catch(
    () => {},
  );
});

test('a failed query is logged with its SQLSTATE code', () => {
  expect(JSON.parse(logLines[0]!).error.cause.code).toBe('23514');
});

test.each([
  ['user id', user.account.id],
  ['email address', user.account.email],
  ['record content', 'Birthday cake'],
])('the log of a failed query has no %s', (_name, text) => {
  expect(logLines.join('')).not.toContain(text);
});
