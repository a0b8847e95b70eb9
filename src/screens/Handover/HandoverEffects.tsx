import Landmark from 'lucide-react-native/icons/landmark';
import UsersRound from 'lucide-react-native/icons/users-round';
import Wallet from 'lucide-react-native/icons/wallet';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Schemas} from '../../api/types';
import {IconBadge} from '../../components/graphics/IconBadge';
import {ListRow} from '../../components/lists/ListRow';
import {Text} from '../../components/text/Text';
import {spacing} from '../../constants/layout';
import {formatNaira} from '../../utils/money';

interface HandoverEffectsProps {
  handover: Schemas['Handover'];
  /** The new host's, or empty. */
  firstName: string;
}

export function HandoverEffects({handover, firstName}: HandoverEffectsProps) {
  const {t} = useTranslation();
  const {balanceKobo, bankAccount} = handover;
  return (
    <View style={styles.section}>
      <Text role="heading" variant="title">
        {firstName
          ? t('handover.effects.namedHeading', {name: firstName})
          : t('handover.effects.heading')}
      </Text>
      <ListRow
        title={t('handover.effects.wallet')}
        caption={
          balanceKobo > 0
            ? t('handover.effects.balance', {amount: formatNaira(balanceKobo)})
            : t('handover.effects.noBalance')
        }
        leading={<IconBadge icon={Wallet} />}
      />
      <ListRow
        title={t(bankAccount ? 'handover.effects.bank' : 'handover.effects.noBank')}
        caption={
          bankAccount
            ? t('handover.effects.bankDetail', {
                bankName: bankAccount.bankName,
                lastDigits: bankAccount.accountNumber.slice(-4),
              })
            : t('handover.effects.noBankDetail')
        }
        leading={<IconBadge icon={Landmark} />}
      />
      <ListRow
        title={t('handover.effects.coHost')}
        caption={t('handover.effects.coHostDetail')}
        leading={<IconBadge icon={UsersRound} />}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  section: {marginTop: spacing.xs},
});
