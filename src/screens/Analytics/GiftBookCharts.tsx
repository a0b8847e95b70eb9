import BookHeart from 'lucide-react-native/icons/book-heart';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text} from '../../components/text/Text';
import {colors} from '../../constants/colors';
import {radii} from '../../constants/layout';
import {themeColors} from '../../constants/themes';
import {formatNaira} from '../../utils/money';
import {toPluralValues} from '../Guests/guestLabels';
import {ChartCard, type ChartProps} from './ChartCard';
import {describeSlices, Legend, type Slice} from './Legend';

function createSlice(label: string, amountKobo: number, color: string): Slice {
  return {label, value: amountKobo, formattedValue: formatNaira(amountKobo), color};
}

export function RecordedChart({report: {recorded}}: ChartProps) {
  const {t} = useTranslation();
  const {cashKobo, transferKobo, chequeKobo, itemCount} = recorded;
  const totalKobo = cashKobo + transferKobo + chequeKobo;
  if (totalKobo === 0 && itemCount === 0) {
    return null;
  }
  return (
    <ShareChart
      title={t('analytics.recorded.title')}
      totalKobo={totalKobo}
      note={t('analytics.recorded.note', toPluralValues(itemCount))}
      slices={[
        createSlice(t('analytics.recorded.cash'), cashKobo, themeColors.emerald),
        createSlice(t('analytics.recorded.transfers'), transferKobo, themeColors.indigo),
        createSlice(t('analytics.recorded.cheques'), chequeKobo, themeColors.wine),
      ]}
    />
  );
}

export function PledgeChart({report: {pledges}}: ChartProps) {
  const {t} = useTranslation();
  if (pledges.count === 0) {
    return null;
  }
  return (
    <ShareChart
      title={t('analytics.pledges.title')}
      totalKobo={pledges.amountKobo}
      note={t('analytics.pledges.note')}
      slices={[
        createSlice(t('analytics.pledges.paid'), pledges.paidKobo, themeColors.emerald),
        createSlice(t('analytics.pledges.balance'), pledges.balanceKobo, colors.accent),
      ]}
    />
  );
}

interface ShareChartProps {
  title: string;
  totalKobo: number;
  slices: Slice[];
  note: string;
}

function ShareChart({title, totalKobo, slices, note}: ShareChartProps) {
  const descriptions = describeSlices(slices);
  return (
    <ChartCard
      title={title}
      total={formatNaira(totalKobo)}
      pointDescriptions={descriptions.length > 0 ? [...descriptions, note] : []}
      emptyIcon={BookHeart}
      emptyMessage={note}>
      <View style={styles.bar}>
        {slices
          .filter(({value}) => value > 0)
          .map(({label, value, color}) => (
            <View key={label} style={{flexGrow: value, backgroundColor: color}} />
          ))}
      </View>
      <Legend slices={slices} />
      <Text variant="caption" color="textSecondary">
        {note}
      </Text>
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', gap: 2, height: 12, borderRadius: radii.badge, overflow: 'hidden'},
});
