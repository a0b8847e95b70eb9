import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../api/types';
import {Notice} from '../../components/indicators/Notice';
import {formatNaira} from '../../utils/money';

export function WalletNotices({wallet}: {wallet: Schemas['Wallet']}) {
  const {t} = useTranslation();
  const balanceKobo = wallet.pendingKobo + wallet.availableKobo;
  return (
    <>
      {balanceKobo < 0 && (
        <Notice
          tone="error"
          icon={CircleAlert}
          title={t('wallet.negativeTitle', {amount: formatNaira(-balanceKobo)})}
          message={t('wallet.negativeMessage')}
        />
      )}
      {wallet.unfundedRefundKobo > 0 && (
        <Notice
          tone="warning"
          icon={Hourglass}
          title={t('wallet.unfundedTitle', {amount: formatNaira(wallet.unfundedRefundKobo)})}
          message={t('wallet.unfundedMessage')}
        />
      )}
    </>
  );
}
