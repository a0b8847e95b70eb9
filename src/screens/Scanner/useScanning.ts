import {useEffect, useMemo, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {showErrorToast, showSuccessToast} from '../../components/overlays/Toast';
import {useCurrentUser} from '../../context/services';
import {ScanProcessor} from '../../sync/ScanProcessor';
import type {CheckInStore} from '../../sync/CheckInStore';
import type {GateLink} from '../../sync/lan/GateLink';
import {isLinkCode} from '../../sync/lan/linkCode';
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
export function useScanning(checkIns: CheckInStore, link: GateLink) {
  const {t} = useTranslation();
  const {displayName} = useCurrentUser();
  const processor = useMemo(
    () => new ScanProcessor(checkIns, displayName),
    [checkIns, displayName],
  );
  const [isNewCode] = useState(createRepeatFilter);
  const [result, setResult] = useState<ShownResult>();
  const [resultCount, setResultCount] = useState(0);
  const [isPassRepeated, setIsPassRepeated] = useState(false);
  const isCorrecting = useRef(false);
  const remainderAdmittedAtMs = useRef(0);
  const heldGuestId = useRef<string | undefined>(undefined);

  useEffect(() => {
    const timer = setTimeout(() => setResult(undefined), resultTimeoutMs);
    return () => clearTimeout(timer);
  }, [result]);

  useEffect(() => {
    heldGuestId.current = result?.kind === 'admitted' ? result.scan.guestId : undefined;
    const timer = setTimeout(() => (heldGuestId.current = undefined), admissionHoldMs);
    return () => clearTimeout(timer);
  }, [result]);

  function showResult(newResult: ShownResult) {
    const isHeld = newResult.kind === 'duplicate' && newResult.guestId === heldGuestId.current;
    setIsPassRepeated(isHeld);
    if (!isHeld) {
      setResult(newResult);
      setResultCount(count => count + 1);
    }
    playVibration(resultAppearances[newResult.kind].pulseCount);
  }

  function showOutcome(attempt: Promise<ScanResult>) {
    return attempt.then(showResult, () => showResult({kind: 'not_saved'}));
  }

  function readCode(code: string) {
    if (!isNewCode(code)) {
      return;
    }
    if (!isLinkCode(code)) {
      showOutcome(processor.scanPass(code));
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
      showSuccessToast(t('scanner.undone'));
    });
  }

  return {
    processor,
    result,
    resultCount,
    isPassRepeated,
    readCode,
    getCorrectedTime: () => checkIns.getCorrectedTime(),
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
