import {expect, test} from '@playwright/test';
import {createHostedEvent, createPhoneNumber, waitForMessage} from './support/api';
import {fillField, getSharedText, getText, openTile, pressButton} from './support/app';
import {addAcceptedGuest, addGuest} from './support/guests';

test('a WhatsApp queue started from Guests resumes from Messages after a restart', async ({
  page,
}) => {
  const {host, event} = await createHostedEvent();
  await addGuest(host, event, {name: 'Bassey Etim', phone: createPhoneNumber()});
  const guest = await addGuest(host, event, {phone: createPhoneNumber()});
  await openTile(page, host, event, 'Guests');
  await pressButton(page, 'Send invitations');
  await page.getByRole('tab', {name: 'WhatsApp'}).click();
  await pressButton(page, 'Start on WhatsApp');
  await pressButton(page, 'Send to Bassey Etim');
  await getText(page, 'Bassey Etim marked as sent').waitFor();

  await openTile(page, host, event, 'Messages');
  await pressButton(page, /^Continue the WhatsApp queue/);
  await pressButton(page, 'Send to Chiamaka Nwosu');

  await expect.poll(() => getSharedText(page)).toContain(encodeURIComponent(guest.inviteUrl));
});

test('a message reaches its guest by SMS and on their invitation', async ({page}) => {
  const {host, event} = await createHostedEvent();
  const guest = await addAcceptedGuest(host, event, {phone: createPhoneNumber()});
  await openTile(page, host, event, 'Messages');

  await pressButton(page, 'New message');
  await fillField(page, 'Message', 'Come early,');
  await pressButton(page, 'Add the guest’s name');
  await pressButton(page, 'Send to 1 guest');

  await waitForMessage(guest.phone, /Come early, Chiamaka Nwosu/);
  await page.goto(guest.inviteUrl);
  await expect(page.getByText('Come early, Chiamaka Nwosu')).toBeVisible();
});
