import {millisecondsInMinute} from 'date-fns/constants';
import ScanLine from 'lucide-react-native/icons/scan-line';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {LineChart} from 'react-native-gifted-charts/dist/LineChart';
import type {Schemas} from '../../api/types';
import {colors} from '../../constants/colors';
import {formatRecentTime} from '../../utils/dates';
import {formatCount} from '../../utils/text';
import {ChartCard, type ChartProps} from './ChartCard';
import {TimeAxis} from './TimeAxis';

const plotHeight = 92;
/** Keeps the marker of the last point inside the plot. */
const endMargin = 6;

/** Returns the running total at the end of each bucket. */
function accumulateBuckets({buckets, bucketMinutes}: Schemas['TimeSeries']) {
  let total = 0;
  return buckets.map(({startAt, count}) => {
    total += count;
    const startMs = Date.parse(startAt);
    return {total, startMs, endMs: startMs + bucketMinutes * millisecondsInMinute};
  });
}

export function CheckInChart({report}: ChartProps) {
  const {t} = useTranslation();
  const [width, setWidth] = useState(0);
  const {checkedIn, accepted} = report.guests;
  const points = accumulateBuckets(report.checkIns);
  const values = [0, ...points.map(point => point.total)];

  return (
    <ChartCard
      title={t('analytics.checkIns.title')}
      total={formatCount(checkedIn)}
      unit={t('analytics.checkIns.unit', {count: accepted, total: formatCount(accepted)})}
      pointDescriptions={points.map(({total, endMs}) =>
        t('analytics.checkIns.point', {total: formatCount(total), time: formatRecentTime(endMs)}),
      )}
      emptyIcon={ScanLine}
      emptyMessage={t('analytics.checkIns.empty')}>
      <View style={styles.plot} onLayout={event => setWidth(event.nativeEvent.layout.width)}>
        {width > 0 && (
          <LineChart
            data={values.map((value, index) => ({value, hideDataPoint: index < points.length}))}
            width={width}
            height={plotHeight}
            maxValue={checkedIn}
            spacing={(width - endMargin) / points.length}
            initialSpacing={0}
            endSpacing={0}
            disableScroll
            areaChart
            thickness={3}
            color={colors.primary}
            startFillColor={colors.primary}
            endFillColor={colors.primary}
            startOpacity={0.35}
            endOpacity={0.03}
            dataPointsColor={colors.textBrand}
            dataPointsRadius={4}
            noOfSections={2}
            rulesType="solid"
            rulesColor={colors.border}
            xAxisColor={colors.border}
            yAxisThickness={0}
            yAxisLabelWidth={0}
            hideYAxisText
          />
        )}
      </View>
      <TimeAxis startMs={points[0]?.startMs ?? 0} endMs={points.at(-1)?.endMs ?? 0} />
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  plot: {height: plotHeight + 12, overflow: 'hidden'},
});
