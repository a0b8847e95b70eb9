import {useFormState, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useCreateShopOrder} from '../../../api/shopping';
import type {Schemas} from '../../../api/types';
import {FormTextField} from '../../../components/forms/FormTextField';
import {FieldError} from '../../../components/inputs/FieldError';
import {inputPresets} from '../../../components/inputs/inputPresets';
import {SegmentedControl} from '../../../components/inputs/SegmentedControl';
import {DividedRows} from '../../../components/layout/Divider';
import {useOverlay} from '../../../components/overlays/useOverlay';
import {Text} from '../../../components/text/Text';
import {useCurrentUser} from '../../../context/services';
import type {BasketValues} from '../../../db/baskets';
import {formatNaira, parseNaira, requireKobo} from '../../../utils/money';
import {CompanyField} from '../../Checkout/CompanyField';
import {CheckoutSheet} from '../CheckoutSheet';
import {PartAmountField} from '../PartAmountField';
import {computeMinFirstPayment} from '../partPayment';
import type {BasketLine} from './basket';
import {BasketLineRow} from './BasketLineRow';
import type {Basket} from './useBasket';

const plans = ['full', 'part'] as const;

interface BasketSheetProps {
  catalog: Schemas['ShopCatalog'];
  basket: Basket;
  inviteToken?: string;
  onClose: () => void;
}

export function BasketSheet({catalog, basket, inviteToken, onClose}: BasketSheetProps) {
  const {event, settings} = catalog;
  const {form, lines, totalKobo} = basket;
  const {control} = form;
  const {t} = useTranslation();
  const {email} = useCurrentUser();
  const overlay = useOverlay(onClose);
  const createOrder = useCreateShopOrder();
  const {errors} = useFormState({control});
  const [plan, partAmount] = useWatch({control, name: ['plan', 'partAmountKobo']});
  const minKobo = computeMinFirstPayment(totalKobo, settings.minPaymentPercent);
  const canPayPart = settings.allowsPartPayment && minKobo < totalKobo;
  const isPart = canPayPart && plan === 'part';

  function startCheckout(values: BasketValues, previousPaymentId?: string) {
    return createOrder.mutateAsync({
      eventId: event.id,
      lines: lines.map(({variantId, quantity}) => ({variantId, quantity})),
      buyerName: values.buyerName,
      buyerPhone: values.buyerPhone,
      payerEmail: email,
      companyName: values.companyName || undefined,
      partAmountKobo: isPart ? requireKobo(values.partAmountKobo) : undefined,
      expectedAmountKobo: totalKobo,
      inviteToken,
      previousPaymentId,
    });
  }

  function changeQuantity(line: BasketLine, quantity: number) {
    if (quantity === 0 && lines.length === 1) {
      overlay.close(() => basket.setQuantity(line, 0));
    } else {
      basket.setQuantity(line, quantity);
    }
  }

  function choosePlan(chosenPlan: BasketValues['plan']) {
    form.setValue('plan', chosenPlan);
    form.setValue('partAmountKobo', partAmount || formatNaira(minKobo));
  }

  return (
    <CheckoutSheet
      overlay={overlay}
      title={t('shopping.basket.title')}
      form={form}
      checkout={basket.checkout}
      amountKobo={isPart ? parseNaira(partAmount).kobo : totalKobo}
      startCheckout={startCheckout}>
      <DividedRows>
        {lines.map((line, index) => (
          <BasketLineRow
            key={line.variantId}
            line={line}
            refusal={errors.lines?.[index]?.quantity?.message}
            onChange={quantity => changeQuantity(line, quantity)}
          />
        ))}
      </DividedRows>
      <FieldError message={errors.lines?.message} />
      <View style={styles.total}>
        <Text variant="bodyLarge" weight="semibold">
          {t('shopping.basket.total')}
        </Text>
        <Text variant="headingSmall" isNumeric>
          {formatNaira(totalKobo)}
        </Text>
      </View>
      <FormTextField
        control={control}
        name="buyerName"
        label={t('shopping.basket.name')}
        {...inputPresets.name}
      />
      <FormTextField
        control={control}
        name="buyerPhone"
        label={t('common.contact.phoneLabel')}
        placeholder={t('common.contact.phonePlaceholder')}
        isOptional={Boolean(email)}
        {...inputPresets.phone}
      />
      <CompanyField control={control} name="companyName" />
      {canPayPart && (
        <SegmentedControl
          options={plans.map(value => ({value, label: t(`shopping.payment.${value}`)}))}
          value={plan}
          onChange={choosePlan}
        />
      )}
      {isPart && <PartAmountField minKobo={minKobo} dueKobo={totalKobo} />}
    </CheckoutSheet>
  );
}

const styles = StyleSheet.create({
  total: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
