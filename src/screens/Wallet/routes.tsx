import {Stack} from '../../navigation/Stack';
import {BankAccountScreen} from './BankAccountScreen';
import {CancelEventScreen} from './CancelEventScreen';
import {OwedRefundsScreen} from './OwedRefundsScreen';
import {TransactionsScreen} from './TransactionsScreen';
import {WalletScreen} from './WalletScreen';

export const walletScreens = (
  <>
    <Stack.Screen name="Wallet" getComponent={() => WalletScreen} />
    <Stack.Screen name="Transactions" getComponent={() => TransactionsScreen} />
    <Stack.Screen name="OwedRefunds" getComponent={() => OwedRefundsScreen} />
    <Stack.Screen name="BankAccount" getComponent={() => BankAccountScreen} />
    <Stack.Screen name="CancelEvent" getComponent={() => CancelEventScreen} />
  </>
);
