import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {showErrorToast, showSuccessToast} from '../../components/overlays/Toast';
import type {SelectableCheckpoint} from '../../db/checkpoint';
import {getScannedId, type Scan} from '../../db/scan';
import type {GateLink} from '../../sync/lan/GateLink';
import {isLinkCode} from '../../sync/lan/linkCode';
import {createRepeatFilter} from './repeatFilter';
import {resultAppearances, type Failure, type ResultKind} from './result/resultAppearance';
import {playVibration} from './vibration';

/** For this long after green appears or changes, its own code does not replace it with amber. */
export const admissionHoldMs = 10_000;

/** Holds the result on screen for `timeoutMs`. Only a green result has a `scan`. */
export function useResultDisplay<Result extends {kind: ResultKind; scan?: Scan}>(
  link: GateLink,
  checkpoint: SelectableCheckpoint,
  timeoutMs: number,
) {
  const {t} = useTranslation();
  const [isNewCode] = useState(createRepeatFilter);
  const [result, setResult] = useState<Result | Failure>();
  const [resultCount, setResultCount] = useState(0);
  const [isRepeated, setIsRepeated] = useState(false);
  const isCorrecting = useRef(false);
  const heldId = useRef<string | undefined>(undefined);

  // A result must not be shown in the words of another checkpoint.
  const [resultCheckpoint, setResultCheckpoint] = useState(checkpoint);
  if (resultCheckpoint.id !== checkpoint.id || resultCheckpoint.kind !== checkpoint.kind) {
    setResultCheckpoint(checkpoint);
    setResult(undefined);
  }

  useEffect(() => {
    const timer = setTimeout(() => setResult(undefined), timeoutMs);
    return () => clearTimeout(timer);
  }, [result, timeoutMs]);

  useEffect(() => {
    const scan = result && 'scan' in result ? result.scan : undefined;
    heldId.current = scan && getScannedId(scan);
    const timer = setTimeout(() => (heldId.current = undefined), admissionHoldMs);
    return () => clearTimeout(timer);
  }, [result]);

  function showResult(newResult: Result | Failure) {
    setIsRepeated(false);
    setResult(newResult);
    setResultCount(count => count + 1);
    playVibration(resultAppearances[newResult.kind].pulseCount);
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
    result,
    resultCount,
    isRepeated,
    showResult,
    correctResult,
    clearResult: () => setResult(undefined),
    isHeld: (scannedId?: string) => scannedId !== undefined && scannedId === heldId.current,
    releaseHold() {
      heldId.current = undefined;
    },
    /** Changes the result in place, without a vibration. */
    updateResult(newResult: Result) {
      setResult(newResult);
      setIsRepeated(false);
    },
    showRepeat() {
      setIsRepeated(true);
      playVibration(resultAppearances.duplicate.pulseCount);
    },
    showUndone() {
      setResult(undefined);
      showSuccessToast(t('scanner.undone', {context: checkpoint.kind}));
    },
    /** Calls `scanCode` for a code that has just come into view, unless it links gates. */
    readCode(code: string, scanCode: (code: string) => void) {
      if (!isNewCode(`${checkpoint.id}:${code}`)) {
        return;
      }
      if (!isLinkCode(code)) {
        scanCode(code);
      } else if (link.joinByCode(code)) {
        setResult(undefined);
        playVibration(1);
      } else {
        showResult({kind: 'foreign_link'});
      }
    },
  };
}
