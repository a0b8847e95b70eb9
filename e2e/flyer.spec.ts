import {expect, test} from '@playwright/test';
import {expectAccessible} from './support/accessibility';
import {createAccount} from './support/api';
import {getButton, openApp, pressButton} from './support/app';
import {createEventWithFlyer} from './support/flyer';
import {addGuest} from './support/guests';

test.use({viewport: {width: 390, height: 844}});

async function openInvitationInApp(page) {
  const {host, event} = await createEventWithFlyer();
  const account = await createAccount('Chiamaka Nwosu');
  await addGuest(host, event, {phone: account.phone});
  await openApp(page, account);
  await pressButton(page, /^Reply to/);
}

async function openInvitationOnWeb(page) {
  const {host, event} = await createEventWithFlyer();
  await page.goto((await addGuest(host, event)).inviteUrl);
  return event;
}

test('the app shows a portrait flyer whole', async ({page}) => {
  await openInvitationInApp(page);

  const box = await getButton(page, 'Enlarge the flyer').boundingBox();

  expect(box).toMatchObject({width: 288, height: 360});
});

test('a double tap zooms into the enlarged flyer', async ({page}) => {
  await openInvitationInApp(page);
  await pressButton(page, 'Enlarge the flyer');
  const flyer = page.getByRole('img', {name: 'The event’s flyer'});

  await flyer.dblclick();

  await expect.poll(async () => (await flyer.boundingBox()).width).toBeGreaterThan(900);
});

test('the web page shows a portrait flyer whole', async ({page}) => {
  await openInvitationOnWeb(page);

  const box = await page.getByRole('link', {name: 'Enlarge the flyer'}).boundingBox();

  expect(box).toMatchObject({width: 288, height: 360});
  await expectAccessible(page);
});

test('Copy address on the web copies the whole venue', async ({page, context}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const event = await openInvitationOnWeb(page);

  await pressButton(page, 'Copy address');

  await expect(getButton(page, 'Copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(event.venue);
});
