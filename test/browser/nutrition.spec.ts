import type { Page } from '@playwright/test';
import type { SignedInUser } from '../../dev/backend.ts';
import { pullRecordChanges } from '../support/sync-requests.ts';
import { createUser } from '../support/users.ts';
import { expect, openApp, test } from './support/fixtures.ts';

async function openNutrition(page: Page, user: SignedInUser, time: string) {
  await page.clock.setFixedTime(time);
  await openApp(page, user, '/nutrition');
}

function getBreakfastToggle(page: Page) {
  return page.getByRole('checkbox', { name: /^Eaten/ }).first();
}

async function pullFoodLogs(user: SignedInUser) {
  return (await pullRecordChanges(user)).filter((change) => change.collection === 'foodLogs');
}

test('a meal eaten at 00:30 in Berlin syncs to the same date in Los Angeles', async ({
  browser,
  backend,
}) => {
  const user = await createUser(backend);
  await using berlinPage = await browser.newPage({ timezoneId: 'Europe/Berlin' });
  await using losAngelesPage = await browser.newPage({ timezoneId: 'America/Los_Angeles' });

  await openNutrition(berlinPage, user, '2026-06-12T00:30+02:00');
  await getBreakfastToggle(berlinPage).click();
  await expect.poll(() => pullFoodLogs(user)).toHaveLength(1);
  await openNutrition(losAngelesPage, user, '2026-06-12T12:00-07:00');

  await expect(getBreakfastToggle(losAngelesPage)).toBeChecked();
});

test('the server stores the local date of a meal eaten at 20:00 in Los Angeles', async ({
  browser,
  backend,
}) => {
  const user = await createUser(backend);
  await using page = await browser.newPage({ timezoneId: 'America/Los_Angeles' });

  await openNutrition(page, user, '2026-07-10T20:00-07:00');
  await getBreakfastToggle(page).click();

  await expect.poll(() => pullFoodLogs(user)).toMatchObject([{ record: { date: '2026-07-10' } }]);
});
