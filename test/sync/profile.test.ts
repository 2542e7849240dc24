import { profiles } from '@fettle/db';
import type { Medication, Profile } from '@fettle/domain/profile';
import { describe, expect, test } from 'vitest';
import { setUpRealBackend } from '../support/backends.ts';
import { buildProfile } from '../support/users.ts';
import { createClientPair, syncInOrder } from './support/client.ts';

const METFORMIN: Medication = { rxcui: '6809', name: 'Metformin', classes: [] };
const OZEMPIC: Medication = { rxcui: '1991307', name: 'Ozempic', classes: ['glp1'] };
const FISH_OIL: Medication = { rxcui: null, name: 'Fish oil', classes: [] };

const backend = await setUpRealBackend();

/** Saves each edit on its own phone before either syncs, and returns the merged profile. */
async function editOnTwoPhones(
  profile: Partial<Profile> | null,
  firstEdit: Partial<Profile>,
  secondEdit: Partial<Profile>,
) {
  const [first, second] = await createClientPair({ profile }, backend);
  await first.store.updateProfile(firstEdit);
  await second.store.updateProfile(secondEdit);
  await syncInOrder(first, second, first);
  return first.store.getProfile();
}

describe('edits on two phones', () => {
  test('a new weight keeps a new medication', async () => {
    expect(
      await editOnTwoPhones(
        { medications: [METFORMIN] },
        { medications: [METFORMIN, OZEMPIC] },
        { weightKg: 75 },
      ),
    ).toMatchObject({ medications: [METFORMIN, OZEMPIC], weightKg: 75 });
  });

  test.each([
    ['allergies', 'peanuts', 'celery'],
    ['screeningFlags', 'injury', 'recentIllness'],
    ['injuredAreas', 'knee', 'shoulder'],
    ['medications', OZEMPIC, FISH_OIL],
  ])('both additions to %s are kept', async (fieldName, firstItem, secondItem) => {
    expect(
      await editOnTwoPhones({}, { [fieldName]: [firstItem] }, { [fieldName]: [secondItem] }),
    ).toHaveProperty(fieldName, [firstItem, secondItem]);
  });

  test('an addition does not restore a removed item', async () => {
    expect(
      await editOnTwoPhones(
        { allergies: ['peanuts'] },
        { allergies: [] },
        { allergies: ['peanuts', 'celery'] },
      ),
    ).toHaveProperty('allergies', ['celery']);
  });

  test('training days are replaced as a whole', async () => {
    expect(
      await editOnTwoPhones(
        {},
        { trainingWeekdays: ['tuesday'] },
        { trainingWeekdays: ['sunday'] },
      ),
    ).toHaveProperty('trainingWeekdays', ['sunday']);
  });
});

describe('onboarding on two phones', () => {
  test('keeps the list items of both', async () => {
    expect(
      await editOnTwoPhones(
        null,
        buildProfile({ allergies: ['peanuts'], medications: [OZEMPIC] }),
        buildProfile({ allergies: ['celery'] }),
      ),
    ).toMatchObject({ allergies: ['peanuts', 'celery'], medications: [OZEMPIC] });
  });

  test('keeps an answer that the later phone left at its default', async () => {
    expect(
      await editOnTwoPhones(
        null,
        buildProfile({ dietPref: 'vegan', hasWarningSymptom: true }),
        buildProfile({ hasWarningSymptom: false }),
      ),
    ).toMatchObject({ dietPref: 'vegan', hasWarningSymptom: true });
  });
});

test('a form that was opened before a pull keeps the pulled item', async () => {
  const [first, second] = await createClientPair({}, backend);
  const initialProfile = second.store.getProfile()!;
  await first.store.updateProfile({ allergies: ['peanuts'] });
  await syncInOrder(first, second);

  await second.store.updateProfile({ ...initialProfile, allergies: ['celery'] }, initialProfile);

  expect(second.store.getProfile()?.allergies).toEqual(['peanuts', 'celery']);
});

test('a repeated request does not restore an item that was removed in between', async () => {
  const [first, second] = await createClientPair({}, backend);
  await first.store.updateProfile({ allergies: ['peanuts'] });
  first.network.fault = 'droppedResponse';
  await first.syncClient.runSync();
  first.network.fault = null;
  await syncInOrder(second);
  await second.store.updateProfile({ allergies: [] });

  await syncInOrder(second, first);

  expect(first.store.getProfile()?.allergies).toEqual([]);
});

test('a request without editTimes replaces a list', async () => {
  const [client] = await createClientPair({ profile: { allergies: ['peanuts'] } }, backend);
  const updatedAt = new Date().toISOString();
  const changes = [{ type: 'profile', fields: { allergies: ['celery'] }, updatedAt }];

  await client.api.sendRequest('PUT', '/sync', { body: { changes } });
  await syncInOrder(client);

  expect(client.store.getProfile()?.allergies).toEqual(['celery']);
});

test('a request without editTimes does not replace a later list of release 1.0', async () => {
  const [client] = await createClientPair({ profile: { allergies: ['peanuts'] } }, backend);
  await backend.database
    .update(profiles)
    .set({ fieldUpdatedAt: { allergies: '2020-01-02T00:00:00.000Z' } });
  const changes = [
    { type: 'profile', fields: { allergies: [] }, updatedAt: '2020-01-01T00:00:00.000Z' },
  ];

  await client.api.sendRequest('PUT', '/sync', { body: { changes } });
  await syncInOrder(client);

  expect(client.store.getProfile()?.allergies).toEqual(['peanuts']);
});
