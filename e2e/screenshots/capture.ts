import {expect} from '@playwright/test';
import {getText} from '../support/app';
import {expectUsableControls} from './controls';

export const longName = 'Olúwadámilọ́lá Adébánkẹ́ Ọláòṣebìkan';
export const longTitle = 'Ìgbéyàwó Olúwadámilọ́lá àti Olúwafúnmiláyọ̀ Ọláòṣebìkan';
export const nineDigitKobo = 123_456_789_00;

const phoneSizes = [
  {width: 320, height: 568},
  {width: 390, height: 844},
];

/** Entry animations run on timers and expose no state that could be awaited. */
const animationDurationMs = 450;

/** Saves build/screenshots/<width>/<name>.png for each size. */
async function saveScreenshots(page, name, sizes = phoneSizes) {
  for (const size of sizes) {
    await page.setViewportSize(size);
    await page.waitForTimeout(animationDurationMs);
    await page.screenshot({path: `build/screenshots/${size.width}/${name}.png`});
  }
}

/** Saves the screenshots and, for a screen of the app, checks its controls. */
export async function captureScreen(page, name, sizes = phoneSizes) {
  await saveScreenshots(page, name, sizes);
  if (page.url().includes('/app.html')) {
    await expectUsableControls(page, name);
  }
}

/**
 * Captures a screen loading, failed, loaded and offline.
 * `urlPattern` matches the screen's main request, and `openScreen` navigates to it.
 */
export async function captureStates(page, name, urlPattern, openScreen) {
  let failRequests;
  const failureSignal = new Promise(resolve => (failRequests = resolve));
  await page.route(urlPattern, async route => {
    await failureSignal;
    await route.fulfill({
      status: 503,
      json: {code: 'unavailable', message: 'Ariya is busy right now. Please try again.'},
    });
  });
  await openScreen();
  await captureScreen(page, `${name}-loading`);

  failRequests();
  const errorTitle = getText(page, 'We couldn’t load this');
  await errorTitle.first().waitFor();
  await captureScreen(page, `${name}-error`);

  // Reconnecting reloads every query on the screen.
  await page.unroute(urlPattern);
  await page.context().setOffline(true);
  await page.context().setOffline(false);
  await expect(errorTitle).toHaveCount(0);
  await expect(page.getByRole('progressbar', {name: 'Loading'})).toHaveCount(0);
  await captureOnlineAndOffline(page, name);
}

/** Captures a screen that opens with its data, and so has no loading or error state. */
export async function captureOnlineAndOffline(page, name) {
  await captureScreen(page, name);
  await page.context().setOffline(true);
  await captureScreen(page, `${name}-offline`);
  await page.context().setOffline(false);
}
