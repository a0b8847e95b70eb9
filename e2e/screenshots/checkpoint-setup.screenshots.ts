import {randomUUID} from 'node:crypto';
import {test} from '@playwright/test';
import {createHostedEvent} from '../support/api';
import {fillField, getText, openDashboard, openTile, pressButton} from '../support/app';
import {addAcceptedGuest} from '../support/guests';
import {createEventWithSessions} from '../support/sessions';
import {captureOnlineAndOffline, captureScreen, longName} from './capture';

/** Returns a live event whose engagement has three checkpoints, a double serving and an uninvited guest. */
async function createEventWithScans() {
  const {host, event, engagement} = await createEventWithSessions();
  const addCheckpoint = input =>
    host.post(`/events/${event.id}/checkpoints`, {subEventId: engagement.id, ...input});
  const food = await addCheckpoint({name: 'Food'});
  const souvenir = await addCheckpoint({name: 'Souvenir', kind: 'per_party'});
  await addCheckpoint({name: 'Family lounge', kind: 're_entry', groupNames: engagement.groupNames});
  const relative = await addAcceptedGuest(host, event, {
    name: longName,
    groupName: 'Bride’s family',
    maxPartySize: 4,
  });
  const friend = await addAcceptedGuest(host, event, {name: 'Hauwa Bello', groupName: 'Choir'});
  await addAcceptedGuest(host, event, {
    name: 'Emeka Obi',
    groupName: 'Groom’s family',
    maxPartySize: 2,
  });
  await host.post(`/events/${event.id}/start`);
  const scans = [
    [friend, engagement],
    [relative, engagement],
    [relative, souvenir],
    [relative, food],
    [relative, food],
  ].map(([{passCode}, checkpoint]) => ({
    id: randomUUID(),
    passCode,
    checkpointId: checkpoint.id,
    scannedAt: new Date(),
  }));
  await host.post('/checkins/sync', {eventId: event.id, deviceId: host.user.id, scans});
  return {host, event};
}

test('first checkpoint', async ({page}) => {
  const {host, event} = await createHostedEvent();
  await openTile(page, host, event, 'Sessions');
  await getText(page, 'Only the entrance scans passes').waitFor();

  await captureScreen(page, 'checkpoints-empty');
  await pressButton(page, 'Add checkpoint');
  await captureScreen(page, 'checkpoints-add');
  await fillField(page, 'Name', 'Small chops');
  await pressButton(page, 'Save');
  await getText(page, 'Small chops').waitFor();
});

test('checkpoint list', async ({page}) => {
  const {host, event} = await createEventWithScans();
  await openTile(page, host, event, 'Sessions');
  await getText(page, 'Family lounge').waitFor();

  await captureOnlineAndOffline(page, 'checkpoints');
  await pressButton(page, /^Family lounge/);
  await page.getByRole('checkbox', {name: /^Choir/}).waitFor();
  await captureScreen(page, 'checkpoints-edit');
  await pressButton(page, 'Remove');
  await getText(page, 'Remove Family lounge?').waitFor();
  await captureScreen(page, 'checkpoints-remove');
});

test('reports with checkpoints', async ({page}) => {
  const {host, event} = await createEventWithScans();
  await openDashboard(page, host, event);
  await getText(page, '4 served').waitFor();

  await captureScreen(page, 'checkpoints-dashboard');
  await pressButton(page, /^Command Center/);
  await getText(page, '4 of 6 people served').waitFor();
  await captureScreen(page, 'checkpoints-command-center');
  await pressButton(page, 'Back');
  await pressButton(page, /^Analytics/);
  await getText(page, 'All sessions').waitFor();
  await captureScreen(page, 'checkpoints-analytics');
});

test('gates with checkpoints', async ({page}) => {
  const {host, event} = await createEventWithScans();
  await openDashboard(page, host, event);
  await pressButton(page, 'Event options');
  await pressButton(page, /^Gates and devices/);
  await getText(page, host.user.displayName).waitFor();

  await captureScreen(page, 'checkpoints-devices');
  await page.getByRole('tab', {name: 'Flagged passes'}).click();
  await getText(page, 'Hauwa Bello').waitFor();
  await captureScreen(page, 'checkpoints-flagged');
});
