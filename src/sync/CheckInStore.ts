import {createStore} from 'zustand/vanilla';
import type {Schemas} from '../api/types';
import {
  deleteRecords,
  getDeviceId,
  type CheckInDevice,
  type RecordScope,
} from '../db/checkInRecords';
import type {ScannerCheckpoint, SelectableCheckpoint} from '../db/checkpoint';
import {openCheckpointChoice} from '../db/checkpointChoice';
import {GuestList} from '../db/GuestList';
import {OrderList} from '../db/OrderList';
import {ScanLog, type LoggedScan} from '../db/ScanLog';
import {convertToUpload, ScanQueue, type ScanUpload} from '../db/ScanQueue';
import {findCheckIn, getScannedId, mergeScans, type CheckIn, type Scan} from '../db/scan';
import {CheckpointCounter} from './CheckpointCounter';
import {CheckpointSelection} from './CheckpointSelection';
import {isPassAdmissible} from './scanResult';
import {isSigned, type ScanAuthor} from './scanSignature';

export interface CheckInStoreState {
  /** Whether the secret and a whole list are on the device, so passes can be checked. */
  isReady: boolean;
  queuedCount: number;
  /** The queued scans that are damaged in storage, and so cannot be uploaded. */
  unreadableCount: number;
  /** The passes that a linked device scanned without a signature, and has yet to upload itself. */
  unsignedCount: number;
  /** Increases whenever a guest, an order or a scan changes. */
  revision: number;
}

type ScanListener = (scans: Scan[]) => void;

/** Everything that one user's device knows about one event. It makes no network request. */
export class CheckInStore {
  readonly list: GuestList;
  readonly orders: OrderList;
  readonly log: ScanLog;
  readonly queue: ScanQueue;
  readonly selection: CheckpointSelection;
  readonly counter = new CheckpointCounter();
  readonly store = createStore<CheckInStoreState>(() => ({
    isReady: false,
    queuedCount: 0,
    unreadableCount: 0,
    unsignedCount: 0,
    revision: 0,
  }));
  private readonly unsignedIds = new Set<string>();
  private readonly scanListeners = new Set<ScanListener>();
  private lastOperation: Promise<unknown> = Promise.resolve();
  private deviceId?: string;
  private isQueueLoaded = false;
  private areGuestsLoaded = false;

  constructor(readonly device: CheckInDevice, readonly scope: RecordScope) {
    this.list = new GuestList(device, scope);
    this.orders = new OrderList(device.storage, scope);
    this.log = new ScanLog(device.storage, scope);
    this.queue = new ScanQueue(device.storage, scope);
    this.selection = new CheckpointSelection(
      this.list,
      openCheckpointChoice(device.storage, scope),
    );
  }

