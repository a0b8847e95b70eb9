import type {OrderCheckpoint} from '../db/checkpoint';
import {maxAdmittedCount} from '../db/scan';
import {
  countUnits,
  decideCollection,
  type CollectionDecision,
  type CollectionOptions,
  type CollectionResult,
} from './collectionResult';
import {ScanRecorder} from './ScanRecorder';

/** What a checker does at the order checkpoint. */
export class OrderProcessor extends ScanRecorder<OrderCheckpoint> {
  async scanCode(code: string): Promise<CollectionResult> {
    const content = this.parseCollectionCode(code);
    if (content) {
      return this.collectOrder(content.orderId, {codeVersion: content.codeVersion});
    }
    return this.findGuestId(code) ? {kind: 'gate_pass'} : decideCollection({});
  }

  /** Returns what `collectOrder` would do, and records nothing. */
  decideOrder(orderId: string, options?: CollectionOptions): CollectionDecision {
    const {checkIns, checkpoint} = this;
    return decideCollection({
      ...options,
      orderId,
      order: checkIns.orders.findOrder(orderId),
      firstScan: checkIns.listActiveScans(orderId, checkpoint)[0],
      restriction: checkIns.list.cursor.restriction,
    });
  }

  collectOrder(orderId: string, options?: CollectionOptions): Promise<CollectionResult> {
    return this.checkIns.runExclusively(async () => {
      const decision = this.decideOrder(orderId, options);
      if (decision.kind !== 'collectable') {
        return decision;
      }
      const {order} = decision;
      // The count lets the server flag units that were refunded after the download.
      const unitCount = order && Math.min(countUnits(order), maxAdmittedCount);
      return {kind: 'handed_over', orderId, order, scan: await this.saveScan({orderId}, unitCount)};
    });
  }
}
