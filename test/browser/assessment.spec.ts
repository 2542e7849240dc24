import type { Page } from '@playwright/test';
import { createUser } from '../support/users.ts';
import { expect, openApp, pressButton, setOnline, test } from './support/fixtures.ts';

function getVisibleText(page: Page, text: string) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

/** Starts the hub's suggested test and saves `text` in the input with `label`. */
async function takeTest(page: Page, testName: string, label: string, text: string) {
  await pressButton(page, `Start: ${testName}`);
  await page.getByLabel(label).fill(text);
  await pressButton(page, 'Save');
}

test('acceptance 1: a new account sees the empty state and no wellness age', async ({
  page,
  backend,
}) => {
  await openApp(page, await createUser(backend), '/assess');
  await expect(getVisibleText(page, 'No assessments yet — start with any test')).toBeVisible();

  await pressButton(page, /^Wellness age/);
  await expect(page.getByRole('heading', { name: 'Wellness age' })).toBeVisible();
  await expect(getVisibleText(page, 'Complete 3 areas to see your estimate')).toBeVisible();
});

test('acceptance 2: scores of 60, 70 and 80 at age 40 give a wellness age of 34.0', async ({
  page,
  backend,
}) => {
  await openApp(page, await createUser(backend), '/assess');

  await takeTest(page, 'Push-ups', 'Your count', '17');
  await expect(page.getByLabel('Strength score 60 out of 100')).toBeVisible();
  await pressButton(page, 'Done');
  await takeTest(page, 'Resting heart rate', 'Beats in 30 s', '31');
  await expect(page.getByLabel('Cardio score 80 out of 100')).toBeVisible();
  await pressButton(page, 'Done');
  await pressButton(page, 'Start: Sit and reach');
  await page.getByLabel('Distance from your toes').fill('2,2');
  await page.getByRole('radio', { name: 'Past toes' }).click();
  await pressButton(page, 'Save');
  await expect(page.getByLabel('Flexibility score 70 out of 100')).toBeVisible();

  await expect(getVisibleText(page, '34.0')).toBeVisible();
});

test('a result saved offline reaches another phone after reconnecting', async ({
  page,
  browser,
  backend,
}) => {
  const user = await createUser(backend);
  await openApp(page, user, '/assess');
  await setOnline(page, false);
  await takeTest(page, 'Push-ups', 'Your count', '17');
  await expect(page.getByLabel('Strength score 60 out of 100')).toBeVisible();

  const push = page.waitForResponse((response) => response.request().method() === 'PUT');
  await setOnline(page, true);
  await push;

  const otherPage = await browser.newPage();
  await openApp(otherPage, user, '/assess');
  await expect(otherPage.getByRole('button', { name: 'Strength 60 Today' })).toBeVisible();
  await otherPage.close();
});

test('the walk’s form does not cover its steps on a small phone', async ({ page, backend }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await openApp(page, await createUser(backend), '/tests/vo2Max');
  await pressButton(page, /1-mile walk/);

  await expect(page.getByText('Walk a mile as fast as you can')).toBeInViewport();
});

test('the walk’s fields are in view after its timer on a small phone', async ({
  page,
  backend,
}) => {
  await page.clock.install();
  await page.setViewportSize({ width: 360, height: 640 });
  await openApp(page, await createUser(backend), '/tests/vo2Max');
  await pressButton(page, /1-mile walk/);
  await pressButton(page, 'Start timer');
  await page.getByRole('timer').waitFor();
  await page.clock.fastForward('15:00');
  await pressButton(page, 'Stop');
  await page.getByText('Find your pulse', { exact: true }).waitFor();
  await page.clock.fastForward('00:30');
  await expect(page.getByRole('timer')).toBeHidden();

  await expect(page.getByLabel('Beats in 15 s')).toBeInViewport({ ratio: 1 });
});
