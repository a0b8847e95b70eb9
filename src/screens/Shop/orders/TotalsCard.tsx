import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Schemas} from '../../../api/types';
import {computePercentage} from '../../../components/indicators/Progress';
import {FittedNumber} from '../../../components/text/FittedNumber';
import {Text} from '../../../components/text/Text';
import {colors} from '../../../constants/colors';
import {radii, spacing} from '../../../constants/layout';
import {createEventTheme} from '../../../constants/themes';
import {formatNaira} from '../../../utils/money';
import {useIsCompactWidth} from '../../../utils/useIsCompactWidth';

interface TotalsCardProps {
  totals: Schemas['ShopTotals'];
  themeColor: Schemas['ThemeColor'];
}

export function TotalsCard({
  totals: {receivedKobo, owedKobo, orderedKobo},
  themeColor,
}: TotalsCardProps) {
  const {t} = useTranslation();
  const isCompact = useIsCompactWidth();
  const receivedPercentage = computePercentage(receivedKobo, receivedKobo + owedKobo);
  return (
    <View
      style={[
        styles.card,
        isCompact && styles.compactCard,
        {backgroundColor: createEventTheme(themeColor).background},
      ]}>
      <View style={styles.amounts}>
        <View accessible style={styles.received}>
          <Text color="textOnDarkSecondary">{t('shop.orders.received')}</Text>
          <FittedNumber variant="headingLarge" color="textOnDark">
            {formatNaira(receivedKobo)}
          </FittedNumber>
        </View>
        <View accessible style={styles.owed}>
          <Text color="textOnDarkSecondary" align="right">
            {t('shop.statuses.owing')}
          </Text>
          <FittedNumber color="accent" align="right">
            {formatNaira(owedKobo)}
          </FittedNumber>
        </View>
      </View>
      {!isCompact && (
        <>
          <View aria-hidden style={styles.bar}>
            {receivedKobo > 0 && <View style={[styles.segment, {flexGrow: receivedPercentage}]} />}
            {owedKobo > 0 && (
              <View
                style={[styles.segment, styles.owedSegment, {flexGrow: 100 - receivedPercentage}]}
              />
            )}
          </View>
          <Text variant="caption" color="textOnDarkSecondary">
            {t('shop.orders.ordered', {amount: formatNaira(orderedKobo)})}
          </Text>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.sm, padding: spacing.lg, borderRadius: radii.card},
  compactCard: {paddingVertical: spacing.sm},
  amounts: {flexDirection: 'row', gap: spacing.sm},
  received: {flex: 3},
  owed: {flex: 2, gap: 6},
  bar: {flexDirection: 'row', gap: 2, borderRadius: radii.pill, overflow: 'hidden'},
  segment: {minWidth: 4, height: 8, backgroundColor: colors.textOnDark},
  owedSegment: {backgroundColor: colors.accent},
});
