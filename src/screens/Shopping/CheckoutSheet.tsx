import Lock from 'lucide-react-native/icons/lock';
import type {PropsWithChildren} from 'react';
import {FormProvider, useFormState, type FieldValues, type UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/buttons/Button';
import {createSubmitHandler} from '../../components/forms/createSubmitHandler';
import {FormError} from '../../components/forms/FormError';
import {OfflineNotice} from '../../components/forms/OfflineNotice';
import {Sheet} from '../../components/overlays/Sheet';
import type {Overlay} from '../../components/overlays/useOverlay';
import {formatNaira} from '../../utils/money';
import type {StartCheckout} from '../Checkout/useCheckoutSubmit';
import type {ProductCheckout} from '../Checkout/useProductCheckout';

interface CheckoutSheetProps<Values extends FieldValues> {
  overlay: Overlay;
  title: string;
  /** Belongs to the screen, so that a payer who comes back without paying finds their input. */
  form: UseFormReturn<Values>;
  checkout: ProductCheckout;
  /** Absent while the typed amount is invalid. */
  amountKobo?: number;
  startCheckout: StartCheckout<Values>;
}

/** A form in a sheet that opens Checkout. It closes first, because a modal would cover that screen. */
export function CheckoutSheet<Values extends FieldValues>({
  overlay,
  title,
  form,
  checkout,
  amountKobo,
  startCheckout,
  children,
}: PropsWithChildren<CheckoutSheetProps<Values>>) {
  const {t} = useTranslation();
  const {isSubmitting} = useFormState({control: form.control});
  const submitForm = createSubmitHandler(form, async values => {
    const started = await startCheckout(values, checkout.previousPaymentId);
    form.reset(values);
    overlay.close(() => checkout.openCheckout(started));
  });

  /** A sheet that has closed could not open the checkout that its request starts. */
  function dismissUnlessSubmitting() {
    if (!isSubmitting && overlay.isVisible) {
      overlay.close();
    }
  }

  const footer = (
    <>
      <OfflineNotice />
      <FormError control={form.control} />
      <Button
        label={
          amountKobo
            ? t('shopping.payment.pay', {amount: formatNaira(amountKobo)})
            : t('shopping.payment.payWithoutAmount')
        }
        icon={Lock}
        requiresNetwork
        isLoading={isSubmitting}
        onPress={submitForm}
      />
    </>
  );
  return (
    <Sheet overlay={overlay} title={title} footer={footer} onDismiss={dismissUnlessSubmitting}>
      <FormProvider {...form}>{children}</FormProvider>
    </Sheet>
  );
}
