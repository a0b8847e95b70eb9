import {test} from '@playwright/test';
import {createAccount, createHostedEvent, createPhoneNumber} from '../support/api';
import {
  denyPermissions,
  fillField,
  getButton,
  getText,
  openTile,
  pressButton,
} from '../support/app';
import {addAcceptedGuest, addGuest, updateGuest} from '../support/guests';
import {captureScreen, captureStates, longName} from './capture';

async function createFilledEvent() {
  const {host, event} = await createHostedEvent({visibility: 'public', requireApproval: true});
  for (const name of ['Hauwa Yakubu', 'Tamuno Briggs']) {
    await (await createAccount(name)).post(`/events/${event.id}/attendance-requests`, {});
  }
  await addAcceptedGuest(host, event, {
    phone: createPhoneNumber(),
    email: 'chiamaka@example.com',
    maxPartySize: 2,
    groupName: 'Bride’s family',
    tableLabel: '12',
  });
  await addAcceptedGuest(host, event, {name: `Dr ${longName}`, tableLabel: 'High table'});
  await updateGuest(host, await addGuest(host, event, {name: 'Emeka Okafor'}), {rsvp: 'declined'});
  const invited = [
    await addGuest(host, event, {name: 'Ɗanladi Ibrahim', phone: createPhoneNumber()}),
    await addGuest(host, event, {name: 'Bassey Etim', phone: '+447400123456'}),
  ];
  await host.post(`/events/${event.id}/invitations`, {
    guestIds: invited.map(guest => guest.id),
    channel: 'sms',
  });
  return {host, event};
}

test('guest list', async ({page}) => {
  const {host, event} = await createFilledEvent();

  await captureStates(page, 'guests', /\/guests\?/, () => openTile(page, host, event, 'Guests'));
  await pressButton(page, 'Review all');
  await captureScreen(page, 'guests-requests');
  await fillField(page, 'Search guests', 'zz');
  await getText(page, 'Nobody found').waitFor();
  await captureScreen(page, 'guests-no-match');
});

test('guest details', async ({page}) => {
  const {host, event} = await createFilledEvent();
  await openTile(page, host, event, 'Guests');

  await pressButton(page, /^Chiamaka Nwosu/);
  await captureScreen(page, 'guests-details');
  await pressButton(page, 'Reply for this guest');
  await getButton(page, 'Save reply').waitFor();
  await captureScreen(page, 'guests-reply');
});

test('guest selection', async ({page}) => {
  const {host, event} = await createFilledEvent();
  await openTile(page, host, event, 'Guests');

  await pressButton(page, 'More actions');
  await captureScreen(page, 'guests-options');
  await pressButton(page, /^Select guests/);
  await page.getByRole('checkbox', {name: 'Chiamaka Nwosu'}).click();
  await captureScreen(page, 'guests-selection');
  await pressButton(page, 'Table');
  await captureScreen(page, 'guests-table');
});

test('no guests', async ({page}) => {
  const {host, event} = await createHostedEvent();
  await openTile(page, host, event, 'Guests');

  await captureScreen(page, 'guests-empty');
  await denyPermissions(page);
  await pressButton(page, 'From contacts');
  await captureScreen(page, 'guests-contacts-denied');
  await pressButton(page, 'Add guest');
  await captureScreen(page, 'guests-add');
});
