import type {SelectableCheckpoint} from '../db/checkpoint';
import {compareScans, getScannedId, type Scan, type ScanSubject} from '../db/scan';
import type {CheckInStore} from './CheckInStore';
import {verifyCollectionCode, verifyPassCode, type CollectionCode} from './passCode';
import {signScan, voidScan} from './scanSignature';

const recentScanCount = 50;

/**
 * What a checker does at any checkpoint. No method waits for the network. Each resolves only after
 * its scan is stored, and rejects without any effect when the storage write fails.
 */
export abstract class ScanRecorder<Checkpoint extends SelectableCheckpoint = SelectableCheckpoint> {
  constructor(
    protected readonly checkIns: CheckInStore,
    private readonly checkerName: string,
    readonly checkpoint: Checkpoint,
  ) {}

  /** Returns undefined unless `code` is a pass of this event. */
  findGuestId(code: string): string | undefined {
    return verifyPassCode(this.checkIns.device.crypto, this.checkIns.getEventSecret(), code);
  }

  /** Returns undefined unless `code` is a collection code of this event. */
  parseCollectionCode(code: string): CollectionCode | undefined {
    return verifyCollectionCode(this.checkIns.device.crypto, this.checkIns.getEventSecret(), code);
  }

  undoScan(scan: Scan): Promise<void> {
    return this.checkIns.runExclusively(() => this.saveUndos([scan]));
  }

  /** Undoes every scan of a guest or an order here. The server accepts that only from a host or a co-host. */
  undoAllScans(scannedId: string): Promise<void> {
    const {checkIns} = this;
    return checkIns.runExclusively(() =>
      this.saveUndos(checkIns.listActiveScans(scannedId, this.checkpoint)),
    );
  }

  /** Returns this device's latest scans at this checkpoint, newest first. */
  listRecentScans(): Scan[] {
    const {checkIns} = this;
    const isActive = (scan: Scan) =>
      checkIns.listActiveScans(getScannedId(scan), this.checkpoint).some(({id}) => id === scan.id);
    const ownScans = checkIns.log.listScans().filter(scan => scan.isOwn && isActive(scan));
    return ownScans.sort(compareScans).reverse().slice(0, recentScanCount);
  }

  /** Call it inside runExclusively. */
  protected async saveScan(subject: ScanSubject, admittedCount: number | undefined): Promise<Scan> {
    const {checkIns, checkerName, checkpoint} = this;
    const isOriginalEntry = checkpoint.id === checkIns.scope.eventId;
    const author = await checkIns.getScanAuthor();
    const scan = signScan(author, {
      id: author.crypto.createUuid(),
      ...subject,
      ...(!isOriginalEntry && {checkpointId: checkpoint.id}),
      scannedAt: checkIns.getCorrectedTime(),
      checkerName,
      admittedCount,
    });
    await checkIns.saveScans([scan]);
    checkIns.selection.keepCheckpoint(checkpoint.id);
    return scan;
  }

  private async saveUndos(scans: Scan[]): Promise<void> {
    const {checkIns} = this;
    const author = await checkIns.getScanAuthor();
    await checkIns.saveScans(
      scans.map(scan => voidScan(author, scan, checkIns.getCorrectedTime())),
    );
  }
}
