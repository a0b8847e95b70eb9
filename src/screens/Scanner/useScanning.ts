import {useEffect, useMemo, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {showErrorToast, showSuccessToast} from '../../components/overlays/Toast';
import {useCurrentUser} from '../../context/services';
import {ScanProcessor} from '../../sync/ScanProcessor';
import type {CheckInStore} from '../../sync/CheckInStore';
import type {GateLink} from '../../sync/lan/GateLink';
import {isLinkCode} from '../../sync/lan/linkCode';
import {isInvitedTo} from '../../sync/eligibility';
import type {ScannerCheckpoint} from '../../db/checkpoint';
import type {ScannerGuest} from '../../db/scan';
import type {AdmittedResult, ScanResult} from '../../sync/scanResult';
import {createRepeatFilter} from './repeatFilter';
import {resultAppearances, type ShownResult} from './result/resultAppearance';
import {playVibration} from './vibration';

/** A result must not stay so long that it passes for the next guest's. */
const resultTimeoutMs = 30_000;
/** For this long after green appears or changes, its own pass does not replace it with amber. */
export const admissionHoldMs = 10_000;
const doubleTapWindowMs = 700;

export type Scanning = ReturnType<typeof useScanning>;

/** Holds the result on screen, and the checker's actions that change it. */
export function useScanning(checkIns: CheckInStore, link: GateLink, checkpoint: ScannerCheckpoint) {
  const {t} = useTranslation();
  const {displayName} = useCurrentUser();
  const processor = useMemo(
    () => new ScanProcessor(checkIns, displayName, checkpoint),
    [checkIns, displayName, checkpoint],
  );
  const [isNewCode] = useState(createRepeatFilter);
  const [result, setResult] = useState<ShownResult>();
  const [resultCount, setResultCount] = useState(0);
  const [isPassRepeated, setIsPassRepeated] = useState(false);
  const isCorrecting = useRef(false);
  const remainderAdmittedAtMs = useRef(0);
  const heldGuestId = useRef<string | undefined>(undefined);

  // A result must not be shown in the words of another checkpoint.
  const [resultCheckpoint, setResultCheckpoint] = useState(checkpoint);
  if (resultCheckpoint.id !== checkpoint.id || resultCheckpoint.kind !== checkpoint.kind) {
    setResultCheckpoint(checkpoint);
    setResult(undefined);
  }

  useEffect(() => {
    const timer = setTimeout(() => setResult(undefined), resultTimeoutMs);
    return () => clearTimeout(timer);
  }, [result]);

  useEffect(() => {
    heldGuestId.current = result?.kind === 'admitted' ? result.scan.guestId : undefined;
    const timer = setTimeout(() => (heldGuestId.current = undefined), admissionHoldMs);
    return () => clearTimeout(timer);
  }, [result]);

  function showRepeatedPass() {
    setIsPassRepeated(true);
    playVibration(resultAppearances.duplicate.pulseCount);
  }

  function showResult(newResult: ShownResult) {
    if (newResult.kind === 'duplicate' && newResult.guestId === heldGuestId.current) {
      showRepeatedPass();
      return;
    }
    setIsPassRepeated(false);
    setResult(newResult);
    setResultCount(count => count + 1);
    playVibration(resultAppearances[newResult.kind].pulseCount);
  }

  function showOutcome(attempt: Promise<ScanResult>) {
    return attempt.then(showResult, () => showResult({kind: 'not_saved'}));
  }

  function readPass(code: string) {
    // A `re_entry` checkpoint has no duplicates, and would record the held pass as another visit.
    const heldVisitorId = checkpoint.kind === 're_entry' && heldGuestId.current;
    if (heldVisitorId && heldVisitorId === processor.findGuestId(code)) {
      showRepeatedPass();
    } else {
      showOutcome(processor.scanPass(code));
    }
  }

  function readCode(code: string) {
    if (!isNewCode(`${checkpoint.id}:${code}`)) {
      return;
    }
    if (!isLinkCode(code)) {
      readPass(code);
    } else if (link.joinByCode(code)) {
      setResult(undefined);
      playVibration(1);
    } else {
      showResult({kind: 'foreign_link'});
    }
  }

  /**
   * Ignores a second tap while the first is being stored, because it refers to a replaced scan.
   * It also ignores one that lands on Undo, which appears where "Admit the remaining" was.
   */
  async function correctResult(applyCorrection: () => Promise<void>) {
    const isDoubleTap = Math.abs(Date.now() - remainderAdmittedAtMs.current) < doubleTapWindowMs;
    if (!isCorrecting.current && !isDoubleTap) {
      isCorrecting.current = true;
      await applyCorrection().catch(showErrorToast);
      isCorrecting.current = false;
    }
  }

  function admitGuest(guest: ScannerGuest) {
    heldGuestId.current = undefined;
    return showOutcome(processor.admitGuest(guest));
  }

  function admitWalkIn(guest: ScannerGuest) {
    heldGuestId.current = undefined;
    return showOutcome(processor.admitWalkIn(guest));
  }

  function undoResult(saveUndo: () => Promise<void>) {
    return correctResult(async () => {
      await saveUndo();
      setResult(undefined);
      showSuccessToast(t('scanner.undone', {context: checkpoint.kind}));
    });
  }

  return {
    processor,
    checkpoint,
    result,
    resultCount,
    isPassRepeated,
    readCode,
    getCorrectedTime: () => checkIns.getCorrectedTime(),
    listInvitedSubEvents: (guest: ScannerGuest) =>
      checkIns.list.listSubEvents().filter(subEvent => isInvitedTo(guest, subEvent)),
    clearResult: () => setResult(undefined),
    admitGuest,
    admitWalkIn,
    admitRemaining: (guestId: string) =>
      correctResult(async () => {
        await showOutcome(processor.admitRemaining(guestId));
        remainderAdmittedAtMs.current = Date.now();
      }),
    changeAdmittedCount: (admitted: AdmittedResult, count: number) =>
      correctResult(async () => {
        setResult(await processor.changeAdmittedCount(admitted, count));
        setIsPassRepeated(false);
      }),
    undoAdmission: ({scan}: AdmittedResult) => undoResult(() => processor.undoScan(scan)),
    undoCheckIn: (guestId: string) => undoResult(() => processor.undoCheckIn(guestId)),
  };
}
