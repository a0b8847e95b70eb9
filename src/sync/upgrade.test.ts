import {createCheckInDevice, downloadList} from '../../jest/checkInFixtures';
import {guestId, userId, writeFormat1Storage} from '../../jest/format1Storage';
import {saturdayEntry, weddingRules} from '../../jest/scannerCheckpoints';
import {CheckInStore} from './CheckInStore';
import {ScanProcessor} from './ScanProcessor';

// A linked gate's scan, as the last release without checkpoints stored it. Never edit these entries.
const linkedScanEntries = {
  [`check-in:${userId}:event-1:scan:scan-2`]:
    '{"formatVersion":1,"value":{"id":"scan-2","guestId":"guest-2","scannedAt":"2027-01-02T15:05:00.000Z","checkerName":"Musa Garba","admittedCount":1,"signature":"user.device.mac","isOwn":false}}',
  [`check-in:${userId}:event-1:queue:scan-2`]:
    '{"formatVersion":2,"value":{"id":"scan-2","guestId":"guest-2","scannedAt":"2027-01-02T15:05:00.000Z","admittedCount":1,"signature":"user.device.mac"}}',
};

let checkIns;

beforeEach(async () => {
  const device = await writeFormat1Storage(createCheckInDevice());
  await device.storage.setMany(linkedScanEntries);
  checkIns = new CheckInStore(device, {userId, eventId: 'event-1'});
  await checkIns.loadQueue();
  await checkIns.loadGuests();
});

describe('records that were stored without checkpoints', () => {
  test('are ready to scan before any download', () => {
    expect(checkIns.store.getState()).toMatchObject({isReady: true, queuedCount: 2});
  });

  test('still make a scanned pass a duplicate', async () => {
    const processor = new ScanProcessor(checkIns, 'Tola Adé', checkIns.selection.getCheckpoint());

    expect(await processor.admitGuest(checkIns.list.findGuest(guestId))).toMatchObject({
      kind: 'duplicate',
    });
  });

  test('are downloaded again from the first version', () => {
    expect(checkIns.list.cursor.afterVersion).toBe(0);
  });

  test('keep the signed fields of a queued scan', () => {
    expect(checkIns.queue.listUploads()).toContainEqual({
      id: 'scan-2',
      guestId: 'guest-2',
      scannedAt: '2027-01-02T15:05:00.000Z',
      admittedCount: 1,
      signature: 'user.device.mac',
    });
  });

  test.each([guestId, 'guest-2'])('admit %s only at the original entry', async scannedGuestId => {
    await downloadList(checkIns, weddingRules);

    const actual = checkIns.list.checkpoints.filter(checkpoint =>
      checkIns.findCheckIn(scannedGuestId, checkpoint),
    );

    expect(actual).toMatchObject([saturdayEntry]);
  });
});
