import BookHeart from 'lucide-react-native/icons/book-heart';
import {StyleSheet, View} from 'react-native';
import {Text} from '../../components/text/Text';
import {radii} from '../../constants/layout';
import {formatNaira} from '../../utils/money';
import {ChartCard} from './ChartCard';
import {describeSlices, Legend, type Slice} from './Legend';

export function createSlice(label: string, amountKobo: number, color: string): Slice {
  return {label, value: amountKobo, formattedValue: formatNaira(amountKobo), color};
}

interface ShareChartProps {
  title: string;
  totalKobo: number;
  slices: Slice[];
  note: string;
}

/** One bar that splits an amount. */
export function ShareChart({title, totalKobo, slices, note}: ShareChartProps) {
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
