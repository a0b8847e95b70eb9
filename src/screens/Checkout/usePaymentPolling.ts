import {useCallback, useEffect, useRef, useState} from 'react';
import {useIsAppActive} from '../../api/connectivity';
import {usePayment} from '../../api/payments';

const pollIntervalMs = 2000;
const slowPollIntervalMs = 15_000;
const pollTimeoutMs = 2 * 60 * 1000;
/** The server asks Paystack about a payment at most once in this time. */
const verifyIntervalMs = 5000;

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

  // An older answer can be the decline of an attempt that the payer has since repeated.
  const isDeclined = data?.status === 'failed' && !data.returnReason;
  const delayMs = isDeclined && period?.isAfterAttempt ? verifyIntervalMs : 0;
  const isCurrent =
    data?.status === 'succeeded' || (period && dataUpdatedAt >= period.startedAt + delayMs);
  return {
    payment: isCurrent ? data : undefined,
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
