import * as v from 'valibot';
import {uuidPattern} from '../passCode';
import {maxAdmittedCount, selectSubject, type Scan} from '../../db/scan';

/** Version 2 adds `checkpointId`. A `hello` without a version is from version 1. */
export const linkProtocolVersion = 2;

export type LinkMessage =
  | {type: 'hello'; nonce: string; protocolVersion: number}
  /** From a client. The LAN server answers with `status`. */
  | {type: 'ping'}
  | {type: 'status'; gateCount: number}
  /** `scans` are those of passes. */
  | {type: 'scans'; scans: Scan[]; orderScans: Scan[]};

/** Keeps a message under the frame limit even when every checker name has the maximum length. */
const maxScansPerMessage = 50;
const maxTextLength = 200;

const uuidSchema = v.pipe(v.string(), v.regex(uuidPattern));
const textSchema = v.pipe(v.string(), v.maxLength(maxTextLength));
const countSchema = v.pipe(v.number(), v.integer(), v.minValue(1));
const timeSchema = v.pipe(
  v.string(),
  v.transform(time => new Date(time).toISOString()),
  v.isoTimestamp(),
);

/** As strict as the API's ScanUpload, because one scan that it refuses would block this device's queue. */
const scanEntries = {
  id: uuidSchema,
  checkpointId: v.optional(uuidSchema),
  scannedAt: timeSchema,
  checkerName: textSchema,
  admittedCount: v.optional(v.pipe(countSchema, v.maxValue(maxAdmittedCount))),
  voidedAt: v.optional(timeSchema),
  signature: v.optional(textSchema),
  voidSignature: v.optional(textSchema),
};

const messageSchema = v.variant('type', [
  v.object({
    type: v.literal('hello'),
    nonce: uuidSchema,
    protocolVersion: v.optional(countSchema, 1),
  }),
  v.object({type: v.literal('ping')}),
  v.object({type: v.literal('status'), gateCount: countSchema}),
  v.object({
    type: v.literal('scans'),
    scans: v.array(v.object({...scanEntries, guestId: uuidSchema})),
    orderScans: v.optional(v.array(v.object({...scanEntries, orderId: uuidSchema})), []),
  }),
]);

export function buildScanMessages(scans: Scan[]): LinkMessage[] {
  return Array.from({length: Math.ceil(scans.length / maxScansPerMessage)}, (_, index) => {
    const batch = scans
      .slice(index * maxScansPerMessage, (index + 1) * maxScansPerMessage)
      .map(selectSharedFields);
    return {
      type: 'scans',
      scans: batch.filter(scan => 'guestId' in scan),
      orderScans: batch.filter(scan => 'orderId' in scan),
    };
  });
}

/** Parses a message from a peer. Throws unless it is well formed. */
export function parseMessage(json: string): LinkMessage {
  return v.parse(messageSchema, JSON.parse(json));
}

function selectSharedFields(scan: Scan): Scan {
  const {
    id,
    checkpointId,
    scannedAt,
    checkerName,
    admittedCount,
    voidedAt,
    signature,
    voidSignature,
  } = scan;
  return {
    id,
    ...selectSubject(scan),
    checkpointId,
    scannedAt,
    checkerName,
    admittedCount,
    voidedAt,
    signature,
    voidSignature,
  };
}
