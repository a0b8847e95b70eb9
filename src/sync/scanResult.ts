import type {CheckIn, Scan, ScannerGuest} from '../db/scan';

/** `guest` is absent when the downloaded list does not have the pass. */
export type ScanResult =
  | AdmittedResult
  | DuplicateResult
  | RevokedResult
  | ClosedResult
  | {kind: 'invalid'};

export interface AdmittedResult {
  kind: 'admitted';
  guest?: ScannerGuest;
  /** Has no `admittedCount` when the pass is newer than the list, so its party size is unknown. */
  scan: Scan;
  /** The most people that this scan may admit. */
  maxCount: number;
}

export interface DuplicateResult extends CheckIn {
  kind: 'duplicate';
  guest?: ScannerGuest;
}

export interface RevokedResult {
  kind: 'revoked';
  guest: ScannerGuest;
  reason: Exclude<ScannerGuest['status'], 'accepted' | 'invited'>;
}

/** The event admits nobody, for the server's `reason`. */
interface ClosedResult {
  kind: 'closed';
  reason: string;
}

/** A valid pass of a guest who is listed as `invited` or `needs_ticket` is newer than the list. */
export function isPassAdmissible(status: ScannerGuest['status']) {
  return status === 'accepted' || status === 'invited' || status === 'needs_ticket';
}

/** Returns the red or amber result for a pass with a valid MAC, or undefined to admit it. */
export function findDeniedResult(
  guest: ScannerGuest | undefined,
  checkIn: CheckIn | undefined,
): RevokedResult | DuplicateResult | undefined {
  if (guest && !isPassAdmissible(guest.status)) {
    return {kind: 'revoked', guest, reason: guest.status};
  }
  return checkIn && {kind: 'duplicate', guest, ...checkIn};
}

/** `findDeniedResult` for a guest found by search, who shows no pass as proof of payment. */
export function findDeniedSearchResult(
  guest: ScannerGuest,
  checkIn: CheckIn | undefined,
): RevokedResult | DuplicateResult | undefined {
  if (guest.status === 'needs_ticket' && !checkIn) {
    return {kind: 'revoked', guest, reason: guest.status};
  }
  return findDeniedResult(guest, checkIn);
}
