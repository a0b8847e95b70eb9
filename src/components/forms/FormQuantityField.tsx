import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {inputPresets} from '../inputs/inputPresets';
import {FormTextField, type FormTextFieldProps} from './FormTextField';

/** Holds the raw input of a whole number. After validation, read it with Number. */
export function FormQuantityField<Values extends FieldValues>(
  props: Omit<FormTextFieldProps<Values>, 'rules'>,
) {
  const {t} = useTranslation();
  const pattern = props.isOptional ? /^\d{0,9}$/ : /^\d{1,9}$/;
  const validateQuantity = (input: string) =>
    pattern.test(input.trim()) || t('tickets.quantityError');
  return (
    <FormTextField {...inputPresets.integer} {...props} rules={{validate: validateQuantity}} />
  );
}
