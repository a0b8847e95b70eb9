import {focusManager} from '@tanstack/react-query';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {useDevice} from '../../context/services';
import type {CheckInStore} from '../../sync/CheckInStore';
import {GateLink} from '../../sync/lan/GateLink';

/** Runs the gate's link, if linking is on, for as long as the caller is mounted. */
export function useGateLink(checkIns: CheckInStore): GateLink {
  const {sockets} = useDevice();
  const [link] = useState(() => new GateLink(checkIns, sockets));

  useEffect(() => {
    link.resumeLink();
    const unsubscribe = focusManager.subscribe(
      isAppActive => isAppActive && link.restartEndpoint(),
    );
    return () => {
      unsubscribe();
      link.suspendLink();
    };
  }, [link]);

  return link;
}

/** Returns undefined while linking is off. */
export function useLinkStatusText(link: GateLink): string | undefined {
  const {t} = useTranslation();
  const {settings, gateCount, isServerUnreachable} = useStore(link.store);
  if (!settings) {
    return undefined;
  }
  if (isServerUnreachable) {
    return t('scanner.link.unreachable');
  }
  if (gateCount > 1) {
    return t(link.isPartial ? 'scanner.link.partlyLinked' : 'scanner.link.linked', {gateCount});
  }
  return gateCount === 1 ? t('scanner.link.waiting') : t('scanner.link.connecting');
}
