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
