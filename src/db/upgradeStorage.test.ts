import {createCheckInDevice} from '../../jest/checkInFixtures';
import {
  guestId,
  guestListHash,
  inviteToken,
  linkedToken,
  passMac,
  scanId,
  userId,
  writeFormat1Storage,
} from '../../jest/format1Storage';
import {buildRecordKey, getDeviceId} from './checkInRecords';
import {GuestList} from './GuestList';
import {openLinkSettings} from './linkSettings';
import {openPasses, openPassTokens} from './passes';
import {openPendingPayment} from './pendingPayments';
import {openCachedQuery} from './queryCache';
import {openRememberedGiver} from './rememberedGiver';
import {ScanLog} from './ScanLog';
import {ScanQueue} from './ScanQueue';
import {openSession} from './session';
import {upgradeStorage} from './upgradeStorage';

const scope = {userId, eventId: 'event-1'};
const expectedUpload = {
  id: scanId,
  guestId,
  scannedAt: '2027-01-02T15:00:00.000Z',
  admittedCount: 2,
};
let device;

async function loadQueue() {
  const queue = new ScanQueue(device.storage, scope);
  await queue.loadQueue();
  return queue;
}

beforeEach(async () => {
  device = await writeFormat1Storage(createCheckInDevice());
});

describe('after an upgrade from format 1', () => {
  beforeEach(() => upgradeStorage(device));

  test.each([
    ['session', () => openSession(device.secureStorage), {token: 'session-token'}],
    ['passes', () => openPasses(device.secureStorage, userId), {passes: [{token: inviteToken}]}],
    ['pass tokens', () => openPassTokens(device.secureStorage, userId), [linkedToken]],
    ['gate link', () => openLinkSettings(device.storage, scope), {address: {port: 47810}}],
    ['remembered giver', () => openRememberedGiver(device.storage, userId), {anonymous: true}],
    [
      'pending payment',
      () => openPendingPayment(device.storage, userId, 'payment-1'),
      {isSubmitted: true},
    ],
  ])('the record of the %s opens', async (_name, openStoredRecord, expectedValue) => {
    expect(await openStoredRecord().read()).toMatchObject(expectedValue);
  });

  test('the device keeps its id', async () => {
    expect(await getDeviceId(device)).toBe('device-1');
  });

  test('the scanner list opens', async () => {
    const list = new GuestList(device, scope);

    await list.loadList();

    expect(list).toMatchObject({
      eventSecret: 'a1'.repeat(32),
      cursor: {isComplete: true, clockOffsetMs: 1500},
    });
    expect(list.listGuests()).toMatchObject([{id: guestId}]);
  });

  test('the scan log opens', async () => {
    const log = new ScanLog(device.storage, scope);

    await log.loadLog();

    expect(log.listScans()).toMatchObject([{id: scanId, isOwn: true}]);
  });

  test('a queued scan names its guest by id', async () => {
    expect((await loadQueue()).listUploads()).toEqual([expectedUpload]);
  });

  test('the cached guest list keeps its guests', async () => {
    const {data} = await openCachedQuery(device, userId, guestListHash).read();

    expect(data.pages[0].items).toMatchObject([{name: 'Chiamaka Nwosu', tableLabel: '7'}]);
  });

  test.each([passMac, inviteToken, linkedToken])('no plain key or value contains %s', secret => {
    expect([...device.storage.values].join()).not.toContain(secret);
  });
});

test('passes that the keychain refused are moved at the next start', async () => {
  const setItem = jest
    .spyOn(device.secureStorage, 'setItem')
    .mockRejectedValue(new Error('locked'));
  await upgradeStorage(device);
  setItem.mockRestore();

  await upgradeStorage(device);

  expect((await openPasses(device.secureStorage, userId).read()).passes).toHaveLength(1);
});

describe('an invalid queue entry', () => {
  const queueKey = buildRecordKey(scope, 'queue', scanId);

  test.each([
    ['truncated JSON', '{"formatVersion":1,"val'],
    ['another shape', '{"formatVersion":2,"value":{"id":7}}'],
    [
      'a later version',
      JSON.stringify({formatVersion: 99, value: {...expectedUpload, admittedCount: 9}}),
    ],
  ])('with %s is rebuilt from the log', async (_description, encoded) => {
    await device.storage.setItem(queueKey, encoded);

    expect((await loadQueue()).listUploads()).toEqual([expectedUpload]);
  });

  test('without a log entry is counted, and blocks no other scan', async () => {
    await device.storage.setItem(buildRecordKey(scope, 'queue', 'scan-2'), '{');
    await upgradeStorage(device);

    const queue = await loadQueue();

    expect(queue.unreadableCount).toBe(1);
    expect(queue.listUploads()).toEqual([expectedUpload]);
  });
});
