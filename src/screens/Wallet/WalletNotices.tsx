import {useNavigation} from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Info from 'lucide-react-native/icons/info';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Snowflake from 'lucide-react-native/icons/snowflake';
import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../api/types';
import {TextButton} from '../../components/buttons/TextButton';
import {Notice} from '../../components/indicators/Notice';
import {formatNaira} from '../../utils/money';
import {ShortfallCard} from './ShortfallCard';

export function WalletNotices({wallet, canTopUp}: {wallet: Schemas['Wallet']; canTopUp: boolean}) {
  const {t} = useTranslation();
  const {eventId, availableKobo, pendingKobo} = wallet;
  return (
    <>
      {wallet.isFrozen && (
        <Notice
          tone="warning"
          icon={Snowflake}
          title={t('wallet.frozenTitle')}
          message={t('wallet.frozenMessage')}
        />
      )}
      <ShortfallCard wallet={wallet} canTopUp={canTopUp} />
      {wallet.failedRefundKobo > 0 && (
        <RefundNotice eventId={eventId} status="failed" kobo={wallet.failedRefundKobo} />
      )}
      {wallet.unfundedRefundKobo > 0 && (
        <RefundNotice eventId={eventId} status="unfunded" kobo={wallet.unfundedRefundKobo} />
      )}
      {wallet.openDisputeKobo > 0 && (
        <Notice
          tone="warning"
          icon={ShieldAlert}
          title={t('wallet.disputeTitle', {amount: formatNaira(wallet.openDisputeKobo)})}
          message={t('wallet.disputeMessage')}
        />
      )}
      {availableKobo < 0 && pendingKobo + availableKobo >= 0 && (
        <Notice
          tone="info"
          icon={Info}
          title={t('wallet.belowZeroTitle')}
          message={t('wallet.belowZeroMessage')}
        />
      )}
    </>
  );
}

const refundAppearances = {
  failed: {tone: 'error', icon: CircleAlert},
  unfunded: {tone: 'warning', icon: Hourglass},
} as const;

interface RefundNoticeProps {
  eventId: string;
  status: keyof typeof refundAppearances;
  kobo: number;
}

function RefundNotice({eventId, status, kobo}: RefundNoticeProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Notice
      {...refundAppearances[status]}
      title={t(`wallet.${status}Title`, {amount: formatNaira(kobo)})}
      message={t(`wallet.${status}Message`)}
      trailing={
        <TextButton
          label={t('wallet.owed.view')}
          accessibilityLabel={t('wallet.owed.viewLabel')}
          color={refundAppearances[status].tone}
          onPress={() => navigation.navigate('OwedRefunds', {eventId})}
        />
      }
    />
  );
}
