import {expect, test} from '@playwright/test';
import {readFile} from 'node:fs/promises';
import {expectAccessible} from './support/accessibility';
import {serverUrl} from './support/addresses';
import {createAccount, createHostedEvent, createPhoneNumber, waitForCode} from './support/api';
import {fillField, getText, openApp, openTile, pressButton} from './support/app';
import {addAcceptedGuest, addGuest, listGuests, reloadGuest} from './support/guests';
import {decodeQrCode} from './support/qrCode';

function getPass(page) {
  return page.getByRole('img', {name: 'QR pass for Chiamaka Nwosu'});
}

test('acceptance 3: a guest accepts in the app and gets a QR pass', async ({page}) => {
  const {host, event} = await createHostedEvent();
  const account = await createAccount('Chiamaka Nwosu');
  const guest = await addGuest(host, event, {phone: account.phone});

  await openApp(page, account);
  await pressButton(page, /^Reply to/);
  await pressButton(page, 'Accept');

  const passCode = await decodeQrCode(page, await getPass(page).screenshot());
  expect(await reloadGuest(host, guest)).toMatchObject({rsvp: 'accepted', passCode});
});

test.describe('without JavaScript', () => {
  test.use({javaScriptEnabled: false});

  test('acceptance 3: a guest accepts on the web and gets a QR pass', async ({page}) => {
    const {host, event} = await createHostedEvent();
    const guest = await addGuest(host, event, {maxPartySize: 3});

    await page.goto(guest.inviteUrl);
    await page.getByLabel('People coming').selectOption('2');
    await pressButton(page, 'Accept');

    await expect(getPass(page)).toBeVisible();
    expect(await reloadGuest(host, guest)).toMatchObject({rsvp: 'accepted', partySize: 2});
  });

  test('a guest changes the reply on the web', async ({page}) => {
    const {host, event} = await createHostedEvent();
    await page.goto((await addAcceptedGuest(host, event)).inviteUrl);

    await page.getByText('Change reply').click();
    await pressButton(page, 'Decline');

    await expect(page.getByText('You declined')).toBeVisible();
  });
});

test('acceptance 12: the host approves a request from Discover', async ({page, context}) => {
  const visitor = await createAccount('Chiamaka Nwosu');
  const title = `Praise Night ${visitor.phone.slice(-7)}`;
  const {host, event} = await createHostedEvent({
    title,
    visibility: 'public',
    requireApproval: true,
  });

  await openApp(page, visitor);
  await page.getByRole('tab', {name: 'Discover'}).click();
  await fillField(page, 'Search events or venues', title);
  await pressButton(page, new RegExp(title));
  await getText(page, `Hosted by ${host.user.displayName}`).waitFor();
  await pressButton(page, 'Request to attend');
  await expect(getText(page, 'Awaiting approval')).toBeVisible();
  expect(await listGuests(host, event)).toMatchObject([{rsvp: 'pending_request'}]);

  const hostPage = await context.newPage();
  await openTile(hostPage, host, event, 'Guests');
  await pressButton(hostPage, 'Approve Chiamaka Nwosu');

  await expect(getText(hostPage, 'Chiamaka Nwosu approved')).toBeVisible();
  expect(await listGuests(host, event)).toMatchObject([{rsvp: 'accepted'}]);
});

test('the saved image decodes to the pass', async ({page}) => {
  const {host, event} = await createHostedEvent();
  const guest = await addAcceptedGuest(host, event);
  await page.goto(guest.inviteUrl);

  const download = page.waitForEvent('download');
  await page.getByRole('link', {name: 'Save pass as image'}).click();

  const savedImage = await readFile(await (await download).path());
  expect(await decodeQrCode(page, savedImage)).toBe(guest.passCode);
});

test.describe('at the resolution of a printer', () => {
  test.use({deviceScaleFactor: 3});

  test('a printed card decodes to the pass', async ({page}) => {
    const {host, event} = await createHostedEvent();
    const guest = await addAcceptedGuest(host, event);
    await page.goto((await host.post(`/events/${event.id}/access-cards`, {})).url);

    await page.emulateMedia({media: 'print'});

    expect(await decodeQrCode(page, await page.getByRole('article').screenshot())).toBe(
      guest.passCode,
    );
  });
});

test('sixteen cards print on two A4 sheets', async ({page}) => {
  const {host, event} = await createHostedEvent();
  await page.goto((await host.post(`/events/${event.id}/access-cards`, {numberedCount: 16})).url);

  const pdf = await page.pdf({preferCSSPageSize: true});

  expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(2);
});

test('the invitation, pass, public and print pages are accessible', async ({page}) => {
  const {host, event} = await createHostedEvent({visibility: 'public'});
  const pageUrls = [
    (await addGuest(host, event, {maxPartySize: 2})).inviteUrl,
    (await addAcceptedGuest(host, event, {name: 'Musa Garba'})).inviteUrl,
    `${serverUrl}/e/${event.id}`,
    (await host.post(`/events/${event.id}/access-cards`, {numberedCount: 2})).url,
  ];

  for (const pageUrl of pageUrls) {
    expect((await page.goto(pageUrl)).ok()).toBe(true);
    await expectAccessible(page);
  }
});

test('a visitor without the app requests to attend and gets a pass', async ({page}) => {
  const {event} = await createHostedEvent({visibility: 'public'});
  const phone = createPhoneNumber();
  await page.goto(`${serverUrl}/e/${event.id}`);

  await page.getByRole('link', {name: 'Request to attend'}).click();
  await expectAccessible(page);
  await page.getByLabel('Your name').fill('Hauwa Yakubu');
  await page.getByLabel('Your phone number or email address').fill(phone);
  await pressButton(page, 'Send code');
  await page.getByLabel('The code sent to').fill(await waitForCode(phone));
  await pressButton(page, 'Request to attend');

  await expect(page.getByText('Show this at the gate')).toBeVisible();
});