  /** Runs `operation` after the earlier ones, so that two reads of one pass cannot both admit it. */
  runExclusively<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = this.lastOperation.then(operation, operation);
    this.lastOperation = result;
    return result;
  }

  loadQueue(): Promise<void> {
    return this.runExclusively(async () => {
      if (!this.isQueueLoaded) {
        await this.queue.loadQueue();
        this.isQueueLoaded = true;
        this.publishState([]);
      }
    });
  }

  loadGuests(): Promise<void> {
    return this.runExclusively(async () => {
      if (this.areGuestsLoaded) {
        return;
      }
      await this.log.loadLog();
      await this.selection.loadChoice();
      // An unreadable list is downloaded again.
      await this.list.loadList().catch(() => this.list.deleteList());
      await this.orders.loadList().catch(() => this.orders.deleteList());
      this.areGuestsLoaded = true;
      this.publishState([
        ...this.list.listGuests().map(guest => guest.id),
        ...this.orders.listOrders().map(order => order.id),
        ...this.log.listScans().map(getScannedId),
      ]);
    });
  }

  getEventSecret(): string {
    if (!this.list.eventSecret) {
      throw new Error(`no secret is stored for eventId ${this.scope.eventId}`);
    }
    return this.list.eventSecret;
  }

  getCorrectedTime(): string {
    return new Date(this.list.getServerTimeMs()).toISOString();
  }

  async getScanAuthor(): Promise<ScanAuthor> {
    const {device, list, scope} = this;
    this.deviceId ??= await getDeviceId(device);
    return {
      crypto: device.crypto,
      userId: scope.userId,
      deviceId: this.deviceId,
      signingKey: list.signingKey,
    };
  }

  /** Returns the scans of a guest or an order at `checkpoint` that are not voided, from every source. */
  listActiveScans(scannedId: string, checkpoint: SelectableCheckpoint): Scan[] {
    return this.mergeActiveScans(scannedId).filter(
      scan => this.getCheckpointId(scan) === checkpoint.id,
    );
  }

  findCheckIn(guestId: string, checkpoint: ScannerCheckpoint): CheckIn | undefined {
    const partySize = this.list.findGuest(guestId)?.partySize ?? 1;
    return findCheckIn(this.listActiveScans(guestId, checkpoint), partySize, checkpoint.kind);
  }

  /** Calls `listener` with each stored scan or undo. Returns the unsubscribe function. */
  subscribeToScans(listener: ScanListener): () => void {
    this.scanListeners.add(listener);
    return () => this.scanListeners.delete(listener);
  }

  /** Logs and queues scans and undos that were made on this device. Call it inside runExclusively. */
  saveScans(scans: Scan[]): Promise<void> {
    const loggedScans = scans.map(scan => ({
      ...scan,
      isOwn: !scan.voidedAt || this.log.findScan(scan)?.isOwn === true,
    }));
    return this.writeScans(loggedScans, loggedScans);
  }

  /** Logs the scans of linked devices, and queues them too, since those devices may stay offline. */
  saveLinkedScans(scans: Scan[]): Promise<void> {
    return this.runExclusively(async () => {
      const newScans = mergeScans(scans)
        .filter(scan => this.log.isChangedBy(scan))
        .map(scan => ({...scan, isOwn: false}));
      if (newScans.length > 0) {
        const queuedScans = newScans.filter(scan => isSigned(scan) && !this.isOnServer(scan));
        await this.writeScans(newScans, queuedScans);
      }
    });
  }

  saveListPage(page: Schemas['ScannerList'], clockOffsetMs: number): Promise<void> {
    return this.runExclusively(async () => {
      await this.list.savePage(page, clockOffsetMs);
      this.publishState(page.guests.map(guest => guest.id));
    });
  }

  /** Resolves to false when `delta` does not continue the stored list. */
  saveListDelta(delta: Schemas['ScannerDelta']): Promise<boolean> {
    return this.runExclusively(async () => {
      const isSaved = await this.list.saveDelta(delta);
      if (isSaved) {
        this.publishState(delta.guests.map(guest => guest.id));
      }
      return isSaved;
    });
  }

  saveOrderPage(page: Schemas['ScannerOrderList']): Promise<void> {
    return this.runExclusively(async () => {
      // A response that arrives after `deleteGuestData` must not restore the orders.
      if (this.list.hasOrders) {
        await this.orders.savePage(page);
        this.publishState(page.orders.map(order => order.id));
      }
    });
  }

  /** Dequeues `uploads`. `rejectedUploads` are those among them that the server does not count. */
  async acknowledgeUploads(uploads: ScanUpload[], rejectedUploads: ScanUpload[]): Promise<void> {
    if (rejectedUploads.length > 0) {
      // A queue also drains before the scanner has opened and loaded the log.
      await this.loadGuests();
    }
    await this.runExclusively(async () => {
      await this.log.markRejected(rejectedUploads);
      await this.queue.removeUploads(uploads);
      this.publishState(rejectedUploads.map(getScannedId));
    });
  }

  /** Deletes everything except the queue. */
  deleteGuestData(): Promise<void> {
    return this.runExclusively(async () => {
      this.store.setState({isReady: false});
      this.counter.clearCounts();
      this.unsignedIds.clear();
      await this.list.deleteList();
      await this.orders.deleteList();
      await this.selection.deleteChoice();
      await deleteRecords(this.device.storage, this.scope, 'link');
      // Until the queue is uploaded, only the log knows that its passes were admitted.
      if (this.isQueueLoaded && this.queue.countPasses() === 0) {
        await this.log.deleteLog();
      }
    });
  }

  /** Stores the log entries and the queue entries in one write. */
  private async writeScans(scans: LoggedScan[], queuedScans: LoggedScan[]): Promise<void> {
    await this.queue.addUploads(queuedScans.map(convertToUpload), this.log.encodeScans(scans));
    this.log.addStoredScans(scans);
    this.publishState(scans.map(getScannedId));
    this.scanListeners.forEach(listener => listener(scans));
  }

  private getCheckpointId(scan: Scan): string {
    return scan.checkpointId ?? this.scope.eventId;
  }

  private mergeActiveScans(scannedId: string): Scan[] {
    const copies = [...this.listServerScans(scannedId), ...this.log.listSubjectScans(scannedId)];
    return mergeScans(copies).filter(scan => !scan.voidedAt);
  }

  private listServerScans(scannedId: string): Scan[] {
    const order = this.orders.findOrder(scannedId);
    const guestScans = this.list.findGuest(scannedId)?.scans ?? [];
    return order
      ? order.scans.map(scan => ({...scan, orderId: scannedId}))
      : guestScans.map(scan => ({...scan, guestId: scannedId}));
  }

  private isOnServer(scan: Scan): boolean {
    return this.listServerScans(getScannedId(scan)).some(
      copy => copy.id === scan.id && (!scan.voidedAt || copy.voidedAt),
    );
  }

  private recountScans(scannedId: string): void {
    const guest = this.list.findGuest(scannedId);
    const isAdmissible =
      isPassAdmissible(guest?.status ?? 'invited') && !this.list.cursor.restriction;
    // Only the server knows whether a revoked pass was still valid when it was scanned.
    const scans = this.mergeActiveScans(scannedId)
      .filter(
        scan => this.isOnServer(scan) || (isAdmissible && !this.log.findScan(scan)?.isRejected),
      )
      .map(scan => ({
        checkpointId: this.getCheckpointId(scan),
        admittedCount: scan.admittedCount,
        isOnServer: this.isOnServer(scan),
      }));
    const order = this.orders.findOrder(scannedId);
    if (order) {
      this.counter.setOrder(order, scans.length > 0);
    } else {
      this.counter.setPass(scannedId, {guest, scans});
    }

    const hasUnsignedScan = this.log
      .listSubjectScans(scannedId)
      .some(scan => !scan.isOwn && !isSigned(scan) && !this.isOnServer(scan));
    if (isAdmissible && hasUnsignedScan) {
      this.unsignedIds.add(scannedId);
    } else {
      this.unsignedIds.delete(scannedId);
    }
  }

  /** Recounts only the guests and orders of `changedIds`, so a scan costs the same at any list size. */
  private publishState(changedIds: string[]): void {
    changedIds.forEach(scannedId => this.recountScans(scannedId));
    this.store.setState(({revision}) => ({
      isReady: this.list.eventSecret !== undefined && this.list.cursor.isComplete,
      queuedCount: this.queue.countPasses(),
      unreadableCount: this.queue.unreadableCount,
      unsignedCount: this.unsignedIds.size,
      revision: changedIds.length > 0 ? revision + 1 : revision,
    }));
  }
}
