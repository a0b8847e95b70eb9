import type {TcpAddress, TcpSocket, TcpSockets} from '../../src/device/sockets';

/** Only a name for the BroadcastChannel: the preview opens no socket. */
const localHost = '127.0.0.1';
const connectTimeoutMs = 2000;

function openServerChannel({host, port}: TcpAddress): BroadcastChannel {
  return new BroadcastChannel(`tcp-server:${host}:${port}`);
}

/** One end of a connection. A string on the channel is data, and null closes it. */
function createSocket(channel: BroadcastChannel): TcpSocket {
  const events = new EventTarget();
  let isOpen = true;

  function closeChannel() {
    isOpen = false;
    channel.close();
    events.dispatchEvent(new MessageEvent('close'));
  }

  channel.onmessage = ({data}) =>
    data === null ? closeChannel() : events.dispatchEvent(new MessageEvent('data', {data}));
  return {
    write: data => isOpen && channel.postMessage(data),
    destroy() {
      if (isOpen) {
        channel.postMessage(null);
        closeChannel();
      }
    },
    on: (eventName: string, listener: (chunk: string) => void) =>
      events.addEventListener(eventName, event => listener((event as MessageEvent<string>).data)),
  };
}

/** Links the tabs of one browser, each of which is a phone of its own. */
export const sockets: TcpSockets = {
  findLocalHost: async () => localHost,

  async listen(port, {onConnection}) {
    const serverChannel = openServerChannel({host: localHost, port});
    serverChannel.onmessage = ({data: connectionId}) => {
      const channel = new BroadcastChannel(connectionId);
      channel.postMessage('accepted');
      onConnection(createSocket(channel));
    };
    return {port, close: () => serverChannel.close()};
  },

  connect: address =>
    new Promise((resolve, reject) => {
      const channel = new BroadcastChannel(crypto.randomUUID());
      const timer = setTimeout(() => {
        channel.close();
        reject(new Error(`no tab listens on ${address.host}:${address.port}`));
      }, connectTimeoutMs);
      channel.onmessage = () => {
        clearTimeout(timer);
        resolve(createSocket(channel));
      };
      const serverChannel = openServerChannel(address);
      serverChannel.postMessage(channel.name);
      serverChannel.close();
    }),
};
