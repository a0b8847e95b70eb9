import {test} from '@playwright/test';
import {sessionFormat} from '../../src/db/session';
import {encodeRecord} from '../../src/db/storedRecord';
import {previewUrl} from './addresses';

/** Opens the app. With an `account`, its session is already in the keychain, as after a restart. */
export async function openApp(page, account) {
  page.on('pageerror', error => {
    throw error;
  });
  if (account) {
    await page.addInitScript(storedSession => {
      if (window === window.top && sessionStorage.length === 0) {
        sessionStorage.setItem('isInstalled', 'true');
        sessionStorage.setItem('keychain:session', storedSession);
      }
    }, encodeRecord(sessionFormat, {token: account.token, user: account.user}));
  }
  // Only a screenshot needs the images while offline.
  const query = test.info().project.name === 'tests' ? '?skipImagePreload' : '';
  await page.goto(`${previewUrl}/app.html${query}`);
}

export function getButton(page, name) {
  return page.getByRole('button', {name, exact: true});
}

/** Presses the topmost button with this name: a sheet's button wins over the screen's. */
export async function pressButton(page, name) {
  await getButton(page, name).last().click();
}

/** Finds text on the current screen. The screens below it stay in the page, hidden. */
export function getText(page, text) {
  return page.getByText(text, {exact: true}).filter({visible: true});
}

export async function fillField(page, label, value) {
  await page.getByRole('textbox', {name: label, exact: true}).last().fill(value);
}

export async function openDashboard(page, account, event) {
  await openApp(page, account);
  await page.getByRole('button', {name: event.title}).first().click();
}

/** Opens the dashboard tile whose label is `label`, also one behind More tools. */
export async function openTile(page, account, event, label) {
  await openDashboard(page, account, event);
  const tile = getButton(page, new RegExp(`^${label}`)).last();
  await tile.or(getButton(page, 'More tools')).first().waitFor();
  if (!(await tile.isVisible())) {
    await pressButton(page, 'More tools');
  }
  await tile.click();
}

export async function presentCode(page, code) {
  await page.getByTestId('camera').filter({visible: true}).waitFor();
  await page.evaluate(
    detail => window.dispatchEvent(new CustomEvent('presentCode', {detail})),
    code,
  );
}

/** Returns what the app last shared, copied or opened. */
export function getSharedText(page) {
  return page.evaluate(() => sessionStorage.getItem('sharedText'));
}

export function denyPermissions(page) {
  return page.evaluate(() => sessionStorage.setItem('arePermissionsDenied', 'true'));
}
