import * as v from 'valibot';
import type {KeyValueStorage} from '../device/types';
import {mergeScans, scanSchema, type Scan} from './scan';
import {buildRecordKey, deleteRecords, type RecordScope} from './checkInRecords';
import {encodeRecord, readRecords, type RecordFormat} from './storedRecord';

export interface LoggedScan extends Scan {
  /** False for a scan that a linked device made. */
  isOwn: boolean;
  /** Whether the server answered its upload with `invalid`, `revoked` or `not_eligible`. */
  isRejected?: boolean;
}

type ScanIdentity = Pick<Scan, 'id' | 'guestId'>;

export const loggedScanFormat: RecordFormat<LoggedScan> = {
  version: 1,
  schema: v.object({
    ...scanSchema.entries,
    isOwn: v.boolean(),
    isRejected: v.optional(v.boolean()),
  }),
};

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

  findScan(scan: ScanIdentity): LoggedScan | undefined {
    return this.listGuestScans(scan.guestId).find(({id}) => id === scan.id);
  }

  /** Whether `scan` is unknown, or voids a scan that is still active here. */
  isChangedBy(scan: Scan): boolean {
    const knownScan = this.findScan(scan);
    return !knownScan || (Boolean(scan.voidedAt) && !knownScan.voidedAt);
  }

  /** Skips an invalid scan. The queue has its own copy, and the list gets it from the server. */
  async loadLog(): Promise<void> {
    const prefix = buildRecordKey(this.scope, 'scan');
    const {values} = await readRecords(this.storage, prefix, loggedScanFormat);
    this.addStoredScans(values);
  }

  /** Returns the storage entries of `scans`. The caller writes them, then calls addStoredScans. */
  encodeScans(scans: LoggedScan[]): Record<string, string> {
    return Object.fromEntries(
      scans.map(scan => [
        buildRecordKey(this.scope, 'scan', scan.id),
        encodeRecord(loggedScanFormat, scan),
      ]),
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

  async markRejected(uploads: ScanIdentity[]): Promise<void> {
    const scans = uploads.flatMap(upload => this.findScan(upload) ?? []);
    if (scans.length > 0) {
      scans.forEach(scan => (scan.isRejected = true));
      await this.storage.setMany(this.encodeScans(scans));
    }
  }

  async deleteLog(): Promise<void> {
    this.scansByGuestId.clear();
    await deleteRecords(this.storage, this.scope, 'scan');
  }
}
