import {
  buildScannerGuest,
  createCheckInDevice,
  getPassCode,
  loadStore,
} from '../../jest/checkInFixtures';
import {createFakeCheckInServer} from '../../jest/fakeCheckInServer';
import {getRequestBodies, mockServer} from '../../jest/mockServer';
import {createApiClient} from '../api/client';
import {fallbackPollIntervalMs} from '../api/topics';
import {ScanProcessor} from './ScanProcessor';
import {CheckInSession} from './CheckInSession';

const syncPath = '/checkins/sync';
const listPath = '/events/event-1/scanner';
const guest = buildScannerGuest();
const passCode = getPassCode(guest);

const advanceTime = durationMs => jest.advanceTimersByTimeAsync(durationMs);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

async function startSession(device, userId = 'user-1') {
  const api = createApiClient({
    baseUrl: 'http://127.0.0.1:8080',
    getToken: () => 'token',
    onSessionRejected: () => session.signOut(),
    onReachabilityChange: () => {},
  });
  const session = new CheckInSession(api, device, userId);
  await session.startSession();
  await advanceTime(100);
  return session;
}

async function openScanner(server = createFakeCheckInServer([guest])) {
  server.serveRequests(mockServer);
  const device = createCheckInDevice();
  const session = await startSession(device);
  const {checkIns, sync} = session.getStore('event-1');
  sync.setScannerOpen(true);
  await advanceTime(100);
  mockServer.resetHistory();

  const entry = checkIns.selection.getCheckpoint();
  const processor = new ScanProcessor(checkIns, 'Musa Garba', entry);
  const getCounts = () => checkIns.counter.getCounts(entry);

  async function scanPass(code = passCode) {
    const result = await processor.scanPass(code);
    await advanceTime(1);
    return result;
  }
  return {server, device, session, checkIns, sync, processor, getCounts, scanPass};
}

function disconnectServer() {
  mockServer.resetHandlers();
  mockServer.onAny().networkError();
}

describe('while connected', () => {
  test('uploads a scan at once', async () => {
    const {server, checkIns, scanPass} = await openScanner();

    await scanPass();

    expect(server.getGuest(guest.id).scans).toHaveLength(1);
    expect(checkIns.queue.countPasses()).toBe(0);
  });

  test('downloads every page of the list', async () => {
    const guests = Array.from({length: 5}, () => buildScannerGuest());

    const {checkIns} = await openScanner(createFakeCheckInServer(guests, {pageSize: 2}));

    expect(checkIns.list.listGuests()).toEqual(guests);
  });

  test.each([
    ['guests', 0],
    ['event', 1],
    ['checkins', 0],
  ])('a change of %s causes %d downloads', async (topic, downloadCount) => {
    const {sync} = await openScanner();

    sync.handleChange([topic]);
    await advanceTime(1);

    expect(mockServer.history.get).toHaveLength(downloadCount);
  });

  test('learns of a change without the stream', async () => {
    const {server, scanPass} = await openScanner();
    server.putGuest({...guest, status: 'refunded'});

    await advanceTime(fallbackPollIntervalMs);

    expect(await scanPass()).toMatchObject({kind: 'revoked'});
  });

  test('writes nothing for a poll without a change', async () => {
    const {device} = await openScanner();
    const setMany = jest.spyOn(device.storage, 'setMany');

    await advanceTime(fallbackPollIntervalMs);

    expect(setMany).not.toHaveBeenCalled();
  });

  test('corrects the device clock by the server’s', async () => {
    const getTimeMs = () => Date.now() - 3_600_000;
    const {scanPass} = await openScanner(createFakeCheckInServer([guest], {getTimeMs}));
    const expected = new Date(getTimeMs()).toISOString();

    expect((await scanPass()).scan.scannedAt).toBe(expected);
  });

  test('keeps a correct clock after a slow response', async () => {
    const {server, checkIns} = await openScanner();
    mockServer
      .onGet(listPath)
      .reply(
        () => new Promise(resolve => setTimeout(resolve, 14_000, [200, server.getListPage(0)])),
      );

    await advanceTime(fallbackPollIntervalMs + 15_000);

    expect(checkIns.getCorrectedTime()).toBe(new Date().toISOString());
  });

  test('reports an idle open scanner every minute', async () => {
    await openScanner();

    await advanceTime(120_000);

    const expected = {scans: [], report: {isScannerOpen: true, queuedCount: 0}};
    expect(getRequestBodies('post', syncPath)).toMatchObject([expected, expected]);
  });

  test('reports a closed scanner once and then sends nothing', async () => {
    const {session, sync} = await openScanner();

    sync.setScannerOpen(false);
    await advanceTime(60_000);
    session.syncNow();
    await advanceTime(60_000);

    expect(getRequestBodies('post', syncPath)).toMatchObject([{report: {isScannerOpen: false}}]);
    expect(mockServer.history.get).toHaveLength(0);
  });
});

