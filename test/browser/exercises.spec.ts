import { createUser } from '../support/users.ts';
import { expect, openApp, pressButton, test } from './support/fixtures.ts';

test('an exercise found in the library plays its video', async ({ page, backend }) => {
  await openApp(page, await createUser(backend), '/exercises');

  await page.getByLabel('Search exercises').fill('goblet');
  await pressButton(page, /^Goblet squat/);

  await expect
    .poll(() => page.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime))
    .toBeGreaterThan(0);
});
