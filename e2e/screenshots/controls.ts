import {expect} from '@playwright/test';

const minTargetSize = 44;

/**
 * Elements that libraries make focusable but that are part of another control: the slices of a
 * labelled chart, and the digit cells that lie under the labelled code input.
 */
const controlPartSelector = '[role="img"] *, [data-testid="otp-input"]';

/** Checks that every visible control of the app has a role, a label and a large enough target. */
export async function expectUsableControls(page, screenName) {
  const problems = await page
    .locator(`:is([tabindex="0"], [role="button"], input, textarea):not(${controlPartSelector})`)
    .evaluateAll(
      (controls, minSize) =>
        controls.flatMap(control => {
          const label = control.ariaLabel || control.textContent;
          const size = Math.min(control.offsetWidth, control.offsetHeight);
          const hasRole = control.role || control.matches('input, textarea, :has(> [role])');
          const isUsable = hasRole && label && size >= minSize;
          return size === 0 || isUsable
            ? []
            : [`role ${control.role}, label "${label}", size ${size}`];
        }),
      minTargetSize,
    );
  expect.soft(problems, `controls of ${screenName}`).toEqual([]);
}
