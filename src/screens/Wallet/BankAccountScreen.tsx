import Landmark from 'lucide-react-native/icons/landmark';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../api/types';
import {useResolvedAccount, useSetBankAccount, useWallet} from '../../api/wallet';
import {Button} from '../../components/buttons/Button';
import {Card} from '../../components/layout/Card';
import {DetailRow} from '../../components/lists/DetailRow';
import {EventHeader} from '../../components/layout/EventHeader';
import {inputPresets} from '../../components/inputs/inputPresets';
import {Screen} from '../../components/layout/Screen';
import {ScrollContent} from '../../components/layout/ScrollContent';
import {SectionHeader} from '../../components/layout/SectionHeader';
import {StaleDataBanner} from '../../components/states/StaleDataBanner';
import {Text} from '../../components/text/Text';
import {TextField} from '../../components/inputs/TextField';
import {showSuccessToast} from '../../components/overlays/Toast';
import {useErrorReporter} from '../../context/services';
import type {ScreenProps} from '../../navigation/types';
import {useFreshCode} from '../Auth/useFreshCode';
import {AccountLookupResult} from './AccountLookupResult';
import {BankAccountCard} from './BankAccountCard';
import {BankPickerSheet} from './BankPickerSheet';

const accountNumberLength = 10;

export function BankAccountScreen({route, navigation}: ScreenProps<'BankAccount'>) {
  const {eventId} = route.params;
  const {t} = useTranslation();
  const [bank, setBank] = useState<Schemas['Bank']>();
  const [accountNumber, setAccountNumber] = useState('');
  const [isPickingBank, setIsPickingBank] = useState(false);
  const input = {bankCode: bank?.code ?? '', accountNumber};
  const isComplete = bank !== undefined && accountNumber.length === accountNumberLength;
  const lookup = useResolvedAccount(eventId, input, isComplete);
  const setBankAccount = useSetBankAccount(eventId);
  const {sendWithFreshCode, freshCodeSheet} = useFreshCode();
  const reportError = useErrorReporter();

  async function saveAccount() {
    await sendWithFreshCode(() => setBankAccount.mutateAsync(input));
    showSuccessToast(t('wallet.bank.saved'));
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <Screen
      header={<EventHeader eventId={eventId} title={t('wallet.bank.title')} />}
      footer={
        <Button
          label={t('wallet.bank.save')}
          requiresNetwork
          isDisabled={!lookup.data}
          isLoading={setBankAccount.isPending}
          onPress={() => saveAccount().catch(reportError)}
        />
      }>
      <ScrollContent>
        <FormHeading eventId={eventId} />
        <Card hasRows>
          <DetailRow
            icon={Landmark}
            label={t('wallet.bank.bankLabel')}
            value={bank?.name}
            placeholder={t('wallet.bank.chooseBank')}
            onPress={() => setIsPickingBank(true)}
          />
        </Card>
        <TextField
          {...inputPresets.integer}
          label={t('wallet.bank.accountNumber')}
          counter={`${accountNumber.length}/${accountNumberLength}`}
          hint={isComplete ? undefined : t('wallet.bank.accountNumberHint')}
          error={lookup.error?.fields.accountNumber}
          value={accountNumber}
          onChangeText={text =>
            setAccountNumber(text.replace(/\D/g, '').slice(0, accountNumberLength))
          }
        />
        <AccountLookupResult lookup={lookup} />
      </ScrollContent>
      {isPickingBank && (
        <BankPickerSheet onSelect={setBank} onClose={() => setIsPickingBank(false)} />
      )}
      {freshCodeSheet}
    </Screen>
  );
}

function FormHeading({eventId}: {eventId: string}) {
  const {t} = useTranslation();
  const wallet = useWallet(eventId);
  const currentAccount = wallet.data?.bankAccount;
  return (
    <>
      <StaleDataBanner query={wallet} />
      {currentAccount ? (
        <>
          <SectionHeader title={t('wallet.bank.current')} />
          <BankAccountCard account={currentAccount} />
          <SectionHeader title={t('wallet.bank.change')} />
        </>
      ) : (
        <Text role="heading" variant="displayMedium">
          {t('wallet.bank.intro')}
        </Text>
      )}
    </>
  );
}
