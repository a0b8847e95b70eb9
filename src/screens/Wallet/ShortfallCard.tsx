import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Plus from 'lucide-react-native/icons/plus';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useStartTopUp} from '../../api/refunds';
import type {Schemas} from '../../api/types';
import {Button} from '../../components/buttons/Button';
import {Icon} from '../../components/graphics/Icon';
import {Card} from '../../components/layout/Card';
import {Text} from '../../components/text/Text';
import {spacing} from '../../constants/layout';
import {formatNaira} from '../../utils/money';
import {RepeatPaymentGuard} from '../Checkout/RepeatPaymentGuard';
import {useProductCheckout} from '../Checkout/useProductCheckout';

interface ShortfallCardProps {
  wallet: Schemas['Wallet'];
  canTopUp: boolean;
}

/** Explains the wallet's shortfall and offers the top-up that covers it. Renders nothing without one. */
export function ShortfallCard({wallet, canTopUp}: ShortfallCardProps) {
  const {t} = useTranslation();
  const checkout = useProductCheckout(wallet.eventId);
  const startTopUp = useStartTopUp(wallet.eventId);
  const {shortfallKobo, topUpPriceKobo} = wallet;
  if (topUpPriceKobo === undefined) {
    return null;
  }
  const cause = wallet.pendingKobo + wallet.availableKobo < 0 ? 'negative' : 'unfunded';

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <Icon icon={CircleAlert} color="error" />
        <Text role="heading" variant="bodyLarge" weight="bold" color="error" style={styles.title}>
          {t('wallet.shortfall.title', {amount: formatNaira(shortfallKobo)})}
        </Text>
      </View>
      <Text color="textSecondary">{t(`wallet.shortfall.${cause}`)}</Text>
      {canTopUp ? (
        <RepeatPaymentGuard checkout={checkout}>
          <Button
            label={t('wallet.shortfall.topUp', {amount: formatNaira(topUpPriceKobo)})}
            icon={Plus}
            requiresNetwork
            isLoading={startTopUp.isPending}
            onPress={() => startTopUp.mutate(undefined, {onSuccess: checkout.openCheckout})}
            style={styles.button}
          />
          <Text variant="caption" color="textSecondary" align="center">
            {t('wallet.shortfall.feeNote')}
          </Text>
        </RepeatPaymentGuard>
      ) : (
        <Text weight="semibold">{t('wallet.shortfall.hostsOnly')}</Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.sm},
  heading: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  title: {flex: 1},
  button: {marginTop: spacing.xs},
});
