import {openDashboard, pressButton} from './app';

export const projectorSize = {width: 1920, height: 1080};

/** Opens the projector's page, and returns once its stream has sent the first snapshot. */
export async function openBigScreen(page, {bigScreenUrl}) {
  await page.setViewportSize(projectorSize);
  page.on('pageerror', error => {
    throw error;
  });
  await Promise.all([page.waitForResponse(/\/board\?token=/), page.goto(bigScreenUrl)]);
}

export async function openBoard(page, host, event) {
  await openDashboard(page, host, event);
  await pressButton(page, 'Event options');
  await pressButton(page, /^Celebration board/i);
}
