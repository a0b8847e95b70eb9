import {useTranslation} from 'react-i18next';
import {Button} from '../../components/buttons/Button';
import {TextButton} from '../../components/buttons/TextButton';
import type {PaymentOutcome} from './paymentOutcome';

interface PaymentActionsProps {
  outcome: PaymentOutcome;
  /** Lets the payer pay. It is absent when there is no way to. */
  onPay?: () => void;
  onCheck: () => void;
  onLeave: () => void;
}

const payLabelKeys = {
  unfinished: 'checkout.actions.continuePaying',
  declined: 'checkout.actions.tryAgain',
  returned: 'checkout.actions.payAgain',
} as const;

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
    case 'returned':
      return (
        <>
          {onPay && <Button label={t(payLabelKeys[outcome])} requiresNetwork onPress={onPay} />}
          <TextButton label={t('checkout.actions.leave')} onPress={onLeave} />
        </>
      );
    case 'refunded':
    case 'paid':
      return <Button label={t('common.done')} onPress={onLeave} />;
  }
}
