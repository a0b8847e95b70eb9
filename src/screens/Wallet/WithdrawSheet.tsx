import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../api/types';
import {useRequestPayout} from '../../api/wallet';
import {Button} from '../../components/buttons/Button';
import {DetailRow} from '../../components/lists/DetailRow';
import {ErrorNotice} from '../../components/indicators/Notice';
import {Sheet} from '../../components/overlays/Sheet';
import {useOverlay} from '../../components/overlays/useOverlay';
import {showSuccessToast} from '../../components/overlays/Toast';
import {formatNaira} from '../../utils/money';
import {BankAccountCard} from './BankAccountCard';
import {DetailCard} from './DetailCard';
import {validateWithdrawal} from './withdrawalAmount';
import {WithdrawalAmountField} from './WithdrawalAmountField';

interface WithdrawSheetProps {
  wallet: Schemas['Wallet'];
  account: Schemas['BankAccount'];
  onClose: () => void;
}

export function WithdrawSheet({wallet: currentWallet, account, onClose}: WithdrawSheetProps) {
  const {t} = useTranslation();
  const overlay = useOverlay(onClose);
  // The withdrawal lowers the live balance, which must not invalidate its own amount or its retry.
  const [wallet] = useState(currentWallet);
  const [input, setInput] = useState('');
  const [requestError, setRequestError] = useState<string>();
  const requestPayout = useRequestPayout(wallet.eventId);
  const {kobo = 0, error} = validateWithdrawal(input, wallet);
  const amount = formatNaira(kobo);

  function submitWithdrawal() {
    setRequestError(undefined);
    requestPayout.mutate(kobo, {
      onSuccess: () =>
        overlay.close(() => showSuccessToast(t('wallet.withdraw.requested', {amount}))),
      onError: ({message}) => setRequestError(message),
    });
  }

  function dismissSheet() {
    if (!requestPayout.isPending) {
      overlay.close();
    }
  }

  const footer = (
    <>
      <ErrorNotice message={requestError} />
      <Button
        label={kobo > 0 ? t('wallet.withdraw.submit', {amount}) : t('wallet.withdraw.title')}
        requiresNetwork
        isDisabled={kobo === 0}
        isLoading={requestPayout.isPending || requestPayout.isSuccess}
        onPress={submitWithdrawal}
      />
    </>
  );

  return (
    <Sheet
      overlay={overlay}
      title={t('wallet.withdraw.title')}
      footer={footer}
      onDismiss={dismissSheet}>
      <WithdrawalAmountField wallet={wallet} value={input} error={error} onChange={setInput} />
      <BankAccountCard account={account} />
      <DetailCard>
        <DetailRow label={t('wallet.withdraw.youReceive')} value={amount} />
        <DetailRow
          label={t('wallet.withdraw.remaining')}
          value={formatNaira(wallet.availableKobo - kobo)}
        />
      </DetailCard>
    </Sheet>
  );
}
