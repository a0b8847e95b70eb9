import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Schemas} from '../../api/types';
import {Pattern} from '../../components/covers/Pattern';
import {FittedNumber} from '../../components/text/FittedNumber';
import {ProgressRing} from '../../components/indicators/Progress';
import {Text} from '../../components/text/Text';
import {colors} from '../../constants/colors';
import {radii, spacing} from '../../constants/layout';
import {createEventTheme, themeColors} from '../../constants/themes';
import {formatNaira} from '../../utils/money';
import {FundAmounts} from './FundAmounts';
import {getReceivedKobo} from './fundParts';

interface FundHeroProps {
  fund: Schemas['BoardFund'] & {isFeatured?: boolean};
  /** Takes the colour of a screen that has the event's theme. */
  isOnDark?: boolean;
}

/** A fund's progress on a dark card, above `children`. */
export function FundHero({fund, isOnDark, children}: PropsWithChildren<FundHeroProps>) {
  const {t} = useTranslation();
  const {goalKobo, percentage} = fund;
  const receivedKobo = getReceivedKobo(fund);
  return (
    <View style={[styles.card, isOnDark && styles.cardOnDark]}>
      {!isOnDark && (
        <View style={styles.band}>
          <Pattern pattern="adire-grid" themeColor={themeColors.wine} tileSize={174} />
        </View>
      )}
      <View style={styles.body}>
        <View style={styles.progress}>
          <View style={styles.figures}>
            {fund.isFeatured && !isOnDark && (
              <Text variant="caption" weight="semibold" color="accent">
                {t('registry.fund.featured')}
              </Text>
            )}
            <Text role="heading" variant="displaySmall" color="textOnDark">
              {fund.title}
            </Text>
            {receivedKobo !== undefined && (
              <FittedNumber variant="headingMedium" color="accent">
                {formatNaira(receivedKobo)}
              </FittedNumber>
            )}
            <Text color="textOnDarkSecondary">
              {goalKobo === undefined
                ? t('board.amountsHidden')
                : t('registry.fund.raisedOf', {goal: formatNaira(goalKobo)})}
            </Text>
          </View>
          <ProgressRing
            label={fund.title}
            value={percentage}
            total={100}
            size={84}
            color={colors.accent}
            trackColor={colors.borderOnDark}>
            <View style={styles.percentage}>
              <FittedNumber color="textOnDark" align="center">
                {t('registry.percentage', {percentage})}
              </FittedNumber>
            </View>
          </ProgressRing>
        </View>
        <FundAmounts fund={fund} isOnDark />
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: radii.cover,
    backgroundColor: createEventTheme(themeColors.wine).background,
    overflow: 'hidden',
  },
  cardOnDark: {borderRadius: radii.card, backgroundColor: colors.surfaceOnDark},
  band: {height: 58},
  body: {gap: spacing.md, padding: spacing.lg},
  progress: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  figures: {flex: 1},
  percentage: {width: 56},
});
