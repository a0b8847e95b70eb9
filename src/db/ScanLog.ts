import type {KeyValueStorage} from '../device/types';
import {mergeScans, type Scan} from './scan';
import {buildRecordKey, deleteRecords, readRecords, type RecordScope} from './checkInRecords';
import {encodeRecord} from './storedRecord';

/** `isOwn` is false for a scan that a linked device made. */
export type LoggedScan = Scan & {isOwn: boolean};

/** The scans made on this device and on linked devices, one storage key each. */
export class ScanLog {
  private readonly scansByGuestId = new Map<string, LoggedScan[]>();

  constructor(private readonly storage: KeyValueStorage, private readonly scope: RecordScope) {}

  listScans(): LoggedScan[] {
    return [...this.scansByGuestId.values()].flat();
  }

  listGuestScans(guestId: string): LoggedScan[] {
    return this.scansByGuestId.get(guestId) ?? [];
  }

  /** Whether `scan` is unknown, or voids a scan that is still active here. */
  isChangedBy(scan: Scan): boolean {
    const knownScan = this.listGuestScans(scan.guestId).find(({id}) => id === scan.id);
    return !knownScan || (Boolean(scan.voidedAt) && !knownScan.voidedAt);
  }

  async loadLog(): Promise<void> {
    this.addStoredScans(await readRecords<LoggedScan>(this.storage, this.scope, 'scan'));
  }

  /** Returns the storage entries of `scans`. The caller writes them, then calls addStoredScans. */
  encodeScans(scans: LoggedScan[]): Record<string, string> {
    return Object.fromEntries(
      scans.map(scan => [buildRecordKey(this.scope, 'scan', scan.id), encodeRecord(scan)]),
    );
  }

  addStoredScans(scans: LoggedScan[]): void {
    for (const scan of scans) {
      this.scansByGuestId.set(
        scan.guestId,
        mergeScans([...this.listGuestScans(scan.guestId), scan]),
      );
    }
  }

  async deleteLog(): Promise<void> {
    this.scansByGuestId.clear();
    await deleteRecords(this.storage, this.scope, 'scan');
  }
}
