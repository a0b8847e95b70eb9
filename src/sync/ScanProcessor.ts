import {compareScans, type Scan, type ScannerGuest} from '../db/scan';
import type {CheckInStore} from './CheckInStore';
import {verifyPassCode} from './passCode';
import {
  decideScan,
  decideSearch,
  type Admission,
  type AdmittedResult,
  type Decision,
  type ScanResult,
} from './scanResult';
import {signScan, voidScan} from './scanSignature';

const recentScanCount = 50;

/**
 * What a checker does at a gate. No method waits for the network. Each resolves only after its scan
 * is stored, and rejects without any effect when the storage write fails.
 */
export class ScanProcessor {
  constructor(private readonly checkIns: CheckInStore, private readonly checkerName: string) {}

  scanPass(code: string): Promise<ScanResult> {
    const {checkIns} = this;
    return this.attemptAdmission(() => {
      const guestId = verifyPassCode(checkIns.device.crypto, checkIns.getEventSecret(), code);
      return decideScan(guestId ? checkIns.buildAdmissionRequest(guestId) : {});
    });
  }

  /** Admits a guest found by search. */
  admitGuest(selectedGuest: ScannerGuest): Promise<ScanResult> {
    return this.attemptAdmission(() => {
      const request = this.checkIns.buildAdmissionRequest(selectedGuest.id);
      return decideSearch({...request, guest: request.guest ?? selectedGuest});
    });
  }

  /** Admits a guest as the server just returned them. The list has an older copy, or none. */
  admitWalkIn(guest: ScannerGuest): Promise<ScanResult> {
    return this.attemptAdmission(() =>
      decideSearch({...this.checkIns.buildAdmissionRequest(guest.id), guest}),
    );
  }

  /** Admits the members of a party whom its earlier scans left out. */
  admitRemaining(guestId: string): Promise<ScanResult> {
    return this.attemptAdmission(() => {
      const request = this.checkIns.buildAdmissionRequest(guestId);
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

  /** Undoes every scan of a guest. The server accepts that only from a host or a co-host. */
  undoCheckIn(guestId: string): Promise<void> {
    const {checkIns} = this;
    return checkIns.runExclusively(() => this.saveUndos(checkIns.listActiveScans(guestId)));
  }

  /** Returns this device's latest admissions, newest first. */
  listRecentScans(): Scan[] {
    const {checkIns} = this;
    const isActive = (scan: Scan) =>
      checkIns.listActiveScans(scan.guestId).some(({id}) => id === scan.id);
    const ownScans = checkIns.log.listScans().filter(scan => scan.isOwn && isActive(scan));
    return ownScans.sort(compareScans).reverse().slice(0, recentScanCount);
  }

  private attemptAdmission(decideAdmission: () => Decision): Promise<ScanResult> {
    return this.checkIns.runExclusively(async () => {
      const decision = decideAdmission();
      return decision.kind === 'admissible' ? this.saveAdmission(decision) : decision;
    });
  }

  private async saveAdmission({guestId, guest, admittedCount}: Admission): Promise<AdmittedResult> {
    const {checkIns, checkerName} = this;
    const author = await checkIns.getScanAuthor();
    const id = author.crypto.createUuid();
    const scannedAt = checkIns.getCorrectedTime();
    const scan = signScan(author, {id, guestId, scannedAt, checkerName, admittedCount});
    await checkIns.saveScans([scan]);
    return {kind: 'admitted', guest, scan, maxCount: admittedCount ?? 1};
  }

  private async saveUndos(scans: Scan[]): Promise<void> {
    const {checkIns} = this;
    const author = await checkIns.getScanAuthor();
    await checkIns.saveScans(
      scans.map(scan => voidScan(author, scan, checkIns.getCorrectedTime())),
    );
  }
}
