import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSetHidden, type HidingTarget} from '../../api/board';
import {showSuccessToast} from '../../components/overlays/Toast';

const undoTimeoutMs = 20_000;

export interface Hiding {
  eventId: string;
  /** What was hidden last, for undoTimeoutMs or until it is restored. */
  lastHidden?: HidingTarget;
  isPending: boolean;
  hideTarget: (target: HidingTarget) => void;
  restoreTarget: (target: HidingTarget) => void;
}

export function useHiding(eventId: string): Hiding {
  const {t} = useTranslation();
  const setHidden = useSetHidden(eventId);
  const [lastHidden, setLastHidden] = useState<HidingTarget>();

  useEffect(() => {
    const timer = setTimeout(() => setLastHidden(undefined), undoTimeoutMs);
    return () => clearTimeout(timer);
  }, [lastHidden]);

  function confirmRestoration() {
    setLastHidden(undefined);
    showSuccessToast(t('board.hiding.restored'));
  }

  return {
    eventId,
    lastHidden,
    isPending: setHidden.isPending,
    hideTarget: target =>
      setHidden.mutate({target, hidden: true}, {onSuccess: () => setLastHidden(target)}),
    restoreTarget: target =>
      setHidden.mutate({target, hidden: false}, {onSuccess: confirmRestoration}),
  };
}
