import {once} from 'events';
import {connect, createServer, type AddressInfo} from 'net';
import type {TcpSockets} from '../src/device/sockets';

export const loopbackHost = '127.0.0.1';

/** Real TCP, on loopback only. */
export const nodeSockets: TcpSockets = {
  findLocalHost: async () => loopbackHost,

  async listen(port, {onConnection, onError}) {
    const server = createServer({noDelay: true}, onConnection).listen(port, loopbackHost);
    await once(server, 'listening');
    server.on('error', onError);
    return {port: (server.address() as AddressInfo).port, close: () => server.close()};
  },

  async connect({host, port}) {
    if (host !== loopbackHost) {
      throw new Error(`host is "${host}", expected "${loopbackHost}"`);
    }
    const socket = connect({host, port, noDelay: true});
    await once(socket, 'connect');
    return socket;
  },
};
