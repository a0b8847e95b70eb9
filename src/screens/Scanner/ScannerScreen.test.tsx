import {focusManager} from '@tanstack/react-query';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {Vibration} from 'react-native';
import {buildScannerGuest, getPassCode} from '../../../jest/checkInFixtures';
import {createFakeCheckInServer} from '../../../jest/fakeCheckInServer';
import {createFakeDevice} from '../../../jest/fakeDevice';
import {buildEvent} from '../../../jest/fixtures';
import {getRequestBodies, mockServer} from '../../../jest/mockServer';
import {
  expectText,
  guest,
  openScanner,
  readCode,
  renderScanner,
  searchFor,
} from '../../../jest/renderScanner';
import {advanceTime, goOffline, pressButton} from '../../../jest/renderScreen';
import {fallbackPollIntervalMs} from '../../api/topics';
import {buildRecordKey} from '../../db/checkInRecords';
import {repeatWindowMs} from './repeatFilter';
import {admissionHoldMs} from './useResultDisplay';

const checkerEvent = buildEvent({role: 'checker', permissions: ['view_event', 'scan_passes']});
const partialScan = {
  id: 'scan-1',
  scannedAt: '2027-01-01T14:18:00Z',
  checkerName: 'Ngọzị Eze',
  admittedCount: 2,
};
const halfAdmittedGuest = {...guest, partySize: 4, scans: [partialScan]};

beforeEach(() => {
  focusManager.setFocused(true);
  Vibration.vibrate.mockClear();
});

async function setAppActive(isActive) {
  await act(async () => focusManager.setFocused(isActive));
  await advanceTime(100);
}

describe('results', () => {
  test('green shows the name, party, table and tier', async () => {
    await renderScanner();

    await readCode();

    await expectText('Welcome! Admit 2 people.');
    await expectText('Chiamaka Nwosu');
    await expectText('Party of 2 · Table 7 · Dinner seat');
  });

  test('green admits the whole party of a guest who has not replied', async () => {
    await renderScanner({guests: [{...guest, status: 'invited', partySize: 4}]});

    await readCode();

    await expectText('Welcome! Admit 4 people.');
    await expectText(/^No reply · Party of up to 4/);
  });

  test('green marks a pass that is newer than the list', async () => {
    await renderScanner({guests: []});

    await readCode();

    await expectText('Valid pass, not on the downloaded list');
  });

  test('red says that a pass was replaced', async () => {
    await renderScanner({guests: [{...guest, status: 'removed', isReplaced: true}]});

    await readCode();

    await expectText('The host replaced this pass');
  });

  test('red says that a ticket was transferred', async () => {
    await renderScanner({guests: [{...guest, status: 'removed', isTransferred: true}]});

    await readCode();

    await expectText('This ticket was transferred');
  });

  test('amber shows the first time and checker', async () => {
    const scans = [{id: 'scan-1', scannedAt: '2027-01-01T14:18:00Z', checkerName: 'Musa Garba'}];
    await renderScanner({guests: [{...guest, scans}]});

    await readCode();

    await expectText(/^First scanned at .*3:18 PM/);
    await expectText(/^Scanned by Musa/);
  });

  test('red gives the reason for a revoked pass', async () => {
    await renderScanner({guests: [{...guest, status: 'refunded'}]});

    await readCode();

    await expectText('This ticket was refunded');
  });

  test('a failed storage write is red, and not green', async () => {
    const {device} = await renderScanner();
    jest.spyOn(device.storage, 'setMany').mockRejectedValue(new Error('disk full'));

    await readCode();

    await expectText('Not saved');
    await expectText('0 of 1 checked in');
  });

  test('a code that stays in view is read once', async () => {
    await renderScanner();

    for (let frame = 0; frame < 30; frame++) {
      await readCode();
    }

    await expectText('Checked in');
    expect(Vibration.vibrate).toHaveBeenCalledTimes(1);
  });

  test('a result disappears after 30 s', async () => {
    await renderScanner();
    await readCode();

    await advanceTime(31_000);

    expect(screen.queryByText('Checked in')).toBeNull();
  });

  test('the next guest needs no tap', async () => {
    const nextGuest = buildScannerGuest({name: 'Emeka Obi'});
    await renderScanner({guests: [guest, nextGuest]});

    await readCode();
    await readCode(getPassCode(nextGuest));

    await expectText('Emeka Obi');
    await expectText('2 of 2 checked in');
  });

  test('green, amber and red vibrate once, twice and three times', async () => {
    await renderScanner();

    await readCode();
    await advanceTime(repeatWindowMs);
    await readCode();
    await readCode('forged');

    expect(Vibration.vibrate.mock.calls.map(([pattern]) => pattern.length)).toEqual([1, 2, 3]);
  });
});

