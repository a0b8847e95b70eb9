import {test} from '@playwright/test';
import {serverUrl} from '../support/addresses';
import {createAccount, createHostedEvent} from '../support/api';
import {fillField, getButton, getText, openApp, pressButton} from '../support/app';
import {createEventWithFlyer, flyerPath} from '../support/flyer';
import {addGuest} from '../support/guests';
import {captureScreen} from './capture';

const dayMs = 24 * 60 * 60 * 1000;
const details = {
  hostedBy: 'the Okafor family',
  replyBy: new Date(Date.now() + dayMs).toISOString().slice(0, 10),
  livestreamUrl: 'https://live.example/amara-and-chidi',
};

test('flyer in the app', async ({page}) => {
  const {host, event} = await createEventWithFlyer(details);
  const account = await createAccount('Chiamaka Nwosu');
  await addGuest(host, event, {phone: account.phone, maxPartySize: 2});
  await openApp(page, account);

  await pressButton(page, /^Reply to/);
  await captureScreen(page, 'flyer-invitation');
  await pressButton(page, 'Enlarge the flyer');
  await captureScreen(page, 'flyer-enlarged');
  await pressButton(page, 'Close');
  await pressButton(page, 'Accept');
  await pressButton(page, 'View invitation');
  await getButton(page, /^Watch the livestream/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'flyer-livestream');
});

test('flyer on the web', async ({page}) => {
  const {host, event} = await createEventWithFlyer({...details, visibility: 'public'});

  await page.goto((await addGuest(host, event, {maxPartySize: 2})).inviteUrl);
  await captureScreen(page, 'web-flyer-invitation');
  await pressButton(page, 'Accept');
  await getButton(page, 'Copy address').scrollIntoViewIfNeeded();
  await captureScreen(page, 'web-flyer-accepted');
  await page.goto(`${serverUrl}/e/${event.id}`);
  await captureScreen(page, 'web-flyer-public-event');
  await page.goto(`${event.coverUrl}?size=preview`);
  await captureScreen(page, 'web-flyer-link-preview');
});

test('flyer in the event form', async ({page}) => {
  await openApp(page, await createAccount());
  await pressButton(page, 'Create');
  await fillField(page, 'Event title', 'Amara’s Ịgba Nkwụ');
  page.once('filechooser', chooser => chooser.setFiles(flyerPath));
  await pressButton(page, 'Add photo');
  await getButton(page, 'Change photo').waitFor();
  await captureScreen(page, 'flyer-form');

  await pressButton(page, /^Reply by/);
  await captureScreen(page, 'flyer-form-reply-by');
  await pressButton(page, 'Done');
  await pressButton(page, /^Livestream link/);
  await fillField(page, 'Livestream link', details.livestreamUrl);
  await captureScreen(page, 'flyer-form-livestream');
  await pressButton(page, 'Done');
  await captureScreen(page, 'flyer-form-details');
  await pressButton(page, 'Preview invitation');
  await captureScreen(page, 'flyer-preview');
});

test('closed replies', async ({page}) => {
  const {host, event} = await createHostedEvent({...details, type: 'religious'});
  const account = await createAccount('Chiamaka Nwosu');
  await addGuest(host, event, {phone: account.phone});
  // The server refuses a reply-by day that has passed, and its clock is the system's.
  await page.route(/\/invitations\/\w+$/, async route => {
    const response = await route.fetch();
    const invitation = await response.json();
    const closedEvent = {...invitation.event, isPastReplyBy: true};
    await route.fulfill({response, json: {...invitation, event: closedEvent, partySizeLimit: 0}});
  });
  await openApp(page, account);

  await pressButton(page, /^Reply to/);
  await getText(page, /^Replies closed on/).waitFor();
  await captureScreen(page, 'invitation-replies-closed');
});
