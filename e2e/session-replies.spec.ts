import {expect, test} from '@playwright/test';
import {createAccount, createPhoneNumber} from './support/api';
import {getText, openApp, openTile, pressButton} from './support/app';
import {addAcceptedGuest, addGuest, reloadGuest} from './support/guests';
import {createEventWithSessions} from './support/sessions';

const weekMs = 7 * 24 * 3_600_000;
const groupName = 'Bride’s family';

test('a guest answers each session in the app', async ({page}) => {
  const {host, event, engagement} = await createEventWithSessions();
  const account = await createAccount('Chiamaka Nwosu');
  const guest = await addGuest(host, event, {phone: account.phone, groupName});
  await openApp(page, account);

  await pressButton(page, /^Reply to/);
  await page.getByRole('radio', {name: 'Decline Engagement'}).click();
  await pressButton(page, 'Send reply');
  await page.getByRole('img', {name: /^QR pass/}).waitFor();

  const {subEventReplies} = await reloadGuest(host, guest);
  expect(subEventReplies).toEqual({[engagement.id]: 'declined', [event.id]: 'accepted'});
});

test('a host sends a reminder to the guests of one session', async ({page}) => {
  const {host, event, engagement} = await createEventWithSessions();
  // In a week, the engagement's reminder is the next one at any time of day.
  await host.patch(`/events/${event.id}`, {startAt: new Date(Date.now() + weekMs)});
  await addAcceptedGuest(host, event, {groupName, phone: createPhoneNumber()});
  await addAcceptedGuest(host, event, {name: 'Musa Garba', phone: createPhoneNumber()});
  await openTile(page, host, event, 'Messages');

  await pressButton(page, /^Day-before reminder/);
  await pressButton(page, 'Send one now');
  await pressButton(page, 'Send to 1 guest');

  await expect(getText(page, /Engagement · Accepted/)).toBeVisible();
  const {items} = await host.get(`/events/${event.id}/announcements`);
  expect(items).toMatchObject([{subEventId: engagement.id, reachedCount: 1}]);
});

test.describe('without JavaScript', () => {
  test.use({javaScriptEnabled: false});

  test('a guest answers each session on the web', async ({page}) => {
    const {host, event, engagement} = await createEventWithSessions();
    const guest = await addGuest(host, event, {groupName});
    await page.goto(guest.inviteUrl);

    await page.getByRole('group', {name: 'Reception'}).getByText('Decline').click();
    await pressButton(page, 'Send reply');
    await page.getByRole('heading', {name: 'Your pass'}).waitFor();

    const {subEventReplies} = await reloadGuest(host, guest);
    expect(subEventReplies).toEqual({[engagement.id]: 'accepted', [event.id]: 'declined'});
  });
});
