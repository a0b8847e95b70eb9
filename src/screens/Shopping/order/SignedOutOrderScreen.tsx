import {useTranslation} from 'react-i18next';
import {useOrderByToken} from '../../../api/shopping';
import type {Schemas} from '../../../api/types';
import {showErrorToast} from '../../../components/overlays/Toast';
import {QueryScreen} from '../../../components/states/QueryScreen';
import {Text} from '../../../components/text/Text';
import {useDevice} from '../../../context/services';
import type {ScreenProps} from '../../../navigation/types';
import {OrderLayout} from './OrderLayout';
import {canPayBalance, PayBalanceButton} from './PayBalanceButton';

/** The phone stores orders and checkouts per user, so this one is not saved, and is paid in the browser. */
export function SignedOutOrderScreen({route}: ScreenProps<'SignedOutOrder'>) {
  const {t} = useTranslation();
  const {sharing} = useDevice();
  const query = useOrderByToken(route.params.token);
  const openInBrowser = ({checkoutUrl}: Schemas['Checkout']) =>
    sharing.openUrl(checkoutUrl).catch(showErrorToast);

  return (
    <QueryScreen query={query}>
      {buyerOrder => (
        <OrderLayout
          buyerOrder={buyerOrder}
          query={query}
          offlineNote={
            <Text variant="caption" color="textOnDarkSecondary" align="center">
              {t('shopping.order.signInHint')}
            </Text>
          }
          footer={
            canPayBalance(buyerOrder) && (
              <PayBalanceButton order={buyerOrder.order} onCheckout={openInBrowser} />
            )
          }
        />
      )}
    </QueryScreen>
  );
}
