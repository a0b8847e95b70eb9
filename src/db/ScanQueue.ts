import type {Schemas} from '../api/types';
import type {KeyValueStorage} from '../device/types';
import {buildRecordKey, readRecords, type RecordScope} from './checkInRecords';
import {encodeRecord} from './storedRecord';

export type ScanUpload = Schemas['ScanUpload'];

/**
 * The scans and undos that the server has not acknowledged. Each has a storage key of its own,
 * so adding one costs the same at any queue length.
 */
export class ScanQueue {
  private uploads: ScanUpload[] = [];
  private passCodes = new Set<string>();

  constructor(private readonly storage: KeyValueStorage, private readonly scope: RecordScope) {}

  /** Counts passes, so a scan and its corrections count once. */
  countPasses(): number {
    return this.passCodes.size;
  }

  /** Returns the uploads, oldest first. */
  listUploads(): readonly ScanUpload[] {
    return this.uploads;
  }

  async loadQueue(): Promise<void> {
    const uploads = await readRecords<ScanUpload>(this.storage, this.scope, 'queue');
    this.setUploads(
      uploads.sort((left, right) => Date.parse(left.scannedAt) - Date.parse(right.scannedAt)),
    );
  }

  /** Stores `uploads` in one transaction with `otherEntries`. */
  async addUploads(uploads: ScanUpload[], otherEntries: Record<string, string>): Promise<void> {
    const entries = uploads.map(upload => [this.buildKey(upload), encodeRecord(upload)]);
    await this.storage.setMany({...otherEntries, ...Object.fromEntries(entries)});
    for (const upload of uploads) {
      this.uploads.push(upload);
      this.passCodes.add(upload.passCode);
    }
  }

  async removeUploads(uploads: ScanUpload[]): Promise<void> {
    await this.storage.removeMany(uploads.map(upload => this.buildKey(upload)));
    const removedUploads = new Set(uploads);
    this.setUploads(this.uploads.filter(upload => !removedUploads.has(upload)));
  }

  private setUploads(uploads: ScanUpload[]): void {
    this.uploads = uploads;
    this.passCodes = new Set(uploads.map(upload => upload.passCode));
  }

  /** An undo has its own key, so the acknowledgement of its scan cannot remove it. */
  private buildKey({id, voidedAt}: ScanUpload): string {
    return buildRecordKey(this.scope, 'queue', voidedAt ? `${id}:void` : id);
  }
}
