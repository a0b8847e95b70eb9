import {expect, test} from '@playwright/test';
import {createHostedEvent, createStaff} from './support/api';
import {fillField, getText, openTile, pressButton} from './support/app';
import {addGuest} from './support/guests';
import {createPhone} from './support/phones';
import {createSprayEvent} from './support/sprays';

// Vendors has no poll, so only the change stream can update it.
test('a co-host’s open screen follows the host’s changes until they are removed', async ({
  page,
}) => {
  const {host, event} = await createHostedEvent();
  const coHostPage = await createPhone(page);
  await openTile(coHostPage, await createStaff(host, event, 'co_host'), event, 'Vendors');
  await openTile(page, host, event, 'Vendors');

  await pressButton(page, 'Add vendor');
  await fillField(page, 'Name', 'DJ Kọ́lá');
  await page.getByRole('radio', {name: 'Music'}).click();
  await pressButton(page, 'Save');
  await pressButton(coHostPage, 'Mark DJ Kọ́lá arrived');
  await expect(getText(page, '1 of 1 arrived')).toBeVisible();

  const {items: staff} = await host.get(`/events/${event.id}/staff`);
  await host.delete(`/events/${event.id}/staff/${staff[0].id}`);
  await expect(getText(coHostPage, 'You’re no longer on this event’s team')).toBeVisible();
});

test('the web spray form notices a pause and its end, and keeps the message', async ({page}) => {
  const {host, event, config} = await createSprayEvent();
  await page.clock.install();
  await page.goto(config.sprayUrl);
  const messageField = page.getByRole('textbox', {name: 'Message'});
  await messageField.fill('Dance well');

  await host.patch(`/events/${event.id}/spray-config`, {enabled: false});
  await page.clock.runFor(5000);
  await expect(getText(page, 'Gifting is closed')).toBeVisible();
  await expect(messageField).toBeHidden();

  await host.patch(`/events/${event.id}/spray-config`, {enabled: true});
  await page.clock.runFor(5000);
  await expect(messageField).toHaveValue('Dance well');
});

test('an open web invitation’s Spray row works after the link is replaced', async ({page}) => {
  const {host, event} = await createHostedEvent();
  await page.goto((await addGuest(host, event)).inviteUrl);
  const config = await host.post(`/events/${event.id}/spray-config/replace-link`, {link: 'spray'});

  await page.getByRole('link', {name: /^Spray/}).click();

  await expect(page).toHaveURL(config.sprayUrl);
});