describe('after a failure', () => {
  test('polls with backoff while there is no route', async () => {
    await openScanner();
    disconnectServer();

    await advanceTime(60_000);

    expect(mockServer.history.get).toHaveLength(5);
  });

  test.each([
    ['no route', handler => handler.networkError()],
    ['a captive portal', handler => handler.reply(200, '<html>Sign in</html>')],
    ['a server error', handler => handler.reply(503, {code: 'unavailable', message: 'Busy'})],
    ['a response without its id', handler => handler.reply(200, {results: []})],
  ])('keeps a scan through %s and uploads it later', async (_, installFailure) => {
    const {server, checkIns, scanPass} = await openScanner();
    installFailure(mockServer.onPost(syncPath));
    await scanPass();
    expect(checkIns.queue.countPasses()).toBe(1);

    server.serveRequests(mockServer);
    await advanceTime(2000);

    expect(server.getGuest(guest.id).scans).toHaveLength(1);
  });

  test('keeps the list when a captive portal answers the poll', async () => {
    const {scanPass} = await openScanner();
    mockServer.onGet(listPath).reply(200, '<html>Sign in</html>');

    await advanceTime(fallbackPollIntervalMs);

    expect(await scanPass()).toMatchObject({kind: 'admitted', guest});
  });

  test('counts a scan once when the server answers after the 15 s timeout', async () => {
    const {server, checkIns, scanPass} = await openScanner();
    mockServer.onPost(syncPath).reply(({data, timeout}) => {
      setTimeout(() => server.syncScans(JSON.parse(data)), 20_000);
      return new Promise((_, reject) => setTimeout(reject, timeout, new Error('timeout')));
    });
    await scanPass();
    await advanceTime(25_000);
    expect(checkIns.queue.countPasses()).toBe(1);

    server.serveRequests(mockServer);
    await advanceTime(60_000);

    expect(checkIns.queue.countPasses()).toBe(0);
    expect(server.getGuest(guest.id).scans).toHaveLength(1);
  });

  test('keeps an undo that was made while its scan was in flight', async () => {
    const {server, processor, scanPass} = await openScanner();
    mockServer
      .onPost(syncPath)
      .reply(
        ({data}) =>
          new Promise(resolve =>
            setTimeout(resolve, 5000, [200, server.syncScans(JSON.parse(data))]),
          ),
      );

    await processor.undoScan((await scanPass()).scan);
    await advanceTime(11_000);

    expect(server.getGuest(guest.id).scans).toMatchObject([{voidedAt: expect.any(String)}]);
  });

  test('drains a long queue in batches, reporting the rest, with the scanner closed', async () => {
    const guests = Array.from({length: 250}, () => buildScannerGuest());
    const {server, sync, scanPass} = await openScanner(createFakeCheckInServer(guests));
    disconnectServer();
    for (const arrival of guests) {
      await scanPass(getPassCode(arrival));
    }
    sync.setScannerOpen(false);
    await advanceTime(100);

    mockServer.resetHistory();
    server.serveRequests(mockServer);
    await advanceTime(31_000);

    const counts = getRequestBodies('post', syncPath).map(({scans, report}) => [
      scans.length,
      report.queuedCount,
    ]);
    expect(counts).toEqual([
      [200, 50],
      [50, 0],
    ]);
  });
});

describe('after a 401', () => {
  async function scanWithExpiredSession() {
    const scanner = await openScanner();
    mockServer
      .onPost(syncPath)
      .reply(401, {code: 'unauthenticated', message: 'Please sign in again.'});
    await scanner.scanPass();
    scanner.server.serveRequests(mockServer);
    return scanner;
  }

  test('the same user’s next session uploads the queue', async () => {
    const {server, device} = await scanWithExpiredSession();

    await startSession(device);

    expect(server.getGuest(guest.id).scans).toHaveLength(1);
  });

  test('another user’s session does not upload the queue', async () => {
    const {server, device} = await scanWithExpiredSession();

    await startSession(device, 'user-2');
    await advanceTime(60_000);

    expect(server.getGuest(guest.id).scans).toEqual([]);
  });

  test('the list and the secret are deleted', async () => {
    const {device} = await scanWithExpiredSession();

    expect(device.secureStorage.values.size).toBe(0);
    expect([...device.storage.values.values()].join()).not.toContain(guest.name);
  });
});

