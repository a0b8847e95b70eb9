import UsersRound from 'lucide-react-native/icons/users-round';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {colors} from '../../constants/colors';
import {radii} from '../../constants/layout';
import {themeColors} from '../../constants/themes';
import {formatCount} from '../../utils/text';
import {ChartCard, type ChartProps} from './ChartCard';
import {describeSlices, Legend} from './Legend';

export function AttendanceChart({report: {guests}}: ChartProps) {
  const {t} = useTranslation();
  const slices = [
    {
      label: t('analytics.attendance.checkedIn'),
      value: guests.checkedIn,
      color: themeColors.emerald,
    },
    // The server counts no-shows only once the event is live.
    {
      label: t('analytics.attendance.notCheckedIn'),
      value: guests.accepted - guests.checkedIn,
      color: themeColors.indigo,
    },
    {label: t('analytics.attendance.noReply'), value: guests.invited, color: colors.accent},
    {label: t('analytics.attendance.declined'), value: guests.declined, color: colors.borderStrong},
  ].map(slice => ({...slice, formattedValue: formatCount(slice.value)}));

  return (
    <ChartCard
      title={t('analytics.attendance.title')}
      total={formatCount(guests.admittedPeople)}
      unit={t('analytics.attendance.unit', {
        count: guests.expectedPeople,
        total: formatCount(guests.expectedPeople),
      })}
      pointDescriptions={describeSlices(slices)}
      emptyIcon={UsersRound}
      emptyMessage={t('analytics.attendance.empty')}>
      <View style={styles.bar}>
        {slices.map(
          ({label, value, color}) =>
            value > 0 && (
              <View
                key={label}
                style={[styles.segment, {flexGrow: value, backgroundColor: color}]}
              />
            ),
        )}
      </View>
      <Legend slices={slices} />
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  bar: {height: 14, flexDirection: 'row', gap: 2, borderRadius: radii.pill, overflow: 'hidden'},
  segment: {minWidth: 3},
});
