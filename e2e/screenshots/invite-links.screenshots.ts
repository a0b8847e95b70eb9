import {test} from '@playwright/test';
import {createHostedEvent, createPhoneNumber, waitForCode} from '../support/api';
import {fillField, getText, openDashboard, pressButton} from '../support/app';
import {createEventWithFlyer} from '../support/flyer';
import {addGuest} from '../support/guests';
import {getMainLink, openLinkInApp, replyToLink, updateLink} from '../support/inviteLinks';
import {captureScreen, captureStates, longTitle} from './capture';

test('share invitation', async ({page}) => {
  const {host, event} = await createEventWithFlyer();
  const mainLink = await getMainLink(host, event);
  await updateLink(host, mainLink, {seatLimit: 250});
  await replyToLink(mainLink, {partySize: 2});
  for (const [groupName, seatLimit, partySize] of [
    ['Bride’s mother', 150, 100],
    ['Groom’s mother', 150, 64],
    ['Choir', 40, 40],
  ]) {
    const input = {groupName, seatLimit, maxPartySize: 100};
    await replyToLink(await host.post(`/events/${event.id}/invite-links`, input), {partySize});
  }
  await openDashboard(page, host, event);

  await pressButton(page, 'Share invitation');
  await captureScreen(page, 'share-invitation');
  await pressButton(page, 'QR code');
  await captureScreen(page, 'share-invitation-qr-code');
  await pressButton(page, 'Close');
  await pressButton(page, 'Share the link for Bride’s mother');
  await captureScreen(page, 'share-invitation-group');
  await pressButton(page, 'Edit link');
  await page.getByRole('textbox', {name: 'Group'}).waitFor();
  await captureScreen(page, 'share-invitation-edit');
});

test('share invitation states', async ({page}) => {
  const {host, event} = await createHostedEvent({title: longTitle, themeColor: '#9C1C47'});
  const link = await getMainLink(host, event);
  await captureStates(page, 'share-invitation-empty', /\/invite-links/, async () => {
    await openDashboard(page, host, event);
    await pressButton(page, 'Share invitation');
  });

  await updateLink(host, link, {requireApproval: true});
  await replyToLink(link, {partySize: 2});
  await updateLink(host, link, {isClosed: true});
  await getText(page, 'This link is closed').waitFor();
  await captureScreen(page, 'share-invitation-closed');
});

test('invite link in the app', async ({page}) => {
  const {host, event} = await createEventWithFlyer();
  const guest = await addGuest(host, event, {phone: createPhoneNumber()});
  await openLinkInApp(page, await getMainLink(host, event));

  await getText(page, 'You’re invited').waitFor();
  await captureScreen(page, 'invite-link');
  await pressButton(page, 'Accept');
  await fillField(page, 'Your name', guest.name);
  await fillField(page, 'Phone number', guest.phone.replace('+234', '0'));
  await captureScreen(page, 'invite-link-reply');
  await pressButton(page, 'Send reply');
  await fillField(page, '6-digit code', await waitForCode(guest.phone));
  await captureScreen(page, 'invite-link-code');
  await pressButton(page, 'Send reply');
  await page.getByRole('img', {name: /^QR pass/}).waitFor();
  await captureScreen(page, 'invite-link-pass');
});

test('invite link on the web', async ({page}) => {
  const {host, event} = await createEventWithFlyer();
  const guest = await addGuest(host, event, {phone: createPhoneNumber()});
  const link = await getMainLink(host, event);

  await page.goto(link.url);
  await captureScreen(page, 'web-invite-link');
  await fillField(page, 'Your name', guest.name);
  await fillField(page, 'Phone number', '0803');
  await pressButton(page, 'Accept');
  await captureScreen(page, 'web-invite-link-error');
  await fillField(page, 'Phone number', guest.phone);
  await pressButton(page, 'Accept');
  await fillField(page, /^6-digit code/, await waitForCode(guest.phone));
  await captureScreen(page, 'web-invite-link-code');
  await pressButton(page, 'Accept');
  await page.getByRole('img', {name: /^QR pass/}).waitFor();
  await page.goto(link.url);
  await captureScreen(page, 'web-invite-link-replied');
});

test('invite link on the web without a flyer', async ({page}) => {
  const {host, event} = await createHostedEvent({title: 'Ade’s 40th', themeColor: '#0C7552'});
  const link = await getMainLink(host, event);
  await replyToLink(link);

  await updateLink(host, link, {requireApproval: true});
  await page.goto(link.url);
  await captureScreen(page, 'web-invite-link-approval');
  await updateLink(host, link, {seatLimit: 1});
  await page.reload();
  await captureScreen(page, 'web-invite-link-full');
});
