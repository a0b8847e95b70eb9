import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../../components/layout/Card';
import {FittedNumber} from '../../../components/text/FittedNumber';
import {ProgressBar} from '../../../components/indicators/Progress';
import {Text} from '../../../components/text/Text';
import {colors} from '../../../constants/colors';
import {spacing} from '../../../constants/layout';
import {formatNaira} from '../../../utils/money';
import {formatCount} from '../../../utils/text';

interface SalesSummaryProps {
  label: string;
  sold: number;
  capacity: number;
  revenueKobo: number;
}

export function SalesSummary({label, sold, capacity, revenueKobo}: SalesSummaryProps) {
  const {t} = useTranslation();
  const soldLabel = t('tickets.soldOf', {sold: formatCount(sold), capacity: formatCount(capacity)});
  return (
    <Card variant="brand" style={styles.card}>
      <View>
        <Text color="textSecondary">{label}</Text>
        <View style={styles.figures}>
          <View style={styles.revenue}>
            <FittedNumber variant="headingLarge">{formatNaira(revenueKobo)}</FittedNumber>
          </View>
          <Text weight="medium" color="textSecondary" align="right" style={styles.sold}>
            {soldLabel}
          </Text>
        </View>
      </View>
      <ProgressBar
        label={soldLabel}
        value={sold}
        total={capacity}
        trackColor={colors.primaryMuted}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.md},
  figures: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  revenue: {flex: 1},
  sold: {maxWidth: '45%'},
});
