import * as v from 'valibot';
import type {Schemas} from '../api/types';
import type {ItemStorage} from '../device/types';
import {sessionFormat} from './session';
import {openRecord, type RecordFormat, type StoredRecord} from './storedRecord';

const stopReasons = ['removed', 'event_ended', 'event_cancelled', 'expired'] as const;

export type StopReason = (typeof stopReasons)[number];

export type Usher = Schemas['UsherSession'] & {stopReason?: StopReason};

export interface StoredUshers {
  /** The usher who has the phone. The app then shows only their scanner. */
  usher?: Usher;
  /** Those who have left, until their queues are uploaded and their tokens revoked. */
  formerUshers: Usher[];
}

const usherSchema = v.intersect([
  sessionFormat.schema,
  v.object({
    eventId: v.string(),
    eventTitle: v.string(),
    checkpointId: v.optional(v.string()),
    stopReason: v.optional(v.picklist(stopReasons)),
  }),
]);

const ushersFormat: RecordFormat<StoredUshers> = {
  version: 1,
  schema: v.object({usher: v.optional(usherSchema), formerUshers: v.array(usherSchema)}),
};

export function openUshers(secureStorage: ItemStorage): StoredRecord<StoredUshers> {
  return openRecord(secureStorage, 'ushers', ushersFormat);
}

/** A claim whose response has not arrived. Only its key can repeat it. */
interface PendingClaim {
  token: string;
  idempotencyKey: string;
}

const pendingClaimFormat: RecordFormat<PendingClaim> = {
  version: 1,
  schema: v.object({token: v.string(), idempotencyKey: v.string()}),
};

export function openPendingClaim(secureStorage: ItemStorage): StoredRecord<PendingClaim> {
  return openRecord(secureStorage, 'pending-gate-claim', pendingClaimFormat);
}
