import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {FormCollapsedField} from '../../components/forms/FormCollapsedField';
import type {FormTextFieldProps} from '../../components/forms/FormTextField';
import {inputPresets} from '../../components/inputs/inputPresets';

/** The company name on the receipt of an order. */
export function CompanyField<Values extends FieldValues>(
  props: Pick<FormTextFieldProps<Values>, 'control' | 'name'>,
) {
  const {t} = useTranslation();
  return (
    <FormCollapsedField
      {...props}
      {...inputPresets.name}
      label={t('checkout.company.label')}
      expandButton={{label: t('checkout.company.add')}}
    />
  );
}
