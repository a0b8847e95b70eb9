import Wallet from 'lucide-react-native/icons/wallet';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {PieChart} from 'react-native-gifted-charts/dist/PieChart';
import {Text} from '../../components/text/Text';
import {colors} from '../../constants/colors';
import {spacing} from '../../constants/layout';
import {themeColors} from '../../constants/themes';
import {formatNaira} from '../../utils/money';
import {ChartCard, type ChartProps} from './ChartCard';
import {describeSlices, Legend} from './Legend';

const sourceColors = {
  ticket: themeColors.indigo,
  spray: colors.primary,
  contribution: themeColors.wine,
  registry: themeColors.emerald,
  shop: themeColors.plum,
};

export function RevenueChart({report}: ChartProps) {
  const {t} = useTranslation();
  const slices = report.revenue.map(({source, collectedKobo}) => ({
    label:
      source === 'spray'
        ? t('analytics.revenue.sources.spray', {context: report.giftStyle})
        : t(`analytics.revenue.sources.${source}`),
    value: collectedKobo,
    formattedValue: formatNaira(collectedKobo),
    color: sourceColors[source],
  }));
  const arcs = slices.filter(({value}) => value > 0).map(({value, color}) => ({value, color}));

  return (
    <ChartCard
      title={t('analytics.revenue.title')}
      total={formatNaira(report.collectedKobo)}
      pointDescriptions={describeSlices(slices)}
      emptyIcon={Wallet}
      emptyMessage={t('analytics.revenue.empty', {context: report.giftStyle})}>
      <View style={styles.chart}>
        <PieChart
          data={arcs}
          donut
          radius={54}
          innerRadius={32}
          strokeWidth={arcs.length > 1 ? 2 : 0}
          strokeColor={colors.surface}
        />
        <Legend slices={slices} />
      </View>
      {report.hasRefunds && (
        <Text variant="caption" color="textSecondary">
          {t('analytics.revenue.refundNote')}
        </Text>
      )}
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  chart: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
  },
});
