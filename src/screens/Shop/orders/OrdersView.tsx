import {useNavigation} from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Plus from 'lucide-react-native/icons/plus';
import ScanLine from 'lucide-react-native/icons/scan-line';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {findRestriction} from '../../../api/eventActions';
import {useShopOrders} from '../../../api/shop';
import type {Schemas} from '../../../api/types';
import {Button} from '../../../components/buttons/Button';
import {ButtonRow} from '../../../components/buttons/ButtonRow';
import {RestrictionNotice} from '../../../components/indicators/RestrictionNotice';
import {FilterPill} from '../../../components/inputs/FilterPill';
import {PillScroller} from '../../../components/inputs/PillScroller';
import {SearchField} from '../../../components/inputs/SearchField';
import {Screen} from '../../../components/layout/Screen';
import {PagedList} from '../../../components/lists/PagedList';
import {EmptyState} from '../../../components/states/EmptyState';
import {spacing} from '../../../constants/layout';
import {useDebouncedValue} from '../../../utils/useDebouncedValue';
import {useIsCompactWidth} from '../../../utils/useIsCompactWidth';
import {toPluralValues} from '../../Guests/guestLabels';
import {FlaggedOrdersNotice} from '../../Scanner/orders/FlaggedOrdersNotice';
import {getShopActions} from '../allowedActions';
import {OrderRow} from './OrderRow';
import {RemindOwingSheet} from './RemindOwingSheet';
import {TotalsCard} from './TotalsCard';

type Filter = Schemas['ShopOrderFilter'];

const allFilters: Filter[] = ['owing', 'paid', 'collected', 'cancelled'];

interface OrdersViewProps {
  event: Schemas['Event'];
  totals: Schemas['ShopTotals'];
  /** Defaults to the first filter that has an order. */
  initialFilter?: Filter;
  header: ReactNode;
  tabs: ReactNode;
}

export function OrdersView({event, totals, initialFilter, header, tabs}: OrdersViewProps) {
  const {t} = useTranslation();
  const isCompact = useIsCompactWidth();
  const hasOrders = (value: Filter) => totals[`${value}Count`] > 0;
  const [filter, setFilter] = useState(initialFilter ?? allFilters.find(hasOrders) ?? 'owing');
  const [searchText, setSearchText] = useState('');
  const [isReminding, setIsReminding] = useState(false);
  const search = useDebouncedValue(searchText.trim());
  // A search ignores the filter, because the user does not know the order's status yet.
  const orders = useShopOrders(event.id, search ? {search} : {filter});
  const isSearching = searchText !== '';
  // The error state needs the card's room to keep its Retry button in view.
  const hasFailed = orders.isError && !orders.data;
  const emptyKey = search ? 'search' : filter;

  const canRemind =
    !isSearching && filter === 'owing' && hasOrders('owing') && getShopActions(event).canRemind;
  const remindAction = {
    label: t('shop.remind.open', toPluralValues(totals.owingCount)),
    variant: 'outline',
    requiresNetwork: true,
    onPress: () => setIsReminding(true),
  } as const;
  const listHeader = (
    <>
      {tabs}
      <RestrictionNotice restriction={findRestriction(event, 'settle_orders')} />
      {!isSearching && <FlaggedOrdersNotice eventId={event.id} />}
      {!isSearching && !hasFailed && <TotalsCard totals={totals} themeColor={event.themeColor} />}
      <View style={styles.searchRow}>
        <View style={styles.search}>
          <SearchField
            label={t(isCompact ? 'shop.orders.shortSearch' : 'shop.orders.search')}
            value={searchText}
            onChange={setSearchText}
          />
        </View>
        {canRemind && isCompact && (
          <Button
            {...remindAction}
            label={t('shop.remind.send')}
            accessibilityLabel={remindAction.label}
            size="small"
          />
        )}
      </View>
      {!isSearching && (
        <PillScroller>
          {allFilters
            .filter(value => value !== 'cancelled' || hasOrders(value))
            .map(value => (
              <FilterPill
                key={value}
                label={t(`shop.statuses.${value}`)}
                count={totals[`${value}Count`]}
                isSelected={value === filter}
                onPress={() => setFilter(value)}
              />
            ))}
        </PillScroller>
      )}
    </>
  );
  const footer = (
    <>
      {canRemind && !isCompact && <Button {...remindAction} icon={MessageCircle} />}
      <MainActions event={event} />
    </>
  );

  return (
    <Screen header={header} footer={!isSearching && footer}>
      <PagedList
        query={orders}
        header={listHeader}
        renderItem={order => <OrderRow order={order} />}
        empty={
          <EmptyState
            illustration="gifts"
            title={t(`shop.orders.empty.${emptyKey}.title`)}
            message={t(`shop.orders.empty.${emptyKey}.message`)}
          />
        }
      />
      {isReminding && <RemindOwingSheet eventId={event.id} onClose={() => setIsReminding(false)} />}
    </Screen>
  );
}

function MainActions({event}: {event: Schemas['Event']}) {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const hasIcons = !useIsCompactWidth();
  const {canAddOrder, canScan} = getShopActions(event);
  return (
    <ButtonRow>
      {canAddOrder && (
        <Button
          label={t('shop.add.title')}
          icon={hasIcons ? Plus : undefined}
          variant={canScan ? 'outline' : 'primary'}
          requiresNetwork
          onPress={() => navigate('AddOrder', {eventId: event.id})}
        />
      )}
      {canScan && (
        <Button
          label={t('shop.orders.scan')}
          icon={hasIcons ? ScanLine : undefined}
          onPress={() => navigate('Scanner', {eventId: event.id, collectsOrders: true})}
        />
      )}
    </ButtonRow>
  );
}

const styles = StyleSheet.create({
  searchRow: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  search: {flex: 1},
});
