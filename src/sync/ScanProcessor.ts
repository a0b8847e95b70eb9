import type {CheckInStore} from './CheckInStore';
import {verifyPassCode} from './passCode';
import {compareScans, type Scan, type ScannerGuest} from '../db/scan';
import {
  findDeniedResult,
  findDeniedSearchResult,
  type AdmittedResult,
  type ScanResult,
} from './scanResult';

const recentScanCount = 50;

/**
 * What a checker does at a gate. No method waits for the network. Each resolves only after its scan
 * is stored, and rejects without any effect when the storage write fails.
 */
export class ScanProcessor {
  constructor(private readonly checkIns: CheckInStore, private readonly checkerName: string) {}

  scanPass(code: string): Promise<ScanResult> {
    const {checkIns} = this;
    return this.attemptAdmission(async () => {
      const guestId = verifyPassCode(checkIns.device.crypto, checkIns.getEventSecret(), code);
      if (!guestId) {
        return {kind: 'invalid'};
      }
      const guest = checkIns.list.findGuest(guestId);
      const partySize = guest?.status === 'accepted' ? guest.partySize : undefined;
      return (
        findDeniedResult(guest, checkIns.findCheckIn(guestId)) ??
        this.saveAdmission(guestId, guest, partySize)
      );
    });
  }

  /** Admits a guest found by search, or a walk-in whom the list does not have yet. */
  admitGuest(selectedGuest: ScannerGuest): Promise<ScanResult> {
    const {checkIns} = this;
    return this.attemptAdmission(async () => {
      const guest = checkIns.list.findGuest(selectedGuest.id) ?? selectedGuest;
      const deniedResult = findDeniedSearchResult(guest, checkIns.findCheckIn(guest.id));
      return deniedResult ?? this.saveAdmission(guest.id, guest, guest.partySize);
    });
  }

  /** Admits the members of a party whom its earlier scans left out. */
  admitRemaining(guestId: string): Promise<ScanResult> {
    const {checkIns} = this;
    return this.attemptAdmission(async () => {
      const guest = checkIns.list.findGuest(guestId);
      const checkIn = checkIns.findCheckIn(guestId);
      const remainingCount = checkIn?.remainingCount ?? guest?.partySize;
      const deniedResult = findDeniedResult(guest, remainingCount === 0 ? checkIn : undefined);
      return deniedResult ?? this.saveAdmission(guestId, guest, remainingCount);
    });
  }

  /** Scans never change, so this voids the result's scan and adds one with the same time. */
  changeAdmittedCount(result: AdmittedResult, admittedCount: number): Promise<AdmittedResult> {
    const {checkIns} = this;
    return checkIns.runExclusively(async () => {
      const scan = {...result.scan, id: checkIns.device.crypto.createUuid(), admittedCount};
      await checkIns.saveOwnScans([{...result.scan, voidedAt: checkIns.getCorrectedTime()}, scan]);
      return {...result, scan};
    });
  }

  undoScan(scan: Scan): Promise<void> {
    const {checkIns} = this;
    return checkIns.runExclusively(() =>
      checkIns.saveOwnScans([{...scan, voidedAt: checkIns.getCorrectedTime()}]),
    );
  }

  /** Returns this device's latest admissions, newest first. */
  listRecentScans(): Scan[] {
    const ownScans = this.checkIns.log.listScans().filter(scan => scan.isOwn && !scan.voidedAt);
    return ownScans.sort(compareScans).reverse().slice(0, recentScanCount);
  }

  /** Runs `decideResult` exclusively, unless the event admits nobody. */
  private attemptAdmission(decideResult: () => Promise<ScanResult>): Promise<ScanResult> {
    return this.checkIns.runExclusively(async () => {
      const {restriction} = this.checkIns.list.cursor;
      return restriction ? {kind: 'closed', reason: restriction.reason} : decideResult();
    });
  }

  /** Without `admittedCount`, the server admits the party size that it knows. */
  private async saveAdmission(
    guestId: string,
    guest?: ScannerGuest,
    admittedCount?: number,
  ): Promise<AdmittedResult> {
    const {checkIns, checkerName} = this;
    const id = checkIns.device.crypto.createUuid();
    const scan = {id, guestId, scannedAt: checkIns.getCorrectedTime(), checkerName, admittedCount};
    await checkIns.saveOwnScans([scan]);
    return {kind: 'admitted', guest, scan, maxCount: admittedCount ?? 1};
  }
}
