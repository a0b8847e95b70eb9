import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Touchable} from '../../../components/buttons/Touchable';
import {Icon} from '../../../components/graphics/Icon';
import {ProgressBar} from '../../../components/indicators/Progress';
import {Text} from '../../../components/text/Text';
import {minTouchSize, spacing} from '../../../constants/layout';
import {formatCount, joinDetails} from '../../../utils/text';
import {toPluralValues} from '../../Guests/guestLabels';

interface TotalRowProps {
  label: string;
  guestCount: number;
  peopleCount?: number;
  /** Adds a bar that shows `guestCount` as a share of it. */
  answeredCount?: number;
  onPress: () => void;
}

export function TotalRow({
  label,
  guestCount,
  peopleCount = 0,
  answeredCount = 0,
  onPress,
}: TotalRowProps) {
  const {t} = useTranslation();
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <View style={styles.line}>
        <View style={styles.texts}>
          <Text weight="medium" style={styles.label}>
            {label}
          </Text>
          <Text color="textSecondary" isNumeric>
            {joinDetails(
              t('questions.guestCount', toPluralValues(guestCount)),
              peopleCount > guestCount &&
                t('questions.peopleCount', {total: formatCount(peopleCount)}),
            )}
          </Text>
        </View>
        <Icon icon={ChevronRight} color="textSecondary" size={16} />
      </View>
      {answeredCount > 0 && <ProgressBar value={guestCount} total={answeredCount} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {minHeight: minTouchSize, justifyContent: 'center', gap: 6, paddingVertical: spacing.sm},
  line: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  label: {maxWidth: '100%'},
});
