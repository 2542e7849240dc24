import { createUser } from '../support/users.ts';
import { expect, openApp, pressButton, test } from './support/fixtures.ts';

test('a header starts below the top inset', async ({ page, backend }) => {
  await openApp(page, await createUser(backend), '/history');

  const backButton = page.getByRole('button', { name: 'Back' });

  await expect.poll(async () => (await backButton.boundingBox())?.y).toBeGreaterThanOrEqual(59);
});

test('a double tap skips one area of the check-up', async ({ page, backend }) => {
  await openApp(page, await createUser(backend), '/check-up');
  await pressButton(page, 'Start check-up');
  await page.goto('/check-up');
  const { x, y } = (await page.getByRole('button', { name: /^Skip/ }).boundingBox())!;

  await page.evaluate(
    async (position) => {
      const events = [1, 2].map(() => new MouseEvent('click', { bubbles: true, ...position }));
      for (const event of events) {
        document.elementFromPoint(position.clientX, position.clientY)!.dispatchEvent(event);
        await new Promise((resolve) => setTimeout(resolve, 150));
      }
    },
    { clientX: x + 20, clientY: y + 20 },
  );

  await expect(page.getByText('Skipped')).toHaveCount(1);
});
