import HandHeart from 'lucide-react-native/icons/hand-heart';
import Ticket from 'lucide-react-native/icons/ticket';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {computePercentage, ProgressBar} from '../../components/indicators/Progress';
import {Text} from '../../components/text/Text';
import {spacing} from '../../constants/layout';
import {themeColors} from '../../constants/themes';
import {formatNaira} from '../../utils/money';
import {formatCount} from '../../utils/text';
import {FundAmounts} from '../Registry/FundAmounts';
import type {FundFigures} from '../Registry/fundParts';
import {ChartCard, type ChartProps} from './ChartCard';

interface ProgressItem {
  id: string;
  name: string;
  amountKobo: number;
  value: number;
  total: number;
  caption: string;
  fund?: FundFigures;
}

export function TierChart({report: {tiers}}: ChartProps) {
  const {t} = useTranslation();
  const items = tiers.map(({id, name, sold, quantity, revenueKobo}) => ({
    id,
    name,
    amountKobo: revenueKobo,
    value: sold,
    total: quantity,
    caption: t('analytics.tickets.sold', {
      sold: formatCount(sold),
      quantity: formatCount(quantity),
    }),
  }));
  return (
    <ChartCard
      title={t('analytics.tickets.title')}
      total={formatCount(sumValues(items))}
      unit={t('analytics.tickets.unit')}
      pointDescriptions={items.map(describeItem)}
      emptyIcon={Ticket}
      emptyMessage={t('analytics.tickets.empty')}>
      <ProgressRows items={items} color={themeColors.indigo} />
    </ChartCard>
  );
}

export function FundChart({report: {funds}}: ChartProps) {
  const {t} = useTranslation();
  const items = funds.map(fund => {
    const receivedKobo = fund.raisedKobo + (fund.directKobo ?? 0);
    return {
      id: fund.id,
      name: fund.title,
      amountKobo: receivedKobo,
      value: receivedKobo,
      total: fund.goalKobo,
      caption: t('analytics.funds.progress', {
        percentage: computePercentage(receivedKobo, fund.goalKobo),
        goal: formatNaira(fund.goalKobo),
      }),
      fund,
    };
  });
  return (
    <ChartCard
      title={t('analytics.funds.title')}
      total={formatNaira(sumValues(items))}
      pointDescriptions={items.map(describeItem)}
      emptyIcon={HandHeart}
      emptyMessage={t('analytics.funds.empty')}>
      <ProgressRows items={items} color={themeColors.wine} />
    </ChartCard>
  );
}

function sumValues(items: ProgressItem[]): number {
  return items.reduce((sum, item) => sum + item.value, 0);
}

function describeItem({name, amountKobo, caption}: ProgressItem): string {
  return `${name} ${formatNaira(amountKobo)}, ${caption}`;
}

function ProgressRows({items, color}: {items: ProgressItem[]; color: string}) {
  return items.map(({id, name, amountKobo, value, total, caption, fund}) => (
    <View key={id} style={styles.row}>
      <View style={styles.heading}>
        <Text numberOfLines={2} style={styles.name}>
          {name}
        </Text>
        <Text weight="semibold" isNumeric>
          {formatNaira(amountKobo)}
        </Text>
      </View>
      <ProgressBar value={value} total={total} color={color} />
      <Text variant="caption" color="textSecondary">
        {caption}
      </Text>
      {fund && <FundAmounts fund={fund} />}
    </View>
  ));
}

const styles = StyleSheet.create({
  row: {gap: spacing.xs},
  heading: {flexDirection: 'row', gap: spacing.sm},
  name: {flex: 1},
});
