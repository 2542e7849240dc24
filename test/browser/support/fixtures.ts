import type { Credentials } from '@fettle/domain/auth';
import { type Page, test as baseTest } from '@playwright/test';
import { listCredentialEntries } from '../../../dev/fakes/stored-credentials.ts';
import type { RealBackend } from '../../support/real-backend.ts';
import { preparePage } from './phone-page.ts';
import { startPreviewServer } from './server.ts';

export { expect } from '@playwright/test';

type PreviewServer = Awaited<ReturnType<typeof startPreviewServer>>;

export const test = baseTest.extend<{ backend: RealBackend }, { server: PreviewServer }>({
  server: [
    // oxlint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern
    async ({}, provideValue) => {
      const server = await startPreviewServer();
      await provideValue(server);
      await server.stopServer();
    },
    { scope: 'worker' },
  ],
  backend: ({ server }, provideValue) => provideValue(server.backend),
  baseURL: ({ server }, provideValue) => provideValue(server.url),
  page: async ({ page }, provideValue) => {
    await preparePage(page);
    await provideValue(page);
  },
});

/** Starts the app signed in with `credentials`, waits for the first sync, then opens `path`. */
export async function openApp(page: Page, credentials: Credentials, path = '/') {
  await preparePage(page);
  await page.goto('/metadata.json');
  await page.evaluate((entries) => {
    for (const [key, value] of entries) localStorage.setItem(key, value);
  }, listCredentialEntries(credentials));
  await page.goto('/');
  await page.getByRole('button', { name: 'Settings', exact: true }).waitFor();
  if (path !== '/') await page.goto(path);
}

export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

export function setOnline(page: Page, isOnline: boolean) {
  return page.evaluate((value) => window.fakeServices.connectivity.setOnline(value), isOnline);
}
