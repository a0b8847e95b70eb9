import Ban from 'lucide-react-native/icons/ban';
import Undo2 from 'lucide-react-native/icons/undo-2';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {findRestriction} from '../../../api/eventActions';
import {useEvent} from '../../../api/events';
import {useCancelOrder, useSetOrderCollected, useShopOrder} from '../../../api/shop';
import type {Schemas} from '../../../api/types';
import {Button} from '../../../components/buttons/Button';
import {ButtonRow} from '../../../components/buttons/ButtonRow';
import {TextButton} from '../../../components/buttons/TextButton';
import {RestrictionNotice} from '../../../components/indicators/RestrictionNotice';
import {Header} from '../../../components/layout/Header';
import {Screen} from '../../../components/layout/Screen';
import {ScrollContent} from '../../../components/layout/ScrollContent';
import {ConfirmDialog} from '../../../components/overlays/ConfirmDialog';
import {QueryScreen} from '../../../components/states/QueryScreen';
import {StaleDataBanner} from '../../../components/states/StaleDataBanner';
import type {ScreenProps} from '../../../navigation/types';
import {formatDateTime} from '../../../utils/dates';
import {formatNaira} from '../../../utils/money';
import {getOrderActions} from '../allowedActions';
import {formatOrderNumber} from '../orderLabels';
import {BuyerSummary} from './BuyerSummary';
import {LinesCard} from './LinesCard';
import {OrderLinkCard} from './OrderLinkCard';
import {OrderNotices} from './OrderNotices';
import {PaymentList} from './PaymentList';
import {RecordPaymentSheet} from './RecordPaymentSheet';
import {RefundSheet} from './RefundSheet';

export function OrderDetailsScreen({route}: ScreenProps<'OrderDetails'>) {
  const {eventId, orderId} = route.params;
  const eventQuery = useEvent(eventId);
  const orderQuery = useShopOrder(eventId, orderId);
  return (
    <QueryScreen query={eventQuery}>
      {event => (
        <QueryScreen query={orderQuery}>
          {details => (
            <OrderDetails
              event={event}
              details={details}
              staleDataBanner={<StaleDataBanner query={orderQuery} />}
            />
          )}
        </QueryScreen>
      )}
    </QueryScreen>
  );
}

interface OrderDetailsProps {
  event: Schemas['Event'];
  details: Schemas['ShopOrderDetails'];
  staleDataBanner: ReactNode;
}

function OrderDetails({event, details, staleDataBanner}: OrderDetailsProps) {
  const {t} = useTranslation();
  const {order} = details;
  const actions = getOrderActions(event, order);
  const setCollected = useSetOrderCollected(order);
  const cancelOrder = useCancelOrder(order);
  const [overlayName, setOverlayName] = useState<'payment' | 'collect' | 'refund' | 'cancel'>();
  const closeOverlay = () => setOverlayName(undefined);
  const isOwing = order.owedKobo > 0;

  const footer = (
    <ButtonRow>
      {actions.canMarkCollected && (
        <Button
          label={t('shop.collection.mark')}
          variant={isOwing ? 'outline' : 'primary'}
          requiresNetwork
          isLoading={setCollected.isPending}
          onPress={() => (isOwing ? setOverlayName('collect') : setCollected.mutate(true))}
        />
      )}
      {actions.canRecordPayment && (
        <Button
          label={t('shop.payments.record')}
          requiresNetwork
          onPress={() => setOverlayName('payment')}
        />
      )}
    </ButtonRow>
  );
  return (
    <Screen
      header={<Header title={formatOrderNumber(order)} caption={formatDateTime(order.createdAt)} />}
      footer={footer}>
      <ScrollContent isRefreshable>
        {staleDataBanner}
        <BuyerSummary details={details} />
        <RestrictionNotice restriction={findRestriction(event, 'settle_orders')} />
        <OrderNotices details={details} canUndoCollection={actions.canUndoCollection} />
        <LinesCard order={order} />
        <PaymentList details={details} canVoid={actions.canVoidPayments} />
        <OrderLinkCard
          details={details}
          canRemind={actions.canRemind}
          canReplaceCode={actions.canReplaceCode}
        />
        <ButtonRow>
          {actions.canRefund && (
            <TextButton
              label={t(order.paidKobo > 0 ? 'shop.refund.paid.title' : 'shop.refund.unpaid.title')}
              icon={Undo2}
              color="error"
              onPress={() => setOverlayName('refund')}
            />
          )}
          {actions.canCancel && (
            <TextButton
              label={t('shop.cancel.open')}
              icon={Ban}
              color="error"
              onPress={() => setOverlayName('cancel')}
            />
          )}
        </ButtonRow>
      </ScrollContent>
      {overlayName === 'payment' && <RecordPaymentSheet order={order} onClose={closeOverlay} />}
      {overlayName === 'refund' && <RefundSheet order={order} onClose={closeOverlay} />}
      {overlayName === 'collect' && (
        <ConfirmDialog
          title={t('shop.collection.owingTitle', {amount: formatNaira(order.owedKobo)})}
          message={t('shop.collection.owingMessage')}
          confirmLabel={t('shop.collection.owingConfirm')}
          sendWrite={() => setCollected.mutateAsync(true)}
          onClose={closeOverlay}
        />
      )}
      {overlayName === 'cancel' && (
        <ConfirmDialog
          title={t('shop.cancel.title')}
          message={t('shop.cancel.message')}
          confirmLabel={t('shop.cancel.confirm')}
          cancelLabel={t('shop.cancel.keep')}
          isDestructive
          sendWrite={cancelOrder.mutateAsync}
          onClose={closeOverlay}
        />
      )}
    </Screen>
  );
}
