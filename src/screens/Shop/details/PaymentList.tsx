import {useNavigation} from '@react-navigation/native';
import Banknote from 'lucide-react-native/icons/banknote';
import Landmark from 'lucide-react-native/icons/landmark';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Wallet from 'lucide-react-native/icons/wallet';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Schemas} from '../../../api/types';
import {Button} from '../../../components/buttons/Button';
import {IconBadge} from '../../../components/graphics/IconBadge';
import {StatusChip} from '../../../components/indicators/StatusChip';
import {DividedRows} from '../../../components/layout/Divider';
import {SectionHeader} from '../../../components/layout/SectionHeader';
import {ListRow} from '../../../components/lists/ListRow';
import {Text} from '../../../components/text/Text';
import {formatDate} from '../../../utils/dates';
import {formatNaira} from '../../../utils/money';
import {getFirstName, joinDetails} from '../../../utils/text';
import {VoidPaymentSheet} from './VoidPaymentSheet';

type Payment = Schemas['OrderPayment'];

const methodIcons = {online: Wallet, cash: Banknote, transfer: Landmark};

export function PaymentList({
  details,
  canVoid,
}: {
  details: Schemas['ShopOrderDetails'];
  canVoid: boolean;
}) {
  const {t} = useTranslation();
  const {order, payments, refunds} = details;
  const [paymentToVoid, setPaymentToVoid] = useState<Payment>();
  const isVoidable = ({method, voidedAt, handedBackKobo}: Payment) =>
    canVoid && method !== 'online' && !voidedAt && !handedBackKobo;
  return (
    <View>
      <SectionHeader title={t('shop.payments.title')} />
      {payments.length === 0 && <Text color="textSecondary">{t('shop.payments.empty')}</Text>}
      <DividedRows>
        {payments.map(payment => (
          <PaymentRow
            key={payment.id}
            payment={payment}
            onVoid={isVoidable(payment) ? () => setPaymentToVoid(payment) : undefined}
          />
        ))}
        {refunds.map((refund, index) => (
          <RefundRow key={index} eventId={order.eventId} refund={refund} />
        ))}
      </DividedRows>
      {paymentToVoid && (
        <VoidPaymentSheet
          order={order}
          payment={paymentToVoid}
          onClose={() => setPaymentToVoid(undefined)}
        />
      )}
    </View>
  );
}

function PaymentRow({payment, onVoid}: {payment: Payment; onVoid?: () => void}) {
  const {t} = useTranslation();
  const {method, recordedByName} = payment;
  const isVoided = payment.voidedAt !== undefined;
  const title = t(`shop.payments.summaries.${method}`, {amount: formatNaira(payment.amountKobo)});
  return (
    <ListRow
      title={title}
      titleColor={isVoided ? 'textSecondary' : undefined}
      caption={joinDetails(
        formatDate(payment.receivedAt),
        recordedByName && t('shop.payments.recordedBy', {name: getFirstName(recordedByName)}),
        payment.voidReason,
        payment.handedBackKobo > 0 &&
          t('shop.handBack.done', {amount: formatNaira(payment.handedBackKobo)}),
      )}
      avatar={<IconBadge icon={methodIcons[method]} tone={isVoided ? 'neutral' : 'success'} />}
      trailing={isVoided && <StatusChip label={t('shop.void.done')} tone="neutral" />}
      action={
        onVoid && (
          <Button
            label={t('shop.void.open')}
            accessibilityLabel={t('shop.void.openLabel', {payment: title})}
            variant="outline"
            size="small"
            requiresNetwork
            onPress={onVoid}
          />
        )
      }
    />
  );
}

function RefundRow({
  eventId,
  refund: {amountKobo, status},
}: {
  eventId: string;
  refund: Schemas['PaymentRefund'];
}) {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const isOwed = status === 'awaiting_funds' || status === 'failed';
  return (
    <ListRow
      title={t('shop.payments.refund', {amount: formatNaira(amountKobo)})}
      caption={t(`shop.payments.refundStatuses.${status}`)}
      captionColor={isOwed ? 'error' : undefined}
      avatar={<IconBadge icon={Undo2} tone={isOwed ? 'error' : 'neutral'} />}
      hasChevron={isOwed}
      onPress={isOwed ? () => navigate('OwedRefunds', {eventId}) : undefined}
    />
  );
}
