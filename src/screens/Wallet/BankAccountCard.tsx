import Check from 'lucide-react-native/icons/check';
import Landmark from 'lucide-react-native/icons/landmark';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Schemas} from '../../api/types';
import {Card} from '../../components/layout/Card';
import {IconBadge} from '../../components/graphics/IconBadge';
import {ListRow} from '../../components/lists/ListRow';
import {StatusChip} from '../../components/indicators/StatusChip';
import {Text} from '../../components/text/Text';
import {spacing} from '../../constants/layout';

interface BankAccountCardProps {
  account: Schemas['BankAccount'];
  onPress?: () => void;
}

/** Wraps where a ListRow truncates, because the host must read the whole name. */
export function BankAccountCard({account, onPress}: BankAccountCardProps) {
  const {t} = useTranslation();
  return (
    <Card onPress={onPress} style={styles.card}>
      <IconBadge icon={Landmark} tone="info" />
      <View style={styles.texts}>
        <View style={styles.heading}>
          <Text weight="semibold" style={styles.texts}>
            {account.bankName}
          </Text>
          <StatusChip label={t('wallet.bank.verified')} tone="success" icon={Check} />
        </View>
        <Text variant="caption" color="textSecondary">
          {t('wallet.bank.summary', {
            lastDigits: account.accountNumber.slice(-4),
            accountName: account.accountName,
          })}
        </Text>
      </View>
    </Card>
  );
}

export function AddBankAccountCard({onPress}: {onPress: () => void}) {
  const {t} = useTranslation();
  return (
    <Card hasRows>
      <ListRow
        title={t('wallet.bank.add')}
        caption={t('wallet.bank.addCaption')}
        leading={<IconBadge icon={Landmark} tone="info" />}
        hasChevron
        onPress={onPress}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md},
  texts: {flex: 1},
  heading: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
});
