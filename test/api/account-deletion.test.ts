import { eraseDeletedAccounts } from '@fettle/api/account/deletion';
import { RECORD_TABLES } from '@fettle/db';
import { millisecondsInDay } from 'date-fns/constants';
import { getTableName } from 'drizzle-orm';
import { describe, expect, onTestFinished, test } from 'vitest';
import { seedDemoAccounts } from '../../dev/demo/seed.ts';
import { setUpBothBackends } from '../support/backends.ts';
import { createRealBackend, type RealBackend } from '../support/real-backend.ts';
import { SAMPLE_UPSERTS } from '../support/records/samples.ts';
import { createGym, createSocialUser } from '../support/social.ts';
import { pullPage } from '../support/sync-requests.ts';
import { createUser } from '../support/users.ts';

describe.each(await setUpBothBackends())('$name', ({ backend }) => {
  test('the token of a deleted account is refused', async () => {
    const user = await createUser(backend);

    await user.api.sendRequest('DELETE', '/account');

    await expect(pullPage(user)).rejects.toMatchObject({ code: 'account_deleted' });
  });

  test('a deleted account cannot sign in', async () => {
    const { api, account } = await createUser(backend);

    await api.sendRequest('DELETE', '/account');

    await expect(createUser(backend, { email: account.email })).rejects.toMatchObject({
      code: 'account_deleted',
      accountId: account.id,
    });
  });
});

/** Deletes one of the demo accounts, then runs the erasure job after `elapsedDayCount` days. */
async function runErasure(role: 'member' | 'trainer', elapsedDayCount: number) {
  const backend = await createRealBackend();
  onTestFinished(backend.dropDatabase);
  const demoUsers = await seedDemoAccounts(backend);
  const user = demoUsers[role];
  await user.api.sendRequest('POST', '/auth/code/request', { body: { email: user.account.email } });
  await user.api.sendRequest('POST', '/auth/passkey/register/options');
  await user.api.sendRequest('DELETE', '/account');

  backend.clock.advanceTime(elapsedDayCount * millisecondsInDay);
  await eraseDeletedAccounts(backend.dependencies);
  return { backend, user, ...demoUsers };
}

async function listTablesContaining({ database }: RealBackend, texts: string[]) {
  const { rows: tables } = await database.$client.query(
    `select format('%I.%I', schemaname, tablename) as name from pg_tables
     where schemaname not in ('pg_catalog', 'information_schema')`,
  );
  const patterns = texts.map((text) => `%${text}%`);
  const tableNames: string[] = [];
  for (const { name } of tables) {
    const { rowCount } = await database.$client.query(
      `select from ${name} as entry where entry::text like any($1)`,
      [patterns],
    );
    if (rowCount) tableNames.push(name);
  }
  return tableNames;
}

test.each(['member', 'trainer'] as const)(
  'after 7 days no table contains the id or email of a deleted %s',
  async (role) => {
    const { backend, user } = await runErasure(role, 7);

    expect(await listTablesContaining(backend, [user.account.id, user.account.email])).toEqual([]);
  },
);

test('the erasure empties the table of every collection, and blocks and removals', async () => {
  const backend = await createRealBackend();
  onTestFinished(backend.dropDatabase);
  const user = await createSocialUser(backend, 'rower42', { changes: SAMPLE_UPSERTS });
  const { owner, member, group } = await createGym(backend, user);
  await user.social.setBlocking(owner.id, true);
  await member.social.setBlocking(user.id, true);
  await owner.social.removeMember(group.id, user.id);
  const tableNames = Object.values(RECORD_TABLES).map((table) => `public.${getTableName(table)}`);
  expect(await listTablesContaining(backend, [user.id])).toEqual(
    expect.arrayContaining(tableNames),
  );

  await user.api.sendRequest('DELETE', '/account');
  backend.clock.advanceTime(7 * millisecondsInDay);
  await eraseDeletedAccounts(backend.dependencies);

  expect(await listTablesContaining(backend, [user.id])).toEqual([]);
});

test('the records of a deleted account are not erased after 6 days', async () => {
  const { backend, user } = await runErasure('member', 6);

  expect(await listTablesContaining(backend, [user.account.id])).toContain('public.profiles');
});

test('a phone that was offline until after the erasure is told about the deletion', async () => {
  const { user } = await runErasure('member', 7);

  await expect(pullPage(user)).rejects.toMatchObject({ code: 'account_deleted' });
});

test('the erasure keeps other accounts', async () => {
  const { trainer } = await runErasure('member', 7);

  expect((await pullPage(trainer)).changes[0]).toMatchObject({ fields: { role: 'trainer' } });
});
