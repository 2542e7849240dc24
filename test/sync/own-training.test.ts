import { createUpsert } from '@fettle/domain/sync';
import { buildJsonExport } from '@fettle/mobile/storage/data-export.ts';
import { expect, test } from 'vitest';
import { setUpRealBackend } from '../support/backends.ts';
import { buildExerciseSetting } from '../support/load-context.ts';
import { TEST_INSTANT } from '../support/records/common.ts';
import {
  buildOwnExercise,
  buildRoutine,
  buildStoredEdit,
} from '../support/records/own-training.ts';
import { createClientPair } from './support/client.ts';

const backend = await setUpRealBackend();

test.each([
  createUpsert('ownExercises', buildOwnExercise()),
  createUpsert('routines', buildRoutine({ weekdays: ['monday'] })),
  createUpsert('workoutEdits', buildStoredEdit({ removedCodes: ['briskWalk'] })),
  createUpsert('exerciseSettings', buildExerciseSetting({ note: 'Pins at 7' })),
])('$collection reach the export of a second phone', async ({ collection, record }) => {
  const [first, second] = await createClientPair({}, backend);
  await first.store.saveRecord(collection, record);
  await first.syncClient.runSync();
  await second.syncClient.runSync();

  const { content } = await buildJsonExport(second, null, TEST_INSTANT);

  expect(JSON.parse(content)[collection]).toEqual([{ ...record, updatedAt: expect.any(String) }]);
});

test('the exercises disliked on two phones are merged', async () => {
  const [first, second] = await createClientPair({}, backend);
  await first.store.updateProfile({ dislikedExercises: ['deadlift'] });
  await second.store.updateProfile({ dislikedExercises: ['plank'] });

  await first.syncClient.runSync();
  await second.syncClient.runSync();

  expect(second.store.getProfile()?.dislikedExercises).toEqual(['deadlift', 'plank']);
});
