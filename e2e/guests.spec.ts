import {expect, test} from '@playwright/test';
import {createHostedEvent, createPhoneNumber, waitForMessage} from './support/api';
import {fillField, getText, openTile, pressButton} from './support/app';
import {addGuest, listGuests} from './support/guests';

test('acceptance 2: a guest added with a phone number is invited by SMS', async ({page}) => {
  const {host, event} = await createHostedEvent();
  const phone = createPhoneNumber();
  await openTile(page, host, event, 'Guests');

  await pressButton(page, 'Add guest');
  await fillField(page, 'Name', 'Chiamaka Nwosu');
  await fillField(page, 'Phone number', phone.replace('+234', '0'));
  await pressButton(page, 'Add to list');
  await pressButton(page, /^Chiamaka Nwosu/);
  await pressButton(page, 'Send invite');
  await pressButton(page, 'Send by SMS');

  await expect(getText(page, 'SMS sent · Today')).toBeVisible();
  const [guest] = await listGuests(host, event);
  expect(guest).toMatchObject({rsvp: 'invited', inviteStatus: 'sent'});
  expect((await waitForMessage(phone, /\/i\//)).body).toContain(guest.inviteUrl);
});

test('contacts are added several in a row', async ({page}) => {
  const {host, event} = await createHostedEvent();
  const names = ['Aunty Bísí', 'Ifeanyi Obi', 'Hauwa Ɗanjuma'];
  await openTile(page, host, event, 'Guests');

  await pressButton(page, 'From contacts');
  for (const name of names) {
    await expect(page.getByRole('textbox', {name: 'Name', exact: true})).toHaveValue(name);
    await pressButton(page, 'Add and pick next');
  }

  await expect(getText(page, 'Invite not sent yet')).toHaveCount(names.length);
});

test('everyone that a search finds is seated at one table', async ({page}) => {
  const {host, event} = await createHostedEvent();
  for (const name of ['Ada Okafor', 'Musa Sani', 'Obi Okafor']) {
    await addGuest(host, event, {name});
  }
  await openTile(page, host, event, 'Guests');

  await pressButton(page, 'More actions');
  await pressButton(page, /^Select guests/);
  await getText(page, '0 selected').waitFor();
  await fillField(page, 'Search', 'okafor');
  await expect(page.getByRole('checkbox')).toHaveCount(2);
  await pressButton(page, 'Select all');
  await pressButton(page, 'Table');
  await fillField(page, 'Table', '4');
  await pressButton(page, 'Seat 2 guests');

  await expect(getText(page, /Table 4$/)).toHaveCount(2);
  expect((await listGuests(host, event)).map(guest => guest.tableLabel)).toEqual(['4', '', '4']);
});
