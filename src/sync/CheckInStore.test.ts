import {buildScannerGuest, createGate, getPassCode, loadStore} from '../../jest/checkInFixtures';
import {createFakeCheckInServer} from '../../jest/fakeCheckInServer';
import {nodeCrypto} from '../../jest/nodeServices';
import signatureVector from '../../server/testdata/scan-signatures.json';
import {buildScanMessages, parseMessage} from './lan/messages';
import {signScan, voidScan} from './scanSignature';

const guest = buildScannerGuest();

async function scanAtPeer() {
  const peer = await createGate([guest]);
  const {scan} = await peer.processor.scanPass(getPassCode(guest));
  return {peer, scan};
}

const sendOverLink = scans => parseMessage(JSON.stringify(buildScanMessages(scans)[0])).scans;

async function receiveScans(scans, guests = [guest]) {
  const gate = await createGate(guests);
  await gate.checkIns.saveLinkedScans(sendOverLink(scans));
  return gate;
}

describe('the scans of a linked gate', () => {
  test('are signed as the server expects', () => {
    const {scan, ...identity} = signatureVector;
    const {id, guestId, scannedAt, admittedCount, voidedAt} = scan;
    const author = {crypto: nodeCrypto, ...identity};

    const signed = signScan(author, {id, guestId, scannedAt, admittedCount});

    expect(voidScan(author, signed, voidedAt)).toEqual(scan);
  });

  test('are signed with their checkpoint', () => {
    const {signature, ...scan} = signatureVector.checkpointScan;

    expect(signScan({crypto: nodeCrypto, ...signatureVector}, scan).signature).toBe(signature);
  });

  test('stay queued with their signature across a restart', async () => {
    const {scan} = await scanAtPeer();

    const {checkIns} = await loadStore((await receiveScans([scan])).device);

    expect(checkIns.queue.listUploads()).toMatchObject([
      {id: scan.id, signature: expect.stringMatching(/^user-1\./)},
    ]);
  });

  test('include their undos', async () => {
    const {peer, scan} = await scanAtPeer();
    await peer.processor.undoScan(scan);

    const {checkIns} = await receiveScans(peer.checkIns.log.listScans(), [
      {...guest, scans: [scan]},
    ]);

    expect(checkIns.queue.listUploads()).toMatchObject([{voidSignature: expect.any(String)}]);
  });

  test('are not queued once the server has them', async () => {
    const {scan} = await scanAtPeer();

    const {checkIns} = await receiveScans([scan], [{...guest, scans: [scan]}]);

    expect(checkIns.queue.listUploads()).toEqual([]);
  });

  test.each([
    ['scan', {signature: undefined}],
    ['undo', {voidedAt: '2027-02-13T14:19:00Z'}],
  ])('are not uploaded in this user’s name when the %s is unsigned', async (_, changes) => {
    const {scan} = await scanAtPeer();

    const {checkIns} = await receiveScans([{...scan, ...changes}]);

    expect(checkIns.store.getState()).toMatchObject({queuedCount: 0, unsignedCount: 1});
  });

  test.each([
    {admittedCount: 10_001},
    {checkpointId: 'food'},
    {scannedAt: '+020000-01-01T00:00:00Z'},
  ])('are refused with %j, which would block the queue', async changes => {
    const {scan} = await scanAtPeer();

    expect(() => sendOverLink([{...scan, ...changes}])).toThrow();
  });
});

test.each([
  ['invited', false, 1],
  ['declined', true, 1],
  ['declined', false, 0],
  ['removed', false, 0],
])(
  'a scanned guest who is now %s, checked in on the server: %s, counts %d',
  async (status, isOnServer, count) => {
    const {peer, scan} = await scanAtPeer();
    const server = createFakeCheckInServer([{...guest, status, scans: isOnServer ? [scan] : []}]);

    await peer.checkIns.saveListPage(server.getListPage(0), 0);

    expect(peer.getCounts()).toEqual({admittedCount: count, expectedCount: count});
  },
);
