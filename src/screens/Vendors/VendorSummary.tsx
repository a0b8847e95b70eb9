import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Schemas} from '../../api/types';
import {useVendorTotals} from '../../api/vendors';
import {Card} from '../../components/layout/Card';
import {FilterPill} from '../../components/inputs/FilterPill';
import {ProgressRing} from '../../components/indicators/Progress';
import {Text} from '../../components/text/Text';
import {spacing} from '../../constants/layout';
import {i18n} from '../../locales/i18n';
import {formatNaira} from '../../utils/money';

interface VendorSummaryProps {
  eventId: string;
  filter?: Schemas['VendorFilter'];
  onFilterChange: (filter?: Schemas['VendorFilter']) => void;
}

function describePayments({feeKobo = 0, paidKobo = 0, owedKobo = 0}: Schemas['VendorTotals']) {
  const paid = formatNaira(paidKobo);
  // Beside an overpayment or a deposit, "paid of fee" would understate the debt.
  if (owedKobo > Math.max(0, feeKobo - paidKobo)) {
    return i18n.t('vendors.totalOwed', {paid, owed: formatNaira(owedKobo)});
  }
  if (feeKobo > 0) {
    return i18n.t('vendors.totalPaid', {paid, fee: formatNaira(feeKobo)});
  }
  return paidKobo > 0 ? i18n.t('vendors.totalDeposits', {paid}) : undefined;
}

export function VendorSummary({eventId, filter, onFilterChange}: VendorSummaryProps) {
  const {t} = useTranslation();
  const totals = useVendorTotals(eventId).data;
  if (!totals?.vendorCount) {
    return null;
  }

  const {vendorCount, arrivedCount} = totals;
  const payments = describePayments(totals);
  const arrivals = t('vendors.arrivals', {arrivedCount, vendorCount});
  const filters = [
    {value: undefined, count: vendorCount},
    {value: 'expected', count: vendorCount - arrivedCount},
    {value: 'arrived', count: arrivedCount},
  ] as const;
  return (
    <View>
      <Card variant="brand" style={styles.card}>
        <ProgressRing label={arrivals} value={arrivedCount} total={vendorCount} size={52}>
          <Text
            variant={vendorCount > 9 ? 'caption' : 'body'}
            weight="bold"
            allowFontScaling={false}>
            {arrivedCount}/{vendorCount}
          </Text>
        </ProgressRing>
        <View style={styles.texts}>
          <Text variant="title">{arrivals}</Text>
          {payments ? <Text color="textSecondary">{payments}</Text> : null}
        </View>
      </Card>
      <View role="radiogroup" style={styles.filters}>
        {filters.map(({value, count}) => (
          <FilterPill
            key={value ?? 'all'}
            label={t(`vendors.filters.${value ?? 'all'}`)}
            count={count}
            isSelected={value === filter}
            onPress={() => onFilterChange(value)}
            style={styles.filter}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md},
  texts: {flex: 1},
  filters: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginTop: spacing.sm,
    marginBottom: -spacing.md,
  },
  filter: {flexGrow: 1},
});
