import type {Schemas} from '../api/types';
import type {ScannerCheckpoint} from '../db/checkpoint';
import type {CheckIn, Scan, ScannerGuest} from '../db/scan';
import {findIneligibility, type Ineligibility} from './eligibility';

/** `guest` is absent when the downloaded list does not have the pass. */
export type ScanResult = AdmittedResult | DeniedResult | {kind: 'order_code'};

type DeniedResult =
  | DuplicateResult
  | RevokedResult
  | IneligibleResult
  | ClosedResult
  | {kind: 'invalid'};

interface AdmittedPass {
  guest?: ScannerGuest;
  /** The list lacks the pass or its ticket, so its party size is unknown. */
  isNewerThanList: boolean;
  /** Whether this checkpoint has admitted the pass before. */
  hasEarlierScan: boolean;
}

export interface AdmittedResult extends AdmittedPass {
  kind: 'admitted';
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

/** The pass is valid, but not at this checkpoint. */
export interface IneligibleResult {
  kind: 'not_eligible';
  guest: ScannerGuest;
  reason: Ineligibility;
  isCheckedIn: boolean;
}

/** The event admits nobody, for the server's `reason`. */
export interface ClosedResult {
  kind: 'closed';
  reason: string;
}

/** Everything that decides a scan. */
export interface AdmissionRequest {
  checkpoint: ScannerCheckpoint;
  /** Absent when the pass's MAC is invalid. */
  guestId?: string;
  guest?: ScannerGuest;
  /** From the scans at `checkpoint` only. */
  checkIn?: CheckIn;
  restriction?: Schemas['Restriction'];
  /** Absent means the whole party. */
  enteringCount?: number;
}

export interface Admission extends AdmittedPass {
  kind: 'admissible';
  guestId: string;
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
  const {checkpoint, guestId, guest, checkIn, restriction, enteringCount} = request;
  const isCheckedIn = checkIn !== undefined;
  if (!guestId) {
    return {kind: 'invalid'};
  }
  if (restriction) {
    return {kind: 'closed', reason: restriction.reason};
  }
  if (guest && !isPassAdmissible(guest.status)) {
    return {kind: 'revoked', guest, reason: guest.status, isCheckedIn};
  }
  const ineligibility = guest && findIneligibility(guest, checkpoint);
  if (guest && ineligibility) {
    return {kind: 'not_eligible', guest, reason: ineligibility, isCheckedIn};
  }
  const isRestOfParty = checkIn && enteringCount && enteringCount <= checkIn.remainingCount;
  if (checkIn && !isRestOfParty && checkpoint.kind !== 're_entry') {
    return {kind: 'duplicate', guestId, guest, ...checkIn};
  }
  const partySize = guest?.status === 'needs_ticket' ? undefined : guest?.partySize;
  const peopleCount = enteringCount || partySize;
  return {
    kind: 'admissible',
    guestId,
    guest,
    admittedCount: checkpoint.kind === 'per_party' ? undefined : peopleCount,
    isNewerThanList: peopleCount === undefined,
    hasEarlierScan: isCheckedIn,
  };
}

/** `decideScan` for a guest found by search, who shows no pass as proof of payment. */
export function decideSearch(request: AdmissionRequest): Decision {
  const decision = decideScan(request);
  const {guest} = request;
  return decision.kind === 'admissible' && guest?.status === 'needs_ticket'
    ? {kind: 'revoked', guest, reason: guest.status, isCheckedIn: false}
    : decision;
}
