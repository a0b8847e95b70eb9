import {once} from 'events';
import {
  buildScannerGuest,
  createGate,
  downloadList,
  eventSecret,
  getPassCode,
  waitForState,
} from '../../../jest/checkInFixtures';
import {createFakeCheckInServer} from '../../../jest/fakeCheckInServer';
import {tcpModuleState, waitForTcpEvent} from '../../../jest/fakeTcpModule';
import {nodeCrypto} from '../../../jest/nodeServices';
import {loopbackHost, nodeSockets} from '../../../jest/nodeSockets';
import {food, singleEntryRules, souvenir, weddingRules} from '../../../jest/scannerCheckpoints';
import {sockets} from '../../device/native/sockets';
import {uploadBatch} from '../serverRequests';
import {FrameCodec, maxFrameLength} from './FrameCodec';
import {GateLink} from './GateLink';
import {unreachableTimeoutMs} from './LanClient';
import {createLinkSigner} from './linkCode';
import {idleTimeoutMs} from './PeerConnection';

jest.mock('../../device/native/specs/NativeAriyaDevice', () => ({}));

const guests = Array.from({length: 120}, () => buildScannerGuest());
const [guest] = guests;
const passCode = getPassCode(guest);
const otherSecret = 'b2'.repeat(32);
const openLinks = [];

afterEach(() => {
  openLinks.splice(0).forEach(link => link.suspendLink());
  jest.useRealTimers();
  expect(tcpModuleState.exceptions).toEqual([]);
});

async function createDevice(secret = eventSecret) {
  const device = await createGate(guests, {secret, rules: weddingRules});
  const link = new GateLink(device.checkIns, sockets);
  openLinks.push(link);
  return {...device, link};
}

const waitForGateCount = ({link}, expected) =>
  waitForState(link.store, state => state.gateCount === expected);
const waitForCheckIns = ({checkIns, getCounts}, expected, checkpoint) =>
  waitForState(checkIns.store, () => getCounts(checkpoint).admittedCount === expected);

async function startServer() {
  const device = await createDevice();
  device.link.startServer(0);
  await waitForGateCount(device, 1);
  return {
    ...device,
    address: {host: loopbackHost, port: device.link.store.getState().listeningPort},
  };
}

async function joinServer(server) {
  const device = await createDevice();
  device.link.joinByCode(server.link.createCode(server.address));
  await waitForState(device.link.store, state => state.gateCount > 1);
  return device;
}

/** A client that the test drives frame by frame. It has read the server's hello. */
async function connectRawPeer(server, {isVersion1 = false} = {}) {
  const socket = await nodeSockets.connect(server.address);
  const nonce = nodeCrypto.createUuid();
  const codec = new FrameCodec(createLinkSigner(nodeCrypto, eventSecret), 'client', nonce);
  const peer = {
    socket,
    codec,
    receivedText: '',
    closed: new Promise(resolve => socket.on('close', resolve)),
  };
  // The server resets a connection that it closes with unread data.
  socket.on('error', () => {});
  socket.on('data', chunk => (peer.receivedText += chunk));
  await once(socket, 'data');
  peer.hello = isVersion1 ? codec.encodeMessage({type: 'hello', nonce}) : codec.encodeHello();
  codec.decodeChunk(peer.receivedText);
  return peer;
}

function buildScanMessage(scannedGuest = guest) {
  const scan = {
    id: nodeCrypto.createUuid(),
    guestId: scannedGuest.id,
    scannedAt: '2027-02-13T14:18:00Z',
    checkerName: 'Ngọzị Eze',
  };
  return {type: 'scans', scans: [scan]};
}

