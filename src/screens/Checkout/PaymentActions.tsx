import {useTranslation} from 'react-i18next';
import {Button} from '../../components/buttons/Button';
import {TextButton} from '../../components/buttons/TextButton';
import type {PaymentOutcome} from './paymentOutcome';

interface PaymentActionsProps {
  outcome: PaymentOutcome;
  /** Reopens Paystack's page. It is absent when the checkout URL is unknown. */
  onPay?: () => void;
  onCheck: () => void;
  onLeave: () => void;
}

export function PaymentActions({outcome, onPay, onCheck, onLeave}: PaymentActionsProps) {
  const {t} = useTranslation();
  switch (outcome) {
    case 'checking':
      return onPay ? <TextButton label={t('checkout.actions.notPaid')} onPress={onPay} /> : null;
    case 'unconfirmed':
      return (
        <>
          <Button label={t('checkout.actions.checkAgain')} onPress={onCheck} />
          {onPay && <TextButton label={t('checkout.actions.notPaid')} onPress={onPay} />}
        </>
      );
    case 'unfinished':
    case 'declined':
      return (
        <>
          {onPay && (
            <Button
              label={t(
                outcome === 'declined'
                  ? 'checkout.actions.tryAgain'
                  : 'checkout.actions.continuePaying',
              )}
              requiresNetwork
              onPress={onPay}
            />
          )}
          <TextButton label={t('checkout.actions.leave')} onPress={onLeave} />
        </>
      );
    case 'refunded':
    case 'paid':
      return <Button label={t('common.done')} onPress={onLeave} />;
  }
}
