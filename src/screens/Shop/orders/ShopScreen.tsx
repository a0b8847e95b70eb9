import Share2 from 'lucide-react-native/icons/share-2';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useEvent} from '../../../api/events';
import {useShopTotals} from '../../../api/shop';
import type {Schemas} from '../../../api/types';
import {SegmentedControl} from '../../../components/inputs/SegmentedControl';
import {Header} from '../../../components/layout/Header';
import {QueryScreen} from '../../../components/states/QueryScreen';
import type {ScreenProps} from '../../../navigation/types';
import {toPluralValues} from '../../Guests/guestLabels';
import {getShopActions} from '../allowedActions';
import {ShareShopSheet} from '../ShareShopSheet';
import {NoOrdersView} from './NoOrdersView';
import {OrdersView} from './OrdersView';
import {QuantitiesView} from './QuantitiesView';

export function ShopScreen({route}: ScreenProps<'Shop'>) {
  const {eventId, filter} = route.params;
  const eventQuery = useEvent(eventId);
  const totalsQuery = useShopTotals(eventId);
  return (
    <QueryScreen query={eventQuery}>
      {event => (
        <QueryScreen query={totalsQuery}>
          {totals => <Shop event={event} totals={totals} initialFilter={filter} />}
        </QueryScreen>
      )}
    </QueryScreen>
  );
}

interface ShopProps {
  event: Schemas['Event'];
  totals: Schemas['ShopTotals'];
  initialFilter?: Schemas['ShopOrderFilter'];
}

function Shop({event, totals, initialFilter}: ShopProps) {
  const {t} = useTranslation();
  const [tab, setTab] = useState<'orders' | 'quantities'>('orders');
  const [isSharing, setIsSharing] = useState(false);
  const hasOrders = totals.orderCount + totals.cancelledCount > 0;
  const shareAction = {
    icon: Share2,
    label: t('shop.share.title'),
    onPress: () => setIsSharing(true),
  };

  const header = (
    <Header
      title={t('shop.orders.title')}
      caption={event.title}
      actions={getShopActions(event).canShare ? [shareAction] : []}
    />
  );
  const tabs = (
    <SegmentedControl
      options={[
        {value: 'orders', label: t('shop.orders.count', toPluralValues(totals.orderCount))},
        {value: 'quantities', label: t('shop.quantities.title')},
      ]}
      value={tab}
      onChange={setTab}
    />
  );

  return (
    <>
      {!hasOrders && <NoOrdersView event={event} shareAction={shareAction} />}
      {hasOrders && tab === 'orders' && (
        <OrdersView
          event={event}
          totals={totals}
          initialFilter={initialFilter}
          header={header}
          tabs={tabs}
        />
      )}
      {hasOrders && tab === 'quantities' && (
        <QuantitiesView event={event} header={header} tabs={tabs} />
      )}
      {isSharing && <ShareShopSheet event={event} onClose={() => setIsSharing(false)} />}
    </>
  );
}
