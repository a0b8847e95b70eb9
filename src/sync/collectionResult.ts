import type {Schemas} from '../api/types';
import type {ScannerOrder} from '../db/OrderList';
import type {GuestScan, Scan} from '../db/scan';
import type {ClosedResult} from './scanResult';

/** `order` is absent when the downloaded list does not have it. */
export interface ScannedOrder {
  orderId: string;
  order?: ScannerOrder;
}

export type CollectionDecision =
  | (ScannedOrder & {kind: 'collectable' | 'cancelled' | 'replaced'})
  | (ScannedOrder & {kind: 'owing' | 'unlisted'; codeVersion?: number})
  | (ScannedOrder & {kind: 'collected'; firstScan: GuestScan})
  | ClosedResult
  | {kind: 'invalid'};

export type CollectionResult =
  | CollectionDecision
  | (ScannedOrder & {kind: 'handed_over'; scan: Scan})
  | {kind: 'gate_pass'};

export interface CollectionOptions {
  /** The version of the scanned code. Absent for an order that was found by search. */
  codeVersion?: number;
  /** The checker has chosen to hand over an order that the list does not show as paid. */
  isPaymentWaived?: boolean;
}

/** Everything that decides the scan of an order. */
interface CollectionRequest extends CollectionOptions {
  /** Absent when the code's MAC is invalid. */
  orderId?: string;
  order?: ScannerOrder;
  /** The earliest hand-over that was not undone. */
  firstScan?: GuestScan;
  restriction?: Schemas['Restriction'];
}

/** Has a twin of the same name in the server. server/testdata/collection-decisions.json tests both. */
export function decideCollection(request: CollectionRequest): CollectionDecision {
  const {orderId, order, firstScan, restriction, codeVersion, isPaymentWaived} = request;
  if (!orderId) {
    return {kind: 'invalid'};
  }
  if (restriction) {
    return {kind: 'closed', reason: restriction.reason};
  }
  if (order?.status === 'cancelled') {
    return {kind: 'cancelled', orderId, order};
  }
  if (firstScan) {
    return {kind: 'collected', orderId, order, firstScan};
  }
  if (order && codeVersion !== undefined && codeVersion < order.codeVersion) {
    return {kind: 'replaced', orderId, order};
  }
  if (order?.status === 'paid' || isPaymentWaived) {
    return {kind: 'collectable', orderId, order};
  }
  return {kind: order ? 'owing' : 'unlisted', orderId, order, codeVersion};
}

export function countUnits(order: ScannerOrder): number {
  return order.lines.reduce((count, line) => count + line.quantity, 0);
}
