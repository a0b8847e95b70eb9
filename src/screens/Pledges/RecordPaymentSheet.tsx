import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {buildRecordedGiftRequests} from '../../api/giftBook';
import type {Schemas} from '../../api/types';
import {FormAmountField} from '../../components/forms/FormAmountField';
import {FormSheet} from '../../components/forms/FormSheet';
import {FormTextField} from '../../components/forms/FormTextField';
import {useSaveForm} from '../../components/forms/useSaveForm';
import {showSuccessToast} from '../../components/overlays/Toast';
import {formatAmountInput, formatNaira, requireKobo} from '../../utils/money';
import {methodIcons} from '../GiftBook/giftBadges';
import {MethodPicker} from '../GiftBook/record/MethodPicker';

type Method = Schemas['RecordedGiftMethod'];

const methods: Method[] = ['cash', 'transfer', 'cheque'];

export function RecordPaymentSheet({
  pledge,
  onClose,
}: {
  pledge: Schemas['Pledge'];
  onClose: () => void;
}) {
  const {t} = useTranslation();
  const form = useForm<{amountKobo: string; method: Method; note: string}>({
    defaultValues: {amountKobo: formatNaira(pledge.balanceKobo), method: 'cash', note: ''},
  });
  const methodField = useController({control: form.control, name: 'method'}).field;
  const savePayment = useSaveForm(form, {
    requests: buildRecordedGiftRequests(pledge.eventId),
    convertToInput: values => ({
      ...values,
      amountKobo: requireKobo(values.amountKobo),
      pledgeId: pledge.id,
    }),
  });

  return (
    <FormSheet
      title={t('pledges.payments.record')}
      form={form}
      submitLabel={t('common.save')}
      onSubmit={values =>
        savePayment(values).then(() => showSuccessToast(t('pledges.payments.saved')))
      }
      onClose={onClose}>
      <FormAmountField
        control={form.control}
        name="amountKobo"
        label={t('giftBook.record.amount')}
        hint={t('pledges.payments.amountHint', {amount: formatNaira(pledge.balanceKobo)})}
        formatInput={formatAmountInput}
        isLarge
        selectTextOnFocus
      />
      <MethodPicker
        options={methods.map(value => ({
          value,
          label: t(`giftBook.methods.${value}`),
          icon: methodIcons[value],
        }))}
        value={methodField.value}
        onChange={methodField.onChange}
      />
      <FormTextField
        control={form.control}
        name="note"
        label={t('giftBook.record.note')}
        hint={t('giftBook.record.hint')}
        isOptional
      />
    </FormSheet>
  );
}
