import type {Schemas} from '../../api/types';
import {IconBadge} from '../../components/graphics/IconBadge';
import {AmountStatus} from '../../components/lists/AmountStatus';
import {ListRow} from '../../components/lists/ListRow';
import {i18n} from '../../locales/i18n';
import {formatDateTime} from '../../utils/dates';
import {formatNaira} from '../../utils/money';
import {
  formatSignedNaira,
  formatSource,
  getBadge,
  getStatus,
  getTitle,
  type Transaction,
} from './transactionAppearance';

interface TransactionRowProps {
  transaction: Transaction;
  giftStyle: Schemas['GiftStyle'];
  onPress: () => void;
}

export function TransactionRow({transaction, giftStyle, onPress}: TransactionRowProps) {
  const status = getStatus(transaction);
  return (
    <ListRow
      title={getTitle(transaction)}
      caption={getCaption(transaction, giftStyle)}
      avatar={<IconBadge {...getBadge(transaction)} />}
      trailing={<AmountStatus amount={formatSignedNaira(transaction.netKobo)} {...status} />}
      onPress={onPress}
    />
  );
}

function getCaption(
  {kind, source, grossKobo, feeKobo, createdAt}: Transaction,
  giftStyle: Schemas['GiftStyle'],
): string {
  if (kind !== 'credit' || !source) {
    return formatDateTime(createdAt);
  }
  return i18n.t('wallet.transactions.creditCaption', {
    source: formatSource(source, giftStyle),
    gross: formatNaira(grossKobo),
    fee: formatNaira(feeKobo),
  });
}
