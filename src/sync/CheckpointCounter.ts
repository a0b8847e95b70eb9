import {buildEntry, type ScannerCheckpoint, type SelectableCheckpoint} from '../db/checkpoint';
import type {ScannerOrder} from '../db/OrderList';
import {countAdmitted, type ScannerGuest} from '../db/scan';
import {findIneligibility, isInAudience} from './eligibility';

/** An entry and a `per_party` checkpoint count passes, the order checkpoint orders, and the others people. */
export interface CheckpointCounts {
  admittedCount: number;
  /** Those whom the checkpoint is for, and who have accepted its sub-event or entered it. */
  expectedCount: number;
}

/** A pass with its scans, of every checkpoint, that are neither voided nor revoked. */
export interface CountedPass {
  guest?: ScannerGuest;
  scans: {checkpointId: string; admittedCount?: number; isOnServer: boolean}[];
}

interface Total extends CheckpointCounts {
  checkpoint: ScannerCheckpoint;
  /** The entry of the checkpoint's sub-event. */
  entry: ScannerCheckpoint;
}

/**
 * Counts as the server will once every scan is uploaded. A checkpoint is summed when it is first
 * read and after its rules change. Otherwise a changed pass adjusts it, at any list size.
 */
export class CheckpointCounter {
  private readonly passesByGuestId = new Map<string, CountedPass>();
  private readonly totalsByCheckpointId = new Map<string, Total>();
  private readonly collectedOrderIds = new Set<string>();
  private readonly uncollectedOrderIds = new Set<string>();

  getCounts(checkpoint: SelectableCheckpoint): CheckpointCounts {
    if (checkpoint.kind === 'order_collection') {
      const admittedCount = this.collectedOrderIds.size;
      return {admittedCount, expectedCount: admittedCount + this.uncollectedOrderIds.size};
    }
    const knownTotal = this.totalsByCheckpointId.get(checkpoint.id);
    const {admittedCount, expectedCount} =
      knownTotal?.checkpoint === checkpoint ? knownTotal : this.sumPasses(checkpoint);
    return {admittedCount, expectedCount: Math.max(admittedCount, expectedCount)};
  }

  setPass(guestId: string, pass: CountedPass): void {
    const previousPass = this.passesByGuestId.get(guestId) ?? {scans: []};
    this.passesByGuestId.set(guestId, pass);
    for (const total of this.totalsByCheckpointId.values()) {
      addPass(total, previousPass, -1);
      addPass(total, pass, 1);
    }
  }

  setOrder({id, status}: ScannerOrder, isCollected: boolean): void {
    this.collectedOrderIds.delete(id);
    this.uncollectedOrderIds.delete(id);
    if (status !== 'cancelled') {
      (isCollected ? this.collectedOrderIds : this.uncollectedOrderIds).add(id);
    }
  }

  clearCounts(): void {
    this.collectedOrderIds.clear();
    this.uncollectedOrderIds.clear();
    this.passesByGuestId.clear();
    this.totalsByCheckpointId.clear();
  }

  private sumPasses(checkpoint: ScannerCheckpoint): Total {
    const entry = buildEntry(checkpoint.subEvent);
    const total = {checkpoint, entry, admittedCount: 0, expectedCount: 0};
    this.passesByGuestId.forEach(pass => addPass(total, pass, 1));
    this.totalsByCheckpointId.set(checkpoint.id, total);
    return total;
  }
}

function addPass(total: Total, pass: CountedPass, sign: 1 | -1): void {
  const {checkpoint, entry} = total;
  const maxCount = checkpoint.kind === 'entry' || checkpoint.kind === 'per_party' ? 1 : Infinity;
  total.admittedCount += sign * Math.min(maxCount, countAdmittedAt(pass, checkpoint));
  if (!pass.guest || isInAudience(pass.guest, checkpoint)) {
    total.expectedCount += sign * Math.min(maxCount, countConfirmedPeople(pass, entry));
  }
}

function countAdmittedAt({guest, scans}: CountedPass, checkpoint: ScannerCheckpoint): number {
  const isEligible = !guest || !findIneligibility(guest, checkpoint);
  const countedScans = scans.filter(
    scan => scan.checkpointId === checkpoint.id && (scan.isOnServer || isEligible),
  );
  return countAdmitted(countedScans, guest?.partySize ?? 1, checkpoint.kind);
}

function countConfirmedPeople(pass: CountedPass, entry: ScannerCheckpoint): number {
  const {guest} = pass;
  const isComing = guest?.status === 'accepted' && !findIneligibility(guest, entry);
  return Math.max(countAdmittedAt(pass, entry), isComing ? guest.partySize : 0);
}
