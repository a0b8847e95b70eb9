import {Stack} from '../../navigation/Stack';
import {CheckoutScreen} from './CheckoutScreen';

export const checkoutScreens = (
  <Stack.Screen name="Checkout" component={CheckoutScreen} getId={({params}) => params.paymentId} />
);
