import {useCallback, useEffect, useRef, useState} from 'react';
import {useIsAppActive} from '../../api/connectivity';
import {usePayment} from '../../api/payments';

const pollIntervalMs = 2000;
const pollTimeoutMs = 2 * 60 * 1000;

/** Polls a payment for two minutes after each `startPolling`, and after each return from another app. */
export function usePaymentPolling(paymentId: string, startsAtOnce: boolean) {
  const [period, setPeriod] = useState(() => (startsAtOnce ? createPeriod() : undefined));
  const isPolling = period !== undefined && !period.hasTimedOut;
  const {data, dataUpdatedAt, refetch} = usePayment(paymentId, {
    isEnabled: period !== undefined,
    pollIntervalMs: isPolling && pollIntervalMs,
  });

  const startPolling = useCallback(() => {
    setPeriod(createPeriod());
    refetch();
  }, [refetch]);
  useAppResume(startPolling);

  useEffect(() => {
    if (!period || period.hasTimedOut) {
      return;
    }
    const timer = setTimeout(() => setPeriod({...period, hasTimedOut: true}), pollTimeoutMs);
    return () => clearTimeout(timer);
  }, [period]);

  // An older answer can be the decline of an attempt that the payer has since repeated.
  const isCurrent = data?.status === 'succeeded' || (period && dataUpdatedAt >= period.startedAt);
  return {
    payment: isCurrent ? data : undefined,
    hasTimedOut: period?.hasTimedOut ?? false,
    startPolling,
  };
}

function createPeriod() {
  return {startedAt: Date.now(), hasTimedOut: false};
}

function useAppResume(onResume: () => void): void {
  const isAppActive = useIsAppActive();
  const wasAppActive = useRef(isAppActive);
  useEffect(() => {
    if (isAppActive && !wasAppActive.current) {
      onResume();
    }
    wasAppActive.current = isAppActive;
  }, [isAppActive, onResume]);
}
