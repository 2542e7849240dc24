import { expireDuels } from '@fettle/api/social/expiry';
import { duels } from '@fettle/db';
import { eq } from 'drizzle-orm';
import { addFriendship, createPendingDuel, createSocialUser, DAY_MS } from '../support/social.ts';
import { completeCameraTest } from './support/camera.ts';
import { expect, openApp, pressButton, test } from './support/fixtures.ts';

test('acceptance 11: a duel that is not answered for 7 days expires', async ({ page, backend }) => {
  // The tests of a worker share the backend, so the clock is returned to the current time.
  backend.clock.advanceTime(-7 * DAY_MS);
  const { opponent, duelId } = await createPendingDuel(backend);
  backend.clock.advanceTime(7 * DAY_MS);

  await expireDuels(backend.dependencies);
  await openApp(page, opponent, '/social');

  await expect(page.getByRole('button', { name: /rower42.*Expired/ })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Accept duel' })).toBeHidden();
  const storedDuel = await backend.database.query.duels.findFirst({ where: eq(duels.id, duelId) });
  expect(storedDuel?.status).toBe('expired');
});

test('two clients complete a duel and see the same winner', async ({
  page: challengerPage,
  browser,
  backend,
}) => {
  const challenger = await createSocialUser(backend, 'rower42');
  const opponent = await createSocialUser(backend, 'kettle88');
  await addFriendship(challenger, opponent);

  await openApp(challengerPage, challenger, '/duels/new');
  await pressButton(challengerPage, /kettle88/);
  await pressButton(challengerPage, 'Send challenge');
  await pressButton(challengerPage, 'Record your result');
  await completeCameraTest(challengerPage, 8);
  await expect(challengerPage.getByRole('heading', { name: 'Waiting for kettle88' })).toBeVisible();

  const opponentPage = await browser.newPage();
  await openApp(opponentPage, opponent, '/social');
  await pressButton(opponentPage, 'Accept duel');
  await pressButton(opponentPage, 'Record your result');
  await completeCameraTest(opponentPage, 11);

  await expect(opponentPage.getByText('You finished 3 push-ups ahead.')).toBeVisible();
  await expect(opponentPage.getByText('Camera verified')).toBeVisible();
  await challengerPage.reload();
  await expect(challengerPage.getByRole('heading', { name: 'kettle88 won' })).toBeVisible();
  await opponentPage.close();
});

test('a sheet’s close button stays in view beside a long name', async ({ page, backend }) => {
  const member = await createSocialUser(backend, 'rower42');
  await addFriendship(member, await createSocialUser(backend, 'w'.repeat(30)));
  await openApp(page, member, '/friends');

  await pressButton(page, /^Options for/);

  await expect(page.getByRole('button', { name: 'Close' })).toBeInViewport({ ratio: 1 });
});
