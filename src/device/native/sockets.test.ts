import {DeviceEventEmitter, NativeModules} from 'react-native';
import {tcpModuleState, waitForTcpEvent} from '../../../jest/fakeTcpModule';
import {loopbackHost} from '../../../jest/nodeSockets';
import {sockets} from './sockets';
import NativeAriyaDevice from './specs/NativeAriyaDevice';

jest.mock('./specs/NativeAriyaDevice', () => ({listInterfaceAddresses: jest.fn()}));

const cleanups = [];

afterEach(() => cleanups.splice(0).forEach(cleanUp => cleanUp()));

async function startServer() {
  const onError = jest.fn();
  const onConnection = socket => cleanups.push(() => socket.destroy());
  const [{id}, {port, close}] = await Promise.all([
    waitForTcpEvent('listening'),
    sockets.listen(0, {onConnection, onError}),
  ]);
  cleanups.push(close);
  const failServer = () => DeviceEventEmitter.emit('error', {id, error: 'network is down'});
  return {address: {host: loopbackHost, port}, close, onError, failServer};
}

async function connectClient({address}) {
  const [socket] = await Promise.all([sockets.connect(address), waitForTcpEvent('connection')]);
  cleanups.push(() => socket.destroy());
  return socket;
}

test.each([
  ['an Android hotspot', ['lo', 'ccmni0', 'ap0'], 'ap0'],
  ['an Android hotspot that is also on Wi-Fi', ['wlan0', 'swlan0'], 'swlan0'],
  ['an Android phone on Wi-Fi', ['rmnet_data0', 'tun0', 'wlan0'], 'wlan0'],
  ['an iPhone hotspot', ['lo0', 'pdp_ip0', 'bridge100'], 'bridge100'],
  ['an iPhone on Wi-Fi', ['pdp_ip0', 'en0'], 'en0'],
  ['a phone with only mobile data', ['lo', 'rmnet_data0'], undefined],
])('finds the local host of %s', async (_, interfaceNames, expectedName) => {
  const addresses = interfaceNames.map((interfaceName, index) => ({
    interfaceName,
    host: `192.0.2.${index}`,
  }));
  NativeAriyaDevice.listInterfaceAddresses.mockResolvedValue(addresses);

  expect(await sockets.findLocalHost()).toBe(addresses[interfaceNames.indexOf(expectedName)]?.host);
});

test('listen rejects when the port cannot be bound', async () => {
  const {address} = await startServer();

  await expect(sockets.listen(address.port, {})).rejects.toThrow('EADDRINUSE');
});

test('an error of a listening server reaches onError', async () => {
  const server = await startServer();

  server.failServer();

  expect(server.onError).toHaveBeenCalled();
});

test('a server that an error has closed is not closed again', async () => {
  const server = await startServer();
  await connectClient(server);
  server.failServer();

  server.close();

  expect(tcpModuleState.exceptions).toEqual([]);
});

test('connect prefers the Wi-Fi interface', async () => {
  const connectNatively = jest.spyOn(NativeModules.TcpSockets, 'connect');

  await connectClient(await startServer());

  expect(connectNatively.mock.lastCall[3]).toMatchObject({interface: 'wifi'});
});

test('a phone that provides the hotspot can connect', async () => {
  tcpModuleState.isWifiClient = false;

  const socket = await connectClient(await startServer());

  expect(socket.pending).toBe(false);
});

test('connect rejects when the connection is refused', async () => {
  const {address, close} = await startServer();
  close();

  await expect(sockets.connect(address)).rejects.toThrow('ECONNREFUSED');
});