describe('with the change stream', () => {
  const refundedGuest = {...guest, status: 'refunded'};

  async function sendDelta(sync, afterVersion, version) {
    sync.handleScannerDelta({afterVersion, version, guests: [refundedGuest]});
    await advanceTime(1);
  }

  async function connectStream(sync) {
    sync.setStreamConnected(true);
    sync.handleChange(['event']);
    await advanceTime(1);
    mockServer.resetHistory();
  }

  test('stores a delta without a download', async () => {
    const {sync, device} = await openScanner();

    await sendDelta(sync, 1, 2);

    expect((await loadStore(device)).checkIns.list.listGuests()).toEqual([refundedGuest]);
    expect(mockServer.history.get).toEqual([]);
  });

  test('downloads from its own version after a gap', async () => {
    const {sync} = await openScanner();

    await sendDelta(sync, 2, 3);

    expect(mockServer.history.get).toMatchObject([{params: {afterVersion: 1}}]);
  });

  test('ignores a delta that a download has overtaken', async () => {
    const {sync, checkIns} = await openScanner();

    await sendDelta(sync, 0, 1);

    expect(checkIns.list.listGuests()).toEqual([guest]);
  });

  test('a slow download does not overwrite a newer delta', async () => {
    const {server, sync, checkIns} = await openScanner();
    server.putGuest(guest);
    mockServer.onGet(listPath).reply(({params}) => {
      const response = [200, server.getListPage(params.afterVersion)];
      return new Promise(resolve => setTimeout(resolve, 1000, response));
    });
    await connectStream(sync);
    server.putGuest(refundedGuest);

    await sendDelta(sync, 1, 3);
    await advanceTime(2500);

    expect(checkIns.list.listGuests()).toEqual([refundedGuest]);
  });

  test('a delta does not restore a deleted list', async () => {
    const {sync, checkIns} = await openScanner();
    await checkIns.deleteGuestData();
    disconnectServer();

    await sendDelta(sync, 0, 1);

    expect(checkIns.list.listGuests()).toEqual([]);
  });

  test('downloads once in five minutes', async () => {
    await connectStream((await openScanner()).sync);

    await advanceTime(5 * 60_000);

    expect(mockServer.history.get).toHaveLength(1);
  });

  test('polls again once the stream has failed', async () => {
    const {sync} = await openScanner();
    await connectStream(sync);

    sync.setStreamConnected(false);
    await advanceTime(fallbackPollIntervalMs + 1);

    expect(mockServer.history.get).toHaveLength(2);
  });
});

describe('after the checker is removed', () => {
  test('the queue still uploads once the list is deleted', async () => {
    const {server, checkIns, scanPass} = await openScanner();
    mockServer.onPost(syncPath).networkError();
    await scanPass();
    mockServer.onGet(listPath).reply(404, {code: 'not_found', message: 'Not found'});
    await advanceTime(fallbackPollIntervalMs);
    expect(checkIns.list.listGuests()).toEqual([]);

    server.serveRequests(mockServer);
    await advanceTime(30_000);

    expect(server.getGuest(guest.id).scans).toHaveLength(1);
  });

  test('the upload response makes the device delete the secret', async () => {
    const {device, sync} = await openScanner();
    mockServer.onPost(syncPath).reply(200, {results: [], isCheckerRemoved: true});

    sync.setScannerOpen(false);
    await advanceTime(100);

    expect(device.secureStorage.values.size).toBe(0);
  });
});

test('a queue that the server refuses is kept, but not counted as waiting for a connection', async () => {
  const {session, checkIns, scanPass} = await openScanner();
  mockServer.onPost(syncPath).reply(404, {code: 'not_found', message: 'Not found.'});

  await scanPass();

  expect(checkIns.queue.countPasses()).toBe(1);
  expect(session.countQueuedScans()).toBe(0);
});

describe.each(['invalid', 'revoked', 'not_eligible'])(
  'a scan that the server answers as %s',
  status => {
    async function uploadRejectedScan() {
      const scanner = await openScanner();
      mockServer
        .onPost(syncPath)
        .reply(({data}) => [200, {results: JSON.parse(data).scans.map(({id}) => ({id, status}))}]);
      const {scan} = await scanner.scanPass();
      return {...scanner, scan};
    }

    test('leaves the count, also after a restart', async () => {
      const {getCounts, device} = await uploadRejectedScan();

      expect(getCounts().admittedCount).toBe(0);
      expect((await loadStore(device)).getCounts().admittedCount).toBe(0);
    });

    test('still makes the next scan a duplicate', async () => {
      const {scanPass} = await uploadRejectedScan();

      expect(await scanPass()).toMatchObject({kind: 'duplicate'});
    });

    test('counts once the list has it', async () => {
      const {server, getCounts, scan} = await uploadRejectedScan();

      server.putGuest({...guest, scans: [scan]});
      await advanceTime(fallbackPollIntervalMs);

      expect(getCounts().admittedCount).toBe(1);
    });
  },
);
