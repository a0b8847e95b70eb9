import type {PropsWithChildren, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {BuyerOrder} from '../../../api/shopping';
import type {ReadResult} from '../../../api/types';
import {Header} from '../../../components/layout/Header';
import {Screen} from '../../../components/layout/Screen';
import {ScrollContent} from '../../../components/layout/ScrollContent';
import {StaleDataBanner} from '../../../components/states/StaleDataBanner';
import {createEventTheme} from '../../../constants/themes';
import {CollectionCard} from './CollectionCard';
import {DriverButton} from './DriverButton';
import {findUsableCode, OrderCard} from './OrderCard';
import {OrderNotices} from './OrderNotices';

interface OrderLayoutProps {
  buyerOrder: BuyerOrder;
  query: ReadResult<BuyerOrder>;
  partPaymentButton?: ReactNode;
  /** Says whether the collection code opens offline. */
  offlineNote: ReactNode;
  footer: ReactNode;
}

/** An order's screen, with or without a sign-in. `children` are its overlays. */
export function OrderLayout({
  buyerOrder,
  query,
  partPaymentButton,
  offlineNote,
  footer,
  children,
}: PropsWithChildren<OrderLayoutProps>) {
  const {t} = useTranslation();
  const isCollectable = findUsableCode(buyerOrder.order) !== undefined;
  return (
    <Screen
      darkBackground={createEventTheme(buyerOrder.themeColor).background}
      header={<Header title={t('shopping.order.title')} caption={buyerOrder.eventTitle} isOnDark />}
      footer={footer}>
      <ScrollContent isRefreshable>
        <OrderNotices buyerOrder={buyerOrder} />
        <OrderCard buyerOrder={buyerOrder} />
        <StaleDataBanner query={query} />
        {isCollectable && <CollectionCard points={buyerOrder.collectionPoints} />}
        {partPaymentButton}
        {isCollectable && <DriverButton buyerOrder={buyerOrder} />}
        {isCollectable && offlineNote}
      </ScrollContent>
      {children}
    </Screen>
  );
}
