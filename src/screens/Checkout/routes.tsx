import {Stack} from '../../navigation/Stack';
import {CheckoutScreen} from './CheckoutScreen';
import {PaymentsScreen} from './PaymentsScreen';
import {ReceiptScreen} from './ReceiptScreen';

export const checkoutScreens = (
  <>
    <Stack.Screen
      name="Checkout"
      getComponent={() => CheckoutScreen}
      getId={({params}) => params.paymentId}
    />
    <Stack.Screen name="Payments" getComponent={() => PaymentsScreen} />
    <Stack.Screen name="Receipt" getComponent={() => ReceiptScreen} />
  </>
);
