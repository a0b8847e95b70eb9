import {expect, test} from '@playwright/test';
import {createHostedEvent, createPhoneNumber, waitForMessage} from './support/api';
import {fillField, getText, openTile, presentCode, pressButton} from './support/app';
import {createRefusedPhoneNumber, inviteGuest} from './support/deliveries';
import {addAcceptedGuest, addGuest} from './support/guests';

test('a corrected number gets a new link, and the stranger’s stops working', async ({page}) => {
  const {host, event} = await createHostedEvent();
  const guest = await addGuest(host, event, {phone: createPhoneNumber()});
  const correctPhone = createPhoneNumber();
  await inviteGuest(host, guest);
  await openTile(page, host, event, 'Guests');

  await pressButton(page, /^Chiamaka Nwosu/);
  await pressButton(page, 'Edit details');
  await fillField(page, 'Phone number', correctPhone);
  await pressButton(page, 'Save');
  await pressButton(page, 'Send new link');
  await pressButton(page, 'Send by SMS');

  const {links} = await waitForMessage(correctPhone, /invited/);
  expect((await fetch(links[0])).status).toBe(200);
  expect((await fetch(guest.inviteUrl)).status).toBe(404);
});

test('a replaced pass is red at the gate', async ({page}) => {
  const {host, event} = await createHostedEvent();
  const guest = await addAcceptedGuest(host, event);
  await openTile(page, host, event, 'Guests');
  await pressButton(page, /^Chiamaka Nwosu/);
  await pressButton(page, /^Replace link and pass/);
  await pressButton(page, 'Replace');
  await getText(page, 'Their link and pass are new').waitFor();
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');

  await pressButton(page, 'Scan guests in');

  await expect(async () => {
    await presentCode(page, guest.passCode);
    await expect(getText(page, 'The host replaced this pass')).toBeVisible({timeout: 1000});
  }).toPass();
});

test('a host corrects the number of a failed cancellation and retries it', async ({page}) => {
  const {host, event} = await createHostedEvent();
  const correctPhone = createPhoneNumber();
  await addAcceptedGuest(host, event, {phone: await createRefusedPhoneNumber()});
  await host.post(`/events/${event.id}/cancel`);
  await openTile(page, host, event, 'Messages');

  await pressButton(page, /^See who: 0 sent, 1 failed/);
  await pressButton(page, 'Edit Chiamaka Nwosu');
  await fillField(page, 'Phone number', correctPhone);
  await pressButton(page, 'Save');
  await pressButton(page, 'Retry 1 guest');

  await waitForMessage(correctPhone, /has been cancelled/);
  await expect(page.getByRole('radio', {name: /^Sent/})).toBeChecked();
});
