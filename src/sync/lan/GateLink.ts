import {createStore} from 'zustand/vanilla';
import {openLinkSettings, type LinkSettings} from '../../db/linkSettings';
import type {StoredRecord} from '../../db/storedRecord';
import type {TcpAddress, TcpSockets} from '../../device/sockets';
import type {CheckInStore} from '../CheckInStore';
import type {Endpoint, EndpointStatus} from './endpoint';
import {LanClient} from './LanClient';
import {LanServer} from './LanServer';
import {createLinkCode, createLinkSigner, verifyLinkCode, type Signer} from './linkCode';

/** Fixed, so that gates find a restarted LAN server again and a checker types only the host. */
export const linkPort = 47810;

export interface LinkState extends EndpointStatus {
  /** Absent while linking is off. */
  settings?: LinkSettings;
}

/** Shares a gate's scans with the other gates on the local network. */
export class GateLink {
  readonly store = createStore<LinkState>(() => ({gateCount: 0}));
  private readonly record: StoredRecord<LinkSettings | undefined>;
  private endpoint?: Endpoint;
  private isSuspended = false;

  constructor(private readonly checkIns: CheckInStore, private readonly sockets: TcpSockets) {
    this.record = openLinkSettings(checkIns.device.storage, checkIns.scope);
  }

  /** Whether the event has a checkpoint whose scans a linked device neither receives nor relays. */
  get isPartial(): boolean {
    const {list, scope} = this.checkIns;
    const {hasOutdatedPeer = false} = this.store.getState();
    return hasOutdatedPeer && list.checkpoints.some(({id}) => id !== scope.eventId);
  }

  startServer(port = linkPort): void {
    this.saveSettings({role: 'server', port});
    this.restartEndpoint();
  }

  joinServer(address: TcpAddress): void {
    this.saveSettings({role: 'client', address});
    this.restartEndpoint();
  }

  /** Returns false, and changes nothing, when `code` is not this event's. */
  joinByCode(code: string): boolean {
    const address = verifyLinkCode(this.createSigner(), code);
    if (address) {
      this.joinServer(address);
    }
    return address !== undefined;
  }

  correctHost(correctedHost: string): void {
    const {settings} = this.store.getState();
    if (settings?.role === 'server') {
      this.saveSettings({...settings, correctedHost});
    }
  }

  stopLinking(): void {
    this.saveSettings(undefined);
    this.restartEndpoint();
  }

  createCode(address: TcpAddress): string {
    return createLinkCode(this.createSigner(), address);
  }

  /** Continues with the stored settings, as when the scanner opens again. */
  async resumeLink(): Promise<void> {
    this.isSuspended = false;
    const settings = await this.record.read().catch(() => undefined);
    this.store.setState({settings});
    this.restartEndpoint();
  }

  /** Closes every socket and keeps the settings. */
  suspendLink(): void {
    this.isSuspended = true;
    this.restartEndpoint();
  }

  /** Replaces the sockets. iOS invalidates those of a suspended app without an error. */
  restartEndpoint(): void {
    const {settings} = this.store.getState();
    this.endpoint?.stopEndpoint();
    this.store.setState({gateCount: 0, listeningPort: undefined, isServerUnreachable: false});
    this.endpoint = settings && !this.isSuspended ? this.createEndpoint(settings) : undefined;
    this.endpoint?.startEndpoint();
  }

  private createEndpoint(settings: LinkSettings): Endpoint {
    const options = {
      checkIns: this.checkIns,
      sockets: this.sockets,
      onStatusChange: (status: EndpointStatus) => this.store.setState(status),
    };
    return settings.role === 'server'
      ? new LanServer(options, settings.port)
      : new LanClient(options, settings.address);
  }

  private saveSettings(settings: LinkSettings | undefined): void {
    this.store.setState({settings});
    // The link works without the stored copy, which only restores it after a restart.
    this.record.write(settings).catch(() => {});
  }

  private createSigner(): Signer {
    return createLinkSigner(this.checkIns.device.crypto, this.checkIns.getEventSecret());
  }
}