describe('linked gates', () => {
  test('a pass scanned at one of four gates is a duplicate at the other three', async () => {
    const server = await startServer();
    const [scanningDevice, ...otherClients] = await Promise.all(
      [1, 2, 3].map(() => joinServer(server)),
    );

    const {scan} = await scanningDevice.processor.scanPass(passCode);

    for (const device of [server, ...otherClients]) {
      await waitForCheckIns(device, 1);
      expect(await device.processor.scanPass(passCode)).toMatchObject({
        kind: 'duplicate',
        firstScan: scan,
      });
    }
  });

  test('the gate count follows a departure', async () => {
    const server = await startServer();
    const [staying, leaving] = [await joinServer(server), await joinServer(server)];
    await waitForGateCount(staying, 3);

    leaving.link.stopLinking();

    await waitForGateCount(staying, 2);
    expect(server.link.store.getState().gateCount).toBe(2);
  });

  test('a scan is not written to a peer that has just sent its FIN', async () => {
    const server = await startServer();
    const client = await joinServer(server);
    client.link.stopLinking();
    await waitForTcpEvent('end');

    await server.processor.scanPass(passCode);

    expect(tcpModuleState.exceptions).toEqual([]);
  });

  test('a gate reports the LAN server as unreachable until it returns', async () => {
    jest.useFakeTimers({doNotFake: ['nextTick', 'setImmediate']});
    const server = await startServer();
    const client = await joinServer(server);
    server.link.stopLinking();
    await waitForGateCount(client, 0);
    server.link.startServer(server.address.port);
    await waitForGateCount(server, 1);

    jest.advanceTimersByTime(unreachableTimeoutMs);

    expect(client.link.store.getState().isServerUnreachable).toBe(true);
    await waitForGateCount(client, 2);
    expect(client.link.store.getState().isServerUnreachable).toBe(false);
  });

  test('an undo reaches the other gates', async () => {
    const server = await startServer();
    const client = await joinServer(server);
    const {scan} = await server.processor.scanPass(passCode);
    await waitForCheckIns(client, 1);

    await server.processor.undoScan(scan);

    await waitForCheckIns(client, 0);
    expect(await client.processor.scanPass(passCode)).toMatchObject({kind: 'admitted'});
  });

  test('a late joiner receives every earlier scan', async () => {
    const server = await startServer();
    await Promise.all(guests.map(arrival => server.processor.scanPass(getPassCode(arrival))));

    const client = await joinServer(server);

    await waitForCheckIns(client, guests.length);
    expect(client.processor.listRecentScans()).toEqual([]);
  });

  test('a gate keeps scanning without the LAN server and catches up when it returns', async () => {
    const server = await startServer();
    const client = await joinServer(server);
    server.link.stopLinking();
    await waitForGateCount(client, 0);
    expect(await client.processor.scanPass(passCode)).toMatchObject({kind: 'admitted'});
    await server.processor.scanPass(getPassCode(guests[1]));

    server.link.startServer(server.address.port);

    await Promise.all([waitForCheckIns(server, 2), waitForCheckIns(client, 2)]);
  });

  test('a scan whose write fails is delivered again', async () => {
    const server = await startServer();
    const client = await joinServer(server);
    const setMany = jest
      .spyOn(client.device.storage, 'setMany')
      .mockRejectedValueOnce(new Error('disk full'));

    await server.processor.scanPass(passCode);

    await waitForCheckIns(client, 1);
    expect(setMany).toHaveBeenCalledTimes(2);
  });

  test('later uploads count each guest once', async () => {
    const server = await startServer();
    const devices = [server, await joinServer(server), await joinServer(server)];
    await Promise.all(
      devices.map((device, index) => device.processor.scanPass(getPassCode(guests[index]))),
    );
    await Promise.all(devices.map(device => waitForCheckIns(device, 3)));
    const apiServer = createFakeCheckInServer(guests);
    const api = {sendRequest: async (_method, _path, {body}) => apiServer.syncScans(body)};

    const responses = await Promise.all(
      devices.map(({checkIns}) => uploadBatch(api, checkIns, true)),
    );

    expect(responses.map(({results}) => results.length)).toEqual([3, 3, 3]);
    expect(guests.slice(0, 3).map(({id}) => apiServer.getGuest(id).scans.length)).toEqual([
      1, 1, 1,
    ]);
  });

  test('the phone stops listening when linking is off', async () => {
    const server = await startServer();

    server.link.stopLinking();

    await expect(nodeSockets.connect(server.address)).rejects.toMatchObject({code: 'ECONNREFUSED'});
  });

  test('a device of another event refuses the link code', async () => {
    const server = await startServer();
    const {link} = await createDevice(otherSecret);

    expect(link.joinByCode(server.link.createCode(server.address))).toBe(false);
  });
});

describe('gates on different checkpoints', () => {
  async function serveAtAnotherClient() {
    const server = await startServer();
    const [servingClient, client] = [await joinServer(server), await joinServer(server)];
    await servingClient.createProcessor(food).scanPass(passCode);
    await waitForCheckIns(client, guest.partySize, food);
    return client;
  }

  test('a relayed scan is a duplicate only at its own checkpoint', async () => {
    const client = await serveAtAnotherClient();

    expect(await client.createProcessor(food).scanPass(passCode)).toMatchObject({
      kind: 'duplicate',
    });
    expect(await client.processor.scanPass(passCode)).toMatchObject({kind: 'admitted'});
  });

  test('a relayed scan is queued with its checkpoint', async () => {
    const client = await serveAtAnotherClient();

    expect(client.checkIns.queue.listUploads()).toMatchObject([{checkpointId: food.id}]);
  });
});

