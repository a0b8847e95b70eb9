import {test} from '@playwright/test';
import {serverUrl} from '../support/addresses';
import {createAccount, createHostedEvent, createPhoneNumber} from '../support/api';
import {openApp, openTile, pressButton} from '../support/app';
import {createRefusedPhoneNumber, inviteGuest} from '../support/deliveries';
import {addAcceptedGuest, addGuest} from '../support/guests';
import {
  captureOnlineAndOffline,
  captureScreen,
  captureStates,
  longName,
  longTitle,
} from './capture';

async function createWedding() {
  const {host, event} = await createHostedEvent({
    description: 'Join our families for our traditional wedding. Come in indigo and gold.',
    invitationMessage: 'We can’t wait to celebrate with you.',
  });
  const schedule = [
    {time: event.startAt, label: 'Ceremony'},
    {time: event.endAt, label: 'After-party'},
  ];
  return {host, event: await host.patch(`/events/${event.id}`, {schedule})};
}

function openTab(page, name) {
  return page.getByRole('tab', {name}).click();
}

test('invitation and pass', async ({page}) => {
  const {host, event} = await createWedding();
  const account = await createAccount('Chiamaka Nwosu');
  await addGuest(host, event, {phone: account.phone, maxPartySize: 2, tableLabel: '12'});
  await openApp(page, account);

  await pressButton(page, /^Reply to/);
  await captureOnlineAndOffline(page, 'invitation');
  await pressButton(page, /^Order of the day/);
  await captureScreen(page, 'invitation-schedule');
  await pressButton(page, 'Close');
  await pressButton(page, 'Accept');
  await page.getByRole('img', {name: /^QR pass/}).waitFor();
  await captureOnlineAndOffline(page, 'pass');
  await pressButton(page, 'View invitation');
  await captureScreen(page, 'invitation-accepted');
});

test('invitation and pass lists', async ({page}) => {
  const account = await createAccount(longName);
  const first = await createHostedEvent({
    title: longTitle,
    themeColor: '#9C1C47',
    coverPattern: 'gele-fan',
  });
  await addAcceptedGuest(first.host, first.event, {name: longName, phone: account.phone});
  await addGuest(first.host, first.event, {phone: account.phone});
  const second = await createHostedEvent({title: 'Ade’s 40th', themeColor: '#0C7552'});
  await addGuest(second.host, second.event, {phone: account.phone});
  await second.host.post(`/events/${second.event.id}/cancel`);
  await openApp(page, account);

  await pressButton(page, 'See all invitations');
  await captureOnlineAndOffline(page, 'invitations');
  await pressButton(page, /Ade’s 40th/);
  await captureScreen(page, 'invitation-cancelled');
  await page.reload();
  await openTab(page, 'Passes');
  await captureOnlineAndOffline(page, 'passes');
  await pressButton(page, /Admits 1/);
  await captureScreen(page, 'pass-long-names');
});

test('Discover', async ({page}) => {
  await captureStates(page, 'passes-empty', /\/invitations(\?|$)/, async () => {
    await openApp(page, await createAccount());
    await openTab(page, 'Passes');
  });

  await captureStates(page, 'discover', /\/discover/, () => openTab(page, 'Discover'));
  await page.getByRole('radio', {name: 'Corporate'}).click();
  await captureScreen(page, 'discover-empty');
  await pressButton(page, 'Show all events');
  await captureStates(page, 'public-event', /\/discover\//, () =>
    pressButton(page, /Praise Night Lagos/),
  );
  await pressButton(page, 'Request to attend');
  await captureScreen(page, 'public-event-requested');
  await pressButton(page, /^Report/);
  await captureScreen(page, 'report-event');
});

test('sending and printing', async ({page}) => {
  const {host, event} = await createWedding();
  await addGuest(host, event, {phone: createPhoneNumber()});
  const phone = await createRefusedPhoneNumber();
  await inviteGuest(host, await addGuest(host, event, {name: longName, phone}));
  await openTile(page, host, event, 'Guests');

  await pressButton(page, 'Retry failed invitations');
  await captureScreen(page, 'send-invitations');
  await pressButton(page, 'Close');
  await pressButton(page, 'More actions');
  await pressButton(page, /^Print access cards/);
  await page.getByRole('radio', {name: /Numbered cards/}).click();
  await captureScreen(page, 'print-cards');
});

test('guest pages', async ({page}) => {
  const {host, event} = await createWedding();
  const guest = await addGuest(host, event, {maxPartySize: 2, tableLabel: '12'});
  await addGuest(host, event, {name: `Chief & Mrs ${longName} and family`});

  await page.goto(guest.inviteUrl);
  await captureScreen(page, 'web-invitation');
  await pressButton(page, 'Accept');
  await captureScreen(page, 'web-pass');
  await page.goto(`${guest.inviteUrl}/pass.png`);
  await captureScreen(page, 'web-pass-image');
  await page.goto(`${serverUrl}/e/${(await host.get('/discover?search=adire')).items[0].id}`);
  await captureScreen(page, 'web-public-event');
  await page.goto((await host.post(`/events/${event.id}/access-cards`, {})).url);
  await captureScreen(page, 'web-access-cards');
});
