import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useEffect, useRef, useState} from 'react';
import {useCurrentUser, useDevice} from '../../context/services';
import {
  listPendingPayments,
  openPendingPayment,
  type PendingPayment,
} from '../../db/pendingPayments';
import type {CheckoutStep, StackRoutes} from '../../navigation/types';
import type {PaymentOutcome} from './paymentOutcome';

/** Reads the user's pending payments, newest first, whenever the screen gains focus. */
export function usePendingPayments(): PendingPayment[] {
  const {storage} = useDevice();
  const userId = useCurrentUser().id;
  const [pendingPayments, setPendingPayments] = useState<PendingPayment[]>([]);

  useFocusEffect(
    useCallback(() => {
      listPendingPayments(storage, userId).then(setPendingPayments, console.warn);
    }, [storage, userId]),
  );
  return pendingPayments;
}

export function buildResumeParams({
  paymentId,
  checkoutUrl,
  isSubmitted,
}: PendingPayment): StackRoutes['Checkout'] {
  return {paymentId, checkoutUrl, initialStep: isSubmitted ? 'submitted' : 'closed'};
}

/** Stores what the payer has seen of a checkout, so that Home and its form can tell them the rest. */
export function usePendingPaymentRecord(
  {paymentId, checkoutUrl}: StackRoutes['Checkout'],
  step: CheckoutStep,
  outcome: PaymentOutcome,
): void {
  const {storage} = useDevice();
  const userId = useCurrentUser().id;
  const lastUpdate = useRef(Promise.resolve());
  const hasSucceeded = outcome === 'paid' || outcome === 'refunded';
  const isDismissed = outcome !== 'checking' && outcome !== 'unconfirmed';
  const isSubmitted = step === 'submitted';

  useEffect(() => {
    const record = openPendingPayment(storage, userId, paymentId);
    const changes = {paymentId, checkoutUrl, isSubmitted, isDismissed, updatedAt: Date.now()};
    const updateRecord = async () =>
      hasSucceeded ? record.remove() : record.write({...(await record.read()), ...changes});
    // A phone whose storage is full can still pay.
    lastUpdate.current = lastUpdate.current.then(updateRecord).catch(console.warn);
  }, [storage, userId, paymentId, checkoutUrl, hasSucceeded, isSubmitted, isDismissed]);
}