describe('a peer of protocol version 1', () => {
  async function joinOutdatedPeer(server) {
    const peer = await connectRawPeer(server, {isVersion1: true});
    peer.socket.write(peer.hello + peer.codec.encodeMessage({type: 'ping'}));
    await waitForGateCount(server, 2);
    return peer;
  }

  test('receives only the scans of the original entry', async () => {
    const server = await startServer();
    const earlier = await server.createProcessor(food).scanPass(passCode);
    const peer = await joinOutdatedPeer(server);

    const later = await server.createProcessor(souvenir).scanPass(passCode);
    const entry = await server.processor.scanPass(passCode);
    peer.socket.end();
    await peer.closed;

    const received = [earlier, later, entry].filter(({scan}) =>
      peer.receivedText.includes(scan.id),
    );
    expect(received).toEqual([entry]);
  });

  test('scans for the original entry', async () => {
    const server = await startServer();
    const peer = await joinOutdatedPeer(server);

    peer.socket.write(peer.codec.encodeMessage(buildScanMessage()));

    await waitForCheckIns(server, 1);
    expect(server.getCounts(food).admittedCount).toBe(0);
  });

  test.each([
    [true, weddingRules],
    [false, singleEntryRules],
  ])('makes the link partial only with further checkpoints: %s', async (expected, rules) => {
    const server = await startServer();
    await downloadList(server.checkIns, rules);

    await joinOutdatedPeer(server);

    expect(server.link.isPartial).toBe(expected);
  });
});

describe('frames', () => {
  test('coalesced in one chunk are all read', async () => {
    const server = await startServer();
    const {socket, codec, hello} = await connectRawPeer(server);

    socket.write(
      hello +
        codec.encodeMessage(buildScanMessage()) +
        codec.encodeMessage(buildScanMessage(guests[1])),
    );

    await waitForCheckIns(server, 2);
    expect(server.checkIns.log.listScans()).toHaveLength(2);
  });

  test('split at every byte are reassembled', async () => {
    const server = await startServer();
    const {socket, codec, hello} = await connectRawPeer(server);

    for (const byte of Buffer.from(hello + codec.encodeMessage(buildScanMessage()))) {
      socket.write(Buffer.of(byte));
      await new Promise(setImmediate);
    }

    await waitForCheckIns(server, 1);
    expect(server.findCheckIn(guest.id).firstScan.checkerName).toBe('Ngọzị Eze');
  });

  test('carry no secret, pass code or guest name', async () => {
    const server = await startServer();
    await server.processor.scanPass(passCode);
    const peer = await connectRawPeer(server);

    peer.socket.end(peer.hello + peer.codec.encodeMessage({type: 'ping'}));
    await peer.closed;

    expect(peer.receivedText).toContain(guest.id);
    expect(peer.receivedText).not.toMatch(
      new RegExp([eventSecret, passCode.split('.')[1], guest.name].join('|')),
    );
  });
});

describe('a peer is disconnected, and exchanges no scan, after it sends', () => {
  async function expectDisconnection(server, peer, text) {
    await server.processor.scanPass(getPassCode(guests[1]));

    peer.socket.write(text);

    await peer.closed;
    expect(server.findCheckIn(guest.id)).toBeUndefined();
    expect(peer.receivedText).not.toContain(guests[1].id);
  }

  function encodeForOtherEvent() {
    const codec = new FrameCodec(
      createLinkSigner(nodeCrypto, otherSecret),
      'client',
      nodeCrypto.createUuid(),
    );
    return codec.encodeHello() + codec.encodeMessage(buildScanMessage());
  }

  test.each([
    ['text that is not a frame', () => 'GET / HTTP/1.1\n'],
    ['an oversized frame', () => 'x'.repeat(maxFrameLength + 1)],
    ['the frames of another event', encodeForOtherEvent],
    ['the server’s own hello', peer => peer.receivedText],
    [
      'a malformed scan',
      peer => peer.hello + peer.codec.encodeMessage({type: 'scans', scans: [{guestId: guest.id}]}),
    ],
    [
      'an altered frame',
      peer => peer.hello + peer.codec.encodeMessage(buildScanMessage()).replace('14:18', '14:17'),
    ],
  ])('%s', async (_, buildText) => {
    const server = await startServer();
    const peer = await connectRawPeer(server);

    await expectDisconnection(server, peer, buildText(peer));
  });

  test('frames from another connection', async () => {
    const server = await startServer();
    const {hello, codec} = await connectRawPeer(server);

    await expectDisconnection(
      server,
      await connectRawPeer(server),
      hello + codec.encodeMessage(buildScanMessage()),
    );
  });

  test('nothing until the idle timeout', async () => {
    jest.useFakeTimers({doNotFake: ['nextTick', 'setImmediate']});
    const server = await startServer();
    await server.processor.scanPass(passCode);
    const peer = await connectRawPeer(server);

    jest.advanceTimersByTime(idleTimeoutMs);

    await peer.closed;
    expect(peer.receivedText).not.toContain(guest.id);
  });
});
