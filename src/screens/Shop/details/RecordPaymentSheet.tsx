import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {buildOrderPaymentRequests} from '../../../api/shop';
import type {Schemas} from '../../../api/types';
import {FormAmountField} from '../../../components/forms/FormAmountField';
import {FormSheet} from '../../../components/forms/FormSheet';
import {useSaveForm} from '../../../components/forms/useSaveForm';
import {SegmentedControl} from '../../../components/inputs/SegmentedControl';
import {Text} from '../../../components/text/Text';
import {formatAmountInput, formatNaira, requireKobo} from '../../../utils/money';
import {BuyerMessageNote} from './BuyerMessageNote';

type Method = Schemas['RecordedPaymentInput']['method'];

const methods: Method[] = ['cash', 'transfer'];

export function RecordPaymentSheet({
  order,
  onClose,
}: {
  order: Schemas['ShopOrder'];
  onClose: () => void;
}) {
  const {t} = useTranslation();
  const balance = formatNaira(order.owedKobo);
  const form = useForm<{amountKobo: string; method: Method}>({
    defaultValues: {amountKobo: balance, method: 'cash'},
  });
  const method = useController({control: form.control, name: 'method'}).field;
  const savePayment = useSaveForm(form, {
    requests: buildOrderPaymentRequests(order),
    convertToInput: values => ({...values, amountKobo: requireKobo(values.amountKobo)}),
  });

  return (
    <FormSheet
      title={t('shop.payments.record')}
      form={form}
      submitLabel={t('common.save')}
      onSubmit={savePayment}
      onClose={onClose}>
      <Text color="textSecondary">{t('shop.payments.outsideWallet')}</Text>
      <SegmentedControl
        options={methods.map(value => ({value, label: t(`shop.methods.${value}`)}))}
        value={method.value}
        onChange={method.onChange}
      />
      <FormAmountField
        control={form.control}
        name="amountKobo"
        label={t('shop.payments.amount')}
        counter={t('shop.payments.balance', {amount: balance})}
        formatInput={formatAmountInput}
        isLarge
        selectTextOnFocus
      />
      <BuyerMessageNote order={order} />
    </FormSheet>
  );
}
