import {IconBadge} from '../../components/graphics/IconBadge';
import {AmountStatus} from '../../components/lists/AmountStatus';
import {ListRow} from '../../components/lists/ListRow';
import {i18n} from '../../locales/i18n';
import {formatDateTime} from '../../utils/dates';
import {formatNaira} from '../../utils/money';
import {
  formatSignedNaira,
  getBadge,
  getStatus,
  getTitle,
  type Transaction,
} from './transactionAppearance';

export function TransactionRow({
  transaction,
  onPress,
}: {
  transaction: Transaction;
  onPress: () => void;
}) {
  const status = getStatus(transaction);
  return (
    <ListRow
      title={getTitle(transaction)}
      caption={getCaption(transaction)}
      avatar={<IconBadge {...getBadge(transaction)} />}
      trailing={<AmountStatus amount={formatSignedNaira(transaction.netKobo)} {...status} />}
      onPress={onPress}
    />
  );
}

function getCaption({kind, source, grossKobo, feeKobo, createdAt}: Transaction): string {
  if (kind !== 'credit' || !source) {
    return formatDateTime(createdAt);
  }
  return i18n.t('wallet.transactions.creditCaption', {
    source: i18n.t(`wallet.sources.${source}`),
    gross: formatNaira(grossKobo),
    fee: formatNaira(feeKobo),
  });
}
