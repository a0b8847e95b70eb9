import {expect} from '@playwright/test';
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

/** Counts the lines of the element's text that it or an ancestor clips. It runs in the browser. */
function countClippedLines(element) {
  const range = document.createRange();
  range.selectNodeContents(element);
  const clipBoxes = [];
  for (let ancestor = element; ancestor; ancestor = ancestor.parentElement) {
    if (getComputedStyle(ancestor).overflow !== 'visible') {
      clipBoxes.push(ancestor.getBoundingClientRect());
    }
  }
  return [...range.getClientRects()].filter(line => {
    const middleY = line.top + line.height / 2;
    // A space that ends a line may hang outside its box.
    const right = line.right - line.height / 3;
    return clipBoxes.some(box => right > box.right || middleY < box.top || middleY > box.bottom);
  }).length;
}

export async function expectWholeText(page, text) {
  const element = page.getByText(text).filter({visible: true}).last();
  await expect.poll(() => element.evaluate(countClippedLines), {message: text}).toBe(0);
}
