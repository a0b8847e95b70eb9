import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Hourglass from 'lucide-react-native/icons/hourglass';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useIsOnline} from '../../api/connectivity';
import type {Schemas} from '../../api/types';
import {Button} from '../../components/buttons/Button';
import {Pattern} from '../../components/covers/Pattern';
import {FittedNumber} from '../../components/text/FittedNumber';
import {Icon} from '../../components/graphics/Icon';
import {Text} from '../../components/text/Text';
import {radii, spacing} from '../../constants/layout';
import {createEventTheme} from '../../constants/themes';
import {formatLongDate} from '../../utils/dates';
import {formatNaira} from '../../utils/money';

/** One row of the pattern, whose tile has four. */
const bandHeight = 44;

interface WithdrawActionProps {
  wallet: Schemas['Wallet'];
  canWithdraw: boolean;
  onWithdraw: () => void;
}

interface BalanceCardProps extends WithdrawActionProps {
  themeColor: Schemas['ThemeColor'];
}

export function BalanceCard({themeColor, ...actionProps}: BalanceCardProps) {
  const {t} = useTranslation();
  const {wallet} = actionProps;
  return (
    <View style={[styles.card, {backgroundColor: createEventTheme(themeColor).background}]}>
      <View style={styles.band}>
        <Pattern pattern="adire-grid" themeColor={themeColor} tileSize={bandHeight * 4} />
      </View>
      <View style={styles.content}>
        <View>
          <Text color="textOnDarkSecondary">{t('wallet.available')}</Text>
          <FittedNumber variant="amountLarge" color="textOnDark">
            {formatNaira(wallet.availableKobo)}
          </FittedNumber>
          {wallet.pendingKobo > 0 && <PendingAmount wallet={wallet} />}
        </View>
        <WithdrawAction {...actionProps} />
      </View>
    </View>
  );
}

function PendingAmount({wallet}: {wallet: Schemas['Wallet']}) {
  const {t} = useTranslation();
  return (
    <View style={styles.pending}>
      <Icon icon={Hourglass} color="accent" size={18} />
      <View style={styles.pendingTexts}>
        <Text color="textOnDarkSecondary">
          <Text weight="semibold" color="accent" isNumeric>
            {formatNaira(wallet.pendingKobo)}
          </Text>{' '}
          {t('wallet.pendingSettlement')}
        </Text>
        <Text variant="caption" color="textOnDarkSecondary">
          {wallet.expectedSettlementAt
            ? t('wallet.arrivesBy', {date: formatLongDate(wallet.expectedSettlementAt)})
            : t('wallet.arrivesNextWorkingDay')}
        </Text>
      </View>
    </View>
  );
}

function WithdrawAction({wallet, canWithdraw, onWithdraw}: WithdrawActionProps) {
  const {t} = useTranslation();
  const blockReason = findBlockReason(wallet, canWithdraw, useIsOnline());
  return (
    <>
      {canWithdraw && (
        <Button
          label={t('wallet.withdraw.title')}
          icon={ArrowUpRight}
          variant={blockReason ? 'onDark' : 'primary'}
          isDisabled={blockReason !== undefined}
          onPress={onWithdraw}
        />
      )}
      {blockReason !== undefined && (
        <Text
          variant="caption"
          color="textOnDarkSecondary"
          align={canWithdraw ? 'center' : undefined}>
          {t(`wallet.hints.${blockReason}`, {amount: formatNaira(wallet.minPayoutKobo)})}
        </Text>
      )}
    </>
  );
}

function findBlockReason(wallet: Schemas['Wallet'], canWithdraw: boolean, isOnline: boolean) {
  if (!canWithdraw) {
    return 'hostOnly';
  }
  if (wallet.isFrozen) {
    return 'frozen';
  }
  if (!isOnline) {
    return 'offline';
  }
  if (wallet.shortfallKobo > 0 || wallet.unfundedRefundKobo > 0) {
    return 'refundsOwed';
  }
  if (wallet.availableKobo >= wallet.minPayoutKobo) {
    return undefined;
  }
  if (wallet.canClose) {
    return 'closable';
  }
  return wallet.isClosed ? 'closed' : 'belowMinimum';
}

const styles = StyleSheet.create({
  card: {borderRadius: radii.cover, overflow: 'hidden'},
  band: {height: bandHeight},
  content: {gap: spacing.md, padding: spacing.lg},
  pending: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginTop: spacing.xs},
  pendingTexts: {flex: 1},
});
