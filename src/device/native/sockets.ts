import NetInfo from '@react-native-community/netinfo';
import TcpSocket from 'react-native-tcp-socket';
import type {TcpSockets} from '../sockets';

const connectTimeoutMs = 5000;

export const sockets: TcpSockets = {
  async findLocalHost() {
    const state = await NetInfo.fetch();
    const host = state.type === 'wifi' ? state.details.ipAddress : null;
    return host && host !== '0.0.0.0' ? host : undefined;
  },

  listen: (port, {onConnection, onError}) =>
    new Promise((resolve, reject) => {
      const server = TcpSocket.createServer({noDelay: true}, onConnection);
      server.on('error', reject);
      server.listen({port, host: '0.0.0.0', reuseAddress: true}, () => {
        server.on('error', onError);
        resolve({port, close: () => server.close()});
      });
    }),

  connect: address =>
    new Promise((resolve, reject) => {
      // Without `interface`, Android uses mobile data when the Wi-Fi network has no internet.
      const socket = TcpSocket.createConnection(
        {...address, interface: 'wifi', connectTimeout: connectTimeoutMs},
        () => resolve(socket),
      );
      socket.setNoDelay(true);
      socket.on('error', reject);
    }),
};
