import {StyleSheet, View} from 'react-native';
import {IconBadge} from '../../components/graphics/IconBadge';
import {ListRow} from '../../components/lists/ListRow';
import {Text} from '../../components/text/Text';
import {tones} from '../../constants/colors';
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
      trailing={
        <View style={styles.amount}>
          <Text variant="bodyLarge" weight="semibold" isNumeric maxFontSizeMultiplier={1.3}>
            {formatSignedNaira(transaction.netKobo)}
          </Text>
          <Text variant="caption" weight="medium" color={tones[status.tone].foreground}>
            {status.label}
          </Text>
        </View>
      }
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

const styles = StyleSheet.create({
  amount: {alignItems: 'flex-end'},
});
