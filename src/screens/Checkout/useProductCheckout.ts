import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {usePayment} from '../../api/payments';
import type {Schemas} from '../../api/types';
import {useCurrentUser, useDevice} from '../../context/services';
import {openOwnPaymentIds} from '../../db/ownPaymentIds';
import {openPendingPayment, type PendingPayment} from '../../db/pendingPayments';
import {omitEarlierDecline} from './paymentOutcome';
import {usePendingPayments} from './usePendingPayments';

const pollIntervalMs = 5000;
const dismissedPollIntervalMs = 30_000;

export interface ProductCheckout {
  /** The product's latest checkout, whose reservation the next one takes over. */
  previousPaymentId?: string;
  payment?: Schemas['Payment'];
  /** That checkout, while it may have taken money that the payer has not seen arrive. */
  unresolved?: PendingPayment;
  /** Whether the payer has seen this screen's checkout succeed, and has come back. */
  isComplete: boolean;
  openCheckout: (checkout: Schemas['Checkout']) => Promise<void>;
}

/** Opens the checkouts of one product and follows the latest, also after a restart. */
export function useProductCheckout(productId: string): ProductCheckout {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const {storage, secureStorage} = useDevice();
  const userId = useCurrentUser().id;
  const [startedId, setStartedId] = useState<string>();
  const pending = usePendingPayments().find(candidate =>
    startedId ? candidate.paymentId === startedId : candidate.productId === productId,
  );
  const previousPaymentId = startedId ?? pending?.paymentId;
  const query = usePayment(previousPaymentId ?? '', {
    isEnabled: isFocused && previousPaymentId !== undefined,
    pollIntervalMs: pending?.isDismissed ? dismissedPollIntervalMs : pollIntervalMs,
  });
  const payment = omitEarlierDecline(query, pending?.isSubmitted ? pending.updatedAt : undefined);

  async function openCheckout(checkout: Schemas['Checkout']) {
    const record = openPendingPayment(storage, userId, checkout.paymentId);
    // A phone whose storage is full can still pay.
    await Promise.all([
      record.write({...checkout, productId, isSubmitted: false, updatedAt: Date.now()}),
      openOwnPaymentIds(secureStorage, userId).addId(checkout.paymentId),
    ]).catch(console.warn);
    navigation.navigate('Checkout', checkout);
    setStartedId(checkout.paymentId);
  }

  return {
    previousPaymentId,
    payment,
    unresolved: pending && mayHaveTakenMoney(pending, payment) ? pending : undefined,
    isComplete: isFocused && !pending && payment?.status === 'succeeded',
    openCheckout,
  };
}

function mayHaveTakenMoney(pending: PendingPayment, payment?: Schemas['Payment']): boolean {
  if (payment?.isInProgress || payment?.status === 'succeeded') {
    return true;
  }
  return !pending.isDismissed && (pending.isSubmitted || !payment);
}