describe('corrections', () => {
  test('the next scan after a lowered count offers the rest of the party', async () => {
    await renderScanner({guests: [{...guest, partySize: 4}]});
    await readCode();
    await pressButton('Decrease Entering now');
    await advanceTime(100);
    await advanceTime(admissionHoldMs);

    await readCode();
    await pressButton('Admit the remaining person');

    await expectText('Welcome! Admit 1 person.');
  });

  test('Undo voids the scan on the server', async () => {
    const {server} = await renderScanner();
    await readCode();

    await pressButton('Undo');
    await advanceTime(100);

    expect(server.getGuest(guest.id).scans).toMatchObject([{voidedAt: expect.any(String)}]);
  });

  test('the same pass seen again leaves green and its controls', async () => {
    await renderScanner();
    await readCode();
    await advanceTime(repeatWindowMs);

    await readCode();

    await expectText('Same pass again. Counted once.');
    expect(screen.getByRole('button', {name: 'Undo'})).toBeOnTheScreen();
  });

  test('a count lowered after the same pass was seen again says who is still to come', async () => {
    await renderScanner();
    await readCode();
    await advanceTime(repeatWindowMs);
    await readCode();

    await pressButton('Decrease Entering now');

    await expectText(/^1 still to come/);
  });

  test('a double tap on "Admit the remaining" does not undo', async () => {
    await renderScanner({guests: [halfAdmittedGuest]});
    await readCode();

    await pressButton('Admit the remaining 2');
    await advanceTime(100);
    await pressButton('Undo');
    await advanceTime(100);

    expect(screen.getByText('Welcome! Admit 2 people.')).toBeOnTheScreen();
  });

  test('amber and search say how much of a party is in', async () => {
    await renderScanner({guests: [halfAdmittedGuest]});

    await readCode();
    await expectText('2 of 4 are in');

    await searchFor('nwosu');
    await expectText('2 of 4 in');
  });

  test('a host undoes another checker’s scan', async () => {
    const {server} = await renderScanner({guests: [halfAdmittedGuest]});
    await readCode();

    await pressButton('Undo check-in');
    await pressButton('Undo');

    await expectText('0 of 1 checked in');
    await advanceTime(100);
    expect(server.getGuest(guest.id).scans).toMatchObject([{voidedAt: expect.any(String)}]);
  });

  test('a checker is not offered that undo', async () => {
    await renderScanner({guests: [halfAdmittedGuest], event: checkerEvent});

    await readCode();

    expect(screen.queryByRole('button', {name: 'Undo check-in'})).toBeNull();
  });

  test('an earlier scan is undone from Recent scans', async () => {
    await renderScanner();
    await readCode();
    await pressButton('Scan next');

    await pressButton('Recent scans');
    await pressButton('Undo check-in of Chiamaka Nwosu');

    await expectText('Undone');
    await expectText('0 of 1 checked in');
  });
});

describe('offline', () => {
  test('the banner counts the queue', async () => {
    await renderScanner();
    await goOffline();

    await readCode();

    await expectText('Offline. Keep scanning.');
    await expectText('1 queued');
  });

  test('a server error does not read as offline', async () => {
    await renderScanner();
    mockServer.onPost('/checkins/sync').reply(500, {code: 'internal', message: 'Try again.'});

    await readCode();

    await expectText('Can’t sync yet. Keep scanning.');
  });

  test('the banner reports a scan that is damaged in storage', async () => {
    const device = createFakeDevice();
    const scope = {userId: 'user-1', eventId: 'event-1'};
    await device.storage.setItem(buildRecordKey(scope, 'queue', 'scan-1'), '{"formatVers');

    await renderScanner({device});

    await expectText('1 saved check-in is damaged and can’t sync. Tell the host.');
  });

  test('the scanner opens after a restart', async () => {
    const {device, unmount} = await renderScanner();
    await goOffline();
    unmount();

    await openScanner(device);
    await readCode();

    await expectText('Chiamaka Nwosu');
  });

  test('a first download can be retried', async () => {
    await goOffline();
    await openScanner();
    await expectText('Connect once to start');
    createFakeCheckInServer([guest]).serveRequests(mockServer);

    await pressButton('Retry');

    await expectText('0 of 1 checked in');
  });

  test('search finds a guest by phone digits and checks them in', async () => {
    await renderScanner();
    await goOffline();

    await searchFor('4567');
    await pressButton('Check in Chiamaka Nwosu');

    await expectText('1 queued');
  });
});

