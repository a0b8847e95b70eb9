import type {Schemas} from '../api/types';
import type {CheckIn, Scan, ScannerGuest} from '../db/scan';

/** `guest` is absent when the downloaded list does not have the pass. */
export type ScanResult = AdmittedResult | DeniedResult;

type DeniedResult = DuplicateResult | RevokedResult | ClosedResult | {kind: 'invalid'};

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
  guestId: string;
  guest?: ScannerGuest;
}

export interface RevokedResult {
  kind: 'revoked';
  guest: ScannerGuest;
  reason: Exclude<ScannerGuest['status'], 'accepted' | 'invited'>;
  isCheckedIn: boolean;
}

/** The event admits nobody, for the server's `reason`. */
interface ClosedResult {
  kind: 'closed';
  reason: string;
}

/** Everything that decides a scan. */
export interface AdmissionRequest {
  /** Absent when the pass's MAC is invalid. */
  guestId?: string;
  guest?: ScannerGuest;
  checkIn?: CheckIn;
  restriction?: Schemas['Restriction'];
  /** Absent means the whole party. */
  enteringCount?: number;
}

export interface Admission {
  kind: 'admissible';
  guestId: string;
  guest?: ScannerGuest;
  /** When it is absent, the server admits the party size that it knows. */
  admittedCount?: number;
}

export type Decision = Admission | DeniedResult;

/** A printed card needs no reply. The pass of a guest listed as `needs_ticket` is newer than the list. */
export function isPassAdmissible(status: ScannerGuest['status']) {
  return status === 'accepted' || status === 'invited' || status === 'needs_ticket';
}

/** Has a twin of the same name in the server. server/testdata/scan-decisions.json tests both. */
export function decideScan(request: AdmissionRequest): Decision {
  const {guestId, guest, checkIn, restriction, enteringCount} = request;
  if (!guestId) {
    return {kind: 'invalid'};
  }
  if (restriction) {
    return {kind: 'closed', reason: restriction.reason};
  }
  if (guest && !isPassAdmissible(guest.status)) {
    return {kind: 'revoked', guest, reason: guest.status, isCheckedIn: checkIn !== undefined};
  }
  if (checkIn && (!enteringCount || enteringCount > checkIn.remainingCount)) {
    return {kind: 'duplicate', guestId, guest, ...checkIn};
  }
  const partySize = guest?.status === 'needs_ticket' ? undefined : guest?.partySize;
  return {kind: 'admissible', guestId, guest, admittedCount: enteringCount ?? partySize};
}

/** `decideScan` for a guest found by search, who shows no pass as proof of payment. */
export function decideSearch(request: AdmissionRequest): Decision {
  const decision = decideScan(request);
  const {guest} = request;
  return decision.kind === 'admissible' && guest?.status === 'needs_ticket'
    ? {kind: 'revoked', guest, reason: guest.status, isCheckedIn: false}
    : decision;
}
