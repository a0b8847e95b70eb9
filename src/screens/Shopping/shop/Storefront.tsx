import {useNavigation} from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../../api/types';
import {Button} from '../../../components/buttons/Button';
import {TextButton} from '../../../components/buttons/TextButton';
import {Cover} from '../../../components/covers/Cover';
import {CoverTitle} from '../../../components/covers/CoverTitle';
import {Icon} from '../../../components/graphics/Icon';
import {Notice} from '../../../components/indicators/Notice';
import {RestrictionNotice} from '../../../components/indicators/RestrictionNotice';
import {Card} from '../../../components/layout/Card';
import {Header} from '../../../components/layout/Header';
import {Screen} from '../../../components/layout/Screen';
import {ScrollContent} from '../../../components/layout/ScrollContent';
import {SectionHeader} from '../../../components/layout/SectionHeader';
import {ListRow} from '../../../components/lists/ListRow';
import {EmptyState} from '../../../components/states/EmptyState';
import {Text} from '../../../components/text/Text';
import {formatNaira} from '../../../utils/money';
import {useIsCompactWidth} from '../../../utils/useIsCompactWidth';
import {RepeatPaymentGuard} from '../../Checkout/RepeatPaymentGuard';
import {OwnOrderRow} from '../OwnOrderRow';
import {describeDeadline, formatCollectionTitle} from '../termLabels';
import {BasketSheet} from './BasketSheet';
import {ProductCard} from './ProductCard';
import {useBasket} from './useBasket';

interface StorefrontProps {
  catalog: Schemas['ShopCatalog'];
  inviteToken?: string;
  banner: ReactNode;
}

export function Storefront({catalog, inviteToken, banner}: StorefrontProps) {
  const {event, settings, products, restriction, needsApproval, ownOrders} = catalog;
  const {t} = useTranslation();
  const isCompact = useIsCompactWidth();
  const basket = useBasket(catalog);
  const [isBasketOpen, setIsBasketOpen] = useState(false);
  const canOrder = !restriction && !needsApproval;

  const basketButton = basket.unitCount > 0 && (
    <Button
      label={t('shopping.basket.open', {count: basket.unitCount})}
      amount={formatNaira(basket.totalKobo)}
      icon={isCompact ? undefined : ShoppingBag}
      onPress={() => setIsBasketOpen(true)}
    />
  );
  const footer = (basketButton || basket.checkout.unresolved) && (
    <RepeatPaymentGuard checkout={basket.checkout}>{basketButton}</RepeatPaymentGuard>
  );
  return (
    <Screen isFullBleed footer={footer}>
      <ScrollContent isRefreshable cover={<ShopCover catalog={catalog} />}>
        {banner}
        <RestrictionNotice restriction={restriction} />
        {needsApproval && !restriction && <ApprovalNotice eventId={event.id} />}
        {ownOrders.length > 0 && <SectionHeader title={t('shopping.yourOrders')} />}
        {ownOrders.map(order => (
          <OwnOrderRow key={order.id} order={order} />
        ))}
        {ownOrders.length > 0 && products.length > 0 && (
          <SectionHeader title={t('shopping.products')} />
        )}
        {products.map(product => (
          <ProductCard key={product.id} product={product} basket={basket} canOrder={canOrder} />
        ))}
        {products.length === 0 && (
          <EmptyState
            illustration="gifts"
            title={t('shopping.emptyTitle')}
            message={t('shopping.emptyMessage')}
          />
        )}
        {products.length > 0 && canOrder && <ShopTerms settings={settings} />}
      </ScrollContent>
      {isBasketOpen && (
        <BasketSheet
          catalog={catalog}
          basket={basket}
          inviteToken={inviteToken}
          onClose={() => setIsBasketOpen(false)}
        />
      )}
    </Screen>
  );
}

function ShopCover({catalog: {event, settings, restriction}}: Pick<StorefrontProps, 'catalog'>) {
  const {t} = useTranslation();
  const isWedding = event.type === 'wedding' || event.type === 'traditional';
  return (
    <Cover branding={event} minHeight={216} isFullBleed top={<Header />}>
      <Text weight="semibold" color="accent" align="center">
        {t(isWedding ? 'shopping.asoEbiTitle' : 'shopping.title')}
      </Text>
      <CoverTitle role="heading" title={event.title} align="center" />
      {settings.orderDeadline && !restriction ? (
        <Text color="textOnDarkSecondary" align="center">
          {describeDeadline(settings.orderDeadline)}
        </Text>
      ) : null}
    </Cover>
  );
}

function ApprovalNotice({eventId}: {eventId: string}) {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  return (
    <Notice
      tone="info"
      icon={UserRoundCheck}
      title={t('shopping.approvalTitle')}
      message={t('shopping.approvalMessage')}
      trailing={
        <TextButton
          label={t('shopping.viewEvent')}
          color="info"
          onPress={() => navigate('PublicEvent', {eventId}, {pop: true})}
        />
      }
    />
  );
}

function ShopTerms({settings}: {settings: Schemas['ShopSettings']}) {
  const {t} = useTranslation();
  const {collectionAddress, collectionTimes} = settings;
  return (
    <>
      {collectionAddress || collectionTimes ? (
        <Card variant="muted" hasRows>
          <ListRow
            title={formatCollectionTitle(collectionAddress)}
            maxTitleLines={8}
            caption={collectionTimes}
            leading={<Icon icon={MapPin} color="textBrand" />}
          />
        </Card>
      ) : null}
      {settings.allowsPartPayment && (
        <Text variant="caption" color="textSecondary" align="center">
          {t('shopping.partPaymentNote', {percent: settings.minPaymentPercent})}
        </Text>
      )}
    </>
  );
}
