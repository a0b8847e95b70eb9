import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Schemas} from '../../../api/types';
import {Button} from '../../../components/buttons/Button';
import {ButtonRow} from '../../../components/buttons/ButtonRow';
import {Avatar} from '../../../components/graphics/Avatar';
import {ListRow} from '../../../components/lists/ListRow';
import {showErrorToast} from '../../../components/overlays/Toast';
import {useWhatsApp} from '../../../components/whatsApp/useWhatsApp';
import {useDevice} from '../../../context/services';
import {formatPhone, joinDetails} from '../../../utils/text';
import {getBuyerName} from '../orderLabels';
import {OrderStatusChip} from '../OrderStatusChip';

const buttonProps = {variant: 'outline', size: 'small'} as const;

export function BuyerSummary({
  details: {order, whatsAppUrl},
}: {
  details: Schemas['ShopOrderDetails'];
}) {
  const {t} = useTranslation();
  const {sharing} = useDevice();
  const whatsApp = useWhatsApp();
  const {buyerPhone} = order;
  const name = getBuyerName(order);
  const contacts = joinDetails(buyerPhone && formatPhone(buyerPhone), order.buyerEmail);
  return (
    <View>
      <ListRow
        title={name}
        caption={joinDetails(
          contacts || t('shop.buyer.noContact'),
          order.guestId && t('shop.buyer.onGuestList'),
        )}
        avatar={<Avatar name={name} size={48} />}
        trailing={<OrderStatusChip status={order.status} />}
      />
      {buyerPhone ? (
        <ButtonRow>
          <Button
            {...buttonProps}
            label={t('shop.buyer.call')}
            icon={Phone}
            onPress={() => sharing.openUrl(`tel:${buyerPhone}`).catch(showErrorToast)}
          />
          {whatsAppUrl ? (
            <Button
              {...buttonProps}
              label={t('shop.buyer.whatsApp')}
              icon={MessageCircle}
              onPress={() => whatsApp.openChat(whatsAppUrl).catch(showErrorToast)}
            />
          ) : null}
        </ButtonRow>
      ) : null}
    </View>
  );
}
