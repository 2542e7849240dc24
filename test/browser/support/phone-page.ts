import type { Page } from '@playwright/test';

export const PHONES = {
  large: { viewport: { width: 390, height: 844 }, insets: { top: 59, bottom: 34 } },
  small: { viewport: { width: 360, height: 640 }, insets: { top: 24, bottom: 48 } },
};

/** Covers each mouse click for 400 ms, so that Playwright waits instead of making a double tap. */
function preventDoubleClicks() {
  window.addEventListener(
    'click',
    ({ clientX, clientY, pointerType }) => {
      if (pointerType !== 'mouse') return;
      const cover = document.documentElement.appendChild(document.createElement('div'));
      cover.style.cssText = `position:fixed;z-index:99999;width:64px;height:64px;left:${clientX - 32}px;top:${clientY - 32}px`;
      cover.animate([], 420).onfinish = () => cover.remove();
    },
    true,
  );
}

/** Gives `page` the size and the safe-area insets of a phone. */
export async function emulatePhone(page: Page, { viewport, insets } = PHONES.large) {
  await page.setViewportSize(viewport);
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
}

/** Emulates the phone that has the width of the viewport of `page`. */
export async function preparePage(page: Page) {
  await page.addInitScript(preventDoubleClicks);
  const phone = Object.values(PHONES).find(
    ({ viewport }) => viewport.width === page.viewportSize()?.width,
  );
  if (phone) await emulatePhone(page, phone);
}
