import { expect, test } from 'vitest';
import { setUpRealBackend } from '../support/backends.ts';
import { createClientPair } from './support/client.ts';

const backend = await setUpRealBackend();

test('the exercises disliked on two phones are merged', async () => {
  const [first, second] = await createClientPair({}, backend);
  await first.store.updateProfile({ dislikedExercises: ['deadlift'] });
  await second.store.updateProfile({ dislikedExercises: ['plank'] });

  await first.syncClient.runSync();
  await second.syncClient.runSync();

  expect(second.store.getProfile()?.dislikedExercises).toEqual(['deadlift', 'plank']);
});
