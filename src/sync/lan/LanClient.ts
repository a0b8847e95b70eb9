import type {TcpAddress, TcpSocket} from '../../device/sockets';
import {reconnectDelayMs, type Endpoint, type EndpointOptions} from './endpoint';
import type {LinkMessage} from './messages';
import {PeerConnection} from './PeerConnection';

const pingIntervalMs = 3000;

/** Keeps one connection to the LAN server. */
export class LanClient implements Endpoint {
  private peer?: PeerConnection;
  private pingTimer?: ReturnType<typeof setInterval>;
  private retryTimer?: ReturnType<typeof setTimeout>;
  private isStopped = false;

  constructor(private readonly options: EndpointOptions, private readonly address: TcpAddress) {}

  async startEndpoint(): Promise<void> {
    try {
      this.openPeer(await this.options.sockets.connect(this.address));
    } catch {
      this.scheduleReconnect();
    }
  }

  stopEndpoint(): void {
    this.isStopped = true;
    clearTimeout(this.retryTimer);
    this.peer?.closeConnection();
  }

  private openPeer(socket: TcpSocket): void {
    if (this.isStopped) {
      socket.destroy();
      return;
    }
    this.peer = new PeerConnection(this.options.checkIns, socket, 'client', {
      onMessage: message => this.receiveMessage(message),
      onClose: () => this.scheduleReconnect(),
    });
  }

  private receiveMessage(message: LinkMessage): void {
    if (message.type === 'hello') {
      const sendPing = () => this.peer?.sendMessage({type: 'ping'});
      this.pingTimer = setInterval(sendPing, pingIntervalMs);
      sendPing();
    } else if (message.type === 'status') {
      this.options.onStatusChange({gateCount: message.gateCount});
    }
  }

  private scheduleReconnect(): void {
    clearInterval(this.pingTimer);
    if (!this.isStopped) {
      this.options.onStatusChange({gateCount: 0});
      this.retryTimer = setTimeout(() => this.startEndpoint(), reconnectDelayMs);
    }
  }
}
