import {uuidPattern} from '../passCode';
import type {Scan} from '../../db/scan';

export type LinkMessage =
  | {type: 'hello'; nonce: string}
  /** From a client. The LAN server answers with `status`. */
  | {type: 'ping'}
  | {type: 'status'; gateCount: number}
  | {type: 'scans'; scans: Scan[]};

/** Keeps a message under the frame limit even when every checker name has the maximum length. */
const maxScansPerMessage = 50;
const maxCheckerNameLength = 200;

export function buildScanMessages(scans: Scan[]): LinkMessage[] {
  return Array.from({length: Math.ceil(scans.length / maxScansPerMessage)}, (_, index) => ({
    type: 'scans',
    scans: scans
      .slice(index * maxScansPerMessage, (index + 1) * maxScansPerMessage)
      .map(selectSharedFields),
  }));
}

/** Parses a message from a peer. Throws unless it is well formed. */
export function parseMessage(json: string): LinkMessage {
  const {type, nonce, gateCount, scans} = JSON.parse(json) as Record<string, unknown>;
  if (type === 'hello' && isUuid(nonce)) {
    return {type, nonce};
  }
  if (type === 'ping') {
    return {type};
  }
  if (type === 'status' && isPositiveInteger(gateCount)) {
    return {type, gateCount};
  }
  if (type === 'scans' && Array.isArray(scans) && scans.every(isScan)) {
    return {type, scans: scans.map(selectSharedFields)};
  }
  throw new Error('link message is malformed');
}

function selectSharedFields({
  id,
  guestId,
  scannedAt,
  checkerName,
  admittedCount,
  voidedAt,
}: Scan): Scan {
  return {id, guestId, scannedAt, checkerName, admittedCount, voidedAt};
}

function isScan(value: unknown): value is Scan {
  const {id, guestId, scannedAt, checkerName, admittedCount, voidedAt} = (value ?? {}) as Record<
    string,
    unknown
  >;
  return (
    isUuid(id) &&
    isUuid(guestId) &&
    isTime(scannedAt) &&
    typeof checkerName === 'string' &&
    checkerName.length <= maxCheckerNameLength &&
    (admittedCount === undefined || isPositiveInteger(admittedCount)) &&
    (voidedAt === undefined || isTime(voidedAt))
  );
}

function isUuid(value: unknown): value is string {
  return typeof value === 'string' && uuidPattern.test(value);
}

function isTime(value: unknown): value is string {
  return typeof value === 'string' && !Number.isNaN(Date.parse(value));
}

function isPositiveInteger(value: unknown): value is number {
  return typeof value === 'number' && Number.isInteger(value) && value > 0;
}
