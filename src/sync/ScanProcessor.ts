import type {ScannerCheckpoint} from '../db/checkpoint';
import type {ScannerGuest} from '../db/scan';
import {ScanRecorder} from './ScanRecorder';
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

/** What a checker does at a checkpoint that scans passes. */
export class ScanProcessor extends ScanRecorder<ScannerCheckpoint> {
  async scanPass(code: string): Promise<ScanResult> {
    if (this.parseCollectionCode(code)) {
      return {kind: 'order_code'};
    }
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
    const scan = await this.saveScan({guestId}, admittedCount);
    return {...pass, kind: 'admitted', scan, maxCount: admittedCount ?? 1};
  }
}
