import Sparkles from 'lucide-react-native/icons/sparkles';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useDashboard} from '../../api/reports';
import {Icon} from '../../components/graphics/Icon';
import {Text} from '../../components/text/Text';
import {colors} from '../../constants/colors';
import {spacing} from '../../constants/layout';
import {formatNaira} from '../../utils/money';
import {formatCount} from '../../utils/text';

/** The check-ins and sprays of a live event, on its cover. */
export function LiveFigures({eventId}: {eventId: string}) {
  const {t} = useTranslation();
  const dashboard = useDashboard(eventId).data;
  if (!dashboard) {
    return null;
  }
  const figures = [
    {
      icon: UserRoundCheck,
      value: formatCount(dashboard.guests.checkedIn),
      label: t('dashboard.live.checkedIn'),
    },
    {
      icon: Sparkles,
      value: formatNaira(dashboard.sprayedKobo),
      label: t('dashboard.live.sprayed', {context: dashboard.giftStyle}),
    },
  ];
  return (
    <View style={styles.figures}>
      {figures.map(({icon, value, label}) => (
        <View key={label} style={styles.figure}>
          <Icon icon={icon} color="accent" size={16} />
          <Text color="textOnDark" style={styles.label}>
            <Text weight="semibold" color="textOnDark">
              {value}
            </Text>{' '}
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.xs,
    marginTop: 10,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.borderOnDark,
  },
  figure: {flexDirection: 'row', alignItems: 'center', gap: 6},
  label: {flexShrink: 1},
});
