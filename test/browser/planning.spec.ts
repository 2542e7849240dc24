import { WEEKDAYS } from '@fettle/domain/profile';
import { getISODay } from 'date-fns';
import { createUser } from '../support/users.ts';
import { expect, openApp, pressButton, test } from './support/fixtures.ts';

test('acceptance 4: 5 hours of sleep and low HRV give low intensity', async ({ page, backend }) => {
  const user = await createUser(backend, { profile: { trainingWeekdays: WEEKDAYS } });
  await openApp(page, user, '/recovery');
  await page.evaluate(() => window.fakeServices.healthStore.setScenario('shortSleep'));

  await pressButton(page, 'Connect health data');
  await pressButton(page, 'Back');

  const cardHeader = page.getByText('Suggested session').locator('..');
  await expect(cardHeader).toContainText('Low intensity');
});

test('acceptance 9: one Train anyway button starts a session on a rest day', async ({
  page,
  backend,
}) => {
  const trainingWeekdays = WEEKDAYS.toSpliced(getISODay(new Date()) - 1, 1);
  await openApp(page, await createUser(backend, { profile: { trainingWeekdays } }));
  await expect(page.getByRole('button', { name: 'Train anyway' })).toHaveCount(1);

  await pressButton(page, 'Train anyway');

  await expect(page.getByRole('button', { name: 'Log set' })).toBeVisible();
});
