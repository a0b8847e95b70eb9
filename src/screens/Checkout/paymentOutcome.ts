import type {Schemas} from '../../api/types';
import type {CheckoutStep} from '../../navigation/types';

export type PaymentOutcome =
  | 'checking'
  | 'unconfirmed'
  | 'unfinished'
  | 'declined'
  | 'returned'
  | 'refunded'
  | 'paid';

/** The server asks Paystack about a payment at most once in this time. */
const verifyIntervalMs = 5000;

/** The defaults describe a payment outside its checkout. */
export function getPaymentOutcome(
  payment: Schemas['Payment'] | undefined,
  step: CheckoutStep = 'closed',
  hasTimedOut = true,
): PaymentOutcome {
  if (payment?.status === 'succeeded') {
    return payment.refunds.length > 0 ? 'refunded' : 'paid';
  }
  if (payment?.status === 'failed' && step !== 'paying') {
    return payment.returnReason ? 'returned' : 'declined';
  }
  if (payment && !payment.isInProgress && step === 'closed') {
    return 'unfinished';
  }
  return hasTimedOut ? 'unconfirmed' : 'checking';
}

/** The server withholds the checkout of an unpaid payment that it would refund, as after a cancellation. */
export function isCheckoutClosed(payment?: Schemas['Payment']): boolean {
  return payment !== undefined && payment.status !== 'succeeded' && !payment.checkoutUrl;
}

/** Returns the query's payment, unless its decline can be older than the attempt at `attemptedAt`. */
export function omitEarlierDecline(
  {data, dataUpdatedAt}: {data?: Schemas['Payment']; dataUpdatedAt: number},
  attemptedAt: number | undefined,
): Schemas['Payment'] | undefined {
  const isDeclined = data?.status === 'failed' && !data.returnReason;
  const isEarlier = attemptedAt !== undefined && dataUpdatedAt < attemptedAt + verifyIntervalMs;
  return isDeclined && isEarlier ? undefined : data;
}
