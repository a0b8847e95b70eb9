import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import type {FieldValues, UseFormReturn} from 'react-hook-form';
import type {Schemas} from '../../api/types';
import {createSubmitHandler} from '../../components/forms/createSubmitHandler';
import type {ProductCheckout} from './useProductCheckout';

export type StartCheckout<Values> = (
  values: Values,
  previousPaymentId?: string,
) => Promise<Schemas['Checkout']>;

/**
 * Returns the submit handler of a form that opens Checkout. A payer who comes back without paying
 * finds their input. After a payment the form closes, so that it does not invite a second one.
 */
export function useCheckoutSubmit<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  {previousPaymentId, isComplete, openCheckout}: ProductCheckout,
  startCheckout: StartCheckout<Values>,
): () => Promise<void> {
  const navigation = useNavigation();

  useEffect(() => {
    if (isComplete) {
      navigation.goBack();
    }
  }, [isComplete, navigation]);

  return createSubmitHandler(form, async values => {
    const checkout = await startCheckout(values, previousPaymentId);
    await openCheckout(checkout);
    form.reset(values);
  });
}
