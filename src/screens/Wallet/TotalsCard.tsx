import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Schemas} from '../../api/types';
import {Card} from '../../components/layout/Card';
import {Text} from '../../components/text/Text';
import {spacing} from '../../constants/layout';
import {formatNaira} from '../../utils/money';
import {useIsCompactWidth} from '../../utils/useIsCompactWidth';
import {useIsLargeText} from '../../utils/useIsLargeText';
import {TotalsSheet} from './TotalsSheet';

/** Three amounts as long as "₦999,999" keep a clear gap at 360 dp. */
const maxColumnLength = 8;
const maxColumnCount = 3;

export function TotalsCard({wallet}: {wallet: Schemas['Wallet']}) {
  const {t} = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isCompact = useIsCompactWidth();
  const isLargeText = useIsLargeText();
  const totals = [
    {label: t('wallet.totals.collected'), amount: formatNaira(wallet.collectedKobo)},
    {label: t('wallet.totals.fees'), amount: formatNaira(wallet.feeKobo)},
    {label: t('wallet.totals.paidOut'), amount: formatNaira(wallet.paidOutKobo)},
  ];
  if (wallet.refundedKobo > 0) {
    totals.push({label: t('wallet.totals.refunded'), amount: formatNaira(wallet.refundedKobo)});
  }
  if (wallet.toppedUpKobo > 0) {
    totals.push({label: t('wallet.totals.toppedUp'), amount: formatNaira(wallet.toppedUpKobo)});
  }
  const fitsColumns =
    totals.length <= maxColumnCount && totals.every(({amount}) => amount.length <= maxColumnLength);
  return (
    <>
      <Card variant="brand" onPress={() => setIsSheetOpen(true)} style={styles.card}>
        {totals.map(total => (
          <Total key={total.label} {...total} isRow={isCompact || isLargeText || !fitsColumns} />
        ))}
      </Card>
      {isSheetOpen && <TotalsSheet wallet={wallet} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

function Total({label, amount, isRow}: {label: string; amount: string; isRow: boolean}) {
  return (
    <View style={isRow && styles.totalRow}>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <Text variant="bodyLarge" weight="bold" isNumeric>
        {amount}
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
