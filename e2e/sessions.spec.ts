import {expect, test} from '@playwright/test';
import {createHostedEvent} from './support/api';
import {fillField, getButton, getText, openTile, pressButton} from './support/app';
import {addAcceptedGuest, chooseImportFile, listGuests} from './support/guests';
import {createEventWithSessions} from './support/sessions';

test('a host adds a session for one group, and lists its guests', async ({page}) => {
  const {host, event} = await createHostedEvent();
  await addAcceptedGuest(host, event, {name: 'Ada Obi', groupName: 'Family'});
  await addAcceptedGuest(host, event, {name: 'Musa Sani', groupName: 'Work'});
  await openTile(page, host, event, 'Sessions');

  await pressButton(page, 'Add session');
  await fillField(page, 'Name', 'Thanksgiving');
  await page.getByRole('tab', {name: 'Only some'}).click();
  await page.getByRole('checkbox', {name: /^Family/}).click();
  await pressButton(page, 'Save');
  await pressButton(page, 'Not now');
  await pressButton(page, /^Family invited/);

  await expect(getButton(page, /Ada Obi/)).toBeVisible();
  await expect(getButton(page, /Musa Sani/)).toBeHidden();
});

test('a column that the host maps invites guests to a session', async ({page}) => {
  const {host, event, engagement} = await createEventWithSessions();
  await openTile(page, host, event, 'Guests');
  await pressButton(page, 'Import a list');
  await chooseImportFile(page, 'Name,Alaga\nAda Obi,Yes\nMusa Sani,No');

  await pressButton(page, 'Alaga goes into Leave out');
  await page.getByRole('radio', {name: /^Invited to Engagement/}).click();
  await pressButton(page, 'Review changes');
  await pressButton(page, 'Add 2 guests');
  await getText(page, '2 guests added').waitFor();

  const invited = (await listGuests(host, event)).filter(
    guest => guest.subEventReplies[engagement.id],
  );
  expect(invited).toMatchObject([{name: 'Ada Obi'}]);
});
