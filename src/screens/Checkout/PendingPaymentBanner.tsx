import {useFocusEffect, useIsFocused, useNavigation} from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import Undo2 from 'lucide-react-native/icons/undo-2';
import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {usePayment} from '../../api/payments';
import type {Schemas} from '../../api/types';
import {Notice} from '../../components/indicators/Notice';
import {TextButton} from '../../components/buttons/TextButton';
import {useCurrentUser, useDevice} from '../../context/services';
import {listPendingPayments, type PendingPayment} from '../../db/pendingPayments';
import {formatNaira} from '../../utils/money';
import {joinDetails} from '../../utils/text';

const pollIntervalMs = 30_000;

const appearances = {
  pending: {tone: 'warning', icon: Clock},
  succeeded: {tone: 'success', icon: CircleCheck},
  failed: {tone: 'error', icon: CircleAlert},
  returned: {tone: 'warning', icon: Undo2},
  refunded: {tone: 'warning', icon: Undo2},
} as const;

/** Lists the checkouts whose outcome the payer has not seen, for example because the app was closed. */
export function PendingPaymentBanner() {
  const {storage} = useDevice();
  const userId = useCurrentUser().id;
  const [pendingPayments, setPendingPayments] = useState<PendingPayment[]>([]);

  useFocusEffect(
    useCallback(() => {
      listPendingPayments(storage, userId).then(setPendingPayments, console.warn);
    }, [storage, userId]),
  );

  return pendingPayments.map(pending => <PaymentNotice key={pending.paymentId} {...pending} />);
}

function getBannerStatus(payment?: Schemas['Payment']): keyof typeof appearances {
  if (payment?.returnReason) {
    return 'returned';
  }
  return payment?.refunds.length ? 'refunded' : payment?.status ?? 'pending';
}

function PaymentNotice({paymentId, checkoutUrl, isSubmitted}: PendingPayment) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {data: payment} = usePayment(paymentId, {isEnabled: useIsFocused(), pollIntervalMs});
  const status = getBannerStatus(payment);
  const initialStep = isSubmitted ? 'submitted' : 'closed';

  return (
    <Notice
      {...appearances[status]}
      title={t(`checkout.banner.${status}`)}
      message={payment && joinDetails(formatNaira(payment.amountKobo), payment.eventTitle)}
      trailing={
        <TextButton
          label={t('checkout.banner.view')}
          accessibilityLabel={t('checkout.banner.viewLabel')}
          color={appearances[status].tone}
          onPress={() => navigation.navigate('Checkout', {paymentId, checkoutUrl, initialStep})}
        />
      }
    />
  );
}
