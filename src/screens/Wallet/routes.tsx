import {Stack} from '../../navigation/Stack';
import {BankAccountScreen} from './BankAccountScreen';
import {CancelEventScreen} from './CancelEventScreen';
import {OwedRefundsScreen} from './OwedRefundsScreen';
import {TransactionsScreen} from './TransactionsScreen';
import {WalletScreen} from './WalletScreen';

export const walletScreens = (
  <>
    <Stack.Screen name="Wallet" component={WalletScreen} />
    <Stack.Screen name="Transactions" component={TransactionsScreen} />
    <Stack.Screen name="OwedRefunds" component={OwedRefundsScreen} />
    <Stack.Screen name="BankAccount" component={BankAccountScreen} />
    <Stack.Screen name="CancelEvent" component={CancelEventScreen} />
  </>
);
