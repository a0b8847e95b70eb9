import type {Gate} from './Gate';
import {verifyPassCode} from './passCode';
import {compareScans, type Scan, type ScannerGuest} from './scan';
import {findRefusal, findSearchRefusal, type AdmittedResult, type ScanResult} from './scanResult';

const recentScanCount = 50;

/**
 * What a checker does at a gate. No method waits for the network. Each resolves only after its scan
 * is stored, and rejects without any effect when the storage write fails.
 */
export class Checker {
  constructor(private readonly gate: Gate, private readonly checkerName: string) {}

  scanPass(code: string): Promise<ScanResult> {
    const {gate} = this;
    return gate.runExclusively(async () => {
      const guestId = verifyPassCode(gate.device.crypto, gate.getEventSecret(), code);
      if (!guestId) {
        return {kind: 'invalid'};
      }
      const guest = gate.list.findGuest(guestId);
      const partySize = guest?.status === 'accepted' ? guest.partySize : undefined;
      return (
        findRefusal(guest, gate.findCheckIn(guestId)) ??
        this.saveAdmission(guestId, guest, partySize)
      );
    });
  }

  /** Admits a guest found by search, or a walk-in whom the list does not have yet. */
  admitGuest(selectedGuest: ScannerGuest): Promise<ScanResult> {
    const {gate} = this;
    return gate.runExclusively(async () => {
      const guest = gate.list.findGuest(selectedGuest.id) ?? selectedGuest;
      const refusal = findSearchRefusal(guest, gate.findCheckIn(guest.id));
      return refusal ?? this.saveAdmission(guest.id, guest, guest.partySize);
    });
  }

  /** Admits the members of a party whom its earlier scans left out. */
  admitRemaining(guestId: string): Promise<ScanResult> {
    const {gate} = this;
    return gate.runExclusively(async () => {
      const guest = gate.list.findGuest(guestId);
      const checkIn = gate.findCheckIn(guestId);
      const remainingCount = checkIn?.remainingCount ?? guest?.partySize;
      const refusal = findRefusal(guest, remainingCount === 0 ? checkIn : undefined);
      return refusal ?? this.saveAdmission(guestId, guest, remainingCount);
    });
  }

  /** Scans never change, so this voids the result's scan and adds one with the same time. */
  changeAdmittedCount(result: AdmittedResult, admittedCount: number): Promise<AdmittedResult> {
    const {gate} = this;
    return gate.runExclusively(async () => {
      const scan = {...result.scan, id: gate.device.crypto.createUuid(), admittedCount};
      await gate.saveOwnScans([{...result.scan, voidedAt: gate.getCorrectedTime()}, scan]);
      return {...result, scan};
    });
  }

  undoScan(scan: Scan): Promise<void> {
    const {gate} = this;
    return gate.runExclusively(() =>
      gate.saveOwnScans([{...scan, voidedAt: gate.getCorrectedTime()}]),
    );
  }

  /** Returns this device's latest admissions, newest first. */
  listRecentScans(): Scan[] {
    const ownScans = this.gate.log.listScans().filter(scan => scan.isOwn && !scan.voidedAt);
    return ownScans.sort(compareScans).reverse().slice(0, recentScanCount);
  }

  /** Without `admittedCount`, the server admits the party size that it knows. */
  private async saveAdmission(
    guestId: string,
    guest?: ScannerGuest,
    admittedCount?: number,
  ): Promise<AdmittedResult> {
    const {gate, checkerName} = this;
    const id = gate.device.crypto.createUuid();
    const scan = {id, guestId, scannedAt: gate.getCorrectedTime(), checkerName, admittedCount};
    await gate.saveOwnScans([scan]);
    return {kind: 'admitted', guest, scan, maxCount: admittedCount ?? 1};
  }
}
