import * as v from 'valibot';
import type {KeyValueStorage} from '../device/types';
import {
  getScannedId,
  mergeScans,
  scanFieldsSchema,
  scanSubjectSchema,
  type Scan,
  type ScanSubject,
} from './scan';
import {buildRecordKey, deleteRecords, type RecordScope} from './checkInRecords';
import {encodeRecord, readRecords, type RecordFormat} from './storedRecord';

export type LoggedScan = Scan & {
  /** False for a scan that a linked device made. */
  isOwn: boolean;
  /** Whether the server answered its upload with `invalid`, `revoked` or `not_eligible`. */
  isRejected?: boolean;
};

type ScanIdentity = ScanSubject & {id: string};

export const loggedScanFormat: RecordFormat<LoggedScan> = {
  version: 1,
  schema: v.intersect([
    scanSubjectSchema,
    v.object({
      ...scanFieldsSchema.entries,
      isOwn: v.boolean(),
      isRejected: v.optional(v.boolean()),
    }),
  ]),
};

/** The scans made on this device and on linked devices, one storage key each. */
export class ScanLog {
  private readonly scansByScannedId = new Map<string, LoggedScan[]>();

  constructor(private readonly storage: KeyValueStorage, private readonly scope: RecordScope) {}

  listScans(): LoggedScan[] {
    return [...this.scansByScannedId.values()].flat();
  }

  /** Returns the scans of a guest or an order. */
  listSubjectScans(scannedId: string): LoggedScan[] {
    return this.scansByScannedId.get(scannedId) ?? [];
  }

  findScan(scan: ScanIdentity): LoggedScan | undefined {
    return this.listSubjectScans(getScannedId(scan)).find(({id}) => id === scan.id);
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
      const scannedId = getScannedId(scan);
      this.scansByScannedId.set(scannedId, mergeScans([...this.listSubjectScans(scannedId), scan]));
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
    this.scansByScannedId.clear();
    await deleteRecords(this.storage, this.scope, 'scan');
  }
}
