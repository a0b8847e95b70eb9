import {test} from '@playwright/test';
import {serverUrl} from '../support/addresses';
import {createHostedEvent} from '../support/api';
import {
  denyPermissions,
  fillField,
  getText,
  openApp,
  presentCode,
  pressButton,
} from '../support/app';
import {createGateEvent} from '../support/scanner';
import {
  claimGateCode,
  createGateCode,
  openAddUsher,
  scanGateCode,
  startScanning,
} from '../support/ushers';
import {captureOnlineAndOffline, captureScreen, longName} from './capture';

const createFoodCheckpoint = (host, event) =>
  host.post(`/events/${event.id}/checkpoints`, {name: 'Food'});

test('adding an usher', async ({page}) => {
  const {host, event} = await createHostedEvent();
  await createFoodCheckpoint(host, event);
  await claimGateCode(await createGateCode(host, event), longName);
  await claimGateCode(await createGateCode(host, event), 'Tèmi Eze');

  await openAddUsher(page, host, event);
  await getText(page, 'The usher scans this with a camera').waitFor();
  await captureOnlineAndOffline(page, 'usher-add');
  await pressButton(page, 'Gate: Main gate');
  await fillField(page, 'Gate name', 'Car park gate');
  await captureScreen(page, 'usher-add-gate');
  await page.route(/\/gate-codes$/, route => route.fulfill({status: 503}));
  await pressButton(page, 'Done');
  await getText(page, 'We couldn’t make a gate code').waitFor();
  await captureScreen(page, 'usher-add-error');
  await pressButton(page, 'Back');
  await captureScreen(page, 'usher-staff');
});

test('an usher’s day', async ({page}) => {
  const {host, event, guest} = await createGateEvent();
  const checkpoint = await createFoodCheckpoint(host, event);
  const {url} = await createGateCode(host, event, {checkpointId: checkpoint.id});

  await openApp(page);
  await captureScreen(page, 'usher-sign-in');
  await pressButton(page, 'I’m an usher');
  await captureScreen(page, 'usher-scan-code');
  await presentCode(page, url);
  await fillField(page, 'Your name', 'Blessing Udoh');
  await captureScreen(page, 'usher-name');
  await startScanning(page);
  await captureScreen(page, 'usher-scanner');
  await pressButton(page, 'Search name');
  await page.getByLabel('Name or last digits of phone').fill('Zainab');
  await captureScreen(page, 'usher-call-host');
  await pressButton(page, 'Close');

  await page.route(/\/checkins\/sync$/, route => route.fulfill({status: 503}));
  await presentCode(page, guest.passCode);
  await getText(page, '1 queued').waitFor();
  await pressButton(page, 'Leave the gate');
  await captureScreen(page, 'usher-leave');
  await pressButton(page, 'Cancel');
  await host.post(`/events/${event.id}/start`);
  await host.post(`/events/${event.id}/end`);
  await getText(page, 'This event has ended').waitFor();
  await captureScreen(page, 'usher-stopped');
});

test('a used gate code, no camera and no app', async ({page}) => {
  const {host, event} = await createHostedEvent();
  const code = await createGateCode(host, event);
  await page.goto(`${serverUrl}/t/${event.id}`);
  await captureScreen(page, 'usher-page-staff');
  await page.goto(code.url);
  await captureScreen(page, 'usher-page');
  await claimGateCode(code, 'Tèmi Eze');

  await scanGateCode(page, code.url);
  await getText(page, 'This code has been used').waitFor();
  await captureScreen(page, 'usher-code-used');
  await denyPermissions(page);
  await pressButton(page, 'Scan a new code');
  await captureScreen(page, 'usher-no-camera');
  await pressButton(page, 'Enter a link instead');
  await pressButton(page, 'Continue');
  await captureScreen(page, 'usher-enter-link');
});
