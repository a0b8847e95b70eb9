import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {getErrorMessage} from '../../../api/errors';
import {useFetchOrderRefundPreview, useRefundOrder} from '../../../api/shop';
import type {Schemas} from '../../../api/types';
import {Button} from '../../../components/buttons/Button';
import {ButtonRow} from '../../../components/buttons/ButtonRow';
import {OfflineNotice} from '../../../components/forms/OfflineNotice';
import {ErrorNotice} from '../../../components/indicators/Notice';
import {Sheet} from '../../../components/overlays/Sheet';
import {useOverlay} from '../../../components/overlays/useOverlay';
import {formatNaira} from '../../../utils/money';
import {getBuyerName} from '../orderLabels';
import {hasShortfall, RefundPreview} from './RefundPreview';
import {describeSelection, RefundSelector} from './RefundSelector';

interface RefundSheetProps {
  order: Schemas['ShopOrder'];
  onClose: () => void;
}

/** Asks for the units to take back, and then confirms what that does to the money. */
export function RefundSheet({order: currentOrder, onClose}: RefundSheetProps) {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const overlay = useOverlay(onClose);
  // After a lost response the order reloads without the refunded units, while a retry must show and send the same ones.
  const [order] = useState(currentOrder);
  const [selection, setSelection] = useState<Schemas['ShopRefundInput']>({});
  const [errorMessage, setErrorMessage] = useState<string>();
  const fetchPreview = useFetchOrderRefundPreview(order);
  const refundOrder = useRefundOrder(order);
  const onError = (error: unknown) => setErrorMessage(getErrorMessage(error));
  const openOwedRefunds = () => navigate('OwedRefunds', {eventId: order.eventId});

  function reviewRefund() {
    setErrorMessage(undefined);
    fetchPreview.mutate(selection, {onError});
  }

  function renderConfirmButtons(
    input: Schemas['ShopRefundInput'],
    preview: Schemas['ShopRefundPreview'],
  ) {
    const refundKobo = preview.onlineKobo + preview.handBackKobo;
    const onSuccess = () => overlay.close(hasShortfall(preview) ? openOwedRefunds : undefined);
    return (
      <ButtonRow>
        {refundOrder.isIdle && (
          <Button label={t('shop.refund.change')} variant="outline" onPress={fetchPreview.reset} />
        )}
        <Button
          label={
            refundKobo > 0
              ? t('shop.refund.paid.confirm', {amount: formatNaira(refundKobo)})
              : t('shop.refund.unpaid.confirm')
          }
          variant="danger"
          requiresNetwork
          isLoading={refundOrder.isPending}
          isDisabled={refundOrder.isSuccess}
          onPress={() => refundOrder.mutate(input, {onSuccess, onError})}
        />
      </ButtonRow>
    );
  }

  const footer = (
    <>
      <OfflineNotice />
      <ErrorNotice message={errorMessage} />
      {fetchPreview.isSuccess ? (
        renderConfirmButtons(fetchPreview.variables, fetchPreview.data)
      ) : (
        <Button
          label={t('common.continue')}
          requiresNetwork
          isLoading={fetchPreview.isPending}
          onPress={reviewRefund}
        />
      )}
    </>
  );
  return (
    <Sheet
      overlay={overlay}
      title={t(order.paidKobo > 0 ? 'shop.refund.paid.title' : 'shop.refund.unpaid.title')}
      caption={getBuyerName(order)}
      footer={footer}>
      {fetchPreview.isSuccess ? (
        <RefundPreview
          order={order}
          title={describeSelection(order, fetchPreview.variables)}
          preview={fetchPreview.data}
        />
      ) : (
        <RefundSelector order={order} selection={selection} onChange={setSelection} />
      )}
    </Sheet>
  );
}
