import type {ApiClient} from '../api/client';
import {listStoredEventIds, type CheckInDevice} from '../db/checkInRecords';
import {Gate} from './Gate';
import {ServerSync} from './ServerSync';

export interface SyncedGate {
  gate: Gate;
  sync: ServerSync;
}

/** The gates of the signed-in user, one for each event. */
export class CheckInSession {
  private readonly gatesByEventId = new Map<string, SyncedGate>();
  private isStarted = false;

  constructor(
    private readonly api: ApiClient,
    private readonly device: CheckInDevice,
    private readonly userId: string,
  ) {}

  getGate(eventId: string): SyncedGate {
    let syncedGate = this.gatesByEventId.get(eventId);
    if (!syncedGate) {
      const gate = new Gate(this.device, {userId: this.userId, eventId});
      syncedGate = {gate, sync: new ServerSync(this.api, gate)};
      this.gatesByEventId.set(eventId, syncedGate);
      if (this.isStarted) {
        syncedGate.sync.startSync();
      }
    }
    return syncedGate;
  }

  /** Syncs each event that has stored records. That drains its queue and detects a removal. */
  async startSession(): Promise<void> {
    this.isStarted = true;
    this.gatesByEventId.forEach(({sync}) => sync.startSync());
    const eventIds = await listStoredEventIds(this.device.storage, this.userId);
    eventIds.forEach(eventId => this.getGate(eventId));
  }

  stopSession(): void {
    this.isStarted = false;
    this.gatesByEventId.forEach(({sync}) => sync.stopSync());
  }

  syncNow(): void {
    this.gatesByEventId.forEach(({sync}) => sync.syncNow());
  }

  /** Deletes the lists and secrets. The queues stay until this user signs in again. */
  async signOut(): Promise<void> {
    this.stopSession();
    await Promise.all([...this.gatesByEventId.values()].map(({gate}) => gate.deleteGuestData()));
  }
}
