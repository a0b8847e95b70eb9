import {expect} from '@playwright/test';
import {randomUUID} from 'node:crypto';
import {nodeCrypto} from '../../jest/nodeServices';
import {linkPort} from '../../src/sync/lan/GateLink';
import {createLinkCode, createLinkSigner} from '../../src/sync/lan/linkCode';
import {createHostedEvent, createStaff} from './api';
import {getText, openDashboard, presentCode, pressButton} from './app';
import {addAcceptedGuest} from './guests';

/** Longer than a presentation plus the time for which the scanner ignores a repeated code. */
const presentationIntervalMs = 3500;

/** Returns an event with a checker, Musa Garba, and an accepted party of two. */
export async function createGateEvent(guestOverrides = {}) {
  const {host, event} = await createHostedEvent();
  const checker = await createStaff(host, event, 'checker');
  const guest = await addAcceptedGuest(host, event, {
    maxPartySize: 2,
    tableLabel: '7',
    ...guestOverrides,
  });
  return {host, event, checker, guest};
}

export async function openScanner(page, account, event) {
  await openDashboard(page, account, event);
  await pressButton(page, 'Scan guests in');
  await getText(page, 'Search name').waitFor();
}

export async function linkGates(serverPage, clientPage, host, event) {
  const {eventSecret} = await host.get(`/events/${event.id}/scanner`);
  const address = {host: '127.0.0.1', port: linkPort};
  await pressButton(serverPage, 'Link gates');
  await pressButton(serverPage, 'Start link on this phone');
  await pressButton(serverPage, 'Done');
  await presentCode(clientPage, createLinkCode(createLinkSigner(nodeCrypto, eventSecret), address));
  await expect(getText(clientPage, '2 gates linked')).toBeVisible();
}

/** Shows `code` to the camera again and again, until the result has `title`. */
export async function presentCodeUntil(page, code, title) {
  await expect(async () => {
    await presentCode(page, code);
    await expect(getText(page, title)).toBeVisible({timeout: presentationIntervalMs});
  }).toPass();
}

export function uploadScans(
  account,
  event,
  guests,
  {scannedAt = new Date(), report = undefined} = {},
) {
  const scans = guests.map(({passCode}) => ({id: randomUUID(), passCode, scannedAt}));
  return account.post('/checkins/sync', {
    eventId: event.id,
    deviceId: account.user.id,
    scans,
    report,
  });
}
