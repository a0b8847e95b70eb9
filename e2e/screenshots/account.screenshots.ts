import {test} from '@playwright/test';
import {serverUrl} from '../support/addresses';
import {
  createAccount,
  createDraftEvent,
  createHostedEvent,
  createPhoneNumber,
  waitForCode,
} from '../support/api';
import {fillField, openApp, pressButton} from '../support/app';
import {createGateEvent, openScanner, presentCodeUntil} from '../support/scanner';
import {captureOnlineAndOffline, captureScreen, captureStates, longName} from './capture';

test('sign-in and profile', async ({page}) => {
  const phone = createPhoneNumber();
  await openApp(page);
  await captureOnlineAndOffline(page, 'sign-in');

  await fillField(page, 'Phone number', phone);
  await pressButton(page, 'Send code');
  await fillField(page, '6-digit code', '4827');
  await captureScreen(page, 'sign-in-code');

  await fillField(page, '6-digit code', await waitForCode(phone));
  await fillField(page, 'Your name', longName);
  await captureScreen(page, 'sign-in-name');

  await pressButton(page, 'Continue');
  await captureScreen(page, 'home-empty');
  await page.getByRole('tab', {name: 'Profile'}).click();
  await captureOnlineAndOffline(page, 'profile');
  await pressButton(page, 'Delete account');
  await captureScreen(page, 'profile-delete');
  await pressButton(page, 'Cancel');
  await captureStates(page, 'blocked-hosts', /blocked-hosts/, () =>
    pressButton(page, 'Blocked hosts'),
  );
});

test('adding a contact', async ({page}) => {
  const account = await createAccount(longName);
  await openApp(page, account);
  await page.getByRole('tab', {name: 'Profile'}).click();

  await pressButton(page, 'Add an email address');
  await fillField(page, 'Email address', `${account.user.id}@example.com`);
  await captureScreen(page, 'profile-add-contact');
  await pressButton(page, 'Send code');
  await fillField(page, '6-digit code', '48');
  await captureScreen(page, 'profile-contact-code');
});

test('changing a contact, across a restart', async ({page}) => {
  await openApp(page, await createAccount());
  await page.getByRole('tab', {name: 'Profile'}).click();

  await pressButton(page, /Verified/);
  await fillField(page, 'Phone number', createPhoneNumber());
  await captureScreen(page, 'profile-change-contact');
  await pressButton(page, 'Send code');
  await fillField(page, '6-digit code', '48');
  await page.reload();
  await fillField(page, '6-digit code', '48');
  await captureScreen(page, 'profile-restored-code');
});

test('signing out with an unsent scan', async ({page}) => {
  const {event, checker, guest} = await createGateEvent();
  await openScanner(page, checker, event);
  await page.route(/\/checkins\/sync$/, route => route.abort());
  await presentCodeUntil(page, guest.passCode, 'Checked in');
  await openApp(page, checker);
  await page.getByRole('tab', {name: 'Profile'}).click();

  await pressButton(page, 'Sign out');
  await page.getByText('1 check-in hasn’t reached the host yet').waitFor();
  await captureScreen(page, 'profile-unsent-scans');
});

test('error page', async ({page}) => {
  await page.goto(`${serverUrl}/i/unknown`);
  await captureScreen(page, 'web-error');
});

test('account deletion page', async ({page}) => {
  await page.goto(`${serverUrl}/account/delete`);
  await captureScreen(page, 'web-account-deletion');
  await page.getByRole('textbox').fill(createPhoneNumber());
  await pressButton(page, 'Send code');
  await captureScreen(page, 'web-account-deletion-code');
});

test('home', async ({page}) => {
  const {host} = await createHostedEvent();
  await createDraftEvent(host, {
    title: 'Mama Àdùkẹ́ at 70',
    themeColor: '#7229A0',
    coverPattern: 'gele-fan',
    startAt: '2037-03-27T12:00:00Z',
    endAt: '2037-03-27T19:00:00Z',
  });

  await captureStates(page, 'home', /\/events$/, () => openApp(page, host));
  await pressButton(page, 'See all my events');
  await captureOnlineAndOffline(page, 'my-events');
});

test('country picker', async ({page}) => {
  await openApp(page);
  await pressButton(page, 'Country: Nigeria');
  await page.getByText('Afghanistan').waitFor();
  await captureScreen(page, 'sign-in-country');
  await fillField(page, 'Search countries', 'Ghana');
  await pressButton(page, /^Ghana/);
  await captureScreen(page, 'sign-in-other-country');
  await pressButton(page, 'Country: Ghana');
  await pressButton(page, 'Close');
});

test('request to attend on the web', async ({page}) => {
  const {event} = await createHostedEvent({visibility: 'public', requireApproval: true});
  await page.goto(`${serverUrl}/e/${event.id}/request`);
  await captureScreen(page, 'web-attendance-request');
});
