import {fireEvent, screen} from '@testing-library/react-native';
import {buildEvent, buildPage} from '../../../../jest/fixtures';
import {getRequestBodies, mockServer} from '../../../../jest/mockServer';
import {advanceTime, pressButton, renderScreen} from '../../../../jest/renderScreen';
import {scannerScreens} from '../routes';

function buildDevice(silentMinuteCount, isScannerOpen = true) {
  const lastContactAt = new Date(Date.now() - silentMinuteCount * 60_000).toISOString();
  return {
    id: 'device-1',
    checkerName: 'Musa Garba',
    queuedCount: 3,
    scanCount: 1200,
    isScannerOpen,
    lastContactAt,
  };
}

async function renderGates({devices = [], conflicts = []}) {
  mockServer.onGet('/events/event-1').reply(200, buildEvent());
  mockServer.onGet('/events/event-1/scanner-devices').reply(200, buildPage(devices));
  mockServer.onGet('/events/event-1/scan-conflicts').reply(200, buildPage(conflicts));
  await renderScreen(scannerScreens, 'Gates', {eventId: 'event-1'});
}

test('shows a device’s queue and last contact', async () => {
  await renderGates({devices: [buildDevice(12)]});

  expect(
    await screen.findByText('1,200 scans · 3 queued Last contact: 12 min ago'),
  ).toBeOnTheScreen();
});

test.each([
  ['Scanning', 0, true],
  ['No contact', 12, true],
  ['Closed', 12, false],
])('labels a device "%s"', async (expected, silentMinuteCount, isScannerOpen) => {
  await renderGates({devices: [buildDevice(silentMinuteCount, isScannerOpen)]});

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

async function renderFlaggedPass() {
  const scans = [
    {id: 'scan-1', scannedAt: '2027-01-01T14:18:00Z', checkerName: 'Ngọzị Eze', admittedCount: 1},
  ];
  const conflict = {
    id: 'guest-1',
    guestName: 'Emeka Obi',
    partySize: 1,
    kind: 'admitted_after_revocation',
    scans,
  };
  await renderGates({conflicts: [conflict]});

  fireEvent.press(await screen.findByRole('tab', {name: 'Flagged passes'}));
}

test('names the checker who admitted a withdrawn pass', async () => {
  await renderFlaggedPass();

  expect(await screen.findByText('Withdrawn pass admitted · Party of 1')).toBeOnTheScreen();
  expect(screen.getByText('Ngọzị Eze')).toBeOnTheScreen();
});

test('undoes a flagged scan', async () => {
  await renderFlaggedPass();
  mockServer.onPost('/checkins/sync').reply(200, {results: []});

  await pressButton('Undo the scan by Ngọzị Eze');
  await pressButton('Undo');
  await advanceTime(100);

  expect(getRequestBodies('post', '/checkins/sync')).toMatchObject([
    {scans: [{id: 'scan-1', guestId: 'guest-1', voidedAt: expect.any(String)}]},
  ]);
});

test('names the checkpoint of a device', async () => {
  await renderGates({devices: [{...buildDevice(0), checkpointName: 'Food'}]});

  expect(await screen.findByText('Food')).toBeOnTheScreen();
});

test('flags one pass at each of its checkpoints', async () => {
  const conflicts = ['Food', 'Souvenir'].map(name => ({
    id: 'guest-1',
    guestName: 'Emeka Obi',
    partySize: 1,
    kind: 'admitted_twice',
    scans: [],
    checkpointId: name,
    checkpointName: name,
  }));
  await renderGates({conflicts});

  fireEvent.press(await screen.findByRole('tab', {name: 'Flagged passes'}));

  expect(await screen.findAllByText(/^(Food|Souvenir)$/)).toHaveLength(2);
});
