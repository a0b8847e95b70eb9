import {test} from '@playwright/test';
import {createAccount} from '../support/api';
import {openApp, pressButton} from '../support/app';
import {addGuest} from '../support/guests';
import {createEventWithSessions} from '../support/sessions';
import {createTier} from '../support/tickets';
import {captureScreen} from './capture';

const relative = {groupName: 'Bride’s family', maxPartySize: 2, tableLabel: '12'};

test('invitation with sessions', async ({page}) => {
  const {host, event} = await createEventWithSessions();
  const account = await createAccount('Chiamaka Nwosu');
  await createTier(host, event);
  await addGuest(host, event, {...relative, phone: account.phone});
  await openApp(page, account);

  await pressButton(page, /^Reply to/);
  await page.getByRole('radio', {name: 'Accept Engagement'}).waitFor();
  await captureScreen(page, 'guest-sessions-invitation');
  await pressButton(page, 'Send reply');
  await page.getByRole('img', {name: /^QR pass/}).waitFor();
  await captureScreen(page, 'guest-sessions-pass');
  await pressButton(page, 'View invitation');
  await captureScreen(page, 'guest-sessions-accepted');
  await pressButton(page, /^Tickets/);
  await page.getByText('Admits to').waitFor();
  await captureScreen(page, 'guest-sessions-tickets');
});

test('web pages with sessions', async ({page}) => {
  const {host, event} = await createEventWithSessions();
  const guest = await addGuest(host, event, relative);
  const link = await host.post(`/events/${event.id}/invite-links`, {groupName: relative.groupName});
  const cards = await host.post(`/events/${event.id}/access-cards`, {});

  await page.goto(guest.inviteUrl);
  await captureScreen(page, 'guest-sessions-web-invitation');
  await pressButton(page, 'Send reply');
  await page.getByText('Change reply').click();
  await captureScreen(page, 'guest-sessions-web-pass');
  await page.goto(link.url);
  await captureScreen(page, 'guest-sessions-web-link');
  await page.goto(cards.url);
  await captureScreen(page, 'guest-sessions-web-cards');
  await page.goto(`${guest.inviteUrl}/pass.png`);
  await captureScreen(page, 'guest-sessions-web-pass-image');
});
