import {StyleSheet, View} from 'react-native';
import {Text} from '../../components/text/Text';
import {spacing} from '../../constants/layout';

export interface Slice {
  label: string;
  value: number;
  formattedValue: string;
  color: string;
}

export function describeSlices(slices: Slice[]): string[] {
  return slices
    .filter(slice => slice.value > 0)
    .map(slice => `${slice.label} ${slice.formattedValue}`);
}

export function Legend({slices}: {slices: Slice[]}) {
  return (
    <View style={styles.legend}>
      {slices.map(({label, formattedValue, color}) => (
        <View key={label} style={styles.row}>
          <View style={[styles.swatch, {backgroundColor: color}]} />
          <Text color="textSecondary" style={styles.label}>
            {label}
          </Text>
          <Text weight="semibold" isNumeric>
            {formattedValue}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {flexGrow: 1, gap: 6},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  swatch: {width: 10, height: 10, borderRadius: 4},
  label: {flexGrow: 1, flexShrink: 1},
});
