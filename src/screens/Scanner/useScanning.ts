import {useRef} from 'react';
import {useCurrentUser} from '../../context/services';
import {ScanProcessor} from '../../sync/ScanProcessor';
import type {CheckInStore} from '../../sync/CheckInStore';
import type {GateLink} from '../../sync/lan/GateLink';
import {isInvitedTo} from '../../sync/eligibility';
import type {SelectableCheckpoint} from '../../db/checkpoint';
import type {ScannerGuest} from '../../db/scan';
import type {AdmittedResult, ScanResult} from '../../sync/scanResult';
import {useResultDisplay} from './useResultDisplay';

/** A result must not stay so long that it passes for the next guest's. */
const resultTimeoutMs = 30_000;
const doubleTapWindowMs = 700;

export type Scanning = NonNullable<ReturnType<typeof useScanning>>;

/** Holds a pass's result, and the checker's actions that change it. Returns undefined at the order checkpoint. */
export function useScanning(
  checkIns: CheckInStore,
  link: GateLink,
  checkpoint: SelectableCheckpoint,
) {
  const {displayName} = useCurrentUser();
  const display = useResultDisplay<ScanResult>(link, checkpoint, resultTimeoutMs);
  const remainderAdmittedAtMs = useRef(0);
  if (checkpoint.kind === 'order_collection') {
    return undefined;
  }
  const processor = new ScanProcessor(checkIns, displayName, checkpoint);

  function showOutcome(attempt: Promise<ScanResult>) {
    return attempt.then(
      result =>
        result.kind === 'duplicate' && display.isHeld(result.guestId)
          ? display.showRepeat()
          : display.showResult(result),
      () => display.showResult({kind: 'not_saved'}),
    );
  }

  function readPass(code: string) {
    // A `re_entry` checkpoint has no duplicates, and would record the held pass as another visit.
    if (checkpoint.kind === 're_entry' && display.isHeld(processor.findGuestId(code))) {
      display.showRepeat();
    } else {
      showOutcome(processor.scanPass(code));
    }
  }

  /** Ignores a second tap that lands on Undo, which appears where "Admit the remaining" was. */
  async function correctResult(applyCorrection: () => Promise<void>) {
    if (Math.abs(Date.now() - remainderAdmittedAtMs.current) >= doubleTapWindowMs) {
      await display.correctResult(applyCorrection);
    }
  }

  function admitGuest(guest: ScannerGuest) {
    display.releaseHold();
    return showOutcome(processor.admitGuest(guest));
  }

  function admitWalkIn(guest: ScannerGuest) {
    display.releaseHold();
    return showOutcome(processor.admitWalkIn(guest));
  }

  /** Only a checkpoint that gives something to each party shows what the guest bought. */
  function listPurchases() {
    const {result} = display;
    const guest = (result?.kind === 'admitted' || result?.kind === 'duplicate') && result.guest;
    return guest && checkpoint.kind === 'per_party' ? checkIns.orders.listPurchases(guest.id) : [];
  }

  return {
    processor,
    checkpoint,
    result: display.result,
    resultCount: display.resultCount,
    isPassRepeated: display.isRepeated,
    purchases: listPurchases(),
    readCode: (code: string) => display.readCode(code, readPass),
    getCorrectedTime: () => checkIns.getCorrectedTime(),
    listInvitedSubEvents: (guest: ScannerGuest) =>
      checkIns.list.listSubEvents().filter(subEvent => isInvitedTo(guest, subEvent)),
    clearResult: display.clearResult,
    admitGuest,
    admitWalkIn,
    admitRemaining: (guestId: string) =>
      correctResult(async () => {
        await showOutcome(processor.admitRemaining(guestId));
        remainderAdmittedAtMs.current = Date.now();
      }),
    changeAdmittedCount: (admitted: AdmittedResult, count: number) =>
      correctResult(() =>
        processor.changeAdmittedCount(admitted, count).then(display.updateResult),
      ),
    undoAdmission: ({scan}: AdmittedResult) =>
      correctResult(() => processor.undoScan(scan).then(display.showUndone)),
    undoCheckIn: (guestId: string) =>
      correctResult(() => processor.undoAllScans(guestId).then(display.showUndone)),
  };
}
