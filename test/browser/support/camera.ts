import type { Page } from '@playwright/test';
import { pressButton } from './fixtures.ts';

/**
 * From a test's instructions, performs `repetitionCount` repetitions before the fake camera and
 * saves the result. A timed test has room for 23 repetitions in each 30 seconds.
 */
export async function completeCameraTest(page: Page, repetitionCount: number) {
  await page.evaluate((settings) => window.fakeServices.poseCamera.updateSettings(settings), {
    repetitionCount,
    playbackRate: 50,
  });
  await pressButton(page, 'Count with camera');
  await pressButton(page, 'Open camera');
  await pressButton(page, 'Save result');
}
