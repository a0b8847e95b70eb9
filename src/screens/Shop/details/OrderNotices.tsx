import PackageCheck from 'lucide-react-native/icons/package-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useTranslation} from 'react-i18next';
import {useSetOrderCollected} from '../../../api/shop';
import type {Schemas} from '../../../api/types';
import {Button} from '../../../components/buttons/Button';
import {Notice} from '../../../components/indicators/Notice';
import {formatDateTime} from '../../../utils/dates';
import {formatNaira} from '../../../utils/money';
import {getFirstName} from '../../../utils/text';
import {HandBackNotice} from './HandBackNotice';

interface OrderNoticesProps {
  details: Schemas['ShopOrderDetails'];
  canUndoCollection: boolean;
}

export function OrderNotices({
  details: {order, collectedByName},
  canUndoCollection,
}: OrderNoticesProps) {
  const {t} = useTranslation();
  const setCollected = useSetOrderCollected(order);
  const undoButton = (
    <Button
      label={t('shop.collection.undo')}
      accessibilityLabel={t('shop.collection.undoLabel')}
      variant="outline"
      size="small"
      requiresNetwork
      isLoading={setCollected.isPending}
      onPress={() => setCollected.mutate(false)}
    />
  );
  return (
    <>
      {order.collectedAt ? (
        <Notice
          tone="info"
          icon={PackageCheck}
          title={
            collectedByName
              ? t('shop.collection.handedOverBy', {name: getFirstName(collectedByName)})
              : t('shop.collection.handedOver')
          }
          message={formatDateTime(order.collectedAt)}
          trailing={canUndoCollection && undoButton}
        />
      ) : null}
      {order.disputedKobo > 0 && (
        <Notice
          tone="error"
          icon={TriangleAlert}
          title={t('shop.dispute.title', {amount: formatNaira(order.disputedKobo)})}
          message={t('shop.dispute.message')}
        />
      )}
      <HandBackNotice order={order} />
    </>
  );
}
