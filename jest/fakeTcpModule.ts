import {Buffer} from 'buffer';
import {connect, createServer} from 'net';
import {DeviceEventEmitter, NativeModules} from 'react-native';
import {setImmediate} from 'timers';
import {loopbackHost} from './nodeSockets';

const socketsById = new Map();
let lastAcceptedId = 0;
let isTornDown = false;

export const tcpModuleState = {
  /** False on a phone that provides a hotspot and has joined no Wi-Fi network. */
  isWifiClient: true,
  /** Each of these ends the app on a phone. */
  exceptions: [],
};

beforeEach(() => {
  Object.assign(tcpModuleState, {isWifiClient: true, exceptions: []});
});

afterAll(() => {
  isTornDown = true;
});

function emitEvent(name, payload) {
  setImmediate(() => !isTornDown && DeviceEventEmitter.emit(name, payload));
}

function findSocket(id) {
  if (!socketsById.has(id)) {
    tcpModuleState.exceptions.push(`No socket with id ${id}`);
  }
  return socketsById.get(id);
}

function registerSocket(id, socket) {
  socketsById.set(id, socket);
  socket.on('data', chunk => emitEvent('data', {id, data: chunk.toString('base64')}));
  socket.on('end', () => emitEvent('end', {id}));
  socket.on('error', error => emitEvent('error', {id, error: error.message}));
}

/** The id is unknown at once, but JavaScript receives `close` later. */
function destroySocket(id) {
  socketsById.get(id)?.destroy();
  if (socketsById.delete(id)) {
    emitEvent('close', {id, hadError: false});
  }
}

/**
 * The native half of react-native-tcp-socket, over TCP on loopback. Import it before that library.
 * It follows the unpatched TcpSocketModule.java, which is stricter than the patched one and iOS's.
 */
NativeModules.TcpSockets = {
  connect(id, host, port, options) {
    if (host !== loopbackHost) {
      throw new Error(`host is "${host}", expected "${loopbackHost}"`);
    }
    if (options.interface === 'wifi' && !tcpModuleState.isWifiClient) {
      emitEvent('error', {id, error: 'Interface wifi unreachable'});
      return;
    }
    const socket = connect({host, port, allowHalfOpen: true});
    socket.on('connect', () => emitEvent('connect', {id, connection: {}}));
    registerSocket(id, socket);
  },

  listen(id, {port}) {
    const server = createServer({allowHalfOpen: true}, socket => {
      lastAcceptedId -= 1;
      emitEvent('connection', {id, info: {id: lastAcceptedId, connection: {}}});
      registerSocket(lastAcceptedId, socket);
    });
    server.on('error', error => emitEvent('error', {id, error: error.message}));
    server.listen(port, loopbackHost, () => {
      socketsById.set(id, server);
      const connection = {localAddress: loopbackHost, localPort: server.address().port};
      emitEvent('listening', {id, connection});
    });
  },

  write(id, base64Data, msgId) {
    findSocket(id)?.write(Buffer.from(base64Data, 'base64'), () =>
      emitEvent('written', {id, msgId}),
    );
  },

  close(id) {
    findSocket(id)?.close();
    socketsById.delete(id);
  },

  setNoDelay: (id, isEnabled) => findSocket(id)?.setNoDelay(isEnabled),
  end: destroySocket,
  destroy: destroySocket,
  addListener() {},
  removeListeners() {},
};

/** Resolves to the payload of the module's next event `name`. */
export function waitForTcpEvent(name) {
  return new Promise(resolve => {
    const subscription = DeviceEventEmitter.addListener(name, payload => {
      subscription.remove();
      resolve(payload);
    });
  });
}