describe('guests without a pass', () => {
  test('search admits an invited guest after a confirmation', async () => {
    await renderScanner({guests: [{...guest, status: 'invited'}]});
    await searchFor('nwosu');

    await pressButton('Check in Chiamaka Nwosu');
    await expectText('Admit Chiamaka Nwosu?');
    await pressButton('Admit');

    await expectText('Checked in');
  });

  test('a host adds a walk-in, who is checked in', async () => {
    await renderScanner({guests: []});
    mockServer
      .onPost('/events/event-1/guests')
      .reply(201, {id: guest.id, name: 'Emeka Obi', partySize: 1});

    await pressButton('Add walk-in');
    fireEvent.changeText(screen.getByLabelText('Name'), 'Emeka Obi');
    await pressButton('Add and check in');

    await expectText('Welcome! Admit 1 person.');
    expect(getRequestBodies('post', '/events/event-1/guests')).toMatchObject([
      {name: 'Emeka Obi', rsvp: 'accepted'},
    ]);
  });

  test('a walk-in whose response was lost is added again with the same key', async () => {
    await renderScanner({guests: []});
    mockServer.onPost('/events/event-1/guests').reply(504);
    await pressButton('Add walk-in');
    fireEvent.changeText(screen.getByLabelText('Name'), 'Emeka Obi');
    await pressButton('Add and check in');

    await pressButton('Add and check in');

    const keys = mockServer.history.post
      .filter(({url}) => url === '/events/event-1/guests')
      .map(({headers}) => headers['Idempotency-Key']);
    expect(keys).toEqual([expect.any(String), keys[0]]);
  });

  test('a walk-in cannot be added offline', async () => {
    await renderScanner();

    await goOffline();

    expect(screen.getByRole('button', {name: 'Add walk-in'})).toBeDisabled();
  });

  test('a checker is not offered walk-ins', async () => {
    await renderScanner({event: checkerEvent});

    expect(screen.queryByText('Add walk-in')).toBeNull();
  });
});

describe('the phone', () => {
  async function renderWithDeniedCamera() {
    const device = createFakeDevice();
    device.permissions.requestPermission.mockResolvedValue(false);
    device.permissions.checkPermission.mockResolvedValue(false);
    return renderScanner({device});
  }

  test('a denied camera leaves search and a link to Settings', async () => {
    const {device} = await renderWithDeniedCamera();

    await pressButton('Open Settings');

    expect(screen.queryByTestId('code-scanner')).toBeNull();
    expect(device.permissions.openSettings).toHaveBeenCalled();
  });

  test('the camera starts on return from Settings', async () => {
    const {device} = await renderWithDeniedCamera();
    await setAppActive(false);
    device.permissions.checkPermission.mockResolvedValue(true);

    await setAppActive(true);

    expect(screen.getByTestId('code-scanner')).toHaveProp('isActive', true);
  });

  test('a failed camera restarts when the app resumes', async () => {
    await renderScanner();
    fireEvent(screen.getByTestId('code-scanner'), 'unavailable');
    await setAppActive(false);
    expect(screen.queryByTestId('code-scanner')).toBeNull();

    await setAppActive(true);

    expect(screen.getByTestId('code-scanner')).toHaveProp('isActive', true);
  });

  test('the torch turns on', async () => {
    await renderScanner();

    await pressButton('Turn on the torch');

    expect(screen.getByTestId('code-scanner')).toHaveProp('isTorchOn', true);
  });

  test('the screen stays awake until the scanner closes', async () => {
    const {device} = await renderScanner();

    await pressButton('Back');

    expect(device.display.setKeepAwake.mock.calls).toEqual([[true], [false]]);
  });

  test('the camera and polling stop in the background', async () => {
    await renderScanner();

    await setAppActive(false);
    mockServer.resetHistory();
    await advanceTime(2 * fallbackPollIntervalMs);

    expect(screen.getByTestId('code-scanner')).toHaveProp('isActive', false);
    expect(mockServer.history.get).toHaveLength(0);
  });

  test('a removed checker loses the scanner', async () => {
    await renderScanner();

    mockServer
      .onGet('/events/event-1/scanner')
      .reply(404, {code: 'not_found', message: 'Not found'});
    await advanceTime(fallbackPollIntervalMs);

    await expectText('You can’t scan for this event');
  });
});
