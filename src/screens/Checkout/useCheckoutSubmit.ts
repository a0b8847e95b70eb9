import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import type {FieldValues, UseFormReturn} from 'react-hook-form';
import {useApiQuery} from '../../api/hooks';
import type {Schemas} from '../../api/types';
import {createSubmitHandler} from '../../components/forms/createSubmitHandler';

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
  startCheckout: StartCheckout<Values>,
): () => Promise<void> {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [paymentId, setPaymentId] = useState<string>();
  const hasReturned = isFocused && paymentId !== undefined;
  const payment = useApiQuery(
    '/payments/{id}',
    {path: {id: paymentId ?? ''}},
    {enabled: hasReturned},
  ).data;
  const shouldClose = hasReturned && payment?.status === 'succeeded';

  useEffect(() => {
    if (shouldClose) {
      navigation.goBack();
    }
  }, [shouldClose, navigation]);

  return createSubmitHandler(form, async values => {
    const checkout = await startCheckout(values, paymentId);
    form.reset(values);
    navigation.navigate('Checkout', checkout);
    setPaymentId(checkout.paymentId);
  });
}
