import {minutesInDay, minutesInHour} from 'date-fns/constants';
import {format} from 'date-fns/format';
import MailOpen from 'lucide-react-native/icons/mail-open';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text} from '../../components/text/Text';
import {spacing} from '../../constants/layout';
import {createEventTheme, themeColors} from '../../constants/themes';
import {convertToWat, formatDateTime} from '../../utils/dates';
import {formatCount} from '../../utils/text';
import {ChartCard, type ChartProps} from './ChartCard';

const maxBarHeight = 68;
const barColors = createEventTheme(themeColors.indigo);

function formatBarLabel(startAt: string, bucketMinutes: number): string {
  const timePattern = bucketMinutes < minutesInHour ? 'h:mm' : 'h a';
  return format(convertToWat(startAt), bucketMinutes < minutesInDay ? timePattern : 'd MMM');
}

/** The bars are views: the library's BarChart imports a native gradient outside DeviceServices. */
export function RsvpChart({report}: ChartProps) {
  const {t} = useTranslation();
  const {buckets, bucketMinutes} = report.acceptances;
  const maxCount = Math.max(...buckets.map(bucket => bucket.count));

  return (
    <ChartCard
      title={t('analytics.rsvps.title')}
      total={formatCount(report.guests.accepted)}
      unit={t('analytics.rsvps.unit')}
      pointDescriptions={buckets.map(({count, startAt}) =>
        t('analytics.rsvps.point', {total: formatCount(count), time: formatDateTime(startAt)}),
      )}
      emptyIcon={MailOpen}
      emptyMessage={t('analytics.rsvps.empty')}>
      <View style={styles.columns}>
        {buckets.map(({startAt, count}) => (
          <View key={startAt} style={styles.column}>
            <View style={styles.plot}>
              <Text
                variant="caption"
                weight="semibold"
                align="center"
                allowFontScaling={false}
                style={styles.count}>
                {formatCount(count)}
              </Text>
              <View
                style={[
                  styles.bar,
                  {
                    height: (count / maxCount) * maxBarHeight,
                    backgroundColor: count === maxCount ? barColors.base : barColors.light,
                  },
                ]}
              />
            </View>
            <Text variant="caption" color="textSecondary" align="center" allowFontScaling={false}>
              {formatBarLabel(startAt, bucketMinutes)}
            </Text>
          </View>
        ))}
      </View>
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  columns: {flexDirection: 'row', justifyContent: 'space-evenly'},
  column: {flex: 1, maxWidth: 64, gap: spacing.xs},
  plot: {height: maxBarHeight + 20, justifyContent: 'flex-end', gap: spacing.xs},
  count: {marginHorizontal: -spacing.sm},
  bar: {minHeight: 3, marginHorizontal: '15%', borderRadius: spacing.sm},
});
