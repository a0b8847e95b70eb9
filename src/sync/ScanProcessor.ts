import type {ScannerCheckpoint} from '../db/checkpoint';
import {compareScans, type Scan, type ScannerGuest} from '../db/scan';
import type {CheckInStore} from './CheckInStore';
import {verifyPassCode} from './passCode';
import {
  decideScan,
  decideSearch,
  type Admission,
  type AdmissionRequest,
  type AdmittedResult,
  type Decision,
  type ScanResult,
} from './scanResult';
import {signScan, voidScan} from './scanSignature';

const recentScanCount = 50;

/**
 * What a checker does at one checkpoint. No method waits for the network. Each resolves only after
 * its scan is stored, and rejects without any effect when the storage write fails.
 */
export class ScanProcessor {
  constructor(
    private readonly checkIns: CheckInStore,
    private readonly checkerName: string,
    private readonly checkpoint: ScannerCheckpoint,
  ) {}

  /** Returns undefined unless `code` is a pass of this event. */
  findGuestId(code: string): string | undefined {
    return verifyPassCode(this.checkIns.device.crypto, this.checkIns.getEventSecret(), code);
  }

  scanPass(code: string): Promise<ScanResult> {
    return this.attemptAdmission(() => {
      const guestId = this.findGuestId(code);
      return decideScan(guestId ? this.buildRequest(guestId) : {checkpoint: this.checkpoint});
    });
  }

  /** Returns what `admitGuest` would do, and records nothing. */
  decideGuest(selectedGuest: ScannerGuest): Decision {
    const request = this.buildRequest(selectedGuest.id);
    return decideSearch({...request, guest: request.guest ?? selectedGuest});
  }

  /** Admits a guest found by search. */
  admitGuest(selectedGuest: ScannerGuest): Promise<ScanResult> {
    return this.attemptAdmission(() => this.decideGuest(selectedGuest));
  }

  /** Admits a guest as the server just returned them. The list has an older copy, or none. */
  admitWalkIn(guest: ScannerGuest): Promise<ScanResult> {
    return this.attemptAdmission(() => decideSearch({...this.buildRequest(guest.id), guest}));
  }

  /** Admits the members of a party whom its earlier scans left out. */
  admitRemaining(guestId: string): Promise<ScanResult> {
    return this.attemptAdmission(() => {
      const request = this.buildRequest(guestId);
      return decideScan({...request, enteringCount: request.checkIn?.remainingCount});
    });
  }

  /** Scans never change, so this voids the result's scan and adds one with the same time. */
  changeAdmittedCount(result: AdmittedResult, admittedCount: number): Promise<AdmittedResult> {
    const {checkIns} = this;
    return checkIns.runExclusively(async () => {
      const author = await checkIns.getScanAuthor();
      const scan = signScan(author, {
        ...result.scan,
        id: author.crypto.createUuid(),
        admittedCount,
      });
      await checkIns.saveScans([voidScan(author, result.scan, checkIns.getCorrectedTime()), scan]);
      return {...result, scan};
    });
  }

  undoScan(scan: Scan): Promise<void> {
    return this.checkIns.runExclusively(() => this.saveUndos([scan]));
  }

  /** Undoes a guest's scans at this checkpoint. The server accepts that only from a host or a co-host. */
  undoCheckIn(guestId: string): Promise<void> {
    const {checkIns} = this;
    return checkIns.runExclusively(() =>
      this.saveUndos(checkIns.listActiveScans(guestId, this.checkpoint)),
    );
  }

  /** Returns this device's latest admissions at this checkpoint, newest first. */
  listRecentScans(): Scan[] {
    const {checkIns} = this;
    const isActive = (scan: Scan) =>
      checkIns.listActiveScans(scan.guestId, this.checkpoint).some(({id}) => id === scan.id);
    const ownScans = checkIns.log.listScans().filter(scan => scan.isOwn && isActive(scan));
    return ownScans.sort(compareScans).reverse().slice(0, recentScanCount);
  }

  private buildRequest(guestId: string): AdmissionRequest {
    const {checkIns, checkpoint} = this;
    return {
      checkpoint,
      guestId,
      guest: checkIns.list.findGuest(guestId),
      checkIn: checkIns.findCheckIn(guestId, checkpoint),
      restriction: checkIns.list.cursor.restriction,
    };
  }

  private attemptAdmission(decideAdmission: () => Decision): Promise<ScanResult> {
    return this.checkIns.runExclusively(async () => {
      const decision = decideAdmission();
      return decision.kind === 'admissible' ? this.saveAdmission(decision) : decision;
    });
  }

  private async saveAdmission({
    guestId,
    admittedCount,
    ...pass
  }: Admission): Promise<AdmittedResult> {
    const {checkIns, checkerName, checkpoint} = this;
    const isOriginalEntry = checkpoint.id === checkIns.scope.eventId;
    const author = await checkIns.getScanAuthor();
    const scan = signScan(author, {
      id: author.crypto.createUuid(),
      guestId,
      ...(!isOriginalEntry && {checkpointId: checkpoint.id}),
      scannedAt: checkIns.getCorrectedTime(),
      checkerName,
      admittedCount,
    });
    await checkIns.saveScans([scan]);
    checkIns.selection.keepCheckpoint(checkpoint.id);
    return {...pass, kind: 'admitted', scan, maxCount: admittedCount ?? 1};
  }

  private async saveUndos(scans: Scan[]): Promise<void> {
    const {checkIns} = this;
    const author = await checkIns.getScanAuthor();
    await checkIns.saveScans(
      scans.map(scan => voidScan(author, scan, checkIns.getCorrectedTime())),
    );
  }
}
