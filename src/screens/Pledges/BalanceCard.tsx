import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useEvent} from '../../api/events';
import {ProgressBar} from '../../components/indicators/Progress';
import {StatusChip, type StatusChipProps} from '../../components/indicators/StatusChip';
import {FittedNumber} from '../../components/text/FittedNumber';
import {Text} from '../../components/text/Text';
import {colors} from '../../constants/colors';
import {radii, spacing} from '../../constants/layout';
import {createEventTheme, themeColors} from '../../constants/themes';
import {formatNaira} from '../../utils/money';

interface BalanceCardProps {
  eventId: string;
  title: string;
  /** Those of one pledge, or the totals of all. */
  amounts: {amountKobo: number; paidKobo: number; balanceKobo: number};
  status?: StatusChipProps;
  caption?: string;
}

export function BalanceCard({eventId, title, amounts, status, caption}: BalanceCardProps) {
  const {t} = useTranslation();
  const theme = createEventTheme(useEvent(eventId).data?.themeColor ?? themeColors.indigo);
  const {amountKobo, paidKobo, balanceKobo} = amounts;
  return (
    <View style={[styles.card, {backgroundColor: theme.background}]}>
      <View style={styles.heading}>
        <Text
          role="heading"
          variant="bodyLarge"
          weight="semibold"
          color="textOnDark"
          style={styles.title}>
          {title}
        </Text>
        {status && <StatusChip {...status} />}
      </View>
      <View>
        <FittedNumber variant="amountLarge" color="textOnDark">
          {formatNaira(balanceKobo)}
        </FittedNumber>
        {caption ? <Text color="textOnDarkSecondary">{caption}</Text> : null}
      </View>
      <ProgressBar
        value={paidKobo}
        total={amountKobo}
        color={colors.accent}
        trackColor={colors.borderOnDark}
      />
      <Text color="textOnDarkSecondary">
        {t('pledges.progress', {paid: formatNaira(paidKobo), amount: formatNaira(amountKobo)})}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.sm, padding: spacing.lg, borderRadius: radii.card},
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  title: {flexShrink: 1},
});
