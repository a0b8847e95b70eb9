import type {PropsWithChildren} from 'react';
import {useFormState, type FieldValues, type UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {ReadResult, Schemas} from '../../../api/types';
import {Button} from '../../../components/buttons/Button';
import {DiscardGuard} from '../../../components/forms/DiscardGuard';
import {FormError} from '../../../components/forms/FormError';
import {Header} from '../../../components/layout/Header';
import {Screen} from '../../../components/layout/Screen';
import {ScrollContent} from '../../../components/layout/ScrollContent';
import {EmptyState} from '../../../components/states/EmptyState';
import {QueryState} from '../../../components/states/QueryState';
import {formatNaira} from '../../../utils/money';
import {RepeatPaymentGuard} from '../../Checkout/RepeatPaymentGuard';
import {useCheckoutSubmit, type StartCheckout} from '../../Checkout/useCheckoutSubmit';
import {useProductCheckout} from '../../Checkout/useProductCheckout';
import {ClosedNotice} from '../RegistryFrame';

interface GiftFormScreenProps<Values extends FieldValues> {
  title: string;
  /** The id of the fund or item. */
  productId: string;
  registryQuery: ReadResult<Schemas['Registry']>;
  form: UseFormReturn<Values>;
  /** Undefined while there is nothing valid to pay. */
  amountKobo: number | undefined;
  startCheckout: StartCheckout<Values>;
  /** False while the giver reads how to pay by transfer. */
  hasPayButton?: boolean;
}

/** The Screen of a gift's form. It has no `children` when the host has removed the fund or item. */
export function GiftFormScreen<Values extends FieldValues>({
  title,
  productId,
  registryQuery,
  form,
  amountKobo,
  startCheckout,
  hasPayButton = true,
  children,
}: PropsWithChildren<GiftFormScreenProps<Values>>) {
  const {t} = useTranslation();
  const {isSubmitting} = useFormState({control: form.control});
  const checkout = useProductCheckout(productId);
  const submitGift = useCheckoutSubmit(form, checkout, startCheckout);

  const footer = (
    <RepeatPaymentGuard checkout={checkout}>
      <FormError control={form.control} />
      <Button
        label={
          amountKobo
            ? t('registry.pay', {amount: formatNaira(amountKobo)})
            : t('registry.payWithoutAmount')
        }
        requiresNetwork
        isDisabled={!amountKobo || !registryQuery.data?.isOpen}
        isLoading={isSubmitting}
        onPress={submitGift}
      />
    </RepeatPaymentGuard>
  );

  return (
    <Screen
      header={<Header title={title} caption={registryQuery.data?.title} />}
      footer={children && hasPayButton ? footer : undefined}>
      <ScrollContent>
        <QueryState query={registryQuery}>
          {registry => (
            <>
              {!registry.isOpen && <ClosedNotice reason={registry.restriction?.reason} />}
              {children ?? (
                <EmptyState
                  illustration="gifts"
                  title={t('registry.missingTitle')}
                  message={t('registry.missingMessage')}
                />
              )}
            </>
          )}
        </QueryState>
      </ScrollContent>
      <DiscardGuard control={form.control} />
    </Screen>
  );
}
