import type {UseQueryResult} from '@tanstack/react-query';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Search from 'lucide-react-native/icons/search';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import type {Schemas} from '../../api/types';
import {Notice} from '../../components/indicators/Notice';
import {TextButton} from '../../components/buttons/TextButton';
import {colors} from '../../constants/colors';

/** An error in the account number is left to its field. */
export function AccountLookupResult({lookup}: {lookup: UseQueryResult<Schemas['BankAccount']>}) {
  const {t} = useTranslation();
  if (lookup.data) {
    return (
      <Notice
        tone="success"
        icon={BadgeCheck}
        title={lookup.data.accountName}
        message={t('wallet.bank.confirmName')}
      />
    );
  }
  if (lookup.isFetching) {
    return (
      <Notice
        tone="info"
        icon={Search}
        title={t('wallet.bank.checking')}
        trailing={<ActivityIndicator color={colors.info} />}
      />
    );
  }
  if (!lookup.error || lookup.error.fields.accountNumber) {
    return null;
  }
  return (
    <Notice
      tone="error"
      icon={CircleAlert}
      title={lookup.error.message}
      trailing={<TextButton label={t('common.retry')} color="error" onPress={lookup.refetch} />}
    />
  );
}
