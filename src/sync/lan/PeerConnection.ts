import type {TcpSocket} from '../../device/sockets';
import type {CheckInStore} from '../CheckInStore';
import type {Scan} from '../../db/scan';
import {FrameCodec, type LinkRole} from './FrameCodec';
import {createLinkSigner} from './linkCode';
import {buildScanMessages, linkProtocolVersion, type LinkMessage} from './messages';

/** A peer that leaves the network sends no FIN, so only a timeout detects it. */
export const idleTimeoutMs = 10_000;

export interface PeerHandlers {
  onMessage(message: LinkMessage): void;
  onClose(): void;
}

/** Keeps the scan logs of two devices equal: the whole log once authenticated, then each change. */
export class PeerConnection {
  /** Whether the peer drops `checkpointId`, and so takes any scan for one at the original entry. */
  isOutdated = false;
  private readonly codec: FrameCodec;
  private idleTimer?: ReturnType<typeof setTimeout>;
  private unsubscribeFromScans?: () => void;
  private isClosed = false;

  constructor(
    private readonly checkIns: CheckInStore,
    private readonly socket: TcpSocket,
    role: LinkRole,
    private readonly handlers: PeerHandlers,
  ) {
    const {crypto} = checkIns.device;
    this.codec = new FrameCodec(
      createLinkSigner(crypto, checkIns.getEventSecret()),
      role,
      crypto.createUuid(),
    );
    socket.on('data', chunk => this.receiveChunk(chunk.toString()));
    socket.on('end', () => this.closeConnection());
    socket.on('error', () => this.closeConnection());
    socket.on('close', () => this.closeConnection());
    this.resetIdleTimer();
    socket.write(this.codec.encodeHello());
  }

  /** A `hello` can be replayed, so only a later frame proves that the peer has the key. */
  get isAuthenticated(): boolean {
    return this.unsubscribeFromScans !== undefined;
  }

  sendMessage(message: LinkMessage): void {
    if (!this.isClosed) {
      this.socket.write(this.codec.encodeMessage(message));
    }
  }

  closeConnection(): void {
    if (this.isClosed) {
      return;
    }
    this.isClosed = true;
    clearTimeout(this.idleTimer);
    this.unsubscribeFromScans?.();
    this.socket.destroy();
    this.handlers.onClose();
  }

  private receiveChunk(chunk: string): void {
    try {
      this.codec.decodeChunk(chunk).forEach(message => this.receiveMessage(message));
    } catch {
      this.closeConnection();
    }
  }

  private receiveMessage(message: LinkMessage): void {
    if (this.isClosed) {
      return;
    }
    this.resetIdleTimer();
    if (message.type === 'hello') {
      this.isOutdated = message.protocolVersion < linkProtocolVersion;
    } else if (!this.isAuthenticated) {
      this.unsubscribeFromScans = this.checkIns.subscribeToScans(scans => this.sendScans(scans));
      this.sendScans(this.checkIns.log.listScans());
    }
    if (message.type === 'scans') {
      // After a failed write, the reconnection delivers the scans again.
      this.checkIns
        .saveLinkedScans([...message.scans, ...message.orderScans])
        .catch(() => this.closeConnection());
    }
    this.handlers.onMessage(message);
  }

  private sendScans(scans: Scan[]): void {
    const sharedScans = this.isOutdated ? scans.filter(scan => !scan.checkpointId) : scans;
    buildScanMessages(sharedScans).forEach(message => this.sendMessage(message));
  }

  private resetIdleTimer(): void {
    clearTimeout(this.idleTimer);
    this.idleTimer = setTimeout(() => this.closeConnection(), idleTimeoutMs);
  }
}
