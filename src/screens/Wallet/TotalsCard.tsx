import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Schemas} from '../../api/types';
import {Card} from '../../components/layout/Card';
import {Text} from '../../components/text/Text';
import {spacing} from '../../constants/layout';
import {formatNaira} from '../../utils/money';
import {useIsCompactWidth} from '../../utils/useIsCompactWidth';
import {TotalsSheet} from './TotalsSheet';

export function TotalsCard({wallet}: {wallet: Schemas['Wallet']}) {
  const {t} = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Card variant="brand" onPress={() => setIsSheetOpen(true)} style={styles.card}>
        <Total label={t('wallet.totals.collected')} kobo={wallet.collectedKobo} />
        <Total label={t('wallet.totals.fees')} kobo={wallet.feeKobo} />
        <Total label={t('wallet.totals.paidOut')} kobo={wallet.paidOutKobo} />
        {wallet.refundedKobo > 0 && (
          <Total label={t('wallet.totals.refunded')} kobo={wallet.refundedKobo} />
        )}
      </Card>
      {isSheetOpen && <TotalsSheet wallet={wallet} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

function Total({label, kobo}: {label: string; kobo: number}) {
  const isCompact = useIsCompactWidth();
  return (
    <View style={isCompact && styles.totalRow}>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <Text variant="bodyLarge" weight="bold" isNumeric>
        {formatNaira(kobo)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  totalRow: {
    width: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
});
