import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/buttons/Button';
import {Avatar} from '../../../components/graphics/Avatar';
import {StatusChip} from '../../../components/indicators/StatusChip';
import {ListRow} from '../../../components/lists/ListRow';
import type {ScannerOrder} from '../../../db/OrderList';
import type {OrderProcessor} from '../../../sync/OrderProcessor';
import {OrderStatusChip} from '../../Shop/OrderStatusChip';
import {formatBuyerName, formatOrderDetails} from './orderText';

interface OrderMatchRowProps {
  processor: OrderProcessor;
  order: ScannerOrder;
  onSelect: () => void;
}

export function OrderMatchRow({processor, order, onSelect}: OrderMatchRowProps) {
  const {t} = useTranslation();
  const {kind} = processor.decideOrder(order.id);
  const name = formatBuyerName(order);
  const rowProps = {
    title: name,
    caption: formatOrderDetails(order),
    avatar: <Avatar name={name} />,
  };

  if (kind === 'collectable') {
    const handOverButton = (
      <Button
        label={t('scanner.orders.handOver')}
        accessibilityLabel={t('scanner.orders.handOverOrder', {number: order.number})}
        size="small"
        onPress={onSelect}
      />
    );
    return <ListRow {...rowProps} action={handOverButton} />;
  }
  const chip =
    kind === 'owing' || kind === 'collected' || kind === 'cancelled' ? (
      <OrderStatusChip status={kind} />
    ) : (
      <StatusChip tone="error" label={t('scanner.gates.closed')} />
    );
  return <ListRow {...rowProps} trailing={chip} onPress={onSelect} />;
}
