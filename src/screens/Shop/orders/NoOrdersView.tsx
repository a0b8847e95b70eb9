import {useNavigation} from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {findRestriction} from '../../../api/eventActions';
import {useProducts} from '../../../api/products';
import type {Schemas} from '../../../api/types';
import {Button, type ButtonProps} from '../../../components/buttons/Button';
import {ButtonRow} from '../../../components/buttons/ButtonRow';
import {RestrictionNotice} from '../../../components/indicators/RestrictionNotice';
import {Header} from '../../../components/layout/Header';
import {Screen} from '../../../components/layout/Screen';
import {ScrollContent} from '../../../components/layout/ScrollContent';
import {EmptyState} from '../../../components/states/EmptyState';
import {QueryState} from '../../../components/states/QueryState';
import {getShopActions} from '../allowedActions';
import {ProductSheet} from '../products/ProductSheet';
import {ShopIntroduction} from './ShopIntroduction';

interface NoOrdersViewProps {
  event: Schemas['Event'];
  shareAction: ButtonProps;
}

export function NoOrdersView({event, shareAction}: NoOrdersViewProps) {
  const {t} = useTranslation();
  const query = useProducts(event.id);
  const {canEditProducts, canShare} = getShopActions(event);
  const {navigate} = useNavigation();
  const [sheetState, setSheetState] = useState<'closed' | 'open' | 'saved'>('closed');
  const hasProducts = Boolean(query.data?.length);

  function closeProductSheet() {
    setSheetState('closed');
    if (sheetState === 'saved') {
      navigate('Products', {eventId: event.id});
    }
  }

  function renderContent() {
    if (hasProducts) {
      return (
        <EmptyState
          illustration="gifts"
          title={t('shop.noOrders.title')}
          message={t(canShare ? 'shop.noOrders.message' : 'shop.noOrders.closedMessage')}
          action={canShare ? shareAction : undefined}
        />
      );
    }
    if (canEditProducts) {
      return <ShopIntroduction />;
    }
    return (
      <EmptyState
        illustration="gifts"
        title={t('shop.noProducts.title')}
        message={t('shop.noProducts.message')}
      />
    );
  }

  return (
    <Screen
      header={<Header title={t('shop.title')} caption={event.title} />}
      footer={
        query.data && (
          <Footer
            event={event}
            hasProducts={hasProducts}
            onAddProduct={() => setSheetState('open')}
          />
        )
      }>
      <ScrollContent isRefreshable>
        <RestrictionNotice restriction={findRestriction(event, 'sell_products')} />
        <QueryState query={query}>{renderContent}</QueryState>
      </ScrollContent>
      {sheetState !== 'closed' && (
        <ProductSheet
          eventId={event.id}
          onSaved={() => setSheetState('saved')}
          onClose={closeProductSheet}
        />
      )}
    </Screen>
  );
}

interface FooterProps {
  event: Schemas['Event'];
  hasProducts: boolean;
  onAddProduct: () => void;
}

function Footer({event, hasProducts, onAddProduct}: FooterProps) {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const {canEditProducts, canAddOrder} = getShopActions(event);
  const eventId = event.id;
  return (
    <ButtonRow>
      {canEditProducts && !hasProducts && (
        <Button
          label={t('shop.introduction.start')}
          icon={Plus}
          requiresNetwork
          onPress={onAddProduct}
        />
      )}
      {canEditProducts && hasProducts && (
        <Button
          label={t('shop.products.open')}
          variant="outline"
          onPress={() => navigate('Products', {eventId})}
        />
      )}
      {canAddOrder && hasProducts && (
        <Button
          label={t('shop.add.title')}
          variant="outline"
          requiresNetwork
          onPress={() => navigate('AddOrder', {eventId})}
        />
      )}
    </ButtonRow>
  );
}
