import {test} from '@playwright/test';
import {createAccount, createHostedEvent, createPhoneNumber} from '../support/api';
import {fillField, getText, openApp, openDashboard, openTile, pressButton} from '../support/app';
import {createRefusedPhoneNumber} from '../support/deliveries';
import {addAcceptedGuest, addGuest} from '../support/guests';
import {captureScreen, captureStates, longName} from './capture';

const dayMs = 24 * 60 * 60 * 1000;

async function createWedding() {
  const startMs = (Math.floor(Date.now() / dayMs) + 34.5) * dayMs;
  const {host, event} = await createHostedEvent({
    startAt: new Date(startMs),
    endAt: new Date(startMs + dayMs / 3),
    replyBy: new Date(startMs - 13 * dayMs).toISOString().slice(0, 10),
  });
  const sendMessage = (message, overrides = {}) =>
    host.post(`/events/${event.id}/announcements`, {
      message,
      audience: 'all',
      channel: 'sms',
      ...overrides,
    });
  return {host, event, sendMessage};
}

test('Messages', async ({page}) => {
  const {host, event, sendMessage} = await createWedding();
  await addAcceptedGuest(host, event, {phone: createPhoneNumber()});
  await addAcceptedGuest(host, event, {
    name: 'Bassey Etim',
    phone: await createRefusedPhoneNumber(),
  });
  await addAcceptedGuest(host, event, {name: longName});
  await addGuest(host, event, {name: 'Hauwa Yakubu'});
  await host.post(`/events/${event.id}/whatsapp-queues`, {});
  await host.put(`/events/${event.id}/reminders`, {kind: 'reply_by', isOn: true});
  await sendMessage('Aso-ebi is ready to collect from Mummy Ọlá’s shop in Surulere.');
  await sendMessage('Parking is behind the chapel.', {sendAt: event.startAt});
  await openDashboard(page, host, event);

  await captureStates(page, 'messages', /\/upcoming-messages/, () =>
    pressButton(page, /^Messages/),
  );
  await pressButton(page, /^Reply reminder/);
  await captureScreen(page, 'messages-reminder');
  await pressButton(page, 'Close');
  await pressButton(page, /^Parking is behind/);
  await pressButton(page, 'Cancel this message');
  await captureScreen(page, 'messages-cancel');
});

test('new message', async ({page}) => {
  const {host, event} = await createWedding();
  await addAcceptedGuest(host, event, {phone: createPhoneNumber(), groupName: 'Choir'});
  await addAcceptedGuest(host, event, {name: 'Bassey Etim', email: 'bassey@example.com'});
  await addAcceptedGuest(host, event, {name: longName});
  await addGuest(host, event, {name: 'Hauwa Yakubu'});
  await openTile(page, host, event, 'Messages');
  await captureScreen(page, 'messages-empty');

  await pressButton(page, 'New message');
  await fillField(page, 'Message', 'Hello {name}, parking is behind the chapel. Your pass: {link}');
  await page.getByRole('radio', {name: 'Choose a time'}).click();
  await pressButton(page, 'Done');
  await captureScreen(page, 'messages-compose');
  await pressButton(page, 'See who');
  await captureScreen(page, 'messages-audience');
});

test('WhatsApp queue', async ({page}) => {
  const {host, event} = await createWedding();
  await addGuest(host, event, {name: 'Bassey Etim', phone: createPhoneNumber()});
  await addGuest(host, event, {phone: createPhoneNumber(), groupName: 'Bride’s family'});
  await addGuest(host, event, {name: longName});
  await openTile(page, host, event, 'Guests');
  await pressButton(page, 'Send invitations');
  await page.getByRole('tab', {name: 'WhatsApp'}).click();
  await captureScreen(page, 'whatsapp-start');

  await captureStates(page, 'whatsapp-queue', /\/whatsapp-queues\//, () =>
    pressButton(page, 'Start on WhatsApp'),
  );
  await pressButton(page, 'Send to Bassey Etim');
  await captureScreen(page, 'whatsapp-next');
  await pressButton(page, 'Edit for everyone');
  await captureScreen(page, 'whatsapp-edit');
  await pressButton(page, 'Close');
  await pressButton(page, 'Skip');
  await captureScreen(page, 'whatsapp-no-phone');
  await pressButton(page, 'Everyone in this queue');
  await captureScreen(page, 'whatsapp-list');
  await pressButton(page, `Send to ${longName}`);
  await pressButton(page, 'Back');
  await getText(page, 'That’s everyone').waitFor();
  await captureScreen(page, 'whatsapp-finished');
});

test('updates from the host', async ({page}) => {
  const {host, event, sendMessage} = await createWedding();
  const account = await createAccount('Chiamaka Nwosu');
  const guest = await addGuest(host, event, {phone: account.phone});
  await host.post(`/events/${event.id}/invitations`, {channel: 'sms'});
  await sendMessage('The family meeting is on Sunday at 3 PM.');
  await sendMessage('Aso-ebi is ready to collect.');
  await openApp(page, account);

  await pressButton(page, /^Reply to/);
  await captureScreen(page, 'updates-row');
  await pressButton(page, /^Updates from the host/);
  await captureScreen(page, 'updates-sheet');
  await page.goto(guest.inviteUrl);
  await page.getByText('1 earlier').click();
  await captureScreen(page, 'updates-web');
});
