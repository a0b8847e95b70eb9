import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {formatNaira, parseNaira} from '../../utils/money';
import {inputPresets} from '../inputs/inputPresets';
import {FormTextField, type FormTextFieldProps} from './FormTextField';

/** Holds the raw input of a naira amount. After validation, read it with requireKobo. */
export function FormAmountField<Values extends FieldValues>(
  props: Omit<FormTextFieldProps<Values>, 'rules'>,
) {
  const {t} = useTranslation();

  function validateAmount(input: string): string | undefined {
    const {error} = parseNaira(input);
    const isOmitted = props.isOptional && input.trim() === '';
    return error && !isOmitted ? t(`common.amountErrors.${error}`) : undefined;
  }

  return (
    <FormTextField
      {...inputPresets.amount}
      placeholder={formatNaira(0)}
      {...props}
      rules={{validate: validateAmount}}
    />
  );
}
