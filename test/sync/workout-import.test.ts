import { undoImport } from '@fettle/mobile/storage/workout-import.ts';
import { expect, onTestFinished, test } from 'vitest';
import { createRealBackend } from '../support/real-backend.ts';
import { buildFinishedWorkout } from '../support/records/workout.ts';
import {
  buildStrongCsv,
  ignoreProgress,
  importText,
  repeatWorkout,
} from '../support/workout-exports.ts';
import { createClientPair, syncInOrder, type TestClient } from './support/client.ts';

const ROWS = repeatWorkout(100, [{}, {}, { exercise: 'Kelso Shrug' }]);
const TEXT = buildStrongCsv(ROWS);
const IMPORTED_COUNTS = { sessionCount: 100, setCount: 300, ownExerciseCount: 1, importCount: 1 };

async function countRecords({ store }: TestClient) {
  return {
    sessionCount: (await store.loadRecords('trainingSessions')).length,
    setCount: (await store.loadRecords('setLogs')).length,
    ownExerciseCount: store.getRecords('ownExercises').filter(({ isArchived }) => !isArchived)
      .length,
    importCount: store.getRecords('workoutImports').length,
  };
}

function undoFirstImport({ store }: TestClient) {
  return undoImport(store, store.getRecords('workoutImports')[0]!, ignoreProgress);
}

async function deleteOneWorkout({ store }: TestClient) {
  const [session] = await store.loadRecords('trainingSessions');
  await store.deleteRecord('trainingSessions', session!);
}

async function interruptImport(client: TestClient) {
  await importText(client.store, TEXT, () => Promise.reject(new Error('Interrupted'))).catch(
    () => {},
  );
  await client.restartApp();
}

test('a later export adds only its new workouts', async () => {
  const [client] = await createClientPair();
  await importText(client.store, buildStrongCsv(ROWS.slice(0, 150)));

  await importText(client.store, TEXT);

  expect(await countRecords(client)).toEqual({ ...IMPORTED_COUNTS, importCount: 2 });
});

test('a second import keeps an edit of an imported set', async () => {
  const [{ store }] = await createClientPair();
  const text = buildStrongCsv([{}]);
  await importText(store, text);
  const [set] = await store.loadRecords('setLogs');
  await store.saveRecord('setLogs', { ...set!, reps: 3 });

  await importText(store, text);

  expect(await store.loadRecords('setLogs')).toMatchObject([{ reps: 3 }]);
});

test.each([
  ['the same export', TEXT],
  ['a later export', buildStrongCsv(ROWS.slice(0, 150))],
])(
  '%s does not restore a workout that was deleted on another phone',
  async (_export, firstText) => {
    const [first, second] = await createClientPair();
    await importText(first.store, firstText);
    await deleteOneWorkout(first);
    await syncInOrder(first, second);

    await importText(second.store, TEXT);

    expect(await countRecords(second)).toMatchObject({ sessionCount: 99 });
  },
);

test('an import after an undo restores a deleted workout', async () => {
  const [client] = await createClientPair();
  await importText(client.store, TEXT);
  await deleteOneWorkout(client);
  await undoFirstImport(client);

  await importText(client.store, TEXT);

  expect(await countRecords(client)).toMatchObject({ sessionCount: 100 });
});

test('an undone export can be imported again while a later one remains', async () => {
  const [client] = await createClientPair();
  const earlierText = buildStrongCsv(ROWS.slice(0, 150));
  await importText(client.store, earlierText);
  const [earlierImport] = client.store.getRecords('workoutImports');
  await importText(client.store, TEXT);
  await undoImport(client.store, earlierImport!, ignoreProgress);

  await importText(client.store, earlierText);

  expect(await countRecords(client)).toMatchObject({ sessionCount: 100 });
});

test('two phones that import one file before they sync store it once', async () => {
  const [first, second] = await createClientPair();
  await importText(first.store, TEXT);
  await importText(second.store, TEXT);

  await syncInOrder(first, second, first);

  expect(await countRecords(first)).toEqual(IMPORTED_COUNTS);
});

test('an interrupted import leaves whole workouts', async () => {
  const [client] = await createClientPair();

  await interruptImport(client);

  expect(await countRecords(client)).toMatchObject({ sessionCount: 50, setCount: 150 });
});

test('an interrupted import resumes', async () => {
  const [client] = await createClientPair();
  await interruptImport(client);

  await importText(client.store, TEXT);

  expect(await countRecords(client)).toEqual(IMPORTED_COUNTS);
  expect(client.store.getRecords('workoutImports')).toMatchObject([
    { workoutCount: 100, isComplete: true },
  ]);
});

test('an undo keeps only the workouts logged in the app', async () => {
  const [client] = await createClientPair({ changes: buildFinishedWorkout().changes });
  await importText(client.store, TEXT);

  await undoFirstImport(client);

  expect(await countRecords(client)).toEqual({
    sessionCount: 1,
    setCount: 3,
    ownExerciseCount: 0,
    importCount: 0,
  });
});

test('the server accepts an undone import again from a second phone', async () => {
  const backend = await createRealBackend();
  onTestFinished(() => backend.dropDatabase());
  const [first, second] = await createClientPair({}, backend);
  await importText(first.store, TEXT);
  await undoFirstImport(first);
  await syncInOrder(first, second);

  await importText(second.store, TEXT);
  await syncInOrder(second, first);

  expect(await countRecords(first)).toEqual(IMPORTED_COUNTS);
});
