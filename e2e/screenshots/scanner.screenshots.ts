import {test} from '@playwright/test';
import {nodeCrypto} from '../../jest/nodeServices';
import {createPassCode} from '../../src/sync/passCode';
import {createStaff} from '../support/api';
import {denyPermissions, fillField, getText, openDashboard, pressButton} from '../support/app';
import {addAcceptedGuest, addGuest, updateGuest} from '../support/guests';
import {createGateEvent, openScanner, presentCodeUntil, uploadScans} from '../support/scanner';
import {captureScreen, captureStates, longName} from './capture';

const minuteMs = 60_000;

async function createBusyGate() {
  const gateEvent = await createGateEvent();
  const {host, event, checker} = gateEvent;
  const arrived = await addAcceptedGuest(host, event, {
    name: longName,
    maxPartySize: 4,
    tableLabel: 'High table',
  });
  const declined = await addAcceptedGuest(host, event, {
    name: 'Ɗanjuma Bello',
    phone: '08031234567',
  });
  await updateGuest(host, declined, {rsvp: 'declined'});
  const unreplied = await addGuest(host, event, {
    name: 'Ọláolúwa Adéṣínà',
    phone: '08059876543',
    maxPartySize: 4,
  });
  await uploadScans(checker, event, [arrived], {scannedAt: new Date(Date.now() - 13 * minuteMs)});
  return {...gateEvent, arrived, declined, unreplied};
}

async function openGates(page, host, event) {
  await openDashboard(page, host, event);
  await pressButton(page, 'Event options');
  await pressButton(page, /^Gates/);
}

test('scan results', async ({page, context}) => {
  const {host, event, guest, arrived, declined, unreplied} = await createBusyGate();
  const {eventSecret} = await host.get(`/events/${event.id}/scanner`);
  async function captureResult(code, title, name) {
    await presentCodeUntil(page, code, title);
    // Keeps the code in view while the screenshots are taken.
    const timer = await page.evaluate(
      detail =>
        setInterval(() => window.dispatchEvent(new CustomEvent('presentCode', {detail})), 200),
      code,
    );
    await captureScreen(page, name);
    await page.evaluate(id => clearInterval(id), timer);
  }

  await openScanner(page, host, event);
  await captureScreen(page, 'scanner');
  await captureResult(arrived.passCode, 'Already checked in', 'scanner-duplicate');
  await captureResult('https://example.com/menu', 'Invalid pass', 'scanner-invalid');
  await captureResult(declined.passCode, 'Pass not valid', 'scanner-revoked');
  await captureResult(
    createPassCode(nodeCrypto, eventSecret, unreplied.id),
    'Checked in',
    'scanner-unreplied',
  );
  await pressButton(page, 'Scan next');
  await context.setOffline(true);
  await captureResult(guest.passCode, 'Checked in', 'scanner-valid-offline');
  await pressButton(page, 'Decrease Entering now');
  await pressButton(page, 'Scan next');
  await captureResult(guest.passCode, '1 of 2 is in', 'scanner-partial-party');
  await pressButton(page, 'Scan next');
  await pressButton(page, 'Recent scans');
  await captureScreen(page, 'scanner-recent');
});

test('search-only mode', async ({page}) => {
  const {host, event} = await createBusyGate();

  await openDashboard(page, host, event);
  await denyPermissions(page);
  await pressButton(page, 'Scan guests in');
  await getText(page, 'The camera is off').waitFor();
  await captureScreen(page, 'scanner-camera-denied');
  await pressButton(page, 'Search name');
  await fillField(page, 'Name or last digits of phone', 'a');
  await captureScreen(page, 'scanner-search');
  await pressButton(page, 'Check in Ọláolúwa Adéṣínà');
  await getText(page, 'Admit').waitFor();
  await captureScreen(page, 'scanner-confirm');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Add walk-in');
  await captureScreen(page, 'scanner-walk-in');
});

test('linking gates', async ({page, context}) => {
  const {host, event, checker} = await createGateEvent();
  const otherPage = await context.newPage();
  await openScanner(page, host, event);
  await openScanner(otherPage, checker, event);
  await context.setOffline(true);

  await pressButton(page, 'Link gates');
  await captureScreen(page, 'scanner-link');
  await pressButton(page, 'Start link on this phone');
  await captureScreen(page, 'scanner-link-code');
  await pressButton(otherPage, 'Link gates');
  await pressButton(otherPage, 'Join by address');
  await fillField(otherPage, 'Link address', '127.0.0.1');
  await captureScreen(otherPage, 'scanner-link-join');
  await pressButton(otherPage, 'Join');
  await pressButton(otherPage, 'Done');
  await captureScreen(otherPage, 'scanner-linked');
  await pressButton(page, 'Stop linking');
  await getText(otherPage, 'Start a new link here').waitFor();
  await captureScreen(otherPage, 'scanner-link-unreachable');
});

test('the first download', async ({page}) => {
  const {event, checker} = await createGateEvent();
  let failRequests;
  const failureSignal = new Promise(resolve => (failRequests = resolve));

  await openDashboard(page, checker, event);
  await getText(page, 'Scan guests in').waitFor();
  await page.route('**/api/**', route => failureSignal.then(() => route.abort()));
  await pressButton(page, 'Scan guests in');
  await captureScreen(page, 'scanner-loading');
  failRequests();
  await captureScreen(page, 'scanner-error');
});

test('gates', async ({page}) => {
  const {host, event, guest, arrived, declined} = await createBusyGate();
  const secondChecker = await createStaff(host, event, 'checker', longName);
  await uploadScans(secondChecker, event, [arrived, declined], {
    report: {isScannerOpen: true, queuedCount: 14},
  });
  await uploadScans(host, event, [guest], {report: {isScannerOpen: true, queuedCount: 0}});

  await captureStates(page, 'gates', /\/scanner-devices/, () => openGates(page, host, event));
  await page.getByRole('tab', {name: 'Flagged passes'}).click();
  await captureScreen(page, 'gates-flagged');
});

test('no gates', async ({page}) => {
  const {host, event} = await createGateEvent();

  await openGates(page, host, event);
  await getText(page, 'No gate is open yet').waitFor();
  await captureScreen(page, 'gates-empty');
  await page.getByRole('tab', {name: 'Flagged passes'}).click();
  await captureScreen(page, 'gates-flagged-empty');
});
