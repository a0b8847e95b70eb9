import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Schemas} from '../../../api/types';
import {Avatar} from '../../../components/graphics/Avatar';
import {AmountStatus} from '../../../components/lists/AmountStatus';
import {ListRow} from '../../../components/lists/ListRow';
import {Text} from '../../../components/text/Text';
import {formatNaira} from '../../../utils/money';
import {joinDetails} from '../../../utils/text';
import {formatOrderNumber, getBuyerName, statusTones, summarizeLines} from '../orderLabels';
import {OrderStatusChip} from '../OrderStatusChip';

export function OrderRow({order}: {order: Schemas['ShopOrder']}) {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const name = getBuyerName(order);
  const overline = joinDetails(
    order.status === 'owing' && order.collectedAt && t('shop.orders.collectedOwing'),
    order.handBackKobo > 0 && t('shop.handBack.due', {amount: formatNaira(order.handBackKobo)}),
  );
  return (
    <ListRow
      overline={overline}
      title={name}
      caption={summarizeLines(order.lines, '\n') || formatOrderNumber(order)}
      avatar={<Avatar name={name} />}
      trailing={<OrderAmount order={order} />}
      onPress={() => navigate('OrderDetails', {eventId: order.eventId, orderId: order.id})}
    />
  );
}

function OrderAmount({order: {status, totalKobo, owedKobo}}: {order: Schemas['ShopOrder']}) {
  const {t} = useTranslation();
  const total = formatNaira(totalKobo);
  if (status === 'cancelled') {
    return <OrderStatusChip status={status} />;
  }
  if (status !== 'owing') {
    return (
      <AmountStatus
        amount={total}
        label={t(`shop.statuses.${status}`)}
        tone={statusTones[status]}
      />
    );
  }
  return (
    <View>
      <Text variant="bodyLarge" weight="semibold" color="warning" align="right" isNumeric>
        {formatNaira(owedKobo)}
      </Text>
      <Text variant="caption" color="textSecondary" align="right">
        {t('shop.orders.owedOfTotal', {total})}
      </Text>
    </View>
  );
}
