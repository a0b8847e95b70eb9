import {expect, test} from '@playwright/test';
import {addDays, format} from 'date-fns';
import {randomUUID} from 'node:crypto';
import {expectAccessible} from './support/accessibility';
import {
  createAccount,
  createHostedEvent,
  createPhoneNumber,
  waitForCode,
  waitForMessage,
} from './support/api';
import {fillField, getButton, getText, openApp, openDashboard, pressButton} from './support/app';
import {addGuest} from './support/guests';
import {getMainLink, openLinkInApp, replyToLink} from './support/inviteLinks';

/** Drives `page` and counts its taps. Focusing a field is one. */
function createTapCounter(page) {
  const counter = {
    tapCount: 0,
    async pressButton(name) {
      counter.tapCount += 1;
      await pressButton(page, name);
    },
    async selectOption(name) {
      counter.tapCount += 1;
      await page.getByRole('radio', {name}).click();
    },
    async selectDate(date) {
      counter.tapCount += 1;
      await page.getByLabel('Date and time').fill(format(date, "yyyy-MM-dd'T'HH:mm"));
    },
    async fillField(label, value) {
      counter.tapCount += 1;
      await fillField(page, label, value);
    },
  };
  return counter;
}

function getPass(page) {
  return page.getByRole('img', {name: /QR/});
}

test('a new user copies a link in under 15 taps, and a guest without JavaScript has a pass in three', async ({
  page,
  browser,
}) => {
  const [hostPhone, guestPhone] = [createPhoneNumber(), createPhoneNumber()];
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await openApp(page);
  await fillField(page, 'Phone number', hostPhone.replace('+234', '0'));
  await pressButton(page, 'Send code');
  await fillField(page, '6-digit code', await waitForCode(hostPhone));

  const host = createTapCounter(page);
  await host.fillField('Your name', 'Adé Bánkọ́lé');
  await host.pressButton('Continue');
  await host.pressButton('Create event');
  await host.fillField('Event title', "Ade's 40th");
  await host.pressButton(/^Type/);
  await host.selectOption('Birthday');
  await host.pressButton(/^Starts/);
  await host.selectDate(addDays(new Date(), 30));
  await host.pressButton('Done');
  await host.pressButton(/^Venue/);
  await host.fillField('Venue', 'Ayọ̀ Hall, Bodija, Ibadan');
  await host.pressButton('Done');
  await host.pressButton('Publish');
  await host.pressButton('Copy link');
  await expect(getText(page, 'Link copied')).toBeVisible();
  expect(host.tapCount).toBeLessThan(15);
  const url = await page.evaluate(() => navigator.clipboard.readText());

  const guestPage = await browser.newPage({javaScriptEnabled: false});
  await guestPage.goto(url);
  const guest = createTapCounter(guestPage);
  await guest.fillField('Your name', 'Hauwa Yakubu');
  await guest.fillField('Phone number', guestPhone.replace('+234', '0'));
  await guest.pressButton('Accept');

  await expect(getPass(guestPage)).toBeVisible();
  expect(guest.tapCount).toBe(3);
  expect((await waitForMessage(guestPhone, /pass/)).body).toContain(guestPage.url());
  await guestPage.close();
});

test('a host creates a group’s link and watches it fill', async ({page}) => {
  const {host, event} = await createHostedEvent();
  await openDashboard(page, host, event);
  await pressButton(page, 'Share invitation');
  await pressButton(page, 'New link');
  await fillField(page, 'Group', 'Choir');
  await fillField(page, 'Seat limit', '2');
  await pressButton(page, 'Create link');
  await expect(getText(page, '0 of 2 seats taken')).toBeVisible();

  const {items} = await host.get(`/events/${event.id}/invite-links`);
  await replyToLink(items[1], {partySize: 2});

  await expect(getText(page, 'Full · 2 of 2 seats taken')).toBeVisible();
});

test('a host replaces a leaked link', async ({page}) => {
  const {host, event} = await createHostedEvent();
  const link = await getMainLink(host, event);
  await openDashboard(page, host, event);
  await pressButton(page, 'Share invitation');

  await pressButton(page, 'Link options');
  await pressButton(page, /^Replace link/);
  await pressButton(page, 'Replace');

  await expect(getText(page, 'Link replaced')).toBeVisible();
  expect((await page.request.get(link.url)).status()).toBe(404);
});

test('a signed-out guest proves a listed contact in the app', async ({page}) => {
  const {host, event} = await createHostedEvent();
  const guest = await addGuest(host, event, {phone: createPhoneNumber()});
  await openLinkInApp(page, await getMainLink(host, event));

  await pressButton(page, 'Accept');
  await fillField(page, 'Your name', guest.name);
  await fillField(page, 'Phone number', guest.phone);
  await pressButton(page, 'Send reply');
  await fillField(page, '6-digit code', await waitForCode(guest.phone));
  await pressButton(page, 'Send reply');

  await expect(getPass(page)).toBeVisible();
});

test('a signed-in guest has a pass in two taps', async ({page}) => {
  const {host, event} = await createHostedEvent();
  await openApp(page, await createAccount('Hauwa Yakubu'));
  await openLinkInApp(page, await getMainLink(host, event));

  await pressButton(page, 'Accept');
  await pressButton(page, 'Send reply');

  await expect(getPass(page)).toBeVisible();
  await expect(getButton(page, 'View invitation')).toBeVisible();
});

test('the web page is accessible', async ({page}) => {
  const {host, event} = await createHostedEvent();

  await page.goto((await getMainLink(host, event)).url);

  await expectAccessible(page);
});

test.describe('without JavaScript', () => {
  test.use({javaScriptEnabled: false});

  test('a guest switches to email, keeps their name and accepts with Enter', async ({page}) => {
    const {host, event} = await createHostedEvent();
    await page.goto((await getMainLink(host, event)).url);
    await fillField(page, 'Your name', 'Hauwa Yakubu');

    await pressButton(page, 'Use email instead');
    await fillField(page, 'Email address', `${randomUUID()}@example.com`);
    await page.keyboard.press('Enter');

    await expect(getPass(page)).toBeVisible();
    await expect(page.getByText('Hauwa Yakubu')).toBeVisible();
  });

  test('opening the link again finds the pass', async ({page}) => {
    const {host, event} = await createHostedEvent();
    const link = await getMainLink(host, event);
    await page.goto(link.url);
    await fillField(page, 'Your name', 'Hauwa Yakubu');
    await fillField(page, 'Phone number', createPhoneNumber());
    await pressButton(page, 'Accept');
    await getPass(page).waitFor();

    await page.goto(link.url);
    await page.getByRole('link', {name: 'Show your pass'}).click();

    await expect(getPass(page)).toBeVisible();
  });
});
