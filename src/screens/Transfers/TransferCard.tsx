import Landmark from 'lucide-react-native/icons/landmark';
import {useNavigation} from '@react-navigation/native';
import {useState, type PropsWithChildren, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {getErrorMessage, type ApiError} from '../../api/errors';
import {useTransferAccount, useUpdateTransferAccount} from '../../api/transferAccounts';
import type {Schemas} from '../../api/types';
import {Button} from '../../components/buttons/Button';
import {IconBadge} from '../../components/graphics/IconBadge';
import {ErrorNotice} from '../../components/indicators/Notice';
import {Toggle} from '../../components/inputs/Toggle';
import {Card} from '../../components/layout/Card';
import {ListRow} from '../../components/lists/ListRow';
import {ConfirmDialog} from '../../components/overlays/ConfirmDialog';
import {Skeleton} from '../../components/states/Skeleton';
import {colors} from '../../constants/colors';
import {spacing} from '../../constants/layout';
import {getCardState} from './cardState';
import {TransferCardBody} from './TransferCardBody';

interface TransferCardProps {
  event: Schemas['Event'];
  giftStyle: Schemas['GiftStyle'];
}

/** The host's switch for gifts by bank transfer, with the account in each of its states. */
export function TransferCard({event, giftStyle}: TransferCardProps) {
  const {t} = useTranslation();
  const query = useTransferAccount(event.id);
  const title = t('transfers.setup.title', {context: giftStyle});

  if (query.data) {
    return <AccountCard event={event} account={query.data} title={title} />;
  }
  if (!query.error) {
    return <Skeleton height={132} />;
  }
  const retryButton = (
    <Button
      label={t('common.retry')}
      variant="tonal"
      size="small"
      isLoading={query.isFetching}
      onPress={query.refetch}
    />
  );
  return <CardFrame title={title} caption={t('transfers.setup.loadFailed')} action={retryButton} />;
}

interface AccountCardProps {
  event: Schemas['Event'];
  account: Schemas['TransferAccount'];
  title: string;
}

function AccountCard({event, account, title}: AccountCardProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const updateAccount = useUpdateTransferAccount(event.id);
  const [error, setError] = useState<ApiError>();
  const state = getCardState(account, event);
  if (!state) {
    return null;
  }

  function saveEnabled(enabled: boolean) {
    setError(undefined);
    updateAccount.mutate({enabled}, {onError: setError});
  }

  const writeState = {requiresNetwork: true, isLoading: updateAccount.isPending};
  const toggle = (
    <Toggle
      {...writeState}
      label={title}
      value={account.enabled}
      isDisabled={state === 'draft'}
      onChange={saveEnabled}
    />
  );
  const actionsByStatus = {
    unavailable: null,
    none: toggle,
    creating: <ActivityIndicator color={colors.textBrand} aria-hidden />,
    active: toggle,
    failed: (
      <Button
        {...writeState}
        label={t('common.retry')}
        variant="tonal"
        size="small"
        onPress={() => saveEnabled(true)}
      />
    ),
    closed: null,
  };
  const canAddBankAccount =
    error?.code === 'bank_account_required' && event.permissions.includes('manage_payouts');

  return (
    <CardFrame
      title={title}
      caption={t(`transfers.setup.state.${state}`)}
      action={actionsByStatus[account.status]}>
      {error && !canAddBankAccount && <ErrorNotice message={getErrorMessage(error)} />}
      <TransferCardBody eventId={event.id} account={account} state={state} />
      {canAddBankAccount && (
        <ConfirmDialog
          title={t('transfers.setup.bankAccountTitle')}
          message={t('transfers.setup.bankAccountMessage')}
          confirmLabel={t('transfers.setup.bankAccountConfirm')}
          onConfirmed={() => navigation.navigate('BankAccount', {eventId: event.id})}
          onClose={() => setError(undefined)}
        />
      )}
    </CardFrame>
  );
}

interface CardFrameProps {
  title: string;
  caption: string;
  action: ReactNode;
}

function CardFrame({children, ...heading}: PropsWithChildren<CardFrameProps>) {
  return (
    <Card style={styles.card}>
      <ListRow {...heading} avatar={<IconBadge icon={Landmark} />} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.xs, paddingVertical: spacing.xs},
});
