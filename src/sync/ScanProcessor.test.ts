import {
  buildScannerGuest,
  createGate,
  downloadList,
  eventSecret,
  getPassCode,
  loadStore,
  signingKey,
} from '../../jest/checkInFixtures';
import {nodeCrypto} from '../../jest/nodeServices';
import passCodeVectors from '../../server/testdata/pass-codes.json';
import foldingVectors from '../../server/testdata/search-folding.json';
import {foldForSearch, searchGuests} from './guestSearch';
import {verifyPassCode} from './passCode';

const guest = buildScannerGuest({partySize: 3});
const passCode = getPassCode(guest);
const otherGateScan = {
  id: 'scan-1',
  scannedAt: '2027-01-01T14:18:00Z',
  checkerName: 'Ngọzị Eze',
  admittedCount: 3,
};

describe('pass codes', () => {
  const {secret, guestId} = passCodeVectors;

  test('accepts the shared test vector', () => {
    expect(verifyPassCode(nodeCrypto, secret, passCodeVectors.passCode)).toBe(guestId);
  });

  test.each(passCodeVectors.invalid)('refuses "%s"', code => {
    expect(verifyPassCode(nodeCrypto, secret, code)).toBeUndefined();
  });
});

describe('results', () => {
  test.each(['accepted', 'invited'])(
    'an %s guest is admitted with the whole party',
    async status => {
      const {processor} = await createGate([{...guest, status}]);

      expect(await processor.scanPass(passCode)).toMatchObject({
        kind: 'admitted',
        guest: {id: guest.id},
        scan: {admittedCount: 3},
      });
    },
  );

  test('the pass of another event is invalid and queues nothing', async () => {
    const {checkIns, processor} = await createGate([guest]);

    expect(await processor.scanPass(getPassCode(guest, 'b2'.repeat(32)))).toEqual({
      kind: 'invalid',
    });
    expect(checkIns.queue.countPasses()).toBe(0);
  });

  test.each(['removed', 'refunded', 'declined', 'rejected', 'pending_request'])(
    'a %s guest is refused, even after a check-in',
    async status => {
      const {processor} = await createGate([{...guest, status, scans: [otherGateScan]}]);

      expect(await processor.scanPass(passCode)).toMatchObject({kind: 'revoked', reason: status});
    },
  );

  test('search does not admit a guest who needs a ticket', async () => {
    const {processor} = await createGate([{...guest, status: 'needs_ticket'}]);

    expect(await processor.admitGuest(guest)).toMatchObject({
      kind: 'revoked',
      reason: 'needs_ticket',
    });
  });

  test('a walk-in is admitted with their saved party, not that of an older list', async () => {
    const {processor} = await createGate([{...guest, partySize: 1}]);

    expect(await processor.admitWalkIn(guest)).toMatchObject({scan: {admittedCount: 3}});
  });

  test('a pass that another gate scanned is a duplicate of that scan', async () => {
    const {processor} = await createGate([{...guest, scans: [otherGateScan]}]);

    expect(await processor.scanPass(passCode)).toMatchObject({
      kind: 'duplicate',
      firstScan: otherGateScan,
    });
  });

  test.each([
    ['absent from the list', []],
    ['listed without a ticket', [{...guest, status: 'needs_ticket'}]],
  ])('a valid pass that is %s is admitted without a count', async (_, guests) => {
    const {processor} = await createGate(guests);

    expect(await processor.scanPass(passCode)).toMatchObject({
      kind: 'admitted',
      scan: {admittedCount: undefined},
    });
  });

  test('two simultaneous reads admit a pass once', async () => {
    const {processor} = await createGate([guest]);

    const results = await Promise.all([processor.scanPass(passCode), processor.scanPass(passCode)]);

    expect(results.map(result => result.kind)).toEqual(['admitted', 'duplicate']);
  });

  test('a lowered count keeps the time and leaves the rest of the party', async () => {
    const {processor} = await createGate([guest]);
    const admitted = await processor.scanPass(passCode);

    await processor.changeAdmittedCount(admitted, 1);

    const firstScan = {scannedAt: admitted.scan.scannedAt};
    expect(await processor.scanPass(passCode)).toMatchObject({
      kind: 'duplicate',
      firstScan,
      remainingCount: 2,
    });
  });

  test('the rest of a party is admitted only once', async () => {
    const {processor} = await createGate([
      {...guest, scans: [{...otherGateScan, admittedCount: 1}]},
    ]);

    expect(await processor.admitRemaining(guest.id)).toMatchObject({scan: {admittedCount: 2}});
    expect(await processor.admitRemaining(guest.id)).toMatchObject({kind: 'duplicate'});
  });

  test('an undone pass is admitted again', async () => {
    const {processor} = await createGate([guest]);
    await processor.undoScan((await processor.scanPass(passCode)).scan);

    expect(await processor.scanPass(passCode)).toMatchObject({kind: 'admitted'});
  });
});

