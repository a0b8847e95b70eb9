import Landmark from 'lucide-react-native/icons/landmark';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useEvent} from '../../api/events';
import {useWallet} from '../../api/wallet';
import {EventHeader} from '../../components/layout/EventHeader';
import {Screen} from '../../components/layout/Screen';
import {ScrollContent} from '../../components/layout/ScrollContent';
import {QueryState} from '../../components/states/QueryState';
import {ListSkeleton, Skeleton} from '../../components/states/Skeleton';
import {radii} from '../../constants/layout';
import {themeColors} from '../../constants/themes';
import type {ScreenProps} from '../../navigation/types';
import {BalanceCard} from './BalanceCard';
import {AddBankAccountCard, BankAccountCard} from './BankAccountCard';
import {CloseWalletCard} from './CloseWalletCard';
import {LatestTransactions} from './LatestTransactions';
import {TotalsCard} from './TotalsCard';
import {WalletNotices} from './WalletNotices';
import {WithdrawSheet} from './WithdrawSheet';

const skeleton = (
  <>
    <Skeleton height={236} radius={radii.cover} />
    <Skeleton height={64} />
    <ListSkeleton rowCount={4} />
  </>
);

export function WalletScreen({route, navigation}: ScreenProps<'Wallet'>) {
  const {eventId} = route.params;
  const {t} = useTranslation();
  const event = useEvent(eventId).data;
  const walletQuery = useWallet(eventId);
  const [isWithdrawing, setIsWithdrawing] = useState(false);
  const canWithdraw = event?.permissions.includes('manage_payouts') ?? false;
  const canTopUp = event?.permissions.includes('manage_event') ?? false;
  const openBankAccount = () => navigation.navigate('BankAccount', {eventId});
  const bankAction = {icon: Landmark, label: t('wallet.bank.title'), onPress: openBankAccount};

  return (
    <Screen
      header={
        <EventHeader
          eventId={eventId}
          title={t('wallet.title')}
          actions={canWithdraw ? [bankAction] : []}
        />
      }>
      <ScrollContent isRefreshable>
        <QueryState query={walletQuery} skeleton={skeleton}>
          {wallet => (
            <>
              <WalletNotices wallet={wallet} canTopUp={canTopUp} />
              <BalanceCard
                wallet={wallet}
                themeColor={event?.themeColor ?? themeColors.indigo}
                canWithdraw={canWithdraw}
                onWithdraw={wallet.bankAccount ? () => setIsWithdrawing(true) : openBankAccount}
              />
              {canWithdraw && (
                <CloseWalletCard wallet={wallet} onAddBankAccount={openBankAccount} />
              )}
              <TotalsCard wallet={wallet} />
              {wallet.bankAccount && (
                <BankAccountCard
                  account={wallet.bankAccount}
                  onPress={canWithdraw ? openBankAccount : undefined}
                />
              )}
              {!wallet.bankAccount && canWithdraw && (
                <AddBankAccountCard onPress={openBankAccount} />
              )}
              <LatestTransactions
                eventId={eventId}
                giftStyle={wallet.giftStyle}
                onSeeAll={() => navigation.navigate('Transactions', {eventId})}
              />
              {isWithdrawing && wallet.bankAccount && (
                <WithdrawSheet
                  wallet={wallet}
                  account={wallet.bankAccount}
                  onClose={() => setIsWithdrawing(false)}
                />
              )}
            </>
          )}
        </QueryState>
      </ScrollContent>
    </Screen>
  );
}
