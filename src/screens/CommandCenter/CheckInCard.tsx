import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useEvent} from '../../api/events';
import type {Schemas} from '../../api/types';
import {FittedNumber} from '../../components/text/FittedNumber';
import {computePercentage, ProgressRing} from '../../components/indicators/Progress';
import {RingOrnament} from '../../components/graphics/RingOrnament';
import {Text} from '../../components/text/Text';
import {Touchable} from '../../components/buttons/Touchable';
import {colors} from '../../constants/colors';
import {radii, spacing} from '../../constants/layout';
import {createEventTheme, themeColors} from '../../constants/themes';
import {formatCount} from '../../utils/text';
import {useIsCompactWidth} from '../../utils/useIsCompactWidth';

interface CheckInCardProps {
  eventId: string;
  report: Schemas['CommandCenter'];
  onPress: () => void;
}

export function CheckInCard({eventId, report, onPress}: CheckInCardProps) {
  const {t} = useTranslation();
  const isCompact = useIsCompactWidth();
  const themeColor = useEvent(eventId).data?.themeColor ?? themeColors.indigo;
  const {checkedInCount, confirmedCount} = report;

  return (
    <Touchable
      onPress={onPress}
      style={[styles.card, {backgroundColor: createEventTheme(themeColor).background}]}>
      {!isCompact && <RingOrnament position="topRight" themeColor={themeColor} />}
      <ProgressRing
        value={checkedInCount}
        total={confirmedCount}
        size={104}
        trackColor={colors.borderOnDark}>
        <Text variant="headingMedium" color="textOnDark" allowFontScaling={false}>
          {computePercentage(checkedInCount, confirmedCount)}%
        </Text>
      </ProgressRing>
      <View style={styles.figures}>
        <Text color="textOnDarkSecondary">{t('commandCenter.checkedIn')}</Text>
        <FittedNumber variant="amountLarge" color="textOnDark">
          {formatCount(checkedInCount)}
        </FittedNumber>
        <Text color="textOnDarkSecondary">
          {t('commandCenter.ofConfirmed', {
            count: confirmedCount,
            formattedCount: formatCount(confirmedCount),
          })}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
    borderRadius: radii.cover,
    overflow: 'hidden',
  },
  figures: {flex: 1},
});
