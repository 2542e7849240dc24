import { createDeletion, createUpsert } from '@fettle/domain/sync';
import { beforeEach, describe, expect, test } from 'vitest';
import type { SignedInUser } from '../../dev/backend.ts';
import { setUpBothBackends } from '../support/backends.ts';
import { buildPlan } from '../support/records/planning.ts';
import { buildSetLog, buildTrainingSession } from '../support/records/workout.ts';
import { pullPage, pullProfile, pullRecordChanges, pushChanges } from '../support/sync-requests.ts';
import { createUser } from '../support/users.ts';

const EARLIER = '2020-01-01T10:00:00.000Z';
const LATER = '2020-01-01T11:00:00.000Z';

describe.each(await setUpBothBackends())('$name', ({ backend }) => {
  let user: SignedInUser;
  beforeEach(async () => {
    user = await createUser(backend);
  });

  test('an edit with an earlier updatedAt is answered with the stored version', async () => {
    const setLog = buildSetLog({ reps: 10, updatedAt: LATER });
    await pushChanges(user, createUpsert('setLogs', setLog));
    const { cursor } = await pullPage(user);

    await pushChanges(user, createUpsert('setLogs', { ...setLog, reps: 5, updatedAt: EARLIER }));

    expect(await pullRecordChanges(user, cursor)).toMatchObject([{ record: { reps: 10 } }]);
  });

  test('a later edit does not restore a deleted record', async () => {
    const setLog = buildSetLog();
    await pushChanges(user, createUpsert('setLogs', setLog), createDeletion('setLogs', setLog));

    await pushChanges(user, createUpsert('setLogs', { ...setLog, updatedAt: LATER }));

    expect(await pullRecordChanges(user)).toEqual([createDeletion('setLogs', setLog)]);
  });

  test('deleting a session deletes its set logs', async () => {
    const session = buildTrainingSession();
    await pushChanges(
      user,
      createUpsert('trainingSessions', session),
      createUpsert('setLogs', buildSetLog({ sessionId: session.id })),
    );

    await pushChanges(user, createDeletion('trainingSessions', session));

    expect(await pullRecordChanges(user)).toEqual([createDeletion('trainingSessions', session)]);
  });

  test('a set log of a deleted session is not stored', async () => {
    const deletion = createDeletion('trainingSessions', buildTrainingSession());
    await pushChanges(user, deletion);

    await pushChanges(user, createUpsert('setLogs', buildSetLog({ sessionId: deletion.id })));

    expect(await pullRecordChanges(user)).toEqual([deletion]);
  });

  test('a finished session does not return to inProgress', async () => {
    const session = buildTrainingSession({ updatedAt: LATER });
    await pushChanges(
      user,
      createUpsert('trainingSessions', {
        ...session,
        status: 'done',
        finishedAt: EARLIER,
        updatedAt: EARLIER,
      }),
    );

    await pushChanges(user, createUpsert('trainingSessions', session));

    expect(await pullRecordChanges(user)).toMatchObject([{ record: { status: 'done' } }]);
  });

  test('an automatic plan does not replace a stored plan', async () => {
    await pushChanges(
      user,
      createUpsert('plans', buildPlan({ isAutomatic: true, updatedAt: EARLIER })),
    );

    await pushChanges(
      user,
      createUpsert('plans', buildPlan({ isAutomatic: true, updatedAt: LATER })),
    );

    expect(await pullRecordChanges(user)).toMatchObject([{ record: { updatedAt: EARLIER } }]);
  });

  test('an edited plan replaces a later automatic plan', async () => {
    await pushChanges(
      user,
      createUpsert('plans', buildPlan({ isAutomatic: true, updatedAt: LATER })),
    );

    await pushChanges(
      user,
      createUpsert('plans', buildPlan({ isAutomatic: false, updatedAt: EARLIER })),
    );

    expect(await pullRecordChanges(user)).toMatchObject([{ record: { isAutomatic: false } }]);
  });

  test('rejects a change to the date of a stored record', async () => {
    const setLog = buildSetLog({ date: '2027-01-01' });
    await pushChanges(user, createUpsert('setLogs', setLog));

    const { rejections } = await pushChanges(
      user,
      createUpsert('setLogs', { ...setLog, date: '2026-12-31', updatedAt: LATER }),
    );

    expect(rejections[0]?.reason).toBe('date: The date of a stored record cannot change');
  });

  test('profile conflicts are resolved per field', async () => {
    const earlierTime = backend.clock.getCurrentTime().toISOString();
    backend.clock.advanceTime(1000);
    const laterTime = backend.clock.getCurrentTime().toISOString();
    await pushChanges(user, { type: 'profile', fields: { weightKg: 75 }, updatedAt: laterTime });

    await pushChanges(user, {
      type: 'profile',
      fields: { weightKg: 90, goalPath: 'sport' },
      updatedAt: earlierTime,
    });

    expect(await pullProfile(user)).toMatchObject({ weightKg: 75, goalPath: 'sport' });
  });

  test('a reader that pulls during 8 concurrent writers receives every change', async () => {
    let isWriting = true;
    const writers = Promise.all(
      Array.from({ length: 8 }, async () => {
        for (let pushIndex = 0; pushIndex < 15; pushIndex++) {
          await pushChanges(
            user,
            createUpsert('trainingSessions', buildTrainingSession()),
            createUpsert('setLogs', buildSetLog()),
          );
        }
      }),
    ).finally(() => (isWriting = false));

    let cursor = 1;
    let changeCount = 0;
    while (isWriting) {
      const page = await pullPage(user, cursor);
      cursor = page.cursor;
      changeCount += page.changes.length;
    }
    await writers;

    expect(changeCount + (await pullRecordChanges(user, cursor)).length).toBe(240);
  });
});
