import type {TcpAddress, TcpSocket} from '../../device/sockets';
import {reconnectDelayMs, type Endpoint, type EndpointOptions} from './endpoint';
import type {LinkMessage} from './messages';
import {PeerConnection} from './PeerConnection';

const pingIntervalMs = 3000;
export const unreachableTimeoutMs = 10_000;

/** Keeps one connection to the LAN server. */
export class LanClient implements Endpoint {
  private peer?: PeerConnection;
  private pingTimer?: ReturnType<typeof setInterval>;
  private retryTimer?: ReturnType<typeof setTimeout>;
  private unreachableTimer?: ReturnType<typeof setTimeout>;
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
    clearTimeout(this.unreachableTimer);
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
      clearTimeout(this.unreachableTimer);
      this.unreachableTimer = undefined;
      this.options.onStatusChange({
        gateCount: message.gateCount,
        isServerUnreachable: false,
        hasOutdatedPeer: this.peer?.isOutdated,
      });
    }
  }

  private scheduleReconnect(): void {
    clearInterval(this.pingTimer);
    if (!this.isStopped) {
      this.options.onStatusChange({gateCount: 0});
      this.retryTimer = setTimeout(() => this.startEndpoint(), reconnectDelayMs);
      this.unreachableTimer ??= setTimeout(
        () => this.options.onStatusChange({gateCount: 0, isServerUnreachable: true}),
        unreachableTimeoutMs,
      );
    }
  }
}
