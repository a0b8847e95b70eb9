import {useEffect} from 'react';
import {useController, useForm} from 'react-hook-form';
import type {Schemas} from '../../../api/types';
import {useCurrentUser} from '../../../context/services';
import type {BasketValues} from '../../../db/baskets';
import {formatPhone} from '../../../utils/text';
import {useProductCheckout} from '../../Checkout/useProductCheckout';
import {listItems, refreshLines, setLineQuantity, type ShopItem} from './basket';
import {useBasketRecord} from './useBasketRecord';

export type Basket = ReturnType<typeof useBasket>;

const emptyValues = {lines: [], plan: 'full', partAmountKobo: ''} satisfies Partial<BasketValues>;

/** Holds a basket and its buyer's details until they are paid for. */
export function useBasket({event, products, guestName}: Schemas['ShopCatalog']) {
  const user = useCurrentUser();
  const checkout = useProductCheckout(`shop:${event.id}`);
  const form = useForm<BasketValues>({
    defaultValues: {
      ...emptyValues,
      buyerName: guestName ?? user.displayName,
      buyerPhone: formatPhone(user.phone ?? ''),
      companyName: '',
    },
  });
  const {field} = useController({control: form.control, name: 'lines'});
  const {payment, previousPaymentId} = checkout;
  const hasSucceeded = payment?.status === 'succeeded';
  const placedPaymentId = hasSucceeded && !payment.refusalReason ? payment.id : undefined;
  const unpaidPaymentId = hasSucceeded ? undefined : previousPaymentId;
  const {isRestored} = useBasketRecord(event.id, form, unpaidPaymentId);

  useEffect(() => {
    if (placedPaymentId && isRestored) {
      form.reset({...form.getValues(), ...emptyValues});
    }
  }, [placedPaymentId, isRestored, form]);

  const lines = refreshLines(field.value, products.flatMap(listItems));
  return {
    form,
    checkout,
    lines,
    unitCount: lines.reduce((count, line) => count + line.quantity, 0),
    totalKobo: lines.reduce((total, line) => total + line.quantity * line.priceKobo, 0),
    getQuantity: (item: ShopItem) =>
      lines.find(line => line.variantId === item.variantId)?.quantity ?? 0,
    setQuantity(item: ShopItem, quantity: number) {
      // The server's errors name lines by index, which a change can shift.
      form.clearErrors(['lines', 'root']);
      field.onChange(setLineQuantity(field.value, item, quantity));
    },
  };
}
