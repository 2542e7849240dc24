import { pullRecordChanges } from '../support/sync-requests.ts';
import { createUser } from '../support/users.ts';
import { completeCameraTest } from './support/camera.ts';
import { expect, openApp, pressButton, test } from './support/fixtures.ts';

/** A reduced photo needs at least twice this. */
const MAX_STORAGE_GROWTH_CHARACTERS = 7000;

function readLocalStorage() {
  return JSON.stringify(Object.entries(localStorage));
}

test('acceptance 10: a body scan stores only measurements and no image', async ({
  page,
  backend,
}) => {
  const user = await createUser(backend);
  await openApp(page, user, '/body-scan');
  const storageBefore = await page.evaluate(readLocalStorage);

  await pressButton(page, 'New scan');
  await pressButton(page, 'Start self-timer');
  await pressButton(page, 'Save scan');

  await expect
    .poll(() => pullRecordChanges(user))
    .toContainEqual({
      type: 'upsert',
      collection: 'bodyScans',
      record: {
        id: expect.any(String),
        at: expect.any(String),
        updatedAt: expect.any(String),
        chestCm: expect.closeTo(99.3, 0),
        waistCm: expect.closeTo(80.1, 0),
        hipCm: expect.closeTo(98.7, 0),
        estBodyFatPct: expect.closeTo(19.1, 0),
      },
    });
  const storageAfter = await page.evaluate(readLocalStorage);
  expect(storageAfter).toContain('waistCm');
  expect(storageAfter).not.toMatch(/data:image|blob:|file:|\.(jpe?g|png)/);
  expect(storageAfter.length - storageBefore.length).toBeLessThan(MAX_STORAGE_GROWTH_CHARACTERS);
});

test('a camera-counted result carries the badge', async ({ page, backend }) => {
  await openApp(page, await createUser(backend), '/tests/pushUp');

  await completeCameraTest(page, 22);

  await expect(page.getByText('22 push-ups')).toBeVisible();
  await expect(page.getByText('Camera verified')).toBeVisible();
});
