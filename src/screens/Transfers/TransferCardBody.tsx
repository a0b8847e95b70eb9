import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useCloseTransferAccount, useUpdateTransferAccount} from '../../api/transferAccounts';
import type {Schemas} from '../../api/types';
import {TextButton} from '../../components/buttons/TextButton';
import {Notice} from '../../components/indicators/Notice';
import {Toggle} from '../../components/inputs/Toggle';
import {Card} from '../../components/layout/Card';
import {Divider} from '../../components/layout/Divider';
import {ListRow} from '../../components/lists/ListRow';
import {ConfirmDialog} from '../../components/overlays/ConfirmDialog';
import {Skeleton} from '../../components/states/Skeleton';
import {Text} from '../../components/text/Text';
import {radii, spacing} from '../../constants/layout';
import {AccountNumber, CopyNumberButton} from './AccountNumber';
import type {CardState} from './cardState';

interface AccountProps {
  eventId: string;
  account: Schemas['TransferAccount'];
}

export function TransferCardBody({state, ...props}: AccountProps & {state: CardState}) {
  const {t} = useTranslation();
  const {account} = props;
  switch (state) {
    case 'draft':
    case 'off':
      return (
        <View style={styles.section}>
          <Text color="textSecondary">{t('transfers.setup.offHint')}</Text>
        </View>
      );
    case 'creating':
      return (
        <View style={styles.section}>
          <Card variant="muted" style={styles.account}>
            <Skeleton width="34%" height={12} />
            <Skeleton width="76%" height={24} radius={spacing.sm} />
            <Skeleton width="58%" height={12} />
          </Card>
          <Text color="textSecondary">
            {t(account.isDelayed ? 'transfers.setup.delayedHint' : 'transfers.setup.creatingHint')}
          </Text>
        </View>
      );
    case 'failed':
      return (
        <View style={styles.section}>
          <Notice
            tone="error"
            icon={CircleAlert}
            title={account.failureReason ?? ''}
            message={t('transfers.setup.qrCodeWorks')}
          />
        </View>
      );
    case 'closed':
      return <HideNamesRow {...props} />;
    case 'shown':
    case 'waiting':
    case 'hidden':
      return <ActiveAccount {...props} />;
  }
}

function ActiveAccount({eventId, account}: AccountProps) {
  const {t} = useTranslation();
  const {accountNumber = '', details} = account;
  return (
    <>
      <View style={styles.section}>
        <Card variant="muted" style={[styles.account, styles.row]}>
          <View style={styles.texts}>
            <Text weight="semibold">{account.bankName}</Text>
            <AccountNumber accountNumber={accountNumber} variant="headingMedium" />
            <Text variant="caption" color="textSecondary">
              {account.accountName}
            </Text>
          </View>
          <CopyNumberButton
            accountNumber={accountNumber}
            label={t('transfers.copy')}
            variant="outline"
            size="small"
          />
        </Card>
        {details?.fund && <Text>{t('transfers.setup.toFund', {title: details.fund.title})}</Text>}
        <Text variant="caption" color="textSecondary">
          {t(account.enabled ? 'transfers.setup.fees' : 'transfers.setup.hiddenHint')}
        </Text>
      </View>
      <HideNamesRow eventId={eventId} account={account} />
      {!account.enabled && <CloseAccountButton eventId={eventId} />}
    </>
  );
}

function HideNamesRow({eventId, account}: AccountProps) {
  const {t} = useTranslation();
  const updateAccount = useUpdateTransferAccount(eventId);
  return (
    <View>
      <Divider />
      <ListRow
        title={t('transfers.setup.hideNames')}
        caption={t('transfers.setup.hideNamesHint')}
        action={
          <Toggle
            label={t('transfers.setup.hideNames')}
            value={account.hideSenderNames}
            requiresNetwork
            isLoading={updateAccount.isPending}
            onChange={hideSenderNames => updateAccount.mutate({hideSenderNames})}
          />
        }
      />
    </View>
  );
}

function CloseAccountButton({eventId}: {eventId: string}) {
  const {t} = useTranslation();
  const closeAccount = useCloseTransferAccount(eventId);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <View>
      <Divider />
      <TextButton
        label={t('transfers.setup.close')}
        color="error"
        isDisabled={closeAccount.isPending}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('transfers.setup.closeTitle')}
          message={t('transfers.setup.closeMessage')}
          confirmLabel={t('transfers.setup.closeConfirm')}
          isDestructive
          // The write unmounts this component, so the dialog closes first.
          onConfirmed={() => closeAccount.mutate()}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: {gap: spacing.sm, paddingBottom: spacing.md},
  account: {gap: spacing.sm, padding: spacing.md, borderRadius: radii.control},
  row: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center'},
  texts: {flexGrow: 1, flexBasis: 120},
});
