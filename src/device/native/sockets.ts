import NativeTcp from 'react-native-tcp-socket';
import type {TcpAddress, TcpSocket, TcpSockets} from '../sockets';
import NativeAriyaDevice from './specs/NativeAriyaDevice';

const connectTimeoutMs = 5000;
/** An iPhone's hotspot is bridge100. Android's name depends on the vendor, and can also be wlan0. */
const hotspotInterfacePattern = /^(bridge|ap|softap|swlan|wlan[1-9])/;
const wifiInterfacePattern = /^(en0|wlan0)$/;

function openConnection(address: TcpAddress, networkInterface?: 'wifi'): Promise<TcpSocket> {
  return new Promise((resolve, reject) => {
    const socket = NativeTcp.createConnection(
      {...address, interface: networkInterface, connectTimeout: connectTimeoutMs},
      () => resolve(socket),
    );
    socket.setNoDelay(true);
    socket.on('error', reject);
  });
}

export const sockets: TcpSockets = {
  async findLocalHost() {
    const addresses = await NativeAriyaDevice.listInterfaceAddresses();
    const findHost = (pattern: RegExp) =>
      addresses.find(({interfaceName}) => pattern.test(interfaceName))?.host;
    return findHost(hotspotInterfacePattern) ?? findHost(wifiInterfacePattern);
  },

  listen: (port, {onConnection, onError}) =>
    new Promise((resolve, reject) => {
      const server = NativeTcp.createServer({noDelay: true}, onConnection);
      server.on('error', reject);
      server.listen({port, host: '0.0.0.0', reuseAddress: true}, () => {
        server.on('error', onError);
        resolve({
          port: server.address()?.port ?? port,
          // The library has already closed a server that reported an error.
          close: () => server.listening && server.close(),
        });
      });
    }),

  // Without 'wifi', Android uses mobile data when the Wi-Fi network has no internet.
  // With it, the phone that provides the hotspot cannot reach its own clients.
  connect: address => openConnection(address, 'wifi').catch(() => openConnection(address)),
};
