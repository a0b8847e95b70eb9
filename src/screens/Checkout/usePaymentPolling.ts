import {useCallback, useEffect, useRef, useState} from 'react';
import {useIsAppActive} from '../../api/connectivity';
import {usePayment} from '../../api/payments';
import {omitEarlierDecline} from './paymentOutcome';

const pollIntervalMs = 2000;
const slowPollIntervalMs = 15_000;
const pollTimeoutMs = 2 * 60 * 1000;

/** Polls quickly for two minutes after each `startPolling` and each return from another app, then slowly. */
export function usePaymentPolling(paymentId: string, startsAtOnce: boolean) {
  const [period, setPeriod] = useState(() => (startsAtOnce ? createPeriod() : undefined));
  const {data, dataUpdatedAt, refetch} = usePayment(paymentId, {
    isEnabled: period !== undefined,
    pollIntervalMs: period?.hasTimedOut ? slowPollIntervalMs : pollIntervalMs,
  });

  const startPolling = useCallback(
    ({isAfterAttempt} = {isAfterAttempt: false}) => {
      setPeriod(createPeriod(isAfterAttempt));
      refetch();
    },
    [refetch],
  );
  useAppResume(startPolling);

  useEffect(() => {
    if (!period || period.hasTimedOut) {
      return;
    }
    const timer = setTimeout(() => setPeriod({...period, hasTimedOut: true}), pollTimeoutMs);
    return () => clearTimeout(timer);
  }, [period]);

  const attemptedAt = period?.isAfterAttempt ? period.startedAt : undefined;
  const isCurrent = data?.status === 'succeeded' || (period && dataUpdatedAt >= period.startedAt);
  return {
    payment: isCurrent ? omitEarlierDecline({data, dataUpdatedAt}, attemptedAt) : undefined,
    hasTimedOut: period?.hasTimedOut ?? false,
    startPolling,
  };
}

function createPeriod(isAfterAttempt = false) {
  return {startedAt: Date.now(), isAfterAttempt, hasTimedOut: false};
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
