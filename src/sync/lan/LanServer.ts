import type {TcpServer, TcpSocket} from '../../device/sockets';
import {reconnectDelayMs, type Endpoint, type EndpointOptions} from './endpoint';
import {PeerConnection} from './PeerConnection';

const maxConnectionCount = 32;

/** Accepts other gates. A scan from one reaches the rest because each peer follows the scan log. */
export class LanServer implements Endpoint {
  private readonly peers = new Set<PeerConnection>();
  private server?: TcpServer;
  private retryTimer?: ReturnType<typeof setTimeout>;
  private gateCount = 0;
  private isStopped = false;

  constructor(private readonly options: EndpointOptions, private readonly port: number) {}

  async startEndpoint(): Promise<void> {
    try {
      this.server = await this.options.sockets.listen(this.port, {
        onConnection: socket => this.acceptPeer(socket),
        onError: () => this.scheduleRestart(),
      });
    } catch {
      this.scheduleRestart();
    }
    if (this.isStopped) {
      this.closeServer();
    }
    this.publishGateCount();
  }

  stopEndpoint(): void {
    this.isStopped = true;
    this.closeServer();
  }

  private scheduleRestart(): void {
    this.closeServer();
    this.publishGateCount();
    if (!this.isStopped) {
      this.retryTimer = setTimeout(() => this.startEndpoint(), reconnectDelayMs);
    }
  }

  private closeServer(): void {
    clearTimeout(this.retryTimer);
    this.server?.close();
    this.server = undefined;
    const peers = [...this.peers];
    this.peers.clear();
    peers.forEach(peer => peer.closeConnection());
  }

  private acceptPeer(socket: TcpSocket): void {
    if (this.isStopped || this.peers.size >= maxConnectionCount) {
      socket.destroy();
      return;
    }
    const peer = new PeerConnection(this.options.checkIns, socket, 'server', {
      onMessage: message => {
        if (message.type === 'ping') {
          this.publishGateCount();
          peer.sendMessage({type: 'status', gateCount: this.gateCount});
        }
      },
      onClose: () => {
        this.peers.delete(peer);
        this.publishGateCount();
      },
    });
    this.peers.add(peer);
  }

  private publishGateCount(): void {
    const linkedPeers = [...this.peers].filter(peer => peer.isAuthenticated);
    const gateCount = this.server ? linkedPeers.length + 1 : 0;
    if (!this.isStopped && gateCount !== this.gateCount) {
      this.gateCount = gateCount;
      this.options.onStatusChange({
        gateCount,
        listeningPort: this.server?.port,
        hasOutdatedPeer: linkedPeers.some(peer => peer.isOutdated),
      });
      linkedPeers.forEach(peer => peer.sendMessage({type: 'status', gateCount}));
    }
  }
}
