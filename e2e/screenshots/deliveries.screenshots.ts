import {test} from '@playwright/test';
import {randomUUID} from 'node:crypto';
import {createHostedEvent, createPhoneNumber, waitForMessage} from '../support/api';
import {fillField, getButton, getText, openTile, pressButton} from '../support/app';
import {createRefusedPhoneNumber, inviteGuest} from '../support/deliveries';
import {addAcceptedGuest, addGuest} from '../support/guests';
import {captureScreen, captureStates, longName} from './capture';

async function createEventWithProblems() {
  const {host, event} = await createHostedEvent();
  const guests = [
    await addAcceptedGuest(host, event, {phone: createPhoneNumber()}),
    await addGuest(host, event, {name: 'Bassey Etim', phone: await createRefusedPhoneNumber()}),
    await addGuest(host, event, {name: longName, phone: await createRefusedPhoneNumber()}),
    await addGuest(host, event, {name: 'Mama Titi'}),
  ];
  for (const guest of guests) {
    await inviteGuest(host, guest);
  }
  return {host, event};
}

test('who got a cancellation', async ({page}) => {
  const {host, event} = await createEventWithProblems();
  await host.post(`/events/${event.id}/cancel`);
  await openTile(page, host, event, 'Messages');

  await getButton(page, 'Retry 2').waitFor();
  await captureScreen(page, 'deliveries-notices');
  await captureStates(page, 'deliveries', /\/message-batches\/.+/, () =>
    pressButton(page, /^See who/),
  );
});

test('invitation outcomes and a new link', async ({page}) => {
  const {host, event} = await createEventWithProblems();
  await openTile(page, host, event, 'Guests');

  await getText(page, 'Unreachable').waitFor();
  await captureScreen(page, 'guests-invitation-outcomes');
  await pressButton(page, /^Chiamaka Nwosu/);
  await pressButton(page, /^Replace link and pass/);
  await getButton(page, 'Replace').waitFor();
  await captureScreen(page, 'guests-reissue');
  await pressButton(page, 'Replace');
  await getButton(page, 'Send new link').waitFor();
  await captureScreen(page, 'guests-new-link');
});

test('a reply from a wrong number', async ({page}) => {
  const {host, event} = await createEventWithProblems();
  await openTile(page, host, event, 'Guests');
  await pressButton(page, /^Chiamaka Nwosu/);
  await pressButton(page, 'Edit details');
  await fillField(page, 'Phone number', createPhoneNumber());
  await pressButton(page, 'Save');

  await getText(page, 'Their link is new').waitFor();
  await captureScreen(page, 'guests-corrected');
  await pressButton(page, /^That reply wasn’t theirs/);
  await getButton(page, 'Clear reply').waitFor();
  await captureScreen(page, 'guests-clear-reply');
  await pressButton(page, 'Clear reply');
  await getText(page, 'Their link and pass are new').waitFor();
  await captureScreen(page, 'guests-reply-cleared');
});

test('unsubscribing', async ({page}) => {
  const {host, event} = await createHostedEvent();
  const email = `${randomUUID()}@example.com`;
  await inviteGuest(host, await addGuest(host, event, {email}), 'email');

  await page.goto((await waitForMessage(email, /invited/)).unsubscribeUrl);
  await captureScreen(page, 'web-unsubscribe');
  await pressButton(page, 'Unsubscribe');
  await getButton(page, 'Subscribe again').waitFor();
  await captureScreen(page, 'web-unsubscribed');
});
