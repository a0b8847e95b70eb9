import type {TcpSockets} from '../../device/sockets';
import type {CheckInStore} from '../CheckInStore';

export const reconnectDelayMs = 1000;

export interface EndpointStatus {
  /** The linked devices, this one included. It is 0 while neither listening nor connected. */
  gateCount: number;
  /** The port on which a LAN server listens. */
  listeningPort?: number;
  /** Whether a client has been without its LAN server for `unreachableTimeoutMs`. */
  isServerUnreachable?: boolean;
  /** Whether a directly connected device has an earlier protocol version. */
  hasOutdatedPeer?: boolean;
}

export interface EndpointOptions {
  checkIns: CheckInStore;
  sockets: TcpSockets;
  onStatusChange(status: EndpointStatus): void;
}

/** One end of a link. It recovers from failures by itself until it is stopped. */
export interface Endpoint {
  startEndpoint(): Promise<void>;
  stopEndpoint(): void;
}
