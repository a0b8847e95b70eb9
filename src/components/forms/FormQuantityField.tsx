import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {inputPresets} from '../inputs/inputPresets';
import {FormTextField, type FormTextFieldProps} from './FormTextField';

/** Holds the raw input of a whole number. After validation, read it with Number. */
export function FormQuantityField<Values extends FieldValues>(
  props: Omit<FormTextFieldProps<Values>, 'rules'>,
) {
  const {t} = useTranslation();
  const validateQuantity = (input: string) =>
    /^\d{1,9}$/.test(input.trim()) || t('tickets.quantityError');
  return (
    <FormTextField {...inputPresets.integer} {...props} rules={{validate: validateQuantity}} />
  );
}
