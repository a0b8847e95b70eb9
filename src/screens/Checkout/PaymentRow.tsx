import {useIsFocused} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {usePayment} from '../../api/payments';
import type {Schemas} from '../../api/types';
import {IconBadge} from '../../components/graphics/IconBadge';
import {AmountStatus} from '../../components/lists/AmountStatus';
import {ListRow} from '../../components/lists/ListRow';
import type {Tone} from '../../constants/colors';
import {formatDateTime} from '../../utils/dates';
import {joinDetails} from '../../utils/text';
import {formatPrice} from '../Tickets/formatPrice';
import {sourceBadges} from '../Wallet/transactionAppearance';
import {getPaymentOutcome, type PaymentOutcome} from './paymentOutcome';

const pollIntervalMs = 30_000;

const outcomeTones: Record<PaymentOutcome, Tone> = {
  checking: 'warning',
  unconfirmed: 'warning',
  unfinished: 'neutral',
  declined: 'error',
  returned: 'neutral',
  refunded: 'neutral',
  paid: 'success',
};

export function PaymentRow({payment, onPress}: {payment: Schemas['Payment']; onPress: () => void}) {
  const {t} = useTranslation();
  // The list holds the stored state, and reading one payment asks Paystack.
  const isUnconfirmed = payment.status !== 'succeeded';
  const {data: current = payment} = usePayment(payment.id, {
    isEnabled: useIsFocused() && isUnconfirmed,
    pollIntervalMs,
  });
  const outcome = getPaymentOutcome(isUnconfirmed ? current : payment);
  return (
    <ListRow
      title={payment.eventTitle}
      caption={joinDetails(t(`checkout.kinds.${payment.kind}`), formatDateTime(payment.createdAt))}
      avatar={<IconBadge {...sourceBadges[payment.kind]} />}
      trailing={
        <AmountStatus
          amount={formatPrice(payment.amountKobo)}
          label={t(`checkout.list.outcomes.${outcome}`)}
          tone={outcomeTones[outcome]}
        />
      }
      onPress={onPress}
    />
  );
}
