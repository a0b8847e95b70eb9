import NetInfo from '@react-native-community/netinfo';
import {EventEmitter} from 'events';
import TcpSocket from 'react-native-tcp-socket';
import {sockets} from './sockets';

jest.mock('@react-native-community/netinfo', () => ({fetch: jest.fn()}));
jest.mock('react-native-tcp-socket', () => ({
  createServer: jest.fn(),
  createConnection: jest.fn(),
}));

const address = {host: '127.0.0.1', port: 47810};

function mockNativeServer(listen) {
  const server = Object.assign(new EventEmitter(), {listen});
  TcpSocket.createServer.mockReturnValue(server);
  return server;
}

function mockNativeSocket() {
  const socket = Object.assign(new EventEmitter(), {setNoDelay: jest.fn()});
  TcpSocket.createConnection.mockImplementation((_, onConnect) =>
    socket.once('connect', onConnect),
  );
  return socket;
}

test.each([
  [{type: 'wifi', details: {ipAddress: address.host}}, address.host],
  [{type: 'wifi', details: {ipAddress: '0.0.0.0'}}, undefined],
  [{type: 'cellular', details: {}}, undefined],
])('for network state %j, the local host is %s', async (state, expected) => {
  NetInfo.fetch.mockResolvedValue(state);

  expect(await sockets.findLocalHost()).toBe(expected);
});

test('listen rejects when the port cannot be bound', async () => {
  const server = mockNativeServer(() => server.emit('error', new Error('EADDRINUSE')));

  await expect(sockets.listen(address.port, {})).rejects.toThrow('EADDRINUSE');
});

test('an error of a listening server reaches onError', async () => {
  const server = mockNativeServer((_, onListening) => onListening());
  const onError = jest.fn();
  await sockets.listen(address.port, {onError});

  server.emit('error', new Error('network is down'));

  expect(onError).toHaveBeenCalled();
});

test('connect uses the Wi-Fi interface', async () => {
  const socket = mockNativeSocket();

  const connection = sockets.connect(address);
  socket.emit('connect');

  expect(await connection).toBe(socket);
  expect(TcpSocket.createConnection.mock.lastCall[0]).toMatchObject({
    ...address,
    interface: 'wifi',
  });
});

test('connect rejects when the connection is refused', async () => {
  const socket = mockNativeSocket();

  const connection = sockets.connect(address);
  socket.emit('error', new Error('ECONNREFUSED'));

  await expect(connection).rejects.toThrow('ECONNREFUSED');
});
