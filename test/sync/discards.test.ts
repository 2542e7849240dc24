import { createUpsert } from '@fettle/domain/sync';
import { describe, expect, test } from 'vitest';
import { setUpBothBackends } from '../support/backends.ts';
import { TEST_INSTANT } from '../support/records/common.ts';
import { buildSetLog, buildTrainingSession } from '../support/records/workout.ts';
import { createClientPair, syncInOrder, type TestClient } from './support/client.ts';

const FINISHED = { status: 'done', finishedAt: TEST_INSTANT } as const;

async function readWorkout({ store }: TestClient) {
  const [session] = await store.loadRecords('trainingSessions');
  return { status: session?.status, setCount: (await store.loadRecords('setLogs')).length };
}

describe.each(await setUpBothBackends())('$name', ({ backend }) => {
  /** Both phones have a workout in progress with one set. */
  async function startWorkout() {
    const session = buildTrainingSession();
    const setLog = buildSetLog({ sessionId: session.id });
    const changes = [createUpsert('trainingSessions', session), createUpsert('setLogs', setLog)];
    const [active, stale] = await createClientPair({ changes }, backend);
    return { session, setLog, active, stale };
  }

  describe.each(['active', 'stale'] as const)('when the %s phone syncs first', (firstName) => {
    async function discardOnStalePhone(workout: Awaited<ReturnType<typeof startWorkout>>) {
      const { session, active, stale } = workout;
      await stale.store.deleteRecord('trainingSessions', session);
      await syncInOrder(workout[firstName], active, stale, active);
      return [await readWorkout(active), await readWorkout(stale)];
    }

    test('a discard yields to a finish', async () => {
      const workout = await startWorkout();
      await workout.active.store.saveRecord('trainingSessions', {
        ...workout.session,
        ...FINISHED,
      });

      expect(await discardOnStalePhone(workout)).toEqual(
        Array(2).fill({ status: 'done', setCount: 1 }),
      );
    });

    test('a discard yields to a set that its phone had not seen', async () => {
      const workout = await startWorkout();
      await workout.active.store.saveRecord(
        'setLogs',
        buildSetLog({ sessionId: workout.session.id }),
      );

      expect(await discardOnStalePhone(workout)).toEqual(
        Array(2).fill({ status: 'inProgress', setCount: 2 }),
      );
    });

    test('a discard deletes a workout that has not progressed', async () => {
      expect(await discardOnStalePhone(await startWorkout())).toEqual(
        Array(2).fill({ status: undefined, setCount: 0 }),
      );
    });
  });

  test('a set that was deleted before the discard does not count as progress', async () => {
    const { session, setLog, active, stale } = await startWorkout();
    await active.store.deleteRecord('setLogs', setLog);
    await active.store.deleteRecord('trainingSessions', session);

    await syncInOrder(active, stale);

    expect(await readWorkout(stale)).toEqual({ status: undefined, setCount: 0 });
  });

  test('the deletion of a finished workout is final', async () => {
    const { session, active, stale } = await startWorkout();
    await stale.store.saveRecord('trainingSessions', { ...session, ...FINISHED });
    await active.store.deleteRecord('trainingSessions', { ...session, ...FINISHED });

    await syncInOrder(active, stale);

    expect(await readWorkout(stale)).toEqual({ status: undefined, setCount: 0 });
  });
});
