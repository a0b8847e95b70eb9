import type {ApiClient} from '../api/client';
import {listStoredEventIds, type CheckInDevice} from '../db/checkInRecords';
import {CheckInStore} from './CheckInStore';
import {ServerSync} from './ServerSync';

export interface SyncedStore {
  checkIns: CheckInStore;
  sync: ServerSync;
}

/** The gates of the signed-in user, one for each event. */
export class CheckInSession {
  private readonly storesByEventId = new Map<string, SyncedStore>();
  private isStarted = false;

  constructor(
    private readonly api: ApiClient,
    private readonly device: CheckInDevice,
    private readonly userId: string,
  ) {}

  getStore(eventId: string): SyncedStore {
    let syncedStore = this.storesByEventId.get(eventId);
    if (!syncedStore) {
      const checkIns = new CheckInStore(this.device, {userId: this.userId, eventId});
      syncedStore = {checkIns, sync: new ServerSync(this.api, checkIns)};
      this.storesByEventId.set(eventId, syncedStore);
      if (this.isStarted) {
        syncedStore.sync.startSync();
      }
    }
    return syncedStore;
  }

  /** Syncs each event that has stored records. That drains its queue and detects a removal. */
  async startSession(): Promise<void> {
    this.isStarted = true;
    this.storesByEventId.forEach(({sync}) => sync.startSync());
    const eventIds = await listStoredEventIds(this.device.storage, this.userId);
    eventIds.forEach(eventId => this.getStore(eventId));
  }

  stopSession(): void {
    this.isStarted = false;
    this.storesByEventId.forEach(({sync}) => sync.stopSync());
  }

  syncNow(): void {
    this.storesByEventId.forEach(({sync}) => sync.syncNow());
  }

  /** Counts the scans of all events that wait for a connection. */
  countQueuedScans(): number {
    const stores = [...this.storesByEventId.values()].filter(({sync}) => !sync.isUploadRefused);
    return stores.reduce((count, {checkIns}) => count + checkIns.store.getState().queuedCount, 0);
  }

  /** Deletes the lists and secrets. The queues stay until this user signs in again. */
  async signOut(): Promise<void> {
    this.stopSession();
    await Promise.all(
      [...this.storesByEventId.values()].map(({checkIns}) => checkIns.deleteGuestData()),
    );
  }
}
