import {expect, test} from '@playwright/test';
import {randomUUID} from 'node:crypto';
import {expectAccessible} from './support/accessibility';
import {previewUrl, serverUrl} from './support/addresses';
import {
  createAccount,
  createHostedEvent,
  createPhoneNumber,
  deleteSignInCodes,
  waitForCode,
} from './support/api';
import {fillField, getButton, getText, openApp, pressButton} from './support/app';
import {addGuest} from './support/guests';

async function deleteAccountInApp(page, account) {
  await openApp(page, account);
  await page.getByRole('tab', {name: 'Profile'}).click();
  await pressButton(page, 'Delete account');
  await pressButton(page, 'Delete');
}

test('a user deletes their account in the app', async ({page}) => {
  const account = await createAccount();

  await deleteAccountInApp(page, account);

  await expect(getButton(page, 'Send code')).toBeVisible();
  await expect(account.get('/me')).rejects.toThrow('401');
});

test('a host is told which event prevents the deletion', async ({page}) => {
  const {host, event} = await createHostedEvent();

  await deleteAccountInApp(page, host);

  await expect(page.getByRole('alert')).toContainText(event.title);
});

test('a user deletes their account on the web', async ({page}) => {
  const account = await createAccount();
  await deleteSignInCodes(account.phone);
  await page.goto(`${serverUrl}/account/delete`);
  await expectAccessible(page);

  await page.getByLabel('Your phone number or email address').fill(account.phone);
  await pressButton(page, 'Send code');
  await expect(page.getByLabel('The code sent to')).toBeVisible();
  await page.getByLabel('The code sent to').fill(await waitForCode(account.phone));
  await pressButton(page, 'Delete my account');

  await expect(getText(page, 'Your account is deleted')).toBeVisible();
  await expect(account.get('/me')).rejects.toThrow('401');
});

test('a user reports an event and blocks its host', async ({page}) => {
  const {event} = await createHostedEvent({title: randomUUID(), visibility: 'public'});
  await openApp(page, await createAccount());
  await page.getByRole('tab', {name: 'Discover'}).click();
  await fillField(page, 'Search events or venues', event.title);
  await page.getByRole('button', {name: event.title}).click();

  await pressButton(page, 'Report this event');
  await page.getByRole('switch', {name: 'Block this host'}).click();
  await pressButton(page, 'Send report');
  await pressButton(page, 'Back');

  await expect(page.getByRole('tab', {name: 'Discover'})).toBeVisible();
  await expect(page.getByRole('button', {name: event.title})).toHaveCount(0);
});

test('an invitation link opens through a first sign-in', async ({page}) => {
  const {host, event} = await createHostedEvent();
  const {inviteUrl} = await addGuest(host, event);
  const phone = createPhoneNumber();

  await page.goto(`${previewUrl}/app.html?link=${encodeURIComponent(inviteUrl)}`);
  await fillField(page, 'Phone number', phone);
  await pressButton(page, 'Send code');
  await fillField(page, '6-digit code', await waitForCode(phone));
  await fillField(page, 'Your name', 'Chiamaka');
  await pressButton(page, 'Continue');

  await expect(getButton(page, 'Accept')).toBeVisible();
});
