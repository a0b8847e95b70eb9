import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Schemas} from '../../api/types';
import {DetailRow} from '../../components/lists/DetailRow';
import {FittedNumber} from '../../components/text/FittedNumber';
import {IconBadge} from '../../components/graphics/IconBadge';
import {Notice} from '../../components/indicators/Notice';
import {Sheet} from '../../components/overlays/Sheet';
import {useOverlay} from '../../components/overlays/useOverlay';
import {StatusChip} from '../../components/indicators/StatusChip';
import {Text} from '../../components/text/Text';
import {spacing} from '../../constants/layout';
import {formatDateTime} from '../../utils/dates';
import {formatNaira} from '../../utils/money';
import {DetailCard} from './DetailCard';
import {
  formatSignedNaira,
  formatSource,
  getBadge,
  getName,
  getStatus,
  getTitle,
  type Transaction,
} from './transactionAppearance';

interface TransactionSheetProps {
  selected: Transaction;
  /** The loaded list. The sheet follows its copy of `selected`, whose status can change. */
  transactions?: Transaction[];
  giftStyle: Schemas['GiftStyle'];
  onClose: () => void;
}

export function TransactionSheet({
  selected,
  transactions,
  giftStyle,
  onClose,
}: TransactionSheetProps) {
  const {t} = useTranslation();
  const overlay = useOverlay(onClose);
  const transaction = transactions?.find(({id}) => id === selected.id) ?? selected;
  const {kind, payout} = transaction;
  const noteKind = payout?.status === 'failed' ? 'payout_reversal' : kind;
  return (
    <Sheet overlay={overlay} title={t('wallet.detail.title')}>
      <View style={styles.summary}>
        <IconBadge {...getBadge(transaction)} size={48} />
        <View style={styles.titles}>
          <Text variant="bodyLarge" weight="semibold">
            {getTitle(transaction)}
          </Text>
          <Text variant="caption" color="textSecondary">
            {formatDateTime(transaction.createdAt)}
          </Text>
        </View>
        <StatusChip {...getStatus(transaction)} />
      </View>
      <FittedNumber variant="amountLarge">{formatSignedNaira(transaction.netKobo)}</FittedNumber>
      {payout ? (
        <PayoutDetails payout={payout} />
      ) : (
        <PaymentDetails transaction={transaction} giftStyle={giftStyle} />
      )}
      <Text variant="caption" color="textSecondary">
        {t(`wallet.notes.${noteKind}`, {name: getName(transaction)})}
      </Text>
    </Sheet>
  );
}

interface PaymentDetailsProps {
  transaction: Transaction;
  giftStyle: Schemas['GiftStyle'];
}

function PaymentDetails({transaction, giftStyle}: PaymentDetailsProps) {
  const {t} = useTranslation();
  const {kind, source, grossKobo, isFeeEstimated, settledAt} = transaction;
  if (kind === 'fee_correction' || !source) {
    return null;
  }
  if (kind !== 'credit') {
    return (
      <DetailCard>
        <DetailRow label={t('wallet.detail.payerAmount')} value={formatNaira(grossKobo)} />
      </DetailCard>
    );
  }
  return (
    <DetailCard>
      <DetailRow label={formatSource(source, giftStyle)} value={formatNaira(grossKobo)} />
      <DetailRow
        label={t(
          isFeeEstimated ? 'wallet.detail.estimatedProviderFee' : 'wallet.detail.providerFee',
        )}
        value={formatNaira(-transaction.providerFeeKobo)}
      />
      <DetailRow
        label={t('wallet.detail.platformFee')}
        value={formatNaira(-transaction.platformFeeKobo)}
      />
      <DetailRow label={t('wallet.detail.net')} value={formatNaira(transaction.netKobo)} />
      {settledAt ? (
        <DetailRow label={t('wallet.detail.settled')} value={formatDateTime(settledAt)} />
      ) : null}
    </DetailCard>
  );
}

function PayoutDetails({payout}: {payout: Schemas['Payout']}) {
  const {t} = useTranslation();
  return (
    <>
      {payout.cause ? (
        <Notice
          tone={payout.status === 'failed' ? 'error' : 'warning'}
          icon={CircleAlert}
          title={payout.cause}
        />
      ) : null}
      <DetailCard>
        <DetailRow label={t('wallet.detail.bank')} value={payout.bankName} />
        <DetailRow label={t('wallet.bank.accountNumber')} value={payout.accountNumber} />
        <DetailRow label={t('wallet.detail.accountName')} value={payout.accountName} />
        {payout.completedAt ? (
          <DetailRow
            label={t(`wallet.statuses.${payout.status}`)}
            value={formatDateTime(payout.completedAt)}
          />
        ) : null}
        <DetailRow label={t('wallet.detail.reference')} value={payout.id} />
      </DetailCard>
    </>
  );
}

const styles = StyleSheet.create({
  summary: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  titles: {flex: 1},
});
