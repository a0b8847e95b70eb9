import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../../api/types';
import {Text} from '../../../components/text/Text';

/** Says whether the server will tell the buyer about a change to `order`. */
export function BuyerMessageNote({order}: {order: Schemas['ShopOrder']}) {
  const {t} = useTranslation();
  return (
    <Text variant="caption" color="textSecondary">
      {t(order.buyerPhone || order.buyerEmail ? 'shop.buyer.notified' : 'shop.buyer.notNotified')}
    </Text>
  );
}
