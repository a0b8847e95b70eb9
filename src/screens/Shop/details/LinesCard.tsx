import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Schemas} from '../../../api/types';
import {Card} from '../../../components/layout/Card';
import {DividedRows} from '../../../components/layout/Divider';
import {Text} from '../../../components/text/Text';
import {spacing} from '../../../constants/layout';
import {formatNaira} from '../../../utils/money';
import {OrderLineRow} from '../OrderLineRow';

export function LinesCard({order}: {order: Schemas['ShopOrder']}) {
  return (
    <Card style={styles.card}>
      <DividedRows>
        {order.lines.map(line => (
          <OrderLineRow key={line.variantId} line={line} />
        ))}
        {order.status !== 'cancelled' && <Totals order={order} />}
      </DividedRows>
    </Card>
  );
}

function Totals({order}: {order: Schemas['ShopOrder']}) {
  const {t} = useTranslation();
  return (
    <View style={styles.totals}>
      {(['totalKobo', 'paidKobo'] as const).map(name => (
        <View key={name} accessible style={styles.row}>
          <Text color="textSecondary">{t(`shop.amounts.${name}`)}</Text>
          <Text weight="semibold" isNumeric>
            {formatNaira(order[name])}
          </Text>
        </View>
      ))}
      {order.owedKobo > 0 && (
        <View accessible style={styles.row}>
          <Text variant="title">{t('shop.amounts.owedKobo')}</Text>
          <Text variant="title" color="warning" isNumeric>
            {formatNaira(order.owedKobo)}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {paddingVertical: spacing.xs},
  totals: {gap: 6, paddingVertical: spacing.md},
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
