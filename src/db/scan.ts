import * as v from 'valibot';
import type {Schemas} from '../api/types';
import type {CheckpointKind} from './checkpoint';
import {createOpenEnumSchema} from './storedRecord';

export type GuestScan = Schemas['GuestScan'];
export type ScannerGuest = Schemas['ScannerGuest'];

export type ScanSubject = {guestId: string} | {orderId: string};

/**
 * One admission, or one hand-over of an order. An undo is the same record with `voidedAt` set.
 * A scan at the original entry, whose id is the event's, has no `checkpointId`.
 * The `admittedCount` of a hand-over is its number of units.
 */
export type Scan = ScanFields & ScanSubject;
export type ScanFields = GuestScan & Signatures;

/** Prove to the server who made a scan and its undo, so that a linked device can upload them. */
interface Signatures {
  signature?: string;
  voidSignature?: string;
}

/** The API's limit. */
export const maxAdmittedCount = 10_000;

const timeSchema = v.pipe(
  v.string(),
  v.check(time => !Number.isNaN(Date.parse(time))),
);

export const guestScanSchema = v.object({
  id: v.string(),
  checkpointId: v.optional(v.string()),
  scannedAt: timeSchema,
  checkerName: v.string(),
  admittedCount: v.optional(v.number()),
  voidedAt: v.optional(timeSchema),
});

export const scanSubjectSchema = v.union([
  v.object({guestId: v.string()}),
  v.object({orderId: v.string()}),
]);

export const scanFieldsSchema = v.object({
  ...guestScanSchema.entries,
  signature: v.optional(v.string()),
  voidSignature: v.optional(v.string()),
});

export const scannerGuestSchema: v.GenericSchema<ScannerGuest> = v.object({
  id: v.string(),
  name: v.string(),
  status: createOpenEnumSchema<ScannerGuest['status']>(),
  partySize: v.number(),
  isReplaced: v.optional(v.boolean()),
  isTransferred: v.optional(v.boolean()),
  phoneSuffix: v.optional(v.string()),
  tableLabel: v.optional(v.string()),
  ticketTierName: v.optional(v.string()),
  groupName: v.optional(v.string()),
  tierId: v.optional(v.string()),
  subEventInvitations: v.optional(v.record(v.string(), v.boolean())),
  declinedSubEventIds: v.optional(v.array(v.string())),
  scans: v.array(guestScanSchema),
});

/** A guest's check-in at one checkpoint, derived from the scans that are not voided. */
export interface CheckIn {
  firstScan: GuestScan;
  admittedCount: number;
  /** The members of the party whom the checkpoint can still admit once. */
  remainingCount: number;
}

/** Returns the id of the guest or the order. */
export function getScannedId(subject: ScanSubject): string {
  return 'orderId' in subject ? subject.orderId : subject.guestId;
}

export function selectSubject(scan: ScanSubject): ScanSubject {
  return 'orderId' in scan ? {orderId: scan.orderId} : {guestId: scan.guestId};
}

export function compareScans(left: GuestScan, right: GuestScan): number {
  const differenceMs = Date.parse(left.scannedAt) - Date.parse(right.scannedAt);
  return differenceMs || (left.id < right.id ? -1 : 1);
}

/**
 * Combines the copies of each scan from this device, linked devices and the server, earliest first.
 * Order and repetition do not matter: a scan is voided once any copy is.
 */
export function mergeScans<Copy extends GuestScan & Signatures>(copies: Copy[]): Copy[] {
  const scansById = new Map<string, Copy>();
  for (const copy of [...copies].sort(compareScans)) {
    // The server's copy is the earlier one when it clamped a future time.
    const earliestCopy = scansById.get(copy.id) ?? copy;
    const {voidedAt, voidSignature} = earliestCopy.voidedAt ? earliestCopy : copy;
    scansById.set(copy.id, {
      ...earliestCopy,
      admittedCount: earliestCopy.admittedCount ?? copy.admittedCount,
      voidedAt,
      voidSignature,
    });
  }
  return [...scansById.values()];
}

/** `activeScans` are a guest's merged scans at one checkpoint that are not voided. */
export function findCheckIn(
  activeScans: GuestScan[],
  partySize: number,
  kind: CheckpointKind,
): CheckIn | undefined {
  const [firstScan] = activeScans;
  const admittedCount = countAdmitted(activeScans, partySize, kind);
  const remainingCount = kind === 'entry' || kind === 'per_person' ? partySize - admittedCount : 0;
  return firstScan && {firstScan, admittedCount, remainingCount};
}

/** Returns what the scans of one pass add up to at a checkpoint of `kind`. */
export function countAdmitted(
  scans: Pick<GuestScan, 'admittedCount'>[],
  partySize: number,
  kind: CheckpointKind,
): number {
  const counts = scans.map(scan => scan.admittedCount ?? partySize);
  switch (kind) {
    case 'entry':
    case 'per_person':
      return Math.min(
        partySize,
        counts.reduce((sum, count) => sum + count, 0),
      );
    case 'per_party':
      return Math.min(1, counts.length);
    case 're_entry':
      return Math.min(partySize, Math.max(0, ...counts));
  }
}
