import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {usePayment} from '../../api/payments';
import {TextButton} from '../../components/buttons/TextButton';
import type {PendingPayment} from '../../db/pendingPayments';
import {PaymentNotice} from './PaymentNotice';
import {omitEarlierDecline} from './paymentOutcome';
import {buildResumeParams, usePendingPayments} from './usePendingPayments';

const pollIntervalMs = 30_000;

/** Lists the checkouts whose outcome the payer has not seen, for example because the app was closed. */
export function PendingPaymentBanner() {
  return usePendingPayments()
    .filter(pending => !pending.isDismissed)
    .map(pending => <PendingPaymentNotice key={pending.paymentId} pending={pending} />);
}

function PendingPaymentNotice({pending}: {pending: PendingPayment}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const query = usePayment(pending.paymentId, {isEnabled: useIsFocused(), pollIntervalMs});
  const payment = omitEarlierDecline(query, pending.isSubmitted ? pending.updatedAt : undefined);

  return (
    <PaymentNotice
      payment={payment}
      renderAction={tone => (
        <TextButton
          label={t('checkout.banner.view')}
          accessibilityLabel={t('checkout.banner.viewLabel')}
          color={tone}
          onPress={() => navigation.navigate('Checkout', buildResumeParams(pending))}
        />
      )}
    />
  );
}
