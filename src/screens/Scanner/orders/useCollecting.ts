import {useCurrentUser} from '../../../context/services';
import type {SelectableCheckpoint} from '../../../db/checkpoint';
import type {Scan} from '../../../db/scan';
import type {SyncedStore} from '../../../sync/CheckInSession';
import type {CollectionResult} from '../../../sync/collectionResult';
import type {GateLink} from '../../../sync/lan/GateLink';
import {OrderProcessor} from '../../../sync/OrderProcessor';
import {useResultDisplay} from '../useResultDisplay';

/** Long enough to pack an order from its lines, or to pay a balance. */
const resultTimeoutMs = 5 * 60_000;

export type Collecting = NonNullable<ReturnType<typeof useCollecting>>;

/** Holds an order's result, and the checker's actions that change it. Returns undefined at any other checkpoint. */
export function useCollecting(
  {checkIns, sync}: SyncedStore,
  link: GateLink,
  checkpoint: SelectableCheckpoint,
) {
  const {displayName} = useCurrentUser();
  const display = useResultDisplay<CollectionResult>(link, checkpoint, resultTimeoutMs);
  if (checkpoint.kind !== 'order_collection') {
    return undefined;
  }
  const processor = new OrderProcessor(checkIns, displayName, checkpoint);

  function showResult(result: CollectionResult) {
    if (result.kind === 'collected' && display.isHeld(result.orderId)) {
      display.showRepeat();
      return;
    }
    display.showResult(result);
    if (result.kind === 'owing' || result.kind === 'unlisted') {
      sync.downloadOrdersNow();
    }
  }

  function showOutcome(attempt: Promise<CollectionResult>) {
    return attempt.then(showResult, () => display.showResult({kind: 'not_saved'}));
  }

  /** An unpaid result follows the downloads. Once paid it waits for a tap, since its buyer may have left. */
  function getCurrentResult() {
    const {result} = display;
    return result?.kind === 'owing' || result?.kind === 'unlisted'
      ? processor.decideOrder(result.orderId, {codeVersion: result.codeVersion})
      : result;
  }

  return {
    processor,
    result: getCurrentResult(),
    resultCount: display.resultCount,
    isRepeated: display.isRepeated,
    clearResult: display.clearResult,
    readCode: (code: string) => display.readCode(code, () => showOutcome(processor.scanCode(code))),
    collectOrder: (orderId: string) =>
      display.correctResult(() => showOutcome(processor.collectOrder(orderId))),
    collectUnpaidOrder: (orderId: string) =>
      showOutcome(processor.collectOrder(orderId, {isPaymentWaived: true})),
    undoScan: (scan: Scan) =>
      display.correctResult(() => processor.undoScan(scan).then(display.showUndone)),
    undoCollection: (orderId: string) =>
      display.correctResult(() => processor.undoAllScans(orderId).then(display.showUndone)),
  };
}
