import { DEMO_TRAINER_EMAIL } from '../../dev/settings.ts';
import { createUser } from '../support/users.ts';
import { expect, test } from './support/fixtures.ts';

test.use({ viewport: { width: 1280, height: 900 } });

test('the preview’s controls sign in to a demo account', async ({ page, backend }) => {
  await createUser(backend, { email: DEMO_TRAINER_EMAIL });
  await page.goto('/');

  await page.getByRole('button', { name: 'Sign in as the demo trainer' }).click();

  await expect(
    page.frameLocator('iframe').getByRole('heading', { name: 'Workout', exact: true }),
  ).toBeVisible();
});
