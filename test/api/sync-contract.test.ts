import { createDeletion, createUpsert } from '@fettle/domain/sync';
import { beforeEach, describe, expect, test } from 'vitest';
import { pushAllChanges, type SignedInUser } from '../../dev/backend.ts';
import { setUpBothBackends } from '../support/backends.ts';
import { TEST_INSTANT } from '../support/records/common.ts';
import { buildFoodLog } from '../support/records/nutrition.ts';
import {
  buildSessionExercise,
  buildSetLog,
  buildTrainingSession,
} from '../support/records/workout.ts';
import { pullPage, pullRecordChanges, pushChanges } from '../support/sync-requests.ts';
import { createUser } from '../support/users.ts';

describe.each(await setUpBothBackends())('$name', ({ backend }) => {
  let user: SignedInUser;
  beforeEach(async () => {
    user = await createUser(backend);
  });

  test('returns a pushed record unchanged', async () => {
    const change = createUpsert('setLogs', buildSetLog({ kg: 61.23496995, rpe: null }));

    await pushChanges(user, change);

    expect(await pullRecordChanges(user)).toMatchObject([change]);
  });

  test('keeps isTapered on the exercises of a session', async () => {
    const exercises = [buildSessionExercise({ isTapered: true })];
    const session = buildTrainingSession({ intensity: 'low', exercises });

    await pushChanges(user, createUpsert('trainingSessions', session));

    expect(await pullRecordChanges(user)).toMatchObject([
      { record: { exercises: [{ isTapered: true }] } },
    ]);
  });

  test('stores one record when a push is repeated', async () => {
    const change = createUpsert('foodLogs', buildFoodLog());
    await pushChanges(user, change);

    await pushChanges(user, change);

    expect(await pullRecordChanges(user)).toEqual([change]);
  });

  test('returns only the changes above the cursor', async () => {
    await pushChanges(user, createUpsert('foodLogs', buildFoodLog()));
    const { cursor } = await pullPage(user);
    const laterChange = createUpsert('foodLogs', buildFoodLog());

    await pushChanges(user, laterChange);

    expect((await pullPage(user, cursor)).changes).toEqual([laterChange]);
  });

  test('splits more than 5,000 changes into pages', async () => {
    await pushAllChanges(
      user.api,
      Array.from({ length: 5100 }, () => createUpsert('setLogs', buildSetLog())),
    );

    const firstPage = await pullPage(user);
    const secondPage = await pullPage(user, firstPage.cursor);

    expect([firstPage, secondPage].map((page) => [page.changes.length, page.hasMore])).toEqual([
      [5000, true],
      [101, false],
    ]);
  });

  test('restarts from the beginning for a cursor above the latest version', async () => {
    expect((await pullPage(user, 999)).changes).toMatchObject([{ type: 'profile' }]);
  });

  test.each([
    ['a NUL character', { name: 'Tea\u0000' }, /^name:/],
    ['a lone surrogate', { name: 'Tea\ud83d' }, /^name:/],
    ['year 0000', { date: '0000-01-01' }, /^date:/],
    ['an integer above 32 bits', { kcal: 2 ** 40 }, /^kcal:/],
  ])('rejects a record with %s and names the field', async (_name, overrides, expectedReason) => {
    const { rejections } = await pushChanges(
      user,
      createUpsert('foodLogs', buildFoodLog(overrides)),
    );

    expect(rejections).toEqual([{ index: 0, reason: expect.stringMatching(expectedReason) }]);
  });

  test('applies the rest of a batch that contains an invalid change', async () => {
    const validChange = createUpsert('foodLogs', buildFoodLog());

    await pushChanges(user, { type: 'unknown' }, validChange);

    expect(await pullRecordChanges(user)).toEqual([validChange]);
  });

  test('stores text with quotes, markup and emoji as it is', async () => {
    const change = createUpsert('foodLogs', buildFoodLog({ name: `Mum's "pie"; <b>🥧</b> $1 \\` }));

    await pushChanges(user, change);

    expect(await pullRecordChanges(user)).toEqual([change]);
  });

  test.each(['email', 'birthDate', 'deletedRequestedAt'])(
    'rejects a profile change to %s',
    async (fieldName) => {
      const { rejections } = await pushChanges(user, {
        type: 'profile',
        fields: { [fieldName]: '2000-01-01' },
        updatedAt: TEST_INSTANT,
      });

      expect(rejections[0]?.reason).toContain(fieldName);
    },
  );

  test('a deletion does not affect another user’s record with the same id', async () => {
    const foodLog = buildFoodLog();
    await pushChanges(user, createUpsert('foodLogs', foodLog));

    await pushChanges(await createUser(backend), createDeletion('foodLogs', foodLog));

    expect(await pullRecordChanges(user)).toEqual([createUpsert('foodLogs', foodLog)]);
  });

  test('does not return another user’s records', async () => {
    await createUser(backend, { changes: [createUpsert('foodLogs', buildFoodLog())] });

    expect(await pullRecordChanges(user)).toEqual([]);
  });

  test('responds with 400 to more than 500 changes', async () => {
    const changes = Array.from({ length: 501 }, () => ({}));

    await expect(pushChanges(user, ...changes)).rejects.toMatchObject({ status: 400 });
  });

  test('responds with 401 without a token', async () => {
    expect((await backend.app.request('/sync')).status).toBe(401);
  });
});
