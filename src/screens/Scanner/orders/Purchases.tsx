import {useTranslation} from 'react-i18next';
import type {ScannerOrder} from '../../../db/OrderList';
import type {CheckInStore} from '../../../sync/CheckInStore';
import {joinDetails} from '../../../utils/text';
import {OrderLines} from './OrderLines';

/** What the holder of a pass bought in the shop. */
export function Purchases({checkIns, orders}: {checkIns: CheckInStore; orders: ScannerOrder[]}) {
  const {t} = useTranslation();
  return orders.map(order => (
    <OrderLines
      key={order.id}
      checkIns={checkIns}
      order={order}
      caption={joinDetails(
        t('scanner.orders.bought', {number: order.number}),
        order.status === 'owing' && t('scanner.orders.boughtOwing'),
      )}
    />
  ));
}
