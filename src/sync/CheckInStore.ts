import {createStore} from 'zustand/vanilla';
import type {Schemas} from '../api/types';
import {deleteRecords, type CheckInDevice, type RecordScope} from '../db/checkInRecords';
import {GuestList} from '../db/GuestList';
import {ScanLog} from '../db/ScanLog';
import {convertToUpload, ScanQueue, type ScanUpload} from '../db/ScanQueue';
import {findCheckIn, mergeScans, type CheckIn, type Scan} from '../db/scan';
import {isPassAdmissible} from './scanResult';

export interface CheckInStoreState {
  /** Whether the secret and a whole list are on the device, so passes can be checked. */
  isReady: boolean;
  checkedInCount: number;
  /** The guests who have accepted or are checked in. */
  expectedCount: number;
  queuedCount: number;
  /** The queued scans that are damaged in storage, and so cannot be uploaded. */
  unreadableCount: number;
  /** Increases whenever a guest or a scan changes. */
  revision: number;
}

type ScanListener = (scans: Scan[]) => void;

/** Everything that one user's device knows about one event. It makes no network request. */
export class CheckInStore {
  readonly list: GuestList;
  readonly log: ScanLog;
  readonly queue: ScanQueue;
  readonly store = createStore<CheckInStoreState>(() => ({
    isReady: false,
    checkedInCount: 0,
    expectedCount: 0,
    queuedCount: 0,
    unreadableCount: 0,
    revision: 0,
  }));
  private readonly checkedInIds = new Set<string>();
  private readonly expectedIds = new Set<string>();
  private readonly scanListeners = new Set<ScanListener>();
  private lastOperation: Promise<unknown> = Promise.resolve();
  private isQueueLoaded = false;
  private areGuestsLoaded = false;

  constructor(readonly device: CheckInDevice, readonly scope: RecordScope) {
    this.list = new GuestList(device, scope);
    this.log = new ScanLog(device.storage, scope);
    this.queue = new ScanQueue(device.storage, scope);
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
      // An unreadable list is downloaded again.
      await this.list.loadList().catch(() => this.list.deleteList());
      this.areGuestsLoaded = true;
      this.publishState([
        ...this.list.listGuests().map(guest => guest.id),
        ...this.log.listScans().map(scan => scan.guestId),
      ]);
    });
  }

  getEventSecret(): string {
    if (!this.list.eventSecret) {
      throw new Error(`no secret is stored for eventId ${this.scope.eventId}`);
    }
    return this.list.eventSecret;
  }

  /** Returns the device's time, corrected by its offset from the server. */
  getCorrectedTime(): string {
    return new Date(Date.now() + this.list.cursor.clockOffsetMs).toISOString();
  }

  findCheckIn(guestId: string): CheckIn | undefined {
    const guest = this.list.findGuest(guestId);
    return findCheckIn(
      [...(guest?.scans ?? []), ...this.log.listGuestScans(guestId)],
      guest?.partySize ?? 1,
    );
  }

  /** Calls `listener` with each stored scan or undo. Returns the unsubscribe function. */
  subscribeToScans(listener: ScanListener): () => void {
    this.scanListeners.add(listener);
    return () => this.scanListeners.delete(listener);
  }

  /** Logs and queues this device's `scans` in one write. Call it inside runExclusively. */
  async saveOwnScans(scans: Scan[]): Promise<void> {
    const loggedScans = scans.map(scan => ({...scan, isOwn: true}));
    await this.queue.addUploads(scans.map(convertToUpload), this.log.encodeScans(loggedScans));
    this.log.addStoredScans(loggedScans);
    this.publishScans(scans);
  }

  /** Logs the scans of linked devices. They are not queued: each device uploads its own. */
  saveLinkedScans(scans: Scan[]): Promise<void> {
    return this.runExclusively(async () => {
      const newScans = mergeScans(scans).filter(scan => this.log.isChangedBy(scan));
      if (newScans.length > 0) {
        const loggedScans = newScans.map(scan => ({...scan, isOwn: false}));
        await this.device.storage.setMany(this.log.encodeScans(loggedScans));
        this.log.addStoredScans(loggedScans);
        this.publishScans(newScans);
      }
    });
  }

  saveListPage(page: Schemas['ScannerList'], clockOffsetMs: number): Promise<void> {
    return this.runExclusively(async () => {
      await this.list.savePage(page, clockOffsetMs);
      this.publishState(page.guests.map(guest => guest.id));
    });
  }

  async acknowledgeUploads(uploads: ScanUpload[]): Promise<void> {
    await this.queue.removeUploads(uploads);
    this.publishState([]);
  }

  /** Deletes everything except the queue. */
  deleteGuestData(): Promise<void> {
    return this.runExclusively(async () => {
      this.store.setState({isReady: false});
      this.checkedInIds.clear();
      this.expectedIds.clear();
      await this.list.deleteList();
      await deleteRecords(this.device.storage, this.scope, 'link');
      // Until the queue is uploaded, only the log knows that its passes were admitted.
      if (this.isQueueLoaded && this.queue.countPasses() === 0) {
        await this.log.deleteLog();
      }
    });
  }

  private publishScans(scans: Scan[]): void {
    this.publishState(scans.map(scan => scan.guestId));
    this.scanListeners.forEach(listener => listener(scans));
  }

  /** Recounts only `changedGuestIds`, so a scan costs the same at any list size. */
  private publishState(changedGuestIds: string[]): void {
    for (const guestId of changedGuestIds) {
      const status = this.list.findGuest(guestId)?.status ?? 'invited';
      const isCheckedIn = isPassAdmissible(status) && this.findCheckIn(guestId) !== undefined;
      setMembership(this.checkedInIds, guestId, isCheckedIn);
      setMembership(this.expectedIds, guestId, isCheckedIn || status === 'accepted');
    }
    this.store.setState(({revision}) => ({
      isReady: this.list.eventSecret !== undefined && this.list.cursor.isComplete,
      checkedInCount: this.checkedInIds.size,
      expectedCount: this.expectedIds.size,
      queuedCount: this.queue.countPasses(),
      unreadableCount: this.queue.unreadableCount,
      revision: changedGuestIds.length > 0 ? revision + 1 : revision,
    }));
  }
}

function setMembership(ids: Set<string>, id: string, isMember: boolean): void {
  if (isMember) {
    ids.add(id);
  } else {
    ids.delete(id);
  }
}
