import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/layout/Card';
import {AmountStatus} from '../../components/lists/AmountStatus';
import {ListRow} from '../../components/lists/ListRow';
import type {OrderCopy} from '../../db/savedOrders';
import {formatNaira} from '../../utils/money';
import {formatOrderNumber, statusTones, summarizeLines} from '../Shop/orderLabels';
import {OrderStatusChip} from '../Shop/OrderStatusChip';
import {ProductThumbnail} from '../Shop/ProductArt';

export function OwnOrderRow({order, eventTitle}: {order: OrderCopy['order']; eventTitle?: string}) {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const [firstLine] = order.lines;
  return (
    <Card hasRows>
      <ListRow
        overline={eventTitle}
        title={formatOrderNumber(order)}
        caption={summarizeLines(order.lines)}
        avatar={firstLine && <ProductThumbnail imageUrl={firstLine.imageUrl} />}
        trailing={
          order.status === 'owing' ? (
            <AmountStatus
              amount={formatNaira(order.owedKobo)}
              label={t('shop.statuses.owing')}
              tone={statusTones.owing}
            />
          ) : (
            <OrderStatusChip status={order.status} />
          )
        }
        onPress={() => navigate('BuyerOrder', {token: order.token})}
      />
    </Card>
  );
}
