import Copy from 'lucide-react-native/icons/copy';
import Share2 from 'lucide-react-native/icons/share-2';
import {useTranslation} from 'react-i18next';
import {useRemindOrder} from '../../../api/shop';
import type {Schemas} from '../../../api/types';
import {Button} from '../../../components/buttons/Button';
import {IconButton} from '../../../components/buttons/IconButton';
import {useCopyLink} from '../../../components/buttons/useCopyLink';
import {Card} from '../../../components/layout/Card';
import {DividedRows} from '../../../components/layout/Divider';
import {ListRow} from '../../../components/lists/ListRow';
import {showErrorToast} from '../../../components/overlays/Toast';
import {useDevice} from '../../../context/services';
import {describeReminder, hasFailedReminder} from '../../Pledges/pledgeLabels';
import {CollectionCodeRow} from './CollectionCodeRow';

type Details = Schemas['ShopOrderDetails'];

interface OrderLinkCardProps {
  details: Details;
  canRemind: boolean;
  canReplaceCode: boolean;
}

/** The buyer's link to the order, and the ways to send it. */
export function OrderLinkCard({details, canRemind, canReplaceCode}: OrderLinkCardProps) {
  const {t} = useTranslation();
  const {sharing} = useDevice();
  const {number, status, orderUrl} = details.order;
  const copyLink = useCopyLink(orderUrl);
  const shareLink = () =>
    sharing.shareText(t('shop.link.text', {number, url: orderUrl})).catch(showErrorToast);
  return (
    <Card hasRows>
      <DividedRows>
        <ListRow
          title={t('shop.link.title')}
          caption={t(
            status === 'owing' || status === 'paid'
              ? `shop.link.captions.${status}`
              : 'shop.link.captions.closed',
          )}
          action={
            <>
              <IconButton
                icon={Copy}
                label={t('shop.link.copy')}
                variant="tonal"
                onPress={copyLink}
              />
              <IconButton
                icon={Share2}
                label={t('shop.link.send')}
                variant="tonal"
                onPress={shareLink}
              />
            </>
          }
        />
        {canRemind && <ReminderRow details={details} />}
        {canReplaceCode && <CollectionCodeRow order={details.order} />}
      </DividedRows>
    </Card>
  );
}

function ReminderRow({details}: {details: Details}) {
  const {t} = useTranslation();
  const {order, lastReminder} = details;
  const remindOrder = useRemindOrder(order);
  return (
    <ListRow
      title={t(order.buyerPhone ? 'shop.remind.bySms' : 'shop.remind.byEmail')}
      caption={lastReminder ? describeReminder(lastReminder) : t('shop.remind.hint')}
      captionColor={hasFailedReminder(details) ? 'error' : undefined}
      action={
        <Button
          label={t('shop.remind.send')}
          variant="tonal"
          size="small"
          requiresNetwork
          isLoading={remindOrder.isPending}
          onPress={() => remindOrder.mutate()}
        />
      }
    />
  );
}
