import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../api/types';
import {DetailRow} from '../../components/lists/DetailRow';
import {Sheet} from '../../components/overlays/Sheet';
import {useOverlay} from '../../components/overlays/useOverlay';
import {Text} from '../../components/text/Text';
import {formatNaira} from '../../utils/money';
import {DetailCard} from './DetailCard';

export function TotalsSheet({wallet, onClose}: {wallet: Schemas['Wallet']; onClose: () => void}) {
  const {t} = useTranslation();
  const overlay = useOverlay(onClose);
  return (
    <Sheet overlay={overlay} title={t('wallet.totals.title')}>
      <DetailCard>
        <DetailRow label={t('wallet.totals.collected')} value={formatNaira(wallet.collectedKobo)} />
        {wallet.toppedUpKobo > 0 && (
          <DetailRow label={t('wallet.totals.toppedUp')} value={formatNaira(wallet.toppedUpKobo)} />
        )}
        <DetailRow
          label={t('wallet.totals.providerFees')}
          value={formatNaira(-wallet.providerFeeKobo)}
        />
        <DetailRow
          label={t('wallet.totals.platformFees')}
          value={formatNaira(-wallet.platformFeeKobo)}
        />
        <DetailRow label={t('wallet.totals.refunded')} value={formatNaira(-wallet.refundedKobo)} />
        <DetailRow label={t('wallet.totals.paidOut')} value={formatNaira(-wallet.paidOutKobo)} />
        <DetailRow
          label={t('wallet.totals.balance')}
          value={formatNaira(wallet.pendingKobo + wallet.availableKobo)}
        />
      </DetailCard>
      <DetailCard>
        <DetailRow label={t('wallet.totals.pending')} value={formatNaira(wallet.pendingKobo)} />
        <DetailRow label={t('wallet.totals.available')} value={formatNaira(wallet.availableKobo)} />
      </DetailCard>
      <Text variant="caption" color="textSecondary">
        {t('wallet.totals.feeNote')}
      </Text>
    </Sheet>
  );
}
