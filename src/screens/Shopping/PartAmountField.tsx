import {useFormContext, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {FormAmountField} from '../../components/forms/FormAmountField';
import {formatAmountInput, formatNaira, parseNaira} from '../../utils/money';

/** The field has the API's name, so that the server's refusal appears beside it. */
export interface PartAmountValues {
  partAmountKobo: string;
}

export function PartAmountField({minKobo, dueKobo}: {minKobo: number; dueKobo: number}) {
  const {t} = useTranslation();
  const {control} = useFormContext<PartAmountValues>();
  const {kobo = dueKobo} = parseNaira(useWatch({control, name: 'partAmountKobo'}));
  return (
    <FormAmountField
      control={control}
      name="partAmountKobo"
      label={t('shopping.payment.amount')}
      counter={t('shopping.payment.minimum', {amount: formatNaira(minKobo)})}
      hint={
        kobo < dueKobo
          ? t('shopping.payment.remainder', {amount: formatNaira(dueKobo - kobo)})
          : undefined
      }
      formatInput={formatAmountInput}
    />
  );
}
