import type {CheckIn, Scan, ScannerGuest} from './scan';

export type RevocationReason = Exclude<ScannerGuest['status'], 'accepted' | 'invited'>;

/** `guest` is absent when the downloaded list does not have the pass. */
export type ScanResult =
  | AdmittedResult
  | DuplicateResult
  | {kind: 'revoked'; guest: ScannerGuest; reason: RevocationReason}
  | {kind: 'invalid'};

export interface AdmittedResult {
  kind: 'admitted';
  guest?: ScannerGuest;
  scan: Scan;
  /** The most people that this scan may admit. */
  maxCount: number;
  /** Whether the pass is newer than the downloaded list, so its party size is unknown. */
  isUnlisted: boolean;
}

export interface DuplicateResult extends CheckIn {
  kind: 'duplicate';
  guest?: ScannerGuest;
}

/** Returns the red or amber result for a pass with a valid MAC, or undefined to admit it. */
export function findRefusal(
  guest: ScannerGuest | undefined,
  checkIn: CheckIn | undefined,
): ScanResult | undefined {
  if (guest && guest.status !== 'accepted' && guest.status !== 'invited') {
    return {kind: 'revoked', guest, reason: guest.status};
  }
  return checkIn && {kind: 'duplicate', guest, ...checkIn};
}
