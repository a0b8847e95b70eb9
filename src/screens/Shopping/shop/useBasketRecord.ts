import {useEffect, useMemo, useState} from 'react';
import type {UseFormReturn} from 'react-hook-form';
import {useCurrentUser, useDevice} from '../../../context/services';
import {openBasket, type BasketValues} from '../../../db/baskets';

/** Fills `form` with the event's stored basket, and then stores each change. */
export function useBasketRecord(
  eventId: string,
  form: UseFormReturn<BasketValues>,
  unpaidPaymentId?: string,
): {isRestored: boolean} {
  const {storage} = useDevice();
  const userId = useCurrentUser().id;
  const record = useMemo(() => openBasket(storage, userId, eventId), [storage, userId, eventId]);
  const [isRestored, setIsRestored] = useState(false);
  const {reset, getValues, watch} = form;

  useEffect(() => {
    record
      .readUnpaid()
      .then(values => values && reset(values), console.warn)
      .then(() => setIsRestored(true));
  }, [record, reset]);

  useEffect(() => {
    if (!isRestored) {
      return undefined;
    }
    // A phone whose storage is full can still order.
    const saveBasket = () =>
      record.save({values: getValues(), paymentId: unpaidPaymentId}).catch(console.warn);
    saveBasket();
    return watch(saveBasket).unsubscribe;
  }, [isRestored, record, unpaidPaymentId, getValues, watch]);

  return {isRestored};
}
