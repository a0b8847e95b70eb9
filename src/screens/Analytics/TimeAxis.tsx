import {format} from 'date-fns/format';
import {millisecondsInDay} from 'date-fns/constants';
import {StyleSheet, View} from 'react-native';
import {Text} from '../../components/text/Text';
import {appendZoneLabel, convertToWat} from '../../utils/dates';

function choosePattern(spanMs: number): string {
  if (spanMs <= millisecondsInDay) {
    return 'h:mm a';
  }
  return spanMs <= 6 * millisecondsInDay ? 'EEE h a' : 'd MMM';
}

/** Labels the start, middle and end of a chart, in West Africa Time. */
export function TimeAxis({startMs, endMs}: {startMs: number; endMs: number}) {
  const pattern = choosePattern(endMs - startMs);
  const formatLabel = (timestampMs: number) => format(convertToWat(timestampMs), pattern);
  const labels = [
    formatLabel(startMs),
    formatLabel((startMs + endMs) / 2),
    appendZoneLabel(formatLabel(endMs), endMs),
  ];
  return (
    <View style={styles.axis}>
      {labels.map((label, index) => (
        <Text key={index} variant="caption" color="textSecondary" maxFontSizeMultiplier={1.4}>
          {label}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: {flexDirection: 'row', justifyContent: 'space-between'},
});
