import { toLocalDate } from '@fettle/domain/common';
import { WEEKDAYS } from '@fettle/domain/profile';
import { createUpsert, type PullResponse } from '@fettle/domain/sync';
import type { Credentials } from '@fettle/domain/auth';
import type { Browser, Page } from '@playwright/test';
import type { Backend } from '../../dev/backend.ts';
import { buildCalibration, buildExerciseSetting } from '../support/load-context.ts';
import { buildSessionExercise, buildWorkoutInProgress } from '../support/records/workout.ts';
import { createUser } from '../support/users.ts';
import { expect, openApp, pressButton, setOnline, test } from './support/fixtures.ts';
import { PHONES } from './support/phone-page.ts';

/** Creates a user whose only training day is today, and whose squat starts at 55 kg. */
function createLifter(backend: Backend) {
  const currentTime = backend.clock.getCurrentTime();
  const weekday = WEEKDAYS[(currentTime.getDay() + 6) % 7]!;
  return createUser(backend, {
    profile: { trainingWeekdays: [weekday] },
    changes: [createUpsert('calibrations', buildCalibration({ at: currentTime.toISOString() }))],
  });
}

async function completeSquats(page: Page) {
  await pressButton(page, 'Start workout');
  for (let setNo = 1; setNo <= 3; setNo++) {
    await expect(page.getByRole('heading', { name: `Set ${setNo} of 3` })).toBeVisible();
    await page.getByRole('radio', { name: 'Effort 7' }).click();
    await pressButton(page, 'Log set');
    await pressButton(page, 'Skip rest');
  }
  await pressButton(page, 'Finish');
  await pressButton(page, 'Finish workout');
  await pressButton(page, 'Done');
}

async function openSecondClient(browser: Browser, user: Credentials, path: string) {
  const page = await browser.newPage();
  await openApp(page, user, path);
  return page;
}

async function listSessionStatuses({ api }: Awaited<ReturnType<typeof createUser>>) {
  const { changes } = await api.sendRequest<PullResponse>('GET', '/sync');
  return changes.flatMap((change) =>
    change.type === 'upsert' && 'status' in change.record ? [change.record.status] : [],
  );
}

test('acceptance 3: calibrating 80 kg × 5 gives an estimated 1RM of 93.3 and a start load of 55 kg', async ({
  page,
  backend,
}) => {
  await openApp(page, await createUser(backend), '/calibration');

  await page.getByLabel('Back squat weight').fill('80');
  await page.getByLabel('Back squat reps').fill('5');

  await expect(page.getByText('93.3 kg', { exact: true })).toBeVisible();
  await expect(page.getByText('55 kg', { exact: true })).toBeVisible();
});

test('acceptance 8: a workout finished in airplane mode is saved, then synced after reconnecting', async ({
  page,
  backend,
}) => {
  const user = await createLifter(backend);
  await openApp(page, user);
  await setOnline(page, false);

  await completeSquats(page);
  await pressButton(page, 'History');

  await expect(
    page.getByRole('button', { name: /^Today.*3 sets of squats, heaviest 55\skg/ }),
  ).toBeVisible();
  expect(await listSessionStatuses(user)).toEqual([]);

  await setOnline(page, true);

  await expect.poll(() => listSessionStatuses(user)).toEqual(['done']);
});

test('a workout logged on one client raises the next load on a second client', async ({
  page,
  browser,
  backend,
}) => {
  const user = await createLifter(backend);
  await openApp(page, user);

  await completeSquats(page);
  await expect.poll(() => listSessionStatuses(user)).toEqual(['done']);

  const secondPage = await openSecondClient(browser, user, '/exercises/backSquat');
  await expect(secondPage.getByText('55 → 60 kg')).toBeVisible();
});

test('the focused load and the log button fit above a keyboard on a small phone', async ({
  page,
  backend,
}) => {
  const keyboardHeight = 260;
  await page.setViewportSize({ width: 375, height: 667 - keyboardHeight });
  await openApp(page, await createLifter(backend));
  await pressButton(page, 'Start workout');
  const loadField = page.getByRole('textbox', { name: 'Load' });

  await loadField.focus();

  await expect(loadField).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('button', { name: 'Log set' })).toBeInViewport({ ratio: 1 });
});

for (const { viewport } of Object.values(PHONES)) {
  test.describe(`on a ${viewport.width} × ${viewport.height} screen`, () => {
    test.use({ viewport });

    test('the set form fits with a note and a superset', async ({ page, backend }) => {
      const { session, changes } = buildWorkoutInProgress({
        date: toLocalDate(backend.clock.getCurrentTime()),
        exercises: ['closeGripBenchPress', 'pullUp'].map((code) =>
          buildSessionExercise({ code, supersetNo: 1 }),
        ),
      });
      const setting = buildExerciseSetting({
        id: 'closeGripBenchPress',
        note: 'Pins at 7. '.repeat(9).trim(),
      });
      const user = await createUser(backend, {
        changes: [...changes, createUpsert('exerciseSettings', setting)],
      });

      await openApp(page, user, `/workout/${session.id}`);

      await expect(page.getByRole('radio', { name: 'Effort 10' })).toBeInViewport({ ratio: 1 });
    });

    for (const setCount of [0, 4]) {
      test(`the form of set ${setCount + 1} fits without scrolling`, async ({ page, backend }) => {
        const currentTime = backend.clock.getCurrentTime();
        const { session, changes } = buildWorkoutInProgress({
          date: toLocalDate(currentTime),
          startedAt: new Date(currentTime.getTime() - 600_000).toISOString(),
          exercises: [
            buildSessionExercise({ code: 'closeGripBenchPress', targetSets: 5, targetKg: 117.5 }),
          ],
          sets: Array.from({ length: setCount }, () => ({})),
        });

        await openApp(page, await createUser(backend, { changes }), `/workout/${session.id}`);

        await expect(page.getByRole('textbox', { name: 'Reps' })).toBeInViewport({ ratio: 1 });
        await expect(page.getByRole('textbox', { name: 'Load' })).toBeInViewport({ ratio: 1 });
        await expect(page.getByRole('radio', { name: 'Effort 10' })).toBeInViewport({ ratio: 1 });
        await expect(page.getByRole('button', { name: 'Log set' })).toBeInViewport({ ratio: 1 });
      });
    }
  });
}
