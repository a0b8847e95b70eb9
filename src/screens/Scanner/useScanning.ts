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
  const isCorrecting = useRef(false);

  useEffect(() => {
    const timer = setTimeout(() => setResult(undefined), resultTimeoutMs);
    return () => clearTimeout(timer);
  }, [result]);

  function showResult(newResult: ShownResult) {
    setResult(newResult);
    setResultCount(count => count + 1);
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

  /** Ignores a second tap while the first is being stored, because it refers to a replaced scan. */
  async function correctResult(applyCorrection: () => Promise<void>) {
    if (!isCorrecting.current) {
      isCorrecting.current = true;
      await applyCorrection().catch(showErrorToast);
      isCorrecting.current = false;
    }
  }

  return {
    processor,
    result,
    resultCount,
    readCode,
    getCorrectedTime: () => checkIns.getCorrectedTime(),
    clearResult: () => setResult(undefined),
    admitGuest: (guest: ScannerGuest) => showOutcome(processor.admitGuest(guest)),
    admitRemaining: (guestId: string) =>
      correctResult(() => showOutcome(processor.admitRemaining(guestId))),
    changeAdmittedCount: (admitted: AdmittedResult, count: number) =>
      correctResult(async () => setResult(await processor.changeAdmittedCount(admitted, count))),
    undoResult: (admitted: AdmittedResult) =>
      correctResult(async () => {
        await processor.undoScan(admitted.scan);
        setResult(undefined);
        showSuccessToast(t('scanner.undone'));
      }),
  };
}
