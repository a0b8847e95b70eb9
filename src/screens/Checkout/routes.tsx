import {Stack} from '../../navigation/Stack';
import {CheckoutScreen} from './CheckoutScreen';
import {PaymentsScreen} from './PaymentsScreen';
import {ReceiptScreen} from './ReceiptScreen';

export const checkoutScreens = (
  <>
    <Stack.Screen
      name="Checkout"
      component={CheckoutScreen}
      getId={({params}) => params.paymentId}
    />
    <Stack.Screen name="Payments" component={PaymentsScreen} />
    <Stack.Screen name="Receipt" component={ReceiptScreen} />
  </>
);
