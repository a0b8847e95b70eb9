import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../api/types';
import {SectionHeader} from '../../components/layout/SectionHeader';
import {DetailRow} from '../../components/lists/DetailRow';
import {Sheet} from '../../components/overlays/Sheet';
import {useOverlay} from '../../components/overlays/useOverlay';
import {Text} from '../../components/text/Text';
import {formatNaira} from '../../utils/money';
import {DetailCard} from './DetailCard';
import {formatFilter} from './transactionAppearance';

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
      <Sources wallet={wallet} />
    </Sheet>
  );
}

function Sources({wallet: {revenue = [], giftStyle}}: {wallet: Schemas['Wallet']}) {
  const {t} = useTranslation();
  const sources = revenue.filter(({collectedKobo}) => collectedKobo > 0);
  if (sources.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('wallet.totals.sourcesTitle')} />
      <DetailCard>
        {sources.map(({source, collectedKobo}) => (
          <DetailRow
            key={source}
            label={formatFilter(source, giftStyle)}
            value={formatNaira(collectedKobo)}
          />
        ))}
      </DetailCard>
      {sources.some(({source}) => source === 'shop') && (
        <Text variant="caption" color="textSecondary">
          {t('wallet.totals.shopNote')}
        </Text>
      )}
    </>
  );
}
