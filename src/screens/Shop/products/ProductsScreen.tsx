import Plus from 'lucide-react-native/icons/plus';
import Share2 from 'lucide-react-native/icons/share-2';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {findRestriction} from '../../../api/eventActions';
import {useEvent} from '../../../api/events';
import {useProducts, useRemoveProduct, useShopSettings} from '../../../api/products';
import type {Schemas} from '../../../api/types';
import {Button} from '../../../components/buttons/Button';
import {RestrictionNotice} from '../../../components/indicators/RestrictionNotice';
import {Header} from '../../../components/layout/Header';
import {Screen} from '../../../components/layout/Screen';
import {ScrollContent} from '../../../components/layout/ScrollContent';
import {ConfirmDialog} from '../../../components/overlays/ConfirmDialog';
import {EmptyState} from '../../../components/states/EmptyState';
import {QueryState} from '../../../components/states/QueryState';
import {Skeleton} from '../../../components/states/Skeleton';
import type {ScreenProps} from '../../../navigation/types';
import {getShopActions} from '../allowedActions';
import {ShareShopSheet} from '../ShareShopSheet';
import {ProductList} from './ProductList';
import {ProductSheet} from './ProductSheet';
import {SettingsSection} from './SettingsSection';

type Product = Schemas['Product'];

type OpenOverlay =
  | {name: 'share'}
  | {name: 'form'; product?: Product}
  | {name: 'remove'; product: Product};

export function ProductsScreen({route}: ScreenProps<'Products'>) {
  const {eventId} = route.params;
  const {t} = useTranslation();
  const event = useEvent(eventId).data;
  const productsQuery = useProducts(eventId);
  const settingsQuery = useShopSettings(eventId);
  const [openOverlay, setOpenOverlay] = useState<OpenOverlay>();
  const closeOverlay = () => setOpenOverlay(undefined);
  const canShare = event && getShopActions(event).canShare && Boolean(productsQuery.data?.length);
  const shareAction = {
    icon: Share2,
    label: t('shop.share.title'),
    onPress: () => setOpenOverlay({name: 'share'}),
  };

  function renderProducts(products: Product[]) {
    if (products.length === 0) {
      return (
        <EmptyState
          illustration="gifts"
          title={t('shop.noProducts.title')}
          message={t('shop.products.emptyMessage')}
        />
      );
    }
    return (
      <>
        <ProductList
          products={products}
          onEdit={product => setOpenOverlay({name: 'form', product})}
        />
        <QueryState query={settingsQuery} hasBanner={false} skeleton={<Skeleton height={180} />}>
          {settings => <SettingsSection eventId={eventId} settings={settings} />}
        </QueryState>
      </>
    );
  }

  return (
    <Screen
      header={
        <Header
          title={t('shop.products.title')}
          caption={event?.title}
          actions={canShare ? [shareAction] : []}
        />
      }
      footer={
        <Button
          label={t('shop.products.add')}
          icon={Plus}
          requiresNetwork
          onPress={() => setOpenOverlay({name: 'form'})}
        />
      }>
      <ScrollContent isRefreshable>
        <RestrictionNotice
          restriction={event && findRestriction(event, 'sell_products')}
          message={t('shop.noOrders.closedMessage')}
        />
        <QueryState query={productsQuery}>{renderProducts}</QueryState>
      </ScrollContent>
      {openOverlay?.name === 'share' && event && (
        <ShareShopSheet event={event} onClose={closeOverlay} />
      )}
      {openOverlay?.name === 'form' && (
        <ProductSheet
          eventId={eventId}
          product={openOverlay.product}
          onRemove={product => setOpenOverlay({name: 'remove', product})}
          onClose={closeOverlay}
        />
      )}
      {openOverlay?.name === 'remove' && (
        <RemoveProductDialog product={openOverlay.product} onClose={closeOverlay} />
      )}
    </Screen>
  );
}

function RemoveProductDialog({product, onClose}: {product: Product; onClose: () => void}) {
  const {t} = useTranslation();
  const removeProduct = useRemoveProduct(product);
  return (
    <ConfirmDialog
      title={t('shop.products.removeTitle', {name: product.name})}
      message={t('shop.products.removeMessage')}
      confirmLabel={t('common.remove')}
      isDestructive
      sendWrite={removeProduct.mutateAsync}
      onClose={onClose}
    />
  );
}
