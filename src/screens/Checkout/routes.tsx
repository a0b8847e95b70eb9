import {Stack} from '../../navigation/Stack';
import {CheckoutScreen} from './CheckoutScreen';
import type {CheckoutStep} from './paymentOutcome';

export type CheckoutRoutes = {
  /** `initialStep` resumes a checkout at its status in place of Paystack's page. */
  Checkout: {paymentId: string; checkoutUrl?: string; initialStep?: CheckoutStep};
};

export const checkoutScreens = (
  <Stack.Screen name="Checkout" component={CheckoutScreen} getId={({params}) => params.paymentId} />
);
