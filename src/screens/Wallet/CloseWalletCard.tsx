import Lock from 'lucide-react-native/icons/lock';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../api/types';
import {useCloseWallet} from '../../api/walletClosing';
import {IconBadge} from '../../components/graphics/IconBadge';
import {Card} from '../../components/layout/Card';
import {ListRow} from '../../components/lists/ListRow';
import {ConfirmDialog} from '../../components/overlays/ConfirmDialog';
import {showSuccessToast} from '../../components/overlays/Toast';
import {formatNaira} from '../../utils/money';

interface CloseWalletCardProps {
  wallet: Schemas['Wallet'];
  onAddBankAccount: () => void;
}

export function CloseWalletCard({wallet, onAddBankAccount}: CloseWalletCardProps) {
  const {t} = useTranslation();
  const closeWallet = useCloseWallet(wallet.eventId);
  // Closing empties the live wallet, which must not change or unmount the open dialog.
  const [dialogAmount, setDialogAmount] = useState<string>();
  const {bankAccount} = wallet;
  const amount = formatNaira(wallet.availableKobo);
  const context = wallet.isClosed ? 'again' : undefined;
  return (
    <>
      {wallet.canClose && (
        <Card hasRows>
          <ListRow
            title={t('wallet.closing.title', {context})}
            caption={t('wallet.closing.caption', {amount, context})}
            leading={<IconBadge icon={Lock} />}
            hasChevron
            onPress={bankAccount ? () => setDialogAmount(amount) : onAddBankAccount}
          />
        </Card>
      )}
      {dialogAmount !== undefined && bankAccount && (
        <ConfirmDialog
          title={t('wallet.closing.confirmTitle')}
          message={t('wallet.closing.confirmMessage', {...bankAccount, amount: dialogAmount})}
          confirmLabel={t('wallet.closing.confirm')}
          sendWrite={closeWallet.mutateAsync}
          onConfirmed={() => showSuccessToast(t('wallet.closing.closed', {amount: dialogAmount}))}
          onClose={() => setDialogAmount(undefined)}
        />
      )}
    </>
  );
}
