import { sumValues } from '@fettle/domain/common';
import { getExercise } from '@fettle/domain/exercises';
import { type Profile, WEEKDAYS } from '@fettle/domain/profile';
import type { RecordOf } from '@fettle/domain/sync';
import type { Page } from '@playwright/test';
import type { Backend, SignedInUser } from '../../dev/backend.ts';
import { buildSessionExercise, buildWorkoutInProgress } from '../support/records/workout.ts';
import { pullRecordChanges } from '../support/sync-requests.ts';
import { createUser } from '../support/users.ts';
import { expect, openApp, pressButton, test } from './support/fixtures.ts';

const FALLBACK_PHRASE = 'Sorry, try: next, log set, start';

async function openWorkout(page: Page, backend: Backend, profile: Partial<Profile> = {}) {
  const { session, changes } = buildWorkoutInProgress({
    exercises: [buildSessionExercise(), buildSessionExercise({ code: 'benchPress' })],
  });
  const user = await createUser(backend, { profile, changes });
  await openApp(page, user, `/workout/${session.id}`);
  return user;
}

function listSpokenTexts(page: Page) {
  return page.evaluate(() => window.fakeServices.speechSynthesizer.spokenTexts);
}

/** Says the wake phrase and `command`. Returns what the coach says before it listens again. */
async function sayCommand(page: Page, command: string) {
  await page.waitForFunction(() => window.fakeServices.speechRecognizer.isRecognizing());
  const previousCount = (await listSpokenTexts(page)).length;
  await page.evaluate(
    (text) => window.fakeServices.speechRecognizer.hearSpeech(text),
    `Hey coach, ${command}`,
  );
  await page.waitForFunction((count) => {
    const { speechRecognizer, speechSynthesizer } = window.fakeServices;
    return speechSynthesizer.spokenTexts.length > count && speechRecognizer.isRecognizing();
  }, previousCount);
  return (await listSpokenTexts(page)).slice(previousCount);
}

async function finishByVoice(page: Page) {
  await page.evaluate(() => window.fakeServices.speechRecognizer.hearSpeech('Hey coach, finish'));
  await expect(page).toHaveURL(/\/summary\//);
}

async function pullRecords<Name extends 'setLogs' | 'trainingSessions'>(
  user: SignedInUser,
  collection: Name,
) {
  return (await pullRecordChanges(user)).flatMap((change) =>
    change.type === 'upsert' && change.collection === collection
      ? [change.record as RecordOf<Name>]
      : [],
  );
}

async function pullSessionEquipment(user: SignedInUser) {
  const [session] = await pullRecords(user, 'trainingSessions');
  return [...new Set(session!.exercises.flatMap(({ code }) => getExercise(code).equipment))];
}

/** A workout in progress syncs after a long delay, or at launch. */
async function syncWorkout(page: Page) {
  await page.reload();
}

/** Records the URL and the body of every request from now on. */
function recordRequests(page: Page) {
  const requests: string[] = [];
  page.on('request', (request) => requests.push(`${request.url()} ${request.postData() ?? ''}`));
  return requests;
}

test('acceptance 5: a spoken set is saved as logged by voice', async ({ page, backend }) => {
  const user = await openWorkout(page, backend);

  await sayCommand(page, 'log set 8 reps 60');
  await syncWorkout(page);

  await expect
    .poll(() => pullRecords(user, 'setLogs'))
    .toMatchObject([{ reps: 8, kg: 60, rpe: null, loggedVia: 'voice' }]);
});

test('acceptance 6: "at home" swaps to home equipment', async ({ page, backend }) => {
  const user = await openWorkout(page, backend, { homeEquipment: ['dumbbells'] });

  await sayCommand(page, "I'm at home today");
  await syncWorkout(page);

  await expect.poll(() => pullSessionEquipment(user)).toEqual(['dumbbells']);
});

test('acceptance 6: "at home" gets no follow-up question', async ({ page, backend }) => {
  await openWorkout(page, backend, { homeEquipment: ['dumbbells'] });

  const replies = await sayCommand(page, "I'm at home today");

  expect(replies).toEqual([
    'Got it. We’ll use what you have at home',
    expect.stringContaining('set 1 of 3'),
  ]);
});

test('acceptance 7: with AI help declined, an unknown command gets the fallback phrase', async ({
  page,
  backend,
}) => {
  const requests = recordRequests(page);
  await openWorkout(page, backend);
  await sayCommand(page, 'order a pizza');
  await pressButton(page, 'No thanks');
  await page.reload();

  const replies = await sayCommand(page, 'order a pizza');

  expect(replies).toEqual([FALLBACK_PHRASE]);
  await expect(page.getByRole('dialog')).toHaveCount(0);
  expect(requests.filter((request) => /\/ai\/|pizza/.test(request))).toEqual([]);
});

test('a whole workout is done by voice after one tap', async ({ page, backend }) => {
  const profile = { trainingWeekdays: WEEKDAYS, sessionMin: 20 };
  const user = await createUser(backend, { profile });
  await openApp(page, user);

  await pressButton(page, 'Talk to the coach');
  let replies = await sayCommand(page, 'start');
  while (!replies.some((reply) => reply.startsWith('That’s every set'))) {
    replies = [...(await sayCommand(page, 'log set')), ...(await sayCommand(page, 'skip rest'))];
  }
  await finishByVoice(page);

  await expect
    .poll(() => pullRecords(user, 'trainingSessions'))
    .toMatchObject([{ status: 'done' }]);
  const [session] = await pullRecords(user, 'trainingSessions');
  const plannedSetCount = sumValues(session!.exercises, ({ targetSets }) => targetSets);
  expect(await pullRecords(user, 'setLogs')).toHaveLength(plannedSetCount);
});

test('no request of a health-linked voice workout contains a health value or a transcript', async ({
  page,
  backend,
}) => {
  const profile = { trainingWeekdays: WEEKDAYS, aiHelpConsent: false };
  const user = await createUser(backend, { profile });
  const requests = recordRequests(page);
  await openApp(page, user, '/recovery');
  await page.evaluate(() => window.fakeServices.healthStore.setScenario('average'));
  await pressButton(page, 'Connect health data');
  await expect(page.getByText('6 h 25 min')).toBeVisible();
  await pressButton(page, 'Back');
  await pressButton(page, 'Start workout');

  for (const command of ['log twelve please', 'order a pizza', 'I slept badly', 'finish']) {
    await sayCommand(page, command);
  }
  await finishByVoice(page);
  await expect
    .poll(() => pullRecords(user, 'trainingSessions'))
    .toMatchObject([{ status: 'done' }]);

  const traffic = requests.join('\n');
  expect(traffic).toContain('"loggedVia":"voice"');
  expect(traffic).not.toMatch(/hey coach|twelve|pizza|slept|sleep|hrv|restingHr|recovery"/i);
  // The scenario's sleep, resting heart rate, HRV, their baselines and the score, as JSON numbers.
  expect(traffic).not.toMatch(/[:,[](385|62|46|440|58|54)[,}\]]/);
});
