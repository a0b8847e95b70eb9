import Mail from 'lucide-react-native/icons/mail';
import {useState} from 'react';
import {useController, useForm, useWatch, type UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useEvent} from '../../../api/events';
import {useProducts} from '../../../api/products';
import {buildOrderRequests} from '../../../api/shop';
import type {Schemas} from '../../../api/types';
import {Button} from '../../../components/buttons/Button';
import {TextButton} from '../../../components/buttons/TextButton';
import {createSubmitHandler} from '../../../components/forms/createSubmitHandler';
import {DiscardGuard} from '../../../components/forms/DiscardGuard';
import {FormAmountField} from '../../../components/forms/FormAmountField';
import {FormError} from '../../../components/forms/FormError';
import {FormTextField} from '../../../components/forms/FormTextField';
import {OfflineNotice} from '../../../components/forms/OfflineNotice';
import {useSaveForm} from '../../../components/forms/useSaveForm';
import {inputPresets} from '../../../components/inputs/inputPresets';
import {SegmentedControl} from '../../../components/inputs/SegmentedControl';
import {EventHeader} from '../../../components/layout/EventHeader';
import {Screen} from '../../../components/layout/Screen';
import {ScrollContent} from '../../../components/layout/ScrollContent';
import {SectionHeader} from '../../../components/layout/SectionHeader';
import {QueryScreen} from '../../../components/states/QueryScreen';
import type {ScreenProps} from '../../../navigation/types';
import {formatAmountInput, formatNaira, parseNaira} from '../../../utils/money';
import {GiverField} from '../../GiftBook/record/GiverField';
import {ItemPicker} from './ItemPicker';
import {
  computeTotalKobo,
  convertToOrderInput,
  emptyOrderValues,
  type OrderValues,
} from './orderValues';

const methods: OrderValues['method'][] = ['none', 'cash', 'transfer'];

export function AddOrderScreen({route, navigation}: ScreenProps<'AddOrder'>) {
  const {eventId} = route.params;
  const query = useProducts(eventId);
  return (
    <QueryScreen query={query}>
      {products => (
        <OrderForm
          eventId={eventId}
          products={products}
          onAdded={order => navigation.replace('OrderDetails', {eventId, orderId: order.id})}
        />
      )}
    </QueryScreen>
  );
}

interface OrderFormProps {
  eventId: string;
  products: Schemas['Product'][];
  onAdded: (order: Schemas['ShopOrder']) => void;
}

function OrderForm({eventId, products, onAdded}: OrderFormProps) {
  const {t} = useTranslation();
  const form = useForm({defaultValues: emptyOrderValues});
  const {control} = form;
  const saveOrder = useSaveForm(form, {
    requests: buildOrderRequests(eventId),
    convertToInput: convertToOrderInput,
  });
  const quantities = useController({
    control,
    name: 'quantities',
    rules: {
      validate: value =>
        Object.values(value).some(quantity => quantity > 0) || t('shop.add.itemRequired'),
    },
  });
  const totalKobo = computeTotalKobo(products, quantities.field.value);

  const footer = (
    <>
      <OfflineNotice />
      <FormError control={control} />
      <Button
        label={
          totalKobo > 0
            ? t('shop.add.submit', {total: formatNaira(totalKobo)})
            : t('shop.add.title')
        }
        requiresNetwork
        isLoading={form.formState.isSubmitting}
        onPress={createSubmitHandler(form, values => saveOrder(values).then(onAdded))}
      />
    </>
  );
  return (
    <Screen
      header={<EventHeader eventId={eventId} title={t('shop.add.title')} backIcon="close" />}
      footer={footer}>
      <ScrollContent>
        <BuyerFields eventId={eventId} form={form} />
        <ItemPicker
          products={products}
          quantities={quantities.field.value}
          error={quantities.fieldState.error?.message}
          onChange={quantities.field.onChange}
        />
        <PaymentFields form={form} totalKobo={totalKobo} />
      </ScrollContent>
      <DiscardGuard control={control} />
    </Screen>
  );
}

function BuyerFields({
  eventId,
  form: {control},
}: {
  eventId: string;
  form: UseFormReturn<OrderValues>;
}) {
  const {t} = useTranslation();
  const guestId = useController({control, name: 'guestId'}).field;
  const {field: name, fieldState} = useController({control, name: 'buyerName'});
  const [hasEmailField, setHasEmailField] = useState(false);
  const canReadGuestContacts = useEvent(eventId).data?.permissions.includes('manage_guests');
  return (
    <>
      <GiverField
        ref={name.ref}
        eventId={eventId}
        label={t('shop.add.buyer')}
        placeholder={t('shop.add.buyerPlaceholder')}
        value={{name: name.value, guestId: guestId.value}}
        error={fieldState.error?.message}
        onChange={buyer => {
          name.onChange(buyer.name);
          guestId.onChange(buyer.guestId ?? '');
        }}
      />
      <FormTextField
        {...inputPresets.phone}
        control={control}
        name="buyerPhone"
        label={t('common.contact.phoneLabel')}
        hint={t(
          guestId.value && canReadGuestContacts ? 'shop.add.guestPhoneHint' : 'shop.add.phoneHint',
        )}
        isOptional
      />
      {hasEmailField ? (
        <FormTextField
          {...inputPresets.email}
          control={control}
          name="payerEmail"
          label={t('common.contact.emailLabel')}
          isOptional
          autoFocus
        />
      ) : (
        <TextButton
          label={t('shop.add.addEmail')}
          icon={Mail}
          onPress={() => setHasEmailField(true)}
        />
      )}
    </>
  );
}

function PaymentFields({form, totalKobo}: {form: UseFormReturn<OrderValues>; totalKobo: number}) {
  const {t} = useTranslation();
  const {control} = form;
  const method = useController({control, name: 'method'}).field;
  const owedKobo = totalKobo - (parseNaira(useWatch({control, name: 'amountKobo'})).kobo ?? 0);

  function changeMethod(value: OrderValues['method']) {
    if (method.value === 'none') {
      form.setValue('amountKobo', totalKobo > 0 ? formatNaira(totalKobo) : '');
    }
    form.clearErrors('amountKobo');
    method.onChange(value);
  }

  return (
    <>
      <SectionHeader title={t('shop.add.payment')} />
      <SegmentedControl
        options={methods.map(value => ({value, label: t(`shop.methods.${value}`)}))}
        value={method.value}
        onChange={changeMethod}
      />
      {method.value !== 'none' && (
        <FormAmountField
          control={control}
          name="amountKobo"
          label={t('shop.payments.amount')}
          hint={
            owedKobo > 0
              ? t('shop.add.owedHint', {amount: formatNaira(owedKobo)})
              : t('shop.payments.outsideWallet')
          }
          formatInput={formatAmountInput}
          selectTextOnFocus
        />
      )}
    </>
  );
}
