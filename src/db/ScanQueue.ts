import * as v from 'valibot';
import type {KeyValueStorage} from '../device/types';
import {buildRecordKey, type RecordScope} from './checkInRecords';
import {
  getScannedId,
  scanFieldsSchema,
  scanSubjectSchema,
  selectSubject,
  type ScanFields,
  type ScanSubject,
} from './scan';
import {loggedScanFormat, type LoggedScan} from './ScanLog';
import {encodeRecord, openRecord, readRecords, type RecordFormat} from './storedRecord';

/** An upload names its guest or order by id, so that the queue holds no code. */
export type ScanUpload = Omit<ScanFields, 'checkerName'> & ScanSubject;

export const queuedScanFormat: RecordFormat<ScanUpload> = {
  version: 2,
  schema: v.intersect([scanSubjectSchema, v.omit(scanFieldsSchema, ['checkerName'])]),
  migrations: {
    2: value => {
      const {passCode, ...scan} = v.parse(v.looseObject({passCode: v.string()}), value);
      return {...scan, guestId: passCode.split('.')[0]};
    },
  },
};

/** The session proves who made this device's own scans, so they are uploaded without signatures. */
export function convertToUpload(scan: LoggedScan): ScanUpload {
  const {id, checkpointId, scannedAt, admittedCount, voidedAt, signature, voidSignature} = scan;
  const upload = {id, ...selectSubject(scan), checkpointId, scannedAt, admittedCount, voidedAt};
  return scan.isOwn ? upload : {...upload, signature, voidSignature};
}

function buildPassKey(upload: ScanUpload): string {
  return `${getScannedId(upload)}:${upload.checkpointId ?? ''}`;
}

/**
 * The scans and undos that the server has not acknowledged. Each has a storage key of its own,
 * so adding one costs the same at any queue length.
 */
export class ScanQueue {
  /** The entries that are invalid in both the queue and the log. They stay in storage. */
  unreadableCount = 0;
  private uploads: ScanUpload[] = [];
  private passKeys = new Set<string>();

  constructor(private readonly storage: KeyValueStorage, private readonly scope: RecordScope) {}

  /** Counts a pass once for each checkpoint, so a scan and its corrections count once. */
  countPasses(): number {
    return this.passKeys.size;
  }

  /** Returns the uploads, oldest first. */
  listUploads(): readonly ScanUpload[] {
    return this.uploads;
  }

  async loadQueue(): Promise<void> {
    const prefix = buildRecordKey(this.scope, 'queue');
    const {values, invalidKeys} = await readRecords(this.storage, prefix, queuedScanFormat);
    const rebuilt = await Promise.all(invalidKeys.map(key => this.rebuildUpload(key)));
    const uploads = [...values, ...rebuilt.filter(upload => upload !== undefined)];
    this.unreadableCount = rebuilt.filter(upload => upload === undefined).length;
    this.setUploads(
      uploads.sort((left, right) => Date.parse(left.scannedAt) - Date.parse(right.scannedAt)),
    );
  }

  /** Stores `uploads` in one transaction with `otherEntries`. */
  async addUploads(uploads: ScanUpload[], otherEntries: Record<string, string>): Promise<void> {
    const entries = uploads.map(upload => [
      this.buildKey(upload),
      encodeRecord(queuedScanFormat, upload),
    ]);
    await this.storage.setMany({...otherEntries, ...Object.fromEntries(entries)});
    for (const upload of uploads) {
      this.uploads.push(upload);
      this.passKeys.add(buildPassKey(upload));
    }
  }

  async removeUploads(uploads: ScanUpload[]): Promise<void> {
    await this.storage.removeMany(uploads.map(upload => this.buildKey(upload)));
    const removedUploads = new Set(uploads);
    this.setUploads(this.uploads.filter(upload => !removedUploads.has(upload)));
  }

  private setUploads(uploads: ScanUpload[]): void {
    this.uploads = uploads;
    this.passKeys = new Set(uploads.map(buildPassKey));
  }

  /** Rebuilds the invalid entry under `key` from the log, which has a copy of every queued scan. */
  private async rebuildUpload(key: string): Promise<ScanUpload | undefined> {
    const [scanId, voidSuffix] = key.slice(buildRecordKey(this.scope, 'queue').length).split(':');
    const logKey = buildRecordKey(this.scope, 'scan', scanId);
    const scan = await openRecord(this.storage, logKey, loggedScanFormat).read();
    return scan && convertToUpload(voidSuffix ? scan : {...scan, voidedAt: undefined});
  }

  /** An undo has its own key, so the acknowledgement of its scan cannot remove it. */
  private buildKey({id, voidedAt}: ScanUpload): string {
    return buildRecordKey(this.scope, 'queue', voidedAt ? `${id}:void` : id);
  }
}
