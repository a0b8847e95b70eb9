import Send from 'lucide-react-native/icons/send';
import {useTranslation} from 'react-i18next';
import type {BuyerOrder} from '../../../api/shopping';
import {Button} from '../../../components/buttons/Button';
import {showErrorToast} from '../../../components/overlays/Toast';
import {Text} from '../../../components/text/Text';
import {useDevice} from '../../../context/services';
import {joinDetails} from '../../../utils/text';
import {getBuyerName, summarizeLines} from '../../Shop/orderLabels';

/** Shares the order's collection page. The order's own link would also show its money and phone number. */
export function DriverButton({buyerOrder: {order, collectionPoints}}: {buyerOrder: BuyerOrder}) {
  const {t} = useTranslation();
  const {sharing} = useDevice();
  if (!order.collectionUrl) {
    return null;
  }
  const message = [
    t('shopping.order.driverMessage', {
      items: summarizeLines(order.lines),
      name: getBuyerName(order),
      url: order.collectionUrl,
    }),
    ...collectionPoints.map(({address, times}) => joinDetails(address, times)),
  ].join('\n');
  return (
    <>
      <Button
        label={t('shopping.order.driverTitle')}
        icon={Send}
        variant="onDark"
        onPress={() => sharing.shareText(message).catch(showErrorToast)}
      />
      <Text variant="caption" color="textOnDarkSecondary" align="center">
        {t('shopping.order.driverCaption')}
      </Text>
    </>
  );
}
