import {millisecondsInHour} from 'date-fns/constants';
import Store from 'lucide-react-native/icons/store';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Icon} from '../../components/graphics/Icon';
import {Text} from '../../components/text/Text';
import {colors} from '../../constants/colors';
import {radii} from '../../constants/layout';
import {formatRecentTime} from '../../utils/dates';
import {getCategoryIcon} from '../Vendors/categories';
import {ChartCard, type ChartProps} from './ChartCard';
import {TimeAxis} from './TimeAxis';

/** Arrivals in the same slot of the timeline share one marker, so markers never overlap. */
const slotCount = 9;

export function VendorChart({report}: ChartProps) {
  const {t} = useTranslation();
  const arrivals = report.vendors
    .flatMap(({name, category, arrivedAt}) =>
      arrivedAt ? [{name, category, timeMs: Date.parse(arrivedAt)}] : [],
    )
    .sort((first, second) => first.timeMs - second.timeMs);
  const hours = arrivals.map(({timeMs}) => Math.floor(timeMs / millisecondsInHour));
  const startMs = Math.min(...hours) * millisecondsInHour;
  const endMs = (Math.max(...hours) + 1) * millisecondsInHour;
  const slotMs = (endMs - startMs) / slotCount;
  const slots = Array.from({length: slotCount}, (_, index) =>
    arrivals.filter(({timeMs}) => Math.floor((timeMs - startMs) / slotMs) === index),
  );

  return (
    <ChartCard
      title={t('analytics.vendors.title')}
      total={String(arrivals.length)}
      unit={t('analytics.ofTotal', {total: report.vendors.length})}
      pointDescriptions={arrivals.map(({name, timeMs}) =>
        t('analytics.vendors.point', {name, time: formatRecentTime(timeMs)}),
      )}
      emptyIcon={Store}
      emptyMessage={t('analytics.vendors.empty')}>
      <View style={styles.timeline}>
        <View style={styles.line} />
        {slots.map((slot, index) => (
          <View key={index} style={styles.slot}>
            {slot[0] && (
              <View style={styles.marker}>
                {slot.length === 1 ? (
                  <Icon icon={getCategoryIcon(slot[0].category)} color="textOnDark" size={14} />
                ) : (
                  <Text variant="caption" weight="bold" color="textOnDark" allowFontScaling={false}>
                    {slot.length}
                  </Text>
                )}
              </View>
            )}
          </View>
        ))}
      </View>
      <TimeAxis startMs={startMs} endMs={endMs} />
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  timeline: {flexDirection: 'row', alignItems: 'center'},
  line: {
    position: 'absolute',
    width: '100%',
    height: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  slot: {flex: 1, alignItems: 'center'},
  marker: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.success,
  },
});