describe('storage', () => {
  test('the list, the scans and the queue survive a restart', async () => {
    const {device, processor} = await createGate([guest]);
    await processor.scanPass(passCode);

    const restarted = await loadStore(device);

    expect(restarted.checkIns.store.getState()).toMatchObject({isReady: true, queuedCount: 1});
    expect(restarted.getCounts().admittedCount).toBe(1);
    expect(await restarted.processor.scanPass(passCode)).toMatchObject({kind: 'duplicate', guest});
  });

  test('a scan whose write fails has no effect', async () => {
    const {device, checkIns, processor} = await createGate([guest]);
    jest.spyOn(device.storage, 'setMany').mockRejectedValueOnce(new Error('disk full'));

    await expect(processor.scanPass(passCode)).rejects.toThrow('disk full');

    expect(checkIns.queue.countPasses()).toBe(0);
    expect(await processor.scanPass(passCode)).toMatchObject({kind: 'admitted'});
  });

  test('a page whose write fails does not advance the cursor', async () => {
    const {device, checkIns} = await createGate([guest]);
    jest.spyOn(device.storage, 'setMany').mockRejectedValueOnce(new Error('disk full'));

    await expect(downloadList(checkIns, {guests: [buildScannerGuest()]})).rejects.toThrow();

    expect(checkIns.list.cursor.afterVersion).toBe(1);
  });

  test('an unreadable list is discarded and the queue is kept', async () => {
    const {device, processor} = await createGate([guest]);
    await processor.scanPass(passCode);
    await device.storage.setItem('check-in:user-1:event-1:guests:0', '{');

    const {checkIns} = await loadStore(device);

    expect(checkIns.store.getState()).toMatchObject({isReady: false, queuedCount: 1});
  });

  test.each([
    [20_000, 1],
    [1000, 20],
  ])('no value exceeds 500 KB with %d guests of %d scans', async (guestCount, scanCount) => {
    const scan = {
      ...otherGateScan,
      id: nodeCrypto.createUuid(),
      checkpointId: nodeCrypto.createUuid(),
    };
    const guests = Array.from({length: guestCount}, () =>
      buildScannerGuest({name: 'Ọ'.repeat(100), scans: Array(scanCount).fill(scan)}),
    );

    const {device} = await createGate(guests);

    const byteCounts = [...device.storage.values.values()].map(value => Buffer.byteLength(value));
    expect(Math.max(...byteCounts)).toBeLessThan(500_000);
  });

  test.each([eventSecret, signingKey])('secret %# is only in the keychain', async secret => {
    const {device} = await createGate([guest]);

    expect([...device.secureStorage.values.values()].join()).toContain(secret);
    expect([...device.storage.values.values()].join()).not.toContain(secret);
  });
});

describe('search', () => {
  const match = buildScannerGuest({name: 'Ọláolúwa Adéṣínà', phoneSuffix: '4567'});

  test.each(foldingVectors)('folds $input as the server does', ({input, expected}) => {
    expect(foldForSearch(input)).toBe(expected);
  });

  test.each(['adesina ola', 'ADÉṢÍNÀ', '567', '0803 123 4567'])('finds a guest by "%s"', query => {
    expect(searchGuests([guest, match], query)).toEqual([match]);
  });
});
